"""Reads an uploaded CSV, TSV or XLSX file. The format comes from the content, not the name."""

import csv
from collections import Counter
from collections.abc import Iterable, Iterator
from io import BytesIO, StringIO, TextIOWrapper
from itertools import islice

from cropkin.core import limits
from cropkin.core.errors import InvalidFieldError
from cropkin.imports.encodings import guess_encoding, list_encoding_samples
from cropkin.imports.errors import (
    EmptyFileError,
    FileTooLargeError,
    TooManyColumnsError,
    TooManyRowsError,
    UnsupportedFileError,
)
from cropkin.imports.headers import HEADER_SEARCH_ROW_COUNT, MAX_READ_ROW_COUNT, find_header_fields
from cropkin.imports.options import ImportOptions
from cropkin.imports.rows import (
    MAX_SPREADSHEET_COLUMN_COUNT,
    MAX_SPREADSHEET_ROW_NUMBER,
    Sheet,
    iterate_rows,
)
from cropkin.imports.workbooks import read_workbook

ZIP_SIGNATURE = b"PK\x03\x04"
# XLS or an encrypted XLSX, and PDF.
UNSUPPORTED_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"%PDF")
# The comma is last, so that it loses a tie: it may be the decimal separator.
DELIMITERS = "\t;|,"
DELIMITER_SAMPLE_LENGTH = 32_768


def score_delimiter(sample: str, delimiter: str) -> tuple[int, int]:
    """Rank by recognized headers, then by equally long rows. Title rows defeat csv.Sniffer."""
    reader = csv.reader(StringIO(sample, newline=""), delimiter=delimiter, skipinitialspace=True)
    split_records = (record[: limits.MAX_IMPORT_COLUMNS] for record in reader if len(record) > 1)
    rows = list(islice(iterate_rows(split_records), HEADER_SEARCH_ROW_COUNT))
    row_counts_by_length = Counter(len(row.cells) for row in rows)
    return len(find_header_fields(rows)), max(row_counts_by_length.values(), default=0)


def iterate_checked_lines(lines: Iterable[str], delimiter: str) -> Iterator[str]:
    """Refuse an oversized line before csv.reader allocates each of its cells."""
    for number, line in enumerate(lines, start=1):
        if line.count(delimiter) >= MAX_SPREADSHEET_COLUMN_COUNT:
            raise TooManyColumnsError(row_number=number)
        yield line


def iterate_csv_records(file: TextIOWrapper, delimiter: str) -> Iterator[list[str]]:
    file.seek(0)
    lines = iterate_checked_lines(file, delimiter)
    # Without strict, an unclosed quote would absorb all later rows into one cell.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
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


def check_row_count(records: Iterable[list[str]]) -> None:
    """Count without keeping the records, so that a refusal takes little memory."""
    first_records = islice(records, MAX_SPREADSHEET_ROW_NUMBER)
    filled_records = (record for record in first_records if "".join(record).strip(" -"))
    if any(islice(filled_records, MAX_READ_ROW_COUNT, None)):
        raise TooManyRowsError


def read_text_file(content: bytes, encoding: str) -> Sheet:
    file = TextIOWrapper(BytesIO(content), encoding, newline="")
    sample = file.read(DELIMITER_SAMPLE_LENGTH)
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(sample, candidate))
    check_row_count(iterate_csv_records(file, delimiter))
    rows = iterate_rows(iterate_csv_records(file, delimiter))
    return Sheet(
        list(islice(rows, MAX_READ_ROW_COUNT)),
        delimiter=delimiter,
        encoding_samples=list_encoding_samples(content, encoding),
    )


def read_sheet(content: bytes, options: ImportOptions) -> Sheet:
    if len(content) > limits.MAX_IMPORT_BYTES:
        raise FileTooLargeError(max_bytes=limits.MAX_IMPORT_BYTES)
    if not content:
        raise EmptyFileError
    if content.startswith(UNSUPPORTED_SIGNATURES):
        raise UnsupportedFileError
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content, sheet_name=options.sheet_name)
    try:
        return read_text_file(content, options.encoding or guess_encoding(content))
    except UnicodeError as error:
        raise UnsupportedFileError from error
