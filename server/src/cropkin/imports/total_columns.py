"""Chooses between a quantity column and a "Total" column, since only one of them can be read."""

from collections.abc import Sequence
from itertools import pairwise, product
from math import isclose

from cropkin.imports import headers, vocabulary
from cropkin.imports.numbers import list_values
from cropkin.imports.options import ImportField
from cropkin.imports.rows import Row

# The total can be in pounds or kilograms, and the item weight in ounces or grams.
UNIT_RATIOS = (1, vocabulary.OUNCES_PER_POUND, 1000)
ROUNDING_TOLERANCE = 0.02


def is_count_times_weight(
    row: Row, *, count_index: int, weight_index: int, total_index: int
) -> bool:
    cells = map(row.get_cell, (count_index, weight_index, total_index))
    values = [list_values(str(cell)) for cell in cells]
    return any(
        isclose(count * weight, total * ratio, rel_tol=ROUNDING_TOLERANCE)
        for count, weight, total in product(*values)
        for ratio in UNIT_RATIOS
    )


def is_running_total(rows: Sequence[Row], *, amount_index: int, total_index: int) -> bool:
    match_count = sum(
        any(
            isclose(total - previous_total, amount, rel_tol=ROUNDING_TOLERANCE)
            for previous_total in list_values(str(previous_row.get_cell(total_index)))
            for total in list_values(str(row.get_cell(total_index)))
            for amount in list_values(str(row.get_cell(amount_index)))
        )
        for previous_row, row in pairwise(rows)
    )
    return 2 * match_count >= len(rows)


def find_redundant_indexes(header_texts: Sequence[str], rows: Sequence[Row]) -> list[int]:
    """Beside a weight, a total spans several rows unless it is that weight times a count."""
    total_indexes, weight_indexes, count_indexes = [], [], []
    for index, header in enumerate(header_texts):
        match = headers.match_header(header)
        if match is None or match.field not in (ImportField.QUANTITY, ImportField.ITEM_COUNT):
            continue
        unit = headers.find_quantity_unit(header)
        is_total = not vocabulary.TOTAL_WORDS.isdisjoint(headers.split_header(header))
        if is_total and unit not in vocabulary.COUNT_UNITS and match.field is ImportField.QUANTITY:
            total_indexes.append(index)
        elif unit in vocabulary.METRIC_CONVERSIONS or headers.is_weight_header(header):
            weight_indexes.append(index)
        else:
            count_indexes.append(index)

    if not weight_indexes:
        return [
            total_index
            for total_index, index in product(total_indexes[:1], count_indexes)
            if is_running_total(rows, amount_index=index, total_index=total_index)
        ]
    for total_index, count_index in product(total_indexes[:1], count_indexes):
        match_count = sum(
            is_count_times_weight(
                row,
                count_index=count_index,
                weight_index=weight_indexes[0],
                total_index=total_index,
            )
            for row in rows
        )
        if 2 * match_count > len(rows):
            return weight_indexes
    return total_indexes
