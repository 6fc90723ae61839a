from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from salonside.core.field_types import CLEAN_TEXT, Name
from salonside.core.schemas import ApiModel


class HealthRead(ApiModel):
    status: Literal["ok"] = "ok"


class CrashReportCreate(ApiModel):
    """Describes the code and the device. It has no field for a person or a store."""

    id: UUID
    install_id: UUID
    error_name: Name
    stack: Annotated[str, Field(max_length=20_000), CLEAN_TEXT]
    app_version: Name
    operating_system: Name
    device_model: Name
