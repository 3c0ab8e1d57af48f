import tracemalloc

import pytest

from cropkin.imports.errors import FileError
from cropkin.imports.files import read_sheet
from cropkin.imports.options import ImportOptions
from cropkin.imports.table import build_tables
from tests.imports.factories import build_workbook, replace_sheet_xml

MAX_PEAK_BYTES = 25 * 2**20


def measure_refusal_peak_bytes(content):
    tracemalloc.start()
    try:
        with pytest.raises(FileError):
            build_tables(read_sheet(content, ImportOptions()), [])
        return tracemalloc.get_traced_memory()[1]
    finally:
        tracemalloc.stop()


@pytest.mark.parametrize(
    ("text", "count"), [(b"2026-06-25,leek,1\n", 400_000), (b"ab,", 1_000_000)]
)
def test_refuses_a_text_file_without_loading_its_cells(text, count):
    assert measure_refusal_peak_bytes(b"date,crop,kg\n" + text * count) < MAX_PEAK_BYTES


@pytest.mark.parametrize(
    ("xml", "count"), [(b"<row><c><v>1</v></c></row>", 1_000_000), (b"<c><v>1</v></c>", 100_000)]
)
def test_refuses_a_workbook_without_loading_its_cells(xml, count):
    content = replace_sheet_xml(build_workbook(log=[["kg"]]), b"</row>", xml * count + b"</row>")

    assert measure_refusal_peak_bytes(content) < MAX_PEAK_BYTES
