"""Schedules whole seasons of work on one plot, including dates that are still to come."""

import math
from collections.abc import Iterator
from datetime import date, datetime, timedelta

from cropkin.activities.models import ActivityType
from cropkin.activities.schemas import ActivityCreate
from cropkin.catalog.schemas import Crop
from cropkin.catalog.service import load_crops
from dev.seed.activity_factory import TREATMENTS, ActivityFactory
from dev.seed.crop_profiles import get_sowing_month, get_yield_kg_m2, list_harvest_months

MIN_HARVEST_COUNT = 5
YEARLY_YIELD_GAIN = 0.05


def generate_time_in_month(factory: ActivityFactory, season: int, month: int) -> datetime:
    return factory.generate_time(date(season, month, factory.random.randint(1, 28)))


def list_seasons(factory: ActivityFactory) -> list[int]:
    return sorted({crop_area["season"] for crop_area in factory.plot.crop_areas})


def schedule_crop_work(
    factory: ActivityFactory, crop: Crop, *, season: int, area_m2: float, is_sparse: bool
) -> Iterator[ActivityCreate]:
    sowing_month = get_sowing_month(crop)
    sown_at = factory.generate_time(date(season, sowing_month, factory.random.randint(1, 12)))
    yield factory.build_sowing(sown_at, crop, area_m2=area_m2)
    if crop.family in TREATMENTS:
        yield factory.build_treatment(sown_at + timedelta(days=18), crop, area_m2=area_m2)

    season_index = list_seasons(factory).index(season)
    months = list_harvest_months(crop)
    if season_index == 0:
        # A harvest before the sowing month comes from the previous season's sowing.
        months = [month for month in months if month > sowing_month]
    if not months:
        return
    months = months[::3] if is_sparse else months * math.ceil(MIN_HARVEST_COUNT / len(months))
    yield_kg_m2 = factory.add_jitter(get_yield_kg_m2(crop)) * (
        0.93 + YEARLY_YIELD_GAIN * season_index
    )
    for month in months:
        at = generate_time_in_month(factory, season, month)
        yield factory.build_harvest(at, crop, weight_kg=yield_kg_m2 * area_m2 / len(months))


def schedule_whole_plot_work(factory: ActivityFactory, *, season: int) -> Iterator[ActivityCreate]:
    yield factory.build_fertilizing(generate_time_in_month(factory, season, 2), is_compost=True)
    yield factory.build_fertilizing(generate_time_in_month(factory, season, 5), is_compost=False)
    for month in (4, 11):
        yield factory.build_maintenance(generate_time_in_month(factory, season, month))
    yield factory.build_maintenance(
        generate_time_in_month(factory, season, 6),
        note="Mulched with straw.",
        costs=[factory.build_cost_line("Straw", factory.plot_area_m2 * 0.25)],
    )
    first_day = date(season, 5, factory.random.randint(15, 28))
    for week in range(0, 16, 3 if factory.is_pro else 1):
        yield factory.build_watering(factory.generate_time(first_day + timedelta(weeks=week)))


def schedule_seasons(factory: ActivityFactory, *, is_sparse: bool) -> Iterator[ActivityCreate]:
    """With is_sparse, the same yields are logged in fewer harvests."""
    for area in factory.plot.crop_areas:
        yield from schedule_crop_work(
            factory,
            load_crops()[area["crop"]],
            season=area["season"],
            area_m2=area["areaM2"],
            is_sparse=is_sparse,
        )
    for season in list_seasons(factory):
        yield from schedule_whole_plot_work(factory, season=season)


def schedule_tomato_heating(factory: ActivityFactory) -> Iterator[ActivityCreate]:
    """Raise the cost per kg of tomatoes far enough above the peers' for a recommendation."""
    for season in list_seasons(factory):
        for month in (3, 4, 5):
            yield factory.build_maintenance(
                generate_time_in_month(factory, season, month),
                crop="tomato",
                note="Refilled the heater for the cold nights.",
                costs=[factory.build_cost_line("Heating", 16)],
            )


def schedule_cucumber_watering(factory: ActivityFactory) -> Iterator[ActivityCreate]:
    """Raise the water use of cucumbers far enough above the baseline for a recommendation."""
    for season in list_seasons(factory):
        for week in range(12):
            at = factory.generate_time(date(season, 6, 5) + timedelta(weeks=week))
            yield factory.build_fields(
                ActivityType.WATERING, at, minutes=5, crop="cucumber", quantity=30, unit="L"
            )
