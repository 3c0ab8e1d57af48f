from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cropkin.core.pagination import Page, PageQuery, RecordPage
from cropkin.notifications import inbox, service
from cropkin.notifications.models import Notification
from cropkin.notifications.schemas import (
    NotificationPreferences,
    NotificationResponse,
    UnreadCountResponse,
)
from cropkin.routers.dependencies import CurrentUser, DatabaseSession

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("", response_model=Page[NotificationResponse])
async def list_notifications(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> RecordPage[Notification]:
    return await inbox.list_notifications(session, user_id=user.id, query=query)


@router.get("/unread-count")
async def count_unread_notifications(
    session: DatabaseSession, user: CurrentUser
) -> UnreadCountResponse:
    unread_count = await inbox.count_unread_notifications(session, user_id=user.id)
    return UnreadCountResponse(unread_count=unread_count)


@router.put("/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_notifications_read(session: DatabaseSession, user: CurrentUser) -> None:
    await inbox.mark_all_notifications_read(session, user_id=user.id)


@router.put("/{id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notification_read(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await inbox.mark_notification_read(session, user_id=user.id, notification_id=id)


@router.get("/preferences")
async def get_notification_preferences(
    session: DatabaseSession, user: CurrentUser
) -> NotificationPreferences:
    muted_kinds = await service.list_muted_kinds(session, user_id=user.id)
    return NotificationPreferences(muted_kinds=muted_kinds)


@router.put("/preferences")
async def set_notification_preferences(
    body: NotificationPreferences, session: DatabaseSession, user: CurrentUser
) -> NotificationPreferences:
    await service.set_muted_kinds(session, user_id=user.id, kinds=body.muted_kinds)
    return await get_notification_preferences(session, user)
