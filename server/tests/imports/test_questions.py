import pytest

from tests.imports.factories import (
    find_questions,
    import_file,
    preview_file,
    select_values,
    send_file,
)
from tests.responses import get_error, get_field_errors

AMBIGUOUS_DATES = "date,crop,kg\n01/02/2026,leek,1\n03/04/2026,leek,1"
BUNCHES = "date,crop,quantity,unit\n2026-06-25,radish,4,bunches\n2026-06-26,Radis,2,botte"
UNKNOWN_PLOT = "date,crop,kg,plot\n2026-06-25,leek,1,Tunnel\n2026-06-26,leek,1,TUNNEL"
INVENTORY_NAME = "date;crop;kg\n2026-06-25;TOMATO, SLICING;1"
# The question kind, the file, the answer, and the resulting field of the first row.
QUESTION_CASES = [
    ("date_order", AMBIGUOUS_DATES, {"dateOrder": "month_first"}, ("at", "2026-01-02T11:00:00Z")),
    (
        "decimal_separator",
        'date,crop,g\n2026-06-25,leek,"1,500"',
        {"decimalSeparator": "comma"},
        ("quantity", 1.5),
    ),
    (
        "labor_unit",
        "date,crop,kg,labor\n2026-06-25,leek,1,2",
        {"laborUnit": "hours"},
        ("laborMin", 120),
    ),
    ("default_unit", "date,crop,weight\n2026-06-25,leek,1", {"defaultUnit": "g"}, ("unit", "g")),
    (
        "default_date",
        "crop,kg\nleek,1",
        {"defaultDate": "2025-08-01"},
        ("at", "2025-08-01T10:00:00Z"),
    ),
    (
        "default_year",
        "date,crop,kg\n25-Jun,leek,1",
        {"defaultYear": 2024},
        ("at", "2024-06-25T10:00:00Z"),
    ),
    (
        "default_unit",
        "date,crop,quantity,unit,weight\n2026-06-25,radish,12,bunch,3.5",
        {"defaultUnit": "kg"},
        ("quantity", 3.5),
    ),
    (
        "default_date",
        "year,crop,kg\n2023,leek,1",
        {"defaultDate": "2025-08-01"},
        ("at", "2023-08-01T10:00:00Z"),
    ),
    ("default_crop", "date,kg\n2026-06-25,1", {"defaultCrop": "leek"}, ("crop", "leek")),
    (
        "item_weight",
        BUNCHES,
        {"itemWeights": [{"crop": "radish", "unit": "bunch", "weightG": 300}]},
        ("quantity", 1.2),
    ),
    ("plot", UNKNOWN_PLOT, {"plots": [{"name": "Tunnel", "areaM2": 80}]}, ("plotName", "Tunnel")),
    (
        "columns",
        "2026-06-25,leek,3 kg",
        {
            "columns": [
                {"index": index, "field": field}
                for index, field in enumerate(["date", "crop", "quantity"])
            ]
        },
        ("quantity", 3),
    ),
]


@pytest.mark.parametrize(("kind", "content"), [case[:2] for case in QUESTION_CASES])
async def test_an_unanswered_question_refuses_the_import(grower, plot, kind, content):
    response = await send_file(grower, plot, content)

    assert get_error(response) == (422, f"import_{kind}_required")
    assert await grower.list_items("/activities") == []


@pytest.mark.parametrize(("content", "options", "expected"), [case[1:] for case in QUESTION_CASES])
async def test_an_answer_is_applied(grower, plot, content, options, expected):
    field, value = expected

    result = await import_file(grower, plot, content, **options)

    assert result["previewRows"][0][field] == value


async def test_a_dry_run_lists_all_questions_at_once(grower):
    result = await preview_file(grower, None, "date,crop,weight\n01/02/2026,leek,1", type=None)

    assert select_values(result["questions"], "kind", "status") == [
        ("date_order", "required"),
        ("default_type", "required"),
        ("default_plot", "required"),
        ("default_unit", "required"),
    ]


async def test_pending_rows_stay_out_of_the_totals(grower, plot):
    result = await preview_file(grower, plot, f"{BUNCHES}\n2026-06-27,leek,5,kg")

    assert (result["importedCount"], result["pendingCount"]) == (1, 2)
    assert result["totals"]["harvestKg"] == 5


async def test_an_answered_question_stays_listed(grower, plot):
    result = await preview_file(grower, plot, AMBIGUOUS_DATES, dateOrder="day_first")

    assert select_values(find_questions(result, "date_order"), "status", "sample") == [
        ("answered", "01/02/2026")
    ]


async def test_one_unambiguous_date_sets_the_order_of_the_file(grower, plot):
    result = await import_file(grower, plot, f"{AMBIGUOUS_DATES}\n04/13/2026,leek,1")

    assert result["totals"]["firstDate"] == "2026-01-02"


