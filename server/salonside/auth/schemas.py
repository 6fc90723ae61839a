from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from salonside.core.field_types import Identifier
from salonside.core.schemas import ApiModel, ReadModel
from salonside.models.users import Role
from salonside.stores.schemas import StoreRead

GUESSABLE_PINS = frozenset({"0000", "1234"})


def _reject_guessable_pin(pin: str) -> str:
    if pin in GUESSABLE_PINS:
        raise ValueError("0000 and 1234 are too easy to guess")
    return pin


Pin = Annotated[str, Field(pattern=r"^[0-9]{4}$")]
NewPin = Annotated[Pin, AfterValidator(_reject_guessable_pin)]


class PinCredentials(ApiModel):
    username: Identifier
    pin: Pin


class LoginCredentials(PinCredentials):
    store_code: Identifier


class RegisterUserRead(ReadModel):
    id: UUID
    name: str
    username: str
    role: Role
    active: bool


class UserRead(RegisterUserRead):
    phone: str | None
    address: str | None
    alert_email: str | None
    photo_url: str | None


class LoginRead(ApiModel):
    token: str
    user: UserRead
    store: StoreRead
