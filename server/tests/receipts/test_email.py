import pytest

from salonside.core.errors import EmailDeliveryError
from tests.support.receipts import get_receipt, pay_by_card, post_void
from tests.support.salon import read_json

pytestmark = pytest.mark.usefixtures("email_sender")


@pytest.fixture
async def receipt(salon, employee, shampoo):
    payments = pay_by_card("35.00", tip="6.00")
    return await salon.create_receipt(
        employee, shampoo, qty=2, discount="5.00", customer_name="Zoë", payments=payments
    )


async def post_email(manager, receipt, email="zoe@example.com"):
    return await manager.client.post(f"/receipts/{receipt['id']}/email", json={"email": email})


async def test_headers_name_the_store_and_the_recipient(manager, receipt, email_sender):
    await post_email(manager, receipt)

    [message] = email_sender.messages
    assert message["To"] == "zoe@example.com"
    assert message["From"] == "Juniper Salon & Spa <receipts@salonside.example>"
    assert message["Subject"] == "Your receipt from Juniper Salon & Spa (#1)"


async def test_text_part_has_every_figure(manager, receipt, email_sender):
    await post_email(manager, receipt)

    assert email_sender.messages[0].get_body(["plain"]).get_content().splitlines() == [
        "Juniper Salon & Spa",
        "Receipt #1 · Fri, Jan 8, 2027 at 6:00 PM",
        "",
        "Thank you for visiting, Zoë.",
        "You were served by Maya Chen.",
        "",
        "Shampoo, 2 × $20.00: $40.00",
        "",
        "Subtotal: $40.00",
        "Discount: −$5.00",
        "Tax: $0.00",
        "Total: $35.00",
        "",
        "Card: $35.00",
        "Plus tip: $6.00",
    ]


async def test_html_part_escapes_customer_and_product_text(salon, manager, email_sender):
    product = await salon.create_product("<img src=x>")
    receipt = await salon.create_receipt(manager, product, customer_name="<b>Erin</b>")

    await post_email(manager, receipt)

    html = email_sender.messages[0].get_body(["html"]).get_content()
    assert "&lt;img src=x&gt;" in html
    assert "&lt;b&gt;Erin&lt;/b&gt;" in html


async def test_store_name_cannot_add_a_header(create_salon, email_sender):
    salon = await create_salon(name="=?utf-8?q?A=0D=0ABcc:_x@example.com?=")
    receipt = await salon.create_receipt(salon.manager, await salon.create_product())

    await post_email(salon.manager, receipt)

    assert "\nBcc" not in email_sender.messages[0].as_string()


@pytest.mark.parametrize(
    "email", ["zoe", "zoe@example.com\r\nBcc: x@example.com", "=?utf-8?q?a=0D=0Ab?=@example.com"]
)
async def test_invalid_address_sends_nothing(manager, receipt, email_sender, email):
    response = await post_email(manager, receipt, email)

    assert (response.status_code, email_sender.messages) == (422, [])


async def test_international_domain_is_sent_as_punycode(manager, receipt, email_sender):
    await post_email(manager, receipt, "zoe@münchen.example")

    assert email_sender.messages[0]["To"] == "zoe@xn--mnchen-3ya.example"


async def test_sent_copy_is_logged(manager, receipt):
    [entry] = read_json(await post_email(manager, receipt))["history"]

    assert (entry["action"], entry["after"]["email"]) == ("emailed", "zoe@example.com")
    assert entry["actor"]["name"] == "Dana Reyes"


async def test_refusal_is_a_502_and_is_logged(manager, receipt, email_sender):
    email_sender.error = EmailDeliveryError("550 No such user")

    response = await post_email(manager, receipt)

    assert (response.status_code, response.json()["code"]) == (502, "email_failed")
    [entry] = (await get_receipt(manager, receipt))["history"]
    assert (entry["action"], entry["after"]["email"]) == ("emailFailed", "zoe@example.com")


async def test_no_database_connection_is_held_during_delivery(
    manager, receipt, context, email_sender, monkeypatch
):
    connection_counts = []

    async def count_connections(message):
        connection_counts.append(context.session_factory.kw["bind"].pool.checkedout())

    monkeypatch.setattr(email_sender, "send_email", count_connections)

    await post_email(manager, receipt)

    assert connection_counts == [0]


async def test_voided_receipt_is_not_emailed(manager, receipt):
    await post_void(manager, receipt)

    assert (await post_email(manager, receipt)).status_code == 409


async def test_61st_email_in_an_hour_is_rate_limited(manager, receipt, email_sender):
    for _ in range(60):
        await post_email(manager, receipt)

    assert (await post_email(manager, receipt)).status_code == 429
    assert len(email_sender.messages) == 60
