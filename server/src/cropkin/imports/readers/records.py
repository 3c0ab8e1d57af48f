from dataclasses import dataclass
from datetime import date, time
from decimal import Decimal
from uuid import UUID

from cropkin.activities.models import ActivityType
from cropkin.activities.validation import TYPES_REQUIRING_CROP
from cropkin.imports import vocabulary
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.headers import find_header_unit
from cropkin.imports.options import ImportField, ImportRequest, ImportUnit
from cropkin.imports.readers.cells import CellReader
from cropkin.imports.readers.measures import MeasureReader
from cropkin.imports.readers.quantities import QuantityReader, SourceQuantity
from cropkin.imports.readers.timestamps import TimestampReader
from cropkin.imports.rows import Row

PLACEHOLDER_PLOT_ID = UUID(int=0)
PLACEHOLDER_CROP_ID = "tomato"
TREATMENT_FIELDS = {
    ImportField.AUTHORIZATION_NUMBER,
    ImportField.TARGET,
    ImportField.TREATED_AREA,
    ImportField.GROWTH_STAGE,
    ImportField.PRE_HARVEST_INTERVAL,
}


@dataclass(kw_only=True, slots=True)
class SourceRecord:
    """The values of one row with defaults applied, before its crop and plot are resolved."""

    day: date
    is_day_defaulted: bool
    time_of_day: time | None
    type: ActivityType
    # The name in the file, or the id of the default plot.
    plot: str | UUID
    crop_name: str | None
    variety: str
    quantity: SourceQuantity | None
    item_count: int | None
    labor_min: int
    cost_eur: Decimal | None
    cost_label: str
    sale_price_per_kg_eur: Decimal | None
    product: str
    is_compost: bool
    treatment: dict[str, object]
    note: str


class RecordReader:
    def __init__(self, cells: CellReader, request: ImportRequest) -> None:
        self.cells = cells
        self.request = request
        self.timestamps = TimestampReader(cells)
        self.measures = MeasureReader(cells)
        self.quantities = QuantityReader(self.measures, has_options=request.has_options)
        count_header = cells.table.get_header(ImportField.ITEM_COUNT)
        self.count_unit = find_header_unit(count_header, vocabulary.COUNT_UNITS_BY_KEYWORD)
        self.has_treatment_columns = not TREATMENT_FIELDS.isdisjoint(cells.table.column_indexes)

    def read_type(self, row: Row) -> ActivityType:
        activity_type = self.cells.read_choice(
            row, ImportField.TYPE, vocabulary.TYPES_BY_KEYWORD, RowErrorCode.UNKNOWN_TYPE
        )
        return activity_type or self.cells.apply_default(
            row, ImportField.TYPE, self.request.default_type, placeholder=ActivityType.HARVEST
        )

    def read_plot(self, row: Row) -> str | UUID:
        return self.cells.read_name(row, ImportField.PLOT) or self.cells.apply_default(
            row, ImportField.PLOT, self.request.default_plot_id, placeholder=PLACEHOLDER_PLOT_ID
        )

    def read_crop_name(self, row: Row, activity_type: ActivityType) -> str | None:
        name = self.cells.read_name(row, ImportField.CROP)
        if name or activity_type not in TYPES_REQUIRING_CROP:
            return name
        # A default would turn an unlabelled row of sums into a harvest.
        if ImportField.CROP in self.cells.table.column_indexes:
            raise RowError(RowErrorCode.MISSING_VALUE, ImportField.CROP)
        default_crop = self.request.options.default_crop
        return self.cells.apply_default(
            row, ImportField.CROP, default_crop, placeholder=PLACEHOLDER_CROP_ID
        )

    def read_treatment(self, row: Row) -> dict[str, object]:
        if not self.has_treatment_columns:
            return {}
        values = {
            "authorization_number": self.cells.read_text(row, ImportField.AUTHORIZATION_NUMBER),
            "target": self.cells.read_text(row, ImportField.TARGET),
            "treated_area_m2": self.measures.read_area_m2(row, ImportField.TREATED_AREA),
            "growth_stage": self.cells.read_text(row, ImportField.GROWTH_STAGE),
            "pre_harvest_interval_days": self.measures.read_integer(
                row, ImportField.PRE_HARVEST_INTERVAL, unit_keywords=vocabulary.DAY_KEYWORDS
            ),
        }
        return {name: value for name, value in values.items() if value not in ("", None)}

    def read_record(self, row: Row) -> SourceRecord:
        day, time_of_day = self.timestamps.read_timestamp(row)
        activity_type = self.read_type(row)
        is_compost = self.cells.read_choice(
            row, ImportField.COMPOST, vocabulary.BOOLEANS_BY_KEYWORD, RowErrorCode.INVALID_VALUE
        )
        plot = self.read_plot(row)
        crop_name = self.read_crop_name(row, activity_type)
        quantity = self.quantities.read_quantity(row, activity_type)
        item_count = self.measures.read_integer(
            row, ImportField.ITEM_COUNT, unit_keywords=vocabulary.COUNT_UNITS_BY_KEYWORD
        )
        if quantity is None and item_count and activity_type is ActivityType.HARVEST:
            quantity = SourceQuantity(Decimal(item_count), self.count_unit or ImportUnit.UNIT)
        return SourceRecord(
            day=day,
            is_day_defaulted=row.get_cell(self.timestamps.date_index) == "",
            time_of_day=time_of_day,
            type=activity_type,
            plot=plot,
            crop_name=crop_name,
            variety=self.cells.read_label(row, ImportField.VARIETY),
            quantity=quantity,
            item_count=item_count or (quantity.item_count if quantity else None),
            labor_min=self.measures.read_labor_minutes(row),
            cost_eur=self.measures.read_money(row, ImportField.COST),
            cost_label=self.cells.read_text(row, ImportField.COST_LABEL),
            sale_price_per_kg_eur=self.measures.read_money(row, ImportField.SALE_PRICE),
            product=self.cells.read_label(row, ImportField.PRODUCT),
            is_compost=bool(is_compost),
            treatment=self.read_treatment(row),
            note=self.cells.read_text(row, ImportField.NOTE),
        )
