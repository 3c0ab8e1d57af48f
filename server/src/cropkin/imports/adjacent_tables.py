"""Splits a section whose header row holds several tables side by side."""

from collections.abc import Iterator, Sequence
from itertools import pairwise, takewhile
from typing import NamedTuple

from cropkin.imports.headers import match_header
from cropkin.imports.options import ImportField
from cropkin.imports.rows import Row
from cropkin.imports.sections import Section
from cropkin.imports.vocabulary import normalize_keyword

KEY_FIELDS = {ImportField.DATE, ImportField.CROP}


class Header(NamedTuple):
    name: str
    field: ImportField | None


def is_separate_table(left_headers: set[Header], right_headers: set[Header]) -> bool:
    """One table can also repeat a field, as in "Sowing date" and "Harvest date"."""
    left_fields = {header.field for header in left_headers}
    right_fields = {header.field for header in right_headers}
    shared_headers = left_headers & right_headers
    repeats_key = KEY_FIELDS.issubset(left_fields & right_fields) or any(
        header.field in KEY_FIELDS for header in shared_headers
    )
    is_left_complete = ImportField.QUANTITY in left_fields or len(shared_headers) > 1
    return repeats_key and is_left_complete and len(right_headers) > 1


def find_start_indexes(header_texts: Sequence[str]) -> list[int]:
    """A table starts after an empty header, or at a repeated one."""
    headers = [
        Header(normalize_keyword(text), match.field if (match := match_header(text)) else None)
        for text in header_texts
    ]
    start_indexes = [0]
    for index, (previous, header) in enumerate(pairwise(headers), start=1):
        left_headers = set(headers[start_indexes[-1] : index])
        if not previous.name or header in left_headers:
            right_headers = set(takewhile(lambda item: item.name, headers[index:]))
            if is_separate_table(left_headers, right_headers):
                start_indexes.append(index)
    return start_indexes


def slice_row(row: Row, start: int, end: int) -> Row:
    return Row(row.number, row.cells[start:end], column_offset=start)


def split_adjacent_tables(section: Section) -> Iterator[Section]:
    start_indexes = find_start_indexes(section.headers)
    if section.header_row is None or len(start_indexes) == 1:
        yield section
        return
    for start, end in pairwise([*start_indexes, len(section.headers)]):
        rows = (slice_row(row, start, end) for row in section.rows)
        yield Section(
            header_row=slice_row(section.header_row, start, end),
            headers=section.headers[start:end],
            rows=[row for row in rows if row.list_texts()],
            later_header_rows=[] if start else section.later_header_rows,
            records_above_header=[] if start else section.records_above_header,
        )
