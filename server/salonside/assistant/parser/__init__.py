"""The built-in parser: pure functions from a question to a typed query."""

from salonside.assistant.parser.question import parse_question

__all__ = ["parse_question"]
