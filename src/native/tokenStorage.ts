import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage, TokenStorage } from '../core/platform';

const KEYCHAIN_SERVICE = 'com.salonside.app.session';
const KEYCHAIN_ACCOUNT = 'session';
const HAS_TOKEN_KEY = 'native.hasToken';

/**
 * The iOS keychain outlives an uninstall and `storage` does not, so a marker in `storage` tells
 * this install's token from one that an earlier install left.
 */
export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  async function removeToken(): Promise<void> {
    await storage.removeItem(HAS_TOKEN_KEY);
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  }

  return {
    async getToken() {
      if ((await storage.getItem(HAS_TOKEN_KEY)) === null) {
        await removeToken();
        return null;
      }
      const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      const result = await setGenericPassword(KEYCHAIN_ACCOUNT, token, {
        service: KEYCHAIN_SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`setGenericPassword returned false for service ${KEYCHAIN_SERVICE}`);
      }
      await storage.setItem(HAS_TOKEN_KEY, 'true');
    },
    removeToken,
  };
}
