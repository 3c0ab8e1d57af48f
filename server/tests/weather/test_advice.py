from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import event

from cropkin.planner.weather_advice import list_next_advice
from cropkin.plots.models import Plot
from cropkin.weather.cache import serialize_hours
from cropkin.weather.models import CachedForecast
from cropkin.weather.service import build_plot_weather
from tests.weather.factories import StubWeatherClient, build_hour

NOW = datetime.fromisoformat("2026-04-20T14:30+02:00")
RAINY_HOUR = build_hour("2026-04-20T18:00+02:00", precip_mm=8)
FROSTY_HOUR = build_hour("2026-04-21T05:00+02:00", temp_c=-1)


def build_advice(hours, *, covered=False, now=NOW, age=timedelta(0)):
    plot = Plot(id=uuid4(), covered=covered)
    forecast = CachedForecast(hours_json=serialize_hours(hours), fetched_at=now - age)
    return build_plot_weather(
        plot, forecast, tender_crops=["tomato"], time_zone="Europe/Paris", now=now
    ).advice


@pytest.mark.parametrize(("last_precip_mm", "expected"), [(0.3, []), (0.4, [5])])
def test_watering_is_skipped_from_5_mm_in_the_day(last_precip_mm, expected):
    hours = [
        build_hour("2026-04-20T03:00+02:00", precip_mm=4.1),
        build_hour("2026-04-20T15:00+02:00", precip_mm=0.5),
        build_hour("2026-04-20T23:00+02:00", precip_mm=last_precip_mm),
        build_hour("2026-04-21T00:00+02:00", precip_mm=3),
    ]

    assert [advice.precip_mm for advice in build_advice(hours)] == expected


def test_rain_that_continues_past_midnight_counts_on_an_otherwise_dry_day():
    hours = [
        build_hour("2026-04-20T23:00+02:00", period_hours=6, precip_mm=12),
        build_hour("2026-04-21T05:00+02:00"),
        build_hour("2026-04-22T05:00+02:00"),
    ]

    [advice] = build_advice(hours)

    assert (str(advice.date), advice.precip_mm) == ("2026-04-21", 10)


def test_a_covered_plot_gets_frost_advice_but_no_rain_advice():
    advice = build_advice([RAINY_HOUR, FROSTY_HOUR], covered=True)

    assert [item.code for item in advice] == ["frost"]


@pytest.mark.parametrize(("temp_c", "expected_count"), [(2, 1), (2.1, 0)])
def test_frost_risk_starts_at_2_degrees(temp_c, expected_count):
    assert len(build_advice([build_hour(FROSTY_HOUR.time, temp_c=temp_c)])) == expected_count


def test_frost_on_both_sides_of_midnight_is_one_advice_for_the_evening():
    [advice] = build_advice([build_hour("2026-04-20T23:00+02:00", temp_c=1), FROSTY_HOUR])

    assert (str(advice.date), advice.min_temp_c) == ("2026-04-20", -1)


def test_after_midnight_the_frost_at_dawn_is_advice_for_today():
    [advice] = build_advice([FROSTY_HOUR], now=datetime.fromisoformat("2026-04-21T00:30+02:00"))

    assert str(advice.date) == "2026-04-21"


def test_past_frost_gives_no_advice():
    assert build_advice([build_hour("2026-04-20T05:00+02:00", temp_c=-3)]) == []


def test_an_outdated_forecast_gives_no_advice():
    assert build_advice([RAINY_HOUR, FROSTY_HOUR], age=timedelta(days=3)) == []


async def test_the_advice_list_covers_the_unarchived_plots_of_the_owner(
    grower, other_grower, services, session_factory
):
    services.weather_client = StubWeatherClient([RAINY_HOUR])
    plot = await grower.create_plot()
    await grower.create_plot(archived=True)
    await other_grower.create_plot()

    async with session_factory() as session:
        advice = await list_next_advice(session, owner=grower.user, now=NOW)

    assert [str(item.plot_id) for item in advice] == [plot["id"]]


async def test_the_advice_list_takes_three_queries(grower, services, session_factory):
    services.weather_client = StubWeatherClient([RAINY_HOUR])
    for index in range(5):
        await grower.create_plot(centroid={"lat": 40 + index, "lng": 2.35})
    queries = []

    async with session_factory() as session:
        event.listen(session.sync_session, "do_orm_execute", lambda query: queries.append(query))
        advice = await list_next_advice(session, owner=grower.user, now=NOW)

    assert (len(advice), len(queries)) == (5, 3)
