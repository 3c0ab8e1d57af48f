"""Reads forecasts and advice from the cache. Nothing here calls the source."""

from datetime import datetime, timedelta

from cropkin.plots.models import Plot
from cropkin.weather.advice import build_frost_advice, build_watering_advice
from cropkin.weather.cache import read_hours
from cropkin.weather.days import summarize_days
from cropkin.weather.models import CachedForecast
from cropkin.weather.schemas import WeatherAdvice, WeatherResponse, WeatherStatus

MAX_ADVICE_FORECAST_AGE = timedelta(hours=48)


def build_empty_weather(status: WeatherStatus) -> WeatherResponse:
    return WeatherResponse(status=status, fetched_at=None, hours=[], days=[], advice=[])


def build_plot_weather(
    plot: Plot, forecast: CachedForecast, *, tender_crops: list[str], time_zone: str, now: datetime
) -> WeatherResponse:
    if forecast.fetched_at is None:
        return build_empty_weather(
            WeatherStatus.UNAVAILABLE if forecast.has_fetch_failed else WeatherStatus.PENDING
        )

    hours = read_hours(forecast)
    days = summarize_days(hours, time_zone=time_zone, now=now)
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
