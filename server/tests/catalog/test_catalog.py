import pytest

from cropkin.catalog.schemas import Language
from cropkin.catalog.service import build_crop_index, load_crops, normalize_name, read_catalog_rows


async def test_crop_cells_are_served_as_lists_and_numbers(grower):
    crops = await grower.list_items("/catalog/crops")

    tomato = next(crop for crop in crops if crop["id"] == "tomato")
    expected = {"harvestMonths": [6, 7, 8, 9, 10], "plantingMonthsOutdoor": [], "yieldKgM2": 9.8}
    assert expected.items() <= tomato.items()


async def test_region_has_its_names_and_position(grower):
    regions = await grower.list_items("/catalog/regions")

    brittany = next(region for region in regions if region["code"] == "FR-BRE")
    expected = {"nameEn": "Brittany", "nameFr": "Bretagne", "lat": 48.198, "lng": -2.851}
    assert expected.items() <= brittany.items()


@pytest.mark.parametrize(
    ("file_name", "key_column"), [("crops.csv", "id"), ("regions.csv", "code")]
)
def test_catalog_keys_are_unique(file_name, key_column):
    keys = [row[key_column] for row in read_catalog_rows(file_name)]

    assert len(set(keys)) == len(keys)


@pytest.mark.parametrize("language", Language)
def test_no_two_crops_share_a_name_within_a_language(language):
    index = build_crop_index(language)

    shared_names = [
        name
        for crop in map(dict, load_crops().values())
        for name in [
            crop[f"name_{language}"],
            crop[f"plural_{language}"],
            *crop[f"synonyms_{language}"],
        ]
        if index[normalize_name(name)] != crop["id"]
    ]

    assert shared_names == []


def test_every_us_name_resolves_to_its_crop():
    crop_ids_by_name = {
        normalize_name(name): crop.id
        for crop in load_crops().values()
        if crop.name_en_us
        for name in [crop.name_en_us, crop.plural_en_us]
    }

    assert crop_ids_by_name["eggplant"] == "aubergine"
    assert crop_ids_by_name.items() <= build_crop_index(Language.ENGLISH).items()
