from datetime import UTC, datetime

from cropkin.weather.client import ForecastUpdate
from cropkin.weather.conditions import classify_symbol
from cropkin.weather.schemas import ForecastHour


def build_hour(time, *, period_hours=1, temp_c=15, precip_mm=0, symbol="cloudy"):
    return ForecastHour(
        time=time,
        period_hours=period_hours,
        temp_c=temp_c,
        precip_mm=precip_mm,
        wind_speed_m_per_s=None,
        humidity_percent=None,
        symbol=symbol,
        condition=classify_symbol(symbol),
    )


def build_period(symbol, precip_mm):
    return {"summary": {"symbol_code": symbol}, "details": {"precipitation_amount": precip_mm}}


def build_step(time="2026-07-14T10:00:00Z", *, temp_c=21.5, **periods):
    return {"time": time, "data": {"instant": {"details": {"air_temperature": temp_c}}, **periods}}


def build_compact_body(*steps):
    return {"type": "Feature", "properties": {"timeseries": list(steps)}}


class StubWeatherClient:
    """Returns hours for every cell, already expired, and records the cells requested."""

    def __init__(self, hours):
        self.hours = hours
        self.requested_cells = []

    async def fetch_forecast(self, cell, *, last_modified):
        self.requested_cells.append(cell)
        return ForecastUpdate(hours=self.hours, expires_at=datetime.now(UTC), last_modified=None)
