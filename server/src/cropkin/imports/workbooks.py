import re
from contextlib import closing
from functools import lru_cache
from io import BytesIO
from itertools import islice
from zipfile import ZipFile

from openpyxl import Workbook
from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import column_index_from_string

from cropkin.core import limits
from cropkin.core.errors import InvalidFieldError
from cropkin.imports import vocabulary
from cropkin.imports.errors import EmptyFileError, UnsupportedFileError
from cropkin.imports.headers import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_READ_ROW_COUNT,
    find_header_fields,
    split_header,
)
from cropkin.imports.numbers import is_ambiguous_number
from cropkin.imports.options import ImportField
from cropkin.imports.rows import (
    CellPosition,
    Row,
    Sheet,
    convert_cell,
    iterate_rows,
)
from cropkin.imports.workbook_limits import check_expanded_size

MERGED_RANGE = re.compile(rb"""mergeCell\s+ref=["']([A-Z]{1,2})(\d{1,7}):[A-Z]{1,3}(\d{1,7})""")
FORMULA_CELL = re.compile(
    rb"""<(?:\w+:)?c r="([A-Z]{1,2})(\d{1,7})"(?P<attributes>[^<>]*)>"""
    rb"""<(?:\w+:)?f\b[^<]*(?:</(?:\w+:)?f>)?(?:<(?:\w+:)?v\b[^<>]*>(?P<result>[^<]*))?"""
)
# 0.0" kg" or 0\ \k\g. A comma after the digits would scale the displayed number.
SUFFIXED_NUMBER_FORMAT = re.compile(r'(?:General|[#0,.]*[#0])((?:"[^"]*"|\\.| )+)(?:;|$)')


@lru_cache
def find_format_unit(number_format: str) -> str | None:
    # "[$" opens a locale tag: [$£-809].
    words = split_header(number_format.replace("[$", "["))
    if currencies := vocabulary.OTHER_CURRENCY_KEYWORDS.intersection(words):
        return min(currencies)
    match = SUFFIXED_NUMBER_FORMAT.match(number_format)
    return vocabulary.normalize_keyword(re.sub(r'["\\]', "", match[1])) if match else None


def append_format_unit(value: float, number_format: str) -> float | str:
    unit = find_format_unit(number_format[: limits.MAX_LABEL_LENGTH])
    if not unit:
        return value
    number_text = str(convert_cell(value))
    # A fourth decimal keeps 1.125 from being read as thousands.
    return f"{number_text}{'0' if is_ambiguous_number(number_text) else ''} {unit}"


def get_cell_position(match: re.Match[bytes]) -> CellPosition:
    return int(match[2]), column_index_from_string(match[1].decode()) - 1


def has_saved_result(formula: re.Match[bytes], *, requests_recalculation: bool) -> bool:
    """Programs that do not calculate omit the result, or write 0 and request a recalculation."""
    if formula["result"] == b"":
        return b't="str"' in formula["attributes"]
    return formula["result"] is not None and not (
        requests_recalculation and formula["result"] == b"0"
    )


def add_merges_and_formulas(sheet: Sheet, reader: ExcelReader) -> Sheet:
    """Scan the raw XML, because a read-only worksheet of values exposes neither."""
    paths = {item.name: relation.target for item, relation in reader.parser.find_sheets()}
    xml = reader.archive.read(paths[str(sheet.name)])
    workbook_xml = reader.archive.read(reader.parser.workbook_part_name)
    requests_recalculation = b'fullCalcOnLoad="1"' in workbook_xml
    return sheet._replace(
        merged_ranges={
            get_cell_position(match): int(match[3]) for match in MERGED_RANGE.finditer(xml)
        },
        uncalculated_cells=frozenset(
            get_cell_position(formula)
            for formula in FORMULA_CELL.finditer(xml)
            if not has_saved_result(formula, requests_recalculation=requests_recalculation)
        ),
    )


def read_worksheet_rows(workbook: Workbook, name: str, *, max_count: int) -> list[Row]:
    worksheet = workbook[name]
    # The declared dimensions can be too small, which would hide rows.
    worksheet.reset_dimensions()
    records = (
        [
            append_format_unit(cell.value, cell.number_format)
            if isinstance(cell.value, int | float) and cell.has_style
            else cell.value
            for cell in cells
        ]
        for cells in worksheet.iter_rows()
    )
    return list(islice(iterate_rows(records), max_count))


def select_sheet(workbook: Workbook, *, sheet_name: str | None) -> Sheet:
    """Default to the first visible sheet with dated records, else the best recognized one."""
    fields_by_name = {
        sheet.title: find_header_fields(rows)
        for sheet in workbook.worksheets
        if sheet.sheet_state == "visible"
        and (rows := read_worksheet_rows(workbook, sheet.title, max_count=HEADER_SEARCH_ROW_COUNT))
    }
    if not fields_by_name:
        raise EmptyFileError
    dated_names = [name for name, fields in fields_by_name.items() if fields > {ImportField.DATE}]
    if sheet_name is None:
        best_name = max(fields_by_name, key=lambda name: len(fields_by_name[name]))
        sheet_name = dated_names[0] if dated_names else best_name
    elif sheet_name not in fields_by_name:
        raise InvalidFieldError(
            "unknown_sheet", "sheetName is not in sheetNames", field="options.sheetName"
        )
    return Sheet(
        read_worksheet_rows(workbook, sheet_name, max_count=MAX_READ_ROW_COUNT),
        name=sheet_name,
        workbook_sheet_names=list(fields_by_name),
        has_several_dated_sheets=len(dated_names) > 1,
    )


def read_workbook(content: bytes, *, sheet_name: str | None) -> Sheet:
    try:
        with ZipFile(BytesIO(content)) as archive:
            check_expanded_size(archive)
        # With defusedxml installed, openpyxl refuses XML entity declarations.
        reader = ExcelReader(BytesIO(content), read_only=True, data_only=True, keep_links=False)
        reader.read()
        with closing(reader.wb) as workbook:
            return add_merges_and_formulas(select_sheet(workbook, sheet_name=sheet_name), reader)
    except InvalidFieldError:
        raise
    except Exception as error:
        # openpyxl has no common base class for the errors that a damaged workbook causes.
        raise UnsupportedFileError from error
