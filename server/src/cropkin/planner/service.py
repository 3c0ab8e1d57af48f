from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from pydantic import MISSING
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.accounts.records import (
    allocate_revision,
    check_ownership,
    create_record,
    is_record_deleted,
    update_record,
)
from cropkin.activities.models import Activity
from cropkin.catalog.service import resolve_crop
from cropkin.core.database import assign_columns
from cropkin.core.errors import InvalidFieldError, NotFoundError
from cropkin.core.pagination import PageQuery, RecordPage, fetch_page
from cropkin.core.schemas import dump_column_values
from cropkin.planner.models import Task
from cropkin.planner.schemas import OptionalTaskFields, TaskCreate, TaskUpdate
from cropkin.plots.models import Plot


def get_max_due_date(today: date) -> date:
    return today + relativedelta(years=1)


def validate_due_date(due_date: date, *, time_zone: str) -> None:
    max_due_date = get_max_due_date(datetime.now(ZoneInfo(time_zone)).date())
    if due_date > max_due_date:
        raise InvalidFieldError(
            "due_date_too_far", f"dueDate {due_date} is after {max_due_date}", field="dueDate"
        )


async def resolve_task_references(
    session: AsyncSession, *, owner: User, fields: OptionalTaskFields
) -> None:
    """Replace the crop name in fields with its id, and refuse another user's plot or activity.

    A plot that another device has deleted is unlinked, as it is when the task arrives first.
    """
    if fields.crop is not None:
        fields.crop = await resolve_crop(
            session, owner_id=owner.id, language=owner.language, name=fields.crop
        )
    if fields.activity_id is not None:
        activity = await session.get(Activity, fields.activity_id)
        if activity is not None and activity.owner_id != owner.id:
            raise NotFoundError(Activity.record_kind, fields.activity_id)
    if fields.plot_id is None:
        return
    if await is_record_deleted(session, Plot, owner_id=owner.id, record_id=fields.plot_id):
        fields.plot_id = None
    else:
        await check_ownership(session, Plot, owner_id=owner.id, record_id=fields.plot_id)


async def create_task(session: AsyncSession, *, owner: User, fields: TaskCreate) -> Task | None:
    async def build_record(revision: int) -> Task:
        validate_due_date(fields.due_date, time_zone=owner.time_zone)
        await resolve_task_references(session, owner=owner, fields=fields)
        return Task(owner_id=owner.id, revision=revision, **dump_column_values(fields))

    return await create_record(
        session, Task, owner_id=owner.id, record_id=fields.id, build_record=build_record
    )


async def update_task(
    session: AsyncSession, *, owner: User, task_id: UUID, changes: TaskUpdate
) -> Task:
    async with update_record(session, Task, owner_id=owner.id, record_id=task_id) as task:
        if changes.due_date is not MISSING:
            validate_due_date(changes.due_date, time_zone=owner.time_zone)
        await resolve_task_references(session, owner=owner, fields=changes)
        assign_columns(task, dump_column_values(changes, exclude_unset=True))
    return task


async def list_tasks(
    session: AsyncSession, *, owner_id: UUID, query: PageQuery
) -> RecordPage[Task]:
    statement = select(Task).where(Task.owner_id == owner_id)
    return await fetch_page(
        session, statement, timestamp_column=Task.created_at, id_column=Task.id, query=query
    )


async def unlink_plot_tasks(session: AsyncSession, *, plot: Plot) -> None:
    """Clear plot_id on the tasks of plot. Each gets a new revision, so that devices pull it."""
    tasks = (await session.scalars(select(Task).where(Task.plot_id == plot.id))).all()
    last_revision = await allocate_revision(session, owner_id=plot.owner_id, count=len(tasks))
    for index, task in enumerate(tasks):
        task.plot_id = None
        task.revision = last_revision - index
    await session.flush()
