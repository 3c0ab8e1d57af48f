from collections.abc import Iterable
from datetime import UTC, datetime, timedelta

from pydantic import TypeAdapter
from sqlalchemy import select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.plots.models import CoordinateJson
from cropkin.weather.client import ForecastUpdate, GridCell
from cropkin.weather.models import CachedForecast
from cropkin.weather.schemas import ForecastHour

RETRY_DELAY = timedelta(minutes=1)
# The longest local day, on which daylight saving time ends.
PAST_HOURS_RETENTION = timedelta(hours=25)

hours_adapter = TypeAdapter(list[ForecastHour])


def get_grid_cell(position: CoordinateJson) -> GridCell:
    return GridCell(lat=round(position["lat"], 2), lng=round(position["lng"], 2))


def parse_hours(hours_json: str) -> list[ForecastHour]:
    return hours_adapter.validate_json(hours_json)


def serialize_hours(hours: list[ForecastHour]) -> str:
    return hours_adapter.dump_json(hours, by_alias=True).decode()


async def load_forecasts(
    session: AsyncSession, *, cells: Iterable[GridCell]
) -> dict[GridCell, CachedForecast]:
    forecasts = await session.scalars(
        select(CachedForecast).where(tuple_(CachedForecast.lat, CachedForecast.lng).in_(set(cells)))
    )
    return {GridCell(forecast.lat, forecast.lng): forecast for forecast in forecasts}


def truncate_period(hour: ForecastHour, *, max_end_time: datetime) -> ForecastHour:
    if hour.end_time <= max_end_time:
        return hour
    period_hours = (max_end_time - hour.time) // timedelta(hours=1)
    precip_mm = round(hour.precip_mm * period_hours / hour.period_hours, 2)
    return hour.model_copy(update={"period_hours": period_hours, "precip_mm": precip_mm})


def merge_hours(
    *, cached_hours: list[ForecastHour], new_hours: list[ForecastHour]
) -> list[ForecastHour]:
    """Keep the last day of cached_hours: a response has no past hours, but today's rain counts."""
    start_time = new_hours[0].time
    past_hours = [
        truncate_period(hour, max_end_time=start_time)
        for hour in cached_hours
        if hour.time < start_time and hour.end_time > start_time - PAST_HOURS_RETENTION
    ]
    return past_hours + new_hours


async def claim_fetch(session: AsyncSession, *, cell: GridCell) -> CachedForecast | None:
    """Return None unless cell is due. A claim stops other fetches of cell for RETRY_DELAY."""
    now = datetime.now(UTC)
    return await session.scalar(
        insert(CachedForecast)
        .values(lat=cell.lat, lng=cell.lng, next_fetch_at=now + RETRY_DELAY)
        .on_conflict_do_update(
            index_elements=[CachedForecast.lat, CachedForecast.lng],
            set_={"next_fetch_at": now + RETRY_DELAY, "has_fetch_failed": False},
            where=CachedForecast.next_fetch_at <= now,
        )
        .returning(CachedForecast)
    )


async def store_update(session: AsyncSession, *, cell: GridCell, update: ForecastUpdate) -> None:
    forecast = await session.get_one(CachedForecast, cell)
    if update.hours is not None:
        hours = merge_hours(cached_hours=parse_hours(forecast.hours_json), new_hours=update.hours)
        forecast.hours_json = serialize_hours(hours)
    forecast.fetched_at = datetime.now(UTC)
    forecast.next_fetch_at = update.expires_at
    forecast.last_modified = update.last_modified


async def store_failure(
    session: AsyncSession, *, cell: GridCell, retry_at: datetime | None
) -> None:
    forecast = await session.get_one(CachedForecast, cell)
    forecast.has_fetch_failed = True
    if retry_at is not None:
        forecast.next_fetch_at = retry_at
