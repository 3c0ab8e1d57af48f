from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from cropkin.community import comments
from cropkin.community.models import Comment
from cropkin.community.schemas import CommentCreate, CommentQuery, CommentResponse
from cropkin.core.pagination import Page
from cropkin.moderation.reports import report_content
from cropkin.moderation.schemas import ReportCreate
from cropkin.routers.dependencies import CurrentUser, DatabaseSession
from cropkin.routers.responses import DELETED_ON_REPLAY

router = APIRouter(prefix="/comments", tags=["comments"])


@router.get("")
async def list_comments(
    query: Annotated[CommentQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> Page[CommentResponse]:
    """Newest first."""
    return await comments.list_comments(session, viewer=user, query=query)


@router.post(
    "", response_model=CommentResponse, status_code=HTTPStatus.CREATED, responses=DELETED_ON_REPLAY
)
async def create_comment(
    body: CommentCreate, session: DatabaseSession, user: CurrentUser
) -> CommentResponse | Response:
    comment = await comments.create_comment(session, author=user, fields=body)
    if comment is None:
        return Response(status_code=HTTPStatus.NO_CONTENT)
    [response] = await comments.build_comment_responses(session, [comment], viewer=user)
    return response


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_comment(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await comments.delete_comment(session, author_id=user.id, comment_id=id)


@router.post("/{id}/report", status_code=HTTPStatus.NO_CONTENT)
async def report_comment(
    id: UUID, body: ReportCreate, session: DatabaseSession, user: CurrentUser
) -> None:
    await report_content(session, Comment, reporter=user, content_id=id, reason=body.reason)
