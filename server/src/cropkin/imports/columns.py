"""Assigns fields to columns, from their headers, their first cells and the user's choices."""

import re
from collections.abc import Callable, Mapping, Sequence
from datetime import time

from cropkin.catalog.schemas import Language
from cropkin.catalog.service import build_crop_index, normalize_name
from cropkin.core import limits
from cropkin.imports import dates, headers, vocabulary
from cropkin.imports.numbers import list_values
from cropkin.imports.options import ImportField, ImportUnit
from cropkin.imports.rows import Row
from cropkin.imports.total_columns import find_redundant_indexes

SAMPLE_SEARCH_COUNT = 200
# An earlier value, such as 1h30 or 0:45, is more likely a duration.
EARLIEST_WORK_TIME = time(4)
AREA_RATE = re.compile(r"/ ?(?:ha|m[2²]|acre)$", re.IGNORECASE)
FULL_DATE = re.compile(r"\d{1,4}([-/.])\d{1,2}\1\d")

# The first column of a field is its primary one. Only DATE, QUANTITY and LABOR can have more.
ColumnIndexes = dict[ImportField, list[int]]


def list_samples(rows: Sequence[Row], index: int) -> list[str]:
    texts = (str(row.get_cell(index)) for row in rows[:SAMPLE_SEARCH_COUNT])
    return [text[: limits.MAX_LABEL_LENGTH] for text in texts if text]


def is_majority(samples: Sequence[str], predicate: Callable[[str], object]) -> bool:
    return 2 * sum(1 for sample in samples if predicate(sample)) >= len(samples)


def is_catalog_name(name: str) -> bool:
    return normalize_name(name) in build_crop_index(Language.ENGLISH)


def is_time_of_day(text: str, *, earliest: time) -> bool:
    try:
        return dates.parse_time(text) >= earliest
    except ValueError:
        return False


def is_same_weight(rows: Sequence[Row], *, pound_index: int, ounce_index: int) -> bool:
    """Distinguish one weight written in both units from whole pounds plus a remainder."""
    comparisons = [
        abs(pounds * vocabulary.OUNCES_PER_POUND - ounces) < 1
        for row in rows[:SAMPLE_SEARCH_COUNT]
        for pounds in list_values(str(row.get_cell(pound_index)))
        for ounces in list_values(str(row.get_cell(ounce_index)))
    ]
    return comparisons.count(True) > comparisons.count(False)


def reassign_product_column(indexes: ColumnIndexes, rows: Sequence[Row]) -> None:
    """In a harvest list, "product" names the crop."""
    if (
        ImportField.PRODUCT in indexes
        and indexes.keys().isdisjoint({ImportField.CROP, ImportField.TYPE})
        and any(map(is_catalog_name, list_samples(rows, indexes[ImportField.PRODUCT][0])))
    ):
        indexes[ImportField.CROP] = indexes.pop(ImportField.PRODUCT)


def reassign_time_column(indexes: ColumnIndexes, rows: Sequence[Row]) -> None:
    """A "Time" column can also hold labor, or words such as "morning"."""
    if ImportField.TIME not in indexes:
        return
    samples = list_samples(rows, indexes[ImportField.TIME][0])
    earliest = time.min if ImportField.LABOR in indexes else EARLIEST_WORK_TIME
    if not is_majority(samples, lambda text: is_time_of_day(text, earliest=earliest)):
        time_indexes = indexes.pop(ImportField.TIME)
        if is_majority(samples, lambda text: text[0].isdigit()):
            indexes.setdefault(ImportField.LABOR, time_indexes)


def reassign_ounce_column(
    indexes: ColumnIndexes, header_texts: Sequence[str], rows: Sequence[Row]
) -> None:
    quantity_indexes = indexes.get(ImportField.QUANTITY, [])
    units = [headers.find_quantity_unit(header_texts[index]) for index in quantity_indexes]
    if ImportUnit.OUNCE in units and units[0] is ImportUnit.POUND:
        ounce_index = quantity_indexes.pop(units.index(ImportUnit.OUNCE))
        if not is_same_weight(rows, pound_index=quantity_indexes[0], ounce_index=ounce_index):
            indexes[ImportField.OUNCES] = [ounce_index]


