from enum import StrEnum
from typing import Annotated, Literal

from pydantic import BeforeValidator

from cropkin.core.schemas import Coordinate, JsonDecimal, Schema


class Language(StrEnum):
    ENGLISH = "en"
    FRENCH = "fr"


def build_list_validator(separator: str) -> BeforeValidator:
    """Build a validator that reads a CSV cell as a list, and an empty cell as []."""
    return BeforeValidator(
        lambda value: value.split(separator) if isinstance(value, str) else value or []
    )


class Crop(Schema):
    id: str
    name_en: str
    name_fr: str
    plural_en: str
    plural_fr: str
    # Set where US usage differs from name_en. synonyms_en lists both, so that they resolve.
    name_en_us: str | None = None
    plural_en_us: str | None = None
    synonyms_en: Annotated[list[str], build_list_validator("|")]
    synonyms_fr: Annotated[list[str], build_list_validator("|")]
    category: Literal["vegetable", "fruit", "herb"]
    family: str
    is_perennial: bool
    eppo_code: str | None
    planting_months_outdoor: Annotated[list[int], build_list_validator(" ")]
    harvest_months: Annotated[list[int], build_list_validator(" ")]
    days_to_first_harvest: int | None
    frost_tolerance: Literal["tender", "half-hardy", "hardy"] | None
    yield_kg_m2: JsonDecimal | None
    price_eur_kg: JsonDecimal
    shop_co2e_kg_per_kg: JsonDecimal | None


class Region(Schema):
    code: str
    name: str
    name_en: str
    name_fr: str
    country_en: str
    country_fr: str
    lat: float
    lng: float

    @property
    def position(self) -> Coordinate:
        return Coordinate(lat=self.lat, lng=self.lng)
