"""Hashes that recognize a sheet or a row in a later import."""

from hashlib import blake2b
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json

from cropkin.catalog.service import normalize_name
from cropkin.imports.readers.records import SourceRecord
from cropkin.imports.rows import Sheet


class Fingerprints(NamedTuple):
    """Equal for the same row in another file format, number format or letter case."""

    # Independent of the default date, plot, type and unit.
    source: int
    resolved: int


def calculate_hash(content: bytes) -> int:
    """The result fits a PostgreSQL bigint."""
    return int.from_bytes(blake2b(content, digest_size=8).digest(), signed=True)


def calculate_sheet_fingerprint(sheet: Sheet, content: bytes) -> int:
    """Hash content when the text of the rows depends on the encoding option."""
    return calculate_hash(content if sheet.encoding_samples else to_json(sheet.rows))


def calculate_record_fingerprints(record: SourceRecord) -> Fingerprints:
    plot_id, plot_name = (
        (record.plot, None) if isinstance(record.plot, UUID) else (None, record.plot)
    )
    texts = [plot_name, record.crop_name, record.variety, record.product, record.note]
    values = [
        str(record.time_of_day),
        record.quantity and record.quantity.value.normalize(),
        record.labor_min,
        record.cost_eur or None,
        *[text and normalize_name(text) for text in texts],
    ]
    source_day = None if record.is_day_defaulted else record.day
    unit = record.quantity and str(record.quantity.unit)
    return Fingerprints(
        source=calculate_hash(to_json([*values, source_day])),
        resolved=calculate_hash(to_json([*values, record.day, plot_id, str(record.type), unit])),
    )
