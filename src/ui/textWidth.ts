const NARROW_CHARACTERS = /[\s.,:;'ijlI]/;
const WIDE_CHARACTERS = /[mwMW%]/;

/** Advance widths of Inter Bold in em, rounded up within each class. */
const GLYPH_WIDTHS = { narrow: 0.3, regular: 0.68, wide: 1 };

function getGlyphWidth(character: string): number {
  if (NARROW_CHARACTERS.test(character)) {
    return GLYPH_WIDTHS.narrow;
  }
  return WIDE_CHARACTERS.test(character) ? GLYPH_WIDTHS.wide : GLYPH_WIDTHS.regular;
}

/** Estimates the width in points of a figure such as "$1,353.50" or "31h 30m". */
export function estimateTextWidth(text: string, fontSize: number): number {
  const emWidth = Array.from(text).reduce(
    (total, character) => total + getGlyphWidth(character),
    0,
  );
  return emWidth * fontSize;
}

/** The average advance of a `bodyStrong` letter, in points. */
const LETTER_WIDTH = 8.6;
/** The narrowest space that a row leaves for its label, on a 320 pt screen. */
const MAX_LABEL_WIDTH = 170;

/** The width that a row's `label` needs so that no word breaks. A value beside it wraps first. */
export function getMinLabelWidth(label: string, fontScale: number, minWidth: number): number {
  const longestWordLength = Math.max(...label.split(/[\s-]/).map(word => word.length));
  const width = Math.max(minWidth, longestWordLength * LETTER_WIDTH);
  return Math.min(width * fontScale, MAX_LABEL_WIDTH);
}
