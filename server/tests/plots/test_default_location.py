import pytest

from tests.factories import build_plot_body
from tests.responses import get_field_errors

SQUARE = [{"lat": lat, "lng": lng} for lat, lng in [(48, -2), (48, -1.8), (48.2, -1.8), (48.2, -2)]]


async def post_without_centroid(grower, **fields):
    body = build_plot_body(**fields)
    del body["centroid"]
    return await grower.post("/plots", json=body)


@pytest.mark.parametrize(
    ("columns", "expected"),
    [
        ({"home_lat": 48.3, "home_lng": -1.6}, {"lat": 48.3, "lng": -1.6}),
        ({}, {"lat": 48.198, "lng": -2.851}),
    ],
)
async def test_location_defaults_to_the_home_else_the_region(create_grower, columns, expected):
    plot = (await post_without_centroid(await create_grower(**columns))).json()

    assert (plot["centroid"], plot["isLocationDefaulted"]) == (expected, True)


async def test_polygon_gives_the_centroid(grower):
    plot = (await post_without_centroid(grower, polygon=SQUARE)).json()

    assert plot["centroid"] == pytest.approx({"lat": 48.1, "lng": -1.9})


async def test_user_without_a_region_must_send_a_location(create_grower):
    response = await post_without_centroid(await create_grower(region_code=None))

    assert get_field_errors(response) == {"centroid": "region_required"}
