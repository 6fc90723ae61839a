"""Runs `blind/`, whose questions and labels a model wrote without sight of the parser.

Their first-run scores are in docs/assistant.md. The misses have been fixed since, so the sets now
guard against regressions. To measure again, add a set that nobody who edits the parser has read.
"""

import pytest

from tests.assistant.blind_scoring import (
    DATA_DIRECTORY,
    TODAY,
    Outcome,
    create_staff_and_products,
    load_cases,
    score_case,
)

# Labelled `sales` and parsed as `top_products`, whose answer also gives the person's total.
KNOWN_MISSES = {
    "set2": {"What did Renée sell between March 3 and March 9?": Outcome.CONFIDENTLY_WRONG}
}


@pytest.mark.parametrize("path", sorted(DATA_DIRECTORY.glob("*.jsonl")), ids=lambda path: path.stem)
async def test_set_has_only_its_known_misses(salon, database, travel_to, path):
    await create_staff_and_products(salon)
    travel_to(f"{TODAY}T14:00")
    manager = await salon.sign_in(salon.manager.username)

    misses = {
        case["question"]: outcome
        for case in load_cases(path)
        if (outcome := await score_case(manager, database, case)) is not Outcome.RIGHT
    }

    assert misses == KNOWN_MISSES.get(path.stem, {})
