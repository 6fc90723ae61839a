"""Removes clauses that surround the question without narrowing it."""

import re

from salonside.assistant.parser.concepts import find_concepts
from salonside.assistant.parser.intents import find_intent
from salonside.assistant.parser.vocabulary import Concept
from salonside.assistant.parser.words import CLAUSE_BOUNDARY, is_known_word

_QUESTION_START = re.compile(
    r"((so|and|but|ok|anyway|just) )*"
    r"(how|what|who|which|when|is|are|was|were|did|do|does|has|have|any|anyone|can|could|show|give)\b"
)
_LEAD_IN_END = re.compile(r"^([^|]+?) (?=(how|what) )")
_REASON_START = re.compile(
    r" (?=(because(?! of)|so (that )?i|before i|for (my|his|her|the|our) "
    r"(accountant|bookkeeper|meeting|review|record|boss|owner|partner))\b)"
)
# A clause that starts like this, or ends with a preposition and a word, may be a filter.
_FILTER = re.compile(r"^(for|just|only|not|by|and|from|in|on|during|over|without|except|but)\b")
_NAME_POSITION = re.compile(r"\b(for|about|on) \S+$")
_REMARK_START = re.compile(
    r"(i|im|ive|my|we|it|its|need|trying|want|wanna|thank|feel|felt|seem|because|so|before"
    r"|for (my|his|her|the|our) (?!last|first|second)|just (curious|wondering|checking|want))\b"
)
_BACK_REFERENCE = re.compile(r"\b(she|he|her|his|him|they|their|it|that|those|them|any$)\b")
_BLOCKING_CONCEPTS = {Concept.COMMAND, Concept.ADVICE, Concept.FORECAST}


def remove_small_talk(words: list[str]) -> list[str]:
    """Reduce "Sorry to bug you, how much did we make? My partner asked" to its question."""
    text = _REASON_START.sub(f" {CLAUSE_BOUNDARY} ", " ".join(words))
    if (lead_in := _LEAD_IN_END.match(text)) and not _has_intent(lead_in[1]):
        text = f"{lead_in[1]} {CLAUSE_BOUNDARY} {text[lead_in.end() :]}"
    clauses = [clause.strip() for clause in text.split(CLAUSE_BOUNDARY) if clause.strip()]
    topical = [clause for clause in clauses if _has_intent(clause)]
    if not topical:
        return words

    question = next((clause for clause in topical if _QUESTION_START.match(clause)), topical[0])
    index = clauses.index(question)
    kept = [
        *(clause for clause in clauses[:index] if not _is_lead_in(clause, question)),
        question,
        *(clause for clause in clauses[index + 1 :] if not _is_remark(clause)),
    ]
    return f" {CLAUSE_BOUNDARY} ".join(kept).split()


def _has_intent(clause: str) -> bool:
    named = {Concept.NAMED_PRODUCT} if "@item" in clause else set()
    return find_intent(find_concepts(clause.split()) | named) is not None


def _is_lead_in(clause: str, question: str) -> bool:
    """A clause of one or two words is kept, because it may be a name: "Tiffany, any sales?"."""
    words = clause.split()
    if "@employee" in words or "@item" in words or ("@date" in words and "@date" not in question):
        return False
    if not all(map(is_known_word, words)) and (
        _BACK_REFERENCE.search(question) or _NAME_POSITION.search(clause)
    ):
        return False
    return (
        len(words) > 2
        and not _FILTER.match(clause)
        and bool(_QUESTION_START.match(question) or _REMARK_START.match(clause))
        and find_concepts(words).isdisjoint(_BLOCKING_CONCEPTS)
    )


def _is_remark(clause: str) -> bool:
    words = clause.split()
    return (
        _REMARK_START.match(clause) is not None
        and "@" not in clause
        and (all(map(is_known_word, words)) or not re.search(r"\b(mean|meant|only|just)\b", clause))
        and find_concepts(words).isdisjoint(_BLOCKING_CONCEPTS)
    )
