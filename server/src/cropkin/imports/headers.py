"""Recognizes column headers and the units inside them."""

import re
from collections.abc import Mapping, Sequence
from decimal import Decimal
from typing import NamedTuple

from cropkin.core import limits
from cropkin.imports import vocabulary
from cropkin.imports.options import ImportField, ImportUnit
from cropkin.imports.rows import Row
from cropkin.imports.vocabulary import FIELDS_BY_HEADER, ValueT, normalize_keyword

HEADER_SEARCH_ROW_COUNT = 50
# Enough to detect a table of more than MAX_IMPORT_ROWS below a header and a row of units.
MAX_READ_ROW_COUNT = limits.MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT + 2
HEADER_WORD = re.compile(r"[^\W_]+|[€$£/]")
ELIDED_ARTICLE = re.compile(r"\b[dl]'")
BRACKETED_TEXT = re.compile(r"[(\[].*?[)\]]")
HEADER_RANKS = {name: rank for rank, name in enumerate(FIELDS_BY_HEADER)}
UNIT_WORDS = {
    *vocabulary.UNITS_BY_KEYWORD,
    *vocabulary.LABOR_UNITS_BY_KEYWORD,
    *vocabulary.M2_BY_AREA_KEYWORD,
    *vocabulary.DAY_KEYWORDS,
    *vocabulary.EURO_KEYWORDS,
    *vocabulary.OTHER_CURRENCY_KEYWORDS,
    *vocabulary.RATE_WORDS,
}
# Without the words for counts, which make "unit cost" and "weight each" per-item values.
MEASURE_WORDS = UNIT_WORDS - {
    word
    for word, unit in vocabulary.UNITS_BY_KEYWORD.items()
    if unit not in vocabulary.METRIC_CONVERSIONS
}
CURRENCY_WORDS = vocabulary.EURO_KEYWORDS | vocabulary.OTHER_CURRENCY_KEYWORDS


class HeaderMatch(NamedTuple):
    field: ImportField
    # Among the columns that match field, the lowest rank is used.
    rank: int = len(HEADER_RANKS)


def split_header(header: str) -> list[str]:
    keyword = normalize_keyword(header[: limits.MAX_LABEL_LENGTH])
    return HEADER_WORD.findall(ELIDED_ARTICLE.sub("", keyword).replace("m-2", "m2"))


def find_header_unit(header: str, units_by_keyword: Mapping[str, ValueT]) -> ValueT | None:
    words = reversed(split_header(header))
    return next((units_by_keyword[word] for word in words if word in units_by_keyword), None)


def is_rate_header(header: str) -> bool:
    """An area unit also marks a rate: "t ha-1"."""
    words = set(split_header(header))
    return bool(words & vocabulary.RATE_WORDS or words & vocabulary.M2_BY_AREA_KEYWORD.keys())


def find_quantity_unit(header: str) -> ImportUnit | None:
    """Return None for a rate such as kg/m²."""
    return None if is_rate_header(header) else find_header_unit(header, vocabulary.UNITS_BY_KEYWORD)


def is_weight_header(header: str) -> bool:
    return not vocabulary.WEIGHT_WORDS.isdisjoint(split_header(header))


def is_dose_header(header: str) -> bool:
    return not vocabulary.DOSE_WORDS.isdisjoint(split_header(header))


def find_dose_area_m2(header: str) -> Decimal | None:
    """Return 10,000 for "Dose (L/ha)"."""
    area_m2 = find_header_unit(header, vocabulary.M2_BY_AREA_KEYWORD)
    return area_m2 if is_dose_header(header) else None


def match_header_name(header: str) -> HeaderMatch | None:
    """Try the whole name, then the name without units or qualifiers: "Total weight in kg"."""
    words = split_header(BRACKETED_TEXT.sub(" ", header[: limits.MAX_LABEL_LENGTH]))
    words = [word for word in words if word not in vocabulary.HEADER_STOP_WORDS]
    qualifiers = vocabulary.HEADER_QUALIFIERS
    for ignored_words in (set(), qualifiers, MEASURE_WORDS, MEASURE_WORDS | qualifiers):
        name = " ".join(word for word in words if word not in ignored_words)
        for candidate in (name, name.removesuffix("s")):
            if candidate in FIELDS_BY_HEADER:
                return HeaderMatch(FIELDS_BY_HEADER[candidate], HEADER_RANKS[candidate])
    if "date" in words:
        return HeaderMatch(ImportField.DATE)
    # "Number of crates" is a count, whereas "Crate number" is an identifier.
    if words and words[0] in vocabulary.NUMBER_WORDS:
        words = words[1:]
    if set(words) <= UNIT_WORDS | qualifiers:
        if find_quantity_unit(header):
            return HeaderMatch(ImportField.QUANTITY)
        if find_header_unit(header, vocabulary.LABOR_UNITS_BY_KEYWORD):
            return HeaderMatch(ImportField.LABOR)
    return None


def match_header(header: str) -> HeaderMatch | None:
    header_match = match_header_name(header)
    if header_match is None:
        return None
    field = header_match.field
    unit = find_header_unit(header, vocabulary.UNITS_BY_KEYWORD)
    if field is ImportField.SALE_PRICE:
        # Without a weight unit, the price could be a total or a price per bunch.
        return header_match if unit in (ImportUnit.KILOGRAM, ImportUnit.POUND) else None
    if field is ImportField.NOTE or is_dose_header(header):
        # The lowest priority: the leftmost note is used, and any quantity before a dose.
        return HeaderMatch(field, len(HEADER_RANKS) + 1)
    is_amount = field in (ImportField.QUANTITY, ImportField.COST, ImportField.LABOR)
    if is_amount and is_rate_header(header):
        return None
    has_currency = not CURRENCY_WORDS.isdisjoint(split_header(header))
    if has_currency and field in (ImportField.QUANTITY, ImportField.LABOR):
        return None
    if field is ImportField.QUANTITY and unit in vocabulary.METRIC_CONVERSIONS:
        # A measured quantity is preferred to a count, and pounds to their remainder in ounces.
        return HeaderMatch(field, -1 if unit is ImportUnit.OUNCE else -2)
    # "Time (min)" is a duration, whereas "Heure" is a time of day.
    suffixes = split_header(header)[1:]
    if field is ImportField.TIME and vocabulary.LABOR_UNITS_BY_KEYWORD.keys() & suffixes:
        return HeaderMatch(ImportField.LABOR)
    return header_match


def has_numeric_cell(row: Row) -> bool:
    """Also true for a date in digits."""
    return any(text[0].isdigit() and text[-1].isdigit() for text in row.list_texts())


def match_row_fields(row: Row) -> set[ImportField]:
    fields = {match.field for text in row.list_texts() if (match := match_header(text))}
    # Data rows also contain header words, such as "harvest" and "kg".
    return set() if has_numeric_cell(row) and ImportField.DATE not in fields else fields


def find_header_fields(rows: Sequence[Row]) -> set[ImportField]:
    return max(map(match_row_fields, rows), key=len, default=set())


def find_header_index(rows: Sequence[Row]) -> int | None:
    """Return the best recognized row, else the last row of names above the first number."""
    first_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    field_counts = [len(match_row_fields(row)) for row in first_rows]
    if max(field_counts, default=0) > 1:
        return field_counts.index(max(field_counts))
    header_index = None
    for index, row in enumerate(first_rows):
        if has_numeric_cell(row):
            return header_index
        if field_counts[index] or len(row.list_texts()) > 1:
            header_index = index
    return 0 if rows else None
