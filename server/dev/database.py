"""Creates and migrates databases for development, tests and benchmarks."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, make_url, text

from app.core.database import create_database_engine
from dev.settings import DevSettings

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]


@contextmanager
def connect_to_maintenance_database(database_url: str) -> Iterator[Connection]:
    engine = create_database_engine(make_url(database_url).set(database="postgres"))
    try:
        with engine.connect() as connection:
            yield connection
    finally:
        engine.dispose()


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str) -> None:
    """Creates the database if it does not exist, then applies every migration."""
    name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        existence_query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(existence_query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yields the URL of a new, migrated database on the server that DATABASE_URL names."""
    name = f"thuban_test_{uuid.uuid4().hex}"
    url = make_url(DevSettings().database_url).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def terminate_connections(database_url: str) -> int:
    """Closes every connection to one database, as a restart does, and returns their count."""
    query = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        "WHERE datname = :name AND backend_type = 'client backend'"
    )
    with connect_to_maintenance_database(database_url) as connection:
        return len(connection.execute(query, {"name": make_url(database_url).database}).all())
