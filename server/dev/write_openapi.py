"""Writes `openapi.json`, from which the app's API client is generated."""

import json
from pathlib import Path

from dev.settings import load_development_settings
from lapel.app import create_app

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    app = create_app(load_development_settings(), payment_gateway=None, push_sender=None)
    OUTPUT_PATH.write_text(json.dumps(app.openapi(), indent=2) + "\n")
