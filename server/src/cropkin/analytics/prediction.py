"""Yield trends over the seasons that have a harvest."""

from collections.abc import Mapping, Sequence

from cropkin.analytics import formulas
from cropkin.analytics.production import Production
from cropkin.analytics.schemas.prediction import (
    Prediction,
    PredictionStatus,
    SeasonYield,
    YieldChange,
)


def build_season_yields(
    history: Mapping[int, Production], *, current_season: int
) -> list[SeasonYield]:
    return [
        SeasonYield(
            season=season,
            is_finished=season < current_season,
            harvest_kg=production.sums.harvest_kg,
            area_m2=production.area_m2,
            is_area_approximate=production.is_area_approximate,
            yield_kg_per_m2=production.yield_kg_per_m2,
        )
        for season, production in history.items()
        if production.yield_kg_per_m2 is not None
    ]


def predict_yield(season_yields: Sequence[SeasonYield]) -> Prediction:
    """season_yields must be in ascending order of season."""
    finished = [point for point in season_yields if point.is_finished]
    points = finished[-formulas.MAX_PREDICTION_SEASON_COUNT :]
    if len(points) < formulas.MIN_PREDICTION_SEASON_COUNT:
        points = list(season_yields[: formulas.MIN_PREDICTION_SEASON_COUNT])
    trend = None
    if len(points) >= formulas.MIN_PREDICTION_SEASON_COUNT:
        trend = formulas.fit_trend({point.season: point.yield_kg_per_m2 for point in points})
    return Prediction(
        status=PredictionStatus.OK if trend else PredictionStatus.NOT_ENOUGH_DATA,
        season=points[-1].season + 1 if trend else None,
        yield_kg_per_m2=trend.next_value if trend and trend.next_value > 0 else None,
        slope_kg_per_m2=trend.slope if trend else None,
        is_falling_trend=trend is not None and trend.next_value <= 0,
        is_provisional=trend is not None and not points[-1].is_finished,
        is_area_approximate=any(point.is_area_approximate for point in points),
        points=points,
    )


def build_yield_change(
    season_yields: Sequence[SeasonYield], *, seasons: range
) -> YieldChange | None:
    """Compare the last of seasons that has a harvest with the harvested season before it.

    Return None when only one of the two has an approximate area.
    """
    points = [point for point in season_yields if point.season < seasons.stop]
    if len(points) < 2 or points[-1].season not in seasons:
        return None
    previous, latest = points[-2:]
    if previous.is_area_approximate != latest.is_area_approximate:
        return None
    difference_percent = formulas.calculate_difference_percent(
        value=latest.yield_kg_per_m2, reference=previous.yield_kg_per_m2
    )
    return YieldChange(previous=previous, latest=latest, difference_percent=difference_percent)
