"""Deployment settings, read from environment variables."""

from pathlib import Path
from typing import Annotated
from urllib.parse import urlsplit

from pydantic import AfterValidator, Field, ValidationError
from pydantic_core import PydanticCustomError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_KEY_ALPHABET_SIZE = 8
MIN_KEY_PERIOD = 16


def validate_key_entropy(key: str) -> str:
    """Refuse a `key` that has few distinct characters, or that repeats a short string."""
    has_short_period = any(key.startswith(key[period:]) for period in range(1, MIN_KEY_PERIOD))
    if has_short_period or len(set(key)) < MIN_KEY_ALPHABET_SIZE:
        raise PydanticCustomError("weak_key", "The key is guessable. Use `openssl rand -hex 32`")
    return key


def validate_host_and_port(url: str) -> str:
    try:
        parts = urlsplit(url)
        is_valid = bool(parts.hostname) and parts.port != 0
    except ValueError:
        # The parser's message can quote the password.
        is_valid = False
    if not is_valid:
        raise PydanticCustomError("invalid_url", "The host or port of the URL is invalid")
    return url


SecretKey = Annotated[str, Field(min_length=32), AfterValidator(validate_key_entropy)]
SmtpUrl = Annotated[str, Field(pattern=r"^smtps?://"), AfterValidator(validate_host_and_port)]
StoreUrl = Annotated[str, Field(pattern=r"^https://\S+$")]
PublicUrl = Annotated[
    str,
    Field(pattern=r"^https?://\S+$"),
    AfterValidator(validate_host_and_port),
    AfterValidator(lambda url: url.rstrip("/")),
]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    secret_key: SecretKey = Field(repr=False)
    public_url: PublicUrl
    smtp_url: SmtpUrl = Field(repr=False)
    mail_from: str = Field(pattern="@")
    upload_directory: Path = Path("uploads")
    payment_gateway: str | None = None
    push_sender: str | None = None
    # These name the app in the association files of universal links and app links.
    apple_team_id: str | None = None
    apple_bundle_id: str = "org.lapel.app"
    android_application_id: str = "org.lapel.app"
    # Comma-separated SHA-256 fingerprints of the signing certificates.
    android_certificate_fingerprints: str | None = None
    # The public pages link to these listings.
    app_store_url: StoreUrl | None = None
    play_store_url: StoreUrl | None = None


def load_settings() -> Settings:
    """Read the settings, or exit with one line that names each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("; ".join(problems)) from None
