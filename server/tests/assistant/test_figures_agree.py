"""Each intent's figure equals the one on the screen that its answer links to."""

import pytest

from tests.support.assistant import ask_question, get_row_values
from tests.support.pay import close_pay_period, get_payroll
from tests.support.receipts import post_void
from tests.support.reports import get_column, get_report
from tests.support.salon import create_id, read_json
from tests.support.schedule import create_shift, create_time_off, list_shifts, list_time_off


async def get_linked_report(manager, turn):
    link = turn["link"]
    return await get_report(manager, link["reportType"], link["startDate"], link["endDate"])


def list_strong_texts(turn):
    return [segment["text"] for segment in turn["segments"] if segment["isStrong"]]


@pytest.mark.parametrize(
    ("question", "intent", "column", "report_value", "answer_text"),
    [
        ("sales this week", "sales", "netSales", "300.00", "$300.00"),
        ("gross sales this week", "sales", "grossSales", "320.00", "$320.00"),
        ("sales tax this week", "sales", "tax", "7.20", "$7.20"),
        ("how many receipts this week", "receipt_count", "receiptCount", "3", "3 receipts"),
        ("average ticket this week", "average_ticket", "averageTicket", "100.00", "$100.00"),
        ("payment breakdown this week", "payments", "amount", "307.20", "$307.20"),
        ("tips this week", "tips", "tips", "35.00", "$35.00"),
        ("staff hours this week", "hours", "workedMinutes", "840", "14h"),
        ("labor cost this week", "pay", "total", "274.67", "$274.67"),
        ("commission this week", "commission", "commission", "25.50", "$25.50"),
        ("profit this week", "profit", "profit", "-32.67", "a loss of $32.67"),
        ("discounts this week", "discounts", "discounts", "20.00", "$20.00"),
        ("sales this week vs last week", "comparison", "netSales", "300.00", "$300.00"),
    ],
)
async def test_total_equals_the_linked_report(
    manager, team, question, intent, column, report_value, answer_text
):
    turn = await ask_question(manager, question)

    assert turn["query"]["intent"] == intent
    assert answer_text in list_strong_texts(turn)
    assert (await get_linked_report(manager, turn))["totals"][column] == report_value


@pytest.mark.parametrize(
    ("question", "intent", "column", "expected"),
    [
        (
            "who sold the most this week",
            "top_staff",
            "netSales",
            {"Maya Chen": "210.00", "Luis Ortega": "90.00"},
        ),
        (
            "top products this week",
            "top_products",
            "netSales",
            {"Haircut": "180.00", "Argan Oil": "120.00"},
        ),
        (
            "sales by category this week",
            "categories",
            "netSales",
            {"Hair": "180.00", "Hair care": "120.00"},
        ),
        ("cash vs card this week", "payments", "amount", {"Card": "210.00", "Cash": "97.20"}),
        (
            "who got the most tips this week",
            "tips",
            "tips",
            {"Maya Chen": "25.00", "Luis Ortega": "10.00"},
        ),
    ],
)
async def test_rows_equal_the_linked_report(manager, team, question, intent, column, expected):
    turn = await ask_question(manager, question)

    assert turn["query"]["intent"] == intent
    assert get_row_values(turn) == {label: f"${value}" for label, value in expected.items()}
    assert get_column(await get_linked_report(manager, turn), column) == expected


async def test_pay_for_a_closed_period_is_the_frozen_payroll_figure(salon, manager, team):
    await close_pay_period(manager)
    await salon.create_receipt(team.maya, team.haircut, at="2026-12-30T10:00")

    turn = await ask_question(manager, "payroll last pay period")

    payroll = await get_payroll(manager, date=turn["link"]["startDate"])
    assert list_strong_texts(turn) == ["$20.00"]
    assert payroll["totals"]["estimatedPay"] == "20.00"


async def test_pay_for_the_current_period_includes_adjustments(salon, manager, team):
    await close_pay_period(manager)
    await salon.create_receipt(team.maya, team.haircut, at="2026-12-30T10:00")

    turn = await ask_question(manager, "what do I owe Maya this pay period")

    payroll = await get_payroll(manager, date=turn["link"]["startDate"])
    assert list_strong_texts(turn) == ["Maya Chen", "$187.67"]
    assert [row["estimatedPay"] for row in payroll["rows"]] == ["97.00", "187.67"]


async def test_stock_equals_the_stock_report(manager, team):
    turn = await ask_question(manager, "what is my inventory worth")

    totals = (await get_report(manager, turn["link"]["reportType"]))["totals"]
    assert list_strong_texts(turn) == ["3 units", "$36.00"]
    assert (totals["stock"], totals["stockValue"]) == ("3", "36.00")


async def test_schedule_equals_the_shift_list(manager, team):
    await create_shift(manager, team.maya, "2027-01-11")
    await create_shift(manager, team.luis, "2027-01-12")
    await create_shift(manager, team.luis, "2027-01-18")

    turn = await ask_question(manager, "who works next week")

    assert list_strong_texts(turn) == ["2 shifts"]
    assert len(await list_shifts(manager, "2027-01-11", "2027-01-17")) == 2


async def test_time_off_equals_the_inbox(manager, team):
    await create_time_off(team.maya, "2027-01-11")
    await create_time_off(team.luis, "2027-03-01")

    turn = await ask_question(manager, "any pending time off")

    assert "2 pending time-off requests" in list_strong_texts(turn)
    assert len(await list_time_off(manager, status="pending")) == 2


async def test_approvals_equal_the_pending_count(salon, manager, employee):
    balayage = await salon.create_product("Balayage", price="200.00", min_price="180.00")
    await salon.create_receipt(employee, balayage, unit_price="140.00")

    turn = await ask_question(manager, "anything waiting for approval?")

    assert "1 pending below-minimum price request" in list_strong_texts(turn)
    assert read_json(await manager.client.get("/approvals/pending-count"))["count"] == 1


async def test_bonus_progress_equals_the_bonus_screen(manager, team):
    rule = {"name": "Winter goal", "metric": "sales", "target": "500", "amount": "50"}
    rule |= {"id": create_id(), "start": "2027-01-01", "end": "2027-01-15"}
    read_json(await manager.client.post("/bonus-rules", json=rule))

    turn = await ask_question(manager, "how far is Maya from her bonus")

    own_bonuses = read_json(await team.maya.client.get("/bonuses"))
    assert list_strong_texts(turn) == ["Maya Chen", "$290.00"]
    assert own_bonuses["active"][0]["progress"]["remaining"] == "290.00"


async def test_voids_equal_the_receipt_search(salon, manager, team):
    await post_void(manager, await salon.create_receipt(team.luis, team.haircut))

    turn = await ask_question(manager, "any voids today")

    receipts = read_json(await manager.client.get("/receipts", params={"status": "voided"}))
    assert turn["answer"] == "You have 1 voided receipt today (Jan 8), worth $100.00."
    assert [receipt["total"] for receipt in receipts["items"]] == ["100.00"]
