from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from cropkin.weather.cache import merge_hours
from cropkin.weather.conditions import classify_symbol
from cropkin.weather.days import summarize_days
from tests.weather.factories import build_hour


def summarize_paris_days(hours, now="2026-07-14T08:00+02:00"):
    today = datetime.fromisoformat(now).astimezone(ZoneInfo("Europe/Paris")).date()
    return summarize_days(hours, time_zone="Europe/Paris", today=today)


def test_temperatures_belong_to_the_local_day():
    hours = [
        build_hour("2026-07-13T21:00Z", temp_c=5),
        build_hour("2026-07-13T22:00Z", temp_c=14),
        build_hour("2026-07-14T13:00Z", temp_c=24),
    ]

    [day] = summarize_paris_days(hours)

    assert (str(day.date), day.min_temp_c, day.max_temp_c) == ("2026-07-14", 14, 24)


def test_a_period_that_spans_midnight_is_split_between_the_days():
    hours = [
        build_hour("2026-07-14T18:00Z", period_hours=6, precip_mm=6),
        build_hour("2026-07-15T18:00Z", period_hours=6),
    ]

    assert [day.precip_mm for day in summarize_paris_days(hours)] == [4, 2]


def test_the_day_on_which_daylight_saving_ends_has_25_hours():
    start = datetime.fromisoformat("2026-10-24T20:00Z")
    hours = [build_hour(start + timedelta(hours=index), precip_mm=1) for index in range(30)]

    [day] = summarize_paris_days(hours, now="2026-10-25T08:00+01:00")

    assert day.precip_mm == 25


def test_a_partly_covered_last_day_is_omitted():
    hours = [build_hour("2026-07-14T12:00Z"), build_hour("2026-07-15T00:00Z", period_hours=6)]

    assert [str(day.date) for day in summarize_paris_days(hours)] == ["2026-07-14"]


@pytest.mark.parametrize(("precip_mm", "expected"), [(0.3, "fair_day"), (4, "rainshowers_day")])
def test_the_day_symbol_shows_rain_only_on_a_wet_day(precip_mm, expected):
    hours = [
        build_hour("2026-07-14T01:00Z", symbol="rainshowers_night", precip_mm=precip_mm),
        build_hour("2026-07-14T10:00Z", symbol="fair_day"),
    ]

    assert summarize_paris_days(hours)[0].symbol == expected


def test_a_cached_period_is_truncated_where_the_new_forecast_starts():
    hours = merge_hours(
        cached_hours=[build_hour("2026-07-14T06:00Z", period_hours=6, precip_mm=6)],
        new_hours=[build_hour("2026-07-14T08:00Z", precip_mm=1)],
    )

    assert [(hour.period_hours, hour.precip_mm) for hour in hours] == [(2, 2), (1, 1)]


def test_cached_hours_older_than_a_day_are_dropped():
    new_hours = [build_hour("2026-07-14T08:00Z")]

    hours = merge_hours(cached_hours=[build_hour("2026-07-13T05:00Z")], new_hours=new_hours)

    assert hours == new_hours


@pytest.mark.parametrize(
    ("symbol", "expected"),
    [
        ("clearsky_polartwilight", "clear"),
        ("partlycloudy_night", "partly_cloudy"),
        ("cloudy", "cloudy"),
        ("lightrain", "light_rain"),
        ("lightrainshowers_day", "showers"),
        ("heavysnowshowers_day", "snow"),
        ("lightssleetshowersandthunder_day", "thunderstorm"),
        ("sandstorm", "unknown"),
        (None, "unknown"),
    ],
)
def test_a_symbol_maps_to_its_condition(symbol, expected):
    assert classify_symbol(symbol) == expected
