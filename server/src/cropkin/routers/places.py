from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from cropkin.community import nearby, places
from cropkin.community.map_schemas import (
    NearbyActivity,
    NearbyPlace,
    NearbyQuery,
    PlaceCreate,
    PlaceResponse,
    PlaceUpdate,
)
from cropkin.community.models import Place
from cropkin.core.pagination import Page
from cropkin.moderation.reports import report_content
from cropkin.moderation.schemas import ReportCreate
from cropkin.routers.dependencies import CurrentUser, DatabaseSession
from cropkin.routers.responses import DELETED_ON_REPLAY

router = APIRouter(tags=["places"])


@router.get("/nearby/activities")
async def list_nearby_activities(
    query: Annotated[NearbyQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> Page[NearbyActivity]:
    """The most recently shared within 25 km. Each page is sorted by distance."""
    return await nearby.list_nearby_activities(session, viewer_id=user.id, query=query)


@router.get("/places")
async def list_nearby_places(
    query: Annotated[NearbyQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> Page[NearbyPlace]:
    """Within 25 km, nearest first."""
    return await nearby.list_nearby_places(session, viewer_id=user.id, query=query)


@router.post(
    "/places",
    response_model=PlaceResponse,
    status_code=HTTPStatus.CREATED,
    responses=DELETED_ON_REPLAY,
)
async def create_place(
    body: PlaceCreate, session: DatabaseSession, user: CurrentUser
) -> PlaceResponse | Response:
    place = await places.create_place(session, author=user, fields=body)
    return place or Response(status_code=HTTPStatus.NO_CONTENT)


@router.patch("/places/{id}")
async def update_place(
    id: UUID, body: PlaceUpdate, session: DatabaseSession, user: CurrentUser
) -> PlaceResponse:
    return await places.update_place(session, author=user, place_id=id, changes=body)


@router.delete("/places/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_place(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await places.delete_place(session, author=user, place_id=id)


@router.post("/places/{id}/report", status_code=HTTPStatus.NO_CONTENT)
async def report_place(
    id: UUID, body: ReportCreate, session: DatabaseSession, user: CurrentUser
) -> None:
    await report_content(session, Place, reporter=user, content_id=id, reason=body.reason)
