"""The data rows below one header, with a field assigned to each column."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import chain, islice

from cropkin.core import limits
from cropkin.core.errors import InvalidFieldError
from cropkin.imports.adjacent_tables import split_adjacent_tables
from cropkin.imports.columns import (
    SAMPLE_SEARCH_COUNT,
    ColumnIndexes,
    apply_column_choices,
    guess_column_indexes,
)
from cropkin.imports.errors import (
    EmptyFileError,
    FileError,
    TooManyRowsError,
)
from cropkin.imports.headers import MAX_READ_ROW_COUNT
from cropkin.imports.options import ColumnChoice, ImportField
from cropkin.imports.rows import Cell, Row, Sheet
from cropkin.imports.schemas import ImportColumn
from cropkin.imports.sections import Section, fill_merged_cells, split_sections

SAMPLE_COUNT = 3
MAX_TABLE_COUNT = 500
# Copying one of these down a merged range would multiply its total.
SUMMED_FIELDS = {
    ImportField.QUANTITY,
    ImportField.OUNCES,
    ImportField.ITEM_COUNT,
    ImportField.LABOR,
    ImportField.COST,
}


def map_fields_by_index(column_indexes: ColumnIndexes) -> dict[int, ImportField]:
    return {index: field for field, indexes in column_indexes.items() for index in indexes}


@dataclass(frozen=True, kw_only=True)
class Table:
    sheet: Sheet
    section: Section
    rows: list[Row]
    guessed_indexes: ColumnIndexes
    column_indexes: ColumnIndexes

    @cached_property
    def primary_indexes(self) -> dict[ImportField, int]:
        return {field: indexes[0] for field, indexes in self.column_indexes.items()}

    @property
    def is_logbook_export(self) -> bool:
        return ImportField.ACTIVITY_ID in self.column_indexes

    def get_headers(self, field: ImportField) -> dict[int, str]:
        return {index: self.section.headers[index] for index in self.column_indexes.get(field, [])}

    def get_header(self, field: ImportField) -> str:
        return next(iter(self.get_headers(field).values()), "")

    def get_cell(self, row: Row, field: ImportField) -> Cell:
        return row.get_cell(self.primary_indexes.get(field))

    def collect_cells(self, field: ImportField) -> set[Cell]:
        indexes = self.column_indexes.get(field, [])
        return {row.get_cell(index) for index in indexes for row in self.rows} - {""}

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


def list_sections(sheet: Sheet) -> list[Section]:
    """Raise FileError as soon as a limit is exceeded."""
    if len(sheet.rows) >= MAX_READ_ROW_COUNT:
        raise TooManyRowsError
    sections = []
    row_count = 0
    for section in chain.from_iterable(map(split_adjacent_tables, split_sections(sheet.rows))):
        sections.append(section)
        row_count += len(section.rows) + len(section.later_header_rows)
        if row_count > limits.MAX_IMPORT_ROWS:
            raise TooManyRowsError
        if len(sections) > MAX_TABLE_COUNT:
            raise FileError("file_too_large", f"file has more than {MAX_TABLE_COUNT} tables")
    if not any(section.rows for section in sections):
        raise EmptyFileError
    return sections


def build_tables(sheet: Sheet, choices: Sequence[ColumnChoice]) -> list[Table]:
    """choices index the first table, and apply to the columns of the same name in the others."""
    first_section, *later_sections = list_sections(sheet)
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
