import pytest

from cropkin.imports.schemas import MAX_DETAILED_ERROR_COUNT
from tests.imports.factories import import_file, preview_file, select_values

BAD_ROW_COUNT = MAX_DETAILED_ERROR_COUNT + 5
BAD_DATES = "date,crop,kg\n" + "someday,leek,1\n" * BAD_ROW_COUNT


async def test_limits_the_detailed_errors(grower, plot):
    result = await preview_file(grower, plot, BAD_DATES)

    assert (len(result["errors"]), result["errorCount"]) == (
        MAX_DETAILED_ERROR_COUNT,
        BAD_ROW_COUNT,
    )


async def test_a_group_lists_the_rows_beyond_the_detailed_errors(grower, plot):
    [group] = (await preview_file(grower, plot, BAD_DATES))["errorGroups"]

    assert group["rows"] == list(range(2, BAD_ROW_COUNT + 2))


async def test_sorts_the_groups_by_frequency(grower, plot):
    content = "date,crop,kg\nsomeday,leek,1\n2026-06-25,leek,few\n2026-06-25,leek,many"

    groups = (await preview_file(grower, plot, content))["errorGroups"]

    assert [(group["firstError"]["code"], group["rows"]) for group in groups] == [
        ("invalid_number", [3, 4]),
        ("invalid_date", [2]),
    ]


@pytest.mark.parametrize(
    ("line", "code"),
    [
        ("Total,,2", "total_row"),
        ("2026-06-25,Sous-total,2", "total_row"),
        ("2026-06-25,leek Total,2", "total_row"),
        (",Moyenne,2", "total_row"),
        (",TOTAL,2", "total_row"),
        (",,2", "missing_value"),
        ("date,crop,kg", "repeated_header"),
        ("2026-06-26,leek,1,5", "split_number"),
        ("2026-06-26,leek, winter,2", "too_many_cells"),
        ("2026-06-26,leek,2 L", "weight_required"),
    ],
)
async def test_imports_the_rows_around_an_unusable_one(grower, plot, line, code):
    content = f"date,crop,kg\n2026-06-25,leek,2\n\n{line}"

    result = await import_file(grower, plot, content, defaultDate="2026-06-01")

    assert result["totals"]["harvestKg"] == 2
    assert select_values(result["errors"], "row", "code") == [(4, code)]


async def test_reports_a_record_above_the_header(grower, plot):
    result = await preview_file(grower, plot, "2026-06-24,leek,1\ndate,crop,kg\n2026-06-25,leek,2")

    assert select_values(result["errors"], "row", "code") == [(1, "above_header")]
