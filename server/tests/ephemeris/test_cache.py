import asyncio
import datetime
import threading
from unittest.mock import Mock

import pytest
from sqlalchemy import Engine

from app.ephemeris.cache import EphemerisCache
from app.ephemeris.schemas import Body, Ephemeris

DATE = datetime.date(2024, 6, 1)
EPHEMERIS = Ephemeris(
    rise_time=datetime.datetime(2024, 6, 1, 6, tzinfo=datetime.UTC), set_time=None, magnitude=-3.9
)

pytestmark = pytest.mark.anyio


async def test_row_outlives_cache_instance(engine: Engine) -> None:
    await EphemerisCache(engine, Mock(return_value=EPHEMERIS)).get_ephemeris(Body.VENUS, DATE)
    cache = EphemerisCache(engine, Mock(side_effect=AssertionError("computed twice")))
    assert await cache.get_ephemeris(Body.VENUS, DATE) == EPHEMERIS


async def test_key_includes_body_and_date(engine: Engine) -> None:
    compute_ephemeris = Mock(return_value=EPHEMERIS)
    cache = EphemerisCache(engine, compute_ephemeris)
    await cache.get_ephemeris(Body.VENUS, DATE)
    await cache.get_ephemeris(Body.MARS, DATE)
    await cache.get_ephemeris(Body.VENUS, datetime.date(2024, 6, 2))
    assert compute_ephemeris.call_count == 3


async def test_concurrent_first_requests_compute_once(engine: Engine) -> None:
    compute_ephemeris = Mock(return_value=EPHEMERIS)
    cache = EphemerisCache(engine, compute_ephemeris)
    await asyncio.gather(*(cache.get_ephemeris(Body.VENUS, DATE) for _ in range(20)))
    assert compute_ephemeris.call_count == 1


async def test_request_after_failed_load_computes_again(engine: Engine) -> None:
    cache = EphemerisCache(engine, Mock(side_effect=[ValueError("first call"), EPHEMERIS]))
    with pytest.raises(ValueError, match="first call"):
        await cache.get_ephemeris(Body.VENUS, DATE)
    assert await cache.get_ephemeris(Body.VENUS, DATE) == EPHEMERIS


async def test_two_instances_can_insert_same_row(engine: Engine) -> None:
    barrier = threading.Barrier(2, timeout=30)

    def compute_ephemeris(_body: Body, _date: datetime.date) -> Ephemeris:
        barrier.wait()
        return EPHEMERIS

    caches = [EphemerisCache(engine, compute_ephemeris) for _ in range(2)]
    results = await asyncio.gather(*(cache.get_ephemeris(Body.VENUS, DATE) for cache in caches))
    assert results == [EPHEMERIS, EPHEMERIS]


async def test_queued_computations_do_not_block_cached_answer(engine: Engine) -> None:
    await EphemerisCache(engine, Mock(return_value=EPHEMERIS)).get_ephemeris(Body.VENUS, DATE)
    release_event = threading.Event()

    def compute_ephemeris(_body: Body, _date: datetime.date) -> Ephemeris:
        release_event.wait(timeout=30)
        return EPHEMERIS

    cache = EphemerisCache(engine, compute_ephemeris)
    # More distinct requests than the 40 threads of the pool.
    dates = [DATE + datetime.timedelta(index) for index in range(60)]
    queued_tasks = [asyncio.create_task(cache.get_ephemeris(Body.MARS, date)) for date in dates]
    await asyncio.create_task(cache.get_ephemeris(Body.VENUS, DATE))
    finished_count = sum(task.done() for task in queued_tasks)
    release_event.set()
    await asyncio.gather(*queued_tasks)
    assert finished_count == 0
