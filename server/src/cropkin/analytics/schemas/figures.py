from enum import StrEnum
from uuid import UUID

from cropkin.activities.models import ActivityType
from cropkin.core.schemas import JsonDecimal, Schema


class MissingReason(StrEnum):
    NO_ACTIVITY = "no_activity"
    NO_HARVEST = "no_harvest"
    NO_COSTS = "no_costs"
    NO_PRICE = "no_price"
    NO_BASELINE = "no_baseline"
    NO_WATERING_IN_LITERS = "no_watering_in_liters"
    APPROXIMATE_AREA = "approximate_area"
    NO_INPUT_QUANTITY = "no_input_quantity"
    NO_FOOTPRINT = "no_footprint"


class PriceSource(StrEnum):
    SALE_PRICE = "sale_price"
    LATEST_PRICE = "latest_price"
    REFERENCE_PRICE = "reference_price"


class MissingReasons(Schema):
    """A field is set exactly when the figure of the same name is null."""

    area_m2: MissingReason | None
    yield_kg_per_m2: MissingReason | None
    cost_per_kg_eur: MissingReason | None
    revenue_eur: MissingReason | None
    margin_eur: MissingReason | None
    margin_per_m2_eur: MissingReason | None
    savings_eur: MissingReason | None
    water_l_per_m2: MissingReason | None
    water_saved_l: MissingReason | None
    co2e_kg: MissingReason | None
    co2_saved_kg: MissingReason | None


class RevenueLine(Schema):
    """pricePerKgEur is the mean over the harvests of the line, weighted by kg."""

    source: PriceSource
    harvest_kg: JsonDecimal
    price_per_kg_eur: JsonDecimal
    revenue_eur: JsonDecimal


class RevenueOperands(Schema):
    """excludedHarvestKg has no price."""

    lines: list[RevenueLine]
    excluded_harvest_kg: JsonDecimal


class SavingsOperands(Schema):
    """signedSavingsEur = baselineCostPerKgEur × countedHarvestKg − costEur.

    excludedHarvestKg has no baseline.
    """

    counted_harvest_kg: JsonDecimal
    excluded_harvest_kg: JsonDecimal
    baseline_cost_per_kg_eur: JsonDecimal | None
    baseline_cost_eur: JsonDecimal | None
    signed_savings_eur: JsonDecimal | None
    is_baseline_estimate: bool


class WaterOperands(Schema):
    """waterSavedL = baselineWaterLPerM2 × wateredAreaM2 − waterL."""

    watered_area_m2: JsonDecimal
    baseline_water_l_per_m2: JsonDecimal | None
    baseline_water_l: JsonDecimal | None
    is_baseline_estimate: bool


class Co2Operands(Schema):
    """co2SavedKg = shopCo2eKgPerKg × countedHarvestKg − (fertilizerCo2eKg + treatmentCo2eKg).

    excludedHarvestKg has no shop footprint.
    """

    fertilizer_kg: JsonDecimal
    fertilizer_co2e_kg: JsonDecimal
    treatment_kg: JsonDecimal
    treatment_co2e_kg: JsonDecimal
    has_excluded_compost: bool
    has_unmeasured_inputs: bool
    counted_harvest_kg: JsonDecimal
    excluded_harvest_kg: JsonDecimal
    shop_co2e_kg_per_kg: JsonDecimal | None
    shop_co2e_kg: JsonDecimal | None


class Operands(Schema):
    revenue: RevenueOperands
    savings: SavingsOperands
    water: WaterOperands
    co2: Co2Operands


class MainFigures(Schema):
    """The fields that the totals, a crop and a month all have."""

    harvest_kg: JsonDecimal
    area_m2: JsonDecimal | None
    yield_kg_per_m2: JsonDecimal | None
    cost_eur: JsonDecimal
    cost_per_kg_eur: JsonDecimal | None
    revenue_eur: JsonDecimal | None
    savings_eur: JsonDecimal | None
    is_above_baseline: bool
    water_l: JsonDecimal
    water_l_per_m2: JsonDecimal | None
    water_saved_l: JsonDecimal | None
    co2e_kg: JsonDecimal | None
    labor_min: JsonDecimal


class Figures(MainFigures):
    """savingsEur is floored at 0. marginEur, waterSavedL and co2SavedKg can be negative.

    waterLPerM2 = waterL ÷ waterAreaM2, which adds the watered, unharvested plots to areaM2.
    """

    is_area_approximate: bool
    has_costs: bool
    is_revenue_estimate: bool
    margin_eur: JsonDecimal | None
    margin_per_m2_eur: JsonDecimal | None
    water_area_m2: JsonDecimal
    co2_saved_kg: JsonDecimal | None
    operands: Operands
    missing_reasons: MissingReasons


class CropFigures(Figures):
    crop: str


class MonthFigures(MainFigures):
    """month is YYYY-MM. areaM2 and the per-m² values use the area of the whole period."""

    month: str


class LabelCost(Schema):
    """label is empty for the cost lines that have none."""

    label: str
    cost_eur: JsonDecimal
    share_percent: JsonDecimal


class TypeLabor(Schema):
    type: ActivityType
    labor_min: JsonDecimal
    share_percent: JsonDecimal


class PlotWater(Schema):
    """waterSavedL is null when isAreaApproximate."""

    plot_id: UUID
    plot_name: str
    area_m2: JsonDecimal
    is_area_approximate: bool
    watered_week_count: int
    baseline_water_l_per_m2: JsonDecimal
    is_baseline_estimate: bool
    baseline_water_l: JsonDecimal
    water_l: JsonDecimal
    water_saved_l: JsonDecimal | None
