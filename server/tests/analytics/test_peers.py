import asyncio
from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from cropkin.accounts.models import SkillLevel, User
from tests.analytics.factories import TOMATO_PATH, build_costs, log_watering, log_work, pick_values

HARVESTS_KG = [10, 20, 40, 70, 500]


async def get_comparison(grower, **params):
    return (await grower.get_json(TOMATO_PATH, **params))["comparison"]


async def test_four_peers_and_the_grower_are_too_few(grower, plot, create_peers):
    await grower.create_activity(plot)
    await create_peers(HARVESTS_KG[:4])

    comparison = await get_comparison(grower)

    assert pick_values(comparison, "status", "medianYieldKgPerM2") == ("too_few_peers", None)


async def test_five_peers_give_the_middle_value(grower, create_peers):
    await create_peers(HARVESTS_KG, cost_eur=20)

    comparison = await get_comparison(grower)

    assert comparison["status"] == "ok"
    assert pick_values(comparison, "medianYieldKgPerM2", "medianCostPerKgEur") == (0.4, 0.5)


async def test_six_peers_give_the_mean_of_the_two_middle_values(grower, create_peers):
    await create_peers([*HARVESTS_KG, 5])

    assert (await get_comparison(grower))["medianYieldKgPerM2"] == 0.3


async def test_a_metric_holds_the_difference_from_the_median(grower, plot, create_peers):
    await grower.create_activity(plot, quantity=50)
    await create_peers(HARVESTS_KG)

    assert (await get_comparison(grower))["metrics"][0] == {
        "metric": "yieldKgPerM2",
        "status": "ok",
        "value": 0.5,
        "median": 0.4,
        "differencePercent": 25,
    }


@pytest.mark.parametrize(("watering_peer_count", "expected_median"), [(4, None), (5, 3)])
async def test_each_metric_needs_five_peers_who_logged_it(
    grower, create_peers, watering_peer_count, expected_median
):
    for peer, plot in (await create_peers(HARVESTS_KG))[:watering_peer_count]:
        await log_watering(peer, plot, 300, crop=None)

    assert (await get_comparison(grower))["medianWaterLPerM2"] == expected_median


@pytest.mark.parametrize(
    "options",
    [
        {"region_code": "FR-IDF"},
        {"skill_level": SkillLevel.PRO},
        {"peer_comparison_opt_in": False},
        {"crop": "carrot"},
    ],
)
async def test_a_user_who_differs_is_not_a_peer(grower, create_peers, options):
    await create_peers(HARVESTS_KG[:4])
    await create_peers([30], **options)

    assert (await get_comparison(grower))["status"] == "too_few_peers"


async def test_a_user_without_a_harvest_is_not_a_peer(grower, other_grower, create_peers):
    await create_peers(HARVESTS_KG[:4], cost_eur=20)
    await log_work(other_grower, await other_grower.create_plot(), costs=build_costs(5))

    assert (await get_comparison(grower))["status"] == "too_few_peers"


async def test_harvests_outside_the_period_make_no_peers(grower, create_peers):
    await create_peers(HARVESTS_KG)
    await get_comparison(grower, season=2026)

    assert (await get_comparison(grower, season=2025))["status"] == "too_few_peers"


async def test_an_approximate_area_counts_for_cost_but_not_for_yield(grower, create_peers):
    (peer, plot), *_ = await create_peers(HARVESTS_KG, cost_eur=20)
    await peer.create_activity(plot, crop="carrot")

    comparison = await get_comparison(grower)

    assert pick_values(comparison, "medianYieldKgPerM2", "medianCostPerKgEur") == (None, 0.5)


async def test_a_grower_who_opted_out_gets_no_median(create_grower, create_peers):
    await create_peers(HARVESTS_KG)

    comparison = await get_comparison(await create_grower(peer_comparison_opt_in=False))

    assert pick_values(comparison, "status", "medianYieldKgPerM2") == ("opted_out", None)


async def test_spellings_of_a_custom_crop_share_their_peers(grower, plot, create_peers):
    await grower.create_activity(plot, crop="Yuzu")
    await create_peers(HARVESTS_KG, crop="YUZÚ")

    analytics = await grower.get_json("/analytics/crops/Yuzu")

    assert analytics["comparison"]["medianYieldKgPerM2"] == 0.4


