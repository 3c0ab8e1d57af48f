from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field
from pydantic_core import PydanticCustomError

from cropkin.activities.models import ActivityType, QuantityUnit
from cropkin.core import limits
from cropkin.core.dates import CalendarDate
from cropkin.core.pagination import PageQuery
from cropkin.core.schemas import (
    NUMBER_ONLY,
    JsonDecimal,
    Label,
    Latitude,
    Longitude,
    Minutes,
    Money,
    Name,
    Note,
    Quantity,
    Schema,
    Timestamp,
)
from cropkin.media.schemas import PhotoUrls
from cropkin.plots.models import AreaUnit


def validate_not_future(at: datetime) -> datetime:
    if at > datetime.now(UTC) + timedelta(minutes=limits.MAX_CLOCK_SKEW_MINUTES):
        raise PydanticCustomError("future_date", "at is in the future")
    return at


PastTimestamp = Annotated[Timestamp, AfterValidator(validate_not_future)]
OptionalLabel = Annotated[Label | None, AfterValidator(lambda label: label or None)]
ItemCount = Annotated[int, Field(ge=1, le=limits.MAX_NUMBER), NUMBER_ONLY]
PreHarvestDays = Annotated[int, Field(ge=0, le=limits.MAX_PRE_HARVEST_INTERVAL_DAYS), NUMBER_ONLY]


class CostLine(Schema):
    label: Label
    amount_eur: Money


class TreatmentFields(Schema):
    authorization_number: OptionalLabel = None
    target: OptionalLabel = None
    treated_area_m2: Quantity | None = None
    treated_area_unit: AreaUnit | None = None
    growth_stage: OptionalLabel = None
    pre_harvest_interval_days: PreHarvestDays | None = None


class Treatment(Schema):
    authorization_number: str | None
    target: str | None
    treated_area_m2: JsonDecimal | None
    treated_area_unit: AreaUnit | None = None
    growth_stage: str | None
    pre_harvest_interval_days: int | None


def discard_empty_treatment(treatment: TreatmentFields | None) -> TreatmentFields | None:
    return treatment if treatment and treatment.model_dump(exclude_none=True) else None


class OptionalActivityFields(Schema):
    crop: Name | None = None
    variety: OptionalLabel = None
    quantity: Quantity | None = None
    unit: QuantityUnit | None = None
    item_count: ItemCount | None = None
    labor_min: Minutes = 0
    costs: list[CostLine] = Field(default=[], max_length=limits.MAX_COST_LINES)
    product: OptionalLabel = None
    is_compost: bool = False
    treatment: Annotated[TreatmentFields | None, AfterValidator(discard_empty_treatment)] = None
    sale_price_per_kg_eur: Money | None = None
    note: Note = ""
    shared: bool = False
    lat: Latitude | None = None
    lng: Longitude | None = None


class ActivityCreate(OptionalActivityFields):
    id: UUID
    plot_id: UUID
    type: ActivityType
    at: PastTimestamp
    photo_urls: PhotoUrls = Field(default=[])


class ActivityUpdate(OptionalActivityFields):
    plot_id: UUID | MISSING = MISSING
    type: ActivityType | MISSING = MISSING
    at: PastTimestamp | MISSING = MISSING
    added_photo_urls: PhotoUrls = Field(default=[], exclude=True)
    removed_photo_urls: PhotoUrls = Field(default=[], exclude=True)


class PlotAndDateFilters(Schema):
    """A repeated parameter matches any of its values."""

    plot_id: list[UUID] = Field(default=[])
    from_date: CalendarDate | None = Field(default=None, alias="from")
    to_date: CalendarDate | None = Field(default=None, alias="to")


class ActivityFilters(PlotAndDateFilters):
    type: list[ActivityType] = Field(default=[])
    crop: list[Name] = Field(default=[], max_length=limits.MAX_CROPS)


class ActivityQuery(ActivityFilters, PageQuery):
    pass


class ActivityResponse(Schema):
    id: UUID
    owner_id: UUID
    revision: int
    plot_id: UUID
    crop: str | None
    variety: str | None
    type: ActivityType
    at: datetime
    quantity: JsonDecimal | None
    unit: QuantityUnit | None
    item_count: int | None
    labor_min: int
    costs: list[CostLine]
    product: str | None
    is_compost: bool
    treatment: Treatment | None
    sale_price_per_kg_eur: JsonDecimal | None
    note: str
    photo_urls: list[str]
    shared: bool
    lat: float | None
    lng: float | None
