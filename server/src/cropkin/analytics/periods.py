"""Seasons, months and weeks in the grower's time zone.

Queries receive the boundaries as timestamps, so that no result depends on the time zone data of
the database server.
"""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property
from typing import NamedTuple
from zoneinfo import ZoneInfo

from cropkin.accounts.models import User
from cropkin.core.dates import get_day_end, get_day_start

NORTHERN_SEASON_START_MONTH = 1
SOUTHERN_SEASON_START_MONTH = 7


def get_month_start(day: date, *, month_offset: int = 0) -> date:
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_offset, 12)
    return date(year, month_index + 1, 1)


class WeekPart(NamedTuple):
    """The days of a week that are in one month. month is 1 to 12."""

    week_index: int
    starts_at: datetime
    month: int


@dataclass(frozen=True)
class SeasonCalendar:
    time_zone: str
    start_month: int

    def get_local_date(self, at: datetime) -> date:
        return at.astimezone(ZoneInfo(self.time_zone)).date()

    def get_season(self, at: datetime) -> int:
        day = self.get_local_date(at)
        return day.year if day.month >= self.start_month else day.year - 1

    def get_season_start(self, season: int) -> datetime:
        return get_day_start(date(season, self.start_month, 1), time_zone=self.time_zone)


@dataclass(frozen=True)
class Period:
    """A range of local dates that includes both ends."""

    calendar: SeasonCalendar
    from_date: date
    to_date: date

    @cached_property
    def starts_at(self) -> datetime:
        return get_day_start(self.from_date, time_zone=self.calendar.time_zone)

    @cached_property
    def ends_before(self) -> datetime:
        return get_day_end(self.to_date, time_zone=self.calendar.time_zone)

    @cached_property
    def seasons(self) -> range:
        last_season = self.calendar.get_season(self.ends_before - timedelta.resolution)
        return range(self.calendar.get_season(self.starts_at), last_season + 1)

    def list_month_starts(self) -> list[datetime]:
        month_starts = []
        day = get_month_start(self.from_date)
        while day <= self.to_date:
            month_starts.append(get_day_start(day, time_zone=self.calendar.time_zone))
            day = get_month_start(day, month_offset=1)
        return month_starts

    def list_week_parts(self) -> list[WeekPart]:
        first_monday = self.from_date - timedelta(days=self.from_date.weekday())
        week_count = (self.to_date - first_monday).days // 7 + 1
        start_dates = {first_monday + timedelta(weeks=index) for index in range(week_count)}
        start_dates.update(month_start.date() for month_start in self.list_month_starts())
        return [
            WeekPart(
                (day - first_monday).days // 7,
                get_day_start(day, time_zone=self.calendar.time_zone),
                day.month,
            )
            for day in sorted(start_dates)
        ]


def build_calendar(user: User) -> SeasonCalendar:
    is_southern = user.region is not None and user.region.lat < 0
    start_month = SOUTHERN_SEASON_START_MONTH if is_southern else NORTHERN_SEASON_START_MONTH
    return SeasonCalendar(user.time_zone, start_month)


def build_twelve_month_period(calendar: SeasonCalendar, *, from_date: date) -> Period:
    to_date = get_month_start(from_date, month_offset=12) - timedelta(days=1)
    return Period(calendar, from_date, to_date)


def build_season_period(calendar: SeasonCalendar, *, season: int) -> Period:
    return build_twelve_month_period(calendar, from_date=date(season, calendar.start_month, 1))


def build_period(calendar: SeasonCalendar, *, season: int | None, now: datetime) -> Period:
    """When season is None, return the current month and the 11 months before it."""
    if season is not None:
        return build_season_period(calendar, season=season)
    from_date = get_month_start(calendar.get_local_date(now), month_offset=-11)
    return build_twelve_month_period(calendar, from_date=from_date)
