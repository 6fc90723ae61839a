"""Base classes of request and response schemas."""

from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        json_schema_serialization_defaults_required=True,
    )


class ReadModel(ApiModel):
    """A response schema, which `model_validate` can fill from a table row."""

    model_config = ConfigDict(from_attributes=True)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class ErrorResponse(BaseModel):
    """Some codes add properties: `lockedUntil`, `decidedByName`, `retryAfterSeconds`."""

    model_config = ConfigDict(extra="allow")

    code: str
    message: str
    fields: dict[str, str] | None = None
