from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from cropkin.community.models import PlaceKind
from cropkin.community.schemas import PublicActivity, PublicUser
from cropkin.core import limits
from cropkin.core.pagination import PageQuery
from cropkin.core.schemas import (
    Coordinate,
    Latitude,
    Longitude,
    Name,
    QueryLatitude,
    QueryLongitude,
    Schema,
    constrain_text,
)

OpeningNote = Annotated[
    Annotated[str, constrain_text(max_length=limits.MAX_OPENING_NOTE_LENGTH)] | None,
    AfterValidator(lambda note: note or None),
]


class NearbyQuery(PageQuery, Coordinate):
    lat: QueryLatitude
    lng: QueryLongitude


class NearbyActivity(PublicActivity):
    """lat, lng and distanceKm are those of the center of a 1 km grid cell."""

    post_id: UUID
    author: PublicUser
    is_own: bool
    lat: float
    lng: float
    distance_km: float


class PlaceCreate(Coordinate):
    id: UUID
    kind: PlaceKind
    name: Name
    opening_note: OpeningNote = None


class PlaceUpdate(Schema):
    kind: PlaceKind | MISSING = MISSING
    name: Name | MISSING = MISSING
    lat: Latitude | MISSING = MISSING
    lng: Longitude | MISSING = MISSING
    opening_note: OpeningNote = None


class PlaceSummary(Schema):
    id: UUID
    kind: PlaceKind
    name: str
    lat: float
    lng: float
    opening_note: str | None


class PlaceResponse(PlaceSummary):
    added_by: UUID | None = Field(
        description="Null except for the author, because a place can be that user's home"
    )
    is_own: bool


class NearbyPlace(PlaceResponse):
    distance_km: float
    is_reported_by_viewer: bool
