"""Application factory. Production runs `uvicorn --factory app.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app.api.errors import EXCEPTION_HANDLERS
from app.api.routes import entitlement, ephemeris, health
from app.core.config import Settings
from app.core.database import create_database_engine
from app.core.logging import disable_request_logging
from app.entitlement.registry import create_verifiers
from app.entitlement.verifier import VerifiersByStore
from app.ephemeris.cache import EphemerisCache
from app.ephemeris.calculator import EphemerisCalculator

MAX_BODY_BYTES = 64 * 1024


def create_app(
    settings: Settings | None = None, verifiers: VerifiersByStore | None = None
) -> FastAPI:
    settings = settings or Settings()
    disable_request_logging()
    engine = create_database_engine(settings.database_url)
    calculator = EphemerisCalculator()

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[None]:
        yield
        engine.dispose()
        calculator.close()

    app = FastAPI(
        title="Thuban API",
        version="1.0.0",
        lifespan=manage_resources,
        exception_handlers=EXCEPTION_HANDLERS,
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
        # Spans and log records would describe individual requests.
        telemetry={"tracing": False, "logs": False},
    )
    app.state.engine = engine
    app.state.ephemeris_cache = EphemerisCache(engine, calculator.compute_ephemeris)
    app.state.verifiers = create_verifiers(settings) if verifiers is None else verifiers
    for router in (entitlement.router, ephemeris.router, health.router):
        app.include_router(router)
    return app
