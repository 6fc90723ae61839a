"""Which fixture answers which request.

A key is a method and a path, with the query parameters that the request must have. The first
key that matches wins. A body of None is a 204.
"""

import json
from pathlib import Path
from typing import Any

Responses = dict[str, object]

FIXTURES: dict[str, Any] = {
    path.stem: json.loads(path.read_text("utf-8"))
    for path in (Path(__file__).parents[1] / "fixtures").glob("*.json")
}


def build_responses(role: str) -> Responses:
    return (
        _build_account_responses(role)
        | _build_sales_responses()
        | _build_pay_responses()
        | _build_schedule_responses()
        | _build_management_responses()
    )


def _build_page(*items: object) -> object:
    return {"items": list(items), "nextCursor": None}


def _build_account_responses(role: str) -> Responses:
    user, store = FIXTURES["auth"][role], FIXTURES["auth"]["store"]
    notifications = FIXTURES["notifications"]
    inbox = {
        "employee": [notifications["message"], notifications["reminder"]],
        "manager": [notifications["approval"]],
    }
    return {
        "POST /auth/login": {"token": role, "user": user, "store": store},
        "POST /auth/logout": None,
        "GET /health": {"status": "ok"},
        "POST /crash-reports": None,
        "GET /store": store,
        "GET /me": user,
        "PATCH /me": user,
        "DELETE /me": None,
        "POST /me/pin": None,
        "PUT /me/device-token": None,
        "DELETE /me/device-token": None,
        "GET /me/notification-preferences": _build_page(*FIXTURES["preferences"][role]),
        "GET /notifications?category=sales": _build_page(),
        "GET /notifications": _build_page(*inbox[role]),
        "GET /notifications/unread-count": {"count": 1},
        "POST /notifications/read-all": None,
        "POST /notifications/{notification_id}/read": None,
    }


def _build_sales_responses() -> Responses:
    receipts, approvals = FIXTURES["receipts"], FIXTURES["approvals"]
    return {
        "GET /today": FIXTURES["today"],
        "GET /receipts": receipts["page"],
        "GET /receipts/{receipt_id}": receipts["detail"],
        "PUT /receipts/{receipt_id}": receipts["detail"],
        "POST /receipts/{receipt_id}/preview": receipts["preview"],
        "POST /receipts/{receipt_id}/email": receipts["detail"],
        "POST /receipts/{receipt_id}/void": receipts["detail"]
        | {"status": "voided", "voidReason": "Rung twice"},
        "GET /approvals?status=decided": _build_page(approvals["approved"]),
        "GET /approvals": _build_page(approvals["pending"]),
        "GET /approvals/pending-count": {"count": 1},
        "GET /approvals/{approval_id}": approvals["pending"],
        "POST /approvals/{approval_id}/decision": approvals["approved"],
    }


def _build_pay_responses() -> Responses:
    dashboard = FIXTURES["pay"]["dashboard"]
    payroll, bonuses = FIXTURES["payroll"], FIXTURES["bonuses"]
    rules, progress = bonuses["rules"], bonuses["progress"]
    ended_date = payroll["current"]["previousDate"]
    return {
        **{
            f"GET /dashboard?period={period}": dashboard | changes
            for period, changes in FIXTURES["dashboardPeriods"].items()
        },
        "GET /dashboard": dashboard,
        "GET /pay-breakdown": FIXTURES["pay"]["breakdown"],
        f"GET /payroll?date={ended_date}&previous=true": payroll["ended"] | {"rows": []},
        f"GET /payroll?date={ended_date}": payroll["ended"],
        "GET /payroll?previous=true": payroll["ended"],
        "GET /payroll": payroll["current"],
        "GET /timecards": payroll["timecards"],
        "GET /bonuses": {
            "active": [
                {"rule": rules[name], "progress": progress[name]} for name in ("sales", "services")
            ],
            "earnedTotal": bonuses["award"]["amount"],
        },
        "GET /bonuses/awards": _build_page(bonuses["award"]),
        "GET /bonus-rules?isEnded=true": _build_page(rules["ended"]),
        "GET /bonus-rules": _build_page(rules["sales"], rules["services"], rules["upcoming"]),
        "GET /bonus-rules/{rule_id}": {
            "rule": rules["sales"],
            "people": [
                {"person": FIXTURES["pay"]["breakdown"]["person"], "progress": progress["earned"]}
            ],
            "awardedTotal": progress["earned"]["earnedAmount"],
            "canDelete": False,
        },
    }


def _build_schedule_responses() -> Responses:
    schedule = FIXTURES["schedule"]
    shift, request = schedule["shift"], schedule["request"]
    week_row = schedule["weekRow"] | {"person": request["person"], "shifts": [shift]}
    return {
        "GET /shifts": _build_page(shift),
        "POST /shifts": shift,
        "GET /shifts/upcoming": _build_page(schedule["reminder"] | {"shift": shift}),
        "GET /shifts/week": schedule["week"] | {"rows": [week_row]},
        "POST /shifts/publish": {"notifiedUserIds": [shift["userId"]]},
        "PUT /shifts/{shift_id}": shift,
        "DELETE /shifts/{shift_id}": None,
        "GET /time-off?decided=true": _build_page(),
        "GET /time-off": _build_page(request),
        "POST /time-off": request,
        "GET /time-off/pending": _build_page(request),
        "POST /time-off/{request_id}/cancel": request | {"status": "cancelled"},
        "POST /time-off/{request_id}/decision": request | {"status": "approved"},
    }


def _build_management_responses() -> Responses:
    team, products = FIXTURES["team"], FIXTURES["catalog"]
    return {
        "GET /employees": _build_page(*team["employees"].values()),
        "GET /salary-groups": _build_page(*team["salaryGroups"].values()),
        "GET /messages": _build_page(team["message"]),
        "POST /messages": team["message"],
        "GET /products": _build_page(*products.values()),
        "PUT /products/{product_id}": products["arganOil"],
        "GET /assistant/turns": _build_page(FIXTURES["assistant"]["clarification"]),
        "POST /assistant": FIXTURES["assistant"]["ranking"],
        **{f"GET /reports/{report['type']}": report for report in FIXTURES["reports"].values()},
    }
