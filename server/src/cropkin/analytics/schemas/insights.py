from enum import StrEnum

from cropkin.core.schemas import JsonDecimal, Schema


class ComparisonStatus(StrEnum):
    OK = "ok"
    TOO_FEW_PEERS = "too_few_peers"
    OPTED_OUT = "opted_out"


class ComparisonMetric(StrEnum):
    """The name of the compared field in Figures and in MissingReasons."""

    YIELD = "yieldKgPerM2"
    COST = "costPerKgEur"
    WATER = "waterLPerM2"


class PredictionStatus(StrEnum):
    OK = "ok"
    NOT_ENOUGH_DATA = "not_enough_data"


class MetricComparison(Schema):
    """status explains a null median. differencePercent needs a value and a median."""

    metric: ComparisonMetric
    status: ComparisonStatus
    value: JsonDecimal | None
    median: JsonDecimal | None
    difference_percent: JsonDecimal | None


class Comparison(Schema):
    """status is ok when at least one metric has a median."""

    status: ComparisonStatus
    median_yield_kg_per_m2: JsonDecimal | None
    median_cost_per_kg_eur: JsonDecimal | None
    median_water_l_per_m2: JsonDecimal | None
    metrics: list[MetricComparison]


class SeasonYield(Schema):
    season: int
    is_finished: bool
    harvest_kg: JsonDecimal
    area_m2: JsonDecimal
    is_area_approximate: bool
    yield_kg_per_m2: JsonDecimal


class YieldChange(Schema):
    previous: SeasonYield
    latest: SeasonYield
    difference_percent: JsonDecimal


class Prediction(Schema):
    """points are the seasons used. yieldKgPerM2 is null without enough data or isFallingTrend."""

    status: PredictionStatus
    season: int | None
    yield_kg_per_m2: JsonDecimal | None
    slope_kg_per_m2: JsonDecimal | None
    is_falling_trend: bool
    is_provisional: bool
    is_area_approximate: bool
    points: list[SeasonYield]
