function getRandomHexDigit(minimum: number, count: number): string {
  return (minimum + Math.floor(Math.random() * count)).toString(16);
}

/**
 * Returns a version 4 UUID for a record that the app creates. Hermes has no `crypto`, and record
 * ids are not secrets, so `Math.random` is sufficient.
 */
export function createId(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder =>
    placeholder === 'x' ? getRandomHexDigit(0, 16) : getRandomHexDigit(8, 4),
  );
}
