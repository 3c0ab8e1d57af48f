from datetime import UTC, datetime, timedelta
from random import Random

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import delete

from cropkin.accounts.models import User
from cropkin.activities.models import Activity, ActivityType
from cropkin.catalog.service import load_crops
from cropkin.core.rate_limits import RateLimitCounter
from cropkin.gamification.models import Challenge, LeaderboardMonth
from dev.seed.accounts import TEST_LOGINS
from dev.seed.activity_factory import ActivityFactory
from dev.seed.context import TIME_ZONE
from dev.seed.images import DRAW_FUNCTIONS_BY_CROP, render_image
from dev.seed.plot_layouts import AMATEUR_LAYOUTS
from dev.seed.plots import build_plot
from dev.seed.recent_calendar import schedule_recent_days
from dev.seed.runner import seed_database
from tests.conftest import BASE_URL
from tests.factories import Grower, build_user


@pytest.fixture(scope="module")
async def growers(app, settings):
    """Seeds once for the module, and signs in to each test login, keyed by its local part."""
    await seed_database(settings, now=datetime.now(UTC))
    client_options = {"transport": ASGITransport(app), "base_url": BASE_URL}
    growers = {}
    async with AsyncClient(**client_options) as client:
        for email in TEST_LOGINS:
            credentials = {"email": email, "password": "cropkin-dev"}
            body = (await client.post("/auth/login", json=credentials)).raise_for_status().json()
            growers[email.split("@")[0]] = Grower(body["user"], body["token"], **client_options)
    yield growers
    async with app.state.session_factory.begin() as session:
        for model in (Activity, User, Challenge, LeaderboardMonth, RateLimitCounter):
            await session.execute(delete(model))


async def test_second_run_changes_nothing(growers, settings):
    expected = await growers["amateur"].get_json("/sync")

    await seed_database(settings, now=datetime.now(UTC) + timedelta(days=1))

    assert await growers["amateur"].get_json("/sync") == expected


async def test_only_the_moderator_login_is_a_moderator(growers):
    assert [name for name, grower in growers.items() if grower.user["isModerator"]] == ["moderator"]


@pytest.mark.parametrize(("name", "expected_count"), [("amateur", 4), ("pro", 43), ("empty", 0)])
async def test_login_has_its_plots(growers, name, expected_count):
    assert len(await growers[name].list_items("/plots")) == expected_count


@pytest.mark.parametrize("name", ["amateur", "pro"])
async def test_grower_has_every_activity_type(growers, name):
    activities = (await growers[name].get_json("/sync"))["activities"]

    assert {activity["type"] for activity in activities} == set(ActivityType)


@pytest.mark.parametrize("name", ["amateur", "pro"])
async def test_recent_photos_can_be_downloaded(growers, name):
    activities = await growers[name].list_items("/activities")

    urls = [url for activity in activities for url in activity["photoUrls"]]

    assert {(await growers[name].get(url)).status_code for url in urls} == {200}


async def test_yield_of_the_last_season_is_near_the_catalog_figure(growers):
    analytics = await growers["amateur"].get_json("/analytics", season=datetime.now(UTC).year - 1)

    tomato = next(crop for crop in analytics["crops"] if crop["crop"] == "tomato")
    assert tomato["yieldKgPerM2"] == pytest.approx(
        float(load_crops()["tomato"].yield_kg_m2), rel=0.3
    )


@pytest.mark.parametrize(
    ("name", "crop_id", "expected_status"),
    [("amateur", "tomato", "ok"), ("pro", "tomato", "ok"), ("amateur", "basil", "too_few_peers")],
)
async def test_peers_give_each_comparison_status(growers, name, crop_id, expected_status):
    analytics = await growers[name].get_json(f"/analytics/crops/{crop_id}")

    assert analytics["comparison"]["status"] == expected_status


