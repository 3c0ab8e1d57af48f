from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from cropkin.analytics.schemas.figures import LabelCost
from cropkin.core.schemas import JsonDecimal, Schema


class CostAbovePeers(Schema):
    code: Literal["cost_above_peers"]
    crop: str
    cost_per_kg_eur: JsonDecimal
    median_cost_per_kg_eur: JsonDecimal
    difference_percent: JsonDecimal
    cost_eur: JsonDecimal
    largest_cost: LabelCost


class WaterAboveBaseline(Schema):
    water_l: JsonDecimal
    baseline_water_l: JsonDecimal
    is_baseline_estimate: bool
    difference_percent: JsonDecimal | None = Field(description="Null when the baseline is 0.")


class CropWaterAboveBaseline(WaterAboveBaseline):
    code: Literal["crop_water_above_baseline"]
    crop: str


class PlotWaterAboveBaseline(WaterAboveBaseline):
    code: Literal["plot_water_above_baseline"]
    plot_id: UUID
    plot_name: str


class PlotForecast(Schema):
    """plotId is the most affected of the plots in plotNames, and gives the figure."""

    date: date
    plot_id: UUID
    plot_names: list[str]


class RainForecast(PlotForecast):
    code: Literal["rain_forecast"]
    precip_mm: float


class FrostForecast(PlotForecast):
    """date is the day on which to protect the crops."""

    code: Literal["frost_forecast"]
    min_temp_c: float
    crops: list[str]


Recommendation = Annotated[
    CostAbovePeers | CropWaterAboveBaseline | PlotWaterAboveBaseline | RainForecast | FrostForecast,
    Field(discriminator="code"),
]
