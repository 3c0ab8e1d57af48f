from enum import StrEnum

from cropkin.core.schemas import JsonDecimal, Schema


class PredictionStatus(StrEnum):
    OK = "ok"
    NOT_ENOUGH_DATA = "not_enough_data"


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
