const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Unicode has no decomposition for these characters. iOS types the curly apostrophe.
const BASE_CHARACTERS: Record<string, string> = { '’': "'", đ: 'd', ł: 'l', ø: 'o' };

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/[’đłø]/g, character => BASE_CHARACTERS[character]);
}

/** Whether `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearchText(text: string, searchText: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}
