"""Create the ephemeris cache."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "ephemeris_cache",
        sa.Column("body", sa.String(16), primary_key=True),
        sa.Column("date", sa.Date(), primary_key=True),
        sa.Column("rise_time", sa.DateTime(timezone=True)),
        sa.Column("set_time", sa.DateTime(timezone=True)),
        sa.Column("magnitude", sa.Double(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("ephemeris_cache")
