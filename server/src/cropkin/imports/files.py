"""Reads an uploaded CSV, TSV or XLSX file. The format comes from the content, not the name."""

import csv
from collections import Counter
from collections.abc import Iterator
from contextlib import closing
from io import BytesIO, StringIO
from itertools import islice
from zipfile import ZipFile

from bs4 import UnicodeDammit
from openpyxl import Workbook, load_workbook

from cropkin.core import limits
from cropkin.core.errors import InvalidFieldError
from cropkin.imports.errors import EmptyFileError, FileTooLargeError, UnsupportedFileError
from cropkin.imports.headers import HEADER_SEARCH_ROW_COUNT, find_header_fields
from cropkin.imports.options import ImportField
from cropkin.imports.rows import Row, Sheet, iterate_rows

ZIP_SIGNATURE = b"PK\x03\x04"
# XLS or an encrypted XLSX, and PDF.
UNSUPPORTED_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"%PDF")
# Tried in order on a file without a byte order mark. Statistical detectors misread short files.
EXCEL_ENCODINGS = ["utf-8", "windows-1252"]
# The comma is last, so that it loses a tie: it may be the decimal separator.
DELIMITERS = "\t;|,"
DELIMITER_SAMPLE_LENGTH = 32_768
# Enough to detect a table of more than MAX_IMPORT_ROWS below a header and a row of units.
MAX_READ_ROW_COUNT = limits.MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT + 2


def score_delimiter(sample: str, delimiter: str) -> tuple[int, int]:
    """Rank by recognized headers, then by equally long rows. Title rows defeat csv.Sniffer."""
    reader = csv.reader(StringIO(sample, newline=""), delimiter=delimiter, skipinitialspace=True)
    split_records = (record[: limits.MAX_IMPORT_COLUMNS] for record in reader if len(record) > 1)
    rows = list(islice(iterate_rows(split_records), HEADER_SEARCH_ROW_COUNT))
    row_counts_by_length = Counter(len(row.cells) for row in rows)
    return len(find_header_fields(rows)), max(row_counts_by_length.values(), default=0)


def iterate_csv_records(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without strict, an unclosed quote would absorb all later rows into one cell.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for record in reader:
            yield record
            row_number += 1
    except csv.Error as error:
        raise InvalidFieldError(
            "malformed_csv",
            f"row {row_number} has a misplaced quote or an oversized cell: {error}",
            field=f"file.{row_number}",
        ) from error


def read_text_file(content: bytes) -> Sheet:
    decoded = UnicodeDammit(content, user_encodings=EXCEL_ENCODINGS)
    text = decoded.unicode_markup
    if text is None or decoded.contains_replacement_characters:
        raise UnsupportedFileError
    sample = text[:DELIMITER_SAMPLE_LENGTH]
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(sample, candidate))
    rows = iterate_rows(iterate_csv_records(text, delimiter))
    return Sheet(list(islice(rows, MAX_READ_ROW_COUNT)), delimiter=delimiter)


def read_worksheet_rows(workbook: Workbook, name: str, *, max_count: int) -> list[Row]:
    worksheet = workbook[name]
    # The declared dimensions can be too small, which would hide rows.
    worksheet.reset_dimensions()
    return list(islice(iterate_rows(worksheet.iter_rows(values_only=True)), max_count))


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
        has_alternatives=len(dated_names) > 1,
    )


def read_workbook(content: bytes, *, sheet_name: str | None) -> Sheet:
    try:
        with ZipFile(BytesIO(content)) as archive:
            # zipfile never returns more than the declared size of a member.
            expanded_bytes = sum(member.file_size for member in archive.infolist())
        if expanded_bytes > limits.MAX_IMPORT_EXPANDED_BYTES:
            raise FileTooLargeError(max_bytes=limits.MAX_IMPORT_EXPANDED_BYTES)
        # With defusedxml installed, openpyxl refuses XML entity declarations.
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
        with closing(workbook):
            return select_sheet(workbook, sheet_name=sheet_name)
    except InvalidFieldError:
        raise
    except Exception as error:
        # openpyxl has no common base class for the errors that a damaged workbook causes.
        raise UnsupportedFileError from error


def read_sheet(content: bytes, *, sheet_name: str | None) -> Sheet:
    if len(content) > limits.MAX_IMPORT_BYTES:
        raise FileTooLargeError(max_bytes=limits.MAX_IMPORT_BYTES)
    if not content:
        raise EmptyFileError
    if content.startswith(UNSUPPORTED_SIGNATURES):
        raise UnsupportedFileError
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content, sheet_name=sheet_name)
    return read_text_file(content)
