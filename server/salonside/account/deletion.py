"""Deleting one's own account. Receipts and hours stay, under a label, so pay can still be made."""

import re

from sqlmodel import col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.account.photos import remove_photo
from salonside.account.redaction import redact_authored_text
from salonside.core.clock import get_current_time
from salonside.core.database import lock_store
from salonside.core.row_security import run_as_owner
from salonside.core.text import fold_text
from salonside.models.assistant import AssistantTurn
from salonside.models.notifications import Notification, NotificationPreference
from salonside.models.schedule import TimeOffRequest
from salonside.models.users import User
from salonside.team.deactivation import deactivate_user


async def delete_account(session: AsyncSession, caller: Caller) -> None:
    await lock_store(session, caller.store.id)
    user = await remove_photo(session, caller)
    async with run_as_owner(session):
        await deactivate_user(session, caller.store, user)
        await _delete_assistant_turns(session, user)
        await _delete_personal_records(session, user)
        await redact_authored_text(session, user)
        await _anonymize_user(session, user)


async def _delete_assistant_turns(session: AsyncSession, user: User) -> None:
    """Delete the turns that `user` asked, that were about them, or that mention their name."""
    name_words = set(re.findall(r"\w{2,}", fold_text(f"{user.name} {user.username}")))
    # Questions often drop the apostrophe of a possessive: "mayas hours".
    name_words |= {f"{word}s" for word in name_words}
    turns = await session.exec(select(AssistantTurn).where(AssistantTurn.store_id == user.store_id))
    for turn in turns.all():
        turn_words = re.findall(r"\w+", fold_text(f"{turn.question} {turn.answer}"))
        if user.id in (turn.manager_id, *turn.named_user_ids) or name_words & set(turn_words):
            await session.delete(turn)


async def _delete_personal_records(session: AsyncSession, user: User) -> None:
    await session.exec(
        update(TimeOffRequest).where(col(TimeOffRequest.user_id) == user.id).values(reason=None)
    )
    await session.exec(delete(Notification).where(col(Notification.user_id) == user.id))
    await session.exec(
        delete(NotificationPreference).where(col(NotificationPreference.user_id) == user.id)
    )


async def _anonymize_user(session: AsyncSession, user: User) -> None:
    count_deleted_users = select(func.count()).where(
        User.store_id == user.store_id, col(User.deleted_at).is_not(None)
    )
    user.name = f"Former employee {(await session.exec(count_deleted_users)).one() + 1}"
    user.username = user.pin_hash = user.phone = user.address = user.alert_email = None
    user.deleted_at = get_current_time()
