import pytest

from tests.analytics.factories import TOMATO_PATH, get_recommendations, pick_values
from tests.weather.factories import StubWeatherClient, build_hour

RAINY_HOUR = build_hour("2026-08-15T18:00+02:00", precip_mm=8)
FROSTY_HOUR = build_hour("2026-08-16T05:00+02:00", temp_c=-1)


@pytest.fixture
def create_forecast_plot(grower, services):
    """Creates a plot with a tomato harvest. Plots at different lat get their own forecasts."""

    async def create_plot_with_forecast(*hours, lat=48, **fields):
        services.weather_client = StubWeatherClient(list(hours))
        plot = await grower.create_plot(centroid={"lat": lat, "lng": -2}, **fields)
        await grower.create_activity(plot)
        return plot

    return create_plot_with_forecast


@pytest.mark.parametrize("path", ["/analytics", TOMATO_PATH])
async def test_forecast_rain_is_recommended_with_its_figures(grower, create_forecast_plot, path):
    plot = await create_forecast_plot(RAINY_HOUR, name="Beds")

    assert await get_recommendations(grower, path) == [
        {
            "code": "rain_forecast",
            "date": "2026-08-15",
            "plotId": plot["id"],
            "plotNames": ["Beds"],
            "precipMm": 8,
        }
    ]


@pytest.mark.parametrize(
    ("path", "expected_crops"), [("/analytics", ["tomato", "basil"]), (TOMATO_PATH, ["tomato"])]
)
async def test_forecast_frost_names_the_tender_crops(
    grower, create_forecast_plot, path, expected_crops
):
    await create_forecast_plot(FROSTY_HOUR, crops=["tomato", "leek", "basil"])

    [item] = await get_recommendations(grower, path)

    assert pick_values(item, "code", "minTempC", "crops") == ("frost_forecast", -1, expected_crops)


async def test_plots_with_frost_on_one_date_share_a_recommendation(grower, create_forecast_plot):
    await create_forecast_plot(FROSTY_HOUR, name="Beds", crops=["tomato"])
    colder_hour = build_hour(FROSTY_HOUR.time, temp_c=-4)
    hill = await create_forecast_plot(colder_hour, lat=49, name="Hill", crops=["basil"])

    [item] = await get_recommendations(grower)

    assert pick_values(item, "plotId", "plotNames", "minTempC") == (
        hill["id"],
        ["Beds", "Hill"],
        -4,
    )


async def test_only_the_first_rainy_day_of_a_plot_is_recommended(grower, create_forecast_plot):
    await create_forecast_plot(RAINY_HOUR, build_hour("2026-08-16T18:00+02:00", precip_mm=20))

    assert [item["date"] for item in await get_recommendations(grower)] == ["2026-08-15"]


async def test_a_crop_that_is_not_on_the_plot_gets_no_forecast(grower, create_forecast_plot):
    await create_forecast_plot(RAINY_HOUR, FROSTY_HOUR, crops=["tomato"])

    assert await get_recommendations(grower, "/analytics/crops/basil") == []


async def test_a_listed_crop_without_activities_gets_the_frost_forecast(
    grower, create_forecast_plot
):
    await create_forecast_plot(FROSTY_HOUR, crops=["basil"])

    [item] = await get_recommendations(grower, "/analytics/crops/basil")

    assert item["code"] == "frost_forecast"


async def test_the_plot_filter_excludes_the_forecast_of_other_plots(grower, create_forecast_plot):
    await create_forecast_plot(RAINY_HOUR, name="Beds")
    hill = await create_forecast_plot(RAINY_HOUR, lat=49, name="Hill")

    [item] = await get_recommendations(grower, plotId=hill["id"])

    assert item["plotNames"] == ["Hill"]


async def test_a_past_season_gets_no_forecast(grower, create_forecast_plot):
    await create_forecast_plot(RAINY_HOUR)

    assert await get_recommendations(grower, season=2025) == []
