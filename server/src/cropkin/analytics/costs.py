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
    CROP_KEY,
    MATCHES_CROP,
    MATCHES_FILTER,
    WHOLE_PLOT_KEY,
    ActivityFilter,
)
from cropkin.analytics.formulas import calculate_shares, round_to_cents, sort_amounts_descending
from cropkin.analytics.models import HAS_COSTS
from cropkin.analytics.plantings import Planting
from cropkin.analytics.schemas.figures import LabelCost
from cropkin.catalog.service import normalize_name

COST_LINES = (
    func.jsonb_to_recordset(Activity.costs)
    .table_valued(column("label", Text), column("amountEur", Numeric))
    .render_derived(with_types=True)
)
COST_KEYS = (COST_LINES.c["label"].collate("C"), CROP_KEY, WHOLE_PLOT_KEY)
SELECT_COST_ROWS = (
    select(*COST_KEYS, func.sum(COST_LINES.c["amountEur"]))
    .join_from(Activity, COST_LINES, true())
    .where(MATCHES_FILTER, MATCHES_CROP, HAS_COSTS)
    .group_by(*COST_KEYS)
)


class CostRow(NamedTuple):
    """Exactly one of crop and whole_plot_id is set."""

    label: str
    crop: str | None
    whole_plot_id: UUID | None
    cost_eur: Decimal


def sum_by_label(rows: Iterable[CostRow]) -> dict[str, Decimal]:
    cost_by_label: dict[str, Decimal] = defaultdict(Decimal)
    for row in rows:
        cost_by_label[row.label] += row.cost_eur
    return cost_by_label


def sum_crop_costs(
    rows: Iterable[CostRow], *, crop: str, plantings: Iterable[Planting]
) -> dict[str, Decimal]:
    """Sum by label the rows of crop and its share of the whole-plot rows."""
    shares = {planting.plot.id: planting.whole_plot_share for planting in plantings}
    cost_by_label: dict[str, Decimal] = defaultdict(Decimal)
    for label, row_crop, whole_plot_id, cost_eur in rows:
        if row_crop == crop:
            cost_by_label[label] += cost_eur
        elif whole_plot_id and (share := shares.get(whole_plot_id)):
            cost_by_label[label] += cost_eur * share
    return cost_by_label


async def fetch_cost_rows(
    session: AsyncSession, *, activity_filter: ActivityFilter
) -> list[CostRow]:
    """Each row takes the costliest spelling of its label."""
    result = await session.execute(SELECT_COST_ROWS, activity_filter)
    rows = [CostRow._make(row) for row in result.all()]
    labels: dict[str, str] = {}
    label_by_spelling = {
        spelling: labels.setdefault(normalize_name(spelling), spelling)
        for spelling, _ in sort_amounts_descending(sum_by_label(rows))
    }
    return [
        CostRow(label_by_spelling[spelling], crop, plot_id, cost_eur)
        for spelling, crop, plot_id, cost_eur in rows
        if cost_eur
    ]


def build_label_costs(cost_by_label: Mapping[str, Decimal]) -> Iterator[LabelCost]:
    """Yield the largest cost first."""
    shares = calculate_shares(cost_by_label)
    for label, cost_eur in sort_amounts_descending(cost_by_label):
        yield LabelCost(
            label=label, cost_eur=round_to_cents(cost_eur), share_percent=shares[label] * 100
        )
