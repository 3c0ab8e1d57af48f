"""Selects and groups activities. Every value is a bound parameter, so a statement is built once."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any, NamedTuple, TypedDict
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Integer,
    Select,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.activities.models import Activity
from cropkin.analytics.periods import WeekPart
from cropkin.analytics.sums import IS_WATERING_IN_LITERS, SUM_COLUMNS, Sums, parse_sums
from cropkin.core.database import fetch_rows


class ActivityFilter(TypedDict):
    """The parameters of MATCHES_FILTER and MATCHES_CROP. None matches every value."""

    owner_id: UUID
    starts_at: datetime
    ends_before: datetime
    plot_ids: list[UUID] | None
    crop: str | None


class ActivityGroup(NamedTuple):
    """The activities of one crop on one plot. crop is None for whole-plot activities."""

    plot_id: UUID
    crop: str | None
    last_at: datetime
    watered_week_parts: list[WeekPart]
    sums: Sums


TIMESTAMP_ARRAY = ARRAY(DateTime(timezone=True))
FILTER_CROP = bindparam("crop", type_=Text)

IS_OWNED = Activity.owner_id == bindparam("owner_id")
IS_IN_PERIOD = (Activity.at >= bindparam("starts_at")) & (Activity.at < bindparam("ends_before"))
MATCHES_FILTER = and_(
    IS_OWNED,
    IS_IN_PERIOD,
    func.coalesce(Activity.plot_id == any_(bindparam("plot_ids", type_=ARRAY(Uuid))), true()),
)
# Whole-plot activities match too.
MATCHES_CROP = func.coalesce(Activity.crop == FILTER_CROP, true())

# A grouping key whose type has no order, so that PostgreSQL groups by hashing. Otherwise it plans
# for the average logbook and sorts, which takes twice as long on a large one.
HASH_ONLY_KEY = literal_column("'0'::xid", Integer)
# Separates whole-plot activities by plot, since their shares differ.
WHOLE_PLOT_KEY = case((Activity.crop.is_(None), Activity.plot_id))


def build_interval_index(parameter_name: str) -> ColumnElement[int]:
    """The parameter holds ascending start times. The index is -1 before the first."""
    interval_starts = bindparam(parameter_name, type_=TIMESTAMP_ARRAY)
    return func.width_bucket(Activity.at, interval_starts, type_=Integer) - 1


SELECT_GROUPS = (
    select(
        Activity.plot_id,
        Activity.crop,
        func.max(Activity.at),
        func.array_agg(build_interval_index("week_part_starts")).filter(IS_WATERING_IN_LITERS),
        *SUM_COLUMNS,
    )
    .group_by(Activity.plot_id, Activity.crop, HASH_ONLY_KEY)
    .order_by(Activity.crop)
)


async def fetch_activity_groups(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    parameters: Mapping[str, object],
    *,
    week_parts: Sequence[WeekPart] = (),
) -> list[ActivityGroup]:
    """statement extends SELECT_GROUPS. Without week_parts, watered_week_parts is empty."""
    rows = await fetch_rows(
        session,
        statement,
        {**parameters, "week_part_starts": [part.starts_at for part in week_parts]},
    )
    return [
        ActivityGroup(
            plot_id,
            crop,
            last_at,
            [week_parts[index] for index in set(indexes)] if week_parts and indexes else [],
            parse_sums(values),
        )
        for plot_id, crop, last_at, indexes, *values in rows
    ]
