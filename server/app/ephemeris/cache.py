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

    async def get_ephemeris(self, body: Body, date: datetime.date) -> Ephemeris:
        if ephemeris := await run_in_threadpool(self._read_row, body, date):
            return ephemeris
        # The computation holds the GIL, so serializing it costs no throughput. A waiting request
        # occupies no thread, so a queue here delays neither cached answers nor purchases.
        async with self._computation_lock:
            ephemeris = await run_in_threadpool(self._read_row, body, date)
            return ephemeris or await run_in_threadpool(self._create_row, body, date)

    def _read_row(self, body: Body, date: datetime.date) -> Ephemeris | None:
        with self._engine.connect() as connection:
            row = connection.execute(SELECT_ROW, {"body": body.value, "date": date}).first()
        return None if row is None else Ephemeris.model_validate(row, from_attributes=True)

    def _create_row(self, body: Body, date: datetime.date) -> Ephemeris:
        ephemeris = self._compute_ephemeris(body, date)
        with self._engine.connect() as connection:
            connection.execute(INSERT_ROW, {"body": body.value, "date": date, **dict(ephemeris)})
        return ephemeris
