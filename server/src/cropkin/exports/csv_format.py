"""Writes CSV as Excel reads it in each language."""

import csv
from collections.abc import Callable, Iterable, Sequence
from datetime import date, time
from decimal import Decimal
from io import StringIO
from typing import NamedTuple
from uuid import UUID

from cropkin.catalog.schemas import Language
from cropkin.core.cell_text import escape_cell_text
from cropkin.exports.entries import Entry

CsvValue = str | bool | int | Decimal | date | time | UUID | None


class CsvColumn(NamedTuple):
    header_en: str
    header_fr: str
    get_value: Callable[[Entry], CsvValue]


class CsvLocale(NamedTuple):
    delimiter: str
    decimal_separator: str
    true_text: str
    false_text: str


LOCALES = {
    Language.ENGLISH: CsvLocale(",", ".", "yes", "no"),
    Language.FRENCH: CsvLocale(";", ",", "oui", "non"),
}


def format_cell(value: CsvValue, locale: CsvLocale) -> str:
    if value is None:
        return ""
    if isinstance(value, str):
        return escape_cell_text(value)
    if isinstance(value, Decimal):
        return f"{value.normalize():f}".replace(".", locale.decimal_separator)
    if isinstance(value, bool):
        return locale.true_text if value else locale.false_text
    if isinstance(value, time):
        return value.isoformat("minutes")
    return str(value)


def write_csv(columns: Sequence[CsvColumn], entries: Iterable[Entry], language: Language) -> bytes:
    locale = LOCALES[language]
    buffer = StringIO()
    writer = csv.writer(buffer, delimiter=locale.delimiter)
    is_french = language is Language.FRENCH
    writer.writerow(column.header_fr if is_french else column.header_en for column in columns)
    for entry in entries:
        writer.writerow([format_cell(column.get_value(entry), locale) for column in columns])
    # Without a byte order mark, Excel assumes the system's code page.
    return buffer.getvalue().encode("utf-8-sig")
