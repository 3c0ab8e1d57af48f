import asyncio

import pytest


@pytest.mark.parametrize(
    "name", ["Mâche", "mache ", "MA\u0302CHE", "Lamb’s  lettuce", "corn salad", "lambs_lettuce"]
)
async def test_spellings_of_a_catalog_crop_resolve_to_its_id(grower, plot, name):
    activity = await grower.create_activity(plot, crop=name)

    assert activity["crop"] == "lambs_lettuce"


@pytest.mark.parametrize(
    ("language", "expected_id"), [("en", "escarole"), ("fr", "witloof_chicory")]
)
async def test_ambiguous_name_resolves_in_the_language_of_the_user(
    create_grower, language, expected_id
):
    grower = await create_grower(language=language)

    plot = await grower.create_plot(crops=["Endive"])

    assert plot["crops"] == [expected_id]


async def test_custom_crop_keeps_its_first_spelling(grower, plot):
    await grower.create_activity(plot, crop="Oca du Pérou")

    activity = await grower.create_activity(plot, crop=" oca du perou")

    assert activity["crop"] == "Oca du Pérou"


async def test_custom_crop_spelling_is_not_shared_between_users(grower, other_grower):
    await other_grower.create_plot(crops=["YACON"])

    plot = await grower.create_plot(crops=["Yacón"])

    assert plot["crops"] == ["Yacón"]


async def test_concurrent_profile_and_plot_writes_agree_on_custom_crops(grower):
    names = [f"Heirloom {number}" for number in range(10)]

    user, plot = await asyncio.gather(
        grower.patch_json("/me", {"cropTypes": names}),
        grower.create_plot(crops=[name.upper() for name in reversed(names)]),
    )

    assert sorted(user["cropTypes"]) == sorted(plot["crops"])
