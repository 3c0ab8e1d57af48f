import csv
import re
import unicodedata
from collections.abc import Iterable
from functools import cache
from importlib.resources import files
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.catalog.models import CustomCrop
from cropkin.catalog.schemas import Crop, Language, Region

COMBINING_ACCENTS = re.compile(r"[\u0300-\u036f]")


def read_catalog_rows(file_name: str) -> list[dict[str, str | None]]:
    text = (files("cropkin.catalog") / "data" / file_name).read_text(encoding="utf-8")
    return [
        {column: cell or None for column, cell in row.items()}
        for row in csv.DictReader(text.splitlines())
    ]


@cache
def load_crops() -> dict[str, Crop]:
    crops = map(Crop.model_validate, read_catalog_rows("crops.csv"))
    return {crop.id: crop for crop in crops}


@cache
def load_regions() -> dict[str, Region]:
    regions = map(Region.model_validate, read_catalog_rows("regions.csv"))
    return {region.code: region for region in regions}


def normalize_name(name: str) -> str:
    """Remove differences of case, Latin accents, apostrophe style and spacing."""
    decomposed = unicodedata.normalize("NFD", name.lower().replace("’", "'"))
    return " ".join(COMBINING_ACCENTS.sub("", decomposed).split())


@cache
def build_crop_index(language: Language) -> dict[str, str]:
    """Map normalized names to crop ids. Where the languages disagree, language wins."""
    english_index, french_index = {}, {}
    for crop in load_crops().values():
        for name in [crop.id, crop.name_en, crop.plural_en, *crop.synonyms_en]:
            english_index[normalize_name(name)] = crop.id
        for name in [crop.id, crop.name_fr, crop.plural_fr, *crop.synonyms_fr]:
            french_index[normalize_name(name)] = crop.id
    if language is Language.FRENCH:
        return english_index | french_index
    return french_index | english_index


async def find_crop_id(
    session: AsyncSession, *, owner_id: UUID, language: Language, name: str
) -> str | None:
    """Return the catalog id for name, or the owner's first spelling of that custom crop."""
    if name in load_crops():
        return name
    normalized_name = normalize_name(name)
    if crop_id := build_crop_index(language).get(normalized_name):
        return crop_id
    custom_crop = await session.get(CustomCrop, (owner_id, normalized_name))
    return custom_crop.name if custom_crop else None


async def resolve_crop(
    session: AsyncSession, *, owner_id: UUID, language: Language, name: str
) -> str:
    """Return the crop id for name, and register name as a custom crop when it has none."""
    if crop_id := await find_crop_id(session, owner_id=owner_id, language=language, name=name):
        return crop_id

    # If a concurrent request registered it first, the no-op update returns that spelling.
    result = await session.execute(
        insert(CustomCrop)
        .values(owner_id=owner_id, normalized_name=normalize_name(name), name=name)
        .on_conflict_do_update(constraint="pk_custom_crops", set_={"name": CustomCrop.name})
        .returning(CustomCrop.name)
    )
    return result.scalar_one()


async def resolve_crops(
    session: AsyncSession, *, owner_id: UUID, language: Language, names: Iterable[str]
) -> list[str]:
    """Return the distinct crop ids of names, in their first order."""
    crop_ids = [
        await resolve_crop(session, owner_id=owner_id, language=language, name=name)
        for name in names
    ]
    return list(dict.fromkeys(crop_ids))
