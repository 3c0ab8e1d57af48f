"""Checks a workbook's raw XML, which takes a fraction of the time and memory of parsing it."""

import re
from typing import IO
from zipfile import ZipFile

from cropkin.core import limits
from cropkin.imports.errors import FileError, FileTooLargeError, TooManyRowsError
from cropkin.imports.headers import MAX_READ_ROW_COUNT

ROW_END_TAG = re.compile(rb"</(?:\w{1,20}:)?row>")
# openpyxl streams rows, but holds one row, and each other XML part, in memory as a whole.
MAX_TAGS_PER_ROW = 100_000
MAX_TAGS_PER_PART = 1_000_000
MIN_CHUNK_BYTES = 2**20


def check_tag_count(tag_count: int, *, max_count: int) -> None:
    if tag_count > max_count:
        raise FileError("file_too_large", f"a part of file has more than {max_count} XML tags")


def check_part(file: IO[bytes]) -> None:
    row_count = 0
    remainder = b""
    # remainder is scanned again with each chunk, so a growing chunk keeps the time linear.
    while chunk := file.read(max(MIN_CHUNK_BYTES, len(remainder))):
        *rows, remainder = ROW_END_TAG.split(remainder + chunk)
        check_tag_count(remainder.count(b"<"), max_count=MAX_TAGS_PER_PART)
        for row in rows:
            # row also holds the empty rows before it, which have no end tag.
            check_tag_count(row.count(b"<") - row.count(b"<row"), max_count=MAX_TAGS_PER_ROW)
            # A cell's value is in a <v> or an <is> element.
            row_count += b"v>" in row or b"is>" in row
        if row_count > MAX_READ_ROW_COUNT:
            raise TooManyRowsError


def check_expanded_size(archive: ZipFile) -> None:
    # zipfile never returns more than the declared size of a member.
    if sum(member.file_size for member in archive.infolist()) > limits.MAX_IMPORT_EXPANDED_BYTES:
        raise FileTooLargeError(max_bytes=limits.MAX_IMPORT_EXPANDED_BYTES)
    for member in archive.infolist():
        with archive.open(member) as file:
            check_part(file)
