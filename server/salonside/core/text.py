"""Normalization of text that people type."""

import unicodedata

# Unicode has no decomposition for these characters.
_BASE_CHARACTERS = str.maketrans({"’": "'", "đ": "d", "ł": "l", "ø": "o"})


def fold_text(text: str) -> str:
    """Return a comparison key that ignores letter case, accents and extra spaces."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(_BASE_CHARACTERS)
    return " ".join("".join(c for c in decomposed if not unicodedata.combining(c)).split())


def normalize_identifier(identifier: str) -> str:
    """Return the stored form of a store code or username."""
    return unicodedata.normalize("NFKC", identifier).strip().casefold()


def pluralize(count: int, noun: str) -> str:
    """Return "1 shift" or "2 shifts"."""
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"
