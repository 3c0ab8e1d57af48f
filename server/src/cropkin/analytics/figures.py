"""Builds the figures of a crop or of the totals, with their operands and missing reasons."""

from collections.abc import Sequence
from decimal import Decimal

from cropkin.analytics import formulas
from cropkin.analytics.formulas import ZERO, calculate_ratio, round_to_cents
from cropkin.analytics.production import Production
from cropkin.analytics.references import CropReferences
from cropkin.analytics.schemas.figures import (
    Co2Operands,
    MissingReason,
    MissingReasons,
    Operands,
    RevenueOperands,
    SavingsOperands,
    WaterOperands,
)
from cropkin.analytics.sums import Sums
from cropkin.analytics.valuation import (
    Profit,
    apply_rates,
    build_revenue_lines,
    calculate_profit,
)
from cropkin.analytics.water import WaterBalance, sum_water_saved


def estimate_co2e(sums: Sums) -> Decimal | None:
    """Return None when inputs were logged and none of them has a weight or a volume."""
    if sums.unmeasured_input_count and not (sums.fertilizer_kg or sums.treatment_kg):
        return None
    return formulas.calculate_co2e(fertilizer_kg=sums.fertilizer_kg, treatment_kg=sums.treatment_kg)


def build_savings_operands(
    production: Production, *, references: CropReferences
) -> SavingsOperands:
    harvests = [
        (sums.harvest_kg, references[crop])
        for crop, sums in production.sums_by_crop.items()
        if sums.harvest_kg
    ]
    baseline = apply_rates(
        (harvest_kg, reference.cost_baseline_per_kg_eur) for harvest_kg, reference in harvests
    )
    baseline_cost_eur = signed_savings_eur = None
    if baseline.total is not None:
        baseline_cost_eur = round_to_cents(baseline.total)
        signed_savings_eur = formulas.calculate_signed_savings(
            baseline_cost_eur=baseline.total, cost_eur=production.sums.cost_eur
        )
    return SavingsOperands(
        counted_harvest_kg=baseline.rated_kg,
        excluded_harvest_kg=baseline.unrated_kg,
        baseline_cost_per_kg_eur=baseline.mean_rate,
        baseline_cost_eur=baseline_cost_eur,
        signed_savings_eur=signed_savings_eur,
        is_baseline_estimate=any(
            reference.own_cost_baseline_per_kg_eur is None
            and reference.reference_price_per_kg_eur is not None
            for _, reference in harvests
        ),
    )


def build_water_operands(balances: Sequence[WaterBalance]) -> WaterOperands:
    area_m2 = sum((balance.area_m2 for balance in balances), ZERO)
    baseline_water_l = sum((balance.baseline_water_l for balance in balances), ZERO)
    return WaterOperands(
        watered_area_m2=area_m2,
        baseline_water_l_per_m2=calculate_ratio(baseline_water_l, area_m2),
        baseline_water_l=baseline_water_l if balances else None,
        is_baseline_estimate=any(balance.is_baseline_estimate for balance in balances),
    )


def build_co2_operands(production: Production, *, references: CropReferences) -> Co2Operands:
    sums = production.sums
    shop = apply_rates(
        (crop_sums.harvest_kg, references[crop].shop_co2e_kg_per_kg)
        for crop, crop_sums in production.sums_by_crop.items()
    )
    return Co2Operands(
        fertilizer_kg=sums.fertilizer_kg,
        fertilizer_co2e_kg=formulas.calculate_co2e(fertilizer_kg=sums.fertilizer_kg),
        treatment_kg=sums.treatment_kg,
        treatment_co2e_kg=formulas.calculate_co2e(treatment_kg=sums.treatment_kg),
        has_excluded_compost=sums.compost_count > 0,
        has_unmeasured_inputs=sums.unmeasured_input_count > 0,
        counted_harvest_kg=shop.rated_kg,
        excluded_harvest_kg=shop.unrated_kg,
        shop_co2e_kg_per_kg=shop.mean_rate,
        shop_co2e_kg=shop.total,
    )


