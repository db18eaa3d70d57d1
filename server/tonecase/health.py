from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tonecase.dependencies import SessionDep
from tonecase.errors import DatabaseUnavailableError, describe_errors
from tonecase.routing import SizeLimitedRoute
from tonecase.schemas import ApiModel

health_router = APIRouter(tags=["health"], route_class=SizeLimitedRoute)


class HealthResponse(ApiModel):
    status: Literal["ok"]


@health_router.get("/health", responses=describe_errors(DatabaseUnavailableError))
async def get_health(session: SessionDep) -> HealthResponse:
    await session.execute(select(1))
    return HealthResponse(status="ok")
