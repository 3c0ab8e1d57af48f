from decimal import Decimal
from functools import cached_property
from typing import NamedTuple

from cropkin.activities.models import ActivityType
from cropkin.imports import headers, vocabulary
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.numbers import combine_column_values, split_amount
from cropkin.imports.options import STANDARD_UNITS_BY_TYPE, ImportField, ImportUnit
from cropkin.imports.readers.cells import Amount
from cropkin.imports.readers.measures import MeasureReader
from cropkin.imports.rows import Row
from cropkin.imports.vocabulary import COUNT_UNITS, UNITS_BY_KEYWORD

VOLUME_UNITS = {ImportUnit.LITER, ImportUnit.MILLILITER, ImportUnit.CUBIC_METER, ImportUnit.GALLON}
# The number of minor units in the major unit, for "2 lb 3 oz" and "1 kg 500 g".
COMPOUND_UNIT_RATIOS = {
    (ImportUnit.POUND, ImportUnit.OUNCE): vocabulary.OUNCES_PER_POUND,
    (ImportUnit.KILOGRAM, ImportUnit.GRAM): 1000,
    (ImportUnit.LITER, ImportUnit.MILLILITER): 1000,
}
# "1kg500" has 500 g, whereas "1kg5" could have 5 g or 500 g.
MIN_IMPLIED_GRAMS = 100


class SourceQuantity(NamedTuple):
    value: Decimal
    unit: ImportUnit
    item_count: int | None = None


class WrittenUnit(NamedTuple):
    unit: ImportUnit | None
    factor: int = 1
    # The denominator of a dose: 10,000 for L/ha.
    area_m2: Decimal | None = None


class QuantityColumn(NamedTuple):
    column_index: int
    header_unit: WrittenUnit
    is_weight: bool


def parse_unit(keyword: str, field: ImportField) -> WrittenUnit:
    name, _, area_keyword = keyword.partition("/")
    unit, factor = vocabulary.SCALED_UNITS.get(name) or (UNITS_BY_KEYWORD.get(name), 1)
    area_m2 = vocabulary.M2_BY_AREA_KEYWORD.get(area_keyword)
    if unit is None or (area_keyword and area_m2 is None):
        raise RowError(RowErrorCode.UNKNOWN_UNIT, field)
    return WrittenUnit(unit, factor, area_m2)


def build_column(index: int, header: str) -> QuantityColumn:
    if area_m2 := headers.find_dose_area_m2(header):
        unit = WrittenUnit(headers.find_header_unit(header, UNITS_BY_KEYWORD), area_m2=area_m2)
    elif scaled_unit := headers.find_header_unit(header, vocabulary.SCALED_UNITS):
        unit = WrittenUnit(*scaled_unit)
    else:
        unit = WrittenUnit(headers.find_quantity_unit(header))
    return QuantityColumn(index, unit, headers.is_weight_header(header))


def get_amount_unit(amount: Amount) -> ImportUnit:
    if amount.unit_keyword not in UNITS_BY_KEYWORD:
        raise RowError(RowErrorCode.UNKNOWN_UNIT, ImportField.QUANTITY)
    return UNITS_BY_KEYWORD[amount.unit_keyword]


def combine_amounts(major: Amount, minor: Amount) -> SourceQuantity:
    unit = get_amount_unit(major)
    if not minor.unit_keyword and unit is ImportUnit.POUND:
        minor_unit = ImportUnit.OUNCE
    elif (
        not minor.unit_keyword and unit is ImportUnit.KILOGRAM and minor.value >= MIN_IMPLIED_GRAMS
    ):
        minor_unit = ImportUnit.GRAM
    else:
        minor_unit = get_amount_unit(minor)
    ratio = COMPOUND_UNIT_RATIOS.get((unit, minor_unit))
    if ratio is None:
        raise RowError(RowErrorCode.CONFLICTING_UNITS, ImportField.QUANTITY)
    return SourceQuantity(major.value + minor.value / ratio, unit)


def merge_quantities(first: SourceQuantity, second: SourceQuantity) -> SourceQuantity:
    """Use second as the item count or the remainder of first, where its unit allows."""
    if second.unit in COUNT_UNITS and second.value and not second.value % 1:
        return first._replace(item_count=int(second.value))
    for major, minor in [(first, second), (second, first)]:
        if ratio := COMPOUND_UNIT_RATIOS.get((major.unit, minor.unit)):
            value = combine_column_values(major.value, minor.value, ratio=ratio)
            if value is None:
                raise RowError(RowErrorCode.CONFLICTING_UNITS, ImportField.QUANTITY)
            return SourceQuantity(value, major.unit, first.item_count)
    return first


