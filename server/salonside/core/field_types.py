"""Field types shared by request and response schemas."""

import unicodedata
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    EmailStr,
    Field,
    PlainSerializer,
    WithJsonSchema,
)

from salonside.core.clock import get_current_time
from salonside.core.money import get_minor_unit, round_money
from salonside.core.store_profile import current_store
from salonside.core.text import normalize_identifier

MAX_AMOUNT = Decimal("9999999.99")
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)
MAX_CLOCK_SKEW = timedelta(minutes=5)
# The email package decodes an RFC 2047 encoded word in a header, and one can hold a line break.
ENCODED_WORD_PREFIX = "=?"


def _clean_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if any(unicodedata.category(c) in {"Cc", "Cs"} and c not in "\t\n\r" for c in value):
        raise ValueError("Must not contain control characters such as NUL")
    return unicodedata.normalize("NFC", value).strip()


def _collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def _convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def _reject_whitespace(identifier: str) -> str:
    if any(character.isspace() for character in identifier):
        raise ValueError("Must not contain spaces")
    return identifier


def _reject_encoded_word(address: str) -> str:
    if ENCODED_WORD_PREFIX in address:
        raise ValueError(f"Must not contain {ENCODED_WORD_PREFIX!r}")
    return address


def _validate_minor_units(amount: Decimal) -> Decimal:
    currency = current_store.get().currency
    rounded_amount = round_money(amount, currency)
    if rounded_amount != amount:
        raise ValueError(f"Must be a multiple of {get_minor_unit(currency)} {currency}")
    return rounded_amount


def _validate_percent_precision(percent: Decimal) -> Decimal:
    rounded_percent = percent.quantize(Decimal("0.0001"))
    if rounded_percent != percent:
        raise ValueError("Must have at most 4 decimal places")
    return abs(rounded_percent)


def _validate_whole_minute(local_time: time) -> time:
    if local_time.tzinfo or local_time.second or local_time.microsecond:
        raise ValueError("Must be a local time in HH:MM format")
    return local_time


def _validate_past_instant(instant: datetime) -> datetime:
    if instant.date() < MIN_DATE:
        raise ValueError(f"Must not be before {MIN_DATE}")
    if instant > get_current_time() + MAX_CLOCK_SKEW:
        raise ValueError("Must not be more than 5 minutes in the future")
    return instant.astimezone(UTC)


def _serialize_money(amount: Decimal) -> str:
    return str(round_money(amount, current_store.get().currency))


def _serialize_percent(percent: Decimal) -> str:
    """Keep two decimal places, and more only where they are significant: 25.00, 8.875."""
    two_places = round(percent, 2)
    return f"{two_places if two_places == percent else percent.normalize():f}"


def _serialize_timestamp(instant: datetime) -> str:
    return current_store.get().to_local_time(instant).isoformat(timespec="seconds")


_DECIMAL_STRING = WithJsonSchema({"type": "string", "format": "decimal"})

# Request text. Validators that run before parsing apply from right to left.
CLEAN_TEXT = BeforeValidator(_clean_text)
SINGLE_LINE = BeforeValidator(_collapse_whitespace)
BLANK_AS_NONE = BeforeValidator(_convert_blank_to_none)

Name = Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE, CLEAN_TEXT]
Reason = Annotated[str, Field(min_length=1, max_length=200), CLEAN_TEXT]
OptionalName = Annotated[Name | None, BLANK_AS_NONE]
OptionalReason = Annotated[Reason | None, BLANK_AS_NONE]
Email = Annotated[EmailStr, CLEAN_TEXT, AfterValidator(_reject_encoded_word)]
OptionalEmail = Annotated[Email | None, BLANK_AS_NONE]
Identifier = Annotated[
    str, Field(min_length=1, max_length=40), CLEAN_TEXT, AfterValidator(normalize_identifier)
]
NewIdentifier = Annotated[Identifier, AfterValidator(_reject_whitespace)]

# Request numbers and times.
Amount = Annotated[
    Decimal, Field(ge=0, le=MAX_AMOUNT), AfterValidator(_validate_minor_units), _DECIMAL_STRING
]
LocalDate = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE)]
PastInstant = Annotated[AwareDatetime, AfterValidator(_validate_past_instant)]

# Requests and responses.
Percent = Annotated[
    Decimal,
    Field(ge=0, le=100),
    AfterValidator(_validate_percent_precision),
    PlainSerializer(_serialize_percent, when_used="json"),
    _DECIMAL_STRING,
]
LocalTime = Annotated[
    time,
    AfterValidator(_validate_whole_minute),
    PlainSerializer(lambda value: f"{value:%H:%M}", when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^\d\d:\d\d$"}),
]

# Responses.
Money = Annotated[Decimal, PlainSerializer(_serialize_money, when_used="json"), _DECIMAL_STRING]
Timestamp = Annotated[
    datetime,
    PlainSerializer(_serialize_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
