"""PostgreSQL writes the JSON of a page, so that a first sync does not block the event loop."""

from functools import cache

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    DateTime,
    Executable,
    Numeric,
    Text,
    bindparam,
    cast,
    func,
    select,
    union_all,
)

from cropkin.accounts.models import Tombstone
from cropkin.accounts.records import SyncedRecord
from cropkin.activities.models import Activity
from cropkin.activities.schemas import ActivityResponse
from cropkin.core.schemas import Schema
from cropkin.planner.models import Task
from cropkin.planner.schemas import TaskResponse
from cropkin.plots.models import Plot
from cropkin.plots.schemas import PlotResponse
from cropkin.sync.schemas import DeletedRecord

# The connection's time zone is UTC.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def format_column(column: ColumnElement[object]) -> ColumnElement[object]:
    """Give column the form that pydantic gives it in the record's own routes."""
    if isinstance(column.type, DateTime):
        return func.replace(func.to_char(column, TIMESTAMP_FORMAT), ".000000", "")
    if type(column.type) is Numeric:
        return func.trim_scale(column)
    return column


def select_json_array(
    model: type[SyncedRecord | Tombstone],
    schema: type[Schema],
    *,
    offset_count: int,
    end_parameter: str,
) -> ColumnElement[str]:
    columns = [
        format_column(model.__table__.c[name]).label(field.alias)
        for name, field in schema.model_fields.items()
    ]
    start, end = (bindparam(name, type_=BigInteger) for name in ("start_sequence", end_parameter))
    offsets = [bindparam(f"offset_{index}", type_=BigInteger) for index in range(offset_count)]
    # One index range per offset. An OR of the ranges can be planned as a scan of the owner's rows.
    rows = union_all(
        *(
            select(*columns).where(
                model.owner_id == bindparam("owner_id"),
                model.revision > offset + start,
                model.revision <= offset + end,
            )
            for offset in offsets
        )
    ).subquery()
    items = func.string_agg(cast(func.row_to_json(rows.table_valued()), Text), ",")
    return select(func.concat("[", items, "]", type_=Text)).scalar_subquery()


@cache
def select_changes(offset_count: int) -> Executable:
    """Return one row with a JSON array per list of SyncResponse."""
    sources: dict[str, tuple[type[SyncedRecord | Tombstone], type[Schema], str]] = {
        # Plots have no upper bound, so that no activity or task arrives before its plot.
        "plots": (Plot, PlotResponse, "max_sequence"),
        "activities": (Activity, ActivityResponse, "end_sequence"),
        "tasks": (Task, TaskResponse, "end_sequence"),
        "deleted": (Tombstone, DeletedRecord, "end_sequence"),
    }
    return select(
        *(
            select_json_array(
                model, schema, offset_count=offset_count, end_parameter=end_parameter
            ).label(name)
            for name, (model, schema, end_parameter) in sources.items()
        )
    )
