import logging

from salonside.web.request_log import LOG_FORMAT, attach_request_id
from tests.support.salon import DEFAULT_PIN


async def test_log_line_has_the_request_id_of_the_response(salon, caplog):
    caplog.set_level(logging.INFO, "salonside")
    caplog.handler.addFilter(attach_request_id)

    response = await salon.anonymous.get("/health")

    line = logging.Formatter(LOG_FORMAT).format(caplog.records[-1])
    assert f"request_id={response.headers['x-request-id']} GET '/health' 200" in line


async def test_logs_hold_no_pin_token_key_or_query(salon, caplog):
    caplog.set_level(logging.DEBUG, "salonside")

    manager = await salon.sign_in("dana")
    await manager.client.get("/receipts?customer=Erin")
    await salon.register.post("/register/verify-pin", json={"username": "dana", "pin": DEFAULT_PIN})

    text = " ".join(caplog.messages)
    assert "/register/verify-pin" in text
    secrets = [DEFAULT_PIN, manager.token, salon.register_key, "Erin"]
    assert [secret for secret in secrets if secret in text] == []
