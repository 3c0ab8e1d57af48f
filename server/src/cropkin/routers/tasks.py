from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from cropkin.accounts.records import delete_record, get_owned_record
from cropkin.core.pagination import Page, PageQuery, RecordPage
from cropkin.planner import service
from cropkin.planner.models import Task
from cropkin.planner.schemas import TaskCreate, TaskResponse, TaskUpdate
from cropkin.routers.dependencies import CurrentUser, DatabaseSession
from cropkin.routers.responses import DELETED_ON_REPLAY

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("", response_model=Page[TaskResponse])
async def list_tasks(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> RecordPage[Task]:
    return await service.list_tasks(session, owner_id=user.id, query=query)


@router.post(
    "", response_model=TaskResponse, status_code=HTTPStatus.CREATED, responses=DELETED_ON_REPLAY
)
async def create_task(
    body: TaskCreate, session: DatabaseSession, user: CurrentUser
) -> Task | Response:
    task = await service.create_task(session, owner=user, fields=body)
    return task or Response(status_code=HTTPStatus.NO_CONTENT)


@router.get("/{id}", response_model=TaskResponse)
async def get_task(id: UUID, session: DatabaseSession, user: CurrentUser) -> Task:
    return await get_owned_record(session, Task, owner_id=user.id, record_id=id)


@router.patch("/{id}", response_model=TaskResponse)
async def update_task(
    id: UUID, body: TaskUpdate, session: DatabaseSession, user: CurrentUser
) -> Task:
    return await service.update_task(session, owner=user, task_id=id, changes=body)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_task(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await delete_record(session, Task, owner_id=user.id, record_id=id)
