"""Values a harvest at sale prices, cost baselines and shop footprints."""

from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple

from cropkin.analytics.formulas import ZERO, calculate_ratio, round_to_cents
from cropkin.analytics.production import Production
from cropkin.analytics.references import CropReference, CropReferences
from cropkin.analytics.schemas.figures import PriceSource, RevenueLine


class Valuation(NamedTuple):
    rated_kg: Decimal
    unrated_kg: Decimal
    # None when rated_kg is 0.
    total: Decimal | None

    @property
    def mean_rate(self) -> Decimal | None:
        return calculate_ratio(self.total, self.rated_kg)


class Profit(NamedTuple):
    revenue_eur: Decimal | None
    is_revenue_estimate: bool
    unpriced_kg: Decimal
    margin_eur: Decimal | None
    margin_per_m2_eur: Decimal | None


def apply_rates(weights_and_rates: Iterable[tuple[Decimal, Decimal | None]]) -> Valuation:
    """Sum kg × rate over the pairs whose rate is not None."""
    rated_kg = unrated_kg = total = ZERO
    for weight_kg, rate in weights_and_rates:
        if rate is None:
            unrated_kg += weight_kg
        else:
            rated_kg += weight_kg
            total += weight_kg * rate
    return Valuation(rated_kg, unrated_kg, total if rated_kg else None)


def list_unsold_harvests(
    production: Production, *, references: CropReferences
) -> list[tuple[Decimal, CropReference]]:
    """Return the kg harvested without a sale price, for each crop that has some."""
    return [
        (sums.harvest_kg - sums.sold_kg, references[crop])
        for crop, sums in production.sums_by_crop.items()
        if sums.harvest_kg > sums.sold_kg
    ]


def calculate_profit(production: Production, *, references: CropReferences) -> Profit:
    sums = production.sums
    unsold_harvests = list_unsold_harvests(production, references=references)
    unsold = apply_rates(
        [
            (weight_kg, reference.fallback_price_per_kg_eur)
            for weight_kg, reference in unsold_harvests
        ]
    )
    revenue_eur = margin_eur = None
    if sums.sold_kg or unsold.rated_kg:
        revenue_eur = round_to_cents(sums.sales_eur + (unsold.total or ZERO))
        margin_eur = revenue_eur - round_to_cents(sums.cost_eur)
    elif production.has_costs and not sums.harvest_kg:
        margin_eur = round_to_cents(-sums.cost_eur)
    return Profit(
        revenue_eur=revenue_eur,
        is_revenue_estimate=any(reference.is_price_estimate for _, reference in unsold_harvests),
        unpriced_kg=unsold.unrated_kg,
        margin_eur=margin_eur,
        margin_per_m2_eur=calculate_ratio(margin_eur, production.area_m2),
    )


def build_revenue_lines(production: Production, *, references: CropReferences) -> list[RevenueLine]:
    at_latest_price: list[tuple[Decimal, Decimal | None]] = []
    at_reference_price = []
    for weight_kg, reference in list_unsold_harvests(production, references=references):
        if reference.latest_price_per_kg_eur is None:
            at_reference_price.append((weight_kg, reference.reference_price_per_kg_eur))
        else:
            at_latest_price.append((weight_kg, reference.latest_price_per_kg_eur))
    valuations = {
        PriceSource.SALE_PRICE: Valuation(production.sums.sold_kg, ZERO, production.sums.sales_eur),
        PriceSource.LATEST_PRICE: apply_rates(at_latest_price),
        PriceSource.REFERENCE_PRICE: apply_rates(at_reference_price),
    }
    return [
        RevenueLine(
            source=source,
            harvest_kg=valuation.rated_kg,
            price_per_kg_eur=valuation.total / valuation.rated_kg,
            revenue_eur=round_to_cents(valuation.total),
        )
        for source, valuation in valuations.items()
        if valuation.rated_kg and valuation.total is not None
    ]