class QuantityReader:
    def __init__(self, measures: MeasureReader, *, has_options: bool) -> None:
        self.measures = measures
        self.cells = measures.cells
        self.units_by_type = {} if has_options else STANDARD_UNITS_BY_TYPE
        header_texts = self.cells.table.get_headers(ImportField.QUANTITY)
        self.columns = [build_column(index, header) for index, header in header_texts.items()]

    @cached_property
    def has_written_units(self) -> bool:
        table = self.cells.table
        # An unknown unit: "Yield (bushels)".
        if headers.BRACKETED_TEXT.search(table.get_header(ImportField.QUANTITY)):
            return True
        return bool(table.collect_cells(ImportField.UNIT)) or any(
            unit_keyword
            for cell in table.collect_cells(ImportField.QUANTITY)
            for _, unit_keyword in split_amount(vocabulary.normalize_keyword(str(cell)))
        )

    def read_written_unit(self, row: Row, column: QuantityColumn, amount: Amount) -> WrittenUnit:
        """Use the unit in the cell, else in the header, else in the unit column."""
        written = column.header_unit
        if amount.unit_keyword:
            written = parse_unit(amount.unit_keyword, ImportField.QUANTITY)
        if keyword := self.cells.read_keyword(row, ImportField.UNIT):
            row_unit = parse_unit(keyword, ImportField.UNIT)
            # Beside a count and a weight, the unit column describes the count.
            is_count_unit = row_unit.unit in COUNT_UNITS and len(self.columns) > 1
            if written.unit and written.unit is not row_unit.unit and not is_count_unit:
                raise RowError(RowErrorCode.CONFLICTING_UNITS, ImportField.UNIT)
            if written.unit is None and not (is_count_unit and column.is_weight):
                written = row_unit
        return written

    def select_default_unit(self, row: Row, activity_type: ActivityType) -> ImportUnit:
        if activity_type in self.units_by_type and not self.has_written_units:
            return self.units_by_type[activity_type]
        default_unit = self.cells.apply_default(
            row, ImportField.UNIT, self.cells.options.default_unit, placeholder=ImportUnit.KILOGRAM
        )
        if activity_type is ActivityType.WATERING and default_unit not in VOLUME_UNITS:
            raise RowError(RowErrorCode.MISSING_VALUE, ImportField.UNIT)
        return default_unit

    def convert_amounts(
        self, row: Row, column: QuantityColumn, amounts: list[Amount], activity_type: ActivityType
    ) -> SourceQuantity:
        if len(amounts) > 1:
            (value, unit, _), rate_area_m2 = combine_amounts(*amounts), None
        else:
            written_unit, factor, rate_area_m2 = self.read_written_unit(row, column, amounts[0])
            value = amounts[0].value * factor
            unit = written_unit or self.select_default_unit(row, activity_type)
        if rate_area_m2 := rate_area_m2 or column.header_unit.area_m2:
            treated_area_m2 = self.measures.read_area_m2(row, ImportField.TREATED_AREA)
            if treated_area_m2 is None:
                raise RowError(RowErrorCode.MISSING_VALUE, ImportField.TREATED_AREA)
            value = value * treated_area_m2 / rate_area_m2
        return SourceQuantity(value, unit)

    def read_quantity(self, row: Row, activity_type: ActivityType) -> SourceQuantity | None:
        if ounces := self.cells.read_amount(row, ImportField.OUNCES):
            pounds = self.cells.read_amount(row, ImportField.QUANTITY) or Amount(Decimal(0), "")
            header_unit = self.columns[0].header_unit.unit if self.columns else None
            return combine_amounts(
                Amount(pounds.value, pounds.unit_keyword or header_unit or ImportUnit.POUND),
                Amount(ounces.value, ounces.unit_keyword or ImportUnit.OUNCE),
            )
        quantity, has_zero = None, False
        for column in self.columns:
            amounts = self.cells.read_amounts(row, ImportField.QUANTITY, column.column_index)
            if not any(value for value, _ in amounts):
                has_zero = has_zero or bool(amounts)
            elif quantity is None:
                quantity = self.convert_amounts(row, column, amounts, activity_type)
            elif column.header_unit.area_m2 is None:
                # The unit column can name a count here, but its measured units describe quantity.
                count_unit = vocabulary.COUNT_UNITS_BY_KEYWORD.get(
                    amounts[0].unit_keyword or self.cells.read_keyword(row, ImportField.UNIT)
                )
                if unit := column.header_unit.unit or count_unit:
                    value = amounts[0].value * column.header_unit.factor
                    quantity = merge_quantities(quantity, SourceQuantity(value, unit))
        if quantity is None and has_zero and activity_type is ActivityType.HARVEST:
            raise RowError(RowErrorCode.OUT_OF_RANGE, ImportField.QUANTITY)
        return quantity
