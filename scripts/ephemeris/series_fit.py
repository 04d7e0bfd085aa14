"""Approximates a sampled function by a sum of exp(iωt) terms with Chebyshev amplitudes."""

from dataclasses import dataclass

import numpy as np
from frames import ComplexArray, FloatArray
from numpy.polynomial.chebyshev import chebval, chebvander
from scipy.fft import fft, fftfreq, next_fast_len

AMPLITUDE_DEGREE = 5
SOLVER_SAMPLE_COUNT = 24000
TERMS_PER_JOINT_SOLUTION = 12
PRESENT_WEIGHT = 10
PRESENT_DECAY_TIME = 0.1  # normalized time; 870 years
# Keeps terms of nearly equal frequency from taking large amplitudes that cancel.
RIDGE_WEIGHT = 1e-11


@dataclass
class Term:
    frequency: float  # rad per unit of normalized time; 0 for the secular part
    coefficients: ComplexArray


def evaluate_terms(terms: list[Term], time: FloatArray, is_real: bool) -> ComplexArray:
    total = np.zeros(len(time), dtype=np.complex128)
    for term in terms:
        total += chebval(time, term.coefficients) * np.exp(1j * term.frequency * time)
    return total.real.astype(np.complex128) if is_real else total


def find_peak_frequency(time: FloatArray, residual: ComplexArray) -> float:
    """Locates the highest peak of the Hann-windowed spectrum by parabolic interpolation."""
    size = next_fast_len(len(time))
    spectrum = np.abs(fft(residual * np.hanning(len(time)), size))
    peak_index = int(np.argmax(spectrum))
    left, centre, right = np.log(spectrum.take(peak_index + np.arange(-1, 2), mode="wrap"))
    frequencies = 2 * np.pi * fftfreq(size, (time[-1] - time[0]) / (len(time) - 1))
    bin_offset = (left - right) / (2 * (left - 2 * centre + right))
    return round(float(frequencies[peak_index] + bin_offset * frequencies[1]), 1)


def solve_amplitudes(
    terms: list[Term], time: FloatArray, values: ComplexArray, is_real: bool, minimum_rms: float = 0
) -> list[Term]:
    """Fits all coefficients by least squares, then drops those worth less than `minimum_rms`."""
    columns = np.hstack(
        [
            chebvander(time, len(term.coefficients) - 1)
            * np.exp(1j * term.frequency * time)[:, None]
            for term in terms
        ]
    )
    # Unknowns 2n and 2n + 1 are the real and imaginary parts of coefficient n.
    design = np.stack([columns, 1j * columns], axis=-1).reshape(len(time), -1)
    design = np.ascontiguousarray(design.real) if is_real else np.vstack([design.real, design.imag])
    targets = values.real if is_real else np.concatenate([values.real, values.imag])
    normal_matrix = design.T @ design / len(time) + RIDGE_WEIGHT * np.eye(design.shape[1])
    solution = np.linalg.solve(normal_matrix, design.T @ targets / len(time))
    covariance = np.linalg.inv(normal_matrix)

    counts = np.array([len(term.coefficients) for term in terms])
    starts = np.cumsum(counts) - counts
    while True:
        # Backward elimination, among the highest-degree coefficient of each term.
        candidates = np.flatnonzero(counts)
        pairs = 2 * (starts + counts - 1)[candidates, None] + np.arange(2)
        weights = np.linalg.inv(covariance[pairs[:, :, None], pairs[:, None, :]])
        costs = np.einsum("ni,nij,nj->n", solution[pairs], weights, solution[pairs])
        cheapest = np.argmin(costs)
        if costs[cheapest] >= minimum_rms**2 or minimum_rms == 0:
            break
        pair = pairs[cheapest]
        gain = covariance[:, pair] @ weights[cheapest]
        solution -= gain @ solution[pair]
        covariance -= gain @ covariance[pair]
        counts[candidates[cheapest]] -= 1

    coefficients = solution[0::2] + 1j * solution[1::2]
    return [
        Term(term.frequency, coefficients[start : start + count])
        for term, start, count in zip(terms, starts, counts, strict=True)
        if count > 0
    ]


def fit_series(
    time: FloatArray, samples: FloatArray | ComplexArray, secular_degree: int, minimum_rms: float
) -> list[Term]:
    """Fits evenly spaced `samples`. A real function is the real part of the returned sum."""
    is_real = not np.iscomplexobj(samples)
    values = samples.astype(np.complex128)
    # A random subset cannot alias one frequency onto another, as a regular stride would. It is
    # densest around the present, where most use is and an unweighted fit has its largest error.
    density = 1 + PRESENT_WEIGHT * np.exp((time - 1) / PRESENT_DECAY_TIME)
    generator = np.random.default_rng(0)
    subset = generator.choice(len(time), SOLVER_SAMPLE_COUNT, p=density / density.sum())

    def fit_terms(terms: list[Term], targets: ComplexArray, threshold: float = 0) -> list[Term]:
        return solve_amplitudes(terms, time[subset], targets[subset], is_real, threshold)

    terms = [Term(0, np.zeros(secular_degree + 1, dtype=np.complex128))]
    while True:
        terms = fit_terms(terms, values)
        residual = values - evaluate_terms(terms, time, is_real)
        previous_term_count = len(terms)
        for _ in range(TERMS_PER_JOINT_SOLUTION):
            amplitude = np.zeros(AMPLITUDE_DEGREE + 1, dtype=np.complex128)
            candidate = fit_terms([Term(find_peak_frequency(time, residual), amplitude)], residual)
            contribution = evaluate_terms(candidate, time, is_real)
            if np.std(contribution) < minimum_rms:
                break
            terms += candidate
            residual -= contribution
        if len(terms) == previous_term_count:
            return fit_terms(fit_terms(terms, values, minimum_rms), values)
