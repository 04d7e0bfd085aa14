import logging
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response, status
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from sqlalchemy.exc import OperationalError

from app.entitlement.verifier import StoreUnavailableError

logger = logging.getLogger(__name__)


class ErrorResponse(BaseModel):
    detail: str


UNAVAILABLE_RESPONSES: dict[int | str, dict[str, Any]] = {
    status.HTTP_503_SERVICE_UNAVAILABLE: {"model": ErrorResponse}
}


def create_unavailable_response(detail: str) -> Response:
    logger.warning("Responding with 503: %s", detail)
    return JSONResponse({"detail": detail}, status.HTTP_503_SERVICE_UNAVAILABLE)


async def handle_store_error(_request: Request, error: StoreUnavailableError) -> Response:
    return create_unavailable_response(str(error))


async def handle_database_error(_request: Request, _error: OperationalError) -> Response:
    return create_unavailable_response("The database is unreachable")


EXCEPTION_HANDLERS: dict[
    int | type[Exception], Callable[[Request, Any], Coroutine[Any, Any, Response]]
] = {StoreUnavailableError: handle_store_error, OperationalError: handle_database_error}
