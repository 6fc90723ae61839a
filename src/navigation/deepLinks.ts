import {
  getActionFromState,
  getStateFromPath,
  type NavigationAction,
} from '@react-navigation/native';

import type { Role } from '../core/api';
import { getStackRoutes } from './routes';
import { TABS_BY_ROLE } from './tabs';

const URL_PREFIX = 'salonside://';

function createLinkConfig(role: Role) {
  const tabPaths = TABS_BY_ROLE[role].map(({ name }) => [name, name.toLowerCase()]);
  const stackPaths = Object.entries(getStackRoutes(role)).flatMap(([name, { path }]) =>
    path ? [[name, path]] : [],
  );
  return {
    screens: { Tabs: { screens: Object.fromEntries(tabPaths) }, ...Object.fromEntries(stackPaths) },
  };
}

/** Returns undefined when `url` is malformed or names no screen that `role` can open. */
export function getDeepLinkAction(url: string, role: Role): NavigationAction | undefined {
  if (!url.startsWith(URL_PREFIX)) {
    return undefined;
  }
  const config = createLinkConfig(role);
  try {
    const state = getStateFromPath(url.slice(URL_PREFIX.length), config);
    return state && getActionFromState(state, config);
  } catch (error) {
    if (error instanceof URIError) {
      return undefined;
    }
    throw error;
  }
}
