"""Accumulates the activities of an import, and inserts them."""

from collections import Counter, defaultdict
from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from pydantic_core import to_json
from sqlalchemy import Text, bindparam, cast, column, func, insert, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.records import allocate_revision
from cropkin.activities.models import Activity, ActivityType, QuantityUnit
from cropkin.imports.schemas import ImportCropTotal, ImportTotals, ImportTypeTotal

ROWS_PER_STATEMENT = 2_000
INSERTED_COLUMNS = [item for item in Activity.__table__.columns if item.server_default is None]
INSERTED_COLUMN_NAMES = [str(item.name) for item in INSERTED_COLUMNS]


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

    def add_activity(self, activity: Activity) -> None:
        """activity.revision must be its index in the batch."""
        activity.import_id = self.import_id
        attributes = vars(activity)
        values = {name: attributes.get(name) for name in INSERTED_COLUMN_NAMES}
        self.json_rows.append(to_json(values))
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


async def insert_batch(session: AsyncSession, batch: ActivityBatch, *, owner_id: UUID) -> None:
    """Give each activity its own revision, because sync pages are ranges of revisions."""
    last_revision = await allocate_revision(session, owner_id=owner_id, count=batch.activity_count)
    first_revision = last_revision - batch.activity_count + 1
    records = (
        func.jsonb_to_recordset(cast(bindparam("json_rows", type_=Text), JSONB))
        .table_valued(*(column(item.name, item.type) for item in INSERTED_COLUMNS))
        .render_derived(with_types=True)
    )
    values = [item + first_revision if item.name == "revision" else item for item in records.c]
    statement = insert(Activity).from_select(INSERTED_COLUMN_NAMES, select(*values))
    connection = await session.connection()
    for start in range(0, batch.activity_count, ROWS_PER_STATEMENT):
        json_rows = b",".join(batch.json_rows[start : start + ROWS_PER_STATEMENT])
        await connection.execute(statement, {"json_rows": f"[{json_rows.decode()}]"})
