"""Scores the labelled questions in `blind/` through `POST /assistant`."""

import json
from enum import StrEnum, auto
from pathlib import Path

from tests.support.assistant import ask_question

DATA_DIRECTORY = Path(__file__).with_name("blind")
STORE = json.loads((DATA_DIRECTORY / "store.json").read_text(encoding="utf-8"))
TODAY = STORE["today"]
INTENTS_WITH_FUTURE_DATA = ("schedule", "time_off")


class Outcome(StrEnum):
    RIGHT = auto()
    # A refusal or a question back, where the label expects something else.
    DECLINED = auto()
    CONFIDENTLY_WRONG = auto()


def load_cases(path):
    return [json.loads(line) for line in path.read_text(encoding="utf-8").splitlines()]


async def create_staff_and_products(salon):
    for index, name in enumerate(STORE["staff"]):
        await salon.create_employee(name, username=f"staff{index}")
    for product in STORE["products"]:
        await salon.create_product(
            product["name"], category=product["category"], product_type=product["productType"]
        )


async def score_case(manager, database, case):
    """Delete the earlier turns, which would be the context of a follow-up, then ask."""
    database.execute("DELETE FROM assistant_turns WHERE manager_id = %s", [manager.id])
    for question in filter(None, (case["previous_question"], case["question"])):
        turn = await ask_question(manager, question)
    # The API does not say whether the question or a default gave the range.
    statement = "SELECT query FROM assistant_turns WHERE id = %s"
    [stored_query] = database.execute(statement, [turn["id"]]).fetchone()
    return get_outcome(case, turn["query"], stored_query)


def get_outcome(case, query, stored_query):
    if stored_query["ambiguity"]:
        return Outcome.RIGHT if case["entity"] == "AMBIGUOUS" else Outcome.DECLINED
    if query["intent"] == "out_of_scope":
        return Outcome.RIGHT if case["intent"] == "out_of_scope" else Outcome.DECLINED
    is_right = (
        query["intent"] == case["intent"]
        and query["entity"] == case["entity"]
        and is_same_range(case, query, stored_query["is_default_range"])
    )
    return Outcome.RIGHT if is_right else Outcome.CONFIDENTLY_WRONG


def is_same_range(case, query, is_default_range):
    if case["start_date"] is None:
        return is_default_range or query["startDate"] is None
    if query["startDate"] != case["start_date"]:
        return False
    if case["intent"] in INTENTS_WITH_FUTURE_DATA or case["start_date"] > TODAY:
        return query["endDate"] == case["end_date"]
    # A running period has the same figures whether or not its end is cut at today.
    return min(query["endDate"], TODAY) == min(case["end_date"], TODAY)
