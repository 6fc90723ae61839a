"""Loads the word lists in `words.toml` and the phrases in `phrases.toml`."""

import re
import tomllib
from dataclasses import dataclass
from enum import StrEnum, auto
from pathlib import Path


class Concept(StrEnum):
    """The meaning of a phrase. Each value is a key of `phrases.toml`."""

    COMMAND = auto()
    FORECAST = auto()
    ADVICE = auto()
    UNSUPPORTED_DATA = auto()
    UNRESOLVED_DATE = auto()
    TIME_OF_DAY = auto()

    SALES = auto()
    PERFORMANCE = auto()
    RECEIPTS = auto()
    AVERAGE_TICKET = auto()
    CATEGORIES = auto()
    PAYMENTS = auto()
    TIPS = auto()
    HOURS = auto()
    PAY = auto()
    EARNINGS = auto()
    COMMISSION = auto()
    PROFIT = auto()
    STOCK = auto()
    POSSESSION = auto()
    SCHEDULE = auto()
    WORK = auto()
    TIME_OFF = auto()
    REQUEST = auto()
    APPROVALS = auto()
    BONUSES = auto()
    VOIDS = auto()
    DISCOUNTS = auto()

    STAFF = auto()
    ITEMS = auto()
    PRODUCTS = auto()
    SERVICES = auto()
    RETAIL = auto()
    AVERAGE = auto()
    QUANTITY = auto()
    SHARE = auto()
    BREAKDOWN = auto()
    HIGHEST = auto()
    LOWEST = auto()
    COMPARISON = auto()
    BASELINE = auto()
    PAST_TENSE = auto()
    FOLLOW_UP = auto()
    PERSON_PRONOUN = auto()
    ITEM_PRONOUN = auto()
    WHOLE_STORE = auto()
    NEUTRAL = auto()

    CASH = auto()
    CARD = auto()
    GIFT_CARD = auto()
    PENDING = auto()
    APPROVED = auto()
    DECLINED = auto()
    LOW_STOCK = auto()
    OUT_OF_STOCK = auto()
    OVERTIME = auto()
    MISSED_CLOCK_OUT = auto()
    CLOCKED_IN = auto()
    PUBLICATION = auto()
    TAX = auto()
    GROSS = auto()
    BY_DAY = auto()

    # Entities found in the directory, not phrases.
    NAMED_EMPLOYEE = auto()
    NAMED_PRODUCT = auto()
    NAMED_CATEGORY = auto()


@dataclass(frozen=True)
class Phrase:
    """`slots` holds the accepted words for each position. An empty slot is a gap."""

    concept: Concept
    slots: tuple[frozenset[str], ...]


def singularize_word(word: str) -> str:
    """Strip a plural or possessive ending. Both the question and the vocabulary pass through it."""
    if len(word) <= 3 or word.endswith(("ss", "us")) or word in ("this", "does"):
        return word
    return re.sub(r"(?<=x)es$|(?<=[cs]h)es$|(?<=[su]s)es$|s$", "", re.sub(r"ies$", "y", word))


def _load_table(file_name: str) -> dict[str, str]:
    return tomllib.loads(Path(__file__).with_name(file_name).read_text(encoding="utf-8"))


def _split_words(text: str) -> list[str]:
    return [singularize_word(word) for word in text.split()]


def _parse_phrase(concept: Concept, text: str) -> Phrase:
    slots = (_split_words(slot.replace("/", " ").strip("*")) for slot in text.split())
    return Phrase(concept, tuple(frozenset(slot) for slot in slots))


_WORD_LISTS = _load_table("words.toml")

PHRASES = tuple(
    _parse_phrase(Concept(key), text)
    for key, texts in _load_table("phrases.toml").items()
    for text in texts.split(",")
)
ABBREVIATIONS = {
    abbreviation: _split_words(expansion)
    for abbreviations, expansion in (
        entry.split("=") for entry in _WORD_LISTS["abbreviations"].split(",")
    )
    for abbreviation in _split_words(abbreviations)
}
FRAGMENT_WORDS = frozenset(_split_words(_WORD_LISTS["fragment"]))
FIRST_NAME_WORDS = frozenset(_split_words(_WORD_LISTS["first_name"]))
KEYWORDS = frozenset(
    {word for phrase in PHRASES for slot in phrase.slots for word in slot if word.isalpha()}
    | {*_split_words(_WORD_LISTS["date"]), *FRAGMENT_WORDS}
)
KNOWN_WORDS = KEYWORDS | frozenset(_split_words(_WORD_LISTS["common"]))
