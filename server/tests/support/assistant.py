"""Asking the assistant in tests."""

from tests.support.salon import read_json


async def post_question(person, question, **values):
    return await person.client.post("/assistant", json={"question": question, **values})


async def ask_question(person, question, **values):
    return read_json(await post_question(person, question, **values))


async def get_answer(person, question):
    return (await ask_question(person, question))["answer"]


async def list_turns(person, **query):
    return read_json(await person.client.get("/assistant/turns", params=query))


async def list_questions(person):
    return [turn["question"] for turn in (await list_turns(person))["items"]]


def get_row_values(turn):
    return {row["label"]: row["value"] for row in turn["rows"]}
