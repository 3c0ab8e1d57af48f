import math

from cropkin.core.schemas import Coordinate

EARTH_RADIUS_KM = 6371.0088
# Rows of 0.009°, which is 1.0008 km.
GRID_ROW_COUNT = 20_000


def calculate_distance_km(start: Coordinate, end: Coordinate) -> float:
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    lng_difference = math.radians(end.lng - start.lng)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(lng_difference / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1, math.sqrt(haversine)))


def get_cell_center(degrees: float, *, max_degrees: int, cell_count: int) -> float:
    """The range from -max_degrees to max_degrees is divided into cell_count equal cells."""
    cell_size = 2 * max_degrees / cell_count
    index = min(math.floor((degrees + max_degrees) / cell_size), cell_count - 1)
    return round((index + 0.5) * cell_size - max_degrees, 4)


def snap_to_grid(position: Coordinate) -> Coordinate:
    """Return the center of the fixed 1 km cell that contains position."""
    lat = get_cell_center(position.lat, max_degrees=90, cell_count=GRID_ROW_COUNT)
    # Derived from the snapped latitude, because the exact one could be recovered from lng.
    column_count = math.floor(2 * GRID_ROW_COUNT * math.cos(math.radians(lat)))
    return Coordinate(
        lat=lat, lng=get_cell_center(position.lng, max_degrees=180, cell_count=column_count)
    )
