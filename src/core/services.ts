import { createContext, useContext } from 'react';

import type { Services } from './platform';

export const ServicesContext = createContext<Services | null>(null);

/** Returns the platform services that the entry point passed to `App`. */
export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
