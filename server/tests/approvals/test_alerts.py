import asyncio

import pytest

from salonside.approvals.alerts import email_overdue_approvals
from salonside.core.errors import EmailDeliveryError
from tests.support.receipts import post_decision
from tests.support.salon import read_json

# Each approval is created a moment after 18:00:00.
OVERDUE_TIME = "2027-01-08T18:01:30"


@pytest.fixture
async def list_alerts(salon, manager, email_sender):
    """Give the manager an alert email, and return a function that lists its messages."""
    address = f"{salon.code}@example.com"
    read_json(await manager.client.patch("/me", json={"alertEmail": address}))
    return lambda: [message for message in email_sender.messages if message["To"] == address]


async def test_no_alert_before_60_seconds(context, approval, list_alerts, travel_to):
    travel_to("2027-01-08T18:00:55")

    await email_overdue_approvals(context)

    assert list_alerts() == []


async def test_alert_describes_the_line_and_links_to_it(context, approval, list_alerts, travel_to):
    travel_to(OVERDUE_TIME)

    await email_overdue_approvals(context)

    [message] = list_alerts()
    link_url = f"https://salonside.example/links/approvals/{approval['id']}"
    assert message["Subject"] == "Receipt #1 is waiting for your approval"
    assert "2 × Argan Oil: $50.00 (minimum $60.00)" in message.get_body(["plain"]).get_content()
    assert f'href="{link_url}"' in message.get_body(["html"]).get_content()


async def test_concurrent_and_later_runs_send_one_alert(context, approval, list_alerts, travel_to):
    travel_to(OVERDUE_TIME)

    await asyncio.gather(*(email_overdue_approvals(context) for _ in range(5)))
    await email_overdue_approvals(context)

    assert len(list_alerts()) == 1


async def test_lines_of_one_receipt_share_an_alert(
    context, two_approval_receipt, list_alerts, travel_to
):
    travel_to(OVERDUE_TIME)

    await email_overdue_approvals(context)

    assert len(list_alerts()) == 1


async def test_decided_approval_sends_no_alert(context, manager, approval, list_alerts, travel_to):
    await post_decision(manager, approval, "approved")
    travel_to(OVERDUE_TIME)

    await email_overdue_approvals(context)

    assert list_alerts() == []


async def test_approval_of_another_store_sends_no_alert(
    context, other_salon, list_alerts, travel_to
):
    product = await other_salon.create_product(min_price="90.00")
    await other_salon.create_receipt(other_salon.manager, product, unit_price="10.00")
    travel_to(OVERDUE_TIME)

    await email_overdue_approvals(context)

    assert list_alerts() == []


@pytest.mark.parametrize(
    ("failure_time", "expected_count"), [(OVERDUE_TIME, 1), ("2027-01-08T18:11", 0)]
)
async def test_failed_alert_is_retried_for_10_minutes(
    context, approval, list_alerts, email_sender, travel_to, failure_time, expected_count
):
    travel_to(failure_time)
    email_sender.error = EmailDeliveryError("451 Try again later")
    await email_overdue_approvals(context)
    email_sender.error = None

    await email_overdue_approvals(context)

    assert len(list_alerts()) == expected_count


async def test_link_page_opens_the_approval_in_the_app(salon, approval):
    response = await salon.anonymous.get(f"/links/approvals/{approval['id']}")

    assert response.headers["content-type"] == "text/html; charset=utf-8"
    assert f'href="salonside://approvals/{approval["id"]}"' in response.text
