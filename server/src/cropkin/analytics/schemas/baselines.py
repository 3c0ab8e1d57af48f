from typing import Annotated
from uuid import UUID

from pydantic import Field

from cropkin.core import limits
from cropkin.core.schemas import NUMBER_ONLY, JsonDecimal, Money, Schema

WaterBaseline = Annotated[JsonDecimal, Field(ge=0, le=limits.MAX_NUMBER), NUMBER_ONLY]


class BaselineUpdate(Schema):
    """Replaces both baselines. A null or absent field restores its default."""

    conventional_cost_per_kg_eur: Money | None = None
    conventional_water_l_per_m2: WaterBaseline | None = None


class BaselineResponse(Schema):
    """The baselines in force.

    The cost is null for a custom crop without its own baseline. The water is null while
    isWaterDefault, because the default depends on the weeks watered in a period.
    """

    owner_id: UUID
    crop: str
    conventional_cost_per_kg_eur: JsonDecimal | None
    conventional_water_l_per_m2: JsonDecimal | None
    is_cost_default: bool
    is_water_default: bool
    default_cost_per_kg_eur: JsonDecimal | None
    default_weekly_water_l_per_m2: JsonDecimal
