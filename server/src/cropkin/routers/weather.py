from collections.abc import Awaitable, Callable, Iterable
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from cropkin.accounts.records import get_owned_record
from cropkin.planner.tender_crops import fetch_tender_crops
from cropkin.planner.weather_advice import list_plot_advice, list_unfetched_cells
from cropkin.plots.models import Plot
from cropkin.routers.dependencies import (
    AppForecastRefresher,
    AppServices,
    AppSessionFactory,
    CurrentUser,
    DatabaseSession,
)
from cropkin.weather.cache import get_grid_cell
from cropkin.weather.client import GridCell
from cropkin.weather.models import CachedForecast
from cropkin.weather.schemas import AdviceResponse, WeatherResponse, WeatherStatus
from cropkin.weather.service import build_empty_weather, build_plot_weather

router = APIRouter(tags=["weather"])

RefreshCells = Callable[[Iterable[GridCell]], Awaitable[None]]


async def create_cell_refresher(
    session: DatabaseSession, services: AppServices, refresher: AppForecastRefresher
) -> RefreshCells:
    async def refresh_cells(cells: Iterable[GridCell]) -> None:
        """End the request's transaction, so that it holds no connection during the fetches."""
        await session.commit()
        await refresher.refresh_cells(cells, client=services.weather_client)

    return refresh_cells


CellRefresher = Annotated[RefreshCells, Depends(create_cell_refresher)]


@router.get("/plots/{id}/weather")
async def get_plot_weather(
    id: UUID,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    services: AppServices,
    refresh_cells: CellRefresher,
    user: CurrentUser,
) -> WeatherResponse:
    plot = await get_owned_record(session, Plot, owner_id=user.id, record_id=id)
    if services.weather_client is None:
        return build_empty_weather(plot, WeatherStatus.NO_SOURCE)

    now = datetime.now(UTC)
    tender_crops = await fetch_tender_crops(session, owner_id=user.id, plots=[plot], now=now)
    cell = get_grid_cell(plot.centroid)
    forecast = await session.get(CachedForecast, cell)
    if forecast is None or forecast.fetched_at is None or forecast.next_fetch_at <= now:
        await refresh_cells([cell])
        async with session_factory() as cache_session:
            forecast = await cache_session.get_one(CachedForecast, cell)
    return build_plot_weather(
        plot, forecast, tender_crops=tender_crops[plot.id], time_zone=user.time_zone, now=now
    )


# The app refetches the routes tagged "analytics" when a plot or an activity changes.
@router.get("/weather/advice", tags=["analytics"])
async def get_weather_advice(
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    services: AppServices,
    refresh_cells: CellRefresher,
    user: CurrentUser,
) -> AdviceResponse:
    if services.weather_client is None:
        return AdviceResponse(items=[])

    await refresh_cells(await list_unfetched_cells(session, owner=user))
    async with session_factory() as cache_session:
        items = await list_plot_advice(cache_session, owner=user, now=datetime.now(UTC))
    return AdviceResponse(items=items)
