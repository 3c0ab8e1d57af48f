from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.imports.factories import preview_file, select_values

VALID_CELLS = {"date": "2026-06-25", "crop": "leek", "weight": "2 kg"}


def build_file(cells):
    return "\n".join([";".join(cells), ";".join(cells.values())])


@pytest.fixture
def preview_cells(grower, plot):
    async def preview_single_row(cells):
        result = await preview_file(grower, plot, build_file(cells))
        assert result["importedCount"] == 1, (result["errors"], result["questions"])
        return result["previewRows"][0]

    return preview_single_row


@pytest.mark.parametrize(
    "text",
    [
        "2026/6/25",
        "20260625",
        "25/06/2026",
        "6/25/26",
        "25.06.2026",
        "25-Jun-26",
        "June 25th, 2026",
        "Thu 25/06/2026",
        "jeudi 25 JUIN 2026",
        "2026-06-25 00:00:00",
        "46198",
    ],
)
async def test_reads_a_date_as_local_noon(preview_cells, text):
    assert (await preview_cells(VALID_CELLS | {"date": text}))["at"] == "2026-06-25T10:00:00Z"


@pytest.mark.parametrize(
    "cells",
    [
        {"date": "25/06/2026 18:30"},
        {"date": "6/25/2026 6:30 PM"},
        {"date": "25 juin 2026 à 18h30"},
        {"date": "2026-06-25T16:30:00Z"},
        {"date": "2026-06-25T12:30:00-04:00"},
        {"heure": "18h30"},
    ],
)
async def test_reads_a_time_of_day(preview_cells, cells):
    assert (await preview_cells(VALID_CELLS | cells))["at"] == "2026-06-25T16:30:00Z"


@pytest.mark.parametrize("time_zone", ["America/Los_Angeles", "UTC", "Asia/Shanghai"])
async def test_today_is_not_a_future_date_before_noon(create_grower, time_zone):
    grower = await create_grower(time_zone=time_zone)
    content = build_file(VALID_CELLS | {"date": str(datetime.now(ZoneInfo(time_zone)).date())})

    assert (await preview_file(grower, await grower.create_plot(), content))["importedCount"] == 1


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"Poids récolté (g)": "750"}, (750, "g")),
        ({"weight_kg": "1\u202f200,5"}, (1200.5, "kg")),
        ({"Quantité en kg": "1,200.5"}, (1200.5, "kg")),
        ({"Yield [kg]": "1.5E+01"}, (15, "kg")),
        ({"Weight (kg)": "500 g"}, (500, "g")),
        ({"qty": "2", "units": " Grams. "}, (2, "g")),
        ({"Total lbs": "10"}, (4.535924, "kg")),
        ({"weight": "8 oz"}, (226.796185, "g")),
        ({"weight": "2 lbs. 8 oz."}, (1.133981, "kg")),
        ({"lbs": "2", "oz": "8"}, (1.133981, "kg")),
        ({"Weight (oz)": "40", "Weight (lb)": "2.5"}, (1.133981, "kg")),
        ({"Quantity": "3", "Unit": "bunches", "Weight (kg)": "1.2"}, (1.2, "kg")),
        ({"weight": "1kg500"}, (1.5, "kg")),
        ({"weight": "1/2 kg"}, (0.5, "kg")),
        ({"weight": "1½ kg"}, (1.5, "kg")),
        ({"weight": "2 1/2 lb"}, (1.133981, "kg")),
        ({"kg": "2", "g": "500"}, (2.5, "kg")),
        ({"g": "2500", "kg": "2.5"}, (2.5, "kg")),
        ({"type": "watering", "Harvest (kg)": "", "Volume (L)": "250"}, (250, "L")),
        ({"type": "watering", "quantity": "50 cl"}, (0.5, "L")),
        ({"type": "weeding", "quantity": "0"}, (None, None)),
        ({"type": "traitement", "dose (L/ha)": "2", "surface traitée (ha)": "0,5"}, (1, "L")),
        ({"type": "treatment", "dose": "5 g/m²", "treated area": "20 m²"}, (100, "g")),
        ({"type": "treatment", "dose (g/L)": "5", "treated area": "20 m²"}, (None, None)),
        ({"type": "Arrosage", "quantity": "2 gal"}, (7.570824, "L")),
        ({"type": "semis", "quantity": "40 plants"}, (40, "unit")),
    ],
)
async def test_reads_a_quantity_and_its_unit(preview_cells, cells, expected):
    row = await preview_cells({"date": "2026-06-25", "crop": "leek"} | cells)

    assert (row["quantity"], row["unit"]) == expected


