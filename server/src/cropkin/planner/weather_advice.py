"""The advice for all plots of an owner, from the cached forecasts."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.planner.tender_crops import fetch_tender_crops
from cropkin.plots.models import Plot
from cropkin.weather.cache import get_grid_cell, load_forecasts
from cropkin.weather.client import GridCell
from cropkin.weather.schemas import PlotAdvice, WeatherAdvice
from cropkin.weather.service import build_plot_weather


async def list_unarchived_plots(session: AsyncSession, *, owner: User) -> Sequence[Plot]:
    plots = await session.scalars(
        select(Plot).where(Plot.owner_id == owner.id, ~Plot.archived).order_by(Plot.created_at)
    )
    return plots.all()


async def list_unfetched_cells(session: AsyncSession, *, owner: User) -> set[GridCell]:
    """Return the cells of the unarchived plots of owner that have never had a forecast."""
    plots = await list_unarchived_plots(session, owner=owner)
    cells = {get_grid_cell(plot.centroid) for plot in plots}
    forecasts_by_cell = await load_forecasts(session, cells=cells)
    return cells - {cell for cell, forecast in forecasts_by_cell.items() if forecast.fetched_at}


async def list_plot_advice(
    session: AsyncSession, *, owner: User, now: datetime
) -> list[PlotAdvice]:
    """Return an item for each unarchived plot of owner that has advice, in three queries."""
    plots = await list_unarchived_plots(session, owner=owner)
    forecasts_by_cell = await load_forecasts(
        session, cells=[get_grid_cell(plot.centroid) for plot in plots]
    )
    tender_crops = await fetch_tender_crops(session, owner_id=owner.id, plots=plots, now=now)
    plot_weathers = [
        build_plot_weather(
            plot, forecast, tender_crops=tender_crops[plot.id], time_zone=owner.time_zone, now=now
        )
        for plot in plots
        if (forecast := forecasts_by_cell.get(get_grid_cell(plot.centroid)))
    ]
    return [
        PlotAdvice(fetched_at=weather.fetched_at, advice=weather.advice)
        for weather in plot_weathers
        if weather.advice
    ]


async def list_weather_advice(
    session: AsyncSession, *, owner: User, now: datetime
) -> list[WeatherAdvice]:
    """Return the advice for all unarchived plots of owner, by date."""
    items = await list_plot_advice(session, owner=owner, now=now)
    return sorted((advice for item in items for advice in item.advice), key=lambda item: item.date)
