"""Rise, set and magnitude from Skyfield and the JPL DE421 kernel, for 0° N 0° E at sea level."""

import datetime
import math
from importlib.resources import files
from itertools import pairwise
from typing import Any, NamedTuple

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

# A body rises when its upper limb, raised by the standard refraction, reaches the horizon.
HORIZON_REFRACTION_RAD = math.radians(34 / 60)
SUN_ANGULAR_RADIUS_RAD = math.radians(16 / 60)
MOON_RADIUS_KM = 1737.4

# A search narrows the day to 2 hours, then to 10 minutes, and interpolates: at the equator,
# altitude is nearly linear in time at the horizon. Rise and set take three vectorized evaluations
# in total, where Skyfield's almanac functions take ten.
SUBINTERVAL_COUNT = 12


class AltitudeSample(NamedTuple):
    jd_tt: float
    altitude_rad: float


def compute_moon_magnitude(phase_angle_deg: float, distance_km: float) -> float:
    """Empirical lunar phase law, scaled by the inverse square of the distance."""
    phase_term = 0.026 * phase_angle_deg + 4e-9 * phase_angle_deg**4
    return FULL_MOON_MAGNITUDE + phase_term + 5 * math.log10(distance_km / MEAN_MOON_DISTANCE_KM)


def find_crossing_interval(
    samples: list[AltitudeSample], *, is_rising: bool
) -> tuple[AltitudeSample, AltitudeSample] | None:
    """Returns the first consecutive `samples` between which the body rises or sets."""
    for start, end in pairwise(samples):
        if (start.altitude_rad > 0) != is_rising and (end.altitude_rad > 0) == is_rising:
            return start, end
    return None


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
        day_samples = self._sample_altitudes(
            body, self._create_time(date, hour=0).tt, self._create_time(date, hour=24).tt
        )
        return Ephemeris(
            rise_time=self._find_first_event(body, day_samples, is_rising=True),
            set_time=self._find_first_event(body, day_samples, is_rising=False),
            magnitude=round(self._compute_magnitude(body, date), 2),
        )

    def _create_time(self, date: datetime.date, hour: int) -> Any:
        return self._timescale.utc(date.year, date.month, date.day, hour)

    def _sample_altitudes(
        self, body: Body, start_jd_tt: float, end_jd_tt: float
    ) -> list[AltitudeSample]:
        """Altitudes of the upper limb, with the refraction that applies at the horizon."""
        times = self._timescale.linspace(
            self._timescale.tt_jd(start_jd_tt),
            self._timescale.tt_jd(end_jd_tt),
            SUBINTERVAL_COUNT + 1,
        )
        position = self._observer.at(times).observe(self._targets[body]).apparent(deflectors=())
        altitude, _azimuth, distance = position.altaz()
        radii_rad = {Body.SUN: SUN_ANGULAR_RADIUS_RAD, Body.MOON: MOON_RADIUS_KM / distance.km}
        altitudes_rad = altitude.radians + radii_rad.get(body, 0) + HORIZON_REFRACTION_RAD
        return list(map(AltitudeSample, times.tt, altitudes_rad))

    def _find_first_event(
        self, body: Body, day_samples: list[AltitudeSample], *, is_rising: bool
    ) -> datetime.datetime | None:
        interval = find_crossing_interval(day_samples, is_rising=is_rising)
        if interval is None:
            return None
        samples = self._sample_altitudes(body, interval[0].jd_tt, interval[1].jd_tt)
        # Rounding can hide a crossing that lies exactly on a bound of `interval`.
        start, end = find_crossing_interval(samples, is_rising=is_rising) or interval
        fraction = start.altitude_rad / (start.altitude_rad - end.altitude_rad)
        jd_tt = start.jd_tt + fraction * (end.jd_tt - start.jd_tt)
        event_time: datetime.datetime = self._timescale.tt_jd(jd_tt).utc_datetime()
        return event_time.replace(microsecond=0)

    def _compute_magnitude(self, body: Body, date: datetime.date) -> float:
        position = self._earth.at(self._create_time(date, hour=12)).observe(self._targets[body])
        if body is Body.SUN:
            return SUN_MAGNITUDE_AT_1_AU + 5 * math.log10(position.distance().au)
        if body is Body.MOON:
            phase_angle_deg = position.phase_angle(self._targets[Body.SUN]).degrees
            return compute_moon_magnitude(phase_angle_deg, position.distance().km)
        return float(planetary_magnitude(position))
