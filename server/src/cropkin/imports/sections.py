"""Splits a sheet at its header rows, since seasons are often stacked one below the other."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field

from cropkin.core import limits
from cropkin.imports import headers
from cropkin.imports.options import ImportField
from cropkin.imports.rows import Cell, MergedRanges, Row
from cropkin.imports.vocabulary import normalize_keyword

MIN_RECORD_CELL_COUNT = 3
DATE_FORMAT_WORDS = {"dd", "jj", "mm", "yy", "yyyy", "aa", "aaaa", "hh"}
UNIT_ROW_WORDS = headers.UNIT_WORDS | DATE_FORMAT_WORDS | {"en", "in"}
NON_YEAR_NUMBER = re.compile(r"\b(?!(?:19|20)\d\d\b)\d")


@dataclass
class Section:
    """The rows below one header and below its repetitions."""

    header_row: Row | None
    headers: list[str]
    rows: list[Row] = field(default_factory=list)
    later_header_rows: list[Row] = field(default_factory=list)
    # Unlike titles, they are reported as errors.
    records_above_header: list[Row] = field(default_factory=list)


def is_unit_row(row: Row) -> bool:
    words = {word for text in row.list_texts() for word in headers.split_header(text)}
    return bool(words) and words <= UNIT_ROW_WORDS


def is_record(row: Row) -> bool:
    return headers.has_numeric_cell(row) and len(row.list_texts()) >= MIN_RECORD_CELL_COUNT


def is_header_row(row: Row) -> bool:
    # Excludes nearly every data row before the slower header matching.
    if any(NON_YEAR_NUMBER.search(str(cell)) for cell in row.cells):
        return False
    # "Garden" and "Field" are also plot names.
    fields = headers.match_row_fields(row) - {ImportField.PLOT}
    return len(fields) > 1 and not fields.isdisjoint({ImportField.DATE, ImportField.CROP})


def join_header(label_rows: Sequence[Row], index: int) -> str:
    """Append the unit from the row below the header, if any: "Weight (kg)"."""
    name, *units = (str(row.get_cell(index))[: limits.MAX_LABEL_LENGTH] for row in label_rows)
    return " ".join([name, *(f"({unit.strip('()[]')})" for unit in units if unit)]).strip()


def split_sections(rows: list[Row]) -> list[Section]:
    column_count = max((len(row.cells) for row in rows), default=0)
    best_index = headers.find_header_index(rows)
    if best_index is None:
        return [Section(None, [""] * column_count, rows)]
    start_indexes = [
        index
        for index, row in enumerate(rows)
        if row.cells == rows[best_index].cells
        # Above the best header, a row of names without a record below it is a title.
        or (is_header_row(row) and (index > best_index or is_record(rows[index + 1])))
    ]
    first_index = start_indexes[0]
    sections: dict[tuple[str, ...], Section] = {}
    unit_rows_by_names: dict[tuple[str, ...], list[Row]] = {}
    for start, end in zip(start_indexes, [*start_indexes[1:], len(rows)], strict=True):
        header_row, *data_rows = rows[start:end]
        # A repeated header keeps its row of units.
        names = tuple(map(normalize_keyword, header_row.list_texts()))
        if data_rows and is_unit_row(data_rows[0]):
            unit_rows_by_names[names] = [data_rows.pop(0)]
        label_rows = [header_row, *unit_rows_by_names.get(names, [])]
        texts = [join_header(label_rows, index) for index in range(column_count)]
        section = sections.setdefault(tuple(map(str.casefold, texts)), Section(header_row, texts))
        section.rows += data_rows
        if start > first_index:
            section.later_header_rows.append(header_row)
        else:
            section.records_above_header = list(filter(is_record, rows[:first_index]))
    return list(sections.values())


def fill_merged_cells(
    rows: list[Row], ranges: MergedRanges | None, indexes: Iterable[int]
) -> list[Row]:
    """Copy the top cell of each range down the columns in indexes."""
    if not ranges:
        return rows
    filled_rows = [row._replace(cells=row.cells.copy()) for row in rows]
    for index in indexes:
        top_cell: Cell = ""
        last_number = 0
        for row in filled_rows:
            if row.number > last_number:
                top_cell = row.get_cell(index)
                last_number = ranges.get((row.number, row.column_offset + index), 0)
            else:
                row.cells.extend([""] * (index + 1 - len(row.cells)))
                row.cells[index] = top_cell
    return filled_rows
