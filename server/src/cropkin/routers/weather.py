from datetime import UTC, datetime
from uuid import UUID

from fastapi import APIRouter

from cropkin.accounts.records import get_owned_record
from cropkin.plots.models import Plot
from cropkin.routers.dependencies import (
    AppForecastRefresher,
    AppServices,
    AppSessionFactory,
    CurrentUser,
    DatabaseSession,
)
from cropkin.weather.cache import get_grid_cell
from cropkin.weather.models import CachedForecast
from cropkin.weather.schemas import WeatherResponse, WeatherStatus
from cropkin.weather.service import build_empty_weather, build_plot_weather

router = APIRouter(tags=["weather"])


@router.get("/plots/{id}/weather")
async def get_plot_weather(
    id: UUID,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    services: AppServices,
    refresher: AppForecastRefresher,
    user: CurrentUser,
) -> WeatherResponse:
    plot = await get_owned_record(session, Plot, owner_id=user.id, record_id=id)
    if services.weather_client is None:
        return build_empty_weather(WeatherStatus.NO_SOURCE)

    now = datetime.now(UTC)
    cell = get_grid_cell(plot.centroid)
    forecast = await session.get(CachedForecast, cell)
    if forecast is None or forecast.fetched_at is None or forecast.next_fetch_at <= now:
        # The commit returns the request's connection to the pool before the source is called.
        await session.commit()
        await refresher.refresh_cell(cell, client=services.weather_client)
        async with session_factory() as cache_session:
            forecast = await cache_session.get_one(CachedForecast, cell)
    return build_plot_weather(plot, forecast, time_zone=user.time_zone, now=now)
