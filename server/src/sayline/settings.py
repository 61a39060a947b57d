"""Server configuration, read from environment variables and the repository's `.env` file."""

from pathlib import Path
from typing import Annotated, Literal, Self

import limits
from pydantic import AfterValidator, EmailStr, Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
DEVELOPMENT_SECRET_KEY = "development-only-key-that-production-refuses"
MIN_SECRET_KEY_LENGTH = 32


def validate_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY.parent / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    environment: Literal["development", "production"] = "development"
    # Libraries log tokens and captions at DEBUG.
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    secret_key: SecretStr = SecretStr(DEVELOPMENT_SECRET_KEY)

    database_url: str = Field("postgresql://localhost:5432/sayline", repr=False)
    database_pool_size: int = Field(10, ge=1)
    redis_url: str = Field("redis://localhost:6379/0", repr=False)
    redis_key_prefix: str = "sayline"

    media_directory: Path = SERVER_DIRECTORY / "var" / "media"
    models_directory: Path = SERVER_DIRECTORY / "var" / "models"
    web_directory: Path | None = None
    cors_origins: Annotated[list[str], NoDecode] = []

    max_live_sessions: int = Field(8, ge=1)
    file_thread_count: int = Field(4, ge=1)
    storage_quota_bytes: int = Field(5_000_000_000, ge=0)

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr | None = None

    rate_limit_login_per_address: RateLimit = "60/minute"
    rate_limit_login_per_email: RateLimit = "20/15 minutes"
    rate_limit_registration_per_address: RateLimit = "60/hour"
    rate_limit_reset_per_address: RateLimit = "60/hour"
    rate_limit_reset_per_email: RateLimit = "5/hour"
    rate_limit_transcripts_per_user: RateLimit = "600/hour"
    rate_limit_session_writes_per_user: RateLimit = "1200/minute"
    rate_limit_exports_per_user: RateLimit = "120/minute"
    rate_limit_synthesis_per_user: RateLimit = "240/minute"

    @property
    def is_production(self) -> bool:
        return self.environment == "production"

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @model_validator(mode="after")
    def validate_dependent_settings(self) -> Self:
        secret_key = self.secret_key.get_secret_value()
        if self.is_production and secret_key == DEVELOPMENT_SECRET_KEY:
            raise ValueError("SECRET_KEY is required when ENVIRONMENT=production")
        if len(secret_key) < MIN_SECRET_KEY_LENGTH:
            raise ValueError(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")
        if self.is_production and self.smtp_host is None:
            raise ValueError("SMTP_HOST is required when ENVIRONMENT=production")
        if self.smtp_host is not None and self.smtp_sender is None:
            raise ValueError("SMTP_SENDER is required when SMTP_HOST is set")
        return self
