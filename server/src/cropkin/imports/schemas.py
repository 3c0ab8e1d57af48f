from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from cropkin.activities.models import ActivityType, QuantityUnit
from cropkin.core.schemas import JsonDecimal, Schema
from cropkin.gamification.schemas import EarnedBadge
from cropkin.imports.errors import RowErrorCode
from cropkin.imports.options import CodePage, DateOrder, DecimalSeparator, ImportField, ImportUnit

MAX_DETAILED_ERROR_COUNT = 1_000


class QuestionKind(StrEnum):
    """`default_plot` and `default_type` are answered by plotId and type, the others in options."""

    SHEET_NAME = auto()
    ENCODING = auto()
    COLUMNS = auto()
    DATE_ORDER = auto()
    DECIMAL_SEPARATOR = auto()
    SPLIT_NUMBER = auto()
    LABOR_UNIT = auto()
    DEFAULT_TYPE = auto()
    DEFAULT_PLOT = auto()
    DEFAULT_DATE = auto()
    DEFAULT_YEAR = auto()
    DEFAULT_UNIT = auto()
    DEFAULT_CROP = auto()
    CROP = auto()
    ITEM_WEIGHT = auto()
    PLOT = auto()


class QuestionStatus(StrEnum):
    """Only `required` prevents the import."""

    REQUIRED = auto()
    OPTIONAL = auto()
    ANSWERED = auto()


class ImportQuestion(Schema):
    kind: QuestionKind
    status: QuestionStatus
    subject: str | None = Field(
        description="The name in the file for `crop` and `plot`; the crop id for `item_weight`."
    )
    unit: ImportUnit | None = Field(description="What an `item_weight` question counts.")
    sample: str | None = Field(description="The first ambiguous cell.")
    inferred_answer: DateOrder | DecimalSeparator | None = Field(
        description="What the rest of the file implies. It applies while the status is `optional`."
    )
    suggested_crop: str | None = Field(description="Applied only when sent in options.crops.")
    suggested_variety: str | None
    first_row: int
    row_count: int


class EncodingSample(Schema):
    encoding: CodePage
    text: str
    is_used: bool


class ImportColumn(Schema):
    index: int
    header: str
    field: ImportField | None
    guessed_field: ImportField | None
    samples: list[str]


class ImportRowError(Schema):
    row: int = Field(description="The row number that a spreadsheet shows.")
    code: RowErrorCode
    field: ImportField | None
    column: str | None = Field(description="The header of the column.")
    value: str | None


class ImportErrorGroup(Schema):
    """The rows whose errors have the same code and field."""

    first_error: ImportRowError
    rows: list[int]


class ImportPreviewRow(Schema):
    row: int
    at: datetime
    type: ActivityType
    plot_name: str
    crop: str | None
    variety: str | None
    quantity: JsonDecimal | None
    unit: QuantityUnit | None
    item_count: int | None
    labor_min: int
    cost_eur: JsonDecimal
    product: str | None
    note: str


class ImportTypeTotal(Schema):
    type: ActivityType
    activity_count: int


class ImportCropTotal(Schema):
    crop: str
    activity_count: int
    harvest_kg: JsonDecimal


class ImportTotals(Schema):
    harvest_kg: JsonDecimal
    cost_eur: JsonDecimal
    labor_min: int
    first_date: date | None
    last_date: date | None
    types: list[ImportTypeTotal]
    crops: list[ImportCropTotal] = Field(description="By descending harvestKg.")


class ImportResult(Schema):
    id: UUID | None = Field(description="null for a dry run and when no row is new.")
    imported_count: int = Field(description="In a dry run, the rows that are ready to import.")
    skipped_count: int = Field(description="The rows that are already in the logbook.")
    pending_count: int = Field(description="The rows that depend on a required question.")
    error_count: int
    errors: list[ImportRowError] = Field(description=f"At most {MAX_DETAILED_ERROR_COUNT}, by row.")
    error_groups: list[ImportErrorGroup] = Field(description="Lists every row in errorCount.")
    questions: list[ImportQuestion]
    sheet_names: list[str] = Field(description="Empty for a text file.")
    sheet_name: str | None
    encoding_samples: list[EncodingSample] = Field(
        description="The answers to the `encoding` question. Empty for ASCII and Unicode."
    )
    columns: list[ImportColumn]
    totals: ImportTotals = Field(description="Of the rows in importedCount.")
    preview_rows: list[ImportPreviewRow]
    new_plot_names: list[str]
    earned_badges: list[EarnedBadge]


class ImportSummary(Schema):
    id: UUID
    created_at: datetime
    file_name: str
    imported_count: int
    harvest_kg: JsonDecimal
    first_date: date
    last_date: date
