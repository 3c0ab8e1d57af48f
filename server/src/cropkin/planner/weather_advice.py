"""The advice for all plots of an owner, from the cached forecasts."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from cropkin.accounts.models import User
from cropkin.planner.tender_crops import fetch_tender_crops
from cropkin.plots.models import Plot
from cropkin.weather.advice import build_plot_advice
from cropkin.weather.cache import get_grid_cell, load_cached_series
from cropkin.weather.client import GridCell
from cropkin.weather.schemas import PlotAdvice, WeatherAdvice

SELECT_UNARCHIVED_PLOTS = (
    select(Plot)
    .options(load_only(Plot.centroid, Plot.crops, Plot.covered))
    .where(Plot.owner_id == bindparam("owner_id"), ~Plot.archived)
    .order_by(Plot.created_at, Plot.id)
)


async def list_unarchived_plots(session: AsyncSession, *, owner: User) -> Sequence[Plot]:
    return (await session.scalars(SELECT_UNARCHIVED_PLOTS, {"owner_id": owner.id})).all()


async def list_unfetched_cells(session: AsyncSession, *, owner: User) -> set[GridCell]:
    """Return the cells of the unarchived plots of owner that have never had a forecast."""
    plots = await list_unarchived_plots(session, owner=owner)
    cells = {get_grid_cell(plot.centroid) for plot in plots}
    return cells - (await load_cached_series(session, cells=cells)).keys()


async def list_plot_advice(
    session: AsyncSession,
    *,
    owner: User,
    now: datetime,
    plot_ids: Collection[UUID] | None = None,
    max_count_per_code: int | None = None,
) -> list[PlotAdvice]:
    """Return an item for each unarchived plot of owner that has advice, in three queries."""
    plots = await list_unarchived_plots(session, owner=owner)
    if plot_ids is not None:
        plots = [plot for plot in plots if plot.id in plot_ids]
    cells = [get_grid_cell(plot.centroid) for plot in plots]
    series_by_cell = await load_cached_series(session, cells=cells)
    tender_crops = await fetch_tender_crops(session, owner_id=owner.id, plots=plots, now=now)
    items = []
    for plot, cell in zip(plots, cells, strict=True):
        if cell not in series_by_cell:
            continue
        fetched_at, series = series_by_cell[cell]
        advice = build_plot_advice(
            plot,
            series,
            fetched_at=fetched_at,
            tender_crops=tender_crops[plot.id],
            time_zone=owner.time_zone,
            now=now,
            max_count_per_code=max_count_per_code,
        )
        if advice:
            items.append(PlotAdvice(fetched_at=fetched_at, advice=advice))
    return items


async def list_next_advice(
    session: AsyncSession, *, owner: User, now: datetime, plot_ids: Collection[UUID] | None = None
) -> list[WeatherAdvice]:
    """Return by date the first advice of each code on each plot. plot_ids narrows the plots."""
    items = await list_plot_advice(
        session, owner=owner, now=now, plot_ids=plot_ids, max_count_per_code=1
    )
    return sorted((advice for item in items for advice in item.advice), key=lambda item: item.date)
