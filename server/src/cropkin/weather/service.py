"""Reads forecasts and advice from the cache. Nothing here calls the source."""

from datetime import date, datetime, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from cropkin.plots.models import Plot
from cropkin.weather.advice import build_frost_advice, build_watering_advice
from cropkin.weather.cache import parse_hours
from cropkin.weather.days import summarize_days
from cropkin.weather.models import CachedForecast
from cropkin.weather.schemas import (
    ForecastDay,
    ForecastHour,
    WeatherAdvice,
    WeatherResponse,
    WeatherStatus,
)

MAX_ADVICE_FORECAST_AGE = timedelta(hours=48)


def build_empty_weather(status: WeatherStatus) -> WeatherResponse:
    return WeatherResponse(status=status, fetched_at=None, hours=[], days=[], advice=[])


@lru_cache(maxsize=128)
def summarize_forecast(
    hours_json: str, *, time_zone: str, today: date
) -> tuple[list[ForecastHour], list[ForecastDay]]:
    """Memoized, because a farm's plots share a few forecasts and several routes read them all."""
    hours = parse_hours(hours_json)
    return hours, summarize_days(hours, time_zone=time_zone, today=today)


def build_plot_weather(
    plot: Plot, forecast: CachedForecast, *, tender_crops: list[str], time_zone: str, now: datetime
) -> WeatherResponse:
    if forecast.fetched_at is None:
        return build_empty_weather(
            WeatherStatus.UNAVAILABLE if forecast.has_fetch_failed else WeatherStatus.PENDING
        )

    today = now.astimezone(ZoneInfo(time_zone)).date()
    hours, days = summarize_forecast(forecast.hours_json, time_zone=time_zone, today=today)
    advice: list[WeatherAdvice] = []
    if now - forecast.fetched_at <= MAX_ADVICE_FORECAST_AGE:
        advice += build_frost_advice(
            plot, hours, tender_crops=tender_crops, time_zone=time_zone, now=now
        )
        advice += build_watering_advice(plot, days)
    return WeatherResponse(
        status=WeatherStatus.OK,
        fetched_at=forecast.fetched_at,
        hours=hours,
        days=days,
        advice=sorted(advice, key=lambda item: item.date),
    )
