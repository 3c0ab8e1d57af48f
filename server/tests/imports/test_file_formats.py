from datetime import date, timedelta

import pytest

from cropkin.core import limits
from tests.factories import build_jpeg
from tests.imports.factories import (
    build_workbook,
    import_file,
    preview_file,
    replace_sheet_xml,
    select_values,
    send_file,
)
from tests.responses import get_error, get_field_errors

HEADER = ["Date", "Crop", "Weight (kg)"]
EXPECTED_ROWS = [("2026-06-25T10:00:00Z", "leek", 1.5), ("2026-06-26T10:00:00Z", "tomato", 2)]
LAYOUTS = {
    "clean": "date,crop,kg\n2026-06-25,leek,1.5\n2026-06-26,tomato,2\n",
    "semicolons": "date;crop;kg\r\n2026-06-25;leek;1,5\r\n2026-06-26;tomato;2",
    "tabs": "date\tcrop\tkg\r2026-06-25\tleek\t1,5\r2026-06-26\ttomato\t2",
    "quotes": '"date", "crop", "kg"\n"2026-06-25", "leek", "1,5"\n"2026-06-26", "tomato", "2"',
    "title": "Harvests, 2026\nDate;2026-07-01\n\ndate;crop;kg\n2026-06-25;leek;1,5\n"
    "2026-06-26;tomato;2",
    "sep line": "sep=;\ndate;crop;kg\n2026-06-25;leek;1,5\n2026-06-26;tomato;2",
    "empty rows": "date,crop,kg,\n\n2026-06-25,leek,1.5,\n  \n2026-06-26,tomato,2,\n,,,\n",
    "letter case": "KG , CROP , DATE\n1.5,LEEKS,2026-06-25\n2, Tomate ,2026-06-26",
    "dash row": "date,crop,kg\n,,-\n2026-06-25,leek,1.5\n---\n2026-06-26,tomato,2",
    "unit row": "date,crop,weight\n,,(kg)\n2026-06-25,leek,1.5\n2026-06-26,tomato,2",
}


@pytest.mark.parametrize("layout", LAYOUTS)
async def test_layout_does_not_change_the_result(grower, plot, layout):
    result = await preview_file(grower, plot, LAYOUTS[layout])

    assert select_values(result["previewRows"], "at", "crop", "quantity") == EXPECTED_ROWS
    assert result["errors"] == []


async def test_reads_typed_workbook_cells(grower, plot):
    rows = [["Log"], [], [*HEADER, "Labor"], [date(2026, 6, 25), "leek", 1.234, timedelta(hours=2)]]

    result = await preview_file(grower, plot, build_workbook(log=rows))

    assert select_values(result["previewRows"], "row", "at", "quantity", "laborMin") == [
        (4, "2026-06-25T10:00:00Z", 1.234, 120)
    ]


async def test_selects_the_only_sheet_with_dated_records(grower, plot):
    workbook = build_workbook(
        summary=[["Crop", "kg"], ["leek", 9]], log=[HEADER, ["2026-06-25", "leek", 2]]
    )

    result = await import_file(grower, plot, workbook)

    assert (result["sheetName"], result["totals"]["harvestKg"]) == ("log", 2)


@pytest.fixture
def two_season_workbook():
    return build_workbook(
        first=[HEADER, ["2025-06-25", "leek", 1]], second=[HEADER, ["2026-06-25", "leek", 2]]
    )


async def test_several_sheets_of_records_require_a_choice(grower, plot, two_season_workbook):
    response = await send_file(grower, plot, two_season_workbook)

    assert get_error(response) == (422, "import_sheet_name_required")


async def test_imports_the_chosen_sheet(grower, plot, two_season_workbook):
    result = await import_file(grower, plot, two_season_workbook, sheetName="second")

    assert result["totals"]["harvestKg"] == 2


async def test_reads_rows_beyond_the_declared_dimensions(grower, plot):
    workbook = build_workbook(log=[HEADER, ["2026-06-25", "leek", 2]])
    content = replace_sheet_xml(workbook, b"<sheetViews>", b'<dimension ref="A1"/><sheetViews>')

    assert (await preview_file(grower, plot, content))["importedCount"] == 1


@pytest.mark.parametrize(
    ("content", "code"),
    [
        pytest.param(b"", "empty_file", id="empty"),
        pytest.param(b"date,crop,kg\n", "empty_file", id="header only"),
        pytest.param(build_jpeg(), "unsupported_file", id="jpeg"),
        pytest.param(b"%PDF-1.7\n1 0 obj", "unsupported_file", id="pdf"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "unsupported_file", id="xls"),
        pytest.param(build_workbook(log=[HEADER])[:900], "unsupported_file", id="truncated"),
        pytest.param(b"a," * 200, "too_many_columns", id="columns"),
        pytest.param(b"a" * (limits.MAX_IMPORT_BYTES + 1), "file_too_large", id="bytes"),
        pytest.param(
            b"crop,kg\n" + b"leek,1\n" * (limits.MAX_IMPORT_ROWS + 1), "too_many_rows", id="rows"
        ),
    ],
)
async def test_refuses_an_unusable_file(grower, plot, content, code):
    assert get_error(await send_file(grower, plot, content)) == (422, code)


@pytest.mark.parametrize(
    ("xml", "count", "code"),
    [
        (b" ", limits.MAX_IMPORT_EXPANDED_BYTES, "file_too_large"),
        (b"<c/>", 2_000_000, "file_too_large"),
        (b"<row><c><v>1</v></c></row>", 2 * limits.MAX_IMPORT_ROWS, "too_many_rows"),
    ],
)
async def test_refuses_a_workbook_that_expands_past_a_limit(grower, plot, xml, count, code):
    content = replace_sheet_xml(build_workbook(log=[HEADER]), b"<row", xml * count + b"<row")

    assert get_error(await send_file(grower, plot, content)) == (422, code)


async def test_refuses_a_workbook_with_xml_entities(grower, plot):
    workbook = build_workbook(log=[HEADER, ["2026-06-25", "leek", 2]])
    doctype = b'<!DOCTYPE worksheet [<!ENTITY a "a">]>'
    content = replace_sheet_xml(workbook, b"<worksheet", doctype + b"<worksheet")

    assert get_error(await send_file(grower, plot, content)) == (422, "unsupported_file")


async def test_an_unclosed_quote_is_refused_with_its_row(grower, plot):
    content = 'date,crop,kg,note\n2026-06-25,leek,1,"thin\n2026-06-26,leek,2,\n'

    assert get_field_errors(await send_file(grower, plot, content)) == {"file.2": "malformed_csv"}
