"""Schedules the last days, so that the logbook has new entries in any month."""

from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from random import Random

from cropkin.activities.schemas import ActivityCreate
from cropkin.catalog.service import load_crops
from cropkin.core.dates import get_day_start
from dev.seed.activity_factory import ActivityFactory
from dev.seed.context import TIME_ZONE
from dev.seed.crop_profiles import get_yield_kg_m2
from dev.seed.images import DRAW_FUNCTIONS_BY_CROP

HARVEST_DAYS_AGO = [0, 1, 3, 5, 6]
# Of the yield of a whole season.
HARVEST_SHARE = 0.04


def generate_recent_time(factory: ActivityFactory, *, now: datetime, days_ago: int) -> datetime:
    at = factory.generate_time(now.date() - timedelta(days=days_ago))
    day_start = get_day_start(now.date(), time_zone=TIME_ZONE.key)
    return min(at, max(day_start, now - timedelta(minutes=factory.random.randint(10, 90))))


def schedule_recent_days(
    factories: Sequence[ActivityFactory], *, now: datetime, random: Random
) -> Iterator[ActivityCreate]:
    plantings = [
        (factory, load_crops()[area["crop"]], area["areaM2"])
        for factory in factories
        for area in factory.plot.crop_areas
        if area["season"] == now.year
    ]
    in_season_plantings = {
        crop.id: (factory, crop, area_m2)
        for factory, crop, area_m2 in plantings
        if now.month in crop.harvest_months
    }
    # The newest harvests are of crops that have an image.
    crop_ids = [
        crop_id
        for crop_id in dict.fromkeys([*DRAW_FUNCTIONS_BY_CROP, *in_season_plantings])
        if crop_id in in_season_plantings
    ]
    for days_ago, crop_id in zip(HARVEST_DAYS_AGO, crop_ids, strict=False):
        factory, crop, area_m2 = in_season_plantings[crop_id]
        yield factory.build_harvest(
            generate_recent_time(factory, now=now, days_ago=days_ago),
            crop,
            weight_kg=area_m2 * get_yield_kg_m2(crop) * HARVEST_SHARE,
        )

    # Lettuce is sown in trays, and covered plots are watered, all year.
    factory = next(item for item in factories if "lettuce" in item.plot.crops)
    yield factory.build_sowing(
        generate_recent_time(factory, now=now, days_ago=2), load_crops()["lettuce"], area_m2=2
    )
    factory = max(factories, key=lambda item: item.plot.covered)
    yield factory.build_watering(generate_recent_time(factory, now=now, days_ago=0))

    for days_ago in [1, *random.sample(range(4, 21), random.randint(1, 4))]:
        factory, _, _ = random.choice(plantings)
        yield factory.build_maintenance(generate_recent_time(factory, now=now, days_ago=days_ago))
