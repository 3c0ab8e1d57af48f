from collections.abc import Callable
from datetime import date, datetime, time
from functools import cache

from dateutil.relativedelta import relativedelta

from cropkin.core import limits
from cropkin.imports import dates, vocabulary
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.options import DateOrder, ImportField
from cropkin.imports.readers.cells import CellReader, convert_to_keyword, convert_to_text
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
        self.list_date_orders = cache(dates.list_date_orders)
        self.date_index: int | None = None
        self.month_index: int | None = None
        self.year_index: int | None = None
        for index, header in cells.table.get_headers(ImportField.DATE).items():
            keyword = vocabulary.normalize_keyword(header)
            if keyword in vocabulary.YEAR_HEADERS:
                self.year_index = index
            elif keyword in vocabulary.MONTH_HEADERS:
                self.month_index = index
            else:
                self.date_index = index
        date_cells = cells.table.collect_cells(ImportField.DATE)
        self.detected_order = dates.detect_date_order(
            self.normalize_date_text(str(cell)) for cell in date_cells
        )

    def select_order(self, row: Row, date_text: str) -> DateOrder:
        chosen_order = self.cells.options.date_order
        orders = self.list_date_orders(date_text)
        if not orders or orders == {self.detected_order}:
            return chosen_order or self.detected_order or DateOrder.DAY_FIRST
        return self.cells.questions.confirm_inference(
            row,
            QuestionKind.DATE_ORDER,
            chosen_order,
            inferred=self.detected_order,
            placeholder=DateOrder.DAY_FIRST,
            sample=date_text,
        )

    def read_date_part(
        self, row: Row, index: int | None, parse: Callable[[str], int]
    ) -> int | None:
        keyword = convert_to_keyword(row.get_cell(index))
        try:
            return parse(keyword) if keyword else None
        except ValueError as error:
            raise RowError(RowErrorCode.INVALID_DATE, ImportField.DATE, index) from error

    def read_default_date(self, row: Row) -> date:
        """The row's own year and month replace those of the default."""
        year = self.read_date_part(row, self.year_index, dates.parse_year)
        month = self.read_date_part(row, self.month_index, dates.parse_month)
        day = self.cells.apply_default(
            row, ImportField.DATE, self.cells.options.default_date, placeholder=PLACEHOLDER_DATE
        )
        return day + relativedelta(year=year, month=month) if year or month else day

    def parse_date_cell(self, row: Row, text: str) -> datetime:
        if len(text) > limits.MAX_LABEL_LENGTH:
            raise ValueError(f"date exceeds {limits.MAX_LABEL_LENGTH} characters")
        date_text = self.normalize_date_text(text)
        if dates.DAY_NUMBER.fullmatch(date_text) and (
            month := self.read_date_part(row, self.month_index, dates.parse_month)
        ):
            date_text = str(date(dates.UNKNOWN_YEAR, month, int(date_text)))
        timestamp = self.parse_date(date_text, self.select_order(row, date_text))
        # Raises ValueError for an offset of 24 hours or more, which dateutil accepts.
        timestamp.utcoffset()
        if timestamp.year != dates.UNKNOWN_YEAR:
            return timestamp
        year = self.read_date_part(row, self.year_index, dates.parse_year)
        # Adjacent tables are often successive seasons, so one default year cannot serve both.
        if year is None and row.column_offset:
            raise RowError(RowErrorCode.MISSING_YEAR, ImportField.DATE)
        year = year or self.cells.questions.require_answer(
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
        cell = row.get_cell(self.date_index)
        if not self.cells.convert_to_keyword(str(cell)):
            return self.read_default_date(row), self.read_time_column(row)
        try:
            timestamp = self.parse_date_cell(row, convert_to_text(cell))
        except ValueError as error:
            raise RowError(RowErrorCode.INVALID_DATE, ImportField.DATE) from error
        if not limits.MIN_YEAR <= timestamp.year < limits.MAX_YEAR:
            raise RowError(RowErrorCode.INVALID_DATE, ImportField.DATE)
        # Spreadsheets store a date without a time as midnight.
        has_time = timestamp.time() != time.min or timestamp.tzinfo is not None
        cell_time = timestamp.timetz() if has_time else None
        return timestamp.date(), self.read_time_column(row) or cell_time
