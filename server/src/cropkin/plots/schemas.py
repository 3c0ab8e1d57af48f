from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field
from pydantic_core import PydanticCustomError
from shapely import Polygon

from cropkin.accounts.schemas import CropNames
from cropkin.core import limits
from cropkin.core.schemas import Coordinate, JsonDecimal, Name, Quantity, Schema, Timestamp, Year
from cropkin.plots.models import AreaUnit, PlotKind


def build_shape(points: list[Coordinate]) -> Polygon:
    return Polygon([(point.lng, point.lat) for point in points])


def validate_polygon(points: list[Coordinate]) -> list[Coordinate]:
    if not build_shape(points).is_valid:
        raise PydanticCustomError("invalid_polygon", "polygon has crossing edges or no area")
    return points


PolygonPoints = Annotated[
    list[Coordinate],
    Field(min_length=3, max_length=limits.MAX_POLYGON_POINTS),
    AfterValidator(validate_polygon),
]


class CropArea(Schema):
    crop: Name
    season: Year
    area_m2: Quantity


class OptionalPlotFields(Schema):
    area_unit: AreaUnit | None = None
    polygon: PolygonPoints | None = None
    is_location_defaulted: bool = False
    crops: CropNames = Field(default=[])
    crop_areas: list[CropArea] = Field(default=[], max_length=limits.MAX_CROP_AREAS)
    covered: bool = False
    archived: bool = False
    made_default_at: Timestamp | None = None


class PlotCreate(OptionalPlotFields):
    id: UUID
    name: Name
    kind: PlotKind
    area_m2: Quantity
    centroid: Coordinate | MISSING = Field(
        default=MISSING,
        description="Defaults to that of polygon, else the home location, else that of the region",
    )
    # The first plot created is the default, also when queued plots arrive in another order.
    created_at: Timestamp = Field(default_factory=lambda: datetime.now(UTC))


class PlotUpdate(OptionalPlotFields):
    name: Name | MISSING = MISSING
    kind: PlotKind | MISSING = MISSING
    area_m2: Quantity | MISSING = MISSING
    centroid: Coordinate | MISSING = MISSING


class PlotResponse(Schema):
    id: UUID
    owner_id: UUID
    revision: int
    created_at: datetime
    name: str
    kind: PlotKind
    area_m2: JsonDecimal
    area_unit: AreaUnit | None = None
    centroid: Coordinate
    polygon: list[Coordinate] | None
    is_location_defaulted: bool
    crops: list[str]
    crop_areas: list[CropArea]
    covered: bool
    archived: bool
    made_default_at: datetime | None
