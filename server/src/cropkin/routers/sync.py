from typing import Annotated

from fastapi import APIRouter, Query

from cropkin.routers.dependencies import CurrentUser, DatabaseSession
from cropkin.sync import service
from cropkin.sync.schemas import SyncResponse

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def list_changes(
    session: DatabaseSession, user: CurrentUser, cursor: Annotated[int, Query(ge=0)] = 0
) -> SyncResponse:
    return await service.list_changes(session, user=user, cursor=cursor)
