from datetime import date, datetime, time, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import BeforeValidator, Field

from cropkin.core import limits
from cropkin.core.schemas import reject_unix_time

CalendarDate = Annotated[
    date,
    Field(ge=date(limits.MIN_YEAR, 1, 1), le=date(limits.MAX_YEAR, 1, 1)),
    BeforeValidator(reject_unix_time),
]


def get_day_start(day: date, *, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone))


def get_day_end(day: date, *, time_zone: str) -> datetime:
    """Return the exclusive upper bound of day."""
    return get_day_start(day + timedelta(days=1), time_zone=time_zone)
