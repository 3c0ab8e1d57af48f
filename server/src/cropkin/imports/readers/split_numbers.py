"""Finds an unquoted 1,5 in a comma-separated file, which the CSV reader returns as two cells."""

import re
from collections.abc import Collection
from functools import cached_property

from cropkin.imports import vocabulary
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.options import ImportField, SplitNumberReading
from cropkin.imports.readers.cells import CellReader
from cropkin.imports.rows import Row
from cropkin.imports.schemas import QuestionKind, QuestionStatus
from cropkin.imports.table import map_fields_by_index

INTEGER_PART = re.compile(r"(?:€ ?)?\d+")
FRACTION_PART = re.compile(r"\d{1,3} ?(?P<unit>[^\d ]\S*)?")
UNIT_KEYWORDS_BY_FIELD: dict[ImportField, Collection[str]] = {
    ImportField.QUANTITY: vocabulary.UNITS_BY_KEYWORD.keys() - vocabulary.COUNT_UNITS_BY_KEYWORD,
    ImportField.OUNCES: {"oz"},
    ImportField.LABOR: vocabulary.LABOR_UNITS_BY_KEYWORD,
    ImportField.COST: vocabulary.EURO_KEYWORDS,
    ImportField.SALE_PRICE: vocabulary.EURO_KEYWORDS,
    ImportField.PLOT_AREA: vocabulary.M2_BY_AREA_KEYWORD,
    ImportField.TREATED_AREA: vocabulary.M2_BY_AREA_KEYWORD,
}
TEXT_FIELDS = {
    ImportField.CROP,
    ImportField.VARIETY,
    ImportField.UNIT,
    ImportField.COST_LABEL,
    ImportField.PRODUCT,
    ImportField.TARGET,
    ImportField.NOTE,
}


class SplitNumberReader:
    def __init__(self, cells: CellReader, header_row: Row) -> None:
        self.cells = cells
        self.rows = cells.table.rows
        self.header_row = header_row
        # Some programs end every data row with a delimiter.
        has_final_delimiter = self.has_intact_decimals and all(
            len(row.cells) > len(header_row.cells) and row.cells[-1] == "" for row in self.rows
        )
        self.column_count = len(header_row.cells) + has_final_delimiter
        self.fields = map_fields_by_index(cells.table.column_indexes)
        self.number_indexes = sorted(
            index for index, field in self.fields.items() if field in UNIT_KEYWORDS_BY_FIELD
        )
        self.ambiguous_indexes = list(filter(self.is_ambiguous_column, self.number_indexes))

    @cached_property
    def has_uneven_rows(self) -> bool:
        """True for a file typed by hand. A spreadsheet writes every cell of every row."""
        header_cells = self.header_row.cells
        lengths = {len(row.cells) for row in self.rows}
        return any(length > len(header_cells) or any(header_cells[length:]) for length in lengths)

    @cached_property
    def has_intact_decimals(self) -> bool:
        return any("." in text or "," in text for text in self.cells.separators.number_texts)

    def is_text_column(self, index: int) -> bool:
        if index in self.fields:
            return self.fields[index] in TEXT_FIELDS
        return not self.header_row.get_cell(index) or any(
            str(row.get_cell(index))[:1].isalpha() for row in self.rows
        )

    def is_ambiguous_column(self, index: int) -> bool:
        """Whether a number can be split at index in a row that is no longer than the header."""
        # Ounces follow pounds, and minutes follow hours.
        has_minor_unit = self.fields.get(index + 1) in (ImportField.OUNCES, self.fields[index])
        if has_minor_unit or self.cells.table.is_logbook_export:
            return False
        if self.has_uneven_rows:
            return self.is_text_column(index + 1) or not self.has_intact_decimals
        has_empty_last_cell = any(row.cells[-1] == "" for row in self.rows)
        return not (has_empty_last_cell or self.has_intact_decimals) and self.is_text_column(
            index + 1
        )

    def is_split_at(self, row: Row, index: int) -> bool:
        fraction = FRACTION_PART.fullmatch(str(row.get_cell(index + 1)))
        if not (fraction and INTEGER_PART.fullmatch(str(row.get_cell(index)))):
            return False
        # Joining would move a text into a column of numbers.
        if index + 1 in self.number_indexes and str(row.get_cell(index + 2))[:1].isalpha():
            return False
        unit = vocabulary.normalize_keyword(fraction["unit"] or "")
        return not unit or unit in UNIT_KEYWORDS_BY_FIELD[self.fields[index]]

    def join_split_number(self, row: Row) -> Row:
        """Raise RowError for a row with two readings, unless options.split_number selects one."""
        has_extra_cell = len(row.cells) > self.column_count
        candidate_indexes = self.number_indexes if has_extra_cell else self.ambiguous_indexes
        indexes = [index for index in candidate_indexes if self.is_split_at(row, index)]
        if not indexes:
            return row
        start, end = indexes[0], indexes[0] + 2
        number_text = ",".join(map(str, row.cells[start:end]))
        reading = self.cells.options.split_number
        status = QuestionStatus.ANSWERED if reading else QuestionStatus.OPTIONAL
        self.cells.questions.record_question(
            row, QuestionKind.SPLIT_NUMBER, status, sample=number_text
        )
        if reading is SplitNumberReading.TWO_CELLS:
            return row
        # In 1,5,3 either comma can be the decimal one.
        if reading is None or len(indexes) > 1:
            raise RowError(RowErrorCode.SPLIT_NUMBER, self.fields[start], start, value=number_text)
        return row._replace(cells=[*row.cells[:start], number_text, *row.cells[end:]])
