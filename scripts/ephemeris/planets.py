"""Tunes the integrated planetary orbits to DE441 and fits series to their elements."""

from dataclasses import astuple, dataclass, replace

import numpy as np
from elements import Elements, convert_elements_to_positions, convert_states_to_elements
from frames import (
    ARCSEC_TO_RAD,
    END_JD,
    LIGHT_SPEED_AU_PER_DAY,
    START_JD,
    FloatArray,
    compute_direction_errors,
    compute_lengths,
    normalize_time,
    parse_positions,
    read_input_rows,
)
from gauss_newton import solve_least_squares
from integration import EARTH_MOON_MASS_RATIO, GRAVITATIONAL_PARAMETERS, INITIAL_JD
from numpy.polynomial.polynomial import polyfit, polyval
from series_fit import Term, fit_series

JUPITER_INDEX = 5
COEFFICIENT_UNIT = 1e-7
TUNING_DEGREE = 3


@dataclass(frozen=True)
class Planet:
    name: str
    secular_degree: int
    sample_stride: int
    # A coefficient is kept if it removes this much heliocentric RMS error. The limits are lowest
    # where a close approach to Earth magnifies the error.
    angle_limit_arcsec: float
    radius_limit_au: float


# "earth" is the Earth-Moon barycentre.
PLANETS = [
    Planet("mercury", 10, 1, 1.2, 2e-6),
    Planet("venus", 10, 2, 0.5, 2e-6),
    Planet("earth", 10, 2, 0.35, 2e-6),
    Planet("mars", 10, 4, 0.5, 5e-6),
    Planet("jupiter", 10, 16, 1.2, 1.2e-4),
    Planet("saturn", 10, 16, 1.2, 5e-4),
    Planet("uranus", 40, 16, 1.8, 3e-3),
    Planet("neptune", 40, 16, 1.8, 7e-3),
]


def compute_elements(states: FloatArray) -> dict[str, Elements]:
    """Returns heliocentric elements up to Mars, and Jacobi elements from Jupiter on."""
    elements = {}
    for index, planet in enumerate(PLANETS, start=1):
        masses = GRAVITATIONAL_PARAMETERS[: index if index >= JUPITER_INDEX else 1]
        centre = np.average(states[:, : len(masses)], axis=1, weights=masses)
        elements[planet.name] = convert_states_to_elements(
            states[:, index] - centre, masses.sum() + GRAVITATIONAL_PARAMETERS[index]
        )
    return elements


def compute_mass_fraction(index: int) -> float:
    """Returns the planet's share of the barycentre about which the next planet orbits."""
    if index < JUPITER_INDEX:
        return 0
    return float(GRAVITATIONAL_PARAMETERS[index] / GRAVITATIONAL_PARAMETERS[: index + 1].sum())


def shift_longitude(elements: Elements, jd_tt: FloatArray, drift_rad: FloatArray) -> Elements:
    """Adds a polynomial, without constant term, in the time since the initial state."""
    shift_rad = polyval((jd_tt - INITIAL_JD) / (END_JD - START_JD), [0, *drift_rad])
    return replace(elements, mean_longitude=elements.mean_longitude + shift_rad)


def tune_longitudes(sample_jd: FloatArray, elements: dict[str, Elements]) -> dict[str, Elements]:
    """Absorbs what the integration omits (asteroids, most of relativity) into mean longitudes."""
    rows = read_input_rows("positions.csv")
    expected = {}
    for body in dict.fromkeys(row["body"] for row in rows):
        jd_tt, expected[body] = parse_positions([row for row in rows if row["body"] == body])
    earth_offset = -expected.pop("moon") / (1 + EARTH_MOON_MASS_RATIO)
    columns = {name: astuple(planet_elements) for name, planet_elements in elements.items()}

    def compute_position(body: str, jd: FloatArray, drifts_rad: FloatArray) -> FloatArray:
        centre = np.zeros((len(jd), 3))
        for index, planet in enumerate(PLANETS, start=1):
            sampled = Elements(*(np.interp(jd, sample_jd, row) for row in columns[planet.name]))
            shifted = shift_longitude(sampled, jd, drifts_rad[index - 1])
            position = convert_elements_to_positions(shifted)
            if planet.name == body:
                return centre + position
            centre += compute_mass_fraction(index) * position
        return np.zeros_like(centre)

    def compute_residuals(parameters: FloatArray) -> FloatArray:
        drifts_rad = parameters.reshape(len(PLANETS), TUNING_DEGREE)
        earth = compute_position("earth", jd_tt, drifts_rad) + earth_offset
        residuals = []
        for body, vectors in expected.items():
            emission_jd = jd_tt - compute_lengths(vectors)[:, 0] / LIGHT_SPEED_AU_PER_DAY
            actual = compute_position(body, emission_jd, drifts_rad) - earth
            residuals.append(compute_direction_errors(actual, vectors))
        return np.ravel(residuals)

    solution = solve_least_squares(compute_residuals, len(PLANETS) * TUNING_DEGREE)
    drifts_rad = solution.reshape(len(PLANETS), TUNING_DEGREE)
    return {
        name: shift_longitude(planet_elements, sample_jd, drift_rad)
        for (name, planet_elements), drift_rad in zip(elements.items(), drifts_rad, strict=True)
    }


def serialize_terms(terms: list[Term]) -> list[list[float]]:
    """Returns [frequency, real 0, imaginary 0, real 1, …] per term, in COEFFICIENT_UNIT."""
    return [
        [term.frequency, *(round(x / COEFFICIENT_UNIT) for x in term.coefficients.view(np.float64))]
        for term in terms
    ]


def fit_planet(planet: Planet, sample_jd: FloatArray, elements: Elements) -> dict[str, object]:
    time = normalize_time(sample_jd)[:: planet.sample_stride]
    axis, longitude, eccentricity, inclination = (
        column[:: planet.sample_stride] for column in astuple(elements)
    )
    linear_longitude = np.round(polyfit(time, longitude, 1), 3)
    limit_rad = planet.angle_limit_arcsec * ARCSEC_TO_RAD
    # An error in eccentricity or inclination moves the planet by √2 times as much, in RMS.
    targets = {
        "semiMajorAxis": (axis, planet.radius_limit_au),
        "meanLongitude": (longitude - polyval(time, linear_longitude), limit_rad),
        "eccentricity": (eccentricity, limit_rad / np.sqrt(2)),
        "inclination": (inclination, limit_rad / np.sqrt(2)),
    }
    series = {
        name: serialize_terms(fit_series(time, samples, planet.secular_degree, limit))
        for name, (samples, limit) in targets.items()
    }
    print(f"{planet.name}: {sum(len(terms) for terms in series.values())} terms")
    return {"linearLongitude": linear_longitude.tolist(), **series}


def build_planet_series(sample_jd: FloatArray, elements: dict[str, Elements]) -> dict[str, object]:
    planets = {
        planet.name: {
            "massFraction": round(compute_mass_fraction(index), 10),
            **fit_planet(planet, sample_jd, elements[planet.name]),
        }
        for index, planet in enumerate(PLANETS, start=1)
    }
    return {"startJd": START_JD, "endJd": END_JD, "unit": COEFFICIENT_UNIT, "planets": planets}
