import type { KeyValueStorage } from '../../core/platform';
import type { Session } from '../../stores/session.store';

/** Identifies who signed in last, so that the next sign-in asks only for the PIN. */
export interface RememberedLogin {
  storeCode: string;
  username: string;
  storeName?: string;
  userId?: string;
  name?: string;
}

interface StoredRecords {
  /** The token itself is in the keychain. */
  'session.v1': Omit<Session, 'token'>;
  'rememberedLogin.v1': RememberedLogin;
}

/** Resolves to null when the record is missing or unreadable. */
export async function readRecord<Key extends keyof StoredRecords>(
  storage: KeyValueStorage,
  key: Key,
): Promise<StoredRecords[Key] | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null');
  } catch {
    return null;
  }
}

/** A null `record` removes the key. */
export function writeRecord<Key extends keyof StoredRecords>(
  storage: KeyValueStorage,
  key: Key,
  record: StoredRecords[Key] | null,
): Promise<void> {
  return record ? storage.setItem(key, JSON.stringify(record)) : storage.removeItem(key);
}
