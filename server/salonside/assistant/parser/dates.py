"""Resolves one date term, such as "last Friday" or "Dec 5", to a range."""

import re
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, timedelta

from salonside.assistant.parser.date_patterns import (
    DAY_PART,
    HOLIDAYS,
    MONTH,
    MONTH_PREFIXES,
    NO_ANCHOR,
    OFFSETS,
    ORDINAL,
    RELATIVE,
    UNIT,
    WEEKDAY,
    WEEKDAY_PREFIXES,
    YEAR,
)
from salonside.assistant.parser.date_ranges import (
    MONTH_COUNTS,
    Unit,
    add_months,
    get_current_range,
    get_preceding_range,
    get_unit_range,
    shift_range,
)
from salonside.core.periods import DateRange, StoreCalendar


@dataclass(frozen=True)
class DateContext:
    today: date
    calendar: StoreCalendar
    # Whether "Friday" is the coming Friday (schedules) rather than the latest one (sales).
    prefers_future: bool
    # The range that "the week before" and "same day last year" are relative to.
    reference_range: DateRange | None

    def get_range(self, unit: Unit, offset: int = 0) -> DateRange:
        return get_unit_range(self.calendar, unit, self.today, offset)

    def require_reference_range(self) -> DateRange:
        if self.reference_range is None:
            raise ValueError("The date expression needs a reference_range")
        return self.reference_range


Match = re.Match[str]
Resolver = Callable[[Match, DateContext], DateRange]


def _create_day_range(day: date) -> DateRange:
    return DateRange(day, day)


def _get_month_number(name: str) -> int:
    return int(name) if name.isdigit() else MONTH_PREFIXES.split().index(name[:3]) + 1


def _select_year(
    match: Match, context: DateContext, create: Callable[[int], DateRange]
) -> DateRange:
    """Use the year in `match`, or else the nearest occurrence in the preferred direction."""
    today, year = context.today, match["year"]
    if year and year.isdigit():
        return create(2000 + int(year) % 100)
    if year:
        return create(today.year - (year == "last year"))
    ranges = []
    for candidate_year in range(today.year - 1, today.year + 2):
        # February 29 exists in only some of the years.
        with suppress(ValueError):
            ranges.append(create(candidate_year))
    if context.prefers_future:
        return min(ranges, key=lambda each: abs(each.start_date - today - timedelta(90)))
    # A date in the next few weeks is a question about the future, not about last year.
    latest_start = today + timedelta(21)
    return max((each for each in ranges if each.start_date <= latest_start), key=_get_start)


def _get_start(date_range: DateRange) -> date:
    return date_range.start_date


def _resolve_date(match: Match, context: DateContext) -> DateRange:
    month, day = _get_month_number(match["month"]), int(match["day"])
    return _select_year(match, context, lambda year: _create_day_range(date(year, month, day)))


def _resolve_holiday(match: Match, context: DateContext) -> DateRange:
    month, day, weekday = HOLIDAYS[match["name"]]

    def create_range(year: int) -> DateRange:
        first_day = date(year, month, day)
        day_count = 0 if weekday is None else (weekday - first_day.weekday()) % 7
        return _create_day_range(first_day + timedelta(day_count))

    return _select_year(match, context, create_range)


def _resolve_month_or_quarter(match: Match, context: DateContext) -> DateRange:
    name = match["name"]
    unit = Unit.QUARTER if name.startswith("q") else Unit.MONTH
    month = int(name[1]) * 3 if unit is Unit.QUARTER else _get_month_number(name)
    result = _select_year(
        match, context, lambda year: get_unit_range(context.calendar, unit, date(year, month, 1))
    )
    is_unfinished = result.end_date >= context.today and not match["year"]
    is_future = result.start_date > context.today and not context.prefers_future
    if is_unfinished and (match["relative"] == "last" or (is_future and not match["relative"])):
        return shift_range(context.calendar, result, Unit.YEAR, -1)
    return result


def _resolve_day_of_month(match: Match, context: DateContext) -> DateRange:
    day, today = int(match["day"]), context.today
    if match["relative"]:
        offset = OFFSETS.get(match["relative"], 0)
    else:
        offset = int(day < today.day) if context.prefers_future else -int(day > today.day)
    return _create_day_range(add_months(today, offset).replace(day=day))


def _resolve_weekday(match: Match, context: DateContext) -> DateRange:
    weekday, today = WEEKDAY_PREFIXES.split().index(match["weekday"][:3]), context.today
    relative = match["relative"] or ""
    if match["week"] or relative == "next":
        start = context.get_range(Unit.WEEK, OFFSETS.get(match["week"] or relative, 0)).start_date
    elif OFFSETS.get(relative) == -1:
        start = today - timedelta(7)
    elif context.prefers_future or relative == "this coming":
        start = today
    elif relative:
        start = context.get_range(Unit.WEEK).start_date
    else:
        start = today - timedelta(6)
    return _create_day_range(start + timedelta((weekday - start.weekday()) % 7))


def _resolve_relative_unit(match: Match, context: DateContext) -> DateRange:
    unit, offset = Unit(match["unit"]), OFFSETS.get(match["relative"] or "", 0)
    is_upcoming = context.get_range(unit).start_date > context.today
    if is_upcoming and offset == 0 and not context.prefers_future:
        offset = -1
    if is_upcoming and match["relative"] == "this coming":
        offset = 0
    return context.get_range(unit, offset)


