"""Separates the header from the data rows, and assigns a field to each column."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice, pairwise

from cropkin.catalog.schemas import Language
from cropkin.catalog.service import build_crop_index, normalize_name
from cropkin.core import limits
from cropkin.core.errors import InvalidFieldError
from cropkin.imports import headers, vocabulary
from cropkin.imports.errors import EmptyFileError, RowError, RowErrorCode, TooManyRowsError
from cropkin.imports.numbers import MAX_AMOUNT_LENGTH, list_readings
from cropkin.imports.options import ColumnChoice, ImportField, ImportUnit
from cropkin.imports.rows import Cell, Row, Sheet
from cropkin.imports.schemas import ImportColumn

SAMPLE_COUNT = 3
SAMPLE_SEARCH_COUNT = 200
MIN_RECORD_CELL_COUNT = 3
TOTAL_LABEL = re.compile(r"(grand |sub-?|sous[- ])?(totals?|totaux|sum|somme)\b", re.IGNORECASE)
DATE_FORMAT_WORDS = {"dd", "jj", "mm", "yy", "yyyy", "aa", "aaaa", "hh"}


@dataclass(frozen=True, kw_only=True)
class Table:
    sheet: Sheet
    header_row: Row | None
    headers: list[str]
    rows: list[Row]
    guessed_indexes: dict[ImportField, int]
    column_indexes: dict[ImportField, int]

    def get_header(self, field: ImportField) -> str:
        return self.headers[self.column_indexes[field]] if field in self.column_indexes else ""

    def get_cell(self, row: Row, field: ImportField) -> Cell:
        return row.get_cell(self.column_indexes[field]) if field in self.column_indexes else ""

    def collect_cells(self, field: ImportField) -> set[Cell]:
        return {self.get_cell(row, field) for row in self.rows} - {""}

    def has_shifted_cells(self, row: Row) -> bool:
        """Detect a delimiter inside an unquoted value, as in a comma-separated 1,5."""
        if self.header_row is None or self.sheet.delimiter is None:
            return False
        extra_cells = row.cells[len(self.header_row.cells) :]
        if not extra_cells:
            return False
        has_split_number = self.sheet.delimiter == "," and any(
            str(left).isdigit() and str(right).isdigit() for left, right in pairwise(row.cells)
        )
        return any(extra_cells) or has_split_number

    def is_total_row(self, row: Row) -> bool:
        """The label is in the date or crop cell, or in any cell when both are empty."""
        texts = [str(self.get_cell(row, field)) for field in (ImportField.DATE, ImportField.CROP)]
        return any(map(TOTAL_LABEL.match, texts if any(texts) else row.list_texts()))

    def check_row_layout(self, row: Row) -> None:
        if self.header_row and row.number < self.header_row.number:
            raise RowError(RowErrorCode.ABOVE_HEADER)
        if self.header_row and row.cells == self.header_row.cells:
            raise RowError(RowErrorCode.REPEATED_HEADER)
        if self.is_total_row(row):
            raise RowError(RowErrorCode.TOTAL_ROW)
        if self.has_shifted_cells(row):
            raise RowError(RowErrorCode.TOO_MANY_CELLS)

    def describe_columns(self) -> Iterator[ImportColumn]:
        fields = {index: field for field, index in self.column_indexes.items()}
        guessed_fields = {index: field for field, index in self.guessed_indexes.items()}
        for index, header in enumerate(self.headers):
            texts = (str(row.get_cell(index))[: limits.MAX_LABEL_LENGTH] for row in self.rows)
            samples = list(dict.fromkeys(islice(filter(None, texts), SAMPLE_SEARCH_COUNT)))
            if header or samples:
                yield ImportColumn(
                    index=index,
                    header=header,
                    field=fields.get(index),
                    guessed_field=guessed_fields.get(index),
                    samples=samples[:SAMPLE_COUNT],
                )


def is_unit_row(row: Row) -> bool:
    words = {word for text in row.list_texts() for word in headers.split_header(text)}
    return bool(words) and words <= headers.UNIT_WORDS | DATE_FORMAT_WORDS | {"en", "in"}


def is_same_weight(rows: Sequence[Row], *, pound_index: int, ounce_index: int) -> bool:
    """Distinguish one weight written in both units from whole pounds plus a remainder."""
    comparisons = [
        abs(pounds * vocabulary.OUNCES_PER_POUND - ounces) < 1
        for row in rows[:SAMPLE_SEARCH_COUNT]
        for pounds in list_readings(str(row.get_cell(pound_index))[:MAX_AMOUNT_LENGTH]).values()
        for ounces in list_readings(str(row.get_cell(ounce_index))[:MAX_AMOUNT_LENGTH]).values()
    ]
    return comparisons.count(True) > comparisons.count(False)


def guess_column_indexes(header_texts: list[str], rows: Sequence[Row]) -> dict[ImportField, int]:
    matches = [
        (match.rank, index, match.field)
        for index, header in enumerate(header_texts)
        if (match := headers.match_header(header))
    ]
    indexes = {field: index for _, index, field in sorted(matches, reverse=True)}
    # In a harvest list, "product" names the crop.
    if indexes.keys().isdisjoint({ImportField.CROP, ImportField.TYPE}) and (
        (index := indexes.get(ImportField.PRODUCT)) is not None
        and any(is_catalog_name(str(row.get_cell(index))) for row in rows[:SAMPLE_SEARCH_COUNT])
    ):
        indexes[ImportField.CROP] = indexes.pop(ImportField.PRODUCT)

    units = {
        headers.find_quantity_unit(header_texts[index]): index
        for _, index, field in reversed(matches)
        if field is ImportField.QUANTITY
    }
    if ImportUnit.OUNCE in units and units.get(ImportUnit.POUND) == indexes[ImportField.QUANTITY]:
        pound_index, ounce_index = units[ImportUnit.POUND], units[ImportUnit.OUNCE]
        if not is_same_weight(rows, pound_index=pound_index, ounce_index=ounce_index):
            indexes[ImportField.OUNCES] = ounce_index
    return indexes


def is_catalog_name(name: str) -> bool:
    return normalize_name(name) in build_crop_index(Language.ENGLISH)


def apply_column_choices(
    guessed_indexes: dict[ImportField, int], choices: Sequence[ColumnChoice], *, column_count: int
) -> dict[ImportField, int]:
    chosen_fields = {choice.index: choice.field for choice in choices}
    if any(index >= column_count for index in chosen_fields):
        raise InvalidFieldError(
            "unknown_column", f"index must be below {column_count}", field="options.columns"
        )
    kept_indexes = {
        field: index for field, index in guessed_indexes.items() if index not in chosen_fields
    }
    return kept_indexes | {field: index for index, field in chosen_fields.items() if field}


def build_table(sheet: Sheet, choices: Sequence[ColumnChoice]) -> Table:
    column_count = max((len(row.cells) for row in sheet.rows), default=0)
    header_row, header_texts, rows = None, [""] * column_count, sheet.rows
    records_above_header = []
    if (header_index := headers.find_header_index(sheet.rows)) is not None:
        header_row, *rows = sheet.rows[header_index:]
        label_rows = [header_row, rows.pop(0)] if rows and is_unit_row(rows[0]) else [header_row]
        header_texts = [join_header(label_rows, index) for index in range(column_count)]
        # Unlike titles, they are reported as errors.
        records_above_header = [
            row
            for row in sheet.rows[:header_index]
            if headers.has_numeric_cell(row) and len(row.list_texts()) >= MIN_RECORD_CELL_COUNT
        ]
    if not rows:
        raise EmptyFileError
    if len(rows) > limits.MAX_IMPORT_ROWS:
        raise TooManyRowsError

    guessed_indexes = guess_column_indexes(header_texts, rows)
    return Table(
        sheet=sheet,
        header_row=header_row,
        headers=header_texts,
        rows=records_above_header + rows,
        guessed_indexes=guessed_indexes,
        column_indexes=apply_column_choices(guessed_indexes, choices, column_count=column_count),
    )


def join_header(label_rows: Sequence[Row], index: int) -> str:
    """Append the unit from the row below the header, if any: "Weight (kg)"."""
    name, *units = (str(row.get_cell(index))[: limits.MAX_LABEL_LENGTH] for row in label_rows)
    return " ".join([name, *(f"({unit.strip('()[]')})" for unit in units if unit)]).strip()
