import pytest

from tests.imports.factories import (
    import_file,
    post_import_without_options,
    preview_file,
    select_values,
    send_file,
)
from tests.responses import get_error

CODE_PAGES = ["cp1252", "mac-roman", "cp850"]
FRENCH_FILE = "date;culture;quantité\r\n25/06/2026;Mâche;1,5\r\n"
NOTE_FILE = "date;crop;kg;note\n2026-06-25;leek;2;Sold to the café"


@pytest.mark.parametrize("encoding", [*CODE_PAGES, "utf-8-sig", "utf-8", "utf-16", "utf-16-le"])
async def test_reads_a_french_file_in_each_excel_encoding(grower, plot, encoding):
    await post_import_without_options(grower, plot, FRENCH_FILE.encode(encoding), "harvest")

    assert select_values(await grower.list_items("/activities"), "at", "crop", "quantity") == [
        ("2026-06-25T10:00:00Z", "lambs_lettuce", 1.5)
    ]


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8"])
async def test_reads_a_first_accent_at_the_end_of_a_long_file(grower, plot, encoding):
    ascii_rows = f"2026-06-25;leek;1;{'thin ' * 900}\n" * 50
    content = f"date;crop;kg;note\n{ascii_rows}2026-06-25;Mâche;1;".encode(encoding)

    result = (await post_import_without_options(grower, plot, content, "harvest")).json()

    assert select_values(result["totals"]["crops"], "crop") == [("leek",), ("lambs_lettuce",)]


@pytest.mark.parametrize("encoding", CODE_PAGES)
async def test_an_accented_header_confirms_the_guess(grower, plot, encoding):
    result = await import_file(grower, plot, FRENCH_FILE.encode(encoding), defaultUnit="kg")

    assert select_values(result["totals"]["crops"], "crop") == [("lambs_lettuce",)]


async def test_a_later_header_confirms_the_guess(grower, plot):
    content = "date;surface (m²);culture;kg;coût\n2026-06-25;20;leek;2;3".encode("cp1252")

    assert (await import_file(grower, plot, content))["importedCount"] == 1


@pytest.mark.parametrize("encoding", CODE_PAGES)
async def test_a_code_page_requires_an_answer(grower, plot, encoding):
    response = await send_file(grower, plot, NOTE_FILE.encode(encoding))

    assert get_error(response) == (422, "import_encoding_required")


@pytest.mark.parametrize(
    ("text", "encoding"),
    [
        ("date;crop;kg\n25/06/2026;Mâche;1", "mac-roman"),
        ("DATE;CROP;KG;VARIÉTÉ\n25/06/2026;AIL;1;ROSE", "cp850"),
        ("date;culture;kg;note\r\n25/06/2026;Pourpier;1,5;marché", "cp1252"),
    ],
)
async def test_a_request_without_options_is_refused_after_a_wrong_guess(
    grower, plot, text, encoding
):
    response = await post_import_without_options(grower, plot, text.encode(encoding), "harvest")

    assert get_error(response) == (422, "import_encoding_required")


@pytest.mark.parametrize("note", ["Sold to the café", "20 m², à côté du pré"])
async def test_a_request_without_options_reads_a_windows_note(grower, plot, note):
    content = f"date;crop;kg;note\n2026-06-25;leek;2;{note}".encode("cp1252")

    await post_import_without_options(grower, plot, content, "harvest")

    assert select_values(await grower.list_items("/activities"), "note") == [(note,)]


@pytest.mark.parametrize("encoding", CODE_PAGES)
@pytest.mark.parametrize("note", ["à midi", "CAFÉ", "20°"])
async def test_a_request_without_options_is_refused_for_an_ambiguous_note(
    grower, plot, note, encoding
):
    content = f"date;crop;kg;note\n2026-06-25;leek;2;{note}".encode(encoding)

    response = await post_import_without_options(grower, plot, content, "harvest")

    assert get_error(response) == (422, "import_encoding_required")


@pytest.mark.parametrize("note", ["20 m²", "5 €"])
async def test_a_request_without_options_is_refused_for_a_lone_windows_symbol(grower, plot, note):
    content = f"date;crop;kg;note\n2026-06-25;leek;2;{note}".encode("cp1252")

    response = await post_import_without_options(grower, plot, content, "harvest")

    assert get_error(response) == (422, "import_encoding_required")


async def test_an_imported_file_does_not_ask_its_encoding_again(grower, plot):
    content = NOTE_FILE.encode("cp1252")
    await import_file(grower, plot, content, encoding="cp1252")

    assert (await preview_file(grower, plot, content))["questions"] == []


async def test_lists_a_word_in_each_code_page(grower, plot):
    result = await preview_file(grower, plot, FRENCH_FILE.encode("cp1252"))

    assert select_values(result["encodingSamples"], "encoding", "text", "isUsed") == [
        ("cp1252", "quantité", True),
        ("mac-roman", "quantitÈ", False),
        ("cp850", "quantitÚ", False),
    ]


async def test_lists_equal_readings_once(grower, plot):
    content = "date;crop;kg;note\n2026-06-25;leek;2;£4".encode("cp1252")

    result = await preview_file(grower, plot, content)

    assert select_values(result["encodingSamples"], "text") == [("£4",), ("ú4",)]


@pytest.mark.parametrize(
    "content", [FRENCH_FILE.encode(), FRENCH_FILE.encode("utf-16"), b"crop;kg\nleek;2"]
)
async def test_lists_no_sample_for_a_certain_encoding(grower, plot, content):
    assert (await preview_file(grower, plot, content))["encodingSamples"] == []


async def test_an_answered_question_stays_listed(grower, plot):
    content = "date;crop;kg\n25/06/2026;Mâche;1".encode("mac-roman")

    result = await preview_file(grower, plot, content, encoding="mac-roman")

    assert ("encoding", "answered") in select_values(result["questions"], "kind", "status")


async def test_the_chosen_encoding_overrides_the_guess(grower, plot):
    result = await import_file(grower, plot, NOTE_FILE.encode("cp1252"), encoding="cp850")

    assert result["previewRows"][0]["note"] == "Sold to the cafÚ"


async def test_refuses_a_chosen_encoding_that_cannot_decode_the_file(grower, plot):
    response = await send_file(
        grower, plot, "crop;kg\nFève;2".encode("mac-roman"), encoding="cp1252"
    )

    assert get_error(response) == (422, "unsupported_file")


async def test_the_same_file_adds_nothing_under_another_encoding(grower, plot):
    content = NOTE_FILE.encode("cp1252")
    await import_file(grower, plot, content, encoding="cp850")

    result = await import_file(grower, plot, content, encoding="cp1252")

    assert (result["importedCount"], result["skippedCount"]) == (0, 1)
