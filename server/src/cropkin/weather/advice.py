from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from cropkin.plots.models import Plot
from cropkin.weather.schemas import ForecastDay, ForecastHour, FrostAdvice, SkipWateringAdvice

SKIP_WATERING_PRECIP_MM = 5
# Forecasts are for 2 m above the ground. On a clear night, leaves are a few degrees colder.
FROST_RISK_TEMP_C = 2
# A night runs from noon to noon, so that one frost on both sides of midnight counts once.
NIGHT_START_HOUR = 12


def build_watering_advice(plot: Plot, days: list[ForecastDay]) -> list[SkipWateringAdvice]:
    if plot.covered:
        return []
    return [
        SkipWateringAdvice(
            code="skip_watering", plot_id=plot.id, date=day.date, precip_mm=day.precip_mm
        )
        for day in days
        if day.precip_mm >= SKIP_WATERING_PRECIP_MM
    ]


def build_frost_advice(
    plot: Plot, hours: list[ForecastHour], *, tender_crops: list[str], time_zone: str, now: datetime
) -> list[FrostAdvice]:
    """Covered plots are included, because an unheated tunnel freezes too."""
    if not tender_crops:
        return []

    zone = ZoneInfo(time_zone)
    today = now.astimezone(zone).date()
    temperatures_by_day: dict[date, list[float]] = {}
    for hour in hours:
        if hour.temp_c <= FROST_RISK_TEMP_C and hour.time > now - timedelta(hours=1):
            night_date = (hour.time.astimezone(zone) - timedelta(hours=NIGHT_START_HOUR)).date()
            temperatures_by_day.setdefault(max(night_date, today), []).append(hour.temp_c)
    return [
        FrostAdvice(
            code="frost",
            plot_id=plot.id,
            date=day,
            min_temp_c=min(temperatures),
            crops=tender_crops,
        )
        for day, temperatures in temperatures_by_day.items()
    ]
