"""Keyset cursors for lists sorted by a number. A cursor names the first row of its page."""

from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter

from cropkin.core.pagination import InvalidCursorError

cursor_adapter = TypeAdapter(tuple[FiniteFloat, UUID])


def encode_numeric_cursor(sort_value: float, record_id: UUID) -> str:
    return f"{sort_value}_{record_id}"


def decode_numeric_cursor(cursor: str) -> tuple[float, UUID]:
    try:
        return cursor_adapter.validate_python(cursor.split("_"))
    except ValueError as error:
        raise InvalidCursorError from error
