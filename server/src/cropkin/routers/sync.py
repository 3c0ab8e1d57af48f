from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic import BeforeValidator

from cropkin.routers.dependencies import CurrentUser, DatabaseSession
from cropkin.sync import service
from cropkin.sync.schemas import SyncResponse

router = APIRouter(tags=["sync"])

# As in the lists, an empty cursor starts at the beginning.
SyncCursor = Annotated[int, Query(ge=0), BeforeValidator(lambda cursor: cursor or 0)]


@router.get("/sync", response_model=SyncResponse)
async def list_changes(
    session: DatabaseSession, user: CurrentUser, cursor: SyncCursor = 0
) -> Response:
    page_json = await service.fetch_changes_json(session, user=user, cursor=cursor)
    return Response(page_json, media_type="application/json")
