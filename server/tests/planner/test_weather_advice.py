from datetime import UTC, datetime, timedelta

import pytest

from tests.weather.factories import StubWeatherClient, build_hour


@pytest.fixture(autouse=True)
def frost_client(services):
    hours = [build_hour(datetime.now(UTC) + timedelta(hours=6), temp_c=-1)]
    services.weather_client = StubWeatherClient(hours)
    return services.weather_client


async def get_crops_by_plot_id(grower):
    items = await grower.list_items("/weather/advice")
    return {advice["plotId"]: advice["crops"] for item in items for advice in item["advice"]}


async def test_frost_advice_covers_each_plot_with_a_tender_crop(grower):
    await grower.create_plot(crops=["leek"])
    plot = await grower.create_plot(crops=["tomato"])

    assert await get_crops_by_plot_id(grower) == {plot["id"]: ["tomato"]}


async def test_frost_advice_lists_only_tender_crops(grower):
    plot = await grower.create_plot(crops=["leek", "tomato", "lettuce", "Oca", "basil"])

    assert await get_crops_by_plot_id(grower) == {plot["id"]: ["tomato", "basil"]}


async def test_the_plots_of_another_grower_are_omitted(grower, other_grower):
    await other_grower.create_plot(crops=["tomato"])

    assert await get_crops_by_plot_id(grower) == {}


async def test_a_missing_forecast_is_fetched(grower, services, frost_client):
    services.weather_client = None
    plot = await grower.create_plot(crops=["tomato"])
    services.weather_client = frost_client

    assert await get_crops_by_plot_id(grower) == {plot["id"]: ["tomato"]}


@pytest.mark.parametrize(
    ("activity_type", "age_days", "expected"),
    [
        ("sowing", 119, ["courgette"]),
        ("sowing", 121, None),
        ("harvest", 29, ["courgette"]),
        ("harvest", 31, None),
    ],
)
async def test_a_recently_logged_crop_gets_frost_advice(grower, activity_type, age_days, expected):
    plot = await grower.create_plot(crops=[])
    at = (datetime.now(UTC) - timedelta(days=age_days)).isoformat()
    await grower.create_activity(plot, type=activity_type, crop="courgette", unit="g", at=at)

    assert (await get_crops_by_plot_id(grower)).get(plot["id"]) == expected


async def test_the_plot_forecast_names_each_listed_or_logged_crop_once(grower):
    plot = await grower.create_plot(crops=["tomato"])
    for crop in ["tomato", "courgette"]:
        await grower.create_activity(plot, crop=crop, at=datetime.now(UTC).isoformat())

    [advice] = (await grower.get_json(f"/plots/{plot['id']}/weather"))["advice"]

    assert advice["crops"] == ["tomato", "courgette"]
