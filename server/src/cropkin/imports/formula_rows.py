"""Finds the records that read as empty rows, because none of their formulas has a saved result."""

from collections.abc import Iterator, Sequence

from cropkin.imports.adjacent_tables import KEY_FIELDS
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.rows import Row
from cropkin.imports.table import Table


def find_formula_rows(tables: Sequence[Table]) -> Iterator[tuple[Table, Row, RowError]]:
    """A row without a date or crop formula is only a template, such as a copied cost formula."""
    sheet = tables[0].sheet
    if not sheet.uncalculated_cells:
        return
    keys_by_column = {
        header_row.column_offset + index: (table, field, header_row.number)
        for table in reversed(tables)
        if (header_row := table.section.header_row)
        for field, index in table.primary_indexes.items()
        if field in KEY_FIELDS
    }
    handled_numbers = {row.number for row in sheet.rows}
    for number, column in sorted(sheet.uncalculated_cells):
        if number in handled_numbers or column not in keys_by_column:
            continue
        table, field, header_number = keys_by_column[column]
        if number > header_number:
            handled_numbers.add(number)
            yield table, Row(number, []), RowError(RowErrorCode.UNCALCULATED_FORMULA, field)
