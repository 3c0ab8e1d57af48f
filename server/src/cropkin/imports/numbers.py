"""Reads numbers as they are typed in English and French, with or without units."""

import re
from collections.abc import Iterable, Mapping
from decimal import Decimal
from functools import lru_cache

from cropkin.imports.options import DecimalSeparator
from cropkin.imports.rows import Cell
from cropkin.imports.vocabulary import normalize_keyword

MAX_AMOUNT_LENGTH = 50
CACHE_SIZE = 4_096
NUMBER_FORMATS = {
    separator: re.compile(
        rf"(?P<integer>[-+]?(?=[{decimal}]?\d)(?:\d*|[1-9]\d{{0,2}}(?:[ '{group}]\d{{3}})+))"
        rf"(?:[{decimal}](?P<fraction>\d+))?(?P<exponent>e[-+]?\d{{1,3}})?",
        re.ASCII,
    )
    for separator, decimal, group in [
        (DecimalSeparator.POINT, ".", ","),
        (DecimalSeparator.COMMA, ",", "."),
    ]
}
NUMBER = r"[-+]?[.,]?\d(?:[\d .,']*\d)?(?:e[-+]?\d+)?"
UNIT = r"(?:m[23]$|ft2$|[a-z€$£][a-z/]*)"
# "€12.50", "1,5 kg", "2 lb 3 oz" or "1h30".
AMOUNT = re.compile(
    rf"(?P<prefix>[€$£]|eur)? ?(?P<number>{NUMBER}) ?"
    rf"(?:(?P<unit>{UNIT})[.,]? ?(?:(?P<minor_number>{NUMBER}) ?(?P<minor_unit>{UNIT})?)?)?"
)


@lru_cache(maxsize=CACHE_SIZE)
def list_readings(number_text: str) -> Mapping[DecimalSeparator, Decimal]:
    """Return the value of number_text under each decimal separator that can read it."""
    readings = {}
    for separator, number_format in NUMBER_FORMATS.items():
        if match := number_format.fullmatch(number_text):
            integer, fraction, exponent = match.groups("")
            digits = re.sub(r"[ '.,]", "", integer)
            readings[separator] = Decimal(f"{digits}.{fraction}{exponent}")
    return readings


def split_amount(keyword: str) -> list[tuple[str, str]]:
    """Return the one or two (number, unit) pairs of keyword, or [] when it is not an amount."""
    match = AMOUNT.fullmatch(keyword) if len(keyword) <= MAX_AMOUNT_LENGTH else None
    if match is None:
        return []
    parts = match.groupdict("")
    pairs = [(parts["number"], parts["prefix"] + parts["unit"])]
    if parts["minor_number"]:
        pairs.append((parts["minor_number"], parts["minor_unit"]))
    return pairs


def detect_decimal_separators(cells: Iterable[Cell]) -> set[DecimalSeparator]:
    """Return the separators proven by a number that has one reading, such as 1,5."""
    separators: set[DecimalSeparator] = set()
    for cell in cells:
        if isinstance(cell, str):
            for number_text, _ in split_amount(normalize_keyword(cell)):
                if len(readings := list_readings(number_text)) == 1:
                    separators.update(readings)
    return separators
