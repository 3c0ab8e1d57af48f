"""Turns a SourceRecord into an activity, through the same validation as POST /activities."""

from dataclasses import dataclass
from datetime import datetime, time
from decimal import Decimal
from textwrap import shorten
from uuid import uuid4
from zoneinfo import ZoneInfo

from pydantic import ValidationError, computed_field

from cropkin.accounts.models import User
from cropkin.activities.models import ActivityType, QuantityUnit
from cropkin.activities.schemas import ActivityCreate
from cropkin.activities.service import sum_costs
from cropkin.activities.validation import validate_activity
from cropkin.core import limits
from cropkin.core.errors import InvalidFieldError
from cropkin.imports.crops import CropResolver
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.options import ImportField
from cropkin.imports.plots import PlotResolver
from cropkin.imports.readers.measures import MeasureReader
from cropkin.imports.readers.records import SourceRecord
from cropkin.imports.rows import Row
from cropkin.imports.vocabulary import METRIC_CONVERSIONS

# Keeps the calendar date when the phone is in another time zone.
DEFAULT_TIME = time(12)
FIELDS_BY_ATTRIBUTE = {field.value: field for field in ImportField} | {
    "at": ImportField.DATE,
    "labor_min": ImportField.LABOR,
    "costs": ImportField.COST,
    "sale_price_per_kg_eur": ImportField.SALE_PRICE,
    "treated_area_m2": ImportField.TREATED_AREA,
    "pre_harvest_interval_days": ImportField.PRE_HARVEST_INTERVAL,
}
ROW_ERROR_CODES = {
    "future_date": RowErrorCode.FUTURE_DATE,
    "greater_than_equal": RowErrorCode.OUT_OF_RANGE,
    "less_than_equal": RowErrorCode.OUT_OF_RANGE,
    "string_too_long": RowErrorCode.TEXT_TOO_LONG,
    "quantity_required": RowErrorCode.MISSING_VALUE,
    "invalid_unit": RowErrorCode.WEIGHT_REQUIRED,
}


class ImportedActivity(ActivityCreate):
    """Used instead of Activity, whose construction takes longer than the validation."""

    @computed_field  # type: ignore[prop-decorator]
    @property
    def cost_eur(self) -> Decimal:
        return sum_costs(self.costs)


def build_row_error(validation_code: str, location: tuple[int | str, ...]) -> RowError:
    fields = (FIELDS_BY_ATTRIBUTE.get(str(part)) for part in location)
    code = ROW_ERROR_CODES.get(validation_code, RowErrorCode.INVALID_VALUE)
    return RowError(code, next(filter(None, fields), None))


def build_timestamp(record: SourceRecord, zone: ZoneInfo) -> datetime:
    if record.time_of_day is not None:
        return datetime.combine(record.day, record.time_of_day, record.time_of_day.tzinfo or zone)
    timestamp = datetime.combine(record.day, DEFAULT_TIME, zone)
    now = datetime.now(zone)
    return min(timestamp, now) if record.day == now.date() else timestamp


def build_cost_lines(record: SourceRecord) -> list[dict[str, object]]:
    if not record.cost_eur:
        return []
    # The logbook export joins the labels of all cost lines, which can exceed one label's length.
    label = record.cost_label and shorten(
        record.cost_label, limits.MAX_LABEL_LENGTH, placeholder="…"
    )
    return [{"label": label, "amount_eur": record.cost_eur}]


@dataclass(frozen=True)
class RecordConverter:
    owner: User
    crops: CropResolver
    plots: PlotResolver
    measures: MeasureReader

    def convert_quantity(
        self, row: Row, record: SourceRecord, crop_id: str | None
    ) -> tuple[Decimal | None, QuantityUnit | None, int | None]:
        """Return the stored quantity, unit and item count."""
        if record.quantity is None:
            return None, None, record.item_count
        value, unit, _ = record.quantity
        if unit in METRIC_CONVERSIONS:
            stored_unit, factor = METRIC_CONVERSIONS[unit]
            return value * factor, stored_unit, record.item_count
        if record.type is not ActivityType.HARVEST or crop_id is None:
            return value, QuantityUnit.UNIT, record.item_count
        weight_g = self.crops.require_item_weight_g(row, crop_id=crop_id, unit=unit)
        return value * weight_g / 1000, QuantityUnit.KILOGRAM, None if value % 1 else int(value)

    def convert_record(self, row: Row, record: SourceRecord) -> ImportedActivity:
        crop_id, chosen_variety = None, None
        if record.crop_name:
            crop_id, chosen_variety = self.crops.resolve_crop(row, record.crop_name)
        quantity, unit, item_count = self.convert_quantity(row, record, crop_id)
        plot = record.plot
        if isinstance(plot, str):
            plot = self.plots.resolve_plot_id(row, plot, self.measures)
        values = {
            "id": uuid4(),
            "plot_id": plot,
            "type": record.type,
            "at": build_timestamp(record, ZoneInfo(self.owner.time_zone)),
            "crop": crop_id,
            "variety": record.variety or chosen_variety,
            "quantity": quantity,
            "unit": unit,
            "item_count": item_count,
            "labor_min": record.labor_min,
            "costs": build_cost_lines(record),
            "sale_price_per_kg_eur": record.sale_price_per_kg_eur,
            "product": record.product,
            "is_compost": record.is_compost,
            "treatment": record.treatment or None,
            "note": record.note,
        }
        try:
            activity = ImportedActivity.model_validate(values)
            validate_activity(activity)
        except ValidationError as error:
            details = error.errors()[0]
            raise build_row_error(details["type"], details["loc"]) from error
        except InvalidFieldError as error:
            raise build_row_error(error.code, (error.fields[0].field,)) from error
        return activity
