from pathlib import Path

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from fastapi.testclient import TestClient
from sqlalchemy import Engine, inspect

from app.core.config import Settings
from app.core.database import Base
from dev.database import create_alembic_config, terminate_connections
from tests.support.api import ClientFactory, get_ephemeris


def test_health_is_ok(client: TestClient) -> None:
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/ephemeris?body=sun&date=2024-06-01"])
def test_unreachable_database_is_503(
    create_client: ClientFactory, tmp_path: Path, path: str
) -> None:
    client = create_client(database_url=f"postgresql:///thuban?host={tmp_path}")
    assert client.get(path).status_code == 503


def test_request_succeeds_after_connections_drop(client: TestClient, database_url: str) -> None:
    get_ephemeris(client)
    assert terminate_connections(database_url) > 0
    assert get_ephemeris(client).status_code == 200


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_selects_psycopg(scheme: str) -> None:
    settings = Settings(database_url=f"{scheme}://user:p%40ss@db.test/thuban")
    assert settings.database_url == "postgresql+psycopg://user:p%40ss@db.test/thuban"


def test_migrations_match_tables(engine: Engine) -> None:
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_cache_table(engine: Engine, database_url: str) -> None:
    config = create_alembic_config(database_url)
    command.downgrade(config, "base")
    table_names = inspect(engine).get_table_names()
    command.upgrade(config, "head")
    assert table_names == ["alembic_version"]
