import re
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property
from typing import NamedTuple

from cropkin.core import limits
from cropkin.core.cell_text import unescape_cell_text
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.numbers import expand_fraction, list_readings, split_amount
from cropkin.imports.options import ImportField, ImportOptions
from cropkin.imports.questions import AnswerT, QuestionLog
from cropkin.imports.readers.separators import SeparatorResolver
from cropkin.imports.rows import Cell, Row
from cropkin.imports.schemas import QuestionKind, QuestionStatus
from cropkin.imports.table import Table
from cropkin.imports.vocabulary import DITTO_KEYWORDS, EMPTY_KEYWORDS, ValueT, normalize_keyword

FORMULA_ERROR = re.compile(r"#(?:n/a|[a-z/0]+ ?[!?])")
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


def convert_to_text(cell: Cell) -> str:
    return "" if cell == "" else unescape_cell_text(str(cell))


def convert_to_keyword(cell: Cell) -> str:
    """Return "" for an empty cell and for a marker such as "n/a"."""
    keyword = "" if cell == "" else normalize_keyword(convert_to_text(cell))
    return "" if keyword in EMPTY_KEYWORDS else keyword


@dataclass(frozen=True)
class CellReader:
    """Reads the cell of a field as text, as a keyword or as numbers."""

    table: Table
    options: ImportOptions
    questions: QuestionLog

    @cached_property
    def separators(self) -> SeparatorResolver:
        return SeparatorResolver(self.table, self.options, self.questions)

    def read_text(self, row: Row, field: ImportField) -> str:
        return convert_to_text(self.table.get_cell(row, field))

    def read_keyword(self, row: Row, field: ImportField) -> str:
        return convert_to_keyword(self.table.get_cell(row, field))

    def read_name(self, row: Row, field: ImportField) -> str | None:
        keyword = self.read_keyword(row, field)
        if not keyword:
            return None
        if keyword in DITTO_KEYWORDS or FORMULA_ERROR.fullmatch(keyword):
            raise RowError(RowErrorCode.INVALID_VALUE, field)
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
        """Without default, an empty cell only fails its row. Any other case requires default."""
        kind = DEFAULT_QUESTION_KINDS[field]
        if (
            default is None
            and field in self.table.column_indexes
            and not self.read_keyword(row, field)
        ):
            self.questions.record_question(row, kind, QuestionStatus.OPTIONAL)
            raise RowError(RowErrorCode.MISSING_VALUE, field)
        return self.questions.require_answer(row, kind, default, placeholder=placeholder)

    def parse_amounts(self, row: Row, index: int, keyword: str) -> list[Amount]:
        """Return [] when keyword is not an amount."""
        amounts = []
        for number_text, unit_keyword in split_amount(keyword):
            readings = list_readings(number_text)
            if not readings:
                return []
            if len(values := set(readings.values())) == 1:
                amounts.append(Amount(values.pop(), unit_keyword))
            else:
                separator = self.separators.resolve_separator(row, index, number_text, unit_keyword)
                amounts.append(Amount(readings[separator], unit_keyword))
        return amounts

    def read_amounts(self, row: Row, field: ImportField, index: int) -> list[Amount]:
        """Return no amount for an empty cell, and two for a cell such as "2 lb 3 oz"."""
        cell = row.get_cell(index)
        if isinstance(cell, Decimal):
            amounts = [Amount(cell, "")]
        elif keyword := cell and convert_to_keyword(expand_fraction(cell)):
            amounts = self.parse_amounts(row, index, keyword)
        else:
            return []
        if not amounts:
            raise RowError(RowErrorCode.INVALID_NUMBER, field, index)
        if not all(value.is_finite() and 0 <= value <= limits.MAX_NUMBER for value, _ in amounts):
            raise RowError(RowErrorCode.OUT_OF_RANGE, field, index)
        return amounts

    def read_amount(self, row: Row, field: ImportField) -> Amount | None:
        index = self.table.get_primary_index(field)
        if index is None:
            return None
        amounts = self.read_amounts(row, field, index)
        if len(amounts) > 1:
            raise RowError(RowErrorCode.INVALID_NUMBER, field)
        return amounts[0] if amounts else None
