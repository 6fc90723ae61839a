from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Column, Field, Index, Uuid

from salonside.core.clock import get_current_time
from salonside.models.base import StoreOwned


class AssistantTurn(StoreOwned, table=True):
    __tablename__ = "assistant_turns"
    __table_args__ = (Index(None, "manager_id", "created_at", "id"), Index(None, "store_id"))

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    manager_id: UUID = Field(foreign_key="users.id")
    question: str
    answer: str
    query: dict[str, Any] = Field(sa_type=JSONB)
    presentation: dict[str, Any] = Field(sa_type=JSONB)
    # Deleting one of these accounts deletes the turn.
    named_user_ids: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
    created_at: datetime = Field(default_factory=get_current_time)
