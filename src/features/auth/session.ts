import { getClockOffset } from '../../core/format';
import type { Services } from '../../core/platform';
import { removePersistedCache } from '../../core/queries/persistedCache';
import { resetPeriod } from '../../stores/period.store';
import { getSession, setSession, type Session } from '../../stores/session.store';
import { showToast } from '../common/toasts';
import { logOut, type LoginResult } from './auth.service';
import { readRecord, writeRecord } from './authStorage';
import { runSignOutCleanups } from './signOutCleanups';

// Storage writes use `allSettled`: a failed one costs a new sign-in at the next launch, and must
// not block this one.

async function saveSession({ keyValueStorage }: Services, session: Session): Promise<void> {
  const { user, store, clockOffsetMs } = session;
  await Promise.allSettled([
    writeRecord(keyValueStorage, 'session.v1', { user, store, clockOffsetMs }),
    writeRecord(keyValueStorage, 'rememberedLogin.v1', {
      storeCode: store.code,
      storeName: store.name,
      username: user.username,
      userId: user.id,
      name: user.name,
    }),
  ]);
}

async function removeStoredSession({ keyValueStorage, tokenStorage }: Services): Promise<void> {
  await Promise.allSettled([
    tokenStorage.removeToken(),
    writeRecord(keyValueStorage, 'session.v1', null),
    removePersistedCache(keyValueStorage),
  ]);
}

/** Resumes the stored session without a request, so that the app also opens offline. */
export async function restoreSession(services: Services): Promise<void> {
  const [token, record] = await Promise.all([
    services.tokenStorage.getToken().catch(() => null),
    readRecord(services.keyValueStorage, 'session.v1'),
  ]);
  if (token && record) {
    setSession({ ...record, token });
    return;
  }
  // The iOS keychain outlives an uninstall, so a token without a record is an earlier install's.
  await removeStoredSession(services);
  setSession(null);
}

export async function startSession(services: Services, login: LoginResult): Promise<void> {
  const session = { ...login, clockOffsetMs: getClockOffset(login.store.now, Date.now()) };
  await Promise.allSettled([
    services.tokenStorage.setToken(session.token),
    saveSession(services, session),
  ]);
  setSession(session);
}

export async function updateSession(services: Services, changes: Partial<Session>): Promise<void> {
  const currentSession = getSession();
  if (currentSession) {
    const session = { ...currentSession, ...changes };
    setSession(session);
    await saveSession(services, session);
  }
}

async function clearSession(services: Services): Promise<void> {
  setSession(null);
  resetPeriod();
  await removeStoredSession(services);
}

/** Signs out on this phone, and revokes the token if the server is reachable. */
export async function signOut(services: Services): Promise<void> {
  await runSignOutCleanups();
  logOut().catch(() => undefined);
  await clearSession(services);
}

/** Signs out after the server has revoked the token. */
export async function endRevokedSession(services: Services): Promise<void> {
  runSignOutCleanups();
  showToast('info', 'You’ve been signed out');
  await clearSession(services);
}

/** Ends a deleted account's session and removes its name from the sign-in screen. */
export async function endDeletedAccountSession(services: Services): Promise<void> {
  await writeRecord(services.keyValueStorage, 'rememberedLogin.v1', null).catch(() => undefined);
  runSignOutCleanups();
  showToast('info', 'Your account has been deleted');
  await clearSession(services);
}
