from datetime import date, datetime, time
from functools import cache

from cropkin.core import limits
from cropkin.imports import dates
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.options import DateOrder, ImportField
from cropkin.imports.readers.cells import CellReader
from cropkin.imports.rows import Row
from cropkin.imports.schemas import QuestionKind

PLACEHOLDER_DATE = date(2000, 1, 1)


class TimestampReader:
    def __init__(self, cells: CellReader) -> None:
        self.cells = cells
        # Dates repeat across rows, so each distinct one is parsed once per file.
        self.normalize_date_text = cache(dates.normalize_date_text)
        self.parse_date = cache(dates.parse_date)
        self.parse_time = cache(dates.parse_time)
        date_cells = cells.table.collect_cells(ImportField.DATE)
        self.detected_order = dates.detect_date_order(
            self.normalize_date_text(str(cell)) for cell in date_cells
        )

    def select_order(self, row: Row, date_text: str) -> DateOrder:
        chosen_order = self.cells.options.date_order
        if self.detected_order or not dates.list_date_orders(date_text):
            return chosen_order or self.detected_order or DateOrder.DAY_FIRST
        return self.cells.questions.require_answer(
            row,
            QuestionKind.DATE_ORDER,
            chosen_order,
            placeholder=DateOrder.DAY_FIRST,
            sample=date_text,
        )

    def parse_date_cell(self, row: Row, text: str) -> datetime:
        if len(text) > limits.MAX_LABEL_LENGTH:
            raise ValueError(f"date exceeds {limits.MAX_LABEL_LENGTH} characters")
        date_text = self.normalize_date_text(text)
        timestamp = self.parse_date(date_text, self.select_order(row, date_text))
        # Raises ValueError for an offset of 24 hours or more, which dateutil accepts.
        timestamp.utcoffset()
        if timestamp.year != dates.UNKNOWN_YEAR:
            return timestamp
        year = self.cells.questions.require_answer(
            row,
            QuestionKind.DEFAULT_YEAR,
            self.cells.options.default_year,
            placeholder=PLACEHOLDER_DATE.year,
            sample=text,
        )
        return timestamp.replace(year=year)

    def read_time_column(self, row: Row) -> time | None:
        keyword = self.cells.read_keyword(row, ImportField.TIME)
        try:
            return self.parse_time(keyword) if keyword else None
        except ValueError as error:
            raise RowError(RowErrorCode.INVALID_VALUE, ImportField.TIME) from error

    def read_timestamp(self, row: Row) -> tuple[date, time | None]:
        """The time has a tzinfo only when the cell has an offset."""
        if not self.cells.read_keyword(row, ImportField.DATE):
            default_date = self.cells.apply_default(
                row, ImportField.DATE, self.cells.options.default_date, placeholder=PLACEHOLDER_DATE
            )
            return default_date, self.read_time_column(row)
        try:
            timestamp = self.parse_date_cell(row, self.cells.read_text(row, ImportField.DATE))
        except ValueError as error:
            raise RowError(RowErrorCode.INVALID_DATE, ImportField.DATE) from error
        if not limits.MIN_YEAR <= timestamp.year < limits.MAX_YEAR:
            raise RowError(RowErrorCode.INVALID_DATE, ImportField.DATE)
        # Spreadsheets store a date without a time as midnight.
        has_time = timestamp.time() != time.min or timestamp.tzinfo is not None
        cell_time = timestamp.timetz() if has_time else None
        return timestamp.date(), self.read_time_column(row) or cell_time
