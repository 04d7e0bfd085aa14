"""Integrates the Sun and the planetary barycentres from a JPL DE441 state."""

from importlib.resources import files

import numpy as np
import rebound
import reboundx
from frames import (
    AU_KM,
    END_JD,
    EQUATORIAL_TO_ECLIPTIC,
    LIGHT_SPEED_AU_PER_DAY,
    START_JD,
    FloatArray,
)
from jplephem.spk import SPK

INITIAL_JD = 2440430.5
SAMPLE_INTERVAL_DAYS = 8
STEPS_PER_SAMPLE = 2
EARTH_INDEX = 3
EARTH_MOON_MASS_RATIO = 81.30056

# DE440 values in au³/day²: the Sun, then the barycentres of Mercury to Pluto.
GRAVITATIONAL_PARAMETERS = np.array(
    [
        2.9591220828411956e-4,
        4.9125001948893182e-11,
        7.2434523326441187e-10,
        8.9970113929473466e-10,
        9.5495488297258119e-11,
        2.8253458252257917e-7,
        8.4597059933762903e-8,
        1.2920265649682399e-8,
        1.5243573478851939e-8,
        2.1750964648933581e-12,
    ]
)

# Averaged over a month, the Earth-Moon pair attracts the Sun 1 + Q/r² times as much as a point
# mass. The last two factors are the lunar distance squared and a correction for the orbit's shape.
EARTH_MOON_QUADRUPOLE_AU2 = (
    0.75 * EARTH_MOON_MASS_RATIO / (EARTH_MOON_MASS_RATIO + 1) ** 2 * 0.0025696**2 * 0.9473
)


def read_initial_states() -> FloatArray:
    """Returns barycentric J2000 ecliptic states in au and au/day, with shape (10, 6)."""
    with SPK.open(str(files("skyfield") / "tests/data/de441-1969.bsp")) as kernel:
        states_km = {
            segment.target: segment.compute_and_differentiate(INITIAL_JD)
            for segment in kernel.segments
            if segment.center == 0 and segment.start_jd <= INITIAL_JD <= segment.end_jd
        }
    states = np.array([states_km[target] for target in (10, *range(1, 10))]) / AU_KM
    return np.reshape(states @ EQUATORIAL_TO_ECLIPTIC.T, (10, 6))


def integrate_until(end_jd: float) -> tuple[FloatArray, FloatArray]:
    """Returns the sample times from INITIAL_JD to `end_jd`, and states of shape (n, 10, 6)."""
    simulation = rebound.Simulation()
    for mass, state in zip(GRAVITATIONAL_PARAMETERS, read_initial_states(), strict=True):
        x, y, z, vx, vy, vz = state
        simulation.add(m=mass, x=x, y=y, z=z, vx=vx, vy=vy, vz=vz)
    interval_days = np.copysign(SAMPLE_INTERVAL_DAYS, end_jd - INITIAL_JD)
    simulation.integrator = "saba"
    simulation.dt = interval_days / STEPS_PER_SAMPLE

    extras = reboundx.Extras(simulation)
    relativity = extras.load_force("gr_potential")
    relativity.params["c"] = LIGHT_SPEED_AU_PER_DAY
    extras.add_force(relativity)
    extras.add_force(extras.load_force("central_force"))
    earth = simulation.particles[EARTH_INDEX]
    earth.params["Acentral"] = -earth.m * EARTH_MOON_QUADRUPOLE_AU2
    earth.params["gammacentral"] = -4

    jd_tt = np.arange(INITIAL_JD, end_jd, interval_days, dtype=np.float64)
    states = np.empty((len(jd_tt), 10, 6))
    for sample in states:
        simulation.serialize_particle_data(xyzvxvyvz=sample)
        simulation.steps(STEPS_PER_SAMPLE)
    return jd_tt, states


def integrate_planets() -> tuple[FloatArray, FloatArray]:
    """Returns ascending sample times over the fitted interval, and the states at those times."""
    past_jd, past_states = integrate_until(START_JD)
    future_jd, future_states = integrate_until(END_JD)
    return (
        np.concatenate([past_jd[:0:-1], future_jd]),
        np.concatenate([past_states[:0:-1], future_states]),
    )
