"""The treatments as CSV. A value that the grower did not record stays blank."""

from datetime import date, timedelta
from decimal import Decimal
from typing import Literal

from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.activities.models import ActivityType, QuantityUnit
from cropkin.activities.schemas import ActivityFilters
from cropkin.exports import columns
from cropkin.exports.csv_format import CsvColumn, build_csv
from cropkin.exports.entries import Entry, stream_entry_pages
from cropkin.exports.schemas import RegisterExportQuery

M2_PER_HECTARE = 10_000
DECIMAL_PLACES = 6


def calculate_treated_hectares(entry: Entry) -> Decimal | None:
    area_m2 = entry.treatment.treated_area_m2
    return area_m2 / M2_PER_HECTARE if area_m2 else None


def calculate_dose_per_hectare(entry: Entry) -> Decimal | None:
    """Return kilograms, liters or units per hectare."""
    quantity, hectares = entry.activity.quantity, calculate_treated_hectares(entry)
    if quantity is None or hectares is None:
        return None
    if entry.activity.unit is QuantityUnit.GRAM:
        quantity /= 1000
    return round(quantity / hectares, DECIMAL_PLACES)


def get_dose_unit(entry: Entry) -> str | None:
    if calculate_dose_per_hectare(entry) is None:
        return None
    is_grams = entry.activity.unit is QuantityUnit.GRAM
    return f"{QuantityUnit.KILOGRAM if is_grams else columns.get_unit_symbol(entry)}/ha"


def get_degrees(entry: Entry, axis: Literal["lat", "lng"]) -> Decimal | None:
    """Return the activity's own coordinate, else its plot's unless that was only defaulted."""
    degrees = entry.activity.lat if axis == "lat" else entry.activity.lng
    if degrees is None and not entry.plot.is_location_defaulted:
        degrees = entry.plot.centroid[axis]
    return None if degrees is None else round(Decimal(degrees), DECIMAL_PLACES)


def calculate_earliest_harvest(entry: Entry) -> date | None:
    day_count = entry.treatment.pre_harvest_interval_days
    return None if day_count is None else entry.local_time.date() + timedelta(days=day_count)


def get_eppo_code(entry: Entry) -> str | None:
    return entry.catalog_crop.eppo_code if entry.catalog_crop else None


def format_siret(entry: Entry) -> str | None:
    siret = entry.owner.siret
    return siret and f"{siret[:3]} {siret[3:6]} {siret[6:9]} {siret[9:]}"


REGISTER_COLUMNS = [
    CsvColumn("SIRET", "SIRET", format_siret),
    columns.DATE,
    columns.TIME,
    columns.PLOT,
    CsvColumn("Latitude", "Latitude", lambda entry: get_degrees(entry, "lat")),
    CsvColumn("Longitude", "Longitude", lambda entry: get_degrees(entry, "lng")),
    columns.CROP,
    CsvColumn("EPPO code", "Code OEPP", get_eppo_code),
    columns.VARIETY,
    CsvColumn("Organic", "Agriculture biologique", lambda entry: entry.owner.is_organic),
    columns.GROWTH_STAGE,
    columns.PRODUCT,
    columns.AUTHORIZATION_NUMBER,
    columns.TARGET,
    columns.QUANTITY,
    columns.UNIT,
    CsvColumn("Treated area (ha)", "Surface traitée (ha)", calculate_treated_hectares),
    CsvColumn("Dose per hectare", "Dose par hectare", calculate_dose_per_hectare),
    CsvColumn("Dose unit", "Unité de dose", get_dose_unit),
    columns.PRE_HARVEST_INTERVAL,
    CsvColumn("Earliest harvest", "Récolte possible dès le", calculate_earliest_harvest),
    columns.NOTE,
]


async def build_register_csv(
    session: AsyncSession, *, owner: User, query: RegisterExportQuery
) -> bytes:
    language = query.language or owner.language
    filters = ActivityFilters.model_validate(dict(query) | {"type": [ActivityType.TREATMENT]})
    pages = stream_entry_pages(session, owner=owner, filters=filters, language=language)
    return await build_csv(REGISTER_COLUMNS, pages, language)
