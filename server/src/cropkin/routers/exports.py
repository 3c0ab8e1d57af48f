from datetime import datetime
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query, Response

from cropkin.exports.logbook import build_logbook_csv
from cropkin.exports.schemas import LogbookExportQuery, RegisterExportQuery
from cropkin.exports.treatment_register import build_register_csv
from cropkin.routers.dependencies import CurrentUser, DatabaseSession

router = APIRouter(prefix="/exports", tags=["exports"])


class CsvResponse(Response):
    media_type = "text/csv"


def build_csv_response(content: bytes, *, name: str, time_zone: str) -> CsvResponse:
    today = datetime.now(ZoneInfo(time_zone)).date()
    headers = {"Content-Disposition": f'attachment; filename="cropkin-{name}-{today}.csv"'}
    return CsvResponse(content, headers=headers)


@router.get("/activities.csv", response_class=CsvResponse)
async def export_activities(
    query: Annotated[LogbookExportQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> CsvResponse:
    content = await build_logbook_csv(session, owner=user, query=query)
    return build_csv_response(content, name="activities", time_zone=user.time_zone)


@router.get("/treatments.csv", response_class=CsvResponse)
async def export_treatments(
    query: Annotated[RegisterExportQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> CsvResponse:
    content = await build_register_csv(session, owner=user, query=query)
    return build_csv_response(content, name="treatments", time_zone=user.time_zone)
