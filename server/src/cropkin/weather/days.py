"""Summarizes forecast steps by calendar day in the user's time zone."""

from datetime import date

from cropkin.core.dates import get_day_start
from cropkin.weather.schemas import ForecastDay, ForecastHour
from cropkin.weather.series import DaySteps, build_series, split_by_day

MIN_DAILY_PRECIP_MM = 1


def summarize_day(hours: list[ForecastHour], *, steps: DaySteps, time_zone: str) -> ForecastDay:
    """The symbol is midday's or, from MIN_DAILY_PRECIP_MM, that of the largest precip_mm."""
    day_hours = [hours[index] for index in steps.indexes]
    if steps.precip_mm >= MIN_DAILY_PRECIP_MM:
        amounts_mm = steps.precip_mm_by_index
        representative_hour = hours[max(amounts_mm, key=lambda index: amounts_mm[index])]
    else:
        midday = get_day_start(steps.day, time_zone=time_zone).replace(hour=12)
        representative_hour = min(day_hours, key=lambda hour: abs(hour.time - midday))
    symbol = representative_hour.symbol
    return ForecastDay(
        date=steps.day,
        min_temp_c=min(hour.temp_c for hour in day_hours),
        max_temp_c=max(hour.temp_c for hour in day_hours),
        precip_mm=steps.precip_mm,
        symbol=symbol.replace("_night", "_day") if symbol else None,
        condition=representative_hour.condition,
    )


def summarize_days(hours: list[ForecastHour], *, time_zone: str, today: date) -> list[ForecastDay]:
    return [
        summarize_day(hours, steps=steps, time_zone=time_zone)
        for steps in split_by_day(build_series(hours), time_zone=time_zone, today=today)
        if steps.indexes
    ]