def _resolve_rolling_range(match: Match, context: DateContext) -> DateRange:
    unit, count, today = Unit(match["unit"]), int(match["count"] or 1), context.today
    sign = 1 if match["direction"] in ("next", "coming") else -1
    if unit is Unit.PAY_PERIOD:
        ranges = sorted((context.get_range(unit, sign * n) for n in (1, count)), key=_get_start)
        return DateRange(ranges[0].start_date, ranges[1].end_date)
    if unit is Unit.WEEKEND or count == 0:
        raise ValueError(f"{count} x {unit} is not a contiguous range")
    if unit in MONTH_COUNTS:
        limit = add_months(today, sign * count * MONTH_COUNTS[unit])
    else:
        limit = today + timedelta(sign * count * (7 if unit is Unit.WEEK else 1))
    return DateRange(*sorted((today, limit - timedelta(sign))))


def _resolve_adjacent_unit(match: Match, context: DateContext) -> DateRange:
    reference = context.reference_range or context.get_range(Unit.DAY)
    offset = 1 if match["direction"] in ("after", "following") else -1
    return get_unit_range(context.calendar, Unit(match["unit"]), reference.start_date, offset)


def _resolve_preceding_range(match: Match, context: DateContext) -> DateRange:
    return get_preceding_range(context.calendar, context.require_reference_range())


def _resolve_current_range(match: Match, context: DateContext) -> DateRange:
    return get_current_range(context.calendar, context.require_reference_range(), context.today)


def _resolve_same_range(match: Match, context: DateContext) -> DateRange:
    unit = Unit(match["unit"])
    reference = context.reference_range or context.get_range(unit)
    if match["span"] in tuple(Unit):
        day = min(reference.end_date, context.today)
        reference = get_unit_range(context.calendar, Unit(match["span"]), day)
    elif reference.start_date <= context.today < reference.end_date:
        reference = DateRange(reference.start_date, context.today)
    return shift_range(context.calendar, reference, unit, -1)


def _create_offset_resolver(offset: int) -> Resolver:
    return lambda match, context: context.get_range(
        Unit(match.groupdict().get("unit", Unit.DAY)), offset
    )


# Where two rules match at the same index, the longer match wins, then the earlier rule.
RULES: tuple[tuple[str, Resolver], ...] = (
    (r"today|tonight|this (morning|afternoon|evening)|all day", _create_offset_resolver(0)),
    (rf"yesterday{DAY_PART}|last night", _create_offset_resolver(-1)),
    (rf"tomorrow{DAY_PART}", _create_offset_resolver(1)),
    (rf"(the )?{UNIT} before (last|yesterday)", _create_offset_resolver(-2)),
    (rf"(the )?{UNIT} after (next|tomorrow)", _create_offset_resolver(2)),
    (
        rf"(the )?(same|this) (?P<span>day|week|month|time|point|period|{WEEKDAY})"
        rf" (of |in )?(last|1) {UNIT}( ago)?",
        _resolve_same_range,
    ),
    (rf"(the )?{UNIT} (?P<direction>before|after|prior|earlier)( that)?", _resolve_adjacent_unit),
    (r"(the )?(last|previous) one|(the )?one before( that)?|before that", _resolve_preceding_range),
    (r"(this|the current) one", _resolve_current_range),
    (rf"the (?P<direction>previous|prior|following) {UNIT}", _resolve_adjacent_unit),
    (
        rf"(this |the )?{UNIT} to date",
        lambda match, context: DateRange(
            context.get_range(Unit(match["unit"])).start_date, context.today
        ),
    ),
    (
        rf"(?P<count>\d{{1,3}}) {UNIT} (ago|back)",
        lambda match, context: context.get_range(Unit(match["unit"]), -int(match["count"])),
    ),
    (
        rf"(the )?(?P<direction>last|past|previous|next|coming) (?P<count>\d{{1,3}}) {UNIT}",
        _resolve_rolling_range,
    ),
    (
        r"(the )?(?P<direction>past|coming)(?P<count>) (?P<unit>week|month|quarter|year)",
        _resolve_rolling_range,
    ),
    (
        rf"((the )?{RELATIVE} |the (whole |entire |full )?|all |whole ){UNIT}{NO_ANCHOR}",
        _resolve_relative_unit,
    ),
    (
        rf"(?P<relative>)(?P<unit>weekend|pay period){NO_ANCHOR}",
        _resolve_relative_unit,
    ),
    (
        rf"({RELATIVE} )?(?P<weekday>{WEEKDAY}){DAY_PART}( (of )?(?P<week>last|this|next) week)?",
        _resolve_weekday,
    ),
    (rf"(?P<month>{MONTH}) (the )?(?P<day>\d\d?){ORDINAL}?{YEAR}", _resolve_date),
    (r"(?P<month>\d\d?)/(?P<day>\d\d?)(/(?P<year>(20)?\d\d))?", _resolve_date),
    (rf"(last )?(?P<name>{'|'.join(HOLIDAYS)})( day)?{YEAR}", _resolve_holiday),
    (
        rf"((the )?month of |{RELATIVE} )?(?P<name>{MONTH}(?! i\b)|q[1-4]){YEAR}",
        _resolve_month_or_quarter,
    ),
    (
        rf"(the )?(?P<day>\d\d?){ORDINAL}(?! half| week)( (of )?{RELATIVE} month)?",
        _resolve_day_of_month,
    ),
    (
        r"(?<!receipt )(?<!ticket )(?<!hit )(?<!over )(?P<year>20[1-9]\d)",
        lambda match, context: get_unit_range(
            context.calendar, Unit.YEAR, date(int(match["year"]), 1, 1)
        ),
    ),
)
