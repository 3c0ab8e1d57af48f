from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from cropkin.core.schemas import Schema
from cropkin.routers.dependencies import DatabaseSession

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: DatabaseSession) -> HealthResponse:
    await session.execute(select(1))
    return HealthResponse(status="ok")
