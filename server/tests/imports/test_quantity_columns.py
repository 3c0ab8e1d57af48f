import pytest

from tests.imports.factories import (
    find_questions,
    import_file,
    post_import_without_options,
    preview_file,
    select_values,
)
from tests.responses import get_error


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8-sig"])
@pytest.mark.parametrize(
    ("activity_type", "unit"),
    [("harvest", "kg"), ("watering", "L"), ("fertilizing", "kg"), ("sowing", "g")],
)
async def test_a_request_without_options_uses_the_unit_of_the_type(
    grower, plot, encoding, activity_type, unit
):
    content = "date;culture;quantité\n25/06/2026;Mâche;1,5".encode(encoding)

    await post_import_without_options(grower, plot, content, activity_type)

    activities = await grower.list_items("/activities")
    assert select_values(activities, "at", "crop", "quantity", "unit") == [
        ("2026-06-25T10:00:00Z", "lambs_lettuce", 1.5, unit)
    ]


async def test_the_unit_of_the_type_is_not_assumed_beside_written_units(grower, plot):
    content = b"date,crop,weight\n2026-06-25,leek,500 g\n2026-06-25,leek,300"

    response = await post_import_without_options(grower, plot, content, "harvest")

    assert get_error(response) == (422, "import_default_unit_required")


async def test_the_unit_of_the_type_does_not_replace_an_unknown_header_unit(grower, plot):
    content = b"date,crop,yield (bushels)\n2026-06-25,apple,65"

    response = await post_import_without_options(grower, plot, content, "harvest")

    assert get_error(response) == (422, "import_default_unit_required")


async def test_reads_quintals(grower, plot):
    result = await preview_file(grower, plot, "Date;Culture;Récolte (quintaux)\n25/07/2026;Blé;65")

    assert result["totals"]["harvestKg"] == 6500


async def test_a_count_unit_does_not_apply_to_the_weight_column(grower, plot):
    content = "date,crop,quantity,unit,weight\n2026-06-25,radish,12,bunch,3.5"

    result = await import_file(grower, plot, content, defaultUnit="kg")

    assert select_values(result["previewRows"], "quantity", "itemCount") == [(3.5, 12)]


@pytest.mark.parametrize(
    ("headers", "cells", "unit"),
    [
        ("nombre de pièces", "12", "unit"),
        ("Nombre de bottes", "12", "bunch"),
        ("weight (kg),bunches", ",12", "bunch"),
        ("quantity,unit,weight", "12,heads,", "head"),
    ],
)
async def test_a_count_without_a_weight_asks_the_item_weight(grower, plot, headers, cells, unit):
    result = await preview_file(grower, plot, f"date,crop,{headers}\n2026-06-25,radish,{cells}")

    assert select_values(find_questions(result, "item_weight"), "unit") == [(unit,)]


@pytest.mark.parametrize(
    ("headers", "cells", "expected"),
    [
        ("kg,Total kg", ",12", ("missing_value", "quantity")),
        ("kg,g", "2,3500", ("conflicting_units", "quantity")),
        ("kg,hours,minutes", "2,1,200", ("conflicting_units", "labor")),
        ("type,dose (L/ha)", "treatment,2", ("missing_value", "treated_area")),
    ],
)
async def test_reports_columns_that_give_no_single_amount(grower, plot, headers, cells, expected):
    result = await preview_file(grower, plot, f"date,crop,{headers}\n2026-06-25,leek,{cells}")

    assert select_values(result["errors"], "code", "field") == [expected]


async def test_an_error_names_the_secondary_column(grower, plot):
    result = await preview_file(grower, plot, "date,crop,kg,bunches\n2026-06-25,leek,,some")

    assert select_values(result["errors"], "column", "value") == [("bunches", "some")]
