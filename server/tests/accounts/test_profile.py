import pytest

from tests.responses import get_field_errors


async def test_profile_fields_are_stored(grower):
    profile = {
        "displayName": "Allotment 12",
        "skillLevel": "pro",
        "regionCode": "US-MN",
        "cropTypes": ["leek"],
        "timeZone": "America/Chicago",
        "homeLat": 45.0,
        "homeLng": -93.2,
        "language": "fr",
        "unitSystem": "imperial",
        "peerComparisonOptIn": False,
    }

    await grower.patch_json("/me", profile)

    assert profile.items() <= (await grower.get_json("/me")).items()


async def test_patch_changes_only_the_fields_sent(create_grower):
    grower = await create_grower(home_lat=48.1, home_lng=-1.7, crop_types=["leek"])
    original = await grower.get_json("/me")

    updated = await grower.patch_json("/me", {"displayName": "Allotment 12"})

    assert updated == original | {"displayName": "Allotment 12"}


async def test_patch_ignores_read_only_fields(grower):
    original = await grower.get_json("/me")

    await grower.patch_json("/me", {"isModerator": True, "email": "other@example.com"})

    assert await grower.get_json("/me") == original


async def test_lower_case_region_code_resolves_to_its_region(grower):
    user = await grower.patch_json("/me", {"regionCode": "fr-nor"})

    assert (user["regionCode"], user["region"]["nameEn"]) == ("FR-NOR", "Normandy")


async def test_crop_names_resolve_to_distinct_ids(grower):
    user = await grower.patch_json("/me", {"cropTypes": ["Zucchini", "Leeks", "courgette"]})

    assert user["cropTypes"] == ["courgette", "leek"]


async def test_home_location_can_be_cleared(create_grower):
    grower = await create_grower(home_lat=48.1, home_lng=-1.7)

    user = await grower.patch_json("/me", {"homeLat": None, "homeLng": None})

    assert (user["homeLat"], user["homeLng"]) == (None, None)


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("displayName", "  ", "string_too_short"),
        ("displayName", "x" * 61, "string_too_long"),
        ("displayName", None, "string_type"),
        ("skillLevel", "expert", "enum"),
        ("regionCode", "FR-XXX", "unknown_region"),
        ("timeZone", "Europe/Rennes", "unknown_time_zone"),
        ("timeZone", "Factory", "unknown_time_zone"),
        ("homeLat", 91, "less_than_equal"),
        ("homeLat", 48.1, "incomplete_coordinate"),
    ],
)
async def test_invalid_profile_field_is_named_in_the_error(grower, field, value, expected_code):
    response = await grower.patch("/me", json={field: value})

    assert get_field_errors(response) == {field: expected_code}
