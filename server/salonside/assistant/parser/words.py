"""Turns text into normalized words and corrects their spelling."""

import re
from collections.abc import Container, Iterable

from rapidfuzz.distance import OSA

from salonside.assistant.parser.vocabulary import (
    ABBREVIATIONS,
    KEYWORDS,
    KNOWN_WORDS,
    singularize_word,
)
from salonside.core.text import fold_text

CLAUSE_BOUNDARY = "|"

_KEYBOARD_ROWS = "qwertyuiop asdfghjkl zxcvbnm"
_CALENDAR_WORD = r"\b(?:mon|tue|wed|thu|fri|sat|sun|jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)"
_SUBSTITUTIONS = (
    (r"[’‘`]", "'"),
    (r"\b(what|who|how|when|where)'?s\b", r"\1 is"),
    # Without its plural ending, a leading noun would read as a command: "discounts Maya gave".
    (r"^(discount|void|refund|schedule|punche)s\b", r"the \g<0>"),
    (r"\b(\w+)'ll\b", r"\1 will"),
    (r"\b(we|you|they)'re\b", r"\1 are"),
    (r"'s\b|'", ""),
    (r"\b(\d{4})-(\d\d)-(\d\d)\b", r"\2/\3/\1"),
    (rf"(\d|\d(?:st|nd|rd|th)|{_CALENDAR_WORD}[a-z]*) ?[-–] ?(?=\d|{_CALENDAR_WORD})", r"\1 to "),
    (rf"({_CALENDAR_WORD}[a-z]?|\bvs|\bavg)\.", r"\1 "),
    (r"(?<=\d),(?=\d{3}\b)|\.\d+|,(?= ?20\d\d\b)", ""),
    (r"\b([a-z]{3,})(\d)", r"\1 \2"),
    (r"\b(\d+)(am|pm|days?|wks?|weeks?|hrs?|min|k)\b", r"\1 \2"),
    (r"(?<!the )\btill?\b", "through"),
    (r"\b(how|what|who|where) r\b", r"\1 are"),
    (r"\bhair cut", "haircut"),
    (r"\bw/o\b", " without "),
    (r"\bp ?[/n] ?l\b", " profit "),
    (r"#(?= ?\d\d)", " "),
    (r"#", " number "),
    (r"%", " percent "),
    (r"[&+]", " and "),
    (r"\$+(?![\d$])", " money "),
    (r"[.,;:!?\n—]+| - ", f" {CLAUSE_BOUNDARY} "),
)


def split_words(text: str, literal_words: Container[str] = ()) -> list[str]:
    """Fold case and accents, strip plural endings and expand abbreviations.

    `literal_words` are not expanded: an employee may be called Mo or Cat.
    """
    text = fold_text(text)
    for pattern, replacement in _SUBSTITUTIONS:
        text = re.sub(pattern, replacement, text)
    words = map(singularize_word, re.findall(r"\d+(?:/\d+)+|[^\W_]+|\|", text))
    return [
        expanded
        for word in words
        for expanded in ([word] if word in literal_words else ABBREVIATIONS.get(word, [word]))
    ]


def is_known_word(word: str) -> bool:
    """Whether `word` is in the vocabulary, is an inflection of such a word, or is not a word."""
    if not word[0].isalpha() or word in KNOWN_WORDS:
        return True
    stem = re.sub(r"(?<=...)(ing|ed)$|(?<=.....)ly$", "", word)
    return stem != word and not KNOWN_WORDS.isdisjoint({stem, f"{stem}e", stem[:-1]})


def correct_spelling(word: str, employee_words: set[str], item_words: set[str]) -> list[str]:
    """Return the words that `word` was meant to be, or `word` itself if there is no safe match."""
    if is_known_word(word) or word in employee_words or word in item_words:
        return [word]
    # A word of three letters is one edit away from too many others: "Ben", "Pat", "Amy".
    if len(word) <= 3:
        return [word]
    # Similar first names often differ only in their ending (Maria, Mario; Dan, Dana).
    names = {name for name in employee_words if name.rstrip("h")[-1:] == word.rstrip("h")[-1:]}
    names |= {name for name in employee_words if sorted(name) == sorted(word)}
    if correction := _find_closest_word(word, names | item_words | KEYWORDS):
        return [correction]
    for index in range(3, len(word) - 1):
        parts = [singularize_word(word[:index]), word[index:]]
        is_keyword_pair = KEYWORDS.issuperset(parts) and len(parts[1]) > 2
        if is_keyword_pair or item_words.issuperset(parts):
            return parts
    return [word]


def _find_closest_word(word: str, candidates: Iterable[str]) -> str | None:
    # A typo may have misled `singularize_word` ("tisp", "servcies"), so other endings are tried.
    spellings = {word, f"{word}s", re.sub("y$", "ie", word)}
    matches = [
        (sorted(typed) != sorted(form), OSA.distance(typed, form), -len(candidate), candidate)
        for candidate in candidates
        if candidate[0] == word[0] or candidate[:2] == word[1::-1]
        for typed, form in (*((each, candidate) for each in spellings), (word, f"{candidate}s"))
        if _is_typo(typed, form)
    ]
    return min(matches)[-1] if matches else None


def _is_typo(typed: str, expected: str) -> bool:
    """A substitution in a short word is not a typo: it would turn "Carl" into "card"."""
    if len(typed) >= 4 and typed == expected[0] + re.sub("[aeiou]", "", expected[1:]):
        return True
    distance = OSA.distance(typed, expected)
    if distance > 2:
        return False
    if _collapse_repeats(typed) == _collapse_repeats(expected):
        return True
    if distance == 2:
        return min(len(typed), len(expected)) >= 7 and typed[:2] == expected[:2]
    if len(typed) < len(expected):
        return typed[-1] == expected[-1] or len(typed) >= 6
    if len(typed) > len(expected):
        return len(expected) >= 5
    is_transposition = sorted(typed) == sorted(expected)
    return (
        is_transposition
        or len(typed) >= 7
        or (len(typed) >= 5 and _is_adjacent_key(typed, expected))
    )


def _is_adjacent_key(typed: str, expected: str) -> bool:
    """Whether the first differing letters are neighbors on a keyboard row, or both are vowels."""
    pair = next((a + b for a, b in zip(typed, expected, strict=False) if a != b), "  ")
    return pair in _KEYBOARD_ROWS or pair[::-1] in _KEYBOARD_ROWS or set(pair) <= set("aeiou")


def _collapse_repeats(word: str) -> str:
    return re.sub(r"(.)\1+", r"\1", word).removesuffix("h")
