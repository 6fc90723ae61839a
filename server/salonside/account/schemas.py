from typing import Annotated

from pydantic import Field

from salonside.auth.schemas import NewPin, Pin
from salonside.core.field_types import BLANK_AS_NONE, CLEAN_TEXT, SINGLE_LINE, Name, OptionalEmail
from salonside.core.schemas import ApiModel

Phone = Annotated[str, Field(max_length=40), SINGLE_LINE, CLEAN_TEXT]
Address = Annotated[str, Field(max_length=200), CLEAN_TEXT]


class ProfileUpdate(ApiModel):
    """An omitted field keeps its value. Null or blank text clears any field but `name`."""

    name: Name | None = None
    phone: Annotated[Phone | None, BLANK_AS_NONE] = None
    address: Annotated[Address | None, BLANK_AS_NONE] = None
    alert_email: OptionalEmail = Field(default=None, description="Managers only")


class PinChange(ApiModel):
    old_pin: Pin
    new_pin: NewPin
