from alembic import context
from sqlalchemy import NullPool, create_engine

from app.core.config import Settings
from app.ephemeris.table import EphemerisRow

database_url = context.config.attributes.get("database_url") or Settings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=EphemerisRow.metadata)
    with context.begin_transaction():
        context.run_migrations()
