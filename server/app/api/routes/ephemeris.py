import datetime
from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import BeforeValidator

from app.api.deps import EphemerisCacheDependency
from app.api.errors import UNAVAILABLE_RESPONSES
from app.ephemeris.calculator import FIRST_DATE, LAST_DATE
from app.ephemeris.schemas import Body, Ephemeris

router = APIRouter()


def parse_date(text: str) -> datetime.date:
    # Pydantic's date parser would also accept a Unix timestamp.
    date = datetime.date.fromisoformat(text)
    if not FIRST_DATE <= date <= LAST_DATE:
        raise ValueError(f"date must be in [{FIRST_DATE}, {LAST_DATE}], got {date}")
    return date


DateParameter = Annotated[
    datetime.date,
    Query(description=f"UTC day from {FIRST_DATE} to {LAST_DATE}"),
    BeforeValidator(parse_date),
]


@router.get("/ephemeris", responses=UNAVAILABLE_RESPONSES)
async def get_ephemeris(
    body: Body, date: DateParameter, cache: EphemerisCacheDependency
) -> Ephemeris:
    """First rise and set of the UTC day at 0° N 0° E, sea level, and the magnitude at 12:00 UTC."""
    return await cache.get_ephemeris(body, date)
