"""Converts between state vectors and equinoctial orbital elements."""

from dataclasses import dataclass

import numpy as np
from frames import ComplexArray, FloatArray, compute_lengths


@dataclass(frozen=True)
class Elements:
    semi_major_axis: FloatArray  # au
    mean_longitude: FloatArray  # rad, continuous in time
    eccentricity: ComplexArray  # k + ih = e·exp(iϖ)
    inclination: ComplexArray  # q + ip = sin(i/2)·exp(iΩ)


def compute_plane_axes(inclination: ComplexArray) -> tuple[FloatArray, FloatArray]:
    """Returns the x and y axes after the shortest rotation into the inclined plane."""
    q, p = inclination.real, inclination.imag
    cosine = np.sqrt(1 - p**2 - q**2)
    return (
        np.stack([1 - 2 * p**2, 2 * p * q, -2 * p * cosine], axis=-1),
        np.stack([2 * p * q, 1 - 2 * q**2, 2 * q * cosine], axis=-1),
    )


def convert_states_to_elements(states: FloatArray, gravitational_parameter: float) -> Elements:
    """`states` has shape (n, 6), in time order, with over two samples per revolution."""
    position, velocity = states[:, :3], states[:, 3:]
    distance = compute_lengths(position)
    momentum = np.cross(position, velocity)
    normal = momentum / compute_lengths(momentum)
    node_vector = (1j * normal[:, 0] - normal[:, 1]).astype(np.complex128)
    inclination = node_vector / np.sqrt(2 * (1 + normal[:, 2]))

    x_axis, y_axis = compute_plane_axes(inclination)
    complex_axes = x_axis + 1j * y_axis
    apsis_vector = np.cross(velocity, momentum) / gravitational_parameter - position / distance
    eccentricity = np.sum(apsis_vector * complex_axes, axis=1)
    e = np.abs(eccentricity)
    true_anomaly = np.angle(np.sum(position * complex_axes, axis=1) / eccentricity)
    anomaly = np.arctan2(np.sqrt(1 - e**2) * np.sin(true_anomaly), e + np.cos(true_anomaly))

    inverse_axis = 2 / distance - compute_lengths(velocity) ** 2 / gravitational_parameter
    return Elements(
        semi_major_axis=1 / inverse_axis[:, 0],
        mean_longitude=unwrap_angles(np.angle(eccentricity) + anomaly - e * np.sin(anomaly)),
        eccentricity=eccentricity,
        inclination=inclination,
    )


def unwrap_angles(angles_rad: FloatArray) -> FloatArray:
    """Counts whole turns, because numpy.unwrap accumulates 1″ of rounding over 70,000 turns."""
    turn_counts = np.cumsum(np.round(np.diff(angles_rad, prepend=angles_rad[0]) / (2 * np.pi)))
    return angles_rad - 2 * np.pi * turn_counts


def convert_elements_to_positions(elements: Elements) -> FloatArray:
    e = np.abs(elements.eccentricity)
    mean_anomaly = elements.mean_longitude - np.angle(elements.eccentricity)
    anomaly = mean_anomaly.copy()
    for _ in range(5):
        anomaly -= (anomaly - e * np.sin(anomaly) - mean_anomaly) / (1 - e * np.cos(anomaly))
    in_plane = np.cos(anomaly) - e + 1j * np.sqrt(1 - e**2) * np.sin(anomaly)
    in_plane *= elements.semi_major_axis * elements.eccentricity / e
    x_axis, y_axis = compute_plane_axes(elements.inclination)
    positions: FloatArray = in_plane.real[:, None] * x_axis + in_plane.imag[:, None] * y_axis
    return positions
