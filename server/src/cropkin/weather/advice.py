from collections.abc import Iterator
from datetime import date, datetime, timedelta
from itertools import islice
from uuid import UUID
from zoneinfo import ZoneInfo

from cropkin.plots.models import Plot
from cropkin.weather.schemas import ForecastHour, FrostAdvice, SkipWateringAdvice, WeatherAdvice
from cropkin.weather.series import ForecastSeries, build_series, split_by_day

MAX_FORECAST_AGE = timedelta(hours=48)
SKIP_WATERING_PRECIP_MM = 5
# Forecasts are for 2 m above the ground. On a clear night, leaves are a few degrees colder.
FROST_RISK_TEMP_C = 2
# A night runs from noon to noon, so that one frost on both sides of midnight counts once.
NIGHT_START_HOUR = 12


def build_advice_series(hours: list[ForecastHour]) -> ForecastSeries:
    """Keep the steps that can cause advice, and the last one, which ends the forecast."""
    steps = [hour for hour in hours[:-1] if hour.precip_mm or hour.temp_c <= FROST_RISK_TEMP_C]
    return build_series([*steps, hours[-1]])


def find_watering_advice(
    series: ForecastSeries, *, plot_id: UUID, time_zone: str, now: datetime
) -> Iterator[SkipWateringAdvice]:
    today = now.astimezone(ZoneInfo(time_zone)).date()
    for steps in split_by_day(series, time_zone=time_zone, today=today):
        if (precip_mm := steps.precip_mm) >= SKIP_WATERING_PRECIP_MM:
            yield SkipWateringAdvice(
                code="skip_watering", plot_id=plot_id, date=steps.day, precip_mm=precip_mm
            )


def find_frost_advice(
    series: ForecastSeries, *, plot_id: UUID, crops: list[str], time_zone: str, now: datetime
) -> Iterator[FrostAdvice]:
    zone = ZoneInfo(time_zone)
    today = now.astimezone(zone).date()
    min_time = (now - timedelta(hours=1)).timestamp()
    temperatures_by_day: dict[date, list[float]] = {}
    for time, temp_c in zip(series["start_times"], series["temps_c"], strict=True):
        if temp_c <= FROST_RISK_TEMP_C and time > min_time:
            night_time = datetime.fromtimestamp(time, zone) - timedelta(hours=NIGHT_START_HOUR)
            temperatures_by_day.setdefault(max(night_time.date(), today), []).append(temp_c)
    for day, temperatures in temperatures_by_day.items():
        yield FrostAdvice(
            code="frost", plot_id=plot_id, date=day, min_temp_c=min(temperatures), crops=crops
        )


def build_plot_advice(
    plot: Plot,
    series: ForecastSeries,
    *,
    fetched_at: datetime,
    tender_crops: list[str],
    time_zone: str,
    now: datetime,
    max_count_per_code: int | None = None,
) -> list[WeatherAdvice]:
    """Return the advice by date. A covered plot gets frost advice: an unheated tunnel freezes."""
    if now - fetched_at > MAX_FORECAST_AGE:
        return []
    advice: list[WeatherAdvice] = []
    if tender_crops:
        frost_advice = find_frost_advice(
            series, plot_id=plot.id, crops=tender_crops, time_zone=time_zone, now=now
        )
        advice += islice(frost_advice, max_count_per_code)
    if not plot.covered:
        watering_advice = find_watering_advice(
            series, plot_id=plot.id, time_zone=time_zone, now=now
        )
        advice += islice(watering_advice, max_count_per_code)
    return sorted(advice, key=lambda item: item.date)
