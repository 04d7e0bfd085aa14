from collections.abc import Iterator
from contextlib import ExitStack
from typing import Any

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine, delete

from app.core.config import Settings
from app.core.database import create_database_engine
from app.ephemeris.table import EphemerisRow
from app.main import create_app
from dev.database import create_temporary_database
from tests.support.api import ClientFactory


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    with create_temporary_database() as url:
        yield url


@pytest.fixture(autouse=True)
def isolated_environment(monkeypatch: pytest.MonkeyPatch) -> None:
    """Keeps a developer's real store settings out of the tests."""
    for name in Settings.model_fields.keys() - {"database_url"}:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture
def engine(database_url: str) -> Iterator[Engine]:
    """An engine on the test database, with an empty cache table."""
    engine = create_database_engine(database_url)
    with engine.connect() as connection:
        connection.execute(delete(EphemerisRow))
    yield engine
    engine.dispose()


@pytest.fixture
def create_client(database_url: str, engine: Engine) -> Iterator[ClientFactory]:
    """Creates clients of the production application; keyword arguments are settings."""
    with ExitStack() as stack:

        def create_client(**overrides: Any) -> TestClient:
            settings = Settings(**{"database_url": database_url, **overrides})
            return stack.enter_context(TestClient(create_app(settings)))

        yield create_client


@pytest.fixture
def client(create_client: ClientFactory) -> TestClient:
    return create_client()
