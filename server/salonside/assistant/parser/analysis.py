"""Reduces a question to its names, date expressions, concepts and unknown words."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from salonside.assistant.parser.concepts import find_concepts
from salonside.assistant.parser.date_expressions import DateExpression, extract_dates
from salonside.assistant.parser.entities import Mention, NameIndex
from salonside.assistant.parser.small_talk import remove_small_talk
from salonside.assistant.parser.vocabulary import (
    FIRST_NAME_WORDS,
    FRAGMENT_WORDS,
    KEYWORDS,
    Concept,
)
from salonside.assistant.parser.words import (
    CLAUSE_BOUNDARY,
    correct_spelling,
    is_known_word,
    split_words,
)
from salonside.assistant.query import Entity

# Long enough to exclude Jared and Kimberly.
_VERB_OR_ADVERB = re.compile(r"[a-z]{6,}ed|[a-z]{7,}ly")
# A possessive, or a capitalized word after a lower-case one: "Guy's hours", "tips for Chance".
_PROPER_NOUN = re.compile(r"\b(\w+)['’]s\b|\b[a-z]+ ([A-Z][a-z]+)\b")


@dataclass(frozen=True)
class Analysis:
    # The normalized question, with placeholders for names and dates.
    text: str
    mentions: list[Mention]
    date_expressions: list[DateExpression]
    concepts: set[Concept]
    unknown_words: list[str]

    @property
    def subject_count(self) -> int:
        return len(self.mentions) + len(self.date_expressions)

    @property
    def is_fragment(self) -> bool:
        """Whether the question holds nothing but names, dates and connecting words."""
        return all(word in FRAGMENT_WORDS or not word.isalpha() for word in self.text.split())


def analyze_question(question: str, directory: Sequence[Entity]) -> Analysis:
    names = NameIndex(directory)
    words = [
        corrected_word
        for word in split_words(question, names.employee_words)
        for corrected_word in correct_spelling(word, names.employee_words, names.item_words)
    ]
    mentions, words = names.extract_mentions(words)
    date_expressions, words = extract_dates(words)
    words = remove_small_talk(words)
    concepts = find_concepts(words)
    concepts |= {Concept(f"named_{mention.candidates[0].type}") for mention in mentions}
    unknown_words = _find_unknown_words(words) + _find_unknown_proper_nouns(question, words)
    return Analysis(" ".join(words), mentions, date_expressions, concepts, unknown_words)


def _find_unknown_words(words: list[str]) -> list[str]:
    """Return the words outside the vocabulary that could be a name or a subject."""
    return [
        word
        for previous_word, word in pairwise([CLAUSE_BOUNDARY, *words])
        if not (
            is_known_word(word) or previous_word in ("we", "i") or _VERB_OR_ADVERB.fullmatch(word)
        )
    ]


def _find_unknown_proper_nouns(question: str, words: list[str]) -> list[str]:
    """Return the vocabulary's words that `question` writes as names, and that remain in `words`."""
    proper_nouns = " ".join(match[1] or match[2] for match in _PROPER_NOUN.finditer(question))
    return [
        word
        for word in split_words(proper_nouns)
        if word in words and word.isalpha() and (word not in KEYWORDS or word in FIRST_NAME_WORDS)
    ]
