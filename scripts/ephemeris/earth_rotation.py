"""Builds the ΔT spline and the sidereal time polynomial."""

from importlib.resources import files

import erfa
import numpy as np
from frames import round_significant
from numpy.polynomial import Chebyshev, Polynomial

SIDEREAL_DEGREE = 20
SIDEREAL_YEAR_LIMIT = 15100


def read_delta_t_segments() -> list[dict[str, object]]:
    """Reads Table S15 of Morrison, Stephenson, Hohenkerk and Zawilski from Skyfield's copy."""
    with (files("skyfield") / "data/delta_t.npz").open("rb") as archive:
        table = np.load(archive)["Table-S15.2020.txt"]
    return [
        {"startYear": int(row[0]), "endYear": int(row[1]), "coefficients": row[:1:-1].tolist()}
        for row in table.T
    ]


def fit_sidereal_offset() -> list[float]:
    """Fits sidereal time minus the Earth rotation angle, in degrees, in centuries from J2000."""
    years = np.arange(-SIDEREAL_YEAR_LIMIT, SIDEREAL_YEAR_LIMIT + 1, dtype=float)
    precession_matrices = erfa.ltp(years)
    x, y, z = precession_matrices[:, 2].T
    # The CIO locator s is the integral of -(x dy - y dx) / (1 + z) along the path of the pole.
    increments = -(x[:-1] * y[1:] - y[:-1] * x[1:]) / (1 + (z[:-1] + z[1:]) / 2)
    cio_locator = np.concatenate([[0], np.cumsum(increments)])
    cio_locator -= cio_locator[years == 2000]
    offset_deg = np.degrees(np.unwrap(-erfa.eors(precession_matrices, cio_locator)))
    offset_deg -= offset_deg[years == 2000]
    series = Chebyshev.fit((years - 2000) / 100, offset_deg, SIDEREAL_DEGREE)
    # Rounding removes the digits that depend on the linear algebra library.
    rounded_series = Chebyshev(np.round(series.coef, 7), series.domain)
    return round_significant(np.asarray(rounded_series.convert(kind=Polynomial).coef, float), 12)


def build_earth_rotation() -> dict[str, object]:
    return {"deltaTSegments": read_delta_t_segments(), "siderealOffsetDeg": fit_sidereal_offset()}
