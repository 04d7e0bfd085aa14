"""Fits small angular corrections to reference directions."""

from collections.abc import Callable

import numpy as np
from frames import FloatArray, compute_lengths
from scipy.optimize import approx_fprime

ITERATION_COUNT = 5
# Longitudes reach 1e6 rad, so the default finite-difference step is lost in their rounding.
DERIVATIVE_STEP = 1e-5


def solve_least_squares(
    compute_residuals: Callable[[FloatArray], FloatArray], parameter_count: int
) -> FloatArray:
    """Starts from zero. `compute_residuals` returns flattened direction errors in arcseconds."""
    parameters = np.zeros(parameter_count)
    for _ in range(ITERATION_COUNT):
        jacobian = approx_fprime(parameters, compute_residuals, DERIVATIVE_STEP)
        parameters -= np.linalg.lstsq(jacobian, compute_residuals(parameters))[0]
    # Rounding removes the digits that depend on the linear algebra library.
    parameters = np.round(parameters, 6)
    errors_arcsec = compute_lengths(compute_residuals(parameters).reshape(-1, 3))
    print(f"{len(errors_arcsec)} directions fitted, maximum error {errors_arcsec.max():.1f}″")
    return parameters
