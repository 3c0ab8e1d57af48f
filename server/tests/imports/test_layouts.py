from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.imports.factories import build_workbook, import_file, preview_file, select_values

ADJACENT_TABLES = (
    "date,crop,kg,,date,crop,kg\n2025-06-25,leek,2,,2026-06-25,pea,0.5\n,,,,2026-06-26,pea,1"
)
FIRST_TABLE = "date,crop,weight (kg),cost\n2025-06-25,leek,2,15\n\n"


def build_formatted_workbook(rows, *, merged_ranges=(), number_formats=()):
    workbook = load_workbook(BytesIO(build_workbook(log=rows)))
    for cell_range in merged_ranges:
        workbook.active.merge_cells(cell_range)
    for coordinate, number_format in number_formats:
        workbook.active[coordinate].number_format = number_format
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


@pytest.mark.parametrize(
    "second_table",
    [
        "Date,Crop,Weight (g),Cost\n2026-06-25,basil,500,4",
        "cost,date,crop,kg\n4,2026-06-25,basil,0.5",
        "DATE,CROP,WEIGHT (KG),COST\n2026-06-25,basil,0.5,4",
        "date,crop,weight,cost\n,,g,€\n2026-06-25,basil,500,4",
        "date,crop,note,g,cost\n2026-06-25,basil,Thin,500,4",
    ],
)
async def test_a_stacked_table_is_read_with_its_own_header(grower, plot, second_table):
    result = await import_file(grower, plot, FIRST_TABLE + second_table)

    assert (result["totals"]["harvestKg"], result["totals"]["costEur"]) == (2.5, 19)
    assert select_values(result["errors"], "row", "code") == [(4, "repeated_header")]


async def test_an_undated_record_with_header_words_does_not_start_a_table(grower, plot):
    content = "date,plot,crop,kg,note\n,Garden,,,check date\n2026-06-26,,leek,3,"

    assert (await preview_file(grower, plot, content))["totals"]["harvestKg"] == 3


async def test_a_column_choice_applies_by_name_to_a_stacked_table(grower, plot):
    content = f"{FIRST_TABLE}Cost,date,crop,kg\n4,2026-06-25,basil,0.5"

    result = await import_file(grower, plot, content, columns=[{"index": 3, "field": None}])

    assert (result["importedCount"], result["totals"]["costEur"]) == (2, 0)


async def test_a_merged_date_and_plot_apply_to_each_row(grower, plot):
    await grower.create_plot(name="North")
    rows = [
        ["plot", "date", "crop", "kg"],
        ["North", "2026-06-25", "leek", 2],
        [None, None, "pea", 3],
    ]
    content = build_formatted_workbook(rows, merged_ranges=["A2:A3", "B2:B3"])

    result = await preview_file(grower, plot, content)

    expected = [("North", "2026-06-25T10:00:00Z")] * 2
    assert select_values(result["previewRows"], "plotName", "at") == expected


async def test_a_merged_cost_counts_once(grower, plot):
    rows = [["date", "crop", "kg", "cost"], ["2026-06-25", "leek", 2, 15], ["2026-06-25", "pea", 3]]
    content = build_formatted_workbook(rows, merged_ranges=["D2:D3"])

    result = await preview_file(grower, plot, content)

    assert (result["importedCount"], result["totals"]["costEur"]) == (2, 15)


async def test_reads_the_unit_of_a_number_format(grower, plot):
    rows = [["date", "crop", "weight"], ["2026-06-25", "leek", 1.125], ["2026-06-25", "pea", 300]]
    number_formats = [("C2", '0.000" kg"'), ("C3", r"#,##0\ \g")]
    content = build_formatted_workbook(rows, number_formats=number_formats)

    result = await preview_file(grower, plot, content)

    assert select_values(result["previewRows"], "quantity", "unit") == [(1.125, "kg"), (300, "g")]


