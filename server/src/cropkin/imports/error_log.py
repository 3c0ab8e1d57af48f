from cropkin.core import limits
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.options import ImportField
from cropkin.imports.rows import Row
from cropkin.imports.schemas import MAX_DETAILED_ERROR_COUNT, ImportErrorGroup, ImportRowError
from cropkin.imports.table import Table

NON_RECORD_CODES = {RowErrorCode.TOTAL_ROW, RowErrorCode.REPEATED_HEADER}


def describe_error(table: Table, row: Row, error: RowError) -> ImportRowError:
    index = error.column_index
    if index is None and error.field:
        index = table.primary_indexes.get(error.field)
    header = "" if index is None else table.section.headers[index]
    value = row.get_cell(index) if error.field else " ".join(row.list_texts())
    return ImportRowError(
        row=row.number,
        code=error.code,
        field=error.field,
        column=header or None,
        value=str(error.value or value)[: limits.MAX_LABEL_LENGTH] or None,
    )


class ErrorLog:
    """Keeps the number and the cause of every unreadable row, and the cell of the first ones."""

    def __init__(self) -> None:
        self.detailed_errors: list[ImportRowError] = []
        self.groups: dict[tuple[RowErrorCode, ImportField | None], ImportErrorGroup] = {}

    @property
    def error_count(self) -> int:
        return sum(len(group.rows) for group in self.groups.values())

    @property
    def has_unread_records(self) -> bool:
        return any(code not in NON_RECORD_CODES for code, _ in self.groups)

    def record_error(self, table: Table, row: Row, error: RowError) -> None:
        key = error.code, error.field
        if key not in self.groups:
            first_error = describe_error(table, row, error)
            self.groups[key] = ImportErrorGroup(first_error=first_error, rows=[])
        self.groups[key].rows.append(row.number)
        if len(self.detailed_errors) < MAX_DETAILED_ERROR_COUNT:
            self.detailed_errors.append(describe_error(table, row, error))

    def list_errors(self) -> list[ImportRowError]:
        return sorted(self.detailed_errors, key=lambda error: error.row)

    def list_groups(self) -> list[ImportErrorGroup]:
        """The most frequent cause is first."""
        for group in self.groups.values():
            group.rows.sort()
        return sorted(self.groups.values(), key=lambda group: (-len(group.rows), group.rows[0]))
