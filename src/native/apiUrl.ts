import Config from 'react-native-config';

/** Reads API_URL, which react-native-config embeds from the `.env` file at build time. */
export function getApiUrl(): string {
  const apiUrl = Config.API_URL?.trim();
  if (!apiUrl || !/^https?:\/\/[^/]/.test(apiUrl)) {
    throw new Error(
      `API_URL must be an http(s) URL, got ${JSON.stringify(apiUrl)}. Set it in .env and rebuild.`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}
