"""Server settings, read from environment variables."""

import hashlib
from email.errors import HeaderParseError
from email.headerregistry import Address
from email.utils import parseaddr
from functools import cached_property
from typing import Literal

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class SettingsError(Exception):
    """A required setting is missing or invalid."""


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    secret_key: SecretStr
    pin_pepper: SecretStr

    database_pool_size: int = Field(default=10, ge=1)
    pin_hash_rounds: int = Field(default=12, ge=4, le=16)
    run_jobs: bool = True
    public_url: str | None = Field(default=None, pattern=r"^https?://")

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_sender: str | None = None
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_tls: Literal["auto", "starttls", "implicit", "none"] = "auto"
    smtp_timeout_seconds: float = Field(default=10, gt=0)

    assistant_base_url: str | None = None
    assistant_model: str | None = None

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        try:
            make_url(database_url)
        except ValueError:
            # The parser's own message can quote a part of the password.
            raise ValueError("the port must be a number; percent-encode the password") from None
        return database_url

    @field_validator("smtp_sender")
    @classmethod
    def validate_smtp_sender(cls, sender: str | None) -> str | None:
        if sender is not None:
            try:
                Address(addr_spec=parseaddr(sender)[1])
            except (HeaderParseError, IndexError, ValueError):
                raise ValueError("must be an email address") from None
        return sender

    @field_validator("smtp_username", "smtp_password", mode="before")
    @classmethod
    def validate_smtp_login(cls, value: object) -> object:
        if isinstance(value, str) and not value.isascii():
            raise ValueError("smtplib accepts only ASCII")
        return value

    @cached_property
    def token_signing_key(self) -> bytes:
        """SECRET_KEY at the 32-byte length that HS256 requires."""
        return hashlib.sha256(self.secret_key.get_secret_value().encode()).digest()


def load_settings() -> Settings:
    """Read the environment, or raise SettingsError naming each variable that is at fault."""
    try:
        return Settings()
    except ValidationError as error:
        problems = []
        for detail in error.errors():
            reason = detail["msg"].removeprefix("Value error, ")
            problem = "is not set" if detail["type"] == "missing" else f"is invalid: {reason}"
            problems.append(f"{str(detail['loc'][0]).upper()} {problem}")
        # The ValidationError quotes the environment, secrets included, so it is not chained.
        raise SettingsError("; ".join(problems)) from None
