"""Reads forecasts and advice from the cache. Nothing here calls the source."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.plots.models import Plot
from cropkin.weather.advice import build_frost_advice, build_watering_advice
from cropkin.weather.cache import get_grid_cell, load_forecasts, read_hours
from cropkin.weather.days import summarize_days
from cropkin.weather.models import CachedForecast
from cropkin.weather.schemas import WeatherAdvice, WeatherResponse, WeatherStatus

MAX_ADVICE_FORECAST_AGE = timedelta(hours=48)


def build_empty_weather(status: WeatherStatus) -> WeatherResponse:
    return WeatherResponse(status=status, fetched_at=None, hours=[], days=[], advice=[])


def build_plot_weather(
    plot: Plot, forecast: CachedForecast, *, time_zone: str, now: datetime
) -> WeatherResponse:
    if forecast.fetched_at is None:
        return build_empty_weather(
            WeatherStatus.UNAVAILABLE if forecast.has_fetch_failed else WeatherStatus.PENDING
        )

    hours = read_hours(forecast)
    days = summarize_days(hours, time_zone=time_zone, now=now)
    advice: list[WeatherAdvice] = []
    if now - forecast.fetched_at <= MAX_ADVICE_FORECAST_AGE:
        advice += build_frost_advice(plot, hours, time_zone=time_zone, now=now)
        advice += build_watering_advice(plot, days)
    return WeatherResponse(
        status=WeatherStatus.OK,
        fetched_at=forecast.fetched_at,
        hours=hours,
        days=days,
        advice=sorted(advice, key=lambda item: item.date),
    )


async def list_weather_advice(
    session: AsyncSession, *, owner: User, now: datetime
) -> list[WeatherAdvice]:
    """Return the advice for all unarchived plots of owner, by date, in two queries."""
    plots = (
        await session.scalars(
            select(Plot).where(Plot.owner_id == owner.id, ~Plot.archived).order_by(Plot.created_at)
        )
    ).all()
    forecasts_by_cell = await load_forecasts(
        session, cells=[get_grid_cell(plot.centroid) for plot in plots]
    )
    advice: list[WeatherAdvice] = []
    for plot in plots:
        if forecast := forecasts_by_cell.get(get_grid_cell(plot.centroid)):
            advice += build_plot_weather(plot, forecast, time_zone=owner.time_zone, now=now).advice
    return sorted(advice, key=lambda item: item.date)
