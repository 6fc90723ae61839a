/** Secure storage for the session token. */
export interface TokenStorage {
  /** Resolves to null when this install has stored no token. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}
