import datetime
import threading
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

from sqlalchemy import Engine

from app.ephemeris.cache import EphemerisCache
from app.ephemeris.schemas import Body, Ephemeris

DATE = datetime.date(2024, 6, 1)
EPHEMERIS = Ephemeris(
    rise_time=datetime.datetime(2024, 6, 1, 6, tzinfo=datetime.UTC), set_time=None, magnitude=-3.9
)


def test_row_outlives_cache_instance(engine: Engine) -> None:
    EphemerisCache(engine, Mock(return_value=EPHEMERIS)).get_ephemeris(Body.VENUS, DATE)
    cache = EphemerisCache(engine, Mock(side_effect=AssertionError("computed twice")))
    assert cache.get_ephemeris(Body.VENUS, DATE) == EPHEMERIS


def test_key_includes_body_and_date(engine: Engine) -> None:
    compute_ephemeris = Mock(return_value=EPHEMERIS)
    cache = EphemerisCache(engine, compute_ephemeris)
    cache.get_ephemeris(Body.VENUS, DATE)
    cache.get_ephemeris(Body.MARS, DATE)
    cache.get_ephemeris(Body.VENUS, datetime.date(2024, 6, 2))
    assert compute_ephemeris.call_count == 3


def test_concurrent_first_requests_compute_once(engine: Engine) -> None:
    compute_ephemeris = Mock(return_value=EPHEMERIS)
    cache = EphemerisCache(engine, compute_ephemeris)
    with ThreadPoolExecutor(20) as executor:
        list(executor.map(cache.get_ephemeris, [Body.VENUS] * 20, [DATE] * 20))
    assert compute_ephemeris.call_count == 1


def test_two_instances_can_insert_same_row(engine: Engine) -> None:
    barrier = threading.Barrier(2, timeout=30)

    def compute_ephemeris(_body: Body, _date: datetime.date) -> Ephemeris:
        barrier.wait()
        return EPHEMERIS

    caches = [EphemerisCache(engine, compute_ephemeris) for _ in range(2)]
    with ThreadPoolExecutor(2) as executor:
        results = list(executor.map(lambda cache: cache.get_ephemeris(Body.VENUS, DATE), caches))
    assert results == [EPHEMERIS, EPHEMERIS]
