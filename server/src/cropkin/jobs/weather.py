from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select

from cropkin.accounts.models import AuthSession, User
from cropkin.accounts.sessions import SESSION_LIFETIME
from cropkin.jobs.context import JobContext
from cropkin.jobs.failures import isolate_failure
from cropkin.planner.frost_warnings import send_frost_warning
from cropkin.plots.models import Plot
from cropkin.weather.cache import get_grid_cell
from cropkin.weather.refresh import ForecastRefresher

RECENT_USE_PERIOD = timedelta(days=30)


def build_active_plot_filter(now: datetime) -> ColumnElement[bool]:
    """Match unarchived plots whose owner has used the app within RECENT_USE_PERIOD."""
    # Session expiry slides, so expires_at - SESSION_LIFETIME is the day of the last request.
    active_user_ids = select(AuthSession.user_id).where(
        AuthSession.expires_at > now + SESSION_LIFETIME - RECENT_USE_PERIOD
    )
    return ~Plot.archived & Plot.owner_id.in_(active_user_ids)


async def refresh_weather(context: JobContext) -> None:
    """Refresh the forecasts of active plots, then warn their owners of frost."""
    is_active_plot = build_active_plot_filter(context.started_at)
    async with context.begin_transaction() as session:
        centroids = await session.scalars(select(Plot.centroid).where(is_active_plot))
        cells = {get_grid_cell(centroid) for centroid in centroids}
        owner_ids = select(Plot.owner_id).where(is_active_plot)
        owners = (await session.scalars(select(User).where(User.id.in_(owner_ids)))).all()

    refresher = ForecastRefresher(context.session_factory)
    for cell in cells:
        with isolate_failure("forecast refresh"):
            await refresher.refresh_cell(cell, client=context.services.weather_client)

    for owner in owners:
        with isolate_failure(f"frost warning of user {owner.id}"):
            async with context.begin_transaction() as session:
                await send_frost_warning(session, owner=owner, now=context.started_at)
