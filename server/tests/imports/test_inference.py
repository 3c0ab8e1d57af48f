import pytest

from tests.imports.factories import find_questions, import_file, preview_file, select_values

MIXED_SEPARATORS = "date;culture;poids (kg)\n25/06/2026;ail;1,250\n25/06/2026;ail;2.5"
US_DATES = "date,crop,kg\n06/01/2025,leek,1\n06/08/2025,leek,1"


def list_dates(result):
    return [row["at"][:10] for row in result["previewRows"]]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (MIXED_SEPARATORS, "required"),
        ("date;culture;kg;coût\n25/06/2026;ail;1,250;2.5", "required"),
        ('date,culture,kg,coût\n25/06/2026,ail,"1,250",2.5', "required"),
        ("date;crop;weight (g)\n25/06/2026;leek;1,250\n25/06/2026;leek;300", "required"),
        ("date;crop;weight;unit\n25/06/2026;leek;1,250;kg\n25/06/2026;leek;1,250;g", "required"),
        ("date;culture;kg\n25/06/2026;ail;1,250", "optional"),
    ],
)
async def test_lists_the_separator_question_for_an_ambiguous_number(
    grower, plot, content, expected
):
    result = await preview_file(grower, plot, content)

    assert select_values(find_questions(result, "decimal_separator"), "status") == [(expected,)]


async def test_a_decimal_comma_answer_keeps_decimal_points(grower, plot):
    content = f"{MIXED_SEPARATORS}\n25/06/2026;ail;2.300"

    result = await import_file(grower, plot, content, decimalSeparator="comma")

    assert result["totals"]["harvestKg"] == 6.05


async def test_an_answer_overrides_the_inferred_separator(grower, plot):
    content = "date;crop;kg\n25/06/2026;leek;1,250"

    result = await import_file(grower, plot, content, decimalSeparator="point")

    assert result["totals"]["harvestKg"] == 1250


@pytest.mark.parametrize(
    ("date_text", "expected"),
    [("66/09/2025", "required"), ("31/09/2025", "required"), ("16/09/2025", "optional")],
)
async def test_only_a_real_date_implies_the_order(grower, plot, date_text, expected):
    result = await preview_file(grower, plot, f"{US_DATES}\n{date_text},leek,1")

    questions = find_questions(result, "date_order")
    assert select_values(questions, "status", "sample") == [(expected, "06/01/2025")]


async def test_an_answer_overrides_the_inferred_order(grower, plot):
    content = f"{US_DATES}\n16/09/2025,leek,1"

    result = await import_file(grower, plot, content, dateOrder="month_first")

    assert list_dates(result) == ["2025-06-01", "2025-06-08"]
    assert select_values(result["errors"], "row", "code") == [(4, "invalid_date")]


@pytest.mark.parametrize(
    "content",
    [
        "Year,Date,crop,kg\n2023,25 June,leek,2\n2024,25 June,leek,3",
        "Year,Month,Day,crop,kg\n2023,6,25,leek,2\n2024,juin,25,leek,3",
        "Saison,crop,kg\n2023,leek,2\n2024,leek,3",
        "Season,Date,crop,kg\nSummer,2023-06-25,leek,2\nSummer,2024-06-25,leek,3",
    ],
)
async def test_a_year_column_completes_the_date(grower, plot, content):
    result = await import_file(grower, plot, content, defaultDate="2026-06-25")

    assert list_dates(result) == ["2023-06-25", "2024-06-25"]


async def test_a_remapped_date_keeps_the_year_column(grower, plot):
    content = "Year,Done,crop,kg\n2023,25 June,leek,2"

    result = await import_file(grower, plot, content, columns=[{"index": 1, "field": "date"}])

    assert list_dates(result) == ["2023-06-25"]


async def test_a_time_column_of_words_is_not_guessed(grower, plot):
    result = await import_file(grower, plot, "date,crop,kg,Time\n2026-06-25,leek,2,morning")

    assert (result["importedCount"], result["columns"][3]["field"]) == (1, None)


@pytest.mark.parametrize(
    ("kind", "content", "expected"),
    [
        ("date_order", f"{US_DATES}\n06/16/2025,leek,1", "month_first"),
        ("date_order", US_DATES, None),
        ("decimal_separator", "date;crop;kg\n25/06/2026;leek;1,250", "comma"),
    ],
)
async def test_a_question_states_the_inferred_answer(grower, plot, kind, content, expected):
    [question] = find_questions(await preview_file(grower, plot, content), kind)

    assert question["inferredAnswer"] == expected
