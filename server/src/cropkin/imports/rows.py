"""The rows of a sheet, in one form for text files and workbooks."""

import re
import unicodedata
from collections.abc import Iterable, Iterator, Mapping, Sequence
from datetime import time, timedelta
from decimal import Decimal
from functools import lru_cache
from typing import NamedTuple

from cropkin.core import limits
from cropkin.imports.errors import FileTooLargeError, TooManyColumnsError, TooManyRowsError
from cropkin.imports.schemas import EncodingSample

CELL_CACHE_SIZE = 16_384
MAX_SPREADSHEET_ROW_NUMBER = 1_048_576
MAX_SPREADSHEET_COLUMN_COUNT = 16_384
# A workbook stores a repeated string once, so its cells can hold more text than its XML.
MAX_CHARACTER_COUNT = 2 * limits.MAX_IMPORT_BYTES
INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\u200b\ufeff]")

# A numeric workbook cell is a Decimal, which has no separator to interpret.
Cell = str | Decimal
# A row number and a column index of the sheet.
CellPosition = tuple[int, int]
# Maps a range's top cell to its last row number.
MergedRanges = Mapping[CellPosition, int]


class Row(NamedTuple):
    number: int
    cells: list[Cell]
    # The sheet column of cells[0]. It is above 0 in a table to the right of another.
    column_offset: int = 0

    @property
    def key(self) -> int:
        """Unique in the sheet, whereas adjacent tables share their row numbers."""
        return self.column_offset * MAX_SPREADSHEET_ROW_NUMBER + self.number

    def get_cell(self, index: int | None) -> Cell:
        return self.cells[index] if index is not None and index < len(self.cells) else ""

    def list_texts(self) -> list[str]:
        return [str(cell) for cell in self.cells if cell != ""]


class Sheet(NamedTuple):
    rows: list[Row]
    delimiter: str | None = None
    encoding_samples: Sequence[EncodingSample] = ()
    name: str | None = None
    workbook_sheet_names: Sequence[str] = ()
    has_several_dated_sheets: bool = False
    merged_ranges: MergedRanges | None = None
    uncalculated_cells: frozenset[CellPosition] = frozenset()


def clean_text(text: str) -> str:
    if not text.isprintable():
        text = INVISIBLE_CHARACTERS.sub("", text).replace("\r\n", "\n").replace("\r", "\n")
    return unicodedata.normalize("NFC", text).strip()


def convert_cell(value: object) -> Cell:
    match value:
        case str():
            return clean_text(value)
        case None:
            return ""
        case bool():
            return str(value)
        case int():
            return Decimal(value)
        case float():
            # Spreadsheets show 15 significant digits, which hides binary rounding errors.
            return Decimal(f"{value:.15g}")
        case time():
            return value.isoformat("seconds")
        case timedelta():
            return "{}:{:02}".format(*divmod(round(value / timedelta(minutes=1)), 60))
        case _:
            return str(value)


def iterate_rows(records: Iterable[Sequence[object]]) -> Iterator[Row]:
    """Skip records of only blanks and dashes. Raise FileError as soon as a limit is exceeded."""
    character_count = 0
    # Repeated cells then share one object. typed keeps True apart from 1.
    convert_cached = lru_cache(CELL_CACHE_SIZE, typed=True)(convert_cell)
    for number, record in enumerate(records, start=1):
        if number > MAX_SPREADSHEET_ROW_NUMBER:
            raise TooManyRowsError
        if not record:
            continue
        if any(record[limits.MAX_IMPORT_COLUMNS :]):
            raise TooManyColumnsError(row_number=number)
        row = Row(number, list(map(convert_cached, record[: limits.MAX_IMPORT_COLUMNS])))
        text = "".join(map(str, row.cells))
        character_count += len(record) + len(text)
        if character_count > MAX_CHARACTER_COUNT:
            raise FileTooLargeError(max_bytes=MAX_CHARACTER_COUNT)
        if text.strip("-"):
            yield row
