"""Renders the templates in `salonside/templates` as pages and emails."""

from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr

from email_validator import validate_email
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from salonside.core.clock import get_current_time
from salonside.core.field_types import ENCODED_WORD_PREFIX
from salonside.core.money import format_money
from salonside.core.settings import Settings

_environment = Environment(
    loader=PackageLoader("salonside"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.filters["money"] = format_money


def render_template(file_name: str, **values: object) -> str:
    return _environment.get_template(file_name).render(values)


def build_email(
    settings: Settings,
    template_name: str,
    *,
    sender_name: str,
    recipient: str,
    subject: str,
    values: dict[str, object],
) -> EmailMessage:
    """Return a message with the `.txt` and `.html` forms of `template_name` as alternatives.

    `recipient` must have passed the validation of `field_types.Email`.
    """
    message = EmailMessage()
    if settings.smtp_sender:
        _, sender_address = parseaddr(settings.smtp_sender)
        sender = Address(_clean_header_text(sender_name), addr_spec=sender_address)
        message["From"] = sender
        message["Message-ID"] = make_msgid(domain=sender.domain)
    message["To"] = _encode_domain(recipient)
    message["Subject"] = _clean_header_text(subject)
    message["Date"] = format_datetime(get_current_time())
    text = render_template(f"{template_name}.txt", **values)
    html = render_template(f"{template_name}.html", subject=subject, **values)
    # Quoted-printable is 7-bit, which every SMTP server accepts.
    message.set_content(text, cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message


def _encode_domain(address: str) -> str:
    """Use Punycode, so that only a non-ASCII local part needs an SMTP server with SMTPUTF8."""
    return validate_email(address, check_deliverability=False).ascii_email or address


def _clean_header_text(text: str) -> str:
    return " ".join(text.replace(ENCODED_WORD_PREFIX, "= ?").split())
