"""Generates a forecast from the position and the date, so that refreshes agree with each other."""

import math
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from cropkin.weather.client import ForecastUpdate, GridCell
from cropkin.weather.conditions import classify_symbol
from cropkin.weather.schemas import ForecastHour


class DayPattern(NamedTuple):
    dry_symbol: str
    precip_mm: float
    temp_offset_c: float
    temp_amplitude_c: float


# The cycle repeats weekly. On six days of seven, today or tomorrow has at least 5 mm of rain.
DAY_PATTERNS = [
    DayPattern("partlycloudy", precip_mm=8, temp_offset_c=1, temp_amplitude_c=3),
    DayPattern("fair", precip_mm=0, temp_offset_c=2, temp_amplitude_c=4),
    DayPattern("partlycloudy", precip_mm=12, temp_offset_c=1.5, temp_amplitude_c=2.5),
    DayPattern("partlycloudy", precip_mm=1.5, temp_offset_c=1, temp_amplitude_c=3),
    DayPattern("clearsky", precip_mm=0, temp_offset_c=0, temp_amplitude_c=6),
    DayPattern("fair", precip_mm=6, temp_offset_c=2.5, temp_amplitude_c=4),
    DayPattern("clearsky", precip_mm=0, temp_offset_c=3, temp_amplitude_c=5),
]
PRECIP_SHARES_BY_SOLAR_HOUR = {15: 0.1, 16: 0.2, 17: 0.35, 18: 0.25, 19: 0.1}
WARMEST_NORTHERN_DAY_OF_YEAR = 203
WARMEST_SOLAR_HOUR = 15
HOURLY_STEP_COUNT = 78
SIX_HOURLY_STEP_COUNT = 28


def get_day_pattern(solar_time: datetime) -> DayPattern:
    return DAY_PATTERNS[solar_time.weekday()]


def calculate_seasonal_factor(lat: float, solar_time: datetime) -> float:
    """Return the absolute latitude in midsummer, and its negative in midwinter."""
    day_of_year = solar_time.timetuple().tm_yday
    return lat * math.cos(math.tau * (day_of_year - WARMEST_NORTHERN_DAY_OF_YEAR) / 365)


def calculate_hourly_precip(solar_time: datetime) -> float:
    share = PRECIP_SHARES_BY_SOLAR_HOUR.get(solar_time.hour, 0)
    return get_day_pattern(solar_time).precip_mm * share


def select_symbol(*, dry_symbol: str, precip_mm: float, temp_c: float, is_daylight: bool) -> str:
    if precip_mm == 0:
        return f"{dry_symbol}_{'day' if is_daylight else 'night'}"
    if temp_c <= 0:
        return "snow"
    return "lightrain" if precip_mm < 1 else "rain"


def generate_hour(cell: GridCell, *, time: datetime, period_hours: int) -> ForecastHour:
    solar_time = time + timedelta(hours=round(cell.lng / 15))
    pattern = get_day_pattern(solar_time)
    seasonal_factor = calculate_seasonal_factor(cell.lat, solar_time)
    diurnal_factor = math.cos(math.tau * (solar_time.hour - WARMEST_SOLAR_HOUR) / 24)
    mean_temp_c = 27 - 0.0066 * cell.lat**2 + 0.14 * seasonal_factor + pattern.temp_offset_c
    temp_c = round(mean_temp_c + pattern.temp_amplitude_c * diurnal_factor, 1)
    precip_mm = sum(
        calculate_hourly_precip(solar_time + timedelta(hours=offset))
        for offset in range(period_hours)
    )
    symbol = select_symbol(
        dry_symbol=pattern.dry_symbol,
        precip_mm=precip_mm,
        temp_c=temp_c,
        is_daylight=abs(solar_time.hour - 12) <= 6 + seasonal_factor / 25,
    )
    return ForecastHour(
        time=time,
        period_hours=period_hours,
        temp_c=temp_c,
        precip_mm=round(precip_mm, 1),
        wind_speed_m_per_s=round(2.5 + diurnal_factor + pattern.precip_mm / 4, 1),
        humidity_percent=92 if precip_mm else round(72 - 14 * diurnal_factor),
        symbol=symbol,
        condition=classify_symbol(symbol),
    )


class FakeWeatherClient:
    async def fetch_forecast(self, cell: GridCell, *, last_modified: str | None) -> ForecastUpdate:
        now = datetime.now(UTC)
        # Starts a day ago, like a cache that has been refreshed since yesterday.
        time = now.replace(minute=0, second=0, microsecond=0) - timedelta(days=1)
        hours = []
        for period_hours in [1] * HOURLY_STEP_COUNT + [6] * SIX_HOURLY_STEP_COUNT:
            hours.append(generate_hour(cell, time=time, period_hours=period_hours))
            time += timedelta(hours=period_hours)
        return ForecastUpdate(
            hours=hours, expires_at=now + timedelta(minutes=30), last_modified=last_modified
        )
