"""Runs `questions.jsonl`, whose questions are model-written and model-labelled.

The parser was tuned on them, so they guard against regressions and do not measure accuracy.
A case is a conversation with the store in `sample_store.py`; its labels describe the last turn.
`range` is null when the question gives none, and `intent` is "ambiguous" for a question back.
"""

import json
from pathlib import Path

import pytest

from tests.assistant.sample_store import parse_conversation

LINES = Path(__file__).with_name("questions.jsonl").read_text(encoding="utf-8").splitlines()
CASES = [json.loads(line) for line in LINES]


def get_labels(query):
    if query.ambiguity:
        return ("ambiguous", None, None)
    date_range = None if query.is_default_range else query.date_range
    dates = date_range and [str(date_range.start_date), str(date_range.end_date)]
    return (query.intent, dates, query.entity_name)


@pytest.mark.parametrize("case", CASES, ids=lambda case: " > ".join(case["questions"]))
def test_question_gets_its_intent_range_and_entity(case):
    query = parse_conversation(*case["questions"])

    assert get_labels(query) == (case["intent"], case["range"], case["entity"])
