"""The interface to a weather source."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple, Protocol

from cropkin.weather.schemas import ForecastHour


class GridCell(NamedTuple):
    """A position rounded to 2 decimals, which is about 1 km."""

    lat: float
    lng: float


@dataclass(frozen=True, kw_only=True)
class ForecastUpdate:
    # None when the forecast has not changed since last_modified. Never empty.
    hours: list[ForecastHour] | None
    expires_at: datetime
    last_modified: str | None


class WeatherSourceError(Exception):
    def __init__(self, message: str, *, retry_at: datetime | None = None) -> None:
        super().__init__(message)
        self.retry_at = retry_at


class WeatherClient(Protocol):
    async def fetch_forecast(self, cell: GridCell, *, last_modified: str | None) -> ForecastUpdate:
        """Raise WeatherSourceError when the source gives no usable response."""
