"""Writes openapi.json from the routes."""

import json

from app.main import create_app
from dev.database import SERVER_DIRECTORY
from dev.settings import DevSettings

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

if __name__ == "__main__":
    document = create_app(DevSettings(), verifiers={}).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")
