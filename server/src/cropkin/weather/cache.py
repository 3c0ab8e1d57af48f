from collections.abc import Collection
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, Double, bindparam, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.plots.models import CoordinateJson
from cropkin.weather.advice import build_advice_series
from cropkin.weather.client import ForecastUpdate, GridCell
from cropkin.weather.models import CachedForecast
from cropkin.weather.schemas import ForecastHour
from cropkin.weather.series import ForecastSeries

RETRY_DELAY = timedelta(minutes=1)
# The longest local day, on which daylight saving time ends.
PAST_HOURS_RETENTION = timedelta(hours=25)

REQUESTED_CELLS = select(
    func.unnest(bindparam("lats", type_=ARRAY(Double))),
    func.unnest(bindparam("lngs", type_=ARRAY(Double))),
)
SELECT_SERIES = select(
    CachedForecast.lat, CachedForecast.lng, CachedForecast.fetched_at, CachedForecast.series
).where(tuple_(CachedForecast.lat, CachedForecast.lng).in_(REQUESTED_CELLS))

hours_adapter = TypeAdapter(list[ForecastHour])


class CachedSeries(NamedTuple):
    fetched_at: datetime
    series: ForecastSeries


def get_grid_cell(position: CoordinateJson) -> GridCell:
    return GridCell(lat=round(position["lat"], 2), lng=round(position["lng"], 2))


def parse_hours(hours_json: str) -> list[ForecastHour]:
    return hours_adapter.validate_json(hours_json)


def serialize_hours(hours: list[ForecastHour]) -> str:
    return hours_adapter.dump_json(hours, by_alias=True).decode()


async def load_cached_series(
    session: AsyncSession, *, cells: Collection[GridCell]
) -> dict[GridCell, CachedSeries]:
    """A cell that has never had a forecast is absent."""
    parameters = {"lats": [cell.lat for cell in cells], "lngs": [cell.lng for cell in cells]}
    result = await session.execute(SELECT_SERIES, parameters)
    return {
        GridCell(lat, lng): CachedSeries(fetched_at, series)
        for lat, lng, fetched_at, series in result.all()
        if fetched_at and series
    }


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
        forecast.series = build_advice_series(hours)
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
