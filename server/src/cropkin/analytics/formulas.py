"""The formulas of docs/formulas.md, as pure functions on Decimals."""

from collections.abc import Mapping
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple

ZERO = Decimal(0)
CENT = Decimal("0.01")

FERTILIZER_CO2E_KG_PER_KG = Decimal("4.5")
TREATMENT_CO2E_KG_PER_KG = Decimal(10)
HIGH_LATITUDE_WEEKLY_WATER_L_PER_M2 = Decimal(15)
LOW_LATITUDE_WEEKLY_WATER_L_PER_M2 = Decimal(25)
MAX_LOW_LATITUDE = 45
RECOMMENDATION_THRESHOLD_PERCENT = 20
MIN_ACTIVITY_COUNT = 3
MIN_PEER_COUNT = 5
MIN_PREDICTION_SEASON_COUNT = 2
MAX_PREDICTION_SEASON_COUNT = 3


class Trend(NamedTuple):
    slope: Decimal
    next_value: Decimal


def round_to_cents(amount_eur: Decimal) -> Decimal:
    # Adding 0 turns -0.00 into 0.00.
    return amount_eur.quantize(CENT, ROUND_HALF_UP) + 0


def calculate_ratio(numerator: Decimal | None, denominator: Decimal | None) -> Decimal | None:
    """Return None when an operand is None or denominator is 0."""
    if numerator is None or not denominator:
        return None
    return numerator / denominator


def calculate_shares(weights: Mapping[str, Decimal]) -> dict[str, Decimal]:
    """Return each weight as a fraction of their sum, or 0 for each when the sum is 0."""
    total = sum(weights.values(), ZERO)
    return {key: weight / total if total else ZERO for key, weight in weights.items()}


def sort_amounts_descending(amounts: Mapping[str, Decimal]) -> list[tuple[str, Decimal]]:
    return sorted(amounts.items(), key=lambda item: (-item[1], item[0]))


def calculate_signed_savings(*, baseline_cost_eur: Decimal, cost_eur: Decimal) -> Decimal:
    """Equal (baseline cost/kg − own cost/kg) × harvest kg, without the inexact division."""
    return round_to_cents(baseline_cost_eur) - round_to_cents(cost_eur)


def calculate_water_saved(*, baseline_water_l: Decimal, water_l: Decimal) -> Decimal:
    # Rounding removes the residue that an inexact share leaves where the two volumes are equal.
    return round(baseline_water_l, 6) - round(water_l, 6)


def calculate_co2e(*, fertilizer_kg: Decimal = ZERO, treatment_kg: Decimal = ZERO) -> Decimal:
    return fertilizer_kg * FERTILIZER_CO2E_KG_PER_KG + treatment_kg * TREATMENT_CO2E_KG_PER_KG


def get_weekly_water_rate(*, latitude: float | None) -> Decimal:
    """Return L/m² per week. An unknown latitude gets the rate that claims the smaller saving."""
    if latitude is not None and abs(latitude) <= MAX_LOW_LATITUDE:
        return LOW_LATITUDE_WEEKLY_WATER_L_PER_M2
    return HIGH_LATITUDE_WEEKLY_WATER_L_PER_M2


def calculate_difference_percent(
    *, value: Decimal | None, reference: Decimal | None
) -> Decimal | None:
    """Return None when an operand is None or reference is 0."""
    ratio = calculate_ratio(value, reference)
    return None if ratio is None else (ratio - 1) * 100


def is_above_threshold(*, value: Decimal, reference: Decimal) -> bool:
    return value * 100 > reference * (100 + RECOMMENDATION_THRESHOLD_PERCENT)


def fit_trend(value_by_season: Mapping[int, Decimal]) -> Trend:
    """Fit a least-squares line to 2 or more seasons, and extend it one season past the last."""
    point_count = len(value_by_season)
    next_season = max(value_by_season) + 1
    # With x = 0 at next_season, the prediction is the intercept.
    points = [(season - next_season, value) for season, value in value_by_season.items()]
    sum_x = sum(x for x, _ in points)
    sum_xx = sum(x * x for x, _ in points)
    sum_y = sum((y for _, y in points), ZERO)
    sum_xy = sum((x * y for x, y in points), ZERO)
    determinant = point_count * sum_xx - sum_x * sum_x
    intercept = (sum_xx * sum_y - sum_x * sum_xy) / determinant
    # Values with repeating decimals leave a residue where the line reaches exactly 0.
    is_residue = abs(intercept) < sum_y.scaleb(-20)
    return Trend(
        slope=(point_count * sum_xy - sum_x * sum_y) / determinant,
        next_value=ZERO if is_residue else intercept,
    )
