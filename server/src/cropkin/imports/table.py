"""The data rows below one header, with a field assigned to each column."""

import re
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import islice, pairwise

from cropkin.core import limits
from cropkin.core.errors import InvalidFieldError
from cropkin.imports.columns import (
    SAMPLE_SEARCH_COUNT,
    ColumnIndexes,
    apply_column_choices,
    guess_column_indexes,
)
from cropkin.imports.errors import (
    EmptyFileError,
    FileError,
    RowError,
    RowErrorCode,
    TooManyRowsError,
)
from cropkin.imports.headers import MAX_READ_ROW_COUNT, UNIT_WORDS
from cropkin.imports.options import ColumnChoice, ImportField
from cropkin.imports.rows import Cell, Row, Sheet
from cropkin.imports.schemas import ImportColumn
from cropkin.imports.sections import Section, fill_merged_cells, split_sections
from cropkin.imports.vocabulary import EMPTY_KEYWORDS, normalize_keyword

SAMPLE_COUNT = 3
MAX_TABLE_COUNT = 500
# After a crop name, "moyenne" is a size.
TOTAL_LABEL = re.compile(
    r"\b(?:(?:sub)?totals?|totaux|sum|somme|cumul|average|^mean|^moyenne)\b", re.IGNORECASE
)
# Copying one of these down a merged range would multiply its total.
SUMMED_FIELDS = {
    ImportField.QUANTITY,
    ImportField.OUNCES,
    ImportField.ITEM_COUNT,
    ImportField.LABOR,
    ImportField.COST,
}


def is_remark(cell: Cell) -> bool:
    keyword = normalize_keyword(str(cell))
    return keyword[:1].isalpha() and keyword not in UNIT_WORDS and keyword not in EMPTY_KEYWORDS


def map_fields_by_index(column_indexes: ColumnIndexes) -> dict[int, ImportField]:
    return {index: field for field, indexes in column_indexes.items() for index in indexes}


@dataclass(frozen=True, kw_only=True)
class Table:
    sheet: Sheet
    section: Section
    rows: list[Row]
    guessed_indexes: ColumnIndexes
    column_indexes: ColumnIndexes

    def get_headers(self, field: ImportField) -> dict[int, str]:
        return {index: self.section.headers[index] for index in self.column_indexes.get(field, [])}

    def get_primary_index(self, field: ImportField) -> int | None:
        return self.column_indexes[field][0] if field in self.column_indexes else None

    def get_header(self, field: ImportField) -> str:
        return next(iter(self.get_headers(field).values()), "")

    def get_cell(self, row: Row, field: ImportField) -> Cell:
        return row.get_cell(self.column_indexes[field][0]) if field in self.column_indexes else ""

    def collect_cells(self, field: ImportField) -> set[Cell]:
        indexes = self.column_indexes.get(field, [])
        return {row.get_cell(index) for index in indexes for row in self.rows} - {""}

    def has_shifted_cells(self, row: Row) -> bool:
        """Detect a delimiter inside an unquoted value, as in a comma-separated 1,5."""
        if self.section.header_row is None or self.sheet.delimiter is None:
            return False
        column_count = len(self.section.header_row.cells)
        extra_cells = row.cells[column_count:]
        if not extra_cells:
            return False
        has_split_number = self.sheet.delimiter == "," and any(
            str(left).isdigit() and str(right).isdigit() for left, right in pairwise(row.cells)
        )
        # A shift would move the last column's number, not a remark, into the first extra cell.
        last_field = map_fields_by_index(self.column_indexes).get(column_count - 1)
        if last_field in SUMMED_FIELDS and all(map(is_remark, filter(None, extra_cells))):
            return has_split_number and not extra_cells[0]
        return any(extra_cells) or has_split_number

    def is_total_row(self, row: Row) -> bool:
        """The label is in the date or crop cell, or in any cell when both are empty."""
        texts = [str(self.get_cell(row, field)) for field in (ImportField.DATE, ImportField.CROP)]
        has_label = any(map(TOTAL_LABEL.search, texts if any(texts) else row.list_texts()))
        return has_label and not self.get_cell(row, ImportField.ACTIVITY_ID)

    def check_row_layout(self, row: Row) -> None:
        if self.is_total_row(row):
            raise RowError(RowErrorCode.TOTAL_ROW)
        if self.has_shifted_cells(row):
            raise RowError(RowErrorCode.TOO_MANY_CELLS)

    def describe_columns(self) -> Iterator[ImportColumn]:
        fields = map_fields_by_index(self.column_indexes)
        guessed_fields = map_fields_by_index(self.guessed_indexes)
        for index, header in enumerate(self.section.headers):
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


def build_table(
    sheet: Sheet, section: Section, chosen_fields: Mapping[int, ImportField | None]
) -> Table:
    guessed_indexes = guess_column_indexes(section.headers, section.rows)
    column_indexes = apply_column_choices(section.headers, guessed_indexes, chosen_fields)
    fields = map_fields_by_index(column_indexes)
    label_indexes = [index for index, field in fields.items() if field not in SUMMED_FIELDS]
    return Table(
        sheet=sheet,
        section=section,
        rows=fill_merged_cells(section.rows, sheet.merged_ranges, label_indexes),
        guessed_indexes=guessed_indexes,
        column_indexes=column_indexes,
    )


def build_tables(sheet: Sheet, choices: Sequence[ColumnChoice]) -> list[Table]:
    """choices index the first table, and apply to the columns of the same name in the others."""
    first_section, *later_sections = sections = split_sections(sheet.rows)
    if not any(section.rows for section in sections):
        raise EmptyFileError
    row_count = sum(len(section.rows) + len(section.later_header_rows) for section in sections)
    if row_count > limits.MAX_IMPORT_ROWS or len(sheet.rows) >= MAX_READ_ROW_COUNT:
        raise TooManyRowsError
    if len(sections) > MAX_TABLE_COUNT:
        raise FileError("file_too_large", f"file has more than {MAX_TABLE_COUNT} distinct headers")
    column_count = len(first_section.headers)
    if any(choice.index >= column_count for choice in choices):
        raise InvalidFieldError(
            "unknown_column", f"index must be below {column_count}", field="options.columns"
        )

    tables = [build_table(sheet, first_section, {item.index: item.field for item in choices})]
    fields_by_name = {first_section.headers[item.index].casefold(): item.field for item in choices}
    for section in later_sections:
        chosen_fields = {
            index: fields_by_name[name]
            for index, name in enumerate(map(str.casefold, section.headers))
            if name and name in fields_by_name
        }
        tables.append(build_table(sheet, section, chosen_fields))
    return tables
