"""Text with a written and a spoken form, such as "7h 50m" and "7 hours 50 minutes"."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import format_currency

from salonside.core.date_text import format_duration
from salonside.core.money import format_money, round_money
from salonside.core.text import pluralize

# Major unit, minor unit, and the minor unit's plural.
_DOLLAR_UNITS = ("dollar", "cent", "cents")
_SPOKEN_UNITS = {
    **dict.fromkeys(("USD", "CAD", "AUD", "NZD", "SGD"), _DOLLAR_UNITS),
    "EUR": ("euro", "cent", "cents"),
    "GBP": ("pound", "penny", "pence"),
}


@dataclass(frozen=True)
class Span:
    text: str
    spoken_text: str
    is_strong: bool = False


@dataclass(frozen=True)
class Phrase:
    spans: tuple[Span, ...] = ()

    @property
    def text(self) -> str:
        return "".join(span.text for span in self.spans)

    @property
    def spoken_text(self) -> str:
        return "".join(span.spoken_text for span in self.spans)


def create_phrase(text: str, spoken_text: str | None = None) -> Phrase:
    return Phrase((Span(text, text if spoken_text is None else spoken_text),))


def _get_spans(value: Phrase | str) -> tuple[Span, ...]:
    return value.spans if isinstance(value, Phrase) else (Span(value, value),)


def compose_phrase(template: str, *values: Phrase | str) -> Phrase:
    """Replace each `{}` in `template` with a value. Names must be values, never in `template`."""
    first_literal, *literals = template.split("{}")
    spans = _get_spans(first_literal)
    for value, literal in zip(values, literals, strict=True):
        spans += _get_spans(value) + _get_spans(literal)
    return Phrase(tuple(span for span in spans if span.text or span.spoken_text))


def emphasize_phrase(value: Phrase | str) -> Phrase:
    return Phrase(tuple(replace(span, is_strong=True) for span in _get_spans(value)))


def join_sentences(*sentences: Phrase | str | None) -> Phrase:
    values = [sentence for sentence in sentences if sentence]
    return compose_phrase(" ".join(["{}"] * len(values)), *values)


def join_list(values: Sequence[Phrase | str], conjunction: str = "and") -> Phrase:
    """Return "A", "A and B" or "A, B and C"."""
    if len(values) == 1:
        return compose_phrase("{}", *values)
    return compose_phrase(", ".join(["{}"] * (len(values) - 1)) + f" {conjunction} {{}}", *values)


def describe_names(names: Sequence[str], limit: int = 4) -> Phrase:
    """Return "A and B", or "A, B, C and 2 others" for more than `limit` names."""
    phrases: list[Phrase | str] = [emphasize_phrase(name) for name in names]
    if len(names) > limit:
        phrases[limit - 1 :] = [f"{len(names) - limit + 1} others"]
    return join_list(phrases)


def describe_money(amount: Decimal, currency: str) -> Phrase:
    return create_phrase(format_money(amount, currency), _spell_money(amount, currency))


def _spell_money(amount: Decimal, currency: str) -> str:
    rounded_amount = round_money(amount, currency)
    if rounded_amount < 0:
        return f"minus {_spell_money(-rounded_amount, currency)}"
    if currency not in _SPOKEN_UNITS:
        return format_currency(rounded_amount, currency, format_type="name", locale="en_US")

    major_unit, minor_unit, minor_unit_plural = _SPOKEN_UNITS[currency]
    major_count, minor_count = divmod(int(rounded_amount * 100), 100)
    major_text = pluralize(major_count, major_unit)
    minor_text = f"{minor_count} {minor_unit if minor_count == 1 else minor_unit_plural}"
    if minor_count == 0:
        return major_text
    return f"{major_text} and {minor_text}" if major_count else minor_text


def describe_duration(minutes: int) -> Phrase:
    hours, remainder = divmod(minutes, 60)
    spoken_parts = [pluralize(hours, "hour")] if hours or not remainder else []
    if remainder:
        spoken_parts.append(pluralize(remainder, "minute"))
    return create_phrase(format_duration(minutes), " ".join(spoken_parts))


def describe_share(part: Decimal, whole: Decimal) -> Phrase:
    """Return `part` as a whole percentage of `whole`, which must not be zero."""
    percent = int((part * 100 / whole).quantize(Decimal(1), rounding=ROUND_HALF_UP))
    if percent == 0 and part > 0:
        return create_phrase("under 1%", "under 1 percent")
    return create_phrase(f"{percent:,}%", f"{percent:,} percent".replace("-", "minus "))


def select_verb(count: int, singular: str, plural: str) -> str:
    return singular if count == 1 else plural
