import ssl
import subprocess
from contextlib import ExitStack
from email.message import EmailMessage

import pytest

from salonside.core.errors import EmailDeliveryError
from salonside.core.settings import Settings
from salonside.core.smtp import SmtpEmailSender
from tests.support.smtp_server import SMTP_PASSWORD, SMTP_USERNAME, Delivery, run_smtp_server

LOGIN = {"smtp_username": SMTP_USERNAME, "smtp_password": SMTP_PASSWORD}


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, with its key."""
    path = tmp_path_factory.mktemp("smtp") / "certificate.pem"
    command = "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=smtp-test"
    command += " -addext subjectAltName=IP:127.0.0.1"
    subprocess.run([*command.split(), "-keyout", path, "-out", path], check=True)
    return path


@pytest.fixture
def start_server(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_path)
    with ExitStack() as stack:
        yield lambda tls_mode: stack.enter_context(run_smtp_server(tls_mode, tls_context))


async def send_email(server, recipient="erin@example.com", **overrides):
    values = {"database_url": "postgresql:///unused", "secret_key": "key", "pin_pepper": "pepper"}
    values |= {"smtp_host": "127.0.0.1", "smtp_port": server.port, "smtp_sender": "a@example.com"}
    message = EmailMessage()
    message["To"] = recipient
    message.set_content("Your receipt")
    await SmtpEmailSender(Settings(**values | overrides)).send_email(message)


@pytest.mark.parametrize(
    ("smtp_tls", "server_tls_mode", "is_encrypted"),
    [
        ("auto", "starttls", True),
        ("auto", "none", False),
        ("starttls", "starttls", True),
        ("implicit", "implicit", True),
        ("none", "starttls", False),
    ],
)
async def test_tls_mode_decides_encryption(start_server, smtp_tls, server_tls_mode, is_encrypted):
    server = start_server(server_tls_mode)

    await send_email(server, smtp_tls=smtp_tls)

    assert server.deliveries == [Delivery(is_encrypted, username=None)]


async def test_starttls_mode_refuses_a_server_without_it(start_server):
    with pytest.raises(EmailDeliveryError, match="STARTTLS"):
        await send_email(start_server("none"), smtp_tls="starttls")


@pytest.mark.parametrize("tls_mode", ["starttls", "implicit"])
async def test_untrusted_certificate_is_refused(start_server, monkeypatch, tls_mode):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(EmailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        await send_email(start_server(tls_mode), smtp_tls=tls_mode)


@pytest.mark.parametrize("tls_mode", ["starttls", "implicit"])
async def test_login_is_sent_over_tls(start_server, tls_mode):
    server = start_server(tls_mode)

    await send_email(server, smtp_tls=tls_mode, **LOGIN)

    assert server.deliveries == [Delivery(is_encrypted=True, username="salonside")]


async def test_auto_mode_never_sends_the_password_in_clear_text(start_server):
    server = start_server("none")

    with pytest.raises(EmailDeliveryError):
        await send_email(server, **LOGIN)

    assert server.commands == ["EHLO", "QUIT"]


async def test_wrong_password_is_a_delivery_error(start_server):
    with pytest.raises(EmailDeliveryError, match="SMTPAuthenticationError 535"):
        await send_email(start_server("starttls"), **LOGIN | {"smtp_password": "wrong"})


async def test_refusal_names_the_reply_code_and_not_the_recipient(start_server):
    with pytest.raises(EmailDeliveryError) as caught:
        await send_email(start_server("none"), recipient="refused@example.com")

    assert caught.value.message == "SMTP delivery failed: SMTPRecipientsRefused 550"


async def test_unresponsive_server_times_out(start_server):
    server = start_server("none")
    server.is_responsive.clear()

    with pytest.raises(EmailDeliveryError, match=r"TimeoutError|timed out"):
        await send_email(server, smtp_timeout_seconds=0.05)


async def test_missing_host_is_reported_as_not_configured(start_server):
    with pytest.raises(EmailDeliveryError) as caught:
        await send_email(start_server("none"), smtp_host=None)

    assert caught.value.code == "email_not_configured"
