"""Regular expression fragments and tables for dates, over the output of `split_words`."""

from calendar import FRIDAY, MONDAY, SUNDAY, THURSDAY

MONTH = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
WEEKDAY = r"(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tue|wed|thur?|fri|sat|sun)"
MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec"
WEEKDAY_PREFIXES = "mon tue wed thu fri sat sun"
UNIT = r"(?P<unit>day|weekend|week|pay period|month|quarter|year)"
ORDINAL = r"(?:st|nd|rd|th)"
YEAR = r"(?: (?:of )?(?P<year>20\d\d|last year|this year))?"
DAY_PART = r"(?: (?:morning|afternoon|evening|night))?"
# "The week of Dec 14" is not "the week".
NO_ANCHOR = r"(?! (?:of|starting|ending)\b)"
OFFSETS = {"last": -1, "previous": -1, "prior": -1, "this past": -1, "next": 1, "this coming": 1}
RELATIVE = r"(?P<relative>this past|this coming|last|previous|prior|next|this|current)"

# Month, first possible day, and the weekday for a holiday that moves.
HOLIDAYS: dict[str, tuple[int, int, int | None]] = {
    "christma eve": (12, 24, None),
    "christma": (12, 25, None),
    "new year eve": (12, 31, None),
    "new year": (1, 1, None),
    "valentine": (2, 14, None),
    "halloween": (10, 31, None),
    "thanksgiving": (11, 22, THURSDAY),
    "black friday": (11, 23, FRIDAY),
    "mother day": (5, 8, SUNDAY),
    "memorial day": (5, 25, MONDAY),
    "labor day": (9, 1, MONDAY),
}

# Rewrites that reduce the many ways to say a date to the forms in `dates.RULES`.
REWRITES = (
    (r"\b(last|this|next|past) weak\b", r"\1 week"),
    (r"\b(employee|stylist) of the (week|month|year)\b(?=.* (for|in) )", r"best \1"),
    (r"\b(pay (cycle|run)|payroll period|(?<!pay )(?<!same )(?<!time )period)\b", "pay period"),
    (r"\b(last|this|next|previous|current) (payroll|paycheck|check)\b", r"\2 \1 pay period"),
    (rf"\b(this|last|next) (?:whole|entire|full|calendar) {UNIT}\b", r"\1 \2"),
    (r"^(?!.*\b(?:last|this|next|past|for|in|of)\b)(.*)\b(week|month|year)ly\b", r"\1 this \2"),
    (r"\b(week|month|year) over \1\b", r"this \1 vs same time last \1"),
    (
        r"\bsince (?:the )?(?:start|beginning|first|1st) of (?:the |this )?(month|year|week)\b",
        r"\1 to date",
    ),
    (rf"\bsince (?:the )?(?:start|beginning) of (?={MONTH}|last )", "since "),
    (r"\bsince the first\b", "since the 1st"),
    (rf"\b(this {UNIT} .*\blast)( \|)?$", r"\1 \2"),
    (r"\b(?:the )?first (?=of |quarter)", "1st "),
    (r"\bsecond quarter", "q2"),
    (r"\bthird quarter", "q3"),
    (r"\bfourth quarter", "q4"),
    (rf"\b([1-4]){ORDINAL} quarter", r"q\1"),
    (r"\b(\d+) of (day|week|month)\b", r"\1 \2"),
    (r"\b(?:a|one) (day|week|month|year) (ago|back)\b", r"1 \1 ago"),
    (rf"\b(last|this|next) week (?:on )?({WEEKDAY})\b", r"\2 \1 week"),
    (rf"\b{WEEKDAY} (?=(?:the )?\d+{ORDINAL}|{MONTH} \d|\d+/\d)", ""),
    (
        rf"\b(?:the )?(\d\d?){ORDINAL}? to (?:the )?(\d\d?){ORDINAL}? (?:of )?({MONTH})\b",
        r"\3 \1 to \2",
    ),
    (
        rf"\b({MONTH}) (\d\d?){ORDINAL}? (to|through|and) (?:the )?(\d\d?){ORDINAL}?\b(?!/)",
        r"\1 \2 \3 \1 \4",
    ),
    (r"\b(\d\d?)/(\d\d?) (to|through) (\d\d?)\b(?!/)", r"\1/\2 \3 \1/\4"),
    (rf"(?<!top )(?<![/\d])\b(?:the )?(\d\d?){ORDINAL}? (?:of )?({MONTH})\b(?! \d\d?\b)", r"\2 \1"),
    (rf"\b({'|'.join(HOLIDAYS)}) (week|weekend)\b", r"\2 of \1"),
    (r"\b(have|having) a (\w+) (day|week|month|year)( \|)?$", r"\1 a \2 \3 this \3"),
    (r"(?<!difference )\bbetween ([^|]{3,24}?) and\b", r"from \1 to"),
)
