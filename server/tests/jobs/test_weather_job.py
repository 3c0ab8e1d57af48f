from datetime import UTC, datetime, timedelta

import pytest

from cropkin.jobs.weather import refresh_weather
from tests.notifications.factories import list_inbox_contents
from tests.weather.factories import StubWeatherClient, build_hour

AFTERNOON = datetime.fromisoformat("2026-04-20T14:17+02:00")
FROST_HOURS = [
    build_hour("2026-04-20T23:00+02:00", temp_c=1),
    build_hour("2026-04-21T05:00+02:00", temp_c=-2),
    build_hour("2026-04-22T05:00+02:00", temp_c=-4),
]


@pytest.fixture
def run_weather_job(run_job, services):
    """Returns the cells that the job requested."""

    async def run_job_with_frost(at=None):
        services.weather_client = StubWeatherClient(FROST_HOURS)
        await run_job(refresh_weather, at)
        return services.weather_client.requested_cells

    return run_job_with_frost


async def test_each_cell_is_fetched_once(grower, other_grower, run_weather_job):
    await grower.create_plot(centroid={"lat": 48.101, "lng": -1.7})
    await other_grower.create_plot(centroid={"lat": 48.102, "lng": -1.7})
    await other_grower.create_plot(centroid={"lat": 43.3, "lng": 5.37})

    assert sorted(await run_weather_job()) == [(43.3, 5.37), (48.1, -1.7)]


async def test_an_archived_plot_is_not_fetched(grower, run_weather_job):
    await grower.create_plot(archived=True)

    assert await run_weather_job() == []


@pytest.mark.parametrize(("idle_days", "expected_count"), [(29, 1), (31, 0)])
async def test_a_plot_is_fetched_for_30_days_after_the_last_use(
    plot, run_weather_job, idle_days, expected_count
):
    cells = await run_weather_job(datetime.now(UTC) + timedelta(days=idle_days))

    assert len(cells) == expected_count


async def test_one_frost_warning_covers_all_plots(grower, run_weather_job):
    plots = [await grower.create_plot(crops=[crop]) for crop in ["tomato", "basil", "leek"]]

    await run_weather_job(AFTERNOON)

    assert await list_inbox_contents(grower) == [
        {
            "kind": "frost_warning",
            "date": "2026-04-20",
            "minTempC": -2,
            "plotIds": [plots[0]["id"], plots[1]["id"]],
            "crops": ["basil", "tomato"],
        }
    ]


async def test_a_frost_warning_is_sent_once_per_night(grower, plot, run_weather_job):
    for elapsed_hours in [0, 1, 11, 24]:
        await run_weather_job(AFTERNOON + timedelta(hours=elapsed_hours))

    dates = [content["date"] for content in await list_inbox_contents(grower)]
    assert dates == ["2026-04-21", "2026-04-20"]


@pytest.mark.parametrize("time", ["2026-04-19T14:17+02:00", "2026-04-20T02:17+02:00"])
async def test_no_frost_warning_precedes_the_afternoon(grower, plot, run_weather_job, time):
    await run_weather_job(datetime.fromisoformat(time))

    assert await list_inbox_contents(grower) == []


async def test_a_failure_for_one_grower_does_not_stop_the_other_warnings(
    grower, plot, create_grower, run_weather_job
):
    await (await create_grower(time_zone="Removed/Zone")).create_plot()

    await run_weather_job(AFTERNOON)

    assert len(await list_inbox_contents(grower)) == 1
