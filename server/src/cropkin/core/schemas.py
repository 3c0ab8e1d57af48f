"""The base class and field types shared by all request and response bodies."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic_core import PydanticCustomError, to_jsonable_python

from cropkin.core import limits


def convert_to_camel_case(name: str) -> str:
    """Unlike pydantic's to_camel, keep the letter after a digit: co2e_kg becomes co2eKg."""
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=convert_to_camel_case,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def dump_column_values(body: Schema, *, exclude_unset: bool = False) -> dict[str, object]:
    """Return the fields of body by column name. Nested values take their JSON form in the API."""
    values = body.model_dump(exclude_unset=exclude_unset)
    for name, value in values.items():
        if value and isinstance(value, dict | list):
            values[name] = to_jsonable_python(getattr(body, name), by_alias=True)
    return values


def constrain_text(*, min_length: int = 0, max_length: int) -> StringConstraints:
    """Strip outer spaces and reject U+0000, which PostgreSQL cannot store."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def reject_unix_time(value: object) -> object:
    """Pydantic reads a number, or text such as "20260714", as seconds since 1970."""
    if isinstance(value, date) or (isinstance(value, str) and re.match(r"\d{4}-", value)):
        return value
    raise ValueError("expected RFC 3339 text that starts with YYYY-MM-DD")


def reject_text_and_booleans(value: object) -> object:
    """Pydantic reads true as the number 1, and "1_5" as 15."""
    if isinstance(value, str | bool):
        raise PydanticCustomError("number_type", "expected a JSON number, not text or a boolean")
    return value


Name = Annotated[str, constrain_text(min_length=1, max_length=limits.MAX_NAME_LENGTH)]
Label = Annotated[str, constrain_text(max_length=limits.MAX_LABEL_LENGTH)]
Note = Annotated[str, constrain_text(max_length=limits.MAX_NOTE_LENGTH)]

SMALLEST_QUANTITY = Decimal("0.000001")
SMALLEST_DEGREES = 1e-50

# Pydantic writes a Decimal as a JSON string by default; the API uses JSON numbers.
_AS_FLOAT = PlainSerializer(float, return_type=float, when_used="json")
_AS_NUMBER = WithJsonSchema({"type": "number"})
# The last annotation of every number in a request body. A query parameter is text, and omits it.
NUMBER_ONLY = BeforeValidator(reject_text_and_booleans)

JsonDecimal = Annotated[Decimal, _AS_FLOAT, _AS_NUMBER]
Money = Annotated[
    Decimal,
    Field(ge=0, le=limits.MAX_NUMBER, decimal_places=2),
    # 0e999999999 passes the constraints, but its exponent overflows a PostgreSQL numeric.
    AfterValidator(lambda value: round(value, 2)),
    _AS_FLOAT,
    _AS_NUMBER,
    NUMBER_ONLY,
]
Quantity = Annotated[
    Decimal,
    Field(ge=SMALLEST_QUANTITY, le=limits.MAX_NUMBER),
    AfterValidator(lambda value: value.quantize(SMALLEST_QUANTITY)),
    _AS_FLOAT,
    _AS_NUMBER,
    NUMBER_ONLY,
]
Minutes = Annotated[int, Field(ge=0, le=limits.MAX_NUMBER), NUMBER_ONLY]
QueryYear = Annotated[int, Field(ge=limits.MIN_YEAR, le=limits.MAX_YEAR)]
Year = Annotated[QueryYear, NUMBER_ONLY]
Timestamp = Annotated[
    AwareDatetime,
    Field(
        ge=datetime(limits.MIN_YEAR, 1, 1, tzinfo=UTC),
        le=datetime(limits.MAX_YEAR, 1, 1, tzinfo=UTC),
    ),
    AfterValidator(lambda value: value.astimezone(UTC)),
    BeforeValidator(reject_unix_time),
]
# The square of a much smaller angle underflows, which PostgreSQL treats as an error.
_FLUSH_TO_ZERO = AfterValidator(lambda value: value if abs(value) >= SMALLEST_DEGREES else 0.0)
QueryLatitude = Annotated[float, Field(ge=-90, le=90), _FLUSH_TO_ZERO]
QueryLongitude = Annotated[float, Field(ge=-180, le=180), _FLUSH_TO_ZERO]
Latitude = Annotated[QueryLatitude, NUMBER_ONLY]
Longitude = Annotated[QueryLongitude, NUMBER_ONLY]


class Coordinate(Schema):
    lat: Latitude
    lng: Longitude
