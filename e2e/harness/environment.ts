/** Returns an address that the global setup handed to the test workers. */
export function getServerUrl(variable: 'API_URL' | 'PREVIEW_URL' | 'INBOX_URL'): string {
  const url = process.env[variable];
  if (!url) {
    throw new Error(`${variable} is not set. Run the tests with one of the Playwright configs.`);
  }
  return url;
}