async def test_contradictory_dates_require_the_order(grower, plot):
    content = "date,crop,kg\n13/04/2026,leek,1\n04/13/2026,leek,1"

    assert get_error(await send_file(grower, plot, content)) == (422, "import_date_order_required")


@pytest.mark.parametrize(("other_number", "expected"), [("2.5", 1500), ("2,5", 1.5)])
async def test_other_numbers_set_the_decimal_separator(grower, plot, other_number, expected):
    content = f'date,crop,g\n2026-06-25,leek,"1,500"\n2026-06-26,leek,"{other_number}"'

    assert (await import_file(grower, plot, content))["previewRows"][0]["quantity"] == expected


async def test_an_empty_date_cell_offers_a_default_without_requiring_it(grower, plot):
    result = await import_file(grower, plot, "date,crop,kg\n2026-06-25,leek,1\n,leek,2")

    assert select_values(result["errors"], "row", "code", "field") == [(3, "missing_value", "date")]
    assert find_questions(result, "default_date")[0]["status"] == "optional"


async def test_asks_the_weight_of_a_bunch_once_per_crop(grower, plot):
    questions = find_questions(await preview_file(grower, plot, BUNCHES), "item_weight")

    assert select_values(questions, "subject", "unit", "rowCount") == [("radish", "bunch", 2)]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("TOMATO, SLICING", ("tomato", "Slicing")),
        ("TOMATO, CHERRY", ("cherry_tomato", None)),
        ("Pomme de terre Charlotte", ("potato", "Charlotte")),
        ("Lemon cucumber", ("cucumber", "Lemon")),
        ("Cherry Belle radish", ("radish", "Cherry Belle")),
        ("Tomato Yellow Pear", ("tomato", "Yellow Pear")),
        ("Potato onion", ("onion", "Potato")),
        ("chou fleur", ("cauliflower", None)),
        ("zuchini", ("courgette", None)),
        ("Yacon", (None, None)),
    ],
)
async def test_suggests_a_crop_for_an_unknown_name(grower, plot, name, expected):
    result = await preview_file(grower, plot, f"date;crop;kg\n2026-06-25;{name};1")

    questions = find_questions(result, "crop")
    assert select_values(questions, "suggestedCrop", "suggestedVariety") == [expected]


async def test_a_crop_choice_sets_crop_and_variety(grower, plot):
    choice = {"name": "TOMATO, SLICING", "crop": "tomato", "variety": "Slicing"}

    result = await import_file(grower, plot, INVENTORY_NAME, crops=[choice])

    assert select_values(result["previewRows"], "crop", "variety") == [("tomato", "Slicing")]


async def test_a_name_without_a_choice_becomes_a_custom_crop(grower, plot):
    await import_file(grower, plot, INVENTORY_NAME)

    activity = await grower.create_activity(plot, crop="tomato, slicing")

    assert activity["crop"] == "TOMATO, SLICING"


async def test_creates_an_unknown_plot_once_with_a_defaulted_location(grower):
    await import_file(grower, None, UNKNOWN_PLOT, plots=[{"name": "Tunnel", "areaM2": 80}])

    plots = await grower.list_items("/plots")
    assert select_values(plots, "name", "areaM2", "isLocationDefaulted") == [("Tunnel", 80, True)]


async def test_an_unknown_plot_can_be_mapped_to_an_existing_one(grower, plot):
    await import_file(grower, None, UNKNOWN_PLOT, plots=[{"name": "Tunnel", "plotId": plot["id"]}])

    assert len(await grower.list_items("/activities", plotId=plot["id"])) == 2


async def test_describes_columns_with_guesses_and_samples(grower, plot):
    content = "Date de récolte;Produit;Rendement (kg/m²)\n25/06/2026;Ail;2\n25/06/2026;Fève;3"

    result = await preview_file(grower, plot, content)

    assert select_values(result["columns"], "field", "samples") == [
        ("date", ["25/06/2026"]),
        ("crop", ["Ail", "Fève"]),
        (None, ["2", "3"]),
    ]


async def test_a_column_choice_takes_the_field_from_the_guessed_column(grower, plot):
    content = "date,crop,kg,sorted (g)\n2026-06-25,leek,2,1500"

    result = await import_file(grower, plot, content, columns=[{"index": 3, "field": "quantity"}])

    assert result["totals"]["harvestKg"] == 1.5


async def test_refuses_two_columns_for_one_field(grower, plot):
    columns = [{"index": 0, "field": "crop"}, {"index": 1, "field": "crop"}]

    response = await send_file(grower, plot, BUNCHES, columns=columns)

    assert get_field_errors(response) == {"options.columns": "duplicate_field"}


async def test_refuses_options_that_are_not_json(grower):
    response = await grower.post("/imports", data={"options": "{"}, files={"file": b"a,b"})

    assert list(get_field_errors(response)) == ["options"]
