"""Parses the compact format of MET Norway's Locationforecast 2.0."""

from pydantic import AliasPath, BaseModel, Field, FiniteFloat

from cropkin.core.schemas import Label, Timestamp
from cropkin.weather.conditions import classify_symbol
from cropkin.weather.schemas import ForecastHour


class InstantDetails(BaseModel):
    air_temperature: FiniteFloat
    wind_speed: FiniteFloat | None = None
    relative_humidity: FiniteFloat | None = None


class Period(BaseModel):
    symbol: Label | None = Field(default=None, validation_alias=AliasPath("summary", "symbol_code"))
    precip_mm: FiniteFloat = Field(
        default=0, ge=0, validation_alias=AliasPath("details", "precipitation_amount")
    )


class TimeStep(BaseModel):
    time: Timestamp
    instant: InstantDetails = Field(validation_alias=AliasPath("data", "instant", "details"))
    next_1_hours: Period | None = Field(None, validation_alias=AliasPath("data", "next_1_hours"))
    next_6_hours: Period | None = Field(None, validation_alias=AliasPath("data", "next_6_hours"))


class CompactForecast(BaseModel):
    steps: list[TimeStep] = Field(
        min_length=1, validation_alias=AliasPath("properties", "timeseries")
    )


def select_shortest_period(step: TimeStep) -> tuple[int, Period]:
    """Return the period with its length in hours. A step's periods overlap, so only one counts."""
    if step.next_1_hours:
        return 1, step.next_1_hours
    if step.next_6_hours:
        return 6, step.next_6_hours
    return 0, Period()


def convert_step(step: TimeStep) -> ForecastHour:
    period_hours, period = select_shortest_period(step)
    return ForecastHour(
        time=step.time,
        period_hours=period_hours,
        temp_c=step.instant.air_temperature,
        precip_mm=period.precip_mm,
        wind_speed_m_per_s=step.instant.wind_speed,
        humidity_percent=step.instant.relative_humidity,
        symbol=period.symbol,
        condition=classify_symbol(period.symbol),
    )


def parse_forecast(body: bytes) -> list[ForecastHour]:
    """Raise pydantic.ValidationError when body is not a forecast with at least one step."""
    return [convert_step(step) for step in CompactForecast.model_validate_json(body).steps]
