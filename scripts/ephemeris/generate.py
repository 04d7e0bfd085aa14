"""Writes the coefficient files of src/astronomy/generated. See docs/accuracy.md."""

import json
from pathlib import Path

from earth_rotation import build_earth_rotation
from integration import EARTH_INDEX, integrate_planets
from moon import build_moon_series
from planets import build_planet_series, compute_elements, tune_longitudes

OUTPUT_DIRECTORY = Path(__file__).resolve().parents[2] / "src/astronomy/generated"


def write_output(file_name: str, content: dict[str, object]) -> None:
    text = json.dumps(content, separators=(",", ":")) + "\n"
    (OUTPUT_DIRECTORY / file_name).write_text(text)
    print(f"{file_name}: {len(text)} bytes")


def generate_coefficients() -> None:
    write_output("earthRotation.json", build_earth_rotation())
    sample_jd, states = integrate_planets()
    write_output("moonSeries.json", build_moon_series(sample_jd, states[:, EARTH_INDEX, 3:]))
    elements = tune_longitudes(sample_jd, compute_elements(states))
    write_output("planetSeries.json", build_planet_series(sample_jd, elements))


if __name__ == "__main__":
    generate_coefficients()
