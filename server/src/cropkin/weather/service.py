"""Reads forecasts and advice from the cache. Nothing here calls the source."""

from datetime import datetime
from zoneinfo import ZoneInfo

from cropkin.plots.models import Plot
from cropkin.weather.advice import build_advice_series, build_plot_advice
from cropkin.weather.cache import parse_hours
from cropkin.weather.days import summarize_days
from cropkin.weather.models import CachedForecast
from cropkin.weather.schemas import WeatherResponse, WeatherStatus


def build_empty_weather(plot: Plot, status: WeatherStatus) -> WeatherResponse:
    return WeatherResponse(
        plot_id=plot.id, status=status, fetched_at=None, hours=[], days=[], advice=[]
    )


def build_plot_weather(
    plot: Plot, forecast: CachedForecast, *, tender_crops: list[str], time_zone: str, now: datetime
) -> WeatherResponse:
    if forecast.fetched_at is None:
        return build_empty_weather(
            plot, WeatherStatus.UNAVAILABLE if forecast.has_fetch_failed else WeatherStatus.PENDING
        )

    hours = parse_hours(forecast.hours_json)
    today = now.astimezone(ZoneInfo(time_zone)).date()
    return WeatherResponse(
        plot_id=plot.id,
        status=WeatherStatus.OK,
        fetched_at=forecast.fetched_at,
        hours=hours,
        days=summarize_days(hours, time_zone=time_zone, today=today),
        advice=build_plot_advice(
            plot,
            build_advice_series(hours),
            fetched_at=forecast.fetched_at,
            tender_crops=tender_crops,
            time_zone=time_zone,
            now=now,
        ),
    )
