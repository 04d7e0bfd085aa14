"""Refits the secular parts of a truncated ELP/MPP02 lunar theory to DE441."""

from dataclasses import dataclass
from itertools import product

import erfa
import numpy as np
from elements import compute_plane_axes
from frames import (
    ARCSEC_TO_RAD,
    END_JD,
    EQUATORIAL_TO_ECLIPTIC,
    J2000_JD,
    LIGHT_SPEED_AU_PER_DAY,
    START_JD,
    FloatArray,
    compute_direction_errors,
    compute_lengths,
    parse_positions,
    read_input_rows,
    round_significant,
)
from gauss_newton import solve_least_squares
from numpy.polynomial.polynomial import polyadd, polyfit, polyval
from scipy.interpolate import CubicSpline

# Power series in Julian centuries from J2000, by name.
Polynomials = dict[str, FloatArray]

COORDINATES = ("longitude", "latitude", "distance")
MEAN_LONGITUDE = [3.8103440908308803, 8399.68473007193, -3.318952e-5, 3.110249e-8, -2.032824e-10]

# Each polynomial starts as the phase of the ELP term that has this rate, in rad per century.
# They are the Delaunay arguments D, l′, l and F.
PHASE_RATES = {
    "elongation": 7771.3771,
    "solarAnomaly": 628.3020,
    "lunarAnomaly": 8328.6914,
    "latitudeArgument": 8433.4662,
}
RATE_TOLERANCE = 1e-3

FITTED_DEGREES = {
    "meanLongitude": range(0, 7),
    "elongation": range(2, 7),
    "solarAnomaly": range(2, 7),
    "lunarAnomaly": range(2, 7),
    "latitudeArgument": range(2, 7),
    "eccentricityFactor": range(1, 4),
    "eclipticP": range(1, 7),
    "eclipticQ": range(1, 7),
}
TIME_SCALE_CENTURIES = 150


@dataclass(frozen=True)
class Series:
    """Sine terms, with amplitudes in arcseconds or kilometres."""

    solar_terms: list[list[float]]  # amplitude, phase, multipliers of D, l′, l and F
    other_terms: list[tuple[float, list[float]]]  # amplitude, phase polynomial


def read_theory() -> tuple[Polynomials, dict[str, Series]]:
    """Reads the ELP terms and recovers their Delaunay multipliers from their rates."""
    rows = read_input_rows("elp_terms.csv")
    phases = np.array([[float(row[f"phase_{degree}"]) for degree in range(5)] for row in rows])
    polynomials = {
        name: phases[np.argmin(np.abs(phases[:, 1] - rate))] for name, rate in PHASE_RATES.items()
    }
    arguments = np.array(list(polynomials.values()))
    multipliers = np.array(list(product(range(-6, 7), repeat=4)))

    series = {coordinate: Series([], []) for coordinate in COORDINATES}
    for row, phase in zip(rows, phases, strict=True):
        amplitude = round(float(row["amplitude"]), 2)
        differences = phase - multipliers @ arguments
        index = np.argmin(np.abs(differences[:, 1]))
        if abs(differences[index, 1]) < RATE_TOLERANCE:
            offset_rad = round(differences[index, 0] % (2 * np.pi), 5)
            term = [amplitude, offset_rad, *multipliers[index].tolist()]
            series[row["coordinate"]].solar_terms.append(term)
        else:
            series[row["coordinate"]].other_terms.append((amplitude, round_significant(phase, 8)))

    polynomials |= {
        "meanLongitude": np.array(MEAN_LONGITUDE),
        "eccentricityFactor": np.ones(1),
        "eclipticP": np.zeros(1),
        "eclipticQ": np.zeros(1),
    }
    return polynomials, series


def sum_series(series: Series, values: Polynomials, centuries: FloatArray) -> FloatArray:
    terms = np.array(series.solar_terms)
    phases = terms[:, 1:2] + terms[:, 2:] @ np.array([values[name] for name in PHASE_RATES])
    # A term in n·l′ scales with the nth power of the eccentricity of Earth's orbit.
    factors = values["eccentricityFactor"] ** np.abs(terms[:, 3:4])
    total: FloatArray = terms[:, 0] @ (factors * np.sin(phases))
    for amplitude, phase in series.other_terms:
        total += amplitude * np.sin(polyval(centuries, phase))
    return total


