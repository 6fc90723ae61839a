"""One turn of the assistant: question, typed query, answer."""

from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from salonside.access.caller import Caller
from salonside.access.rate_limits import RateLimit, consume_rate_limit
from salonside.assistant.answers.answer import Answer, AnswerContext, UnsupportedQueryError
from salonside.assistant.answers.dispatch import create_answer
from salonside.assistant.answers.refusals import explain_unsupported_query
from salonside.assistant.directory import Directory, load_directory
from salonside.assistant.language_model import LanguageModelParser
from salonside.assistant.parser import parse_question
from salonside.assistant.query import EntityType, Query, QuestionContext, RefusalReason
from salonside.assistant.schemas import QuestionCreate
from salonside.assistant.turns import get_previous_query, save_turn
from salonside.core.clock import get_current_time
from salonside.core.settings import Settings
from salonside.models.assistant import AssistantTurn

QUESTION_LIMIT = RateLimit("assistant", max_request_count=200, window=timedelta(minutes=5))


async def answer_question(
    session: AsyncSession, settings: Settings, caller: Caller, body: QuestionCreate
) -> AssistantTurn:
    if existing_turn := await session.get(AssistantTurn, body.id):
        return existing_turn
    await consume_rate_limit(session, QUESTION_LIMIT, str(caller.id))

    asked_at = get_current_time()
    store = caller.store
    directory = await load_directory(session, store.id)
    question_context = QuestionContext(
        directory=directory.list_entities(),
        today=store.get_today(),
        calendar=store.calendar,
        previous_query=await get_previous_query(session, caller),
    )
    parsed_query = await _parse_question(session, settings, body.question, question_context)
    try:
        context = AnswerContext(session, store, directory, question_context.today)
        query, answer = parsed_query, await create_answer(context, parsed_query)
    except UnsupportedQueryError as error:
        query = Query.create_refusal(RefusalReason.UNSUPPORTED_DATA)
        answer = explain_unsupported_query(error)

    turn = AssistantTurn(
        id=body.id,
        store_id=store.id,
        manager_id=caller.id,
        question=body.question,
        answer=answer.phrase.text,
        query=query.model_dump(mode="json"),
        presentation=answer.to_presentation().model_dump(mode="json"),
        named_user_ids=_find_named_user_ids(directory, body.question, parsed_query, answer),
    )
    return await save_turn(session, turn, asked_at)


async def _parse_question(
    session: AsyncSession, settings: Settings, question: str, context: QuestionContext
) -> Query:
    if not (settings.assistant_base_url and settings.assistant_model):
        return parse_question(question, context)
    # Ending the transaction returns its connection to the pool while the model runs.
    await session.commit()
    parser = LanguageModelParser(settings.assistant_base_url, settings.assistant_model)
    return await parser.parse_question(question, context)


def _find_named_user_ids(
    directory: Directory, question: str, query: Query, answer: Answer
) -> list[UUID]:
    """Answers always use full names, so searching their text cannot miss a person."""
    texts = [question, answer.phrase.text, *answer.suggestions]
    for row in answer.rows:
        texts += [row.label, row.value, row.detail or ""]
    queried_ids = {
        entity.id
        for entity in query.list_entities()
        if entity.type is EntityType.EMPLOYEE and entity.id
    }
    return sorted(queried_ids.union(directory.find_named_user_ids(texts)))
