import pytest

from salonside.core.settings import SettingsError, load_settings


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///salonside")
    monkeypatch.setenv("SECRET_KEY", "key")
    monkeypatch.setenv("PIN_PEPPER", "pepper")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://localhost/salonside"),
        ("DATABASE_URL", "postgresql://salonside:p@s:word@localhost/salonside"),
        ("PUBLIC_URL", "salonside.example"),
        ("SMTP_PORT", "70000"),
        ("SMTP_SENDER", "receipts"),
        ("SMTP_SENDER", "receipts@"),
        ("SMTP_PASSWORD", "pässword"),
    ],
)
def test_invalid_value_names_its_variable(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SettingsError, match=f"^{name} is invalid: "):
        load_settings()


def test_sender_may_have_a_display_name(monkeypatch):
    monkeypatch.setenv("SMTP_SENDER", "Juniper <receipts@example.com>")

    assert load_settings().smtp_sender == "Juniper <receipts@example.com>"
