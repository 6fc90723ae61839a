"""Finds the store's employees, products and categories in a list of words."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from salonside.assistant.parser.date_patterns import MONTH
from salonside.assistant.parser.vocabulary import ABBREVIATIONS, KEYWORDS, singularize_word
from salonside.assistant.parser.words import CLAUSE_BOUNDARY, is_known_word, split_words
from salonside.assistant.query import Ambiguity, Entity, EntityType, Query

EMPLOYEE_PLACEHOLDER = "@employee"
ITEM_PLACEHOLDER = "@item"
MAX_NAME_LENGTH = 8

# Contexts in which a word that is also a first name has its ordinary meaning. <> marks the word.
_NON_NAME_CONTEXT = re.compile(
    rf"\b(in|since|during|last|this|next|through|month of|\d+(st|nd|rd|th)( of)?) <{MONTH}>"
    rf"|<{MONTH}> (\d|(to|through|vs|and) {MONTH}\b)|\b{MONTH} (to|through|vs|and) <{MONTH}>"
    r"|<(will|may)> (i|we|you|it|be|the|my|our|there|she|he|they|anyone)\b"
    r"|\b(who|what|when|much|many|we|i) <will>|<mark> (up|down)\b|^<mark> (the|receipt|all)\b"
    r"|\b(this|last|next|over the|in the) <(summer|autumn|winter|spring)>"
)
# A product or category with one of these names is read as the phrase instead.
_RESERVED_NAMES = frozenset({"service", "product", "other", "tip", "discount"})
_ITEM_SYNONYMS = {
    "cut": "haircut",
    "min": "minute",
    "lady": "women",
    "child": "kid",
    "children": "kid",
}
_CONNECTIVES = frozenset({"and", "with", "of", "the", CLAUSE_BOUNDARY})


@dataclass(frozen=True)
class Mention:
    """Consecutive words of the question, and every entity that they may refer to."""

    term: str
    candidates: tuple[Entity, ...]

    @property
    def is_employee(self) -> bool:
        return self.candidates[0].type is EntityType.EMPLOYEE


class NameIndex:
    """The directory's names, normalized like a question."""

    def __init__(self, directory: Sequence[Entity]) -> None:
        self._employee_aliases: dict[Entity, set[str]] = {}
        self._item_names: dict[Entity, list[str]] = {}
        for entity in directory:
            is_employee = entity.type is EntityType.EMPLOYEE
            words = _remove_connectives(
                split_words(entity.name, ABBREVIATIONS if is_employee else ())
            )
            if words and is_employee:
                self._employee_aliases[entity] = _create_aliases(words)
            elif words and " ".join(words) not in _RESERVED_NAMES:
                self._item_names[entity] = _unify_synonyms(words)
        self.employee_words = {
            word
            for aliases in self._employee_aliases.values()
            for word in " ".join(aliases).split()
        }
        self.item_words = {word for words in self._item_names.values() for word in words}

    def extract_mentions(self, words: list[str]) -> tuple[list[Mention], list[str]]:
        """Return the mentions, longest match first, and `words` with a placeholder for each."""
        mentions: list[Mention] = []
        remaining_words: list[str] = []
        start = 0
        while start < len(words):
            for end in range(min(start + MAX_NAME_LENGTH, len(words)), start, -1):
                if candidates := self._find_candidates(words, start, end):
                    mention = Mention(" ".join(words[start:end]), tuple(candidates))
                    mentions.append(mention)
                    remaining_words.append(
                        EMPLOYEE_PLACEHOLDER if mention.is_employee else ITEM_PLACEHOLDER
                    )
                    start = end
                    break
            else:
                remaining_words.append(words[start])
                start += 1
        return mentions, remaining_words

    def find_mention(self, name: str) -> Mention | None:
        """Look up `name` as a whole, without spelling correction."""
        words = _remove_connectives(split_words(name, self.employee_words))
        candidates = self._find_candidates(words, 0, len(words)) if words else []
        return Mention(name, tuple(candidates)) if candidates else None

    def _find_candidates(self, words: list[str], start: int, end: int) -> list[Entity]:
        term = " ".join(words[start:end])
        employees = [entity for entity, names in self._employee_aliases.items() if term in names]
        marked_text = " ".join([*words[:start], f"<{term}>", *words[end:]])
        if employees and not _NON_NAME_CONTEXT.search(marked_text):
            return employees
        if {words[start], words[end - 1]} & _CONNECTIVES or CLAUSE_BOUNDARY in term:
            return []
        # A gift card is a payment method unless it is being sold.
        if term in ("gift", "gift card") and {"sell", "sold", "selling", "sale"}.isdisjoint(words):
            return []
        # "Maya's cut" is her commission.
        if term == "cut" and start and words[start - 1] in {*self.employee_words, "her", "his"}:
            return []
        return self._find_items(_unify_synonyms(_remove_connectives(words[start:end])))

    def _find_items(self, words: list[str]) -> list[Entity]:
        exact = [item for item, name in self._item_names.items() if sorted(name) == sorted(words)]
        if exact:
            return [item for item in exact if item.type is EntityType.CATEGORY] or exact
        # Part of a name counts only with a distinctive word: "top" alone is not "Top Coat".
        if all(is_known_word(word) for word in words):
            return [
                item
                for item, name in self._item_names.items()
                if len(words) > 1 and name[: len(words)] == words and words[0].isalpha()
            ]
        partial = [item for item, name in self._item_names.items() if _is_part_of_name(words, name)]
        return [item for item in partial if item.type is EntityType.CATEGORY] or partial


def resolve_mentions(
    mentions: list[Mention], previous: Query | None
) -> tuple[list[Entity], Ambiguity | None]:
    """Return the distinct entities, and the first mention that has several candidates."""
    offered = previous.ambiguity.candidates if previous and previous.ambiguity else ()
    entities: list[Entity] = []
    ambiguity = None
    for mention in mentions:
        candidates = tuple(each for each in mention.candidates if each in offered)
        candidates = candidates or mention.candidates
        if len(candidates) > 1:
            ambiguity = ambiguity or Ambiguity(term=mention.term, candidates=candidates)
        elif candidates[0] not in entities:
            entities.append(candidates[0])
    return entities, ambiguity


def _is_part_of_name(words: list[str], name: list[str]) -> bool:
    """Accept truncated words, as in "vit c serum". Alone, a short one could be a first name."""
    min_prefix_length = 5 if set(words).isdisjoint(name) else 3
    return all(
        len(word) >= min_prefix_length
        and not is_known_word(word)
        and any(name_word.startswith(word) for name_word in name)
        for word in words
        if word not in name
    )


def _remove_connectives(words: list[str]) -> list[str]:
    return [word for word in words if word not in _CONNECTIVES]


def _unify_synonyms(words: list[str]) -> list[str]:
    return [_ITEM_SYNONYMS.get(word, word) for word in words]


def _create_aliases(words: list[str]) -> set[str]:
    """Return the full name, its parts and "first name + initial", each also as a possessive."""
    first_name, last_name = words[0], words[-1]
    aliases = {" ".join(words), first_name, " ".join(words[:2]), " ".join(words[-2:])}
    if len(words) > 1:
        aliases |= {f"{first_name} {last_name}", f"{first_name} {last_name[0]}"}
    # A surname such as Day or Price needs the first name beside it.
    aliases |= {word for word in words[1:] if word[1:].isalpha() and word not in KEYWORDS}
    return aliases | {singularize_word(f"{alias}s") for alias in aliases}
