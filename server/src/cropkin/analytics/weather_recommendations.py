"""Turns the weather advice of each plot into recommendations."""

from collections.abc import Iterable
from datetime import date, datetime
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.analytics.reports import Report
from cropkin.analytics.schemas.recommendations import FrostForecast, RainForecast
from cropkin.planner.weather_advice import list_next_advice
from cropkin.weather.schemas import FrostAdvice, SkipWateringAdvice, WeatherAdvice

AdviceT = TypeVar("AdviceT", bound=WeatherAdvice)


def group_advice_by_date(advice: Iterable[AdviceT]) -> list[list[AdviceT]]:
    groups: dict[date, list[AdviceT]] = {}
    for item in advice:
        groups.setdefault(item.date, []).append(item)
    return list(groups.values())


def build_rain_forecast(group: list[SkipWateringAdvice], *, report: Report) -> RainForecast:
    wettest = max(group, key=lambda item: item.precip_mm)
    return RainForecast(
        code="rain_forecast",
        date=wettest.date,
        plot_id=wettest.plot_id,
        plot_names=[report.plots[item.plot_id].name for item in group],
        precip_mm=wettest.precip_mm,
    )


def build_frost_forecast(
    group: list[FrostAdvice], *, report: Report, crop: str | None
) -> FrostForecast:
    coldest = min(group, key=lambda item: item.min_temp_c)
    tender_crops = dict.fromkeys(tender_crop for item in group for tender_crop in item.crops)
    return FrostForecast(
        code="frost_forecast",
        date=coldest.date,
        plot_id=coldest.plot_id,
        plot_names=[report.plots[item.plot_id].name for item in group],
        min_temp_c=coldest.min_temp_c,
        crops=[crop] if crop else list(tender_crops),
    )


async def fetch_weather_recommendations(
    session: AsyncSession, *, report: Report, now: datetime
) -> list[FrostForecast | RainForecast]:
    """Return none for a period that excludes now. The scope's plot and crop narrow them."""
    owner, period, crop = report.scope.owner, report.scope.period, report.scope.crop
    if not period.starts_at <= now < period.ends_before:
        return []
    plot_ids = report.activity_filter["plot_ids"]
    advice = await list_next_advice(session, owner=owner, now=now, plot_ids=plot_ids)
    frost_advice = [item for item in advice if isinstance(item, FrostAdvice)]
    rain_advice = [item for item in advice if isinstance(item, SkipWateringAdvice)]
    if crop:
        crop_plot_ids = {planting.plot.id for planting in report.plantings_by_crop.get(crop, [])}
        frost_advice = [item for item in frost_advice if crop in item.crops]
        rain_advice = [item for item in rain_advice if item.plot_id in crop_plot_ids]
    return [
        *(
            build_frost_forecast(group, report=report, crop=crop)
            for group in group_advice_by_date(frost_advice)
        ),
        *(build_rain_forecast(group, report=report) for group in group_advice_by_date(rain_advice)),
    ]
