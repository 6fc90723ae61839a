"""Replies that hold no figure: refusals and questions back."""

from salonside.assistant.answers.answer import Answer, UnsupportedQueryError
from salonside.assistant.answers.phrases import (
    compose_phrase,
    emphasize_phrase,
    join_list,
    join_sentences,
)
from salonside.assistant.query import Ambiguity, Refusal, RefusalReason

_CANNOT_ANSWER = "I can’t answer that."
_TOPICS = "sales, tips, hours, pay, profit, stock, the schedule, time off, approvals or bonuses"
_EXPLANATIONS = {
    RefusalReason.UNKNOWN_NAME: "I don’t recognize that name among your team or products.",
    RefusalReason.UNRESOLVED_DATE: (
        "I couldn’t tell which dates you mean. Try “last week” or “December 1 to 15”."
    ),
    RefusalReason.FORECAST: "I only know what has already happened, so I don’t make forecasts.",
    RefusalReason.COMMAND: "I can look things up, but I can’t change or send anything.",
    RefusalReason.ADVICE: "I report your figures, but I don’t give advice or reasons.",
    RefusalReason.UNSUPPORTED_DATA: "It isn’t something I can look up.",
}
_MAX_CANDIDATES = 6


def explain_refusal(refusal: Refusal) -> Answer:
    if refusal.reason is RefusalReason.UNRECOGNIZED:
        # Greetings and "what can you do?" end up here too.
        return Answer(compose_phrase("I can’t answer that, but you can ask me about {}.", _TOPICS))
    explanation = _EXPLANATIONS[refusal.reason]
    if refusal.term:
        explanation = f"I couldn’t find “{refusal.term}” among your team or products."
    return Answer(join_sentences(_CANNOT_ANSWER, explanation, f"Ask me about {_TOPICS}."))


def explain_unsupported_query(error: UnsupportedQueryError) -> Answer:
    return Answer(join_sentences(_CANNOT_ANSWER, error.explanation))


def request_clarification(ambiguity: Ambiguity) -> Answer:
    names = list(dict.fromkeys(candidate.name for candidate in ambiguity.candidates))
    if len(names) == 1:
        raise UnsupportedQueryError(
            f"More than one is called {names[0]}, and I can’t tell them apart."
        )
    names = names[:_MAX_CANDIDATES]
    choices = join_list([emphasize_phrase(name) for name in names], "or")
    return Answer(compose_phrase("Do you mean {}?", choices), suggestions=names)
