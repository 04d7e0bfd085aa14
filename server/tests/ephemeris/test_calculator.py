"""Compares with Astronomy Engine; scripts/server/generateReference.js writes reference.csv."""

import csv
import datetime
from collections.abc import Iterator
from contextlib import closing
from pathlib import Path

import pytest

from app.ephemeris.calculator import EphemerisCalculator
from app.ephemeris.schemas import Body, Ephemeris

REFERENCE_ROWS = list(
    csv.DictReader(Path(__file__).with_name("reference.csv").read_text().splitlines())
)
# The reference treats UTC as UT1 and predicts a different ΔT, which matters most for the Moon.
TIME_TOLERANCE = datetime.timedelta(seconds=10)
# The two libraries use different published photometric models.
MAGNITUDE_TOLERANCE = 0.4

Comparison = tuple[Ephemeris, dict[str, str]]


@pytest.fixture(scope="module")
def calculator() -> Iterator[EphemerisCalculator]:
    with closing(EphemerisCalculator()) as calculator:
        yield calculator


@pytest.fixture(scope="module", params=list(Body))
def comparisons(
    request: pytest.FixtureRequest, calculator: EphemerisCalculator
) -> list[Comparison]:
    rows = [row for row in REFERENCE_ROWS if row["body"] == request.param]
    assert rows
    return [
        (calculator.compute_ephemeris(request.param, datetime.date.fromisoformat(row["date"])), row)
        for row in rows
    ]


@pytest.mark.parametrize("field", ["rise_time", "set_time"])
def test_event_time_matches_reference(comparisons: list[Comparison], field: str) -> None:
    for ephemeris, row in comparisons:
        actual = getattr(ephemeris, field)
        if row[field]:
            assert abs(actual - datetime.datetime.fromisoformat(row[field])) < TIME_TOLERANCE, row
        else:
            assert actual is None, row


def test_magnitude_matches_reference(comparisons: list[Comparison]) -> None:
    for ephemeris, row in comparisons:
        expected = float(row["magnitude"])
        assert ephemeris.magnitude == pytest.approx(expected, abs=MAGNITUDE_TOLERANCE), row
