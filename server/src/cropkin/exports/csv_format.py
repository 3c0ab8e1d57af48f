"""Writes CSV as Excel reads it in each language."""

import codecs
import csv
from collections.abc import AsyncIterable, Callable, Iterable, Sequence
from datetime import date, time
from decimal import Decimal
from functools import lru_cache
from io import StringIO
from typing import Any, NamedTuple
from uuid import UUID

from fastapi.concurrency import run_in_threadpool

from cropkin.catalog.schemas import Language
from cropkin.core.cell_text import escape_cell_text
from cropkin.exports.entries import Entry

TEXT_CACHE_SIZE = 1_024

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


def build_formatters(locale: CsvLocale) -> dict[type, Callable[[Any], str]]:
    """csv.writer formats the other types of CsvValue itself."""
    return {
        str: lru_cache(TEXT_CACHE_SIZE)(escape_cell_text),
        Decimal: lambda value: f"{value.normalize():f}".replace(".", locale.decimal_separator),
        bool: lambda value: locale.true_text if value else locale.false_text,
        time: lambda value: value.isoformat("minutes"),
    }


def format_rows(rows: Iterable[Iterable[CsvValue]], locale: CsvLocale) -> bytes:
    formatters = build_formatters(locale)
    buffer = StringIO()
    csv.writer(buffer, delimiter=locale.delimiter).writerows(
        [formatters[type(value)](value) if type(value) in formatters else value for value in row]
        for row in rows
    )
    return buffer.getvalue().encode()


async def build_csv(
    columns: Sequence[CsvColumn], pages: AsyncIterable[Iterable[Entry]], language: Language
) -> bytes:
    locale = LOCALES[language]
    is_french = language is Language.FRENCH
    headers = [column.header_fr if is_french else column.header_en for column in columns]
    getters = [column.get_value for column in columns]
    # Without a byte order mark, Excel assumes the system's code page.
    chunks = [codecs.BOM_UTF8, format_rows([headers], locale)]
    async for entries in pages:
        rows = ([get_value(entry) for get_value in getters] for entry in entries)
        chunks.append(await run_in_threadpool(format_rows, rows, locale))
    return b"".join(chunks)
