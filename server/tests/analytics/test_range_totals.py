from datetime import date

import pytest

from cropkin.analytics.range_totals import fetch_range_totals
from tests.analytics.factories import log_watering, log_work, set_baseline


@pytest.fixture
def get_range_totals(grower, session_factory):
    async def get_totals_from_10_to_20_july():
        async with session_factory() as session:
            return await fetch_range_totals(
                session, owner=grower.user, from_date=date(2026, 7, 10), to_date=date(2026, 7, 20)
            )

    return get_totals_from_10_to_20_july


async def test_the_range_includes_both_local_dates(grower, plot, get_range_totals):
    await grower.create_activity(plot, quantity=1, at="2026-07-09T23:59:00+02:00")
    await grower.create_activity(plot, quantity=2, at="2026-07-10T00:00:00+02:00")
    await grower.create_activity(plot, quantity=4, at="2026-07-20T23:59:00+02:00")
    await grower.create_activity(plot, quantity=8, at="2026-07-21T00:00:00+02:00")

    # (2 + 4) × 0.75
    assert (await get_range_totals()).co2_saved_kg == 4.5


async def test_water_saved_ignores_the_growers_own_baseline(grower, plot, get_range_totals):
    await set_baseline(grower, "tomato", water=9000)
    await log_watering(grower, plot, 100)

    assert (await get_range_totals()).water_saved_l == 1400


async def test_co2_saved_subtracts_the_inputs_of_the_range(grower, plot, get_range_totals):
    await grower.create_activity(plot, quantity=40)
    await log_work(grower, plot, type="fertilizing", crop=None, quantity=2, unit="kg")

    assert (await get_range_totals()).co2_saved_kg == 21


async def test_a_range_without_activities_claims_no_saving(get_range_totals):
    assert await get_range_totals() == (None, None, 0)
