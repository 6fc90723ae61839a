from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from salonside.access.people import PersonRead
from salonside.auth.schemas import NewPin, RegisterUserRead
from salonside.core.field_types import (
    CLEAN_TEXT,
    Amount,
    LocalDate,
    Money,
    Name,
    NewIdentifier,
    Percent,
    Timestamp,
)
from salonside.core.schemas import ApiModel, ReadModel
from salonside.models.users import Role

EffectiveDate = Annotated[LocalDate | None, Field(description="Defaults to the store's today")]


class EmployeeCreate(ApiModel):
    id: UUID
    name: Name
    username: NewIdentifier
    pin: NewPin
    role: Role
    salary_group_id: UUID | None = None


class EmployeeUpdate(ApiModel):
    """An omitted field keeps its value. A null `salaryGroupId` takes the person out of a group."""

    name: Name | None = None
    username: NewIdentifier | None = None
    pin: NewPin | None = None
    role: Role | None = None
    active: bool | None = None
    salary_group_id: UUID | None = None
    effective_date: EffectiveDate = None


class AssignmentRead(ApiModel):
    effective_date: date
    salary_group_id: UUID | None
    salary_group_name: str | None


class EmployeeRead(RegisterUserRead):
    """The salary fields are those in force today, and null for a person in no group."""

    phone: str | None
    address: str | None
    photo_url: str | None
    locked_until: Timestamp | None
    clocked_in_at: Timestamp | None
    salary_group_id: UUID | None
    salary_group_name: str | None
    hourly_rate: Money | None
    commission_pct: Percent | None
    upcoming_assignment: AssignmentRead | None


class SalaryGroupCreate(ApiModel):
    id: UUID
    name: Name
    hourly_rate: Amount
    commission_pct: Percent


class SalaryGroupUpdate(ApiModel):
    name: Name | None = None
    hourly_rate: Amount | None = None
    commission_pct: Percent | None = None
    effective_date: EffectiveDate = None


class SalaryRateRead(ApiModel):
    effective_date: date | None = Field(description="Null for the first, which covers all before")
    hourly_rate: Money
    commission_pct: Percent


class SalaryGroupRead(ApiModel):
    """`hourlyRate` and `commissionPct` are those in force today."""

    id: UUID
    name: str
    hourly_rate: Money
    commission_pct: Percent
    member_count: int
    rates: list[SalaryRateRead] = Field(description="Newest first, scheduled ones included")


class TeamMessageCreate(ApiModel):
    id: UUID
    text: Annotated[str, Field(min_length=1, max_length=280), CLEAN_TEXT]


class TeamMessageRead(ReadModel):
    id: UUID
    text: str
    author: PersonRead
    sent_at: Timestamp
