"""Server settings, read from environment variables."""

import hashlib
from functools import cached_property
from typing import Literal

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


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
    public_url: str | None = None

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_sender: str | None = None
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_tls: Literal["auto", "starttls", "implicit", "none"] = "auto"
    smtp_timeout_seconds: float = Field(default=10, gt=0)

    assistant_base_url: str | None = None
    assistant_model: str | None = None

    @cached_property
    def token_signing_key(self) -> bytes:
        """SECRET_KEY at the 32-byte length that HS256 requires."""
        return hashlib.sha256(self.secret_key.get_secret_value().encode()).digest()


def load_settings() -> Settings:
    """Read the environment, or raise SettingsError naming each variable that is at fault."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"{str(detail['loc'][0]).upper()} "
            + ("is not set" if detail["type"] == "missing" else f"is invalid: {detail['msg']}")
            for detail in error.errors()
        ]
        # The ValidationError quotes the environment, secrets included, so it is not chained.
        raise SettingsError("; ".join(problems)) from None
