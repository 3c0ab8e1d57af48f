"""Reads labor, money, areas and counts into their stored units."""

import re
from collections.abc import Collection
from decimal import ROUND_HALF_UP, Decimal

from cropkin.core.units import KG_PER_POUND
from cropkin.imports import vocabulary
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.headers import find_header_unit, split_header
from cropkin.imports.numbers import combine_column_values
from cropkin.imports.options import ImportField, ImportUnit, LaborUnit
from cropkin.imports.readers.cells import Amount, CellReader, convert_to_text
from cropkin.imports.rows import Row
from cropkin.imports.schemas import QuestionKind
from cropkin.imports.vocabulary import LABOR_UNITS_BY_KEYWORD, M2_BY_AREA_KEYWORD

CENT = Decimal("0.01")
MINUTES_PER_HOUR = 60
MINUTES_BY_LABOR_UNIT = {LaborUnit.MINUTES: 1, LaborUnit.HOURS: MINUTES_PER_HOUR}
CLOCK_DURATION = re.compile(r"(\d{1,4}):([0-5]\d)(?::[0-5]\d)?")


class MeasureReader:
    def __init__(self, cells: CellReader) -> None:
        self.cells = cells
        get_header = cells.table.get_header
        self.labor_units = {
            index: find_header_unit(header, LABOR_UNITS_BY_KEYWORD)
            for index, header in cells.table.get_headers(ImportField.LABOR).items()
        }
        self.price_unit = find_header_unit(
            get_header(ImportField.SALE_PRICE), vocabulary.UNITS_BY_KEYWORD
        )
        self.area_factors = {
            field: find_header_unit(get_header(field), M2_BY_AREA_KEYWORD)
            for field in (ImportField.PLOT_AREA, ImportField.TREATED_AREA)
        }
        self.other_currency_fields = {
            field
            for field in (ImportField.COST, ImportField.SALE_PRICE)
            if vocabulary.OTHER_CURRENCY_KEYWORDS.intersection(split_header(get_header(field)))
        }

    def select_labor_unit(self, row: Row, index: int, amount: Amount) -> LaborUnit:
        if amount.unit_keyword in LABOR_UNITS_BY_KEYWORD:
            return LABOR_UNITS_BY_KEYWORD[amount.unit_keyword]
        if amount.unit_keyword:
            raise RowError(RowErrorCode.UNKNOWN_UNIT, ImportField.LABOR, index)
        return self.labor_units[index] or self.cells.questions.require_answer(
            row,
            QuestionKind.LABOR_UNIT,
            self.cells.options.labor_unit,
            placeholder=LaborUnit.MINUTES,
            sample=convert_to_text(row.get_cell(index)),
        )

    def read_labor_column(self, row: Row, index: int) -> Decimal:
        """Return minutes."""
        if match := CLOCK_DURATION.fullmatch(convert_to_text(row.get_cell(index))):
            return Decimal(match[1]) * MINUTES_PER_HOUR + int(match[2])
        amounts = self.cells.read_amounts(row, ImportField.LABOR, index)
        # The 30 of "1h30" has no unit.
        amounts[1:] = [Amount(value, keyword or "min") for value, keyword in amounts[1:]]
        minutes = sum(
            amount.value * MINUTES_BY_LABOR_UNIT[self.select_labor_unit(row, index, amount)]
            for amount in amounts
            if amount.value
        )
        return Decimal(minutes)

    def read_labor_minutes(self, row: Row) -> int:
        """Use the first filled column, unless one holds hours and another minutes."""
        values = {
            unit: self.read_labor_column(row, index) for index, unit in self.labor_units.items()
        }
        minutes = next(filter(None, values.values()), Decimal(0))
        if values.get(LaborUnit.HOURS) and values.get(LaborUnit.MINUTES):
            hours = combine_column_values(
                values[LaborUnit.HOURS] / MINUTES_PER_HOUR,
                values[LaborUnit.MINUTES],
                ratio=MINUTES_PER_HOUR,
            )
            if hours is None:
                raise RowError(RowErrorCode.CONFLICTING_UNITS, ImportField.LABOR)
            minutes = hours * MINUTES_PER_HOUR
        return int(minutes.to_integral_value(ROUND_HALF_UP))

    def read_money(self, row: Row, field: ImportField) -> Decimal | None:
        """Return euros, rounded to cents. A sale price is per kilogram."""
        amount = self.cells.read_amount(row, field)
        if amount is None:
            return None
        euros, currency = amount
        if field is ImportField.SALE_PRICE:
            if currency.endswith("/kg"):
                currency = currency.removesuffix("/kg")
            elif self.price_unit is ImportUnit.POUND:
                euros /= KG_PER_POUND
        if currency in vocabulary.OTHER_CURRENCY_KEYWORDS or field in self.other_currency_fields:
            raise RowError(RowErrorCode.UNSUPPORTED_CURRENCY, field)
        if currency and currency not in vocabulary.EURO_KEYWORDS:
            raise RowError(RowErrorCode.INVALID_NUMBER, field)
        return euros.quantize(CENT, ROUND_HALF_UP)

    def read_area_m2(self, row: Row, field: ImportField) -> Decimal | None:
        amount = self.cells.read_amount(row, field)
        if amount is None:
            return None
        value, keyword = amount
        factor = M2_BY_AREA_KEYWORD.get(keyword) if keyword else self.area_factors[field]
        if factor is not None:
            return value * factor
        # The `plot` question then asks for the area.
        if field is ImportField.PLOT_AREA:
            return None
        raise RowError(RowErrorCode.UNKNOWN_UNIT, field)

    def read_integer(
        self, row: Row, field: ImportField, *, unit_keywords: Collection[str] = ()
    ) -> int | None:
        amount = self.cells.read_amount(row, field)
        if amount is None:
            return None
        if amount.value % 1 or (amount.unit_keyword and amount.unit_keyword not in unit_keywords):
            raise RowError(RowErrorCode.INVALID_NUMBER, field)
        return int(amount.value)
