import asyncio
import datetime
from collections.abc import Callable

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from app.ephemeris.schemas import Body, Ephemeris
from app.ephemeris.table import EphemerisRow

SELECT_ROW = select(EphemerisRow.rise_time, EphemerisRow.set_time, EphemerisRow.magnitude).where(
    EphemerisRow.body == bindparam("body"), EphemerisRow.date == bindparam("date")
)
# Another server process can insert the same row first; its values are identical.
INSERT_ROW = insert(EphemerisRow).on_conflict_do_nothing()


class EphemerisCache:
    """Read-through cache in PostgreSQL."""

    def __init__(
        self, engine: Engine, compute_ephemeris: Callable[[Body, datetime.date], Ephemeris]
    ) -> None:
        self._engine = engine
        self._compute_ephemeris = compute_ephemeris
        self._computation_lock = asyncio.Lock()
        self._pending_loads: dict[tuple[Body, datetime.date], asyncio.Task[Ephemeris]] = {}

    async def get_ephemeris(self, body: Body, date: datetime.date) -> Ephemeris:
        """Concurrent calls with the same `body` and `date` share one load."""
        key = (body, date)
        if key not in self._pending_loads:
            self._pending_loads[key] = asyncio.create_task(self._load_ephemeris(body, date))
            self._pending_loads[key].add_done_callback(lambda _: self._pending_loads.pop(key))
        # Cancelling one request must not cancel the load for the others.
        return await asyncio.shield(self._pending_loads[key])

    async def _load_ephemeris(self, body: Body, date: datetime.date) -> Ephemeris:
        if cached_ephemeris := await run_in_threadpool(self._read_row, body, date):
            return cached_ephemeris
        # The computation holds the GIL, so serializing it costs no throughput. A waiting request
        # occupies no thread, so a queue here delays neither cached answers nor purchases.
        async with self._computation_lock:
            ephemeris = await run_in_threadpool(self._compute_ephemeris, body, date)
        await run_in_threadpool(self._insert_row, body, date, ephemeris)
        return ephemeris

    def _read_row(self, body: Body, date: datetime.date) -> Ephemeris | None:
        with self._engine.connect() as connection:
            row = connection.execute(SELECT_ROW, {"body": body.value, "date": date}).first()
        return None if row is None else Ephemeris.model_validate(row, from_attributes=True)

    def _insert_row(self, body: Body, date: datetime.date, ephemeris: Ephemeris) -> None:
        with self._engine.connect() as connection:
            connection.execute(INSERT_ROW, {"body": body.value, "date": date, **dict(ephemeris)})
