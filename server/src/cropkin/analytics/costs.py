"""Costs by label."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Numeric, Text, column, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.activities.models import Activity
from cropkin.analytics.activity_groups import (
    HASH_ONLY_KEY,
    MATCHES_CROP,
    MATCHES_FILTER,
    WHOLE_PLOT_KEY,
    ActivityFilter,
)
from cropkin.analytics.formulas import (
    ZERO,
    calculate_shares,
    round_to_cents,
    sort_amounts_descending,
)
from cropkin.analytics.models import HAS_COSTS
from cropkin.analytics.plantings import Planting
from cropkin.analytics.schemas.figures import LabelCost
from cropkin.catalog.service import normalize_name
from cropkin.core.database import fetch_rows

COST_LINES = (
    func.jsonb_to_recordset(Activity.costs)
    .table_valued(column("label", Text), column("amountEur", Numeric))
    .render_derived(with_types=True)
)
COST_KEYS = (COST_LINES.c["label"], Activity.crop, WHOLE_PLOT_KEY)
SELECT_COSTS = (
    select(*COST_KEYS, func.sum(COST_LINES.c["amountEur"]))
    .join_from(Activity, COST_LINES, true())
    .where(MATCHES_FILTER, MATCHES_CROP, HAS_COSTS, COST_LINES.c["amountEur"] > 0)
    .group_by(*COST_KEYS, HASH_ONLY_KEY)
)

CostByLabel = dict[str, Decimal]


class CostBreakdown(NamedTuple):
    total: CostByLabel
    # Without the crops' shares of whole-plot activities.
    by_crop: dict[str, CostByLabel]
    whole_plot_by_id: dict[UUID, CostByLabel]

    def sum_crop_costs(self, crop: str, *, plantings: Iterable[Planting]) -> CostByLabel:
        """Include the share that each of plantings has in the costs of its whole plot."""
        cost_by_label = defaultdict(Decimal, self.by_crop.get(crop, {}))
        for planting in plantings:
            if planting.whole_plot_share:
                for label, cost_eur in self.whole_plot_by_id.get(planting.plot.id, {}).items():
                    cost_by_label[label] += cost_eur * planting.whole_plot_share
        return cost_by_label


def choose_labels(cost_by_spelling: Mapping[str, Decimal]) -> dict[str, str]:
    """Map each spelling to the costliest one that has the same normalized name."""
    labels: dict[str, str] = {}
    return {
        spelling: labels.setdefault(normalize_name(spelling), spelling)
        for spelling, _ in sort_amounts_descending(cost_by_spelling)
    }


async def fetch_costs(session: AsyncSession, *, activity_filter: ActivityFilter) -> CostBreakdown:
    rows = await fetch_rows(session, SELECT_COSTS, activity_filter)
    cost_by_spelling: CostByLabel = defaultdict(Decimal)
    for spelling, _, _, cost_eur in rows:
        cost_by_spelling[spelling] += cost_eur
    label_by_spelling = choose_labels(cost_by_spelling)

    costs = CostBreakdown(total={}, by_crop={}, whole_plot_by_id={})
    for spelling, crop, whole_plot_id, cost_eur in rows:
        label = label_by_spelling[spelling]
        if crop is None:
            cost_by_label = costs.whole_plot_by_id.setdefault(whole_plot_id, {})
        else:
            cost_by_label = costs.by_crop.setdefault(crop, {})
        cost_by_label[label] = cost_by_label.get(label, ZERO) + cost_eur
        costs.total[label] = costs.total.get(label, ZERO) + cost_eur
    return costs


def build_label_costs(cost_by_label: Mapping[str, Decimal]) -> Iterator[LabelCost]:
    """Yield the largest cost first."""
    shares = calculate_shares(cost_by_label)
    for label, cost_eur in sort_amounts_descending(cost_by_label):
        yield LabelCost(
            label=label, cost_eur=round_to_cents(cost_eur), share_percent=shares[label] * 100
        )
