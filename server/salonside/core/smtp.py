"""Email delivery over SMTP."""

import smtplib
import ssl
from email.message import EmailMessage

import anyio

from salonside.core.errors import EmailDeliveryError
from salonside.core.settings import Settings

MAX_CONCURRENT_DELIVERIES = 8


class EmailNotConfiguredError(EmailDeliveryError):
    code = "email_not_configured"


def _describe_error(error: OSError) -> str:
    """Omits the text of an SMTP reply, which can quote the recipient's address into the log."""
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        reply_code, _ = next(iter(error.recipients.values()))
    elif isinstance(error, smtplib.SMTPResponseException):
        reply_code = error.smtp_code
    else:
        return repr(error)
    return f"{type(error).__name__} {reply_code}"


class SmtpEmailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # A separate limiter keeps a hanging SMTP server from using up the threads that hash PINs.
        self._thread_limiter = anyio.CapacityLimiter(MAX_CONCURRENT_DELIVERIES)

    async def send_email(self, message: EmailMessage) -> None:
        host = self._settings.smtp_host
        if not host or not self._settings.smtp_sender:
            raise EmailNotConfiguredError("SMTP_HOST and SMTP_SENDER are not set")
        try:
            with anyio.fail_after(self._settings.smtp_timeout_seconds):
                await anyio.to_thread.run_sync(
                    self._deliver_message,
                    host,
                    message,
                    limiter=self._thread_limiter,
                    abandon_on_cancel=True,
                )
        except OSError as error:  # Includes SMTPException and TimeoutError.
            raise EmailDeliveryError(f"SMTP delivery failed: {_describe_error(error)}") from error

    def _deliver_message(self, host: str, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection(host) as connection:
            connection.ehlo()
            if self._should_start_tls(connection):
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message, from_addr=settings.smtp_sender)

    def _open_connection(self, host: str) -> smtplib.SMTP:
        port, timeout = self._settings.smtp_port, self._settings.smtp_timeout_seconds
        if self._settings.smtp_tls == "implicit":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=context)
        return smtplib.SMTP(host, port, timeout=timeout)

    def _should_start_tls(self, connection: smtplib.SMTP) -> bool:
        if self._settings.smtp_tls == "auto":
            # A password is never sent in clear text, even if the server offers no STARTTLS.
            return connection.has_extn("starttls") or self._settings.smtp_password is not None
        return self._settings.smtp_tls == "starttls"
