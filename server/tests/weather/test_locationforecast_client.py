import json
from datetime import UTC, datetime, timedelta

import pytest

from cropkin.weather.client import GridCell, WeatherSourceError
from cropkin.weather.locationforecast_client import LocationforecastClient
from tests.weather.factories import build_compact_body, build_period, build_step

CELL = GridCell(48.1, -1.68)
HTTP_DATE = "Tue, 14 Jul 2026 10:30:00 GMT"


async def fetch_forecast(weather_client, last_modified=None):
    return await weather_client.fetch_forecast(CELL, last_modified=last_modified)


async def test_the_request_has_coordinates_with_2_decimals(source, weather_client):
    source.queue_forecast()

    await fetch_forecast(weather_client)

    assert source.requests[0].path == "/compact?lat=48.10&lon=-1.68"


async def test_the_user_agent_names_the_app_and_the_contact(source, weather_client):
    source.queue_forecast()

    await fetch_forecast(weather_client)

    product, contact = source.requests[0].headers["User-Agent"].split()
    assert (product.split("/")[0], contact) == ("Cropkin", "(ops@example.com)")


async def test_200_gives_the_shortest_period_of_each_step(source, weather_client):
    source.queue_forecast(
        build_step(
            "2026-07-14T11:00:00Z",
            next_1_hours=build_period("lightrain", 0.4),
            next_6_hours=build_period("rain", 3),
        ),
        build_step("2026-07-14T12:00:00Z", next_6_hours=build_period("heavyrain", 9)),
        build_step("2026-07-14T18:00:00Z"),
    )

    update = await fetch_forecast(weather_client)

    assert [(hour.period_hours, hour.precip_mm, hour.symbol) for hour in update.hours] == [
        (1, 0.4, "lightrain"),
        (6, 9, "heavyrain"),
        (0, 0, None),
    ]


async def test_200_gives_the_expires_time(source, weather_client):
    source.queue_forecast(headers={"Expires": HTTP_DATE})

    update = await fetch_forecast(weather_client)

    assert update.expires_at == datetime(2026, 7, 14, 10, 30, tzinfo=UTC)


@pytest.mark.parametrize("headers", [{}, {"Expires": "soon"}])
async def test_a_forecast_without_a_valid_expires_is_still_cached(source, weather_client, headers):
    source.queue_forecast(headers=headers)

    update = await fetch_forecast(weather_client)

    assert update.expires_at > datetime.now(UTC) + timedelta(minutes=20)


async def test_203_gives_the_forecast_and_logs_the_deprecation(source, weather_client, caplog):
    source.queue_forecast(build_step(temp_c=18), status=203)

    update = await fetch_forecast(weather_client)

    assert update.hours[0].temp_c == 18
    assert "deprecated" in caplog.text


async def test_304_gives_no_hours_and_keeps_last_modified(source, weather_client):
    source.queue_response(304)

    update = await fetch_forecast(weather_client, last_modified=HTTP_DATE)

    assert (update.hours, update.last_modified) == (None, HTTP_DATE)


async def test_a_redirect_is_followed(source, weather_client):
    source.queue_response(301, headers={"Location": "/moved"})
    source.queue_forecast(build_step(temp_c=18))

    update = await fetch_forecast(weather_client)

    assert update.hours[0].temp_c == 18


@pytest.mark.parametrize("status", [403, 429, 500])
async def test_an_error_names_the_status(source, weather_client, status):
    source.queue_response(status)

    with pytest.raises(WeatherSourceError, match=f"status {status}"):
        await fetch_forecast(weather_client)


@pytest.mark.parametrize("headers", [{}, {"Retry-After": "600"}])
async def test_429_pauses_requests_for_every_cell(source, weather_client, headers):
    source.queue_response(429, headers=headers)
    with pytest.raises(WeatherSourceError):
        await fetch_forecast(weather_client)

    with pytest.raises(WeatherSourceError, match="paused"):
        await weather_client.fetch_forecast(GridCell(43.3, 5.37), last_modified=None)

    assert len(source.requests) == 1


async def test_an_error_does_not_quote_the_response(source, weather_client):
    source.queue_response(200, headers={"invalid header lat=48.12": ""})

    with pytest.raises(WeatherSourceError, match=r"RemoteProtocolError\(\)$"):
        await fetch_forecast(weather_client)


async def test_a_source_that_does_not_respond_times_out(source):
    source.queue_forecast()
    source.response_allowed.clear()
    client = LocationforecastClient(url=source.url, contact="ops@example.com", timeout_seconds=0.3)

    with pytest.raises(WeatherSourceError, match="TimeoutError"):
        await fetch_forecast(client)


@pytest.mark.parametrize(
    "body",
    [
        "<html>Maintenance</html>",
        "{}",
        json.dumps(build_compact_body()),
        json.dumps(build_compact_body(build_step(temp_c=None))),
        json.dumps(build_compact_body(build_step(temp_c=float("nan")))),
    ],
    ids=["html", "no_timeseries", "no_steps", "no_temperature", "nan"],
)
async def test_a_malformed_body_is_an_error(source, weather_client, body):
    source.queue_response(200, content=body.encode())

    with pytest.raises(WeatherSourceError, match="not a compact forecast"):
        await fetch_forecast(weather_client)
