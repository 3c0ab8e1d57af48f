from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import TypedDict

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cropkin.accounts.models import RecordKind
from cropkin.accounts.records import SyncedRecord


class PlotKind(StrEnum):
    FIELD = "field"
    MARKET_GARDEN = "market_garden"
    VEGETABLE_GARDEN = "vegetable_garden"


class AreaUnit(StrEnum):
    """The unit in which an area was entered. Under imperial units, it stands for ft² or acres."""

    SQUARE_METER = "m²"
    HECTARE = "ha"


class CoordinateJson(TypedDict):
    lat: float
    lng: float


class CropAreaJson(TypedDict):
    crop: str
    season: int
    areaM2: float


class Plot(SyncedRecord):
    __tablename__ = "plots"
    __table_args__ = (
        Index(None, "owner_id", "revision"),
        CheckConstraint("area_m2 > 0", name="positive_area"),
    )

    record_kind = RecordKind.PLOT

    name: Mapped[str]
    kind: Mapped[PlotKind]
    area_m2: Mapped[Decimal]
    area_unit: Mapped[AreaUnit | None]
    centroid: Mapped[CoordinateJson] = mapped_column(JSONB)
    polygon: Mapped[list[CoordinateJson] | None] = mapped_column(JSONB(none_as_null=True))
    # True when centroid is only the home location or the region's position.
    is_location_defaulted: Mapped[bool]
    crops: Mapped[list[str]]
    crop_areas: Mapped[list[CropAreaJson]] = mapped_column(JSONB)
    covered: Mapped[bool]
    archived: Mapped[bool]
    # The plot with the latest value is the default. Unlike a flag, this needs no second write
    # to clear the previous default, so offline devices converge.
    made_default_at: Mapped[datetime | None]
