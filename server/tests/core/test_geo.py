import pytest

from cropkin.core.geo import calculate_distance_km, snap_to_grid
from cropkin.core.schemas import Coordinate

POSITIONS = [(48.1173, -1.6778), (0, 0), (-33.87, 151.21), (69.65, 18.96), (90, 180), (-90, -180)]


def test_one_degree_of_latitude_is_111_km():
    distance_km = calculate_distance_km(Coordinate(lat=48, lng=-2), Coordinate(lat=49, lng=-2))

    assert distance_km == pytest.approx(111.195, abs=0.001)


@pytest.mark.parametrize(("lat", "lng"), POSITIONS)
def test_the_cell_center_is_under_1_km_away(lat, lng):
    position = Coordinate(lat=lat, lng=lng)

    assert calculate_distance_km(position, snap_to_grid(position)) < 1


@pytest.mark.parametrize("lat", [0, 48, 70])
def test_cells_are_1_km_wide_at_any_latitude(lat):
    centers = [snap_to_grid(Coordinate(lat=lat, lng=step / 1000)) for step in range(50)]

    neighbor = next(center for center in centers if center != centers[0])
    assert calculate_distance_km(centers[0], neighbor) == pytest.approx(1, abs=0.02)


def test_positions_in_one_cell_are_indistinguishable():
    center = snap_to_grid(Coordinate(lat=48.1173, lng=-1.6778))

    assert snap_to_grid(Coordinate(lat=center.lat + 0.004, lng=center.lng - 0.006)) == center
