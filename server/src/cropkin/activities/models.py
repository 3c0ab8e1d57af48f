from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cropkin.accounts.models import RecordKind
from cropkin.accounts.records import SyncedRecord
from cropkin.core.database import MONEY_COLUMN_TYPE
from cropkin.plots.models import Plot


class ActivityType(StrEnum):
    SOWING = "sowing"
    HARVEST = "harvest"
    WATERING = "watering"
    FERTILIZING = "fertilizing"
    TREATMENT = "treatment"
    MAINTENANCE = "maintenance"


class QuantityUnit(StrEnum):
    KILOGRAM = "kg"
    GRAM = "g"
    LITER = "L"
    UNIT = "unit"


class CostLineJson(TypedDict):
    """JSONB stores amountEur as an exact numeric. Sum it in SQL, never as a Python float."""

    label: str
    amountEur: float


class TreatmentJson(TypedDict):
    authorizationNumber: str | None
    target: str | None
    treatedAreaM2: float | None
    treatedAreaUnit: str | None
    growthStage: str | None
    preHarvestIntervalDays: int | None


class Activity(SyncedRecord):
    __tablename__ = "activities"
    __table_args__ = (
        Index(None, "owner_id", "revision"),
        Index(None, "owner_id", "at", "id"),
        CheckConstraint("quantity > 0", name="positive_quantity"),
        CheckConstraint("quantity IS NULL OR unit IS NOT NULL", name="quantity_has_unit"),
        CheckConstraint("labor_min >= 0 AND cost_eur >= 0", name="non_negative_totals"),
        CheckConstraint(
            "type <> 'harvest' OR (quantity IS NOT NULL AND unit IN ('kg', 'g'))",
            name="harvest_has_weight",
        ),
        CheckConstraint(
            "crop IS NOT NULL OR type NOT IN ('sowing', 'harvest')", name="required_crop"
        ),
    )

    record_kind = RecordKind.ACTIVITY

    plot_id: Mapped[UUID] = mapped_column(ForeignKey(Plot.id), index=True)
    # None applies the activity to the whole plot.
    crop: Mapped[str | None]
    variety: Mapped[str | None]
    type: Mapped[ActivityType]
    at: Mapped[datetime]
    quantity: Mapped[Decimal | None]
    unit: Mapped[QuantityUnit | None]
    item_count: Mapped[int | None]
    labor_min: Mapped[int]
    costs: Mapped[list[CostLineJson]] = mapped_column(JSONB)
    # The sum of costs, kept in a column so that aggregates need not expand the JSON.
    cost_eur: Mapped[Decimal] = mapped_column(MONEY_COLUMN_TYPE)
    product: Mapped[str | None]
    is_compost: Mapped[bool]
    treatment: Mapped[TreatmentJson | None] = mapped_column(JSONB(none_as_null=True))
    sale_price_per_kg_eur: Mapped[Decimal | None] = mapped_column(MONEY_COLUMN_TYPE)
    note: Mapped[str]
    photo_urls: Mapped[list[str]]
    shared: Mapped[bool]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # Shared by the rows of one file import, which do not score on leaderboards.
    import_id: Mapped[UUID | None]
