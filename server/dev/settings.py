"""Development defaults of the required settings."""

import os

from lapel.settings import Settings, load_settings

DEFAULT_VARIABLES = {
    "DATABASE_URL": "postgresql://lapel:lapel@127.0.0.1:5432/lapel_development",
    "SECRET_KEY": "development-only-key-never-for-a-deployment",
    "PUBLIC_URL": "http://localhost:8000",
    "SMTP_URL": "smtp://127.0.0.1:1025",
    "MAIL_FROM": "Lapel <lapel@example.org>",
}


def load_development_settings() -> Settings:
    for name, value in DEFAULT_VARIABLES.items():
        os.environ.setdefault(name, value)
    return load_settings()
