import { createContext, useContext } from 'react';
import { create } from 'zustand';

import type { Store, User } from '../core/api';

export interface Session {
  token: string;
  user: User;
  store: Store;
  /** See `getClockOffset`. */
  clockOffsetMs: number;
}

interface SessionState {
  /** True until the stored session has been read at launch. */
  isRestoring: boolean;
  session: Session | null;
}

export const useSessionStore = create<SessionState>(() => ({ isRestoring: true, session: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function setSession(session: Session | null): void {
  useSessionStore.setState({ isRestoring: false, session });
}

export interface ActiveSession extends Session {
  /** The store's current date, which advances at the store's midnight. */
  today: string;
}

/** Signed-in components read the session from context, where it is never null, even during sign-out. */
export const SessionContext = createContext<ActiveSession | null>(null);

export function useSession(): ActiveSession {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionContext provider');
  }
  return session;
}
