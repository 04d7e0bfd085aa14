import pytest
from fastapi.testclient import TestClient

from tests.support.api import get_ephemeris


def test_response_has_contract_fields(client: TestClient) -> None:
    assert get_ephemeris(client).json().keys() == {"riseISO", "setISO", "mag"}


def test_absent_event_is_null(client: TestClient) -> None:
    assert get_ephemeris(client, "moon", "2008-09-22").json()["riseISO"] is None


def test_cached_response_is_identical_in_any_session_time_zone(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setenv("PGTZ", "Asia/Kathmandu")
    computed = get_ephemeris(client).json()
    assert get_ephemeris(client).json() == computed


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("body", "pluto"),
        ("date", "01/06/2024"),
        ("date", "2024-02-30"),
        ("date", "1717200000"),
        ("date", "1999-12-31"),
        ("date", "2051-01-01"),
    ],
)
def test_invalid_parameter_is_named(client: TestClient, parameter: str, value: str) -> None:
    response = get_ephemeris(client, **{parameter: value})
    assert response.status_code == 422
    [error] = response.json()["detail"]
    assert (error["loc"], error["input"]) == (["query", parameter], value)


def test_range_error_states_supported_range(client: TestClient) -> None:
    [error] = get_ephemeris(client, date="1054-07-04").json()["detail"]
    assert "date must be in [2000-01-01, 2050-12-31], got 1054-07-04" in error["msg"]
