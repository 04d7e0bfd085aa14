from sqlalchemy import URL, Engine, create_engine
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 3


class Base(DeclarativeBase):
    pass


def create_database_engine(database_url: str | URL) -> Engine:
    return create_engine(
        database_url,
        # Every operation is one statement, so BEGIN and COMMIT would only add round trips.
        isolation_level="AUTOCOMMIT",
        # Replaces connections that a database restart has closed.
        pool_pre_ping=True,
        pool_size=10,
        max_overflow=0,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
