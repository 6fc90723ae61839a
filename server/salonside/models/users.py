from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, UniqueConstraint

from salonside.core.clock import get_current_time
from salonside.models.base import StoreOwned, create_enum_column


class Role(StrEnum):
    EMPLOYEE = "employee"
    MANAGER = "manager"


def get_photo_url(photo_id: UUID | None) -> str | None:
    """Return the path of a photo, relative to the API's address."""
    return f"/photos/{photo_id}" if photo_id else None


class User(StoreOwned, table=True):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("store_id", "username"),
        CheckConstraint(
            "deleted_at IS NULL OR (NOT active AND username IS NULL AND pin_hash IS NULL)",
            name="deleted_has_no_login",
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    username: str | None
    pin_hash: str | None = Field(repr=False)
    role: Role = Field(sa_column=create_enum_column(Role))
    name: str
    phone: str | None = None
    address: str | None = None
    alert_email: str | None = None
    photo_id: UUID | None = None
    active: bool = True
    failed_pins: int = 0
    locked_until: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)
    deleted_at: datetime | None = None

    @property
    def photo_url(self) -> str | None:
        return get_photo_url(self.photo_id)


class Photo(StoreOwned, table=True):
    __tablename__ = "photos"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", unique=True)
    content: bytes


class LoginSession(StoreOwned, table=True):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "login_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    expires_at: datetime
