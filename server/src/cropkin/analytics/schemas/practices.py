from uuid import UUID

from cropkin.core.schemas import JsonDecimal, Schema


class RankingEntry(Schema):
    """A crop (crop), a variety (crop and variety) or a plot (plotId and plotName).

    Yield, revenue and cost per kg are null when harvestKg is 0, and cost per kg also without
    hasCosts.
    """

    crop: str | None
    variety: str | None
    plot_id: UUID | None
    plot_name: str | None
    margin_eur: JsonDecimal
    margin_per_m2_eur: JsonDecimal
    revenue_eur: JsonDecimal | None
    is_revenue_estimate: bool
    cost_eur: JsonDecimal
    has_costs: bool
    cost_per_kg_eur: JsonDecimal | None
    harvest_kg: JsonDecimal
    area_m2: JsonDecimal
    is_area_approximate: bool
    yield_kg_per_m2: JsonDecimal | None


class Ranking(Schema):
    """The best 20 entries in each order, best first. An entry without a margin is left out."""

    by_margin: list[RankingEntry]
    by_margin_per_m2: list[RankingEntry]


class PracticeFigures(Schema):
    """An input is null when none was logged, and the margin when the crop has no price."""

    area_m2: JsonDecimal
    is_area_approximate: bool
    yield_kg_per_m2: JsonDecimal
    margin_per_m2_eur: JsonDecimal | None
    is_revenue_estimate: bool
    water_l_per_m2: JsonDecimal | None
    fertilizer_kg_per_m2: JsonDecimal | None
    has_compost: bool
    treatment_kg_per_m2: JsonDecimal | None
    labor_min_per_m2: JsonDecimal | None
    cost_per_m2_eur: JsonDecimal | None


class PracticeComparison(Schema):
    """The best plot or the best season of a crop, beside the restCount others pooled."""

    crop: str
    best_plot_id: UUID | None
    best_plot_name: str | None
    best_season: int | None
    best: PracticeFigures
    rest: PracticeFigures
    rest_count: int


class Practices(Schema):
    crops: Ranking
    plots: Ranking
    varieties: Ranking
    plot_comparisons: list[PracticeComparison]
