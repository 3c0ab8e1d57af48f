from datetime import date, datetime, timedelta
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from cropkin.core.schemas import Schema
from cropkin.weather.conditions import WeatherCondition


class ForecastHour(Schema):
    """The temperature and wind at time, and the precipitation and symbol of the period after it."""

    time: datetime
    period_hours: int = Field(description="1 at first, then 6; 0 for the last step")
    temp_c: float
    precip_mm: float
    wind_speed_m_per_s: float | None
    humidity_percent: float | None
    symbol: str | None = Field(description="The source's code; night variants end in _night")
    condition: WeatherCondition

    @property
    def end_time(self) -> datetime:
        return self.time + timedelta(hours=self.period_hours)


class ForecastDay(Schema):
    date: date
    min_temp_c: float
    max_temp_c: float
    precip_mm: float
    symbol: str | None
    condition: WeatherCondition


class SkipWateringAdvice(Schema):
    code: Literal["skip_watering"]
    plot_id: UUID
    date: date
    precip_mm: float


class FrostAdvice(Schema):
    """date is the day on which to protect the crops: the frost is due before the next noon."""

    code: Literal["frost"]
    plot_id: UUID
    date: date
    min_temp_c: float
    crops: list[str]


WeatherAdvice = SkipWateringAdvice | FrostAdvice


class PlotAdvice(Schema):
    """The advice of one plot, and the time at which its forecast was fetched."""

    fetched_at: datetime | None
    advice: list[WeatherAdvice]


class AdviceResponse(Schema):
    items: list[PlotAdvice] = Field(description="One for each unarchived plot that has advice")


class WeatherStatus(StrEnum):
    """pending: the first fetch is in progress. unavailable: it failed. no_source: none is set."""

    OK = "ok"
    PENDING = "pending"
    UNAVAILABLE = "unavailable"
    NO_SOURCE = "no_source"


class WeatherResponse(Schema):
    plot_id: UUID
    status: WeatherStatus
    fetched_at: datetime | None
    hours: list[ForecastHour] = Field(description="In order, starting up to a day in the past")
    days: list[ForecastDay] = Field(description="From today, in the user's time zone")
    advice: list[WeatherAdvice]
