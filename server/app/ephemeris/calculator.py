"""Rise, set and magnitude from Skyfield and the JPL DE421 kernel, for 0° N 0° E at sea level."""

import datetime
import math
from collections.abc import Callable
from importlib.resources import files
from typing import Any

from skyfield import almanac
from skyfield.api import load, load_file, wgs84
from skyfield.magnitudelib import planetary_magnitude

from app.ephemeris.schemas import Body, Ephemeris

# Skyfield's magnitude of Neptune can be undefined before 2000, and DE421 ends in 2053.
FIRST_DATE = datetime.date(2000, 1, 1)
LAST_DATE = datetime.date(2050, 12, 31)

# DE421 has only the system barycentre for these planets.
GIANT_PLANETS = {Body.JUPITER, Body.SATURN, Body.URANUS, Body.NEPTUNE}

SUN_MAGNITUDE_AT_1_AU = -26.74
FULL_MOON_MAGNITUDE = -12.73
MEAN_MOON_DISTANCE_KM = 384_400


def compute_moon_magnitude(phase_angle_deg: float, distance_km: float) -> float:
    """Empirical lunar phase law, scaled by the inverse square of the distance."""
    phase_term = 0.026 * phase_angle_deg + 4e-9 * phase_angle_deg**4
    return FULL_MOON_MAGNITUDE + phase_term + 5 * math.log10(distance_km / MEAN_MOON_DISTANCE_KM)


class EphemerisCalculator:
    """Reads packaged data only. Not thread-safe: the kernel loads its segments lazily."""

    def __init__(self) -> None:
        self._timescale = load.timescale(builtin=True)
        # get_skyfield_data_path() warns about the age of an Earth orientation file, unused here.
        self._kernel = load_file(str(files("skyfield_data") / "data" / "de421.bsp"))
        self._earth = self._kernel["earth"]
        self._observer = self._earth + wgs84.latlon(0, 0)
        self._targets = {
            body: self._kernel[f"{body} barycenter" if body in GIANT_PLANETS else body.value]
            for body in Body
        }

    def close(self) -> None:
        self._kernel.close()

    def compute_ephemeris(self, body: Body, date: datetime.date) -> Ephemeris:
        return Ephemeris(
            rise_time=self._find_first_event(almanac.find_risings, body, date),
            set_time=self._find_first_event(almanac.find_settings, body, date),
            magnitude=round(self._compute_magnitude(body, date), 2),
        )

    def _create_time(self, date: datetime.date, hour: int) -> Any:
        return self._timescale.utc(date.year, date.month, date.day, hour)

    def _find_first_event(
        self, find_events: Callable[..., Any], body: Body, date: datetime.date
    ) -> datetime.datetime | None:
        # At the equator every body crosses the horizon, so the crossing flags are always true.
        times, _crossing_flags = find_events(
            self._observer,
            self._targets[body],
            self._create_time(date, hour=0),
            self._create_time(date, hour=24),
        )
        return times[0].utc_datetime().replace(microsecond=0) if len(times) else None

    def _compute_magnitude(self, body: Body, date: datetime.date) -> float:
        position = self._earth.at(self._create_time(date, hour=12)).observe(self._targets[body])
        if body is Body.SUN:
            return SUN_MAGNITUDE_AT_1_AU + 5 * math.log10(position.distance().au)
        if body is Body.MOON:
            phase_angle_deg = position.phase_angle(self._targets[Body.SUN]).degrees
            return compute_moon_magnitude(phase_angle_deg, position.distance().km)
        return float(planetary_magnitude(position))
