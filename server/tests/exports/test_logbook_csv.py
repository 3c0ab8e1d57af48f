import codecs

import pytest

from cropkin.exports import entries
from tests.exports.csv_files import download_csv, fetch_csv_records
from tests.imports.factories import import_file, select_values

ACCOUNT_FIELDS = {"id", "ownerId", "plotId", "revision"}
TREATMENT = {
    "authorizationNumber": "0900123",
    "target": "Mildew",
    "treatedAreaM2": 12.125,
    "growthStage": "09",
    "preHarvestIntervalDays": 0,
}
VARIED_ACTIVITIES = [
    {"quantity": 1.125, "itemCount": 3, "salePricePerKgEur": 4.5, "note": 'Ripe, "soft";\nsold'},
    {"crop": "witloof_chicory", "quantity": 750, "unit": "g", "variety": "3/4", "note": "'=1"},
    {"crop": "Yacon", "laborMin": 3, "costs": [{"label": "=Crates", "amountEur": 1200.5}]},
    {"type": "sowing", "quantity": 40, "unit": "unit", "note": "Total of both rows"},
    {"type": "watering", "crop": None, "quantity": 200, "unit": "L"},
    {"type": "fertilizing", "product": "Horse manure", "isCompost": True},
    {"type": "treatment", "product": "Copper", "treatment": TREATMENT},
    {"type": "maintenance", "crop": None, "quantity": None, "unit": None, "note": "- weeding"},
]


async def list_portable_fields(grower):
    return [
        {name: value for name, value in activity.items() if name not in ACCOUNT_FIELDS}
        for activity in await grower.list_items("/activities")
    ]


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "2026-07-14,09:40,Harvest,Kitchen garden,Tomato,,4.2,kg,"),
        ("fr", "2026-07-14;09:40;Récolte;Kitchen garden;Tomate;;4,2;kg;"),
    ],
)
async def test_uses_the_separators_of_the_account_language(create_grower, language, expected):
    grower = await create_grower(language=language)
    await grower.create_activity(await grower.create_plot())

    content = await download_csv(grower, "activities")

    assert content.decode().splitlines()[1].startswith(expected)


async def test_starts_with_a_byte_order_mark(grower):
    assert (await download_csv(grower, "activities")).startswith(codecs.BOM_UTF8 + b"Date,")


async def test_a_two_line_note_with_a_comma_and_a_quote_is_one_record(grower, plot):
    note = 'Split, "soft"\nSecond line'
    await grower.create_activity(plot, note=note)

    assert select_values(await fetch_csv_records(grower, "activities"), "Note") == [(note,)]


@pytest.mark.parametrize("note", ["=SUM(A1:A9)", "+33 6", "-2 crates", "@home", "3/4", "007"])
async def test_text_that_a_spreadsheet_would_convert_is_marked(grower, plot, note):
    await grower.create_activity(plot, note=note)

    assert select_values(await fetch_csv_records(grower, "activities"), "Note") == [(f"'{note}",)]


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"type": ["sowing", "watering"]}, ["second", "third"]),
        ({"crop": ["tomato", "leek"]}, ["first", "second"]),
        ({"from": "2026-06-02", "to": "2026-06-30"}, ["second"]),
        ({"query": "POIREAU kitchen"}, ["second"]),
        ({"query": "thïr"}, ["third"]),
    ],
)
async def test_applies_the_logbook_filters(grower, plot, params, expected):
    await grower.create_activity(plot, note="first", at="2026-06-01T23:30:00+02:00")
    await grower.create_activity(
        plot, note="second", at="2026-06-30T18:00:00+02:00", type="sowing", crop="leek"
    )
    await grower.create_activity(plot, note="third", type="watering", crop=None, unit="L")

    records = await fetch_csv_records(grower, "activities", **params)

    assert [record["Note"] for record in records] == expected


async def test_omits_the_activities_of_other_users(grower, other_grower, plot):
    await grower.create_activity(plot)

    assert await fetch_csv_records(other_grower, "activities", plotId=plot["id"]) == []


@pytest.mark.parametrize("language", ["en", "fr"])
async def test_imports_into_another_account_unchanged(grower, other_grower, plot, language):
    for hour, fields in enumerate(VARIED_ACTIVITIES):
        await grower.create_activity(plot, at=f"2026-06-01T0{hour}:00:00+02:00", **fields)
    content = await download_csv(grower, "activities", language=language)

    await import_file(other_grower, None, content, type=None)

    assert await list_portable_fields(other_grower) == await list_portable_fields(grower)


async def test_lists_every_page_of_activities_in_order(grower, plot, monkeypatch):
    monkeypatch.setattr(entries, "ROWS_PER_PAGE", 2)
    for note in ["first", "second", "third"]:
        await grower.create_activity(plot, note=note)

    records = await fetch_csv_records(grower, "activities")

    assert [record["Note"] for record in records] == ["first", "second", "third"]


@pytest.mark.parametrize(
    "activity_id", ["2776fa44-66db-418a-82c1-81f2b4476840", "27761044-6612-4181-8211-811214476840"]
)
async def test_importing_it_into_the_same_account_adds_nothing(grower, plot, activity_id):
    await grower.create_activity(plot, id=activity_id)

    result = await import_file(grower, plot, await download_csv(grower, "activities"))

    assert (result["importedCount"], result["skippedCount"]) == (0, 1)
