import math

import pytest

from tests.factories import build_plot_body
from tests.responses import get_field_errors


def build_polygon(*points):
    return [{"lat": lat, "lng": lng} for lat, lng in points]


def build_circle(point_count):
    angles = [math.tau * index / point_count for index in range(point_count)]
    return [{"lat": 48 + math.sin(angle) / 1000, "lng": math.cos(angle) / 1000} for angle in angles]


VALID_POLYGONS = {
    "perimeter order": build_polygon((48, -2), (48, -1.9999), (48.0001, -1.9999), (48.0001, -2)),
    "closed ring": build_polygon((48, -2), (48, -1.9999), (48.0001, -2), (48, -2)),
    "1,000 points": build_circle(1_000),
}
INVALID_POLYGONS = {
    "crossing edges": build_polygon((48, -2), (48.0001, -1.9999), (48, -1.9999), (48.0001, -2)),
    "collinear points": build_polygon((48, -2), (48, -1.9), (48, -1.8)),
    "identical points": build_polygon((48, -2)) * 3,
}


@pytest.mark.parametrize("polygon", VALID_POLYGONS.values(), ids=list(VALID_POLYGONS))
async def test_simple_polygon_is_stored(grower, polygon):
    plot = await grower.create_plot(polygon=polygon)

    assert plot["polygon"] == polygon


@pytest.mark.parametrize("polygon", INVALID_POLYGONS.values(), ids=list(INVALID_POLYGONS))
async def test_degenerate_polygon_is_refused(grower, polygon):
    response = await grower.post("/plots", json=build_plot_body(polygon=polygon))

    assert get_field_errors(response) == {"polygon": "invalid_polygon"}


@pytest.mark.parametrize(("field", "value"), [("name", "x" * 60), ("areaM2", 1_000_000_000)])
async def test_value_at_its_limit_is_stored(grower, field, value):
    plot = await grower.create_plot(**{field: value})

    assert plot[field] == value


parametrize_invalid_fields = pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", " ", "string_too_short"),
        ("name", "x" * 61, "string_too_long"),
        ("name", None, "string_type"),
        ("kind", "orchard", "enum"),
        ("areaM2", 0, "greater_than_equal"),
        ("areaM2", 1_000_000_001, "less_than_equal"),
        ("polygon", build_circle(2), "too_short"),
        ("polygon", build_circle(1_001), "too_long"),
        ("crops", ["leek"] * 201, "too_long"),
        (
            "cropAreas",
            [{"crop": name, "season": 2026, "areaM2": 4} for name in ["leek", "Poireau"]],
            "duplicate_crop_area",
        ),
    ],
)


@parametrize_invalid_fields
async def test_create_names_the_invalid_field(grower, field, value, expected_code):
    response = await grower.post("/plots", json=build_plot_body(**{field: value}))

    assert get_field_errors(response) == {field: expected_code}


@parametrize_invalid_fields
async def test_patch_names_the_invalid_field(grower, plot, field, value, expected_code):
    response = await grower.patch(f"/plots/{plot['id']}", json={field: value})

    assert get_field_errors(response) == {field: expected_code}
