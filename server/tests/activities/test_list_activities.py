import pytest

from tests.responses import get_field_errors, get_ids


async def list_activity_ids(grower, filters=None):
    return get_ids(await grower.list_items("/activities", **filters or {}))


async def test_activities_are_listed_newest_first(grower, plot):
    june, july, may = [
        await grower.create_activity(plot, at=f"2026-{month}-01T10:00:00Z")
        for month in ["06", "07", "05"]
    ]

    assert await list_activity_ids(grower) == get_ids([july, june, may])


async def test_type_filter_omits_other_types(grower, plot):
    await grower.create_activity(plot)
    watering = await grower.create_activity(plot, type="watering", unit="L")

    assert await list_activity_ids(grower, {"type": "watering"}) == [watering["id"]]


async def test_plot_filter_omits_other_plots(grower, plot):
    await grower.create_activity(await grower.create_plot())
    activity = await grower.create_activity(plot)

    assert await list_activity_ids(grower, {"plotId": plot["id"]}) == [activity["id"]]


@pytest.mark.parametrize(
    "spellings", [["Mâche", "mache "], ["Yacón", "yacon"]], ids=["catalog", "custom"]
)
async def test_crop_filter_matches_every_spelling(grower, plot, spellings):
    for name in [*spellings, "tomato"]:
        await grower.create_activity(plot, crop=name, quantity=1)

    page = await grower.get_json("/activities", crop=spellings[0].upper())

    assert sum(item["quantity"] for item in page["items"]) == 2


async def test_unknown_crop_matches_nothing(grower, plot):
    await grower.create_activity(plot, type="maintenance", crop=None)

    assert await list_activity_ids(grower, {"crop": "Yacón"}) == []


@pytest.mark.parametrize(
    ("at", "expected_count"),
    [
        ("2026-05-31T23:59:59+02:00", 0),
        ("2026-06-01T00:00:00+02:00", 1),
        ("2026-06-30T18:00:00+02:00", 1),
        ("2026-07-01T00:00:00+02:00", 0),
    ],
)
async def test_date_range_includes_both_end_dates(grower, plot, at, expected_count):
    await grower.create_activity(plot, at=at)

    activity_ids = await list_activity_ids(grower, {"from": "2026-06-01", "to": "2026-06-30"})

    assert len(activity_ids) == expected_count


@pytest.mark.parametrize(
    ("time_zone", "day", "time"),
    [
        ("America/New_York", "2026-06-10", "21:00:00-04:00"),
        ("Europe/Paris", "2025-10-26", "23:30:00+01:00"),
    ],
    ids=["next day in UTC", "25-hour day"],
)
async def test_evening_activity_belongs_to_the_local_day(create_grower, time_zone, day, time):
    grower = await create_grower(time_zone=time_zone)
    activity = await grower.create_activity(await grower.create_plot(), at=f"{day}T{time}")

    assert await list_activity_ids(grower, {"from": day, "to": day}) == [activity["id"]]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("type", "pruning"),
        ("plotId", "1"),
        ("crop", "a\x00"),
        ("from", "0001-01-01"),
        ("from", "2026-02-30"),
        ("to", "9999-12-31"),
    ],
)
async def test_invalid_filter_is_named_in_the_error(grower, name, value):
    response = await grower.get("/activities", params={name: value})

    assert [field.removesuffix(".0") for field in get_field_errors(response)] == [name]
