"""SQL expressions for the positions within NEARBY_RADIUS_KM of a center.

The center is a set of bound parameters, so that a statement is built once for all requests.
"""

import math

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Double,
    SQLColumnExpression,
    and_,
    bindparam,
    func,
)

from cropkin.core.geo import EARTH_RADIUS_KM
from cropkin.core.schemas import Coordinate

NEARBY_RADIUS_KM = 25
ANGULAR_RADIUS = NEARBY_RADIUS_KM / EARTH_RADIUS_KM

Degrees = SQLColumnExpression[float] | SQLColumnExpression[float | None]


def bind_degrees(name: str) -> BindParameter[float]:
    return bindparam(name, type_=Double)


def build_distance_km(lat: Degrees, lng: Degrees) -> ColumnElement[float]:
    center_lat, center_lng = bind_degrees("center_lat"), bind_degrees("center_lng")
    lat_term = func.power(func.sind((lat - center_lat) * 0.5), 2, type_=Double)
    lng_term = func.power(func.sind((lng - center_lng) * 0.5), 2, type_=Double)
    haversine = lat_term + lng_term * func.cosd(lat) * func.cosd(center_lat)
    return func.asin(func.least(1, func.sqrt(haversine)), type_=Double) * (2 * EARTH_RADIUS_KM)


def is_within_bounding_box(lat: Degrees, lng: Degrees) -> ColumnElement[bool]:
    """Unlike the distance, an index on (lat, lng) answers it."""
    return and_(
        lat.between(bind_degrees("south"), bind_degrees("north")),
        lng.between(bind_degrees("west"), bind_degrees("east")),
    )


def build_radius_parameters(center: Coordinate) -> dict[str, object]:
    lat_offset = math.degrees(ANGULAR_RADIUS)
    lng_offset_sine = math.sin(ANGULAR_RADIUS) / math.cos(math.radians(center.lat))
    # From a sine of 1 the circle contains a pole, and so every longitude.
    lng_offset = math.degrees(math.asin(lng_offset_sine)) if lng_offset_sine < 1 else 180
    west, east = center.lng - lng_offset, center.lng + lng_offset
    # One range cannot cross the antimeridian, so the box takes every longitude there.
    if west < -180 or east > 180:
        west, east = -180, 180
    return {
        "center_lat": center.lat,
        "center_lng": center.lng,
        "south": center.lat - lat_offset,
        "north": center.lat + lat_offset,
        "west": west,
        "east": east,
    }
