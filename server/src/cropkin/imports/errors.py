from enum import StrEnum, auto

from cropkin.core import limits
from cropkin.core.errors import InvalidFieldError
from cropkin.imports.options import ImportField


class RowErrorCode(StrEnum):
    ABOVE_HEADER = auto()
    REPEATED_HEADER = auto()
    TOTAL_ROW = auto()
    TOO_MANY_CELLS = auto()
    SPLIT_NUMBER = auto()
    ADJACENT_TABLE = auto()
    UNCALCULATED_FORMULA = auto()
    MISSING_VALUE = auto()
    INVALID_VALUE = auto()
    INVALID_DATE = auto()
    MISSING_YEAR = auto()
    FUTURE_DATE = auto()
    INVALID_NUMBER = auto()
    OUT_OF_RANGE = auto()
    TEXT_TOO_LONG = auto()
    UNKNOWN_TYPE = auto()
    UNKNOWN_UNIT = auto()
    CONFLICTING_UNITS = auto()
    WEIGHT_REQUIRED = auto()
    UNSUPPORTED_CURRENCY = auto()
    TOO_MANY_NAMES = auto()


class RowError(Exception):
    """Excludes one row from the import."""

    def __init__(
        self,
        code: RowErrorCode,
        field: ImportField | None = None,
        column_index: int | None = None,
        *,
        value: str | None = None,
    ) -> None:
        """column_index defaults to the primary column of field, and value to its cell."""
        super().__init__(code)
        self.code = code
        self.field = field
        self.column_index = column_index
        self.value = value


class FileError(InvalidFieldError):
    """Refuses the whole file."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message, field="file")


class UnsupportedFileError(FileError):
    def __init__(self) -> None:
        super().__init__("unsupported_file", "file is not a readable CSV, TSV or XLSX file")


class EmptyFileError(FileError):
    def __init__(self) -> None:
        super().__init__("empty_file", "file has no data rows")


class FileTooLargeError(FileError):
    def __init__(self, *, max_bytes: int) -> None:
        super().__init__("file_too_large", f"the content of file exceeds {max_bytes} bytes")


class TooManyRowsError(FileError):
    def __init__(self) -> None:
        super().__init__("too_many_rows", f"file has more than {limits.MAX_IMPORT_ROWS} rows")


class TooManyColumnsError(FileError):
    def __init__(self, *, row_number: int) -> None:
        message = f"row {row_number} has more than {limits.MAX_IMPORT_COLUMNS} columns"
        super().__init__("too_many_columns", message)
