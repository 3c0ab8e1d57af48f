from datetime import UTC, datetime
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query

from cropkin.analytics import baselines, service
from cropkin.analytics.schemas.baselines import BaselineResponse, BaselineUpdate
from cropkin.analytics.schemas.responses import (
    AnalyticsQuery,
    AnalyticsResponse,
    CropAnalyticsResponse,
)
from cropkin.core.schemas import Name
from cropkin.routers.dependencies import CurrentUser, DatabaseSession

router = APIRouter(tags=["analytics"])


async def get_current_time() -> datetime:
    return datetime.now(UTC)


CurrentTime = Annotated[datetime, Depends(get_current_time)]
Filters = Annotated[AnalyticsQuery, Query()]
# The routes declare it as {crop:path}, because the id of a custom crop can hold a slash.
CropName = Annotated[Name, Path()]


@router.get("/analytics")
async def get_analytics(
    query: Filters, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> AnalyticsResponse:
    return await service.get_analytics(session, owner=user, query=query, now=now)


@router.get("/analytics/crops/{crop:path}")
async def get_crop_analytics(
    crop: CropName, query: Filters, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> CropAnalyticsResponse:
    return await service.get_crop_analytics(
        session, owner=user, crop_name=crop, query=query, now=now
    )


@router.put("/baselines/{crop:path}")
async def set_baseline(
    crop: CropName, body: BaselineUpdate, session: DatabaseSession, user: CurrentUser
) -> BaselineResponse:
    return await baselines.set_baseline(session, owner=user, crop_name=crop, fields=body)


@router.delete("/baselines/{crop:path}", status_code=HTTPStatus.NO_CONTENT)
async def reset_baseline(crop: CropName, session: DatabaseSession, user: CurrentUser) -> None:
    await baselines.reset_baseline(session, owner=user, crop_name=crop)
