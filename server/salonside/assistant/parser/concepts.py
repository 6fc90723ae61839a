"""Finds the vocabulary's phrases in a list of words."""

from collections.abc import Iterator, Sequence

from salonside.assistant.parser.vocabulary import PHRASES, Concept
from salonside.assistant.parser.words import CLAUSE_BOUNDARY

MAX_GAP_LENGTH = 4

_LEAD_IN_WORDS = frozenset({"ok", "okay", "hey", "hi", "so", "oh", "yo", "cool", "thank", "great"})

# These concepts describe the sentence, so a longer phrase does not replace them or vice versa.
_INDEPENDENT_CONCEPTS = frozenset(
    {
        Concept.PAST_TENSE,
        Concept.FOLLOW_UP,
        Concept.PERSON_PRONOUN,
        Concept.ITEM_PRONOUN,
        Concept.WHOLE_STORE,
        Concept.BASELINE,
        Concept.PERFORMANCE,
        Concept.POSSESSION,
        Concept.BREAKDOWN,
        Concept.QUANTITY,
        Concept.STAFF,
        Concept.ITEMS,
    }
)


def find_concepts(words: Sequence[str]) -> set[Concept]:
    terms = _create_terms(words)
    all_terms = frozenset[str]().union(*terms)
    matches = {
        (phrase.concept, indexes)
        for phrase in PHRASES
        if all(not slot or slot & all_terms for slot in phrase.slots)
        for start in range(len(terms))
        for indexes in _match_slots(phrase.slots, terms, start)
    }
    covered = {indexes for concept, indexes in matches if concept not in _INDEPENDENT_CONCEPTS}
    return {
        concept
        for concept, indexes in matches
        if concept in _INDEPENDENT_CONCEPTS or not any(indexes < other for other in covered)
    }


def _create_terms(words: Sequence[str]) -> list[frozenset[str]]:
    """Return, for each index, the slot values that match there."""
    boundary = frozenset("^$")
    terms = [boundary]
    for word in words:
        if word == CLAUSE_BOUNDARY:
            terms.append(boundary)
        elif terms[-1] != boundary or word not in _LEAD_IN_WORDS:
            terms.append(frozenset({word, "#"} if word.isdigit() else {word}))
    return [*terms, boundary]


def _match_slots(
    slots: Sequence[frozenset[str]], terms: Sequence[frozenset[str]], index: int
) -> Iterator[frozenset[int]]:
    """Yield the matched indexes, without those of gaps, for each match that starts at `index`."""
    if not slots:
        yield frozenset()
    elif not slots[0]:
        for next_index in range(index, min(index + MAX_GAP_LENGTH + 1, len(terms))):
            yield from _match_slots(slots[1:], terms, next_index)
            if "$" in terms[next_index]:
                return
    elif index < len(terms) and slots[0] & terms[index]:
        for indexes in _match_slots(slots[1:], terms, index + 1):
            yield indexes | {index}
