"""Extracts date expressions from a question and combines them: "since X", "X to Y", "week of X"."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import timedelta

from salonside.assistant.parser.date_patterns import REWRITES
from salonside.assistant.parser.date_ranges import Unit, get_unit_range, shift_range
from salonside.assistant.parser.dates import RULES, DateContext, Resolver
from salonside.core.periods import DateRange

DATE_PLACEHOLDER = "@date"

_PREFIX = re.compile(
    r"(?:\b(?:the )?(?P<modifier>since|(?:week|weekend|pay period) (?:of|starting|ending)"
    r"|rest of|(?:first|1st|last) week (?:of|in)|(?:first|1st|second|2nd) half of) )?$"
)
_RANGE_SEPARATOR = re.compile(r" (to|through) ")


@dataclass(frozen=True)
class DateTerm:
    match: re.Match[str]
    resolver: Resolver

    def resolve_range(self, context: DateContext) -> DateRange:
        return self.resolver(self.match, context)


@dataclass(frozen=True)
class DateExpression:
    modifier: str
    start_term: DateTerm
    end_term: DateTerm | None


def extract_dates(words: Sequence[str]) -> tuple[list[DateExpression], list[str]]:
    """Return the date expressions, and `words` with a placeholder for each."""
    text = " ".join(words)
    for pattern, replacement in REWRITES:
        text = re.sub(pattern, replacement, text)
    is_comparison = re.search(r"\bcompare\b", text) and not re.search(r"\bfrom\b", text)

    expressions: list[DateExpression] = []
    remaining_text, index = "", 0
    while term := _find_term(text, index):
        preceding_text = text[index : term.match.start()]
        index = term.match.end()
        if expressions and not is_comparison and _RANGE_SEPARATOR.fullmatch(preceding_text):
            expressions[-1] = replace(expressions[-1], end_term=term)
            continue
        prefix = _PREFIX.search(preceding_text)
        expressions.append(DateExpression((prefix and prefix["modifier"]) or "", term, None))
        remaining_text += f"{_PREFIX.sub('', preceding_text)} {DATE_PLACEHOLDER} "
    return expressions, f"{remaining_text}{text[index:]}".split()


def resolve_dates(expressions: Sequence[DateExpression], context: DateContext) -> list[DateRange]:
    """Return the distinct ranges in order. Raise `ValueError` for a date such as February 30."""
    ranges: list[DateRange] = []
    for expression in expressions:
        date_range = _resolve_expression(expression, context)
        if date_range.start_date > date_range.end_date:
            raise ValueError(f"{date_range} ends before it starts")
        match = expression.start_term.match.groupdict()
        if date_range in ranges and match.get("relative") == "last":
            # "December vs last December", asked in January.
            unit = Unit.WEEK if "weekday" in match else Unit(match.get("unit", Unit.YEAR))
            date_range = shift_range(context.calendar, date_range, unit, -1)
        if date_range not in ranges:
            ranges.append(date_range)
        context = replace(context, reference_range=date_range)
    return ranges


def _find_term(text: str, index: int) -> DateTerm | None:
    terms = [
        DateTerm(match, resolver)
        for pattern, resolver in RULES
        if (match := re.compile(rf"(?<![\w/])(?:{pattern})(?![\w/])").search(text, index))
    ]
    return min(terms, key=lambda term: (term.match.start(), -term.match.end()), default=None)


def _resolve_expression(expression: DateExpression, context: DateContext) -> DateRange:
    modifier = expression.modifier
    if modifier == "since":
        context = replace(context, prefers_future=False)
    date_range = expression.start_term.resolve_range(context)
    start, end = date_range.start_date, date_range.end_date

    if expression.end_term:
        return _join_ranges(date_range, expression.end_term, context)
    if modifier == "since":
        return DateRange(start, context.today)
    if modifier == "rest of":
        return DateRange(max(start, context.today), end)
    if "half" in modifier:
        if (end - start).days not in range(27, 31):
            raise ValueError(f"{modifier!r} needs a month, not {date_range}")
        if modifier.startswith(("first", "1st")):
            return DateRange(start, start.replace(day=15))
        return DateRange(start.replace(day=16), end)
    if modifier.startswith(("first", "1st")):
        return DateRange(start, start + timedelta(6))
    if modifier.startswith("last"):
        return DateRange(end - timedelta(6), end)
    if modifier:
        return get_unit_range(context.calendar, Unit(modifier.rpartition(" ")[0]), start)
    return date_range


def _join_ranges(first: DateRange, end_term: DateTerm, context: DateContext) -> DateRange:
    last = end_term.resolve_range(context)
    if last.end_date >= first.start_date:
        return DateRange(first.start_date, last.end_date)
    # "Monday to Friday" asked on a Wednesday: each end alone resolved to a different week.
    if end_term.match.groupdict().get("weekday"):
        return DateRange(
            first.start_date, shift_range(context.calendar, last, Unit.WEEK, 1).end_date
        )
    return DateRange(
        first.start_date, end_term.resolve_range(replace(context, prefers_future=True)).end_date
    )
