"""Reduces a question to its names, date expressions, concepts and unknown words."""

from collections.abc import Sequence
from dataclasses import dataclass

from salonside.assistant.parser.concepts import find_concepts
from salonside.assistant.parser.date_expressions import DateExpression, extract_dates
from salonside.assistant.parser.entities import Mention, NameIndex
from salonside.assistant.parser.small_talk import remove_small_talk
from salonside.assistant.parser.vocabulary import FRAGMENT_WORDS, Concept
from salonside.assistant.parser.words import (
    correct_spelling,
    is_known_word,
    split_words,
)
from salonside.assistant.query import Entity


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
    unknown_words = [word for word in words if not is_known_word(word)]
    return Analysis(" ".join(words), mentions, date_expressions, concepts, unknown_words)
