from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from cropkin.gamification.leaderboard_options import fetch_leaderboard_options
from cropkin.jobs.gamification import recompute_leaderboards
from tests.community.map_factories import mark_account_deleted
from tests.responses import get_field_errors

RUN_AT = datetime(2026, 7, 20, 2, 10, tzinfo=UTC)


@pytest.fixture
async def growers(create_grower, run_job):
    """Four growers with 16, 14, 14 and 12 points."""
    growers = []
    for activity_count in [3, 2, 2, 1]:
        grower = await create_grower(crop_types=["leek", "Yacon"])
        plot = await grower.create_plot()
        for _ in range(activity_count):
            await grower.create_activity(plot)
        growers.append(grower)
    await run_job(recompute_leaderboards, RUN_AT)
    return growers


async def get_board(grower, **params):
    return await grower.get_json("/leaderboards", boardKey="region:FR-BRE:2026-07", **params)


async def set_opt_out(grower, is_opted_out):
    await grower.send_command("PUT", "/leaderboards/preferences", {"isOptedOut": is_opted_out})


def get_ranks(board):
    return [item["rank"] for item in board["items"]]


async def test_ties_share_a_rank(growers):
    assert get_ranks(await get_board(growers[0])) == [1, 2, 2, 4]


async def test_tied_growers_have_the_same_own_rank(growers):
    assert [(await get_board(grower))["ownEntry"]["rank"] for grower in growers] == [1, 2, 2, 4]


async def test_the_own_entry_is_returned_when_it_is_not_on_the_page(growers):
    board = await get_board(growers[3], limit=1)

    assert board["ownEntry"] == {
        "boardKey": "region:FR-BRE:2026-07",
        "userId": str(growers[3].user.id),
        "displayName": "Hillside Garden",
        "skillLevel": "amateur",
        "score": 12,
        "rank": 4,
    }


async def test_pages_continue_through_a_tie(growers):
    first_page = await get_board(growers[0], limit=2)

    second_page = await get_board(growers[0], cursor=first_page["nextCursor"])

    assert first_page["items"] + second_page["items"] == (await get_board(growers[0]))["items"]


async def test_the_board_has_the_time_of_its_last_update(growers):
    assert datetime.fromisoformat((await get_board(growers[0]))["updatedAt"]) == RUN_AT


async def test_an_opt_out_closes_the_ranks_at_once(growers):
    await set_opt_out(growers[0], True)

    board = await get_board(growers[3])

    assert (get_ranks(board), board["ownEntry"]["rank"]) == ([1, 1, 3], 3)


async def test_an_opted_out_user_has_no_own_entry(growers):
    await set_opt_out(growers[0], True)

    board = await get_board(growers[0])

    assert (board["isOptedOut"], board["ownEntry"]) == (True, None)


async def test_opting_back_in_restores_the_entry(growers):
    await set_opt_out(growers[0], True)

    await set_opt_out(growers[0], False)

    assert get_ranks(await get_board(growers[0])) == [1, 2, 2, 4]


async def test_the_opt_out_can_be_read(grower):
    await set_opt_out(grower, True)

    assert await grower.get_json("/leaderboards/preferences") == {"isOptedOut": True}


async def test_account_deletion_closes_the_ranks_at_once(growers, session_factory):
    await mark_account_deleted(session_factory, growers[0])

    assert get_ranks(await get_board(growers[3])) == [1, 1, 3]


async def test_a_blocked_user_is_hidden_without_changing_ranks(growers):
    await growers[3].block_user(growers[0])

    assert get_ranks(await get_board(growers[3])) == [2, 2, 4]


async def test_the_default_board_is_the_users_region_in_the_current_month(grower):
    month = f"{datetime.now(ZoneInfo('Europe/Paris')):%Y-%m}"

    assert (await grower.get_json("/leaderboards"))["boardKey"] == f"region:FR-BRE:{month}"


async def test_the_default_board_is_empty_without_a_region(create_grower):
    grower = await create_grower(region_code=None)

    assert await grower.list_items("/leaderboards") == []


@pytest.mark.parametrize("board_key", ["FR-BRE", "region:FR-BRE:2026-13", "skill:pro:2026-07"])
async def test_a_malformed_board_key_is_refused(grower, board_key):
    response = await grower.get("/leaderboards", params={"boardKey": board_key})

    assert list(get_field_errors(response)) == ["boardKey"]


@pytest.fixture
async def options(growers, session_factory):
    async with session_factory() as session:
        return await fetch_leaderboard_options(session, user=growers[0].user, now=RUN_AT)


def test_options_list_the_region_then_main_crops_then_scored_crops(options):
    assert [board.name for board in options.boards] == ["Brittany", "Leeks", "Tomatoes"]


def test_options_list_the_computed_months_latest_first(options):
    assert options.months == ["2026-07", "2026-06"]


async def test_options_hold_the_current_month_before_the_first_run(grower):
    assert len((await grower.get_json("/leaderboards/options"))["months"]) == 1
