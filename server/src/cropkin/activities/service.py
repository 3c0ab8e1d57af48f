from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from pydantic import MISSING
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.accounts.records import check_ownership, create_record, update_record
from cropkin.activities.models import Activity
from cropkin.activities.schemas import (
    ActivityCreate,
    ActivityFilters,
    ActivityQuery,
    ActivityUpdate,
    CostLine,
    OptionalActivityFields,
)
from cropkin.activities.validation import validate_activity
from cropkin.catalog.service import find_crop_id, resolve_crop
from cropkin.core.database import assign_columns
from cropkin.core.dates import get_day_end, get_day_start
from cropkin.core.pagination import RecordPage, fetch_page
from cropkin.core.schemas import dump_column_values
from cropkin.media.service import check_photo_ownership
from cropkin.plots.models import Plot


def sum_costs(costs: Sequence[CostLine]) -> Decimal:
    return sum((line.amount_eur for line in costs), Decimal(0))


def build_activity(fields: ActivityCreate, *, owner_id: UUID, revision: int) -> Activity:
    """Return a validated record that is not yet in a session. fields.crop must be a crop id."""
    validate_activity(fields)
    return Activity(
        owner_id=owner_id,
        revision=revision,
        cost_eur=sum_costs(fields.costs),
        **dump_column_values(fields),
    )


async def resolve_activity_crop(
    session: AsyncSession, *, owner: User, fields: OptionalActivityFields
) -> None:
    """Replace the crop name in fields with its crop id."""
    if fields.crop is not None:
        fields.crop = await resolve_crop(
            session, owner_id=owner.id, language=owner.language, name=fields.crop
        )


async def create_activity(
    session: AsyncSession, *, owner: User, fields: ActivityCreate
) -> Activity | None:
    async def build_record(revision: int) -> Activity:
        await check_ownership(session, Plot, owner_id=owner.id, record_id=fields.plot_id)
        await check_photo_ownership(session, owner_id=owner.id, photo_urls=fields.photo_urls)
        await resolve_activity_crop(session, owner=owner, fields=fields)
        return build_activity(fields, owner_id=owner.id, revision=revision)

    return await create_record(
        session, Activity, owner_id=owner.id, record_id=fields.id, build_record=build_record
    )


def apply_changes(activity: Activity, changes: ActivityUpdate) -> None:
    assign_columns(activity, dump_column_values(changes, exclude_unset=True))
    if "costs" in changes.model_fields_set:
        activity.cost_eur = sum_costs(changes.costs)
    activity.photo_urls = [
        url
        for url in dict.fromkeys([*activity.photo_urls, *changes.added_photo_urls])
        if url not in changes.removed_photo_urls
    ]


async def update_activity(
    session: AsyncSession, *, owner: User, activity_id: UUID, changes: ActivityUpdate
) -> Activity:
    async with update_record(
        session, Activity, owner_id=owner.id, record_id=activity_id
    ) as activity:
        if changes.plot_id is not MISSING:
            await check_ownership(session, Plot, owner_id=owner.id, record_id=changes.plot_id)
        await check_photo_ownership(session, owner_id=owner.id, photo_urls=changes.added_photo_urls)
        await resolve_activity_crop(session, owner=owner, fields=changes)
        apply_changes(activity, changes)
        validate_activity(activity)
    return activity


async def select_filtered_activities(
    session: AsyncSession, *, owner: User, filters: ActivityFilters
) -> Select[Activity]:
    statement = select(Activity).where(Activity.owner_id == owner.id)
    if filters.type:
        statement = statement.where(Activity.type.in_(filters.type))
    if filters.plot_id:
        statement = statement.where(Activity.plot_id.in_(filters.plot_id))
    if filters.crop:
        crop_ids = [
            await find_crop_id(session, owner_id=owner.id, language=owner.language, name=name)
            or name
            for name in filters.crop
        ]
        statement = statement.where(Activity.crop.in_(crop_ids))
    if filters.from_date:
        range_start = get_day_start(filters.from_date, time_zone=owner.time_zone)
        statement = statement.where(Activity.at >= range_start)
    if filters.to_date:
        range_end = get_day_end(filters.to_date, time_zone=owner.time_zone)
        statement = statement.where(Activity.at < range_end)
    return statement


async def list_activities(
    session: AsyncSession, *, owner: User, query: ActivityQuery
) -> RecordPage[Activity]:
    statement = await select_filtered_activities(session, owner=owner, filters=query)
    return await fetch_page(
        session, statement, timestamp_column=Activity.at, id_column=Activity.id, query=query
    )