@pytest.mark.parametrize(
    "cells",
    [
        {"labor": "1h30"},
        {"labour": "1:30"},
        {"Main-d’œuvre": "90 min"},
        {"Durée (h)": "1,5"},
        {"Time (min)": "90"},
        {"hours": "1.5"},
        {"Heures": "1,5"},
        {"Time": "1h30"},
        {"Hours": "1", "Minutes": "30"},
        {"Hours": "1.5", "Minutes": "90"},
    ],
)
async def test_reads_labor_as_minutes(preview_cells, cells):
    assert (await preview_cells(VALID_CELLS | cells))["laborMin"] == 90


@pytest.mark.parametrize("text", ["12,51 €", "€12.51", "12.5050", "12,51 EUR"])
async def test_rounds_money_to_cents(preview_cells, text):
    assert (await preview_cells(VALID_CELLS | {"coût": text}))["costEur"] == 12.51


async def test_normalizes_the_spaces_of_a_variety(preview_cells):
    row = await preview_cells(VALID_CELLS | {"variety": "Bleu\u00a0de  Solaise"})

    assert row["variety"] == "Bleu de Solaise"


async def test_removes_control_characters_from_text(preview_cells):
    # The note keeps control characters under 1% of the file, above which it counts as binary.
    cells = VALID_CELLS | {"variety": "Bleu\x00", "note": "thin " * 20}

    assert (await preview_cells(cells))["variety"] == "Bleu"


@pytest.mark.parametrize(
    ("column", "value", "code"),
    [
        ("date", "31/02/2026", "invalid_date"),
        ("date", "2026-25-06", "invalid_date"),
        ("date", "June 2026", "invalid_date"),
        ("date", "Jun-25", "invalid_date"),
        ("date", "3-5 juin 2025", "invalid_date"),
        ("date", "2026", "invalid_date"),
        ("date", "2026-06-25 10:00+99:00", "invalid_date"),
        ("date", "2150-01-01", "future_date"),
        ("weight", "about 2", "invalid_number"),
        ("weight", "2-3", "invalid_number"),
        ("weight", "NaN", "invalid_number"),
        ("weight", "#DIV/0!", "invalid_number"),
        ("weight", "0 kg", "out_of_range"),
        ("weight", "-2 kg", "out_of_range"),
        ("weight", "1e99 kg", "out_of_range"),
        ("weight", "2 bushels", "unknown_unit"),
        ("weight", "n/a", "missing_value"),
        ("unit", "g", "conflicting_units"),
        ("type", "picnic", "unknown_type"),
        ("cost", "$4", "unsupported_currency"),
        ("Cost (USD)", "4", "unsupported_currency"),
        ("crop", "idem", "invalid_value"),
        ("crop", "#N/A", "invalid_value"),
        ("weight", "1kg5", "unknown_unit"),
        ("crop", "a" * 61, "text_too_long"),
        ("DAR", "400", "out_of_range"),
    ],
)
async def test_reports_an_unreadable_cell(grower, plot, column, value, code):
    result = await preview_file(grower, plot, build_file(VALID_CELLS | {column: value}))

    assert select_values(result["errors"], "row", "code", "column", "value") == [
        (2, code, column, value)
    ]


async def test_reads_the_leftmost_of_two_note_columns(preview_cells):
    assert (await preview_cells(VALID_CELLS | {"Remarque": "a", "Notes": "b"}))["note"] == "a"


@pytest.mark.parametrize("header", ["Weight each (g)", "Unit cost", "Amount (€)", "Price"])
async def test_does_not_guess_a_per_item_value_or_an_unspecified_sum(grower, plot, header):
    result = await preview_file(grower, plot, f"date,crop,{header}\n2026-06-25,leek,2")

    assert result["columns"][2]["field"] is None
