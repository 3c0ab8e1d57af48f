from datetime import UTC, datetime, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select

from cropkin.activities.models import Activity
from tests.factories import build_activity_body
from tests.responses import get_error


async def test_activity_reopens_with_every_field_as_sent(grower, plot):
    body = build_activity_body(
        plot,
        at="2026-07-14T07:40:00Z",
        variety="Cœur de bœuf",
        quantity=0.5,
        itemCount=2,
        laborMin=25,
        costs=[{"label": "Crates", "amountEur": 12.5}],
        product="Nettle tea",
        isCompost=True,
        salePricePerKgEur=3.8,
        note='First truss 🍅\n<b>"ripe"</b>, 100%; =1+1',
        photoUrls=[await grower.upload_photo()],
        lat=48.1,
        lng=-1.7,
    )

    await grower.post_json("/activities", body)

    assert body.items() <= (await grower.get_json(f"/activities/{body['id']}")).items()


async def test_create_needs_only_the_required_fields(grower, plot):
    body = build_activity_body(plot, type="sowing")
    del body["quantity"], body["unit"]

    activity = await grower.post_json("/activities", body)

    expected = {"quantity": None, "laborMin": 0, "costs": [], "photoUrls": [], "shared": False}
    assert expected.items() <= activity.items()


@pytest.mark.parametrize("activity_type", ["watering", "fertilizing", "treatment", "maintenance"])
async def test_whole_plot_activity_needs_no_crop(grower, plot, activity_type):
    activity = await grower.create_activity(plot, type=activity_type, crop=None, unit="L")

    assert activity["crop"] is None


async def test_blank_variety_and_product_are_stored_as_null(grower, plot):
    activity = await grower.create_activity(plot, variety=" ", product="")

    assert (activity["variety"], activity["product"]) == (None, None)


async def test_cost_lines_sum_without_rounding_error(grower, plot, session_factory):
    costs = [{"label": "Twine", "amountEur": 0.1}, {"label": "Labels", "amountEur": 0.2}]

    await grower.create_activity(plot, costs=costs)

    async with session_factory() as session:
        assert await session.scalar(select(Activity.cost_eur)) == Decimal("0.30")


async def test_converted_quantity_is_rounded_to_6_decimals(grower, plot):
    activity = await grower.create_activity(plot, quantity=0.45359237)

    assert activity["quantity"] == 0.453592


@pytest.mark.parametrize("time_zone", ["America/New_York", "Pacific/Kiritimati"])
async def test_current_time_is_not_future_in_any_time_zone(grower, plot, time_zone):
    now = datetime.now(ZoneInfo(time_zone))

    activity = await grower.create_activity(plot, at=now.isoformat())

    assert datetime.fromisoformat(activity["at"]) == now.astimezone(UTC)


async def test_clock_skew_under_10_minutes_is_accepted(grower, plot):
    at = datetime.now(UTC) + timedelta(minutes=9)

    response = await grower.post("/activities", json=build_activity_body(plot, at=at.isoformat()))

    assert response.status_code == 201


async def test_repeated_photo_url_is_attached_once(grower, plot):
    url = await grower.upload_photo()

    activity = await grower.create_activity(plot, photoUrls=[url, url])

    assert activity["photoUrls"] == [url]


async def test_activity_on_a_deleted_plot_is_refused(grower, plot):
    await grower.delete(f"/plots/{plot['id']}")

    response = await grower.post("/activities", json=build_activity_body(plot))

    assert get_error(response) == (404, "plot_not_found")
