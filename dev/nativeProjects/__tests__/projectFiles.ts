import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

export function resolvePath(...segments) {
  return path.resolve(REPOSITORY_ROOT, ...segments);
}

export function readText(...segments) {
  return readFileSync(resolvePath(...segments), 'utf8');
}

export function listFontFiles(directory = 'src/assets/fonts') {
  return readdirSync(resolvePath(directory)).filter(name => name.endsWith('.ttf'));
}

const ALPHA_COLOR_TYPES = [4, 6];

/** Reads the fields of a PNG file's IHDR chunk. */
export function readPngHeader(...segments) {
  const bytes = readFileSync(resolvePath(...segments));
  return { width: bytes.readUInt32BE(16), hasAlpha: ALPHA_COLOR_TYPES.includes(bytes[25]) };
}
