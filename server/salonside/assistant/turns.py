"""Stores and reads a manager's turns. Row-level security hides those of other managers."""

from datetime import datetime

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.assistant.query import Query
from salonside.assistant.schemas import AssistantTurnRead, QueryRead
from salonside.core.database import flush_or_raise, lock_store
from salonside.core.errors import ConflictError
from salonside.core.pagination import PageQuery, fetch_page
from salonside.core.schemas import Page
from salonside.models.assistant import AssistantTurn
from salonside.models.users import User


async def save_turn(
    session: AsyncSession, turn: AssistantTurn, asked_at: datetime
) -> AssistantTurn:
    """Return `turn`, or the turn that a concurrent request stored under the same id."""
    await lock_store(session, turn.store_id)
    if existing_turn := await session.get(AssistantTurn, turn.id):
        return existing_turn

    # An account deletion that ran since `asked_at` could not remove this turn, so it is not kept.
    select_deleted_users = select(User.id).where(
        User.store_id == turn.store_id,
        col(User.id).in_([turn.manager_id, *turn.named_user_ids]),
        col(User.deleted_at) >= asked_at,
    )
    if (await session.exec(select_deleted_users)).first() is None:
        session.add(turn)
        id_conflict = ConflictError(f"id {turn.id} belongs to another manager's turn")
        await flush_or_raise(session, {"assistant_turns_pkey": id_conflict})
    return turn


async def get_previous_query(session: AsyncSession, caller: Caller) -> Query | None:
    statement = (
        select(AssistantTurn)
        .where(AssistantTurn.manager_id == caller.id)
        .order_by(col(AssistantTurn.created_at).desc(), col(AssistantTurn.id).desc())
        .limit(1)
    )
    turn = (await session.exec(statement)).first()
    return Query.model_validate(turn.query) if turn else None


async def list_turns(
    session: AsyncSession, caller: Caller, query: PageQuery
) -> Page[AssistantTurnRead]:
    turns, next_cursor = await fetch_page(
        session,
        select(AssistantTurn).where(AssistantTurn.manager_id == caller.id),
        query,
        timestamp_column=col(AssistantTurn.created_at),
        id_column=col(AssistantTurn.id),
    )
    return Page(items=[describe_turn(turn) for turn in turns], next_cursor=next_cursor)


def describe_turn(turn: AssistantTurn) -> AssistantTurnRead:
    query = Query.model_validate(turn.query)
    return AssistantTurnRead(
        **turn.presentation,
        id=turn.id,
        question=turn.question,
        answer=turn.answer,
        query=QueryRead(
            intent=query.intent,
            start_date=query.date_range.start_date if query.date_range else None,
            end_date=query.date_range.end_date if query.date_range else None,
            entity=query.entity_name,
        ),
        created_at=turn.created_at,
    )
