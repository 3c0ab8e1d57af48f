"""Accumulates the activities of an import, and inserts them."""

from collections import Counter, defaultdict
from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import (
    BigInteger,
    Insert,
    Text,
    bindparam,
    cast,
    column,
    func,
    insert,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.records import allocate_revision
from cropkin.activities.models import Activity, ActivityType, QuantityUnit
from cropkin.core.schemas import convert_to_camel_case
from cropkin.imports.conversion import ImportedActivity
from cropkin.imports.schemas import ImportCropTotal, ImportTotals, ImportTypeTotal

ROWS_PER_STATEMENT = 2_000
JSON_FIELD_NAMES = [*ImportedActivity.model_fields, *ImportedActivity.model_computed_fields]


class ActivityBatch:
    """Holds activities as JSON, so that the event loop has no per-row work at insertion."""

    def __init__(self, *, time_zone: str) -> None:
        self.import_id = uuid4()
        self.zone = ZoneInfo(time_zone)
        self.json_rows: list[bytes] = []
        self.plot_ids: set[UUID] = set()
        self.dates: set[date] = set()
        self.type_counts: Counter[ActivityType] = Counter()
        self.crop_counts: Counter[str] = Counter()
        self.harvest_kg_by_crop: defaultdict[str, Decimal] = defaultdict(Decimal)
        self.cost_eur = Decimal(0)
        self.labor_min = 0

    @property
    def activity_count(self) -> int:
        return len(self.json_rows)

    def add_activity(self, activity: ImportedActivity) -> None:
        # An absent column is inserted as NULL, whereas a treatment must keep all its keys.
        json_row = activity.model_dump_json(by_alias=True, exclude_none=not activity.treatment)
        self.json_rows.append(json_row.encode())
        self.plot_ids.add(activity.plot_id)
        self.dates.add(activity.at.astimezone(self.zone).date())
        self.type_counts[activity.type] += 1
        self.cost_eur += activity.cost_eur
        self.labor_min += activity.labor_min
        if activity.crop is not None:
            self.crop_counts[activity.crop] += 1
            if activity.type is ActivityType.HARVEST and activity.quantity:
                units_per_kg = 1000 if activity.unit is QuantityUnit.GRAM else 1
                self.harvest_kg_by_crop[activity.crop] += activity.quantity / units_per_kg

    def build_totals(self) -> ImportTotals:
        crops = [
            ImportCropTotal(
                crop=crop, activity_count=count, harvest_kg=self.harvest_kg_by_crop[crop]
            )
            for crop, count in self.crop_counts.items()
        ]
        return ImportTotals(
            harvest_kg=sum(self.harvest_kg_by_crop.values(), Decimal(0)),
            cost_eur=self.cost_eur,
            labor_min=self.labor_min,
            first_date=min(self.dates, default=None),
            last_date=max(self.dates, default=None),
            types=[
                ImportTypeTotal(type=activity_type, activity_count=count)
                for activity_type, count in self.type_counts.most_common()
            ],
            crops=sorted(crops, key=lambda total: total.harvest_kg, reverse=True),
        )


def build_insert_statement(*, owner_id: UUID, import_id: UUID) -> Insert:
    """The parameters are json_rows, an array of ImportedActivity, and first_revision."""
    json_columns = [
        column(convert_to_camel_case(name), Activity.__table__.columns[name].type)
        for name in JSON_FIELD_NAMES
    ]
    records = (
        func.jsonb_to_recordset(cast(bindparam("json_rows", type_=Text), JSONB))
        .table_valued(*json_columns)
        .render_derived(with_types=True)
    )
    revision = bindparam("first_revision", type_=BigInteger) + func.row_number().over() - 1
    return insert(Activity).from_select(
        [*JSON_FIELD_NAMES, "owner_id", "import_id", "revision"],
        select(*records.c, literal(owner_id), literal(import_id), revision),
    )


async def insert_batch(session: AsyncSession, batch: ActivityBatch, *, owner_id: UUID) -> None:
    """Give each activity its own revision, because sync pages are ranges of revisions."""
    last_revision = await allocate_revision(session, owner_id=owner_id, count=batch.activity_count)
    first_revision = last_revision - batch.activity_count + 1
    statement = build_insert_statement(owner_id=owner_id, import_id=batch.import_id)
    connection = await session.connection()
    for start in range(0, batch.activity_count, ROWS_PER_STATEMENT):
        json_rows = b",".join(batch.json_rows[start : start + ROWS_PER_STATEMENT]).decode()
        parameters = {"json_rows": f"[{json_rows}]", "first_revision": first_revision + start}
        await connection.execute(statement, parameters)
