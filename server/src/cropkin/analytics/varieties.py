"""Splits each planting among its harvested varieties."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.activities.models import Activity
from cropkin.analytics.activity_groups import HASH_ONLY_KEY, MATCHES_FILTER, ActivityFilter
from cropkin.analytics.models import HAS_COSTS
from cropkin.analytics.plantings import Planting, PlotSummary
from cropkin.analytics.production import Production, combine_plantings
from cropkin.analytics.sums import (
    HARVEST_AND_COST_COLUMNS,
    IS_HARVEST,
    Sums,
    add_share,
    add_sums,
    parse_sums,
)
from cropkin.catalog.service import normalize_name
from cropkin.core.database import fetch_rows

# Maps (plot id, crop) to the sums of each variety.
VarietySums = Mapping[tuple[UUID, str], Mapping[str, Sums]]

VARIETY_KEYS = (Activity.plot_id, Activity.crop, Activity.variety)
SELECT_VARIETY_SUMS = (
    select(*VARIETY_KEYS, *HARVEST_AND_COST_COLUMNS)
    .where(MATCHES_FILTER, Activity.variety.is_not(None), IS_HARVEST | HAS_COSTS)
    .group_by(*VARIETY_KEYS, HASH_ONLY_KEY)
    .order_by(func.min(Activity.at), Activity.variety)
)


async def fetch_variety_sums(
    session: AsyncSession, *, activity_filter: ActivityFilter
) -> VarietySums:
    """Merge the spellings of a variety under the earliest one."""
    rows = await fetch_rows(session, SELECT_VARIETY_SUMS, activity_filter)
    names: dict[tuple[str, str], str] = {}
    variety_sums: dict[tuple[UUID, str], dict[str, Sums]] = defaultdict(dict)
    for plot_id, crop, spelling, *values in rows:
        if crop is None or spelling is None:
            continue
        variety = names.setdefault((crop, normalize_name(spelling)), spelling)
        sums_by_variety = variety_sums[plot_id, crop]
        sums = parse_sums(values)
        if variety in sums_by_variety:
            sums = add_sums([sums_by_variety[variety], sums])
        sums_by_variety[variety] = sums
    return variety_sums


def split_planting(planting: Planting, sums_by_variety: Mapping[str, Sums]) -> dict[str, Planting]:
    """Each variety keeps its own costs and takes those without a variety by harvest weight."""
    total = planting.sums
    variety_cost_eur = sum(sums.cost_eur for sums in sums_by_variety.values())
    shared_costs = Sums(cost_eur=total.cost_eur - variety_cost_eur)
    return {
        variety: planting._replace(
            sums=add_share(
                sums, shared_sums=shared_costs, share=sums.harvest_kg / (total.harvest_kg or 1)
            ),
            is_area_approximate=planting.is_area_approximate or sums.harvest_kg < total.harvest_kg,
        )
        for variety, sums in sums_by_variety.items()
    }


def combine_varieties(
    summaries: Iterable[PlotSummary], *, variety_sums: VarietySums
) -> dict[tuple[str, str], Production]:
    """Return the production of each (crop, variety) over all plots."""
    plantings_by_variety = defaultdict(list)
    for summary in summaries:
        for planting in summary.plantings:
            if sums_by_variety := variety_sums.get((summary.plot.id, planting.crop)):
                for variety, part in split_planting(planting, sums_by_variety).items():
                    plantings_by_variety[planting.crop, variety].append(part)
    return {key: combine_plantings(parts) for key, parts in sorted(plantings_by_variety.items())}
