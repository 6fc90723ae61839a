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