def assign_date_part_columns(
    indexes: ColumnIndexes, header_texts: Sequence[str], rows: Sequence[Row]
) -> None:
    date_indexes = indexes.get(ImportField.DATE, [])
    date_samples = list_samples(rows, date_indexes[0]) if date_indexes else []
    for index, keyword in enumerate(map(vocabulary.normalize_keyword, header_texts)):
        if keyword in vocabulary.YEAR_HEADERS:
            is_date_part = is_majority(list_samples(rows, index), dates.YEAR_NUMBER.fullmatch)
        else:
            is_date_part = keyword in vocabulary.MONTH_HEADERS and is_majority(
                date_samples, dates.DAY_NUMBER.fullmatch
            )
        if is_date_part:
            indexes.setdefault(ImportField.DATE, []).append(index)


def is_unspecified_dose(header: str, rows: Sequence[Row]) -> bool:
    """Without an area unit, a dose could be a concentration."""
    if not headers.is_dose_header(header) or headers.find_dose_area_m2(header):
        return False
    texts = (text for row in rows[:SAMPLE_SEARCH_COUNT] for text in row.list_texts())
    return not any(map(AREA_RATE.search, texts))


def build_column_key(field: ImportField, header: str) -> tuple[object, ...]:
    """Of the columns with equal keys, one is read: another may hold a running total."""
    if field is ImportField.QUANTITY:
        unit = headers.find_quantity_unit(header)
        return field, unit or headers.is_weight_header(header), headers.is_dose_header(header)
    if field is ImportField.LABOR:
        return field, headers.find_header_unit(header, vocabulary.LABOR_UNITS_BY_KEYWORD)
    return (field,)


def match_column(header: str, samples: Sequence[str]) -> headers.HeaderMatch | None:
    """A "Harvested" column holds either quantities or dates."""
    words = set(headers.split_header(header)) - vocabulary.HEADER_STOP_WORDS
    is_harvest_header = words and words <= vocabulary.HARVEST_WORDS
    if is_harvest_header and samples and is_majority(samples, FULL_DATE.match):
        return headers.match_header("harvested on")
    return headers.match_header(header)


def guess_column_indexes(header_texts: Sequence[str], rows: Sequence[Row]) -> ColumnIndexes:
    redundant_indexes = find_redundant_indexes(header_texts, rows[:SAMPLE_SEARCH_COUNT])
    matches = [
        (match.rank, index, match.field)
        for index, header in enumerate(header_texts)
        if index not in redundant_indexes
        and (match := match_column(header, list_samples(rows, index)))
        and not is_unspecified_dose(header, rows)
    ]
    indexes: ColumnIndexes = {}
    column_keys = set()
    for _, index, field in sorted(matches):
        if (key := build_column_key(field, header_texts[index])) not in column_keys:
            column_keys.add(key)
            indexes.setdefault(field, []).append(index)
    reassign_product_column(indexes, rows)
    reassign_time_column(indexes, rows)
    reassign_ounce_column(indexes, header_texts, rows)
    assign_date_part_columns(indexes, header_texts, rows)
    return indexes


def is_date_part_header(header: str) -> bool:
    return (
        vocabulary.normalize_keyword(header) in vocabulary.YEAR_HEADERS | vocabulary.MONTH_HEADERS
    )


def apply_column_choices(
    header_texts: Sequence[str],
    guessed_indexes: ColumnIndexes,
    chosen_fields: Mapping[int, ImportField | None],
) -> ColumnIndexes:
    """A choice that differs from the guess replaces its field's columns, except date parts."""
    kept_indexes = {
        field: [index for index in indexes if chosen_fields.get(index, field) is field]
        for field, indexes in guessed_indexes.items()
    }
    for index, field in chosen_fields.items():
        if field and index not in kept_indexes.get(field, []):
            others = kept_indexes.get(field, [])
            date_parts = [other for other in others if is_date_part_header(header_texts[other])]
            kept_indexes[field] = [index, *date_parts]
    return {field: indexes for field, indexes in kept_indexes.items() if indexes}
