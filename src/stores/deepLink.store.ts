import { create } from 'zustand';

interface DeepLinkState {
  pendingUrl: string | null;
}

export const useDeepLinkStore = create<DeepLinkState>(() => ({ pendingUrl: null }));

/** Opens a `salonside://` URL as soon as a user is signed in and navigation is ready. */
export function openDeepLink(url: string): void {
  useDeepLinkStore.setState({ pendingUrl: url });
}

export function clearPendingDeepLink(): void {
  useDeepLinkStore.setState({ pendingUrl: null });
}
