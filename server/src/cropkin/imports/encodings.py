"""Guesses the encoding of a text file, and lists the readings that the user chooses from."""

import re
from collections.abc import Sequence
from itertools import islice, pairwise

import chardet

from cropkin.core import limits
from cropkin.imports.columns import is_catalog_name
from cropkin.imports.errors import UnsupportedFileError
from cropkin.imports.options import CodePage
from cropkin.imports.schemas import EncodingSample
from cropkin.imports.vocabulary import FIELDS_BY_HEADER, normalize_keyword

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


def has_inner_capital(word: str) -> bool:
    return any(first.islower() and second.isupper() for first, second in pairwise(word))


def is_known_name(word: str) -> bool:
    """The lookups ignore accents, so only its case excludes a garbled "LÈgume"."""
    has_regular_case = word.islower() or word.istitle() or word.isupper()
    return has_regular_case and (
        is_catalog_name(word) or normalize_keyword(word) in FIELDS_BY_HEADER
    )


def score_sample_word(word: bytes) -> tuple[int, bool, int]:
    """Rank by how well word tells the code pages apart."""
    readings = {word.decode(code_page, "replace") for code_page in CodePage}
    return len(readings), any(map(is_known_name, readings)), sum(map(has_inner_capital, readings))


def list_encoding_samples(content: bytes, encoding: str) -> list[EncodingSample]:
    """Return one word in each of its readings, or [] for ASCII and Unicode, which have one."""
    if encoding in UNICODE_ENCODINGS or content.isascii():
        return []
    matches = islice(NON_ASCII_BYTE.finditer(content), SAMPLE_SEARCH_COUNT)
    words = dict.fromkeys(extract_word(content, match.start()) for match in matches)
    sample_word = max(words, key=score_sample_word)
    samples: dict[str, EncodingSample] = {}
    for code_page in CodePage:
        text, is_used = sample_word.decode(code_page, "replace"), code_page == encoding
        if is_used or text not in samples:
            samples[text] = EncodingSample(encoding=code_page, text=text, is_used=is_used)
    return list(samples.values())


def is_encoding_answer_required(samples: Sequence[EncodingSample], *, has_options: bool) -> bool:
    """The guess stands when it alone spells a known name.

    When no reading does, a request without options also accepts it if all the others are garbled.
    """
    accepted_samples = [sample for sample in samples if is_known_name(sample.text)]
    if not accepted_samples and not has_options:
        accepted_samples = [sample for sample in samples if not has_inner_capital(sample.text)]
    is_guess_accepted = len(accepted_samples) == 1 and accepted_samples[0].is_used
    return bool(samples) and not is_guess_accepted
