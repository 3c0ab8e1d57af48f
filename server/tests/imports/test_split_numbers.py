import pytest

from tests.imports.factories import find_questions, import_file, preview_file, select_values


def build_file(headers, *rows):
    return "\n".join([f"date,crop,{headers}", *(f"2026-06-25,leek,{cells}" for cells in rows)])


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_file("kg", "1,5"), id="extra cell"),
        pytest.param(build_file("kg,note", "1,5,", "2.5,"), id="empty extra cell"),
        pytest.param(build_file("kg,note", "1,5"), id="omitted note"),
        pytest.param(build_file("kg,note", "1,5", "2,thin"), id="other notes"),
        pytest.param(build_file("kg,note", "1,5", "2.5"), id="typed with both separators"),
        pytest.param(build_file("kg,variety,note", "1,5,Bleu"), id="shifted variety"),
        pytest.param(build_file("kg,weather", "1,5", "2,rain"), id="ignored column"),
        pytest.param(build_file("kg,cost", "1,5", "2"), id="omitted cost"),
    ],
)
async def test_reports_an_unquoted_decimal_comma(grower, plot, content):
    result = await preview_file(grower, plot, content)

    assert select_values(result["errors"], "row", "code", "column", "value") == [
        (2, "split_number", "kg", "1,5")
    ]


async def test_reports_a_split_cost_with_its_currency(grower, plot):
    result = await preview_file(grower, plot, build_file("kg,cost,note", "2,3,50 €"))

    assert select_values(result["errors"], "column", "value") == [("cost", "3,50 €")]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_file("kg,cost", "1,5"), id="cost"),
        pytest.param(build_file("kg,cost", "1,5", "2.5"), id="cost beside a decimal point"),
        pytest.param(build_file("kg,cost", "1,5,", "2.5,3,"), id="final delimiter"),
        pytest.param(build_file("kg,note", "1,5", "2.5,thin"), id="decimal point"),
        pytest.param(build_file("kg,note", "1,5", '"2,5",thin'), id="quoted decimal comma"),
        pytest.param(build_file("kg,note", "1,5", "2,"), id="empty note written"),
        pytest.param(build_file("kg,note", "1,5 crates"), id="note with a count"),
        pytest.param(build_file("kg,cost,note", "1,5,thin", "2"), id="cost before a note"),
        pytest.param(build_file("hours,minutes,weight,note", "2,30,1 kg"), id="minor unit"),
        pytest.param(build_file("kg,week", "1,26"), id="ignored numbers"),
    ],
)
async def test_keeps_two_cells_when_the_file_shows_no_split(grower, plot, content):
    result = await preview_file(grower, plot, content)

    assert (result["errors"], result["previewRows"][0]["quantity"]) == ([], 1)


async def test_offers_a_question_about_the_split_number(grower, plot):
    result = await preview_file(grower, plot, build_file("kg,note", "1,5"))

    assert select_values(find_questions(result, "split_number"), "status", "sample") == [
        ("optional", "1,5")
    ]


@pytest.mark.parametrize(
    ("answer", "expected"), [("one_number", (1.5, "")), ("two_cells", (1, "5"))]
)
async def test_an_answer_selects_the_reading(grower, plot, answer, expected):
    result = await import_file(grower, plot, build_file("kg,note", "1,5"), splitNumber=answer)

    assert select_values(result["previewRows"], "quantity", "note") == [expected]


async def test_does_not_join_when_either_comma_can_be_decimal(grower, plot):
    result = await preview_file(
        grower, plot, build_file("kg,cost", "1,5,3"), splitNumber="one_number"
    )

    assert select_values(result["errors"], "code") == [("split_number",)]
