"""What the user can correct or answer about a file."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator
from pydantic_core import PydanticCustomError

from cropkin.activities.models import ActivityType
from cropkin.activities.schemas import OptionalLabel
from cropkin.core import limits
from cropkin.core.dates import CalendarDate
from cropkin.core.schemas import NUMBER_ONLY, Name, Quantity, Schema, Year


class ImportField(StrEnum):
    DATE = auto()
    TIME = auto()
    TYPE = auto()
    PLOT = auto()
    PLOT_AREA = auto()
    CROP = auto()
    VARIETY = auto()
    QUANTITY = auto()
    # Added to a quantity in pounds.
    OUNCES = auto()
    UNIT = auto()
    ITEM_COUNT = auto()
    LABOR = auto()
    COST = auto()
    COST_LABEL = auto()
    SALE_PRICE = auto()
    PRODUCT = auto()
    COMPOST = auto()
    AUTHORIZATION_NUMBER = auto()
    TARGET = auto()
    TREATED_AREA = auto()
    GROWTH_STAGE = auto()
    PRE_HARVEST_INTERVAL = auto()
    NOTE = auto()
    # Written by the logbook export.
    ACTIVITY_ID = auto()


class ImportUnit(StrEnum):
    KILOGRAM = "kg"
    GRAM = "g"
    TONNE = "t"
    POUND = "lb"
    OUNCE = "oz"
    LITER = "L"
    MILLILITER = "mL"
    CUBIC_METER = "m3"
    GALLON = "gal"
    UNIT = "unit"
    BUNCH = "bunch"
    HEAD = "head"
    CRATE = "crate"
    PUNNET = "punnet"


STANDARD_UNITS_BY_TYPE = {
    ActivityType.HARVEST: ImportUnit.KILOGRAM,
    ActivityType.WATERING: ImportUnit.LITER,
    ActivityType.FERTILIZING: ImportUnit.KILOGRAM,
    ActivityType.SOWING: ImportUnit.GRAM,
}


class CodePage(StrEnum):
    """The encodings of Excel's "CSV", "CSV (Macintosh)" and "CSV (MS-DOS)" formats."""

    WINDOWS = "cp1252"
    MACINTOSH = "mac-roman"
    MS_DOS = "cp850"


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


class DecimalSeparator(StrEnum):
    POINT = auto()
    COMMA = auto()


class SplitNumberReading(StrEnum):
    """The meaning of an unquoted 1,5 in a comma-separated file."""

    ONE_NUMBER = auto()
    TWO_CELLS = auto()


class LaborUnit(StrEnum):
    MINUTES = auto()
    HOURS = auto()


class ColumnChoice(Schema):
    index: Annotated[int, Field(ge=0, lt=limits.MAX_IMPORT_COLUMNS), NUMBER_ONLY]
    field: ImportField | None = Field(description="null ignores the column.")


class CropChoice(Schema):
    name: Name = Field(description="The subject of a `crop` question.")
    crop: Name = Field(description="A catalog id or the name of a custom crop.")
    variety: OptionalLabel = Field(default=None, description="For the rows without a variety.")


class ItemWeight(Schema):
    crop: Name = Field(description="The subject of an `item_weight` question.")
    unit: ImportUnit
    weight_g: Quantity


class PlotChoice(Schema):
    name: Name = Field(description="The subject of a `plot` question.")
    area_m2: Quantity | None = Field(default=None, description="Creates the plot.")
    plot_id: UUID | None = Field(default=None, description="Uses an existing plot instead.")

    @model_validator(mode="after")
    def require_one_answer(self) -> Self:
        if (self.area_m2 is None) == (self.plot_id is None):
            raise ValueError("exactly one of areaM2 and plotId is required")
        return self


class ImportOptions(Schema):
    sheet_name: str | None = None
    encoding: CodePage | None = None
    columns: list[ColumnChoice] = Field(
        default=[], description="A column that is not listed keeps its guess."
    )
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    split_number: SplitNumberReading | None = None
    labor_unit: LaborUnit | None = None
    default_date: CalendarDate | None = None
    default_year: Year | None = None
    default_unit: ImportUnit | None = None
    default_crop: Name | None = None
    crops: list[CropChoice] = Field(default=[], max_length=limits.MAX_IMPORT_NEW_NAMES)
    item_weights: list[ItemWeight] = Field(default=[])
    plots: list[PlotChoice] = Field(default=[], max_length=limits.MAX_IMPORT_NEW_NAMES)

    @field_validator("columns")
    @classmethod
    def require_distinct_fields(cls, columns: list[ColumnChoice]) -> list[ColumnChoice]:
        fields = [column.field for column in columns if column.field]
        if len(set(fields)) < len(fields):
            raise PydanticCustomError("duplicate_field", "columns assigns one field twice")
        return columns


@dataclass(frozen=True, kw_only=True)
class ImportRequest:
    file_name: str
    content: bytes
    default_plot_id: UUID | None
    default_type: ActivityType | None
    options: ImportOptions
    # False for a client that sends no options part, and so cannot answer a question.
    has_options: bool
