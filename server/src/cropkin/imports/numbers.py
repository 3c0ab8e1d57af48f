"""Reads numbers as they are typed in English and French, with or without units."""

import re
import unicodedata
from collections.abc import Mapping
from decimal import Decimal
from functools import lru_cache

from cropkin.imports.options import DecimalSeparator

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
UNIT = r"(?:m[23]$|ft2$|[a-z]+/m2$|[a-z€$£][a-z/]*)"
# "€12.50", "1,5 kg", "2 lb 3 oz" or "1h30".
AMOUNT = re.compile(
    rf"(?P<prefix>[€$£]|eur)? ?(?P<number>{NUMBER}) ?"
    rf"(?:(?P<unit>{UNIT})[.,]? ?(?:(?P<minor_number>{NUMBER}) ?(?P<minor_unit>{UNIT})?)?)?"
)

# "1½" or "1 1/2". Other denominators are more often a date or a ratio.
FRACTION = re.compile(
    r"(?:(\d{1,9}) ?)?([¼½¾⅓⅔⅛⅜⅝⅞])|(?:(\d{1,9}) )?(1/[23]|[13]/4|[1357]/8)(?![\d/.,])"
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


def list_values(text: str) -> list[Decimal]:
    """Return [] when text is not a bare number."""
    return list(list_readings(text[:MAX_AMOUNT_LENGTH]).values())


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


def is_ambiguous_number(number_text: str) -> bool:
    return len(set(list_readings(number_text).values())) > 1


def expand_fraction(text: str) -> str:
    """Write a leading fraction with 4 decimals, which cannot be read as a group of thousands."""
    match = FRACTION.match(text)
    if match is None:
        return text
    numerator, denominator = re.findall(r"\d", match[4] or unicodedata.normalize("NFKC", match[2]))
    value = int(match[1] or match[3] or 0) + Decimal(numerator) / Decimal(denominator)
    return f"{value:.4f}{text[match.end() :]}"


def combine_column_values(major: Decimal, minor: Decimal, *, ratio: int) -> Decimal | None:
    """Return the total in the major unit, or None when the two columns contradict each other.

    minor is either a remainder (1 h, 30 min) or the same amount again (1.5 h, 90 min).
    """
    if minor < ratio and not major % 1:
        return major + minor / ratio
    return minor / ratio if 2 * abs(major * ratio - minor) < ratio else None
