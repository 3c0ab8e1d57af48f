"""Decides the outcome of every row. It has no database access, and runs off the event loop."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from cropkin.accounts.models import User
from cropkin.activities.models import Activity
from cropkin.core import limits
from cropkin.imports.batch import ActivityBatch
from cropkin.imports.conversion import RecordConverter
from cropkin.imports.crops import CropResolver
from cropkin.imports.errors import RowError
from cropkin.imports.models import Import
from cropkin.imports.options import ImportField, ImportRequest
from cropkin.imports.plots import NewPlot, PlotResolver
from cropkin.imports.questions import QuestionLog
from cropkin.imports.readers.cells import CellReader
from cropkin.imports.readers.records import RecordReader
from cropkin.imports.rows import Row, calculate_fingerprint
from cropkin.imports.schemas import (
    ImportPreviewRow,
    ImportResult,
    ImportRowError,
    QuestionKind,
    QuestionStatus,
)
from cropkin.imports.table import Table
from cropkin.plots.models import Plot

PREVIEW_ROW_COUNT = 20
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


class ImportPlan:
    def __init__(self, table: Table, request: ImportRequest, account: AccountSnapshot) -> None:
        self.table = table
        self.options = request.options
        self.questions = QuestionLog()
        self.cells = CellReader(table, request.options, self.questions)
        self.reader = RecordReader(self.cells, request)
        self.plots = PlotResolver(self.reader.measures, account.plots)
        crops = CropResolver(
            self.cells, language=account.owner.language, custom_crops=account.custom_crops
        )
        self.converter = RecordConverter(account.owner, crops, self.plots)

        self.table_fingerprint = calculate_fingerprint(table.sheet.rows)
        self.known_activity_ids = account.activity_ids
        self.known_row_numbers: set[int] = set()
        self.known_fingerprints: Counter[int] = Counter()
        for earlier_import in account.imports:
            if earlier_import.table_fingerprint == self.table_fingerprint:
                self.known_row_numbers.update(earlier_import.row_numbers)
            else:
                self.known_fingerprints.update(earlier_import.row_fingerprints)

        self.batch = ActivityBatch(time_zone=account.owner.time_zone)
        self.fingerprints_by_row_number: dict[int, int] = {}
        self.preview_rows: list[ImportPreviewRow] = []
        self.errors: list[ImportRowError] = []
        self.skipped_count = 0

    def add_preview_row(self, row: Row, activity: Activity) -> None:
        context = {"row": row.number, "plot_name": self.plots.names_by_id[activity.plot_id]}
        self.preview_rows.append(ImportPreviewRow.model_validate(vars(activity) | context))

    def add_error(self, row: Row, error: RowError) -> None:
        header = self.table.get_header(error.field) if error.field else ""
        value = self.table.get_cell(row, error.field) if error.field else " ".join(row.list_texts())
        self.errors.append(
            ImportRowError(
                row=row.number,
                code=error.code,
                field=error.field,
                column=header or None,
                value=str(value)[: limits.MAX_LABEL_LENGTH] or None,
            )
        )

    def add_record(self, row: Row) -> None:
        self.table.check_row_layout(row)
        record = self.reader.read_record(row)
        fingerprint = record.calculate_fingerprint()
        if self.known_fingerprints[fingerprint] and not self.questions.is_pending(row):
            # One earlier row accounts for one row here, so further identical rows are kept.
            self.known_fingerprints[fingerprint] -= 1
            self.skipped_count += 1
            return
        activity = self.converter.convert_record(row, record, revision=self.batch.activity_count)
        if not self.questions.is_pending(row):
            self.batch.add_activity(activity)
            self.fingerprints_by_row_number[row.number] = fingerprint
            if len(self.preview_rows) < PREVIEW_ROW_COUNT:
                self.add_preview_row(row, activity)

    def add_row(self, row: Row) -> None:
        """Count row as exactly one of imported, skipped, pending or an error."""
        if self.table.sheet.has_alternatives:
            self.questions.require_answer(
                row, QuestionKind.SHEET_NAME, self.options.sheet_name, placeholder=""
            )
        activity_id = self.table.get_cell(row, ImportField.ACTIVITY_ID)
        if row.number in self.known_row_numbers or activity_id in self.known_activity_ids:
            if not self.questions.is_pending(row):
                self.skipped_count += 1
        elif IDENTIFYING_FIELDS.isdisjoint(self.table.column_indexes) and not self.options.columns:
            self.questions.record_question(row, QuestionKind.COLUMNS, QuestionStatus.REQUIRED)
        else:
            try:
                self.add_record(row)
            except RowError as error:
                # In a pending row, the error may come from a placeholder.
                if not self.questions.is_pending(row):
                    self.add_error(row, error)

    def list_new_plots(self) -> list[NewPlot]:
        return [plot for plot in self.plots.new_plots.values() if plot.id in self.batch.plot_ids]

    def build_result(self) -> ImportResult:
        return ImportResult(
            id=None,
            imported_count=self.batch.activity_count,
            skipped_count=self.skipped_count,
            pending_count=len(self.questions.pending_row_numbers),
            errors=self.errors,
            questions=self.questions.list_questions(),
            sheet_names=list(self.table.sheet.workbook_sheet_names),
            sheet_name=self.table.sheet.name,
            columns=list(self.table.describe_columns()),
            totals=self.batch.build_totals(),
            preview_rows=self.preview_rows,
            new_plot_names=[plot.name for plot in self.list_new_plots()],
            earned_badges=[],
        )


def build_plan(table: Table, request: ImportRequest, account: AccountSnapshot) -> ImportPlan:
    plan = ImportPlan(table, request, account)
    for row in table.rows:
        plan.add_row(row)
    return plan
