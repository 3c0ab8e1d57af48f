"""One group per skill level, catalog crop and region. None is stored, so none needs seeding."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache, cached_property, lru_cache
from uuid import UUID, uuid5

from cropkin.accounts.models import SkillLevel
from cropkin.catalog.schemas import Language, Region
from cropkin.catalog.service import load_crops, load_regions, normalize_name
from cropkin.community.schemas import GroupKind, GroupSummary
from cropkin.core.errors import NotFoundError
from cropkin.core.geo import calculate_distance_km

# Stored memberships and posts refer to ids derived from this value.
GROUP_ID_NAMESPACE = UUID("6f1d5c0e-8a47-4b39-9c52-3e7b1a90d4f6")

SKILL_GROUP_NAMES = {
    SkillLevel.AMATEUR: ("Amateur gardeners", "Jardiniers amateurs"),
    SkillLevel.PRO: ("Professional growers", "Producteurs professionnels"),
}


def get_group_id(kind: GroupKind, key: str) -> UUID:
    return uuid5(GROUP_ID_NAMESPACE, f"{kind}:{key}")


@dataclass(frozen=True)
class Group:
    kind: GroupKind
    key: str
    name_en: str
    name_fr: str
    synonyms: tuple[str, ...] = ()
    region: Region | None = None

    @cached_property
    def id(self) -> UUID:
        return get_group_id(self.kind, self.key)

    @cached_property
    def search_text(self) -> str:
        return normalize_name(" ".join([self.name_en, self.name_fr, *self.synonyms]))

    def get_name(self, language: Language) -> str:
        return self.name_fr if language is Language.FRENCH else self.name_en

    def get_country_name(self, language: Language) -> str | None:
        if self.region is None:
            return None
        return self.region.country_fr if language is Language.FRENCH else self.region.country_en

    def build_summary(self, language: Language) -> GroupSummary:
        return GroupSummary(id=self.id, kind=self.kind, key=self.key, name=self.get_name(language))


def generate_groups() -> Iterator[Group]:
    for skill_level, names in SKILL_GROUP_NAMES.items():
        yield Group(GroupKind.SKILL, skill_level.value, *names)
    for crop in load_crops().values():
        synonyms = (crop.plural_en, crop.name_fr, *crop.synonyms_en, *crop.synonyms_fr)
        yield Group(GroupKind.CROP, crop.id, f"{crop.name_en} growers", crop.plural_fr, synonyms)
    for region in load_regions().values():
        synonyms = (region.name, region.country_en, region.country_fr)
        yield Group(GroupKind.REGION, region.code, region.name_en, region.name_fr, synonyms, region)


@cache
def load_groups() -> dict[UUID, Group]:
    return {group.id: group for group in generate_groups()}


def get_group(group_id: UUID) -> Group:
    if group_id not in load_groups():
        raise NotFoundError("group", group_id)
    return load_groups()[group_id]


def find_group(kind: GroupKind, key: str | None) -> Group | None:
    """Return None when key is None or a custom crop."""
    return load_groups().get(get_group_id(kind, key)) if key else None


@lru_cache(maxsize=64)
def sort_groups(*, language: Language, region_code: str | None, is_us_english: bool) -> list[Group]:
    """Return skill groups, then crops by name, then regions by distance from region_code."""
    origin = load_regions()[region_code].position if region_code else None
    kinds = [GroupKind.SKILL, GroupKind.CROP, GroupKind.REGION]

    def get_sort_key(group: Group) -> tuple[int, float, str]:
        distance_km = (
            calculate_distance_km(origin, group.region.position) if origin and group.region else 0
        )
        is_us_crop_group = is_us_english and group.kind is GroupKind.CROP
        us_name = load_crops()[group.key].name_en_us if is_us_crop_group else None
        name = us_name or group.get_name(language)
        return kinds.index(group.kind), distance_km, normalize_name(name)

    return sorted(load_groups().values(), key=get_sort_key)
