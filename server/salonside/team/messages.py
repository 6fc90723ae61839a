"""Short messages from a manager to everyone else in the store."""

from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.access.people import list_active_users, load_people
from salonside.core.database import lock_store
from salonside.core.events import EventType, publish_event
from salonside.core.pagination import PageQuery, fetch_page
from salonside.core.schemas import Page
from salonside.models.notifications import NotificationType, TeamMessage
from salonside.notifications.service import NotificationContent, notify_users
from salonside.team.schemas import TeamMessageCreate, TeamMessageRead


async def send_message(
    session: AsyncSession, author: Caller, values: TeamMessageCreate
) -> TeamMessageRead:
    store_id = author.store.id
    await lock_store(session, store_id)
    message = await session.get(TeamMessage, values.id)
    if message is None:
        message = TeamMessage(store_id=store_id, author_id=author.id, **values.model_dump())
        session.add(message)
        content = NotificationContent(
            type=NotificationType.TEAM_MESSAGE,
            title_template="Message from {name}",
            body=message.text,
            subject_user_id=author.id,
            resource_id=message.id,
        )
        users = await list_active_users(session, store_id)
        await notify_users(session, [user.id for user in users if user.id != author.id], content)
        publish_event(session, EventType.MESSAGE_CREATED, store_id, resource_id=message.id)
    return (await _describe_messages(session, author, [message]))[0]


async def list_messages(
    session: AsyncSession, manager: Caller, query: PageQuery
) -> Page[TeamMessageRead]:
    messages, next_cursor = await fetch_page(
        session,
        select(TeamMessage).where(TeamMessage.store_id == manager.store.id),
        query,
        timestamp_column=col(TeamMessage.sent_at),
        id_column=col(TeamMessage.id),
    )
    return Page(items=await _describe_messages(session, manager, messages), next_cursor=next_cursor)


async def _describe_messages(
    session: AsyncSession, caller: Caller, messages: Sequence[TeamMessage]
) -> list[TeamMessageRead]:
    authors = await load_people(session, caller.store.id, (row.author_id for row in messages))
    return [
        TeamMessageRead(
            id=row.id, text=row.text, author=authors[row.author_id], sent_at=row.sent_at
        )
        for row in messages
    ]
