import type { KeyValueStorage, TokenStorage } from '../../../src/core/platform';

const TOKEN_KEY = 'standIns.token';

export const keyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const tokenStorage: TokenStorage = {
  getToken: () => keyValueStorage.getItem(TOKEN_KEY),
  setToken: token => keyValueStorage.setItem(TOKEN_KEY, token),
  removeToken: () => keyValueStorage.removeItem(TOKEN_KEY),
};
