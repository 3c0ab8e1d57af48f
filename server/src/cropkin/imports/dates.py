"""Reads dates and times in English and French. The functions raise ValueError for other text."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, datetime, time, timedelta

from dateutil import parser

from cropkin.core import limits
from cropkin.imports.options import DateOrder
from cropkin.imports.vocabulary import build_keyword_index, normalize_keyword

FRENCH_MONTH_NAMES = [
    "janvier, janv",
    "fevrier, fevr, fev",
    "mars",
    "avril, avr",
    "mai",
    "juin",
    "juillet, juil",
    "aout",
    "septembre",
    "octobre",
    "novembre",
    "decembre",
]
FRENCH_MONTH_NUMBERS = build_keyword_index(dict(enumerate(FRENCH_MONTH_NAMES, start=1)))
# "mar" is Tuesday only before a day and a month. Otherwise it is March.
WEEKDAY_PREFIX = re.compile(
    r"^(?:le )?(?:(?:mon|tue|wed|thu|fri|sat|sun|lun|mardi|mer|jeu|ven|sam|dim)[a-z]*"
    r"|mar(?=\.? \d{1,2}(?:er)?(?:/| [a-z])))?[., ]*"
)
TIME_SUFFIX = r",? (?:a |at )?\d{1,2} ?[:hap].*"
NUMERIC_DATE = re.compile(
    r"(?P<first>\d{1,2}) ?[-/. ] ?(?P<second>\d{1,2})(?: ?[-/. ] ?(?P<year>\d{4}|\d{2}))?"
    rf"(?P<time>{TIME_SUFFIX})?"
)
DAY = r"(?:0?[1-9]|[12]\d|3[01])(?:st|nd|rd|th|er)?"
YEAR = r"(?:\d{4}|\d{2})"
DAY_NUMBER = re.compile(r"\d{1,2}")
YEAR_NUMBER = re.compile(r"\d{4}")
# dateutil alone would also read the range "3-5 June" as a date in 2003, and the month "Jun-25"
# as a day.
MONTH_NAME_DATE = re.compile(
    rf"(?:{DAY}[-/. ]*(?:of )?[a-z]+(?:[-/., ]*{YEAR})?"
    rf"|[a-z]+[-/. ]+{DAY}[-/, ]+{YEAR}"
    rf"|[a-z]+\.? {DAY}"
    rf"|\d{{4}}[-/ ][a-z]+[-/ ]{DAY})(?:{TIME_SUFFIX})?"
)
# The common form, which does not need the much slower dateutil.
ISO_DATE = re.compile(r"\d{4}-\d\d-\d\d(?: \d\d:\d\d(?::\d\d)?)?")
YEAR_FIRST_DATE = re.compile(r"\d{4}([-/. ])(?:0?[1-9]|1[0-2])\1\d|\d{8}$")
# The day numbers of the years 1954 to 2064.
SERIAL_DATE = re.compile(r"[2-5]\d{4}(?:[.,]\d+)?")
SERIAL_EPOCH = datetime.combine(date(1899, 12, 30), time.min)
TIME_OF_DAY = re.compile(r"\d{1,2} ?(?:[:h] ?\d{2}(?::[\d.]+)?|h|(?=[ap]))(?: ?[ap]\.?m)?")
# A leap year outside the accepted range, which marks a date written without a year.
UNKNOWN_YEAR = 1600


class BilingualParserInfo(parser.parserinfo):
    def __init__(self) -> None:
        self.JUMP = [*self.JUMP, "er", "a"]
        # The default list also reads the French "à" as "a.m.".
        self.AMPM = [("am", "a.m"), ("pm", "p.m")]
        super().__init__()

    def month(self, name: str) -> int | None:
        return FRENCH_MONTH_NUMBERS.get(name) or super().month(name)


PARSER_INFO = BilingualParserInfo()


def normalize_date_text(text: str) -> str:
    keyword = WEEKDAY_PREFIX.sub("", normalize_keyword(text), count=1)
    return re.sub(r" ?(?:utc|gmt|z)$", "+00:00", re.sub(r"([ap])\.m", r"\1m", keyword))


def build_numeric_date(match: re.Match[str], order: DateOrder) -> date:
    first, second = int(match["first"]), int(match["second"])
    day, month = (first, second) if order is DateOrder.DAY_FIRST else (second, first)
    year = PARSER_INFO.convertyear(int(match["year"])) if match["year"] else UNKNOWN_YEAR
    return date(year, month, day)


def list_date_orders(date_text: str) -> set[DateOrder]:
    """Return the possible orders of date_text, or none when the order has no effect."""
    match = NUMERIC_DATE.fullmatch(date_text)
    if match is None or int(match["first"]) == int(match["second"]):
        return set()
    orders = set()
    for order in DateOrder:
        with suppress(ValueError):
            build_numeric_date(match, order)
            orders.add(order)
    return orders


def detect_date_order(date_texts: Iterable[str]) -> DateOrder | None:
    """Return None when no date proves an order, or when dates prove both."""
    proven_orders = {
        orders.pop() for orders in map(list_date_orders, date_texts) if len(orders) == 1
    }
    return proven_orders.pop() if len(proven_orders) == 1 else None


def parse_with_default(text: str, default_date: date) -> datetime:
    try:
        return parser.parse(text, PARSER_INFO, default=datetime.combine(default_date, time.min))
    except ArithmeticError as error:
        raise ValueError(f"{text!r} has a number that is too large") from error


def parse_date(date_text: str, order: DateOrder) -> datetime:
    """A missing time is midnight, and a missing year is UNKNOWN_YEAR."""
    if SERIAL_DATE.fullmatch(date_text):
        day_count = float(date_text.replace(",", "."))
        return SERIAL_EPOCH + timedelta(seconds=round(timedelta(day_count).total_seconds()))
    if match := NUMERIC_DATE.fullmatch(date_text):
        # dateutil treats dayfirst as a hint, and would swap an impossible month silently.
        date_text = f"{build_numeric_date(match, order)}{match['time'] or ''}"
    if ISO_DATE.fullmatch(date_text):
        return datetime.fromisoformat(date_text)
    if YEAR_FIRST_DATE.match(date_text):
        return parse_with_default(date_text, date.min)

    has_month = any(map(PARSER_INFO.month, re.findall("[a-z]+", date_text)))
    if not (has_month and MONTH_NAME_DATE.fullmatch(date_text)):
        raise ValueError(f"{date_text!r} does not name one day of a month")
    return parse_with_default(date_text, date(UNKNOWN_YEAR, 1, 1))


def parse_month(keyword: str) -> int:
    month = int(keyword) if DAY_NUMBER.fullmatch(keyword) else PARSER_INFO.month(keyword)
    if not month or month > len(FRENCH_MONTH_NAMES):
        raise ValueError(f"{keyword!r} is not a month")
    return month


def parse_year(keyword: str) -> int:
    if not (YEAR_NUMBER.fullmatch(keyword) and limits.MIN_YEAR <= int(keyword) < limits.MAX_YEAR):
        raise ValueError(f"{keyword!r} is not a supported year")
    return int(keyword)


def parse_time(text: str) -> time:
    time_text = normalize_date_text(text)
    if not TIME_OF_DAY.fullmatch(time_text):
        raise ValueError(f"{text!r} is not a time of day")
    return parse_with_default(time_text, date.min).time()
