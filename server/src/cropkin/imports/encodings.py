"""Guesses the encoding of a text file, and lists the readings that the user chooses from."""

import re
from itertools import islice

import chardet

from cropkin.core import limits
from cropkin.imports.errors import UnsupportedFileError
from cropkin.imports.options import CodePage
from cropkin.imports.schemas import EncodingSample

UNICODE_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be"]
NON_ASCII_BYTE = re.compile(rb"[\x80-\xff]")
WORD_START = re.compile(rb"\w*\Z")
WORD_END = re.compile(rb"[\w\x80-\xff]*")
SAMPLE_RADIUS = 12
SAMPLE_SEARCH_COUNT = 1_000


def guess_encoding(content: bytes) -> str:
    encoding = chardet.detect(
        content,
        # ISO-8859-1 is reported as cp1252, which then wins more of the close scores.
        include_encodings=[*UNICODE_ENCODINGS, *CodePage, "iso-8859-1"],
        prefer_superset=True,
        # The first accent can be in the last row.
        max_bytes=limits.MAX_IMPORT_BYTES,
        compat_names=False,
    )["encoding"]
    if encoding is None:
        raise UnsupportedFileError
    return encoding


def extract_word(content: bytes, index: int) -> bytes:
    start = WORD_START.findall(content, max(index - SAMPLE_RADIUS, 0), index)[0]
    return bytes(start + WORD_END.findall(content, index, index + SAMPLE_RADIUS)[0])


def list_encoding_samples(content: bytes, encoding: str) -> list[EncodingSample]:
    """Return one word in each of its readings, or [] for ASCII and Unicode, which have one."""
    if encoding in UNICODE_ENCODINGS or content.isascii():
        return []
    matches = islice(NON_ASCII_BYTE.finditer(content), SAMPLE_SEARCH_COUNT)
    sample_word = max(
        (extract_word(content, match.start()) for match in matches),
        key=lambda word: len({word.decode(code_page, "replace") for code_page in CodePage}),
    )
    samples: dict[str, EncodingSample] = {}
    for code_page in CodePage:
        text, is_used = sample_word.decode(code_page, "replace"), code_page == encoding
        if is_used or text not in samples:
            samples[text] = EncodingSample(encoding=code_page, text=text, is_used=is_used)
    return list(samples.values())
