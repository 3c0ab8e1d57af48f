import math
from datetime import timedelta
from decimal import Decimal
from random import Random

from shapely.affinity import rotate

from cropkin.accounts.models import SkillLevel, User
from cropkin.plots.models import CoordinateJson, CropAreaJson, Plot
from dev.random_ids import generate_id
from dev.seed.context import FINISHED_SEASON_COUNT, SeedContext, increment_revision
from dev.seed.plot_layouts import (
    AMATEUR_LAYOUTS,
    PlotLayout,
    build_amateur_peer_layout,
    build_pro_layouts,
    build_pro_peer_layout,
)

METERS_PER_DEGREE = 111_195
SITE_ROTATION_DEGREES = 18


def calculate_offset_position(owner: User, east_m: float, north_m: float) -> CoordinateJson:
    if owner.home_lat is None or owner.home_lng is None:
        raise ValueError(f"owner {owner.email} has no home location")
    meters_per_lng_degree = METERS_PER_DEGREE * math.cos(math.radians(owner.home_lat))
    return {
        "lat": round(owner.home_lat + north_m / METERS_PER_DEGREE, 7),
        "lng": round(owner.home_lng + east_m / meters_per_lng_degree, 7),
    }


def build_plot(random: Random, layout: PlotLayout, *, owner: User, seasons: range) -> Plot:
    outline = rotate(layout.outline, SITE_ROTATION_DEGREES, origin=(0, 0))
    area_m2 = round(layout.outline.area)
    total_weight = sum(layout.crop_weights.values())
    revision = increment_revision(owner)
    return Plot(
        id=generate_id(random),
        owner_id=owner.id,
        revision=revision,
        created_at=owner.created_at + timedelta(minutes=revision),
        name=layout.name,
        kind=layout.kind,
        area_m2=Decimal(area_m2),
        centroid=calculate_offset_position(owner, outline.centroid.x, outline.centroid.y),
        polygon=[
            calculate_offset_position(owner, *point) for point in outline.exterior.coords[:-1]
        ],
        is_location_defaulted=False,
        crops=list(layout.crop_weights),
        crop_areas=[
            # Rounded down to 0.5 m², so that the crops fit in the plot.
            CropAreaJson(
                crop=crop_id, season=season, areaM2=2 * area_m2 * weight // total_weight / 2
            )
            for season in (seasons[:1] if layout.archived else seasons)
            for crop_id, weight in layout.crop_weights.items()
        ],
        covered=layout.covered,
        archived=layout.archived,
    )


async def seed_plots(context: SeedContext) -> None:
    """The crop areas of each plot set the crops and seasons that it gets activities for."""

    def add_plots(owner: User, layouts: list[PlotLayout], *, finished_season_count: int) -> None:
        seasons = range(context.now.year - finished_season_count, context.now.year + 1)
        plots = [
            build_plot(context.random, layout, owner=owner, seasons=seasons) for layout in layouts
        ]
        context.plots_by_owner[owner] = plots
        context.session.add_all(plots)

    accounts = context.accounts
    add_plots(accounts.amateur, AMATEUR_LAYOUTS, finished_season_count=FINISHED_SEASON_COUNT)
    add_plots(accounts.pro, build_pro_layouts(), finished_season_count=FINISHED_SEASON_COUNT)
    for index, peer in enumerate(accounts.peers):
        if peer.skill_level is SkillLevel.PRO:
            layout = build_pro_peer_layout(context.random)
        else:
            layout = build_amateur_peer_layout(context.random, peer_index=index)
        add_plots(peer, [layout], finished_season_count=1)