def compute_directions(
    polynomials: Polynomials, series: dict[str, Series], centuries: FloatArray
) -> FloatArray:
    """Returns geocentric J2000 ecliptic directions."""
    values: Polynomials = {
        name: polyval(centuries, polynomial).astype(np.float64)
        for name, polynomial in polynomials.items()
    }
    longitude, latitude = (
        sum_series(series[coordinate], values, centuries) * ARCSEC_TO_RAD
        for coordinate in ("longitude", "latitude")
    )
    x_axis, y_axis = compute_plane_axes(values["eclipticQ"] + 1j * values["eclipticP"])
    axes = np.stack([x_axis, y_axis, np.cross(x_axis, y_axis)], axis=1)
    directions: FloatArray = erfa.trxp(
        axes, erfa.s2c(values["meanLongitude"] + longitude, latitude)
    )
    return directions


def apply_corrections(polynomials: Polynomials, parameters: FloatArray) -> Polynomials:
    remaining = iter(parameters)
    corrected = {}
    for name, degrees in FITTED_DEGREES.items():
        correction = [next(remaining) / TIME_SCALE_CENTURIES**degree for degree in degrees]
        corrected[name] = polyadd(polynomials[name], [0] * degrees.start + correction)
    return corrected


def fit_longitudes_of_date(polynomials: Polynomials) -> Polynomials:
    """Refers the mean node and the mean Sun to the moving equinox; ELP's origin is fixed."""
    centuries = (np.linspace(START_JD, END_JD, 500) - J2000_JD) / 36525
    equinox = erfa.ltp(2000 + 100 * centuries)[:, 0] @ EQUATORIAL_TO_ECLIPTIC.T
    p, q = (polyval(centuries, polynomials[name]) for name in ("eclipticP", "eclipticQ"))
    x_axis, y_axis = compute_plane_axes(q + 1j * p)
    precession_rad = -np.unwrap(np.angle(np.sum(equinox * (x_axis + 1j * y_axis), axis=1)))
    precession = round_significant(polyfit(centuries, precession_rad, 6), 7)
    moon_longitude = polynomials["meanLongitude"] + np.array(precession)
    return {
        "nodeLongitudeOfDate": moon_longitude - polynomials["latitudeArgument"],
        "sunLongitudeOfDate": moon_longitude - polynomials["elongation"],
    }


def build_moon_series(sample_jd: FloatArray, earth_velocities: FloatArray) -> dict[str, object]:
    """`earth_velocities` are in au/day; they turn astrometric rows into apparent directions."""
    jd_tt, astrometric = parse_positions(read_input_rows("moon.csv"))
    light_time_days = compute_lengths(astrometric) / LIGHT_SPEED_AU_PER_DAY
    expected = astrometric + CubicSpline(sample_jd, earth_velocities)(jd_tt) * light_time_days
    centuries = (jd_tt - J2000_JD) / 36525
    initial_polynomials, series = read_theory()

    def compute_residuals(parameters: FloatArray) -> FloatArray:
        corrected = apply_corrections(initial_polynomials, parameters)
        actual = compute_directions(corrected, series, centuries)
        return compute_direction_errors(actual, expected).ravel()

    parameter_count = sum(len(degrees) for degrees in FITTED_DEGREES.values())
    solution = solve_least_squares(compute_residuals, parameter_count)
    polynomials = apply_corrections(initial_polynomials, solution)
    polynomials |= fit_longitudes_of_date(polynomials)
    return {
        "polynomials": {name: round_significant(value, 14) for name, value in polynomials.items()},
        **{
            coordinate: {"solarTerms": terms.solar_terms, "otherTerms": terms.other_terms}
            for coordinate, terms in series.items()
        },
    }
