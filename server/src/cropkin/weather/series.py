"""Forecast steps as plain numbers, which load far faster than ForecastHour objects."""

from bisect import bisect_left
from collections.abc import Iterator, Sequence
from datetime import date, datetime, timedelta
from functools import lru_cache
from typing import NamedTuple, TypedDict
from zoneinfo import ZoneInfo

from cropkin.core.dates import get_day_start
from cropkin.weather.schemas import ForecastHour


class ForecastSeries(TypedDict):
    """Parallel lists with one element per step, in order. Times are POSIX timestamps."""

    start_times: list[int]
    end_times: list[int]
    temps_c: list[float]
    precips_mm: list[float]


class DaySteps(NamedTuple):
    day: date
    # The steps that start on day.
    indexes: range
    # The part of each step's precipitation that falls on day. Dry steps are absent.
    precip_mm_by_index: dict[int, float]

    @property
    def precip_mm(self) -> float:
        return round(sum(self.precip_mm_by_index.values()), 1)


def build_series(hours: Sequence[ForecastHour]) -> ForecastSeries:
    return {
        "start_times": [int(hour.time.timestamp()) for hour in hours],
        "end_times": [int(hour.end_time.timestamp()) for hour in hours],
        "temps_c": [hour.temp_c for hour in hours],
        "precips_mm": [hour.precip_mm for hour in hours],
    }


def calculate_precip_within(
    series: ForecastSeries, index: int, *, start_time: float, end_time: float
) -> float:
    """Return the part of the step's precipitation between the two times, at a constant rate."""
    step_start, step_end = series["start_times"][index], series["end_times"][index]
    overlap_seconds = min(step_end, end_time) - max(step_start, start_time)
    if overlap_seconds <= 0:
        return 0
    return series["precips_mm"][index] * (overlap_seconds / (step_end - step_start))


@lru_cache(maxsize=256)
def list_day_ranges(
    first_day: date, *, day_count: int, time_zone: str
) -> Sequence[tuple[date, float, float]]:
    """Return each day with its start and end timestamps. Memoized, because plots share them."""
    days = [first_day + timedelta(days=offset) for offset in range(day_count + 1)]
    boundaries = [get_day_start(day, time_zone=time_zone).timestamp() for day in days]
    return list(zip(days, boundaries, boundaries[1:], strict=False))


def split_by_day(series: ForecastSeries, *, time_zone: str, today: date) -> Iterator[DaySteps]:
    """Yield today and each later day that series covers to its end."""
    start_times, precips_mm = series["start_times"], series["precips_mm"]
    last_day = datetime.fromtimestamp(series["end_times"][-1], ZoneInfo(time_zone)).date()
    day_count = max((last_day - today).days, 1)
    day_ranges = list_day_ranges(today, day_count=day_count, time_zone=time_zone)
    for day, start_time, end_time in day_ranges:
        indexes = range(bisect_left(start_times, start_time), bisect_left(start_times, end_time))
        precip_mm_by_index = {
            index: calculate_precip_within(series, index, start_time=start_time, end_time=end_time)
            # The previous step can extend into day.
            for index in range(max(indexes.start - 1, 0), indexes.stop)
            if precips_mm[index]
        }
        yield DaySteps(day, indexes, precip_mm_by_index)
