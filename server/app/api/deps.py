"""Typed access to the objects that `create_app` stores on the application.

The functions are coroutines because FastAPI would run a plain function in its thread pool.
"""

from typing import Annotated, cast

from fastapi import Depends, Request
from sqlalchemy import Engine

from app.entitlement.verifier import VerifiersByStore
from app.ephemeris.cache import EphemerisCache


async def get_engine(request: Request) -> Engine:
    return cast(Engine, request.app.state.engine)


async def get_ephemeris_cache(request: Request) -> EphemerisCache:
    return cast(EphemerisCache, request.app.state.ephemeris_cache)


async def get_verifiers(request: Request) -> VerifiersByStore:
    return cast(VerifiersByStore, request.app.state.verifiers)


EngineDependency = Annotated[Engine, Depends(get_engine)]
EphemerisCacheDependency = Annotated[EphemerisCache, Depends(get_ephemeris_cache)]
VerifiersDependency = Annotated[VerifiersByStore, Depends(get_verifiers)]
