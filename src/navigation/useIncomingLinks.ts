import { useEffect } from 'react';
import { Linking } from 'react-native';

import { openDeepLink } from '../stores/deepLink.store';

/** Queues the URL that launched the app and each one opened later, signed in or not. */
export function useIncomingLinks(): void {
  useEffect(() => {
    async function openInitialUrl(): Promise<void> {
      const url = await Linking.getInitialURL();
      if (url) {
        openDeepLink(url);
      }
    }

    openInitialUrl();
    const subscription = Linking.addEventListener('url', ({ url }) => openDeepLink(url));
    return () => subscription.remove();
  }, []);
}
