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