@pytest.mark.parametrize(
    "expected", [("cost_above_peers", "tomato"), ("crop_water_above_baseline", "cucumber")]
)
async def test_amateur_has_the_recommendation(growers, expected):
    recommendations = (await growers["amateur"].get_json("/analytics"))["recommendations"]

    assert expected in [(item["code"], item.get("crop")) for item in recommendations]


async def test_amateur_grows_crops_on_two_plots(growers):
    practices = (await growers["amateur"].get_json("/analytics"))["practices"]

    assert [item["crop"] for item in practices["plotComparisons"]] == ["carrot", "spinach"]


@pytest.mark.parametrize("name", ["amateur", "pro"])
async def test_grower_has_open_and_done_tasks(growers, name):
    tasks = await growers[name].list_items("/tasks")

    assert {"open", "done"} <= {task["status"] for task in tasks}


@pytest.mark.parametrize("name", ["amateur", "pro"])
async def test_inbox_has_several_kinds(growers, name):
    kinds = {item["content"]["kind"] for item in await growers[name].list_items("/notifications")}

    assert kinds == {"task_digest", "new_comment", "new_follower"}


async def test_feed_photos_can_be_downloaded(growers):
    posts = await growers["empty"].list_items("/posts")

    urls = [url for post in posts for url in post["photoUrls"]]

    assert {(await growers["empty"].get(url)).status_code for url in urls} == {200}


@pytest.mark.parametrize(
    "path",
    ["", "?status=hidden", "/comments", "/comments?status=hidden", "/places", "/suspensions"],
)
async def test_each_moderation_list_has_an_item(growers, path):
    response = await growers["moderator"].get(f"/moderation{path}")

    assert len(response.json()["items"]) == 1


@pytest.mark.parametrize("path", ["/places", "/nearby/activities"])
@pytest.mark.parametrize(("lat", "lng"), [(48.1618, -1.7064), (48.198, -2.851)])
async def test_map_has_markers_near_the_home_and_the_region_centroid(growers, path, lat, lng):
    assert len(await growers["amateur"].list_items(path, lat=lat, lng=lng)) > 5


async def test_amateur_has_earned_and_locked_badges(growers):
    badges = await growers["amateur"].list_items("/badges")

    assert {badge["earnedAt"] is None for badge in badges} == {True, False}


async def test_amateur_is_ranked_in_three_months(growers):
    months = (await growers["amateur"].get_json("/leaderboards/options"))["months"]

    boards = [
        await growers["amateur"].get_json("/leaderboards", boardKey=f"region:FR-BRE:{month}")
        for month in months
    ]

    assert [board["ownEntry"] is not None for board in boards] == [True] * 3


@pytest.mark.parametrize("name", ["amateur", "pro"])
async def test_grower_has_a_challenge_in_progress(growers, name):
    challenge = (await growers[name].get_json("/challenges/featured"))["challenge"]

    assert 0 < challenge["progress"]["value"] < challenge["target"]


@pytest.mark.parametrize("month", range(1, 13))
def test_first_minute_of_any_month_has_past_harvests_today_and_yesterday(month):
    now, random = datetime(2026, month, 1, 0, 1, tzinfo=TIME_ZONE), Random(month)
    owner = build_user(home_lat=48.1, home_lng=-1.7, last_revision=0, created_at=now)
    plots = [
        build_plot(random, layout, owner=owner, seasons=range(2025, 2027))
        for layout in AMATEUR_LAYOUTS
    ]
    factories = [ActivityFactory(random, plot, is_pro=False) for plot in plots]

    schedule = schedule_recent_days(factories, now=now, random=random)

    days = {item.at.date() for item in schedule if item.type == "harvest" and item.at <= now}
    assert {now.date(), now.date() - timedelta(days=1)} <= days


def test_each_crop_has_a_distinct_image():
    images = {
        render_image(draw_function).tobytes() for draw_function in DRAW_FUNCTIONS_BY_CROP.values()
    }

    assert len(images) == len(DRAW_FUNCTIONS_BY_CROP)
