"""Resolves the crop names of a file, and suggests catalog crops for unknown ones."""

import re
from collections.abc import Mapping
from decimal import Decimal
from difflib import get_close_matches
from functools import cache

from cropkin.catalog.schemas import Language
from cropkin.catalog.service import build_crop_index, load_crops, normalize_name
from cropkin.core import limits
from cropkin.imports.errors import RowError, RowErrorCode
from cropkin.imports.options import ImportField, ImportUnit
from cropkin.imports.readers.cells import CellReader
from cropkin.imports.rows import Row
from cropkin.imports.schemas import QuestionKind, QuestionStatus
from cropkin.imports.vocabulary import FRENCH_CROP_HEADERS, normalize_keyword

MIN_SPELLING_SIMILARITY = 0.82
NAME_WORD = re.compile(r"\w[\w'’-]*")


def is_fruit(crop_id: str) -> bool:
    return load_crops()[crop_id].category == "fruit"


def suggest_crop(name: str, language: Language) -> tuple[str | None, str | None]:
    """Return a catalog id and the rest of name as a variety: (tomato, Slicing)."""
    crop_index = build_crop_index(language)
    # Inventories invert names: "TOMATO, CHERRY".
    head, _, qualifier = name.partition(",")
    inverted_name = normalize_keyword(f"{qualifier} {head}")
    if crop_id := crop_index.get(inverted_name):
        return crop_id, None
    words = NAME_WORD.findall(name)
    for word_count in range(len(words), 0, -1):
        starts = list(range(len(words) - word_count + 1))
        # English puts the crop last: "Potato onion".
        if language is Language.ENGLISH and words == name.split():
            starts.insert(0, starts.pop())
        matches = []
        for start in starts:
            phrase = normalize_keyword(" ".join(words[start : start + word_count]))
            if crop_id := crop_index.get(phrase) or crop_index.get(phrase.replace(" ", "-")):
                matches.append((start, crop_id))
        if matches:
            # Varieties are named after fruits in either word order: "Tomato Yellow Pear".
            start, crop_id = min(matches, key=lambda match: not qualifier and is_fruit(match[1]))
            variety = " ".join(words[:start] + words[start + word_count :])
            return crop_id, (variety.title() if name.isupper() else variety) or None
    spellings = get_close_matches(inverted_name, crop_index, n=1, cutoff=MIN_SPELLING_SIMILARITY)
    return (crop_index[spellings[0]] if spellings else None), None


class CropResolver:
    def __init__(
        self, cells: CellReader, *, language: Language, custom_crops: Mapping[str, str]
    ) -> None:
        """custom_crops maps the owner's normalized custom crop names to their ids."""
        self.questions = cells.questions
        header = normalize_keyword(cells.table.get_header(ImportField.CROP))
        # "Endive" is one crop in a French file and another in an English one.
        is_french = header.startswith(FRENCH_CROP_HEADERS)
        self.language = Language.FRENCH if is_french else language
        self.catalog_ids = build_crop_index(self.language)
        self.known_ids = {**custom_crops, **self.catalog_ids}
        self.first_spellings: dict[str, str] = {}
        self.normalize_name = cache(normalize_name)
        self.choices = {normalize_name(choice.name): choice for choice in cells.options.crops}
        self.item_weights_g = {
            (normalize_name(item.crop), item.unit): item.weight_g
            for item in cells.options.item_weights
        }

    def find_crop_id(self, name: str) -> str | None:
        crop_id = self.known_ids.get(self.normalize_name(name))
        return crop_id or self.catalog_ids.get(normalize_keyword(name))

    def register_spelling(self, name: str) -> str:
        """Return the first spelling of name, which becomes the id of a custom crop."""
        key = self.normalize_name(name)
        is_full = len(self.first_spellings) >= limits.MAX_IMPORT_NEW_NAMES
        if is_full and key not in self.first_spellings:
            raise RowError(RowErrorCode.TOO_MANY_NAMES, ImportField.CROP)
        return self.first_spellings.setdefault(key, name)

    def resolve_crop(self, row: Row, name: str) -> tuple[str, str | None]:
        """Return the crop id and the chosen variety. Without a choice, name is a custom crop."""
        choice = self.choices.get(self.normalize_name(name))
        crop_id = self.find_crop_id(name)
        if crop_id is None:
            crop_id = self.register_spelling(name)
            status = QuestionStatus.ANSWERED if choice else QuestionStatus.OPTIONAL
            question = self.questions.record_question(
                row, QuestionKind.CROP, status, subject=crop_id
            )
            if question.row_count == 1:
                suggestion = suggest_crop(name, self.language)
                question.suggested_crop, question.suggested_variety = suggestion
        if choice is None:
            return crop_id, None
        return self.find_crop_id(choice.crop) or self.register_spelling(choice.crop), choice.variety

    def require_item_weight_g(self, row: Row, *, crop_id: str, unit: ImportUnit) -> Decimal:
        return self.questions.require_answer(
            row,
            QuestionKind.ITEM_WEIGHT,
            self.item_weights_g.get((normalize_name(crop_id), unit)),
            placeholder=Decimal(1),
            subject=crop_id,
            unit=unit,
        )
