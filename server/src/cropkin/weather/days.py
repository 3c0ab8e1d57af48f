"""Summarizes forecast steps by calendar day in the user's time zone."""

from bisect import bisect_left
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from cropkin.core.dates import get_day_end, get_day_start
from cropkin.weather.schemas import ForecastDay, ForecastHour

MIN_DAILY_PRECIP_MM = 1


def calculate_precip_within(hour: ForecastHour, *, start: datetime, end: datetime) -> float:
    """Return the share of precip_mm that falls between start and end, at a constant rate."""
    overlap = min(hour.end_time, end) - max(hour.time, start)
    if overlap <= timedelta(0):
        return 0
    return hour.precip_mm * (overlap / timedelta(hours=hour.period_hours))


def summarize_day(hours: list[ForecastHour], *, day: date, time_zone: str) -> ForecastDay:
    """The symbol is midday's or, from MIN_DAILY_PRECIP_MM, that of the largest precip_mm."""
    start = get_day_start(day, time_zone=time_zone)
    end = get_day_end(day, time_zone=time_zone)
    start_index = bisect_left(hours, start, key=lambda hour: hour.time)
    end_index = bisect_left(hours, end, key=lambda hour: hour.time)
    day_hours = hours[start_index:end_index]
    # The period of the previous step can extend into day.
    overlapping_hours = hours[max(start_index - 1, 0) : end_index]
    precip_amounts = [
        calculate_precip_within(hour, start=start, end=end) for hour in overlapping_hours
    ]
    precip_mm = round(sum(precip_amounts), 1)

    if precip_mm >= MIN_DAILY_PRECIP_MM:
        representative_hour = overlapping_hours[precip_amounts.index(max(precip_amounts))]
    else:
        midday = start.replace(hour=12)
        representative_hour = min(day_hours, key=lambda hour: abs(hour.time - midday))
    symbol = representative_hour.symbol
    return ForecastDay(
        date=day,
        min_temp_c=min(hour.temp_c for hour in day_hours),
        max_temp_c=max(hour.temp_c for hour in day_hours),
        precip_mm=precip_mm,
        symbol=symbol.replace("_night", "_day") if symbol else None,
        condition=representative_hour.condition,
    )


def summarize_days(hours: list[ForecastHour], *, time_zone: str, today: date) -> list[ForecastDay]:
    """Return today and each later day that hours covers to its end."""
    zone = ZoneInfo(time_zone)
    return [
        summarize_day(hours, day=day, time_zone=time_zone)
        for day in sorted({hour.time.astimezone(zone).date() for hour in hours})
        if day == today or today < day < hours[-1].end_time.astimezone(zone).date()
    ]
