from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel
from sqlalchemy import select

from app.api.deps import EngineDependency
from app.api.errors import UNAVAILABLE_RESPONSES

router = APIRouter()


class Health(BaseModel):
    status: Literal["ok"]


@router.get("/health", responses=UNAVAILABLE_RESPONSES)
def get_health(engine: EngineDependency) -> Health:
    """Succeeds when the database answers a query."""
    with engine.connect() as connection:
        connection.execute(select(1))
    return Health(status="ok")
