import asyncio
from datetime import timedelta

import pytest
from httpx import ASGITransport

from cropkin.weather import locationforecast_client
from cropkin.weather.cache import claim_fetch, get_grid_cell
from dev.fake_weather_client import FakeWeatherClient
from tests.factories import Grower
from tests.weather.factories import build_period, build_step

LAST_MODIFIED = "Tue, 14 Jul 2026 10:00:00 GMT"
EXPIRED_HEADERS = {"Expires": "Tue, 14 Jul 2026 10:30:00 GMT", "Last-Modified": LAST_MODIFIED}
TIMEOUT_SECONDS = 4


@pytest.fixture(autouse=True)
def configure_source(services, weather_client):
    services.weather_client = weather_client


async def get_weather(grower, plot):
    return await grower.get_json(f"/plots/{plot['id']}/weather")


async def wait_for_request(source):
    assert await asyncio.to_thread(source.request_received.wait, TIMEOUT_SECONDS)


@pytest.fixture
async def uncached_plot(grower, services, weather_client):
    services.weather_client = None
    plot = await grower.create_plot()
    services.weather_client = weather_client
    return plot


async def test_creating_a_plot_fetches_its_rounded_position(grower, source):
    source.queue_forecast()

    await grower.create_plot(centroid={"lat": 48.117266, "lng": -1.677793})

    assert [request.path for request in source.requests] == ["/compact?lat=48.12&lon=-1.68"]


async def test_moving_a_plot_fetches_its_new_position(grower, source, uncached_plot):
    source.queue_forecast()

    await grower.patch_json(f"/plots/{uncached_plot['id']}", {"centroid": {"lat": 43, "lng": 5}})

    assert [request.path for request in source.requests] == ["/compact?lat=43.00&lon=5.00"]


async def test_creating_a_plot_responds_before_the_source_does(app, grower, source):
    sent_message_types = []

    async def record_messages(scope, receive, send):
        async def record_message(message):
            sent_message_types.append(message["type"])
            await send(message)

        await app(scope, receive, record_message)

    source.queue_forecast()
    source.response_allowed.clear()
    transport = ASGITransport(record_messages)
    client = Grower(grower.user, grower.token, transport=transport, base_url=grower.base_url)

    async with client, asyncio.TaskGroup() as task_group:
        task_group.create_task(client.create_plot())
        await wait_for_request(source)
        has_responded = "http.response.body" in sent_message_types
        source.response_allowed.set()

    assert has_responded


@pytest.mark.parametrize("trigger", ["create_plot", "get_weather"])
async def test_a_fetch_holds_no_database_connection(
    grower, source, uncached_plot, session_factory, trigger
):
    source.queue_forecast()
    source.response_allowed.clear()
    request = (
        grower.create_plot() if trigger == "create_plot" else get_weather(grower, uncached_plot)
    )

    async with asyncio.TaskGroup() as task_group:
        task_group.create_task(request)
        await wait_for_request(source)
        connection_count = session_factory.kw["bind"].pool.checkedout()
        source.response_allowed.set()

    assert connection_count == 0


async def test_concurrent_requests_wait_for_one_fetch(grower, source, uncached_plot):
    source.queue_forecast()

    results = await asyncio.gather(*(get_weather(grower, uncached_plot) for _ in range(3)))

    assert [weather["status"] for weather in results] == ["ok"] * 3
    assert len(source.requests) == 1


async def test_plots_in_one_cell_share_a_fetch(grower, other_grower, source):
    source.queue_forecast(build_step(temp_c=18))
    await grower.create_plot(centroid={"lat": 48.101, "lng": -1.701})

    nearby_plot = await other_grower.create_plot(centroid={"lat": 48.104, "lng": -1.699})

    assert (await get_weather(other_grower, nearby_plot))["hours"][0]["tempC"] == 18
    assert len(source.requests) == 1


async def test_an_expired_forecast_is_requested_with_if_modified_since(grower, source):
    source.queue_forecast(headers=EXPIRED_HEADERS)
    plot = await grower.create_plot()
    source.queue_response(304)

    await get_weather(grower, plot)

    assert source.requests[1].headers["If-Modified-Since"] == LAST_MODIFIED


