import type { KeyValueStorage, TokenStorage } from '../../../src/core/platform';

export function createFakeKeyValueStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

export function createFakeTokenStorage(token: string | null): TokenStorage {
  let storedToken = token;
  return {
    getToken: async () => storedToken,
    async setToken(newToken) {
      storedToken = newToken;
    },
    async removeToken() {
      storedToken = null;
    },
  };
}
