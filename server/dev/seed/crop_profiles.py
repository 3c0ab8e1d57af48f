"""Details that the catalog lacks. The figures are model-estimated, for sample data only."""

from cropkin.catalog.schemas import Crop

DEFAULT_YIELD_KG_M2 = 2.5
ESTIMATED_YIELDS_KG_M2 = {
    "basil": 0.8,
    "chives": 0.6,
    "coriander": 0.6,
    "cucumber": 8.0,
    "parsley": 1.0,
    "radish": 1.5,
    "spring_onion": 1.5,
}
DEFAULT_SOWING_MONTH = 4
DEFAULT_DAYS_TO_HARVEST = 90
TRANSPLANTED_CROP_IDS = {"garlic", "jerusalem_artichoke", "potato", "shallot", "sweet_potato"}
VARIETIES = {
    "basil": ["Genovese"],
    "beetroot": ["Chioggia", "Crapaudine"],
    "carrot": ["Nantaise", "Touchon"],
    "courgette": ["Black Beauty", "Ronde de Nice"],
    "cucumber": ["Marketmore"],
    "green_bean": ["Contender", "Fin de Bagnols"],
    "kale": ["Nero di Toscana"],
    "lambs_lettuce": ["Verte de Cambrai"],
    "leek": ["Bleu de Solaise", "Carentan"],
    "lettuce": ["Reine de Mai", "Merveille des quatre saisons"],
    "onion": ["Rosé de Roscoff"],
    "potato": ["Charlotte", "Désirée"],
    "radish": ["French Breakfast"],
    "spinach": ["Géant d’hiver"],
    "strawberry": ["Gariguette", "Mara des Bois"],
    "tomato": ["Cœur de bœuf", "Marmande", "Noire de Crimée"],
}
# Crops that are counted in heads or bunches.
ITEM_WEIGHTS_G = {
    "cabbage": 1200,
    "cauliflower": 900,
    "chives": 50,
    "coriander": 60,
    "cucumber": 400,
    "escarole": 500,
    "lettuce": 350,
    "parsley": 80,
    "radish": 250,
    "spring_onion": 200,
}


def get_yield_kg_m2(crop: Crop) -> float:
    return float(crop.yield_kg_m2 or ESTIMATED_YIELDS_KG_M2.get(crop.id, DEFAULT_YIELD_KG_M2))


def is_transplanted(crop: Crop) -> bool:
    return crop.is_perennial or not crop.planting_months_outdoor or crop.id in TRANSPLANTED_CROP_IDS


def get_sowing_month(crop: Crop) -> int:
    return min(crop.planting_months_outdoor, default=DEFAULT_SOWING_MONTH)


def list_harvest_months(crop: Crop) -> list[int]:
    """Return the catalog's harvest months, except those in which the sowing is still growing."""
    growth_month_count = round((crop.days_to_first_harvest or DEFAULT_DAYS_TO_HARVEST) / 30)
    sowing_month = get_sowing_month(crop)
    growth_months = range(sowing_month, sowing_month + growth_month_count)
    return [
        month for month in crop.harvest_months if month not in growth_months
    ] or crop.harvest_months
