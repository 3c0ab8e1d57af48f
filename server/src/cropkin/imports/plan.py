"""Decides the outcome of every row. It has no database access, and runs off the event loop."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice
from typing import NamedTuple

from cropkin.accounts.models import User
from cropkin.imports.batch import ActivityBatch
from cropkin.imports.conversion import ImportedActivity, RecordConverter
from cropkin.imports.crops import CropResolver
from cropkin.imports.encodings import is_encoding_answer_required
from cropkin.imports.error_log import ErrorLog
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.fingerprints import (
    Fingerprints,
    calculate_record_fingerprints,
    calculate_sheet_fingerprint,
)
from cropkin.imports.formula_rows import find_formula_rows
from cropkin.imports.models import Import
from cropkin.imports.options import ImportField, ImportRequest
from cropkin.imports.plots import NewPlot, PlotResolver
from cropkin.imports.questions import QuestionLog
from cropkin.imports.readers.cells import CellReader
from cropkin.imports.readers.layout import LayoutReader
from cropkin.imports.readers.records import RecordReader, SourceRecord
from cropkin.imports.repeats import RepeatFilter
from cropkin.imports.rows import Row
from cropkin.imports.schemas import (
    ImportPreviewRow,
    ImportResult,
    QuestionKind,
    QuestionStatus,
)
from cropkin.imports.table import Table
from cropkin.plots.models import Plot

PREVIEW_ROW_COUNT = 20
# Parsing, converting and serializing by chunk is about a quarter faster than row by row.
ROWS_PER_CHUNK = 200
# A table without any of these has not been recognized.
IDENTIFYING_FIELDS = {ImportField.CROP, ImportField.QUANTITY, ImportField.TYPE}


@dataclass(frozen=True, kw_only=True)
class AccountSnapshot:
    owner: User
    plots: Sequence[Plot]
    custom_crops: dict[str, str]
    imports: Sequence[Import]
    # Loaded only for a table that has an activity_id column.
    activity_ids: set[str]


class ParsedRow(NamedTuple):
    table: Table
    converter: RecordConverter
    row: Row
    record: SourceRecord
    fingerprints: Fingerprints


class ImportPlan:
    def __init__(
        self, first_table: Table, request: ImportRequest, account: AccountSnapshot
    ) -> None:
        self.first_table = first_table
        self.sheet = first_table.sheet
        self.request = request
        self.account = account
        self.questions = QuestionLog()
        has_encoding_answer = bool(request.options.encoding and self.sheet.encoding_samples)
        self.requires_encoding = has_encoding_answer or is_encoding_answer_required(
            self.sheet.encoding_samples, has_options=request.has_options
        )
        cells = CellReader(first_table, request.options, self.questions)
        self.plots = PlotResolver(cells, account.plots)
        self.crops = CropResolver(
            cells, language=account.owner.language, custom_crops=account.custom_crops
        )

        self.table_fingerprint = calculate_sheet_fingerprint(self.sheet, request.content)
        self.imported_row_keys: set[int] = set()
        self.other_imports: list[Import] = []
        for earlier_import in account.imports:
            if earlier_import.table_fingerprint == self.table_fingerprint:
                self.imported_row_keys.update(earlier_import.row_numbers)
            else:
                self.other_imports.append(earlier_import)

        self.batch = ActivityBatch(time_zone=account.owner.time_zone)
        self.fingerprints_by_row_key: dict[int, Fingerprints] = {}
        self.preview_rows: list[ImportPreviewRow] = []
        self.errors = ErrorLog()
        self.skipped_count = 0

    def add_preview_row(self, row: Row, activity: ImportedActivity) -> None:
        context = {"row": row.number, "plot_name": self.plots.names_by_id[activity.plot_id]}
        self.preview_rows.append(ImportPreviewRow.model_validate(activity.model_dump() | context))

    def add_error(self, table: Table, row: Row, error: RowError) -> None:
        # In a pending row, the error may come from a placeholder.
        if not self.questions.is_pending(row):
            self.errors.record_error(table, row, error)

    def convert_rows(
        self, parsed_rows: Iterable[ParsedRow], repeats: RepeatFilter
    ) -> list[ImportedActivity]:
        """Return the activities of the rows that are new, valid and not pending."""
        activities = []
        for table, converter, row, record, fingerprints in parsed_rows:
            if not self.questions.is_pending(row) and repeats.consume_match(fingerprints):
                self.skipped_count += 1
                continue
            try:
                activity = converter.convert_record(row, record)
            except RowError as error:
                self.add_error(table, row, error)
                continue
            if not self.questions.is_pending(row):
                activities.append(activity)
                self.fingerprints_by_row_key[row.key] = fingerprints
                if len(self.preview_rows) < PREVIEW_ROW_COUNT:
                    self.add_preview_row(row, activity)
        return activities

    def parse_rows(self, table: Table) -> Iterator[ParsedRow]:
        """Count each row that is not yielded as exactly one of skipped, pending or an error."""
        options = self.request.options
        cells = CellReader(table, options, self.questions)
        layout = LayoutReader(cells)
        reader = RecordReader(cells, self.request)
        converter = RecordConverter(self.account.owner, self.crops, self.plots, reader.measures)
        is_recognized = (
            options.columns or IDENTIFYING_FIELDS & self.first_table.column_indexes.keys()
        )
        for row in table.section.records_above_header:
            self.add_error(table, row, RowError(RowErrorCode.ABOVE_HEADER))
        for row in table.section.later_header_rows:
            self.add_error(table, row, RowError(RowErrorCode.REPEATED_HEADER))
        for row in table.rows:
            if self.sheet.has_several_dated_sheets:
                self.questions.require_answer(
                    row, QuestionKind.SHEET_NAME, options.sheet_name, placeholder=""
                )
            activity_id = cells.read_text(row, ImportField.ACTIVITY_ID)
            if row.key in self.imported_row_keys or activity_id in self.account.activity_ids:
                if not self.questions.is_pending(row):
                    self.skipped_count += 1
                continue
            if self.requires_encoding:
                self.questions.require_answer(
                    row, QuestionKind.ENCODING, options.encoding, placeholder=""
                )
            if not is_recognized:
                self.questions.record_question(row, QuestionKind.COLUMNS, QuestionStatus.REQUIRED)
                continue
            try:
                record = reader.read_record(layout.align_row(row))
            except RowError as error:
                self.add_error(table, row, error)
            else:
                fingerprints = calculate_record_fingerprints(record)
                yield ParsedRow(table, converter, row, record, fingerprints)

    def list_source_fingerprints(self) -> list[int]:
        """Return [] for a file that is imported whole: under other defaults, its rows are new."""
        is_partial = self.skipped_count or self.errors.has_unread_records
        return [row.source for row in self.fingerprints_by_row_key.values()] if is_partial else []

    def list_new_plots(self) -> list[NewPlot]:
        return [plot for plot in self.plots.new_plots.values() if plot.id in self.batch.plot_ids]

    def build_result(self) -> ImportResult:
        return ImportResult(
            id=None,
            imported_count=self.batch.activity_count,
            skipped_count=self.skipped_count,
            pending_count=len(self.questions.pending_row_keys),
            error_count=self.errors.error_count,
            errors=self.errors.list_errors(),
            error_groups=self.errors.list_groups(),
            questions=self.questions.list_questions(),
            sheet_names=list(self.sheet.workbook_sheet_names),
            sheet_name=self.sheet.name,
            encoding_samples=list(self.sheet.encoding_samples),
            columns=list(self.first_table.describe_columns()),
            totals=self.batch.build_totals(),
            preview_rows=self.preview_rows,
            new_plot_names=[plot.name for plot in self.list_new_plots()],
            earned_badges=[],
        )


def build_plan(
    tables: Sequence[Table], request: ImportRequest, account: AccountSnapshot
) -> ImportPlan:
    plan = ImportPlan(tables[0], request, account)
    parsed_rows: Iterable[ParsedRow] = chain.from_iterable(map(plan.parse_rows, tables))
    file_fingerprints = []
    # Only the check for a corrected file needs all records in memory at once.
    if any(earlier_import.source_fingerprints for earlier_import in plan.other_imports):
        parsed_rows = list(parsed_rows)
        file_fingerprints = [row.fingerprints for row in parsed_rows]
    repeats = RepeatFilter(plan.other_imports, file_fingerprints)
    remaining_rows = iter(parsed_rows)
    while chunk := list(islice(remaining_rows, ROWS_PER_CHUNK)):
        for activity in plan.convert_rows(chunk, repeats):
            plan.batch.add_activity(activity)
    for table, row, error in find_formula_rows(tables):
        plan.add_error(table, row, error)
    return plan
