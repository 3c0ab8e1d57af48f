from http import HTTPStatus
from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Query, UploadFile
from pydantic import BeforeValidator
from pydantic_core import from_json

from cropkin.activities.models import ActivityType
from cropkin.core.pagination import Page, PageQuery, RecordPage
from cropkin.core.schemas import Schema
from cropkin.imports import service, undo
from cropkin.imports.models import Import
from cropkin.imports.options import ImportOptions, ImportRequest
from cropkin.imports.schemas import ImportResult, ImportSummary
from cropkin.routers.auth_limits import count_attempt
from cropkin.routers.dependencies import (
    AppSessionFactory,
    BearerToken,
    CurrentUser,
    DatabaseSession,
    authenticate_request,
)

# The app sends a dry run after each answer.
IMPORT_REQUESTS_PER_HOUR = 1_000

router = APIRouter(prefix="/imports", tags=["imports"])


def parse_json_part(value: object) -> object:
    """Unlike pydantic's Json type, this keeps the part an object in the generated client."""
    return from_json(value) if isinstance(value, str) else value


class ImportForm(Schema):
    file: UploadFile
    plot_id: UUID | None = None
    type: ActivityType | None = None
    dry_run: bool = False
    options: Annotated[ImportOptions | None, BeforeValidator(parse_json_part)] = None


async def limit_import_requests(token: BearerToken, session_factory: AppSessionFactory) -> None:
    """Not CurrentUser, whose transaction would hold one connection while this awaits another."""
    async with session_factory() as session:
        user_id = (await authenticate_request(session, token)).id
    await count_attempt(
        session_factory, key=f"import:{user_id}", hourly_limit=IMPORT_REQUESTS_PER_HOUR
    )


@router.post("", dependencies=[Depends(limit_import_requests)])
async def import_spreadsheet(
    form: Annotated[ImportForm, Form(media_type="multipart/form-data")],
    session: DatabaseSession,
    user: CurrentUser,
) -> ImportResult:
    """`plotId` and `type` apply to the rows that have none.

    Unless `dryRun` is set, a required question gives 422 with the code `import_<kind>_required`.
    """
    request = ImportRequest(
        # React Native percent-encodes the name.
        file_name=unquote(form.file.filename or ""),
        content=await form.file.read(),
        default_plot_id=form.plot_id,
        default_type=form.type,
        options=form.options or ImportOptions(),
        has_options=form.options is not None,
    )
    if form.dry_run:
        return await service.preview_import(session, owner=user, request=request)
    return await service.run_import(session, owner=user, request=request)


@router.get("", response_model=Page[ImportSummary])
async def list_imports(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> RecordPage[Import]:
    return await service.list_imports(session, owner_id=user.id, query=query)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def undo_import(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await undo.undo_import(session, owner=user, import_id=id)
