"""Tables that belong to no store."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from salonside.core.clock import get_current_time


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    key: str = Field(primary_key=True)
    request_count: int
    resets_at: datetime


class CrashReport(SQLModel, table=True):
    __tablename__ = "crash_reports"

    id: UUID = Field(primary_key=True)
    install_id: UUID
    error_name: str
    stack: str
    app_version: str
    operating_system: str
    device_model: str
    created_at: datetime = Field(default_factory=get_current_time, index=True)
