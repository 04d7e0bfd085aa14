import datetime

from sqlalchemy import DateTime, String
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base


class EphemerisRow(Base):
    """The supported bodies and dates bound the table at about 168,000 rows."""

    __tablename__ = "ephemeris_cache"

    body: Mapped[str] = mapped_column(String(16), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    rise_time: Mapped[datetime.datetime | None] = mapped_column(DateTime(timezone=True))
    set_time: Mapped[datetime.datetime | None] = mapped_column(DateTime(timezone=True))
    magnitude: Mapped[float]