async def test_304_renews_the_cached_forecast(grower, source, uncached_plot):
    source.queue_forecast(headers=EXPIRED_HEADERS)
    cached_weather = await get_weather(grower, uncached_plot)
    source.queue_response(304)

    weather = await get_weather(grower, uncached_plot)

    assert weather["hours"] == cached_weather["hours"]
    assert weather["fetchedAt"] > cached_weather["fetchedAt"]


@pytest.mark.parametrize("status", [200, 403, 429, 500])
async def test_a_failing_source_leaves_the_cache(grower, source, uncached_plot, status):
    source.queue_forecast(headers=EXPIRED_HEADERS)
    cached_weather = await get_weather(grower, uncached_plot)
    source.queue_response(status, content=b"<html>Error</html>")

    weather = await get_weather(grower, uncached_plot)

    assert len(source.requests) == 2
    assert weather == cached_weather


async def test_a_refresh_keeps_the_earlier_hours_of_the_day(grower, source):
    source.queue_forecast(
        build_step("2026-07-14T06:00:00Z", next_1_hours=build_period("rain", 4)),
        build_step("2026-07-14T07:00:00Z", next_1_hours=build_period("rain", 3)),
        headers=EXPIRED_HEADERS,
    )
    plot = await grower.create_plot()
    source.queue_forecast(build_step("2026-07-14T07:00:00Z", next_1_hours=build_period("rain", 2)))

    weather = await get_weather(grower, plot)

    assert [hour["precipMm"] for hour in weather["hours"]] == [4, 2]


async def test_a_failed_first_fetch_is_unavailable_and_not_repeated_at_once(grower, source):
    source.queue_response(500)
    plot = await grower.create_plot()

    weather = await get_weather(grower, plot)

    assert (weather["status"], len(source.requests)) == ("unavailable", 1)


async def test_a_first_fetch_in_another_process_is_pending(grower, uncached_plot, session_factory):
    async with session_factory.begin() as session:
        await claim_fetch(session, cell=get_grid_cell(uncached_plot["centroid"]))

    weather = await get_weather(grower, uncached_plot)

    assert weather["status"] == "pending"


async def test_without_a_source_the_status_says_so(grower, services, uncached_plot):
    services.weather_client = None

    weather = await get_weather(grower, uncached_plot)

    assert (weather["status"], weather["fetchedAt"], weather["hours"]) == ("no_source", None, [])


async def test_the_weather_of_another_user_is_not_found(other_grower, uncached_plot):
    response = await other_grower.get(f"/plots/{uncached_plot['id']}/weather")

    assert response.status_code == 404


async def test_the_response_advises_on_each_rainy_day(grower, services):
    services.weather_client = FakeWeatherClient()
    plot = await grower.create_plot(crops=["leek"])

    weather = await get_weather(grower, plot)

    rainy_dates = [day["date"] for day in weather["days"] if day["precipMm"] >= 5]
    assert len(rainy_dates) >= 3
    assert [advice["date"] for advice in weather["advice"]] == rainy_dates


async def test_the_advice_list_fetches_its_missing_forecasts_concurrently(grower, services):
    services.weather_client = None
    for lat in [47, 48]:
        await grower.create_plot(centroid={"lat": lat, "lng": -2})
    barrier = asyncio.Barrier(2)

    class BarrierWeatherClient(FakeWeatherClient):
        async def fetch_forecast(self, cell, *, last_modified):
            await asyncio.wait_for(barrier.wait(), TIMEOUT_SECONDS)
            return await super().fetch_forecast(cell, last_modified=last_modified)

    services.weather_client = BarrierWeatherClient()

    assert len(await grower.list_items("/weather/advice")) == 2


async def test_the_advice_list_of_many_cells_stays_within_the_throttle(
    grower, services, weather_client, monkeypatch
):
    services.weather_client = None
    plots = [await grower.create_plot(centroid={"lat": lat, "lng": -2}) for lat in range(30, 42)]
    monkeypatch.setattr(locationforecast_client, "MAX_THROTTLE_DELAY", timedelta(seconds=1.2))

    class ThrottledWeatherClient(FakeWeatherClient):
        async def fetch_forecast(self, cell, *, last_modified):
            await weather_client.throttle_request()
            return await super().fetch_forecast(cell, last_modified=last_modified)

    services.weather_client = ThrottledWeatherClient()

    await grower.list_items("/weather/advice")

    assert {(await get_weather(grower, plot))["status"] for plot in plots} == {"ok"}
