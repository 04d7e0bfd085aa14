import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, Field, FiniteFloat

# PostgreSQL returns a timestamp in the time zone of the session.
UtcDatetime = Annotated[AwareDatetime, AfterValidator(lambda value: value.astimezone(datetime.UTC))]


class Body(StrEnum):
    SUN = "sun"
    MOON = "moon"
    MERCURY = "mercury"
    VENUS = "venus"
    MARS = "mars"
    JUPITER = "jupiter"
    SATURN = "saturn"
    URANUS = "uranus"
    NEPTUNE = "neptune"


class Ephemeris(BaseModel):
    """An event that does not occur on the requested day is null."""

    rise_time: UtcDatetime | None = Field(serialization_alias="riseISO")
    set_time: UtcDatetime | None = Field(serialization_alias="setISO")
    magnitude: FiniteFloat = Field(serialization_alias="mag")
