import pytest

from tests.imports.factories import (
    build_workbook,
    import_file,
    replace_sheet_xml,
    select_values,
)

FORMULA_CELL = b'<c r="D2"><f>C2*3</f><v /></c>'


def build_formula_workbook(header, cell_xml=FORMULA_CELL):
    rows = [["date", "crop", "kg", header], ["2026-06-25", "leek", 2, "=C2*3"]]
    workbook = build_workbook(Harvests=[*rows, ["2026-06-26", "leek", 1]])
    return replace_sheet_xml(workbook, FORMULA_CELL, cell_xml)


@pytest.mark.parametrize(
    "cell_xml",
    [
        FORMULA_CELL,
        b'<c r="D2" t="n"><f>C2*3</f></c>',
        b'<c r="D2" t="str"><f>C2*3</f></c>',
        b'<c r="D2"><f>C2*3</f><v>0</v></c>',
        b'<c r="D2"><f t="shared" si="0"/><v></v></c>',
    ],
)
async def test_a_formula_without_a_result_is_a_row_error(grower, plot, cell_xml):
    result = await import_file(grower, plot, build_formula_workbook("cost", cell_xml))

    assert select_values(result["errors"], "row", "code", "field") == [
        (2, "uncalculated_formula", "cost")
    ]


async def test_reads_the_saved_result_of_a_formula(grower, plot):
    workbook = build_formula_workbook("cost", b'<c r="D2"><f>C2*3</f><v>6</v></c>')

    await import_file(grower, plot, workbook)

    activity = (await grower.list_items("/activities"))[-1]
    assert select_values(activity["costs"], "amountEur") == [(6,)]


async def test_a_formula_that_gives_empty_text_is_an_empty_cell(grower, plot):
    workbook = build_formula_workbook("cost", b'<c r="D2" t="str"><f>""</f><v></v></c>')

    assert (await import_file(grower, plot, workbook))["importedCount"] == 2


async def test_a_formula_in_an_ignored_column_needs_no_result(grower, plot):
    result = await import_file(grower, plot, build_formula_workbook("checksum"))

    assert result["importedCount"] == 2


async def import_with_last_row(grower, plot, last_row):
    rows = [["date", "crop", "kg", "cost"], ["2026-06-25", "leek", 2, 6], last_row]
    return await import_file(grower, plot, build_workbook(Harvests=rows))


async def test_a_record_of_only_formulas_without_results_is_a_row_error(grower, plot):
    result = await import_with_last_row(grower, plot, ["=A2+1", "=B2", "=C2"])

    assert select_values(result["errors"], "row", "code", "column") == [
        (3, "uncalculated_formula", "date")
    ]


async def test_a_cost_formula_copied_below_the_records_is_an_empty_row(grower, plot):
    result = await import_with_last_row(grower, plot, [None, None, None, "=C3*3"])

    assert (result["importedCount"], result["errorCount"]) == (1, 0)
