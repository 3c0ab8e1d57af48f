from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property
from typing import NamedTuple

from cropkin.core import limits
from cropkin.core.cell_text import unescape_cell_text
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.numbers import detect_decimal_separators, list_readings, split_amount
from cropkin.imports.options import DecimalSeparator, ImportField, ImportOptions
from cropkin.imports.questions import AnswerT, QuestionLog
from cropkin.imports.rows import Row
from cropkin.imports.schemas import QuestionKind, QuestionStatus
from cropkin.imports.table import Table
from cropkin.imports.vocabulary import EMPTY_KEYWORDS, ValueT, normalize_keyword

DECIMAL_FIELDS = [
    ImportField.QUANTITY,
    ImportField.OUNCES,
    ImportField.LABOR,
    ImportField.COST,
    ImportField.SALE_PRICE,
    ImportField.PLOT_AREA,
    ImportField.TREATED_AREA,
]
# Excel writes semicolons in the locales that have a decimal comma.
SEPARATORS_BY_DELIMITER = {",": DecimalSeparator.POINT, ";": DecimalSeparator.COMMA}
DEFAULT_QUESTION_KINDS = {
    ImportField.DATE: QuestionKind.DEFAULT_DATE,
    ImportField.TYPE: QuestionKind.DEFAULT_TYPE,
    ImportField.PLOT: QuestionKind.DEFAULT_PLOT,
    ImportField.CROP: QuestionKind.DEFAULT_CROP,
    ImportField.UNIT: QuestionKind.DEFAULT_UNIT,
}


class Amount(NamedTuple):
    value: Decimal
    unit_keyword: str


@dataclass(frozen=True)
class CellReader:
    """Reads the cell of a field as text, as a keyword or as numbers."""

    table: Table
    options: ImportOptions
    questions: QuestionLog

    @cached_property
    def proven_separators(self) -> set[DecimalSeparator]:
        return detect_decimal_separators(
            cell for field in DECIMAL_FIELDS for cell in self.table.collect_cells(field)
        )

    def infer_separator(self, number_text: str) -> DecimalSeparator | None:
        """Return the decimal separator for a number like 1,500 or 1.500, if the file implies it."""
        if self.proven_separators == {DecimalSeparator.POINT}:
            return DecimalSeparator.POINT
        # Neither English nor French groups with points, so 1.500 beside 1,5 stays ambiguous.
        separator = DecimalSeparator.COMMA if "," in number_text else DecimalSeparator.POINT
        usual_separator = SEPARATORS_BY_DELIMITER.get(self.table.sheet.delimiter or "")
        is_implied = (
            self.proven_separators == {separator}
            if self.proven_separators
            else usual_separator is separator
        )
        return separator if is_implied else None

    def read_text(self, row: Row, field: ImportField) -> str:
        cell = self.table.get_cell(row, field)
        return "" if cell == "" else unescape_cell_text(str(cell))

    def read_keyword(self, row: Row, field: ImportField) -> str:
        """Return "" for an empty cell and for a marker such as "n/a"."""
        text = self.read_text(row, field)
        keyword = text and normalize_keyword(text)
        return "" if keyword in EMPTY_KEYWORDS else keyword

    def read_name(self, row: Row, field: ImportField) -> str | None:
        if not self.read_keyword(row, field):
            return None
        name = " ".join(self.read_text(row, field).split())
        if len(name) > limits.MAX_NAME_LENGTH:
            raise RowError(RowErrorCode.TEXT_TOO_LONG, field)
        return name

    def read_choice(
        self, row: Row, field: ImportField, choices: Mapping[str, ValueT], error_code: RowErrorCode
    ) -> ValueT | None:
        keyword = self.read_keyword(row, field)
        if keyword and keyword not in choices:
            raise RowError(error_code, field)
        return choices.get(keyword)

    def apply_default(
        self, row: Row, field: ImportField, default: AnswerT | None, *, placeholder: AnswerT
    ) -> AnswerT:
        """A missing column requires default. Without it, an empty cell only fails its row."""
        kind = DEFAULT_QUESTION_KINDS[field]
        if default is None and field in self.table.column_indexes:
            self.questions.record_question(row, kind, QuestionStatus.OPTIONAL)
            raise RowError(RowErrorCode.MISSING_VALUE, field)
        return self.questions.require_answer(row, kind, default, placeholder=placeholder)

    def parse_number(self, row: Row, field: ImportField, number_text: str) -> Decimal:
        readings = list_readings(number_text)
        if not readings:
            raise RowError(RowErrorCode.INVALID_NUMBER, field)
        if len(values := set(readings.values())) == 1:
            return values.pop()
        separator = self.infer_separator(number_text)
        if separator is None or self.options.decimal_separator:
            separator = self.questions.require_answer(
                row,
                QuestionKind.DECIMAL_SEPARATOR,
                self.options.decimal_separator,
                placeholder=DecimalSeparator.POINT,
                sample=number_text,
            )
        return readings[separator]

    def read_amounts(self, row: Row, field: ImportField) -> list[Amount]:
        """Return no amount for an empty cell, and two for a cell such as "2 lb 3 oz"."""
        cell = self.table.get_cell(row, field)
        if isinstance(cell, Decimal):
            amounts = [Amount(cell, "")]
        elif keyword := cell and self.read_keyword(row, field):
            amounts = [
                Amount(self.parse_number(row, field, number_text), unit_keyword)
                for number_text, unit_keyword in split_amount(keyword)
            ]
        else:
            return []
        if not amounts:
            raise RowError(RowErrorCode.INVALID_NUMBER, field)
        if not all(value.is_finite() and 0 <= value <= limits.MAX_NUMBER for value, _ in amounts):
            raise RowError(RowErrorCode.OUT_OF_RANGE, field)
        return amounts

    def read_amount(self, row: Row, field: ImportField) -> Amount | None:
        amounts = self.read_amounts(row, field)
        if len(amounts) > 1:
            raise RowError(RowErrorCode.INVALID_NUMBER, field)
        return amounts[0] if amounts else None
