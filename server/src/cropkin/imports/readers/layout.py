"""Checks that a row is a record, and that its cells are below their headers."""

import re

from cropkin.imports.adjacent_tables import KEY_FIELDS
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.headers import UNIT_WORDS
from cropkin.imports.options import ImportField
from cropkin.imports.readers.cells import CellReader
from cropkin.imports.readers.split_numbers import SplitNumberReader
from cropkin.imports.rows import Cell, Row
from cropkin.imports.table import SUMMED_FIELDS, map_fields_by_index
from cropkin.imports.vocabulary import EMPTY_KEYWORDS, normalize_keyword

# After a crop name, "moyenne" is a size.
TOTAL_LABEL = re.compile(
    r"\b(?:(?:sub)?totals?|totaux|sum|somme|cumul|average|^mean|^moyenne)\b", re.IGNORECASE
)


def is_remark(cell: Cell) -> bool:
    keyword = normalize_keyword(str(cell))
    return keyword[:1].isalpha() and keyword not in UNIT_WORDS and keyword not in EMPTY_KEYWORDS


class LayoutReader:
    def __init__(self, cells: CellReader) -> None:
        self.table = table = cells.table
        header_row = table.section.header_row
        self.key_indexes = [table.primary_indexes.get(field) for field in KEY_FIELDS]
        self.fields_by_index = map_fields_by_index(table.column_indexes)
        self.split_numbers = (
            SplitNumberReader(cells, header_row)
            if header_row and table.sheet.delimiter == ","
            else None
        )

    def is_total_row(self, row: Row) -> bool:
        """The label is in the date or crop cell, or in any cell when both are empty."""
        texts = [str(row.get_cell(index)) for index in self.key_indexes]
        has_label = any(map(TOTAL_LABEL.search, texts if any(texts) else row.list_texts()))
        return has_label and not self.table.get_cell(row, ImportField.ACTIVITY_ID)

    def has_shifted_cells(self, row: Row) -> bool:
        """Detect a delimiter inside an unquoted value."""
        header_row = self.table.section.header_row
        if header_row is None or self.table.sheet.delimiter is None:
            return False
        column_count = len(header_row.cells)
        extra_cells = row.cells[column_count:]
        if not any(extra_cells):
            return False
        # A shift would move the last column's number, not a remark, into the first extra cell.
        last_field = self.fields_by_index.get(column_count - 1)
        return not (last_field in SUMMED_FIELDS and all(map(is_remark, filter(None, extra_cells))))

    def check_formulas(self, row: Row) -> None:
        """A formula without a saved result would otherwise read as an empty cell."""
        if uncalculated_cells := self.table.sheet.uncalculated_cells:
            for index, field in self.fields_by_index.items():
                if (row.number, row.column_offset + index) in uncalculated_cells:
                    raise RowError(RowErrorCode.UNCALCULATED_FORMULA, field, index)

    def align_row(self, row: Row) -> Row:
        """Return row with each cell below its header, or raise RowError."""
        # Such a table is often a summary of the first, which defaults would count twice.
        if row.column_offset and None in self.key_indexes:
            raise RowError(RowErrorCode.ADJACENT_TABLE)
        if self.is_total_row(row):
            raise RowError(RowErrorCode.TOTAL_ROW)
        self.check_formulas(row)
        if self.split_numbers:
            row = self.split_numbers.join_split_number(row)
        if self.has_shifted_cells(row):
            raise RowError(RowErrorCode.TOO_MANY_CELLS)
        return row
