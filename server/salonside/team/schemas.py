from uuid import UUID

from salonside.auth.schemas import NewPin, RegisterUserRead
from salonside.core.field_types import Amount, Money, Name, NewIdentifier, Percent
from salonside.core.schemas import ApiModel
from salonside.models.users import Role


class EmployeeCreate(ApiModel):
    id: UUID
    name: Name
    username: NewIdentifier
    pin: NewPin
    role: Role
    salary_group_id: UUID | None = None


class EmployeeRead(RegisterUserRead):
    photo_url: str | None


class SalaryGroupCreate(ApiModel):
    id: UUID
    name: Name
    hourly_rate: Amount
    commission_pct: Percent


class SalaryGroupRead(ApiModel):
    id: UUID
    name: str
    hourly_rate: Money
    commission_pct: Percent
