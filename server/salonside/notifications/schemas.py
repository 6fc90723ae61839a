import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from salonside.core.field_types import CLEAN_TEXT, Timestamp
from salonside.core.pagination import PageQuery
from salonside.core.schemas import ApiModel
from salonside.models.notifications import NotificationType


class NotificationCategory(StrEnum):
    """Sales are listed apart, because a day of them would bury everything else."""

    UPDATES = "updates"
    SALES = "sales"


class NotificationQuery(PageQuery):
    category: NotificationCategory | None = None


class NotificationRead(ApiModel):
    id: UUID
    type: NotificationType
    title: str
    body: str
    resource_id: UUID | None
    date: dt.date | None
    created_at: Timestamp
    read_at: Timestamp | None


class UnreadCountRead(ApiModel):
    count: int = Field(description="Unread notifications other than sales")


class PreferenceWrite(ApiModel):
    enabled: bool


class PreferenceRead(PreferenceWrite):
    type: NotificationType


class DeviceTokenWrite(ApiModel):
    token: Annotated[str, Field(min_length=1, max_length=512), CLEAN_TEXT]