@pytest.mark.parametrize(
    ("coordinate", "number_format", "expected"),
    [
        ("C2", '0" bu"', [("unknown_unit",)]),
        ("D2", '"$"#,##0.00', [("unsupported_currency",)]),
        ("D2", "[$£-809]#,##0.00", [("unsupported_currency",)]),
        ("D2", r"#,##0.00\ [$€-40C]", []),
        ("D2", r'#,##0.00\ "€"', []),
    ],
)
async def test_reports_an_unsupported_unit_in_a_number_format(
    grower, plot, coordinate, number_format, expected
):
    rows = [["date", "crop", "kg", "cost"], ["2026-06-25", "leek", 2, 15]]
    content = build_formatted_workbook(rows, number_formats=[(coordinate, number_format)])

    result = await preview_file(grower, plot, content)

    assert select_values(result["errors"], "code") == expected


async def test_a_remark_beyond_the_last_header_keeps_its_row(grower, plot):
    result = await import_file(grower, plot, "date,crop,kg\n2026-06-25,leek,2,very thin")

    assert result["totals"]["harvestKg"] == 2


@pytest.mark.parametrize(
    "content",
    [
        ADJACENT_TABLES,
        "date,crop,kg,date,crop,kg\n2025-06-25,leek,2,2026-06-25,pea,0.5\n,,,2026-06-26,pea,1",
        "date,crop,kg,,Culture,Jour,g\n2025-06-25,leek,2,,Ail,2026-06-25,500\n2025-06-26,pea,1,,,,",
    ],
)
async def test_reads_both_of_two_adjacent_tables(grower, plot, content):
    result = await import_file(grower, plot, content)

    assert (result["importedCount"], result["totals"]["harvestKg"], result["errors"]) == (
        3,
        3.5,
        [],
    )


async def test_adjacent_tables_are_skipped_in_a_second_import(grower, plot):
    await import_file(grower, plot, ADJACENT_TABLES)

    result = await import_file(grower, plot, f"{ADJACENT_TABLES}\n2025-06-27,leek,4,,,,")

    assert (result["importedCount"], result["skippedCount"]) == (1, 3)


async def test_a_question_about_one_table_leaves_the_adjacent_row_ready(grower, plot):
    content = "date,crop,weight,,date,crop,kg\n2025-06-25,leek,2,,2026-06-25,pea,1"

    result = await preview_file(grower, plot, content)

    assert (result["importedCount"], result["pendingCount"]) == (1, 1)


async def test_reports_an_adjacent_summary_instead_of_counting_it(grower, plot):
    content = "date,crop,kg,,crop,total kg\n2026-06-25,leek,2,,leek,2"

    result = await import_file(grower, plot, content, defaultDate="2026-06-01")

    assert result["totals"]["harvestKg"] == 2
    assert select_values(result["errors"], "row", "code", "value") == [
        (2, "adjacent_table", "leek 2")
    ]


async def test_the_cost_of_an_adjacent_table_is_not_added_to_a_harvest(grower, plot):
    content = "date,crop,kg,,date,product,cost\n2026-06-25,leek,2,,2026-03-01,Twine,8"

    assert (await import_file(grower, plot, content))["totals"]["costEur"] == 0


async def test_an_empty_column_does_not_split_one_table(grower, plot):
    content = "Sowing date,Crop,,Harvest date,kg\n2026-03-01,leek,,2026-06-25,2"

    result = await import_file(grower, plot, content)

    assert select_values(result["previewRows"], "at", "quantity") == [("2026-06-25T10:00:00Z", 2)]


async def test_a_merged_date_applies_in_an_adjacent_table(grower, plot):
    rows = [
        ["date", "crop", "kg", None, "date", "crop", "kg"],
        ["2025-06-25", "leek", 1, None, "2026-06-25", "leek", 2],
        [None, None, None, None, None, "pea", 3],
    ]

    result = await preview_file(
        grower, plot, build_formatted_workbook(rows, merged_ranges=["E2:E3"])
    )

    assert result["totals"]["harvestKg"] == 6


async def test_the_default_year_does_not_apply_to_an_adjacent_table(grower, plot):
    content = "2024,,,,2025,,\ndate,crop,kg,,date,crop,kg\n25-Jun,leek,2,,26-Jun,leek,3"

    result = await import_file(grower, plot, content, defaultYear=2024)

    assert select_values(result["errors"], "code", "value") == [("missing_year", "26-Jun")]
