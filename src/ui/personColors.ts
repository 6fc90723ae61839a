import { personPalette } from './tokens';

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1_000_003;

/** Maps `personId` to the same palette entry on every screen and device. */
export function getPersonColors(personId: string) {
  let hash = 0;
  for (const character of personId) {
    hash = (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS;
  }
  return personPalette[hash % personPalette.length] ?? personPalette[0];
}