def build_missing_reasons(
    production: Production, *, profit: Profit, operands: Operands, water_saved_l: Decimal | None
) -> MissingReasons:
    def get_reason(value: Decimal | None, reason: MissingReason) -> MissingReason | None:
        return reason if value is None else None

    no_harvest = get_reason(production.yield_kg_per_m2, MissingReason.NO_HARVEST)
    no_watering = get_reason(production.water_l_per_m2, MissingReason.NO_WATERING_IN_LITERS)
    no_quantity = get_reason(estimate_co2e(production.sums), MissingReason.NO_INPUT_QUANTITY)
    no_costs = get_reason(production.logged_cost_eur, MissingReason.NO_COSTS)
    no_baseline = get_reason(operands.savings.baseline_cost_eur, MissingReason.NO_BASELINE)
    no_footprint = get_reason(operands.co2.shop_co2e_kg, MissingReason.NO_FOOTPRINT)
    no_margin = get_reason(profit.margin_eur, no_harvest or MissingReason.NO_PRICE)
    return MissingReasons(
        area_m2=None if production.area_m2 else MissingReason.NO_ACTIVITY,
        yield_kg_per_m2=no_harvest,
        cost_per_kg_eur=no_harvest or no_costs,
        revenue_eur=get_reason(profit.revenue_eur, no_harvest or MissingReason.NO_PRICE),
        margin_eur=no_margin,
        margin_per_m2_eur=no_margin,
        savings_eur=no_harvest or no_baseline,
        water_l_per_m2=no_watering,
        water_saved_l=get_reason(water_saved_l, no_watering or MissingReason.APPROXIMATE_AREA),
        co2e_kg=no_quantity,
        co2_saved_kg=no_harvest or no_footprint or no_quantity,
    )


def calculate_main_figures(
    production: Production,
    *,
    profit: Profit,
    savings: SavingsOperands,
    water_saved_l: Decimal | None,
) -> dict[str, object]:
    """Return the fields of MainFigures."""
    sums, signed_savings_eur = production.sums, savings.signed_savings_eur
    return {
        "harvest_kg": sums.harvest_kg,
        "area_m2": production.area_m2 or None,
        "yield_kg_per_m2": production.yield_kg_per_m2,
        "cost_eur": round_to_cents(sums.cost_eur),
        "cost_per_kg_eur": production.cost_per_kg_eur,
        "revenue_eur": profit.revenue_eur,
        "savings_eur": None if signed_savings_eur is None else max(signed_savings_eur, ZERO),
        "is_above_baseline": signed_savings_eur is not None and signed_savings_eur < 0,
        "water_l": sums.water_l,
        "water_l_per_m2": production.water_l_per_m2,
        "water_saved_l": water_saved_l,
        "co2e_kg": estimate_co2e(sums),
        "labor_min": sums.labor_min,
    }


def calculate_figures(
    production: Production, *, references: CropReferences, water_balances: Sequence[WaterBalance]
) -> dict[str, object]:
    """Return the fields of Figures."""
    profit = calculate_profit(production, references=references)
    operands = Operands(
        revenue=RevenueOperands(
            lines=build_revenue_lines(production, references=references),
            excluded_harvest_kg=profit.unpriced_kg,
        ),
        savings=build_savings_operands(production, references=references),
        water=build_water_operands(water_balances),
        co2=build_co2_operands(production, references=references),
    )
    water_saved_l = sum_water_saved(water_balances)
    co2e_kg, shop_co2e_kg = estimate_co2e(production.sums), operands.co2.shop_co2e_kg
    return {
        **calculate_main_figures(
            production, profit=profit, savings=operands.savings, water_saved_l=water_saved_l
        ),
        "is_area_approximate": production.is_area_approximate,
        "has_costs": production.has_costs,
        "is_revenue_estimate": profit.is_revenue_estimate,
        "margin_eur": profit.margin_eur,
        "margin_per_m2_eur": profit.margin_per_m2_eur,
        "water_area_m2": production.water_area_m2,
        "co2_saved_kg": None if shop_co2e_kg is None or co2e_kg is None else shop_co2e_kg - co2e_kg,
        "operands": operands,
        "missing_reasons": build_missing_reasons(
            production, profit=profit, operands=operands, water_saved_l=water_saved_l
        ),
    }