async def test_a_peers_new_harvest_changes_the_next_median(grower, create_peers):
    (peer, plot), *_ = await create_peers(HARVESTS_KG)
    await get_comparison(grower)

    await peer.create_activity(plot, quantity=50)

    assert (await get_comparison(grower))["medianYieldKgPerM2"] == 0.6


async def test_a_peer_who_deletes_their_only_harvest_leaves_the_next_median(grower, create_peers):
    (peer, _), *_ = await create_peers(HARVESTS_KG)
    [activity] = (await peer.get_json("/activities"))["items"]
    await get_comparison(grower)

    await peer.delete(f"/activities/{activity['id']}")

    assert (await get_comparison(grower))["status"] == "too_few_peers"


async def test_a_peers_new_plot_area_changes_the_next_median(grower, create_peers):
    (peer, plot), *_ = await create_peers(HARVESTS_KG)
    await get_comparison(grower)

    await peer.patch_json(f"/plots/{plot['id']}", {"areaM2": 20})

    assert (await get_comparison(grower))["medianYieldKgPerM2"] == 0.5


@pytest.mark.parametrize(
    "columns",
    [
        {"region_code": "FR-IDF"},
        {"skill_level": SkillLevel.PRO},
        {"peer_comparison_opt_in": False},
        {"deletion_requested_at": datetime(2026, 8, 1, tzinfo=UTC)},
    ],
)
async def test_a_peer_who_leaves_the_group_leaves_the_next_median(
    grower, create_peers, session_factory, columns
):
    (peer, _), *_ = await create_peers(HARVESTS_KG)
    await get_comparison(grower)

    async with session_factory.begin() as session:
        await session.execute(update(User).where(User.id == peer.user.id).values(**columns))

    assert (await get_comparison(grower))["status"] == "too_few_peers"


async def test_a_peer_who_opts_back_in_returns_to_the_next_median(grower, create_peers):
    (peer, _), *_ = await create_peers(HARVESTS_KG)
    await get_comparison(grower)
    await peer.patch_json("/me", {"peerComparisonOptIn": False})
    await get_comparison(grower)

    await peer.patch_json("/me", {"peerComparisonOptIn": True})

    assert (await get_comparison(grower))["medianYieldKgPerM2"] == 0.4


async def test_the_growers_own_snapshot_is_not_a_peer(grower, plot, create_peers):
    await grower.create_activity(plot)
    (peer, _), *_ = await create_peers(HARVESTS_KG[:4])

    await get_comparison(peer)

    assert (await get_comparison(grower))["status"] == "too_few_peers"


async def test_concurrent_first_requests_get_the_same_median(grower, other_grower, create_peers):
    await create_peers(HARVESTS_KG)

    comparisons = await asyncio.gather(*map(get_comparison, [grower, other_grower] * 2))

    assert [comparison["medianYieldKgPerM2"] for comparison in comparisons] == [0.4] * 4


@pytest.mark.parametrize("path", ["/analytics", TOMATO_PATH])
async def test_a_response_holds_nothing_of_a_peer_but_medians(grower, plot, create_peers, path):
    await grower.create_activity(plot, quantity=10, costs=build_costs(90))
    peers = await create_peers([10, 20, 40, 70, 987_654.321], cost_eur=20)

    response = await grower.get(path)

    peer_ids = [str(value) for peer, plot in peers for value in [peer.user.id, plot["id"]]]
    private_values = [*peer_ids, "Peer garden", "Peer plot", "Peer label", "987654.321", "9876.54"]
    assert response.json()["recommendations"][0]["medianCostPerKgEur"] == 0.5
    assert [value for value in private_values if value in response.text] == []


async def test_another_users_activities_change_no_figure(grower, other_grower, plot):
    await log_work(grower, plot)
    expected = await grower.get_json("/analytics")

    await other_grower.create_activity(
        await other_grower.create_plot(), variety="Roma", laborMin=5, costs=build_costs(9)
    )

    assert await grower.get_json("/analytics") == expected


async def test_another_users_sale_price_is_never_the_latest_price(grower, other_grower, plot):
    await grower.create_activity(plot, quantity=10)
    await other_grower.create_activity(await other_grower.create_plot(), salePricePerKgEur=9)

    assert (await grower.get_json("/analytics"))["totals"]["revenueEur"] == 25.9
