import os

from pydantic import SecretStr

from salonside.core.settings import Settings


def create_development_settings(database_url: str | None = None) -> Settings:
    """Settings with fixed secrets. The environment supplies the rest, such as SMTP_PORT."""
    return Settings(
        database_url=database_url or os.environ["DATABASE_URL"],
        secret_key=SecretStr("development-secret-key"),
        pin_pepper=SecretStr("development-pin-pepper"),
        pin_hash_rounds=4,
        smtp_host="127.0.0.1",
        smtp_sender="receipts@salonside.example",
    )
