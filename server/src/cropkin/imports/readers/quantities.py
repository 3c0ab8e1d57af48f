from decimal import Decimal
from typing import NamedTuple

from cropkin.activities.models import ActivityType
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.headers import find_quantity_unit, match_header
from cropkin.imports.options import ImportField, ImportUnit
from cropkin.imports.readers.cells import Amount, CellReader
from cropkin.imports.rows import Row
from cropkin.imports.vocabulary import METRIC_CONVERSIONS, OUNCES_PER_POUND, UNITS_BY_KEYWORD

VOLUME_UNITS = {ImportUnit.LITER, ImportUnit.MILLILITER, ImportUnit.CUBIC_METER, ImportUnit.GALLON}
# The number of minor units in the major unit, for "2 lb 3 oz" and "1 kg 500 g".
COMPOUND_UNIT_RATIOS = {
    (ImportUnit.POUND, ImportUnit.OUNCE): OUNCES_PER_POUND,
    (ImportUnit.KILOGRAM, ImportUnit.GRAM): 1000,
}


class SourceQuantity(NamedTuple):
    value: Decimal
    unit: ImportUnit


def get_amount_unit(amount: Amount) -> ImportUnit:
    if amount.unit_keyword not in UNITS_BY_KEYWORD:
        raise RowError(RowErrorCode.UNKNOWN_UNIT, ImportField.QUANTITY)
    return UNITS_BY_KEYWORD[amount.unit_keyword]


def combine_amounts(major: Amount, minor: Amount) -> SourceQuantity:
    unit = get_amount_unit(major)
    ratio = COMPOUND_UNIT_RATIOS.get((unit, get_amount_unit(minor)))
    if ratio is None:
        raise RowError(RowErrorCode.CONFLICTING_UNITS, ImportField.QUANTITY)
    return SourceQuantity(major.value + minor.value / ratio, unit)


class QuantityReader:
    def __init__(self, cells: CellReader) -> None:
        self.cells = cells
        self.header_unit = find_quantity_unit(cells.table.get_header(ImportField.QUANTITY))
        fields = [match.field for match in map(match_header, cells.table.headers) if match]
        self.has_second_quantity = fields.count(ImportField.QUANTITY) > 1

    def read_unit(self, row: Row, amount: Amount, activity_type: ActivityType) -> ImportUnit:
        """Use the unit in the cell, else in the header, else in the unit column."""
        unit = get_amount_unit(amount) if amount.unit_keyword else self.header_unit
        column_unit = self.cells.read_choice(
            row, ImportField.UNIT, UNITS_BY_KEYWORD, RowErrorCode.UNKNOWN_UNIT
        )
        # Beside a count and a weight, the unit column describes the count.
        is_count_unit = column_unit not in METRIC_CONVERSIONS and self.has_second_quantity
        if unit and column_unit and unit is not column_unit and not is_count_unit:
            raise RowError(RowErrorCode.CONFLICTING_UNITS, ImportField.UNIT)
        if written_unit := unit or column_unit:
            return written_unit
        default_unit = self.cells.apply_default(
            row, ImportField.UNIT, self.cells.options.default_unit, placeholder=ImportUnit.KILOGRAM
        )
        if activity_type is ActivityType.WATERING and default_unit not in VOLUME_UNITS:
            raise RowError(RowErrorCode.MISSING_VALUE, ImportField.UNIT)
        return default_unit

    def read_quantity(self, row: Row, activity_type: ActivityType) -> SourceQuantity | None:
        if ounces := self.cells.read_amount(row, ImportField.OUNCES):
            pounds = self.cells.read_amount(row, ImportField.QUANTITY) or Amount(Decimal(0), "")
            return combine_amounts(
                Amount(pounds.value, pounds.unit_keyword or self.header_unit or ImportUnit.POUND),
                Amount(ounces.value, ounces.unit_keyword or ImportUnit.OUNCE),
            )
        match self.cells.read_amounts(row, ImportField.QUANTITY):
            case [amount]:
                return SourceQuantity(amount.value, self.read_unit(row, amount, activity_type))
            case [major, minor]:
                return combine_amounts(major, minor)
            case _:
                return None
