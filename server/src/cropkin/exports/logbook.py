"""The logbook as CSV. The import recognizes every header in both languages."""

from functools import cache

from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.activities.models import ActivityType
from cropkin.catalog.schemas import Language
from cropkin.catalog.service import build_crop_index, load_crops, normalize_name
from cropkin.exports import columns
from cropkin.exports.csv_format import CsvColumn, build_csv
from cropkin.exports.entries import Entry, stream_entry_pages
from cropkin.exports.schemas import LogbookExportQuery

TYPE_NAMES = {
    ActivityType.SOWING: ("Sowing", "Semis"),
    ActivityType.HARVEST: ("Harvest", "Récolte"),
    ActivityType.WATERING: ("Watering", "Arrosage"),
    ActivityType.FERTILIZING: ("Fertilizing", "Fertilisation"),
    ActivityType.TREATMENT: ("Treatment", "Traitement"),
    ActivityType.MAINTENANCE: ("Maintenance", "Entretien"),
}


def join_cost_labels(entry: Entry) -> str:
    return ", ".join([line["label"] for line in entry.activity.costs if line["label"]])


LOGBOOK_COLUMNS = [
    columns.DATE,
    columns.TIME,
    CsvColumn("Type", "Type", lambda entry: entry.select_text(*TYPE_NAMES[entry.activity.type])),
    columns.PLOT,
    columns.CROP,
    columns.VARIETY,
    columns.QUANTITY,
    columns.UNIT,
    CsvColumn("Item count", "Nombre de pièces", lambda entry: entry.activity.item_count),
    CsvColumn("Labor (min)", "Temps de travail (min)", lambda entry: entry.activity.labor_min),
    CsvColumn("Cost (€)", "Coût (€)", lambda entry: entry.activity.cost_eur),
    CsvColumn("Cost label", "Libellé du coût", join_cost_labels),
    CsvColumn(
        "Sale price (€/kg)",
        "Prix de vente (€/kg)",
        lambda entry: entry.activity.sale_price_per_kg_eur,
    ),
    columns.NOTE,
    columns.PRODUCT,
    CsvColumn(
        "Compost or manure", "Compost ou fumier", lambda entry: entry.activity.is_compost or None
    ),
    columns.AUTHORIZATION_NUMBER,
    columns.TARGET,
    CsvColumn(
        "Treated area (m²)", "Surface traitée (m²)", lambda entry: entry.treatment.treated_area_m2
    ),
    columns.GROWTH_STAGE,
    columns.PRE_HARVEST_INTERVAL,
    CsvColumn("Plot area (m²)", "Surface de la parcelle (m²)", lambda entry: entry.plot.area_m2),
    CsvColumn("Cropkin ID", "Identifiant Cropkin", lambda entry: entry.activity.id),
]


@cache
def build_crop_search_text(crop_id: str, language: Language) -> str:
    crop = load_crops()[crop_id]
    names = [crop.name_en, crop.plural_en, crop.name_fr, crop.plural_fr]
    terms = map(normalize_name, [*names, *crop.synonyms_en, *crop.synonyms_fr])
    return " ".join(term for term in terms if build_crop_index(language)[term] == crop_id)


def contains_words(entry: Entry, words: list[str]) -> bool:
    """Match like the Logbook's search field, which runs on the phone."""
    activity, crop = entry.activity, entry.catalog_crop
    texts = [entry.crop_name, entry.plot.name, activity.variety, activity.product, activity.note]
    own_text = normalize_name(" ".join(filter(None, texts)))
    crop_text = build_crop_search_text(crop.id, entry.language) if crop else ""
    return all(word in own_text or word in crop_text for word in words)


async def build_logbook_csv(
    session: AsyncSession, *, owner: User, query: LogbookExportQuery
) -> bytes:
    language = query.language or owner.language
    pages = stream_entry_pages(session, owner=owner, filters=query, language=language)
    if words := normalize_name(query.query).split():
        pages = ((entry for entry in page if contains_words(entry, words)) async for page in pages)
    return await build_csv(LOGBOOK_COLUMNS, pages, language)
