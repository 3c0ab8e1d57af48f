from collections.abc import Callable
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Query, Response

from cropkin.accounts.records import get_owned_record
from cropkin.core.pagination import Page, PageQuery, RecordPage
from cropkin.plots import service
from cropkin.plots.models import Plot
from cropkin.plots.schemas import PlotCreate, PlotResponse, PlotUpdate
from cropkin.routers.dependencies import (
    AppForecastRefresher,
    AppServices,
    CurrentUser,
    DatabaseSession,
)
from cropkin.routers.responses import DELETED_ON_REPLAY
from cropkin.use_cases import plot_deletion, plot_update
from cropkin.weather.cache import get_grid_cell

router = APIRouter(prefix="/plots", tags=["plots"])


async def create_forecast_scheduler(
    background_tasks: BackgroundTasks, refresher: AppForecastRefresher, services: AppServices
) -> Callable[[Plot], None]:
    """The fetch runs in this process after the response, so it does not depend on the broker."""
    return lambda plot: background_tasks.add_task(
        refresher.refresh_cell, get_grid_cell(plot.centroid), client=services.weather_client
    )


ForecastScheduler = Annotated[Callable[[Plot], None], Depends(create_forecast_scheduler)]


@router.get("", response_model=Page[PlotResponse])
async def list_plots(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> RecordPage[Plot]:
    return await service.list_plots(session, owner_id=user.id, query=query)


@router.post(
    "", response_model=PlotResponse, status_code=HTTPStatus.CREATED, responses=DELETED_ON_REPLAY
)
async def create_plot(
    body: PlotCreate,
    session: DatabaseSession,
    user: CurrentUser,
    schedule_forecast: ForecastScheduler,
) -> Plot | Response:
    plot = await service.create_plot(session, owner=user, fields=body)
    if plot is None:
        return Response(status_code=HTTPStatus.NO_CONTENT)
    schedule_forecast(plot)
    return plot


@router.get("/{id}", response_model=PlotResponse)
async def get_plot(id: UUID, session: DatabaseSession, user: CurrentUser) -> Plot:
    return await get_owned_record(session, Plot, owner_id=user.id, record_id=id)


@router.patch("/{id}", response_model=PlotResponse)
async def update_plot(
    id: UUID,
    body: PlotUpdate,
    session: DatabaseSession,
    user: CurrentUser,
    schedule_forecast: ForecastScheduler,
) -> Plot:
    plot = await plot_update.update_plot(session, owner=user, plot_id=id, changes=body)
    if "centroid" in body.model_fields_set:
        schedule_forecast(plot)
    return plot


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_plot(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await plot_deletion.delete_plot(session, owner_id=user.id, plot_id=id)
