from uuid import uuid4

import pytest

from cropkin.catalog.service import load_crops
from tests.factories import BRITTANY_GROUP_ID, TOMATO_GROUP_ID
from tests.responses import get_error

PROFILE = {"regionCode": "FR-BRE", "skillLevel": "amateur", "cropTypes": ["tomato", "Yuzu kosho"]}


async def list_keys(grower, path="/groups", **params):
    return [group["key"] for group in await grower.list_items(path, **params)]


@pytest.fixture
async def onboarded_grower(create_grower):
    grower = await create_grower(region_code=None)
    await grower.patch_json("/me", PROFILE)
    return grower


async def test_onboarding_joins_only_the_skill_and_region_groups(onboarded_grower):
    assert await list_keys(onboarded_grower, isMember=True) == ["amateur", "FR-BRE"]


@pytest.mark.parametrize(("field", "key"), [("regionCode", "FR-NOR"), ("skillLevel", "pro")])
async def test_a_profile_change_joins_the_new_group(onboarded_grower, field, key):
    await onboarded_grower.patch_json("/me", {field: key})

    assert key in await list_keys(onboarded_grower, isMember=True)


async def test_an_unchanged_profile_does_not_rejoin_a_left_group(onboarded_grower):
    await onboarded_grower.delete(f"/groups/{BRITTANY_GROUP_ID}/membership")

    await onboarded_grower.patch_json("/me", PROFILE)

    assert await list_keys(onboarded_grower, isMember=True) == ["amateur"]


async def test_catalog_crops_of_the_profile_and_plots_are_suggested(onboarded_grower):
    await onboarded_grower.create_plot(crops=["leek", "tomato"])

    assert await list_keys(onboarded_grower, "/groups/suggestions") == ["tomato", "leek"]


@pytest.mark.parametrize(("language", "expected"), [("en", "Brittany"), ("fr", "Bretagne")])
async def test_the_name_is_in_the_language_of_the_viewer(create_grower, language, expected):
    grower = await create_grower(language=language)

    [group] = await grower.list_items("/groups", kind="region", key="FR-BRE")

    assert group["name"] == expected


@pytest.mark.parametrize(
    ("search", "expected_key"),
    [(" MACHE ", "lambs_lettuce"), ("zucchini", "courgette"), ("ile de france", "FR-IDF")],
)
async def test_search_matches_other_spellings(grower, search, expected_key):
    assert (await list_keys(grower, search=search))[0] == expected_key


@pytest.mark.parametrize(
    ("locale", "expected_keys"),
    [("en-GB", ["aubergine", "carrot", "rocket"]), ("en-US", ["rocket", "carrot", "aubergine"])],
)
async def test_crops_are_sorted_by_their_name_in_the_locale(grower, locale, expected_keys):
    keys = await list_keys(grower, kind="crop", locale=locale, limit=200)

    assert [key for key in keys if key in expected_keys] == expected_keys


async def test_regions_are_sorted_by_distance_from_the_viewer(grower):
    keys = await list_keys(grower, kind="region", limit=200)

    assert 0 == keys.index("FR-BRE") < keys.index("FR-PDL") < keys.index("FR-IDF")


async def test_pages_list_each_crop_group_once(grower):
    first_page = await grower.get_json("/groups", kind="crop", limit=100)

    other_keys = await list_keys(grower, kind="crop", cursor=first_page["nextCursor"])

    keys = [group["key"] for group in first_page["items"]] + other_keys
    assert sorted(keys) == sorted(load_crops())


async def test_an_invalid_cursor_is_refused(grower):
    assert get_error(await grower.get("/groups?cursor=abc")) == (422, "invalid_cursor")


async def test_a_repeated_join_counts_once(grower, other_grower):
    for member in [grower, grower, other_grower]:
        await member.join_group()

    group = await grower.get_json(f"/groups/{TOMATO_GROUP_ID}")

    assert (group["memberCount"], group["isMember"]) == (2, True)


async def test_an_unknown_group_cannot_be_joined(grower):
    assert get_error(await grower.put(f"/groups/{uuid4()}/membership")) == (404, "group_not_found")
