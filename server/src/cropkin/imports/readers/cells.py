import re
from collections.abc import Mapping
from decimal import Decimal
from functools import lru_cache
from typing import NamedTuple

from cropkin.core import limits
from cropkin.core.cell_text import unescape_cell_text
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.numbers import CACHE_SIZE, expand_fraction, list_readings, split_amount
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


class WrittenNumber(NamedTuple):
    text: str
    unit_keyword: str
    # None when it depends on the decimal separator.
    value: Decimal | None


def convert_to_text(cell: Cell) -> str:
    return "" if cell == "" else unescape_cell_text(str(cell))


def convert_to_keyword(cell: Cell) -> str:
    """Return "" for an empty cell and for a marker such as "n/a"."""
    keyword = "" if cell == "" else normalize_keyword(convert_to_text(cell))
    return "" if keyword in EMPTY_KEYWORDS else keyword


def parse_numbers(text: str) -> list[WrittenNumber] | None:
    """Return [] for an empty text, and None for one that is not an amount."""
    keyword = convert_to_keyword(expand_fraction(text))
    numbers = []
    for number_text, unit_keyword in split_amount(keyword):
        values = set(list_readings(number_text).values())
        if not values:
            return None
        value = values.pop() if len(values) == 1 else None
        numbers.append(WrittenNumber(number_text, unit_keyword, value))
    return None if keyword and not numbers else numbers


class CellReader:
    """Reads the cell of a field as text, as a keyword or as numbers."""

    def __init__(self, table: Table, options: ImportOptions, questions: QuestionLog) -> None:
        self.table = table
        self.options = options
        self.questions = questions
        self.indexes = table.primary_indexes
        self.separators = SeparatorResolver(table, options, questions)
        # Cells repeat across rows. The caches are per file, so that they are freed with it.
        self.convert_to_keyword = lru_cache(CACHE_SIZE)(convert_to_keyword)
        self.parse_numbers = lru_cache(CACHE_SIZE)(parse_numbers)

    def read_text(self, row: Row, field: ImportField) -> str:
        return convert_to_text(row.get_cell(self.indexes[field])) if field in self.indexes else ""

    def read_label(self, row: Row, field: ImportField) -> str:
        """Replace line breaks, non-breaking spaces and runs of spaces with one space."""
        return " ".join(self.read_text(row, field).split())

    def read_keyword(self, row: Row, field: ImportField) -> str:
        if field not in self.indexes:
            return ""
        return self.convert_to_keyword(str(row.get_cell(self.indexes[field])))

    def read_name(self, row: Row, field: ImportField) -> str | None:
        keyword = self.read_keyword(row, field)
        if not keyword:
            return None
        if keyword in DITTO_KEYWORDS or FORMULA_ERROR.fullmatch(keyword):
            raise RowError(RowErrorCode.INVALID_VALUE, field)
        name = self.read_label(row, field)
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

    def read_amounts(self, row: Row, field: ImportField, index: int) -> list[Amount]:
        """Return no amount for an empty cell, and two for a cell such as "2 lb 3 oz"."""
        cell = row.get_cell(index)
        numbers = (
            self.parse_numbers(cell) if isinstance(cell, str) else [WrittenNumber("", "", cell)]
        )
        if numbers is None:
            raise RowError(RowErrorCode.INVALID_NUMBER, field, index)
        amounts = []
        for text, unit_keyword, value in numbers:
            if value is None:
                separator = self.separators.resolve_separator(row, index, text, unit_keyword)
                value = list_readings(text)[separator]
            if not (value.is_finite() and 0 <= value <= limits.MAX_NUMBER):
                raise RowError(RowErrorCode.OUT_OF_RANGE, field, index)
            amounts.append(Amount(value, unit_keyword))
        return amounts

    def read_amount(self, row: Row, field: ImportField) -> Amount | None:
        index = self.indexes.get(field)
        if index is None:
            return None
        amounts = self.read_amounts(row, field, index)
        if len(amounts) > 1:
            raise RowError(RowErrorCode.INVALID_NUMBER, field)
        return amounts[0] if amounts else None
