from datetime import date
from uuid import UUID

from cropkin.analytics.schemas.baselines import BaselineResponse
from cropkin.analytics.schemas.figures import (
    CropFigures,
    Figures,
    LabelCost,
    MonthFigures,
    PlotWater,
    TypeLabor,
)
from cropkin.analytics.schemas.peers import Comparison
from cropkin.analytics.schemas.practices import PracticeComparison, Practices
from cropkin.analytics.schemas.prediction import Prediction, SeasonYield, YieldChange
from cropkin.analytics.schemas.recommendations import Recommendation
from cropkin.core.schemas import JsonDecimal, QueryYear, Schema


class AnalyticsQuery(Schema):
    season: QueryYear | None = None
    plot_id: UUID | None = None


class AnalyticsPeriod(Schema):
    """season is null for the last 12 months. Both dates are included."""

    season: int | None
    from_date: date
    to_date: date
    current_season: int
    season_start_month: int


class AnalyticsConstants(Schema):
    fertilizer_co2e_kg_per_kg: JsonDecimal
    treatment_co2e_kg_per_kg: JsonDecimal
    default_weekly_water_l_per_m2: JsonDecimal
    min_peer_count: int
    recommendation_threshold_percent: int


class PlotArea(Schema):
    plot_id: UUID
    plot_name: str
    area_m2: JsonDecimal
    harvest_kg: JsonDecimal


class CropPlotArea(PlotArea):
    """The crop's area sums the isCounted entries."""

    plot_area_m2: JsonDecimal
    has_own_area: bool
    is_area_approximate: bool
    is_counted: bool
    whole_plot_share_percent: JsonDecimal


class PlotSeason(Schema):
    plot_id: UUID
    season: int


class PeriodAnalytics(Schema):
    period: AnalyticsPeriod
    constants: AnalyticsConstants
    months: list[MonthFigures]
    costs_by_label: list[LabelCost]
    labor_by_type: list[TypeLabor]
    water_by_plot: list[PlotWater]
    recommendations: list[Recommendation]


class AnalyticsResponse(PeriodAnalytics):
    """isEmpty and seasons describe the whole logbook, whatever the filters.

    remainingActivityCount is the number of activities to log before the empty state ends.
    """

    is_empty: bool
    remaining_activity_count: int
    seasons: list[int]
    totals: Figures
    crops: list[CropFigures]
    area_by_plot: list[PlotArea]
    practices: Practices


class CropAnalyticsResponse(PeriodAnalytics):
    """seasonYields, prediction and seasonComparison cover all seasons, whatever the period.

    yieldChange and seasonComparison need a harvest in 2 seasons, and plotComparison on 2 plots.
    areaSeasons lists the entries to offer for Plot.cropAreas, latest season first.
    """

    crop: str
    figures: CropFigures
    baseline: BaselineResponse
    area_by_plot: list[CropPlotArea]
    area_seasons: list[PlotSeason]
    comparison: Comparison
    season_yields: list[SeasonYield]
    yield_change: YieldChange | None
    prediction: Prediction
    plot_comparison: PracticeComparison | None
    season_comparison: PracticeComparison | None
