"""Detects questions that must not be answered with a figure."""

import re

from salonside.assistant.parser.analysis import Analysis
from salonside.assistant.parser.vocabulary import Concept
from salonside.assistant.query import Intent, Query, RefusalReason

_REASONS_BY_CONCEPT = {
    Concept.COMMAND: RefusalReason.COMMAND,
    Concept.ADVICE: RefusalReason.ADVICE,
    Concept.FORECAST: RefusalReason.FORECAST,
    Concept.UNSUPPORTED_DATA: RefusalReason.UNSUPPORTED_DATA,
}
# A date part that no rule consumed: "13/45/6", "week 32", "the last 10".
_DATE_REMAINDER = re.compile(
    r"\d/\d|\d(st|nd|rd|th)\b|\b(last|past|next|since) \d|@date (to )?\d+ ?($|\|)"
)
# The subject of these verbs is a person, even one whose name is also a word: "did April sell".
_UNKNOWN_SUBJECT = re.compile(
    r"\b(did|has|does) (?!(@employee|@item|we|i|it|she|he|they|you|u|anyone|everyone|anything"
    r"|staff|people|team|retail|product|service|that|those|not|to|been|already|ever|\w+ally) )"
    r"\S+ (sell|sold|work|earn|clock|ring)\b"
)
_AMOUNT_FILTER = re.compile(r"\b(over|under|above|below|than) \d")
# The answers to these state the threshold that they apply.
_THRESHOLD_CONCEPTS = {
    Intent.HOURS: Concept.OVERTIME,
    Intent.STOCK: Concept.LOW_STOCK,
    Intent.BONUSES: Concept.BONUSES,
}


def find_refusal(analysis: Analysis, intent: Intent | None) -> Query | None:
    concepts, text = analysis.concepts, analysis.text
    for concept, reason in _REASONS_BY_CONCEPT.items():
        if concept in concepts:
            return Query.create_refusal(reason)
    if analysis.unknown_words:
        if intent is None and Concept.FOLLOW_UP not in concepts:
            return Query.create_refusal(RefusalReason.UNRECOGNIZED)
        return Query.create_refusal(RefusalReason.UNKNOWN_NAME, analysis.unknown_words[0])
    if _UNKNOWN_SUBJECT.search(text) or _is_name_mixture(analysis):
        return Query.create_refusal(RefusalReason.UNKNOWN_NAME)
    has_unresolved_date = Concept.UNRESOLVED_DATE in concepts or _DATE_REMAINDER.search(text)
    if has_unresolved_date and Concept.LOW_STOCK not in concepts:
        return Query.create_refusal(RefusalReason.UNRESOLVED_DATE)
    if Concept.TIME_OF_DAY in concepts and intent is not Intent.SCHEDULE:
        return Query.create_refusal(RefusalReason.UNRESOLVED_DATE)
    has_threshold = intent is not None and _THRESHOLD_CONCEPTS.get(intent) in concepts
    if _AMOUNT_FILTER.search(text) and not has_threshold:
        return Query.create_refusal(RefusalReason.UNSUPPORTED_DATA)
    return None


def _is_name_mixture(analysis: Analysis) -> bool:
    """Detect "gel pedicure", which is an unknown product, not Gel Manicure beside Spa Pedicure."""
    has_adjacent_names = re.search(r"(@item|@employee) \1", analysis.text) is not None
    is_list = re.search(r"(@item|@employee) (and|or|vs) \1", analysis.text) is not None
    return has_adjacent_names and not is_list and Concept.NAMED_CATEGORY not in analysis.concepts
