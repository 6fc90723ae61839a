from typing import Annotated

from fastapi import APIRouter, Query

from salonside.access.dependencies import ManagerDep
from salonside.assistant import service, turns
from salonside.assistant.schemas import AssistantTurnRead, QuestionCreate
from salonside.core.dependencies import ContextDep, SessionDep
from salonside.core.pagination import PageQuery
from salonside.core.schemas import Page

router = APIRouter(tags=["assistant"])


@router.post("/assistant")
async def ask_assistant(
    session: SessionDep, context: ContextDep, caller: ManagerDep, body: QuestionCreate
) -> AssistantTurnRead:
    """Answer a question. The caller's previous turn is the context for a follow-up."""
    turn = await service.answer_question(session, context.settings, caller, body)
    return turns.describe_turn(turn)


@router.get("/assistant/turns")
async def list_assistant_turns(
    session: SessionDep, caller: ManagerDep, query: Annotated[PageQuery, Query()]
) -> Page[AssistantTurnRead]:
    """Return the caller's own turns, newest first."""
    return await turns.list_turns(session, caller, query)
