"""The English and French words of growers' spreadsheets, in the form of normalize_keyword."""

import unicodedata
from decimal import Decimal
from typing import TypeVar

from cropkin.activities.models import ActivityType, QuantityUnit
from cropkin.catalog.service import normalize_name
from cropkin.core.units import KG_PER_POUND
from cropkin.imports.options import ImportField, ImportUnit, LaborUnit

ValueT = TypeVar("ValueT")

ASCII_EQUIVALENTS = str.maketrans({"œ": "oe"} | dict.fromkeys("\u2010\u2013\u2014\u2212", "-"))


def normalize_keyword(text: str) -> str:
    """Extend normalize_name to character width, dash style and a final period."""
    name = normalize_name(unicodedata.normalize("NFKC", text))
    return name.translate(ASCII_EQUIVALENTS).replace("(s)", "").rstrip(". ")


def build_keyword_index(keywords_by_value: dict[ValueT, str]) -> dict[str, ValueT]:
    return {
        keyword: value
        for value, keywords in keywords_by_value.items()
        for keyword in keywords.split(", ")
    }


# Where two columns match one field, the earlier name wins.
FIELDS_BY_HEADER = build_keyword_index(
    {
        ImportField.DATE: "date, datetime, timestamp, horodateur, day, jour, when, harvested on, "
        "first harvest, first harvest date, premiere recolte, debut recolte, date debut recolte",
        ImportField.TIME: "time, start time, heure, heure debut",
        ImportField.TYPE: "activity type, type activite, type intervention, activity, activite, "
        "type, operation, intervention, action, task, tache",
        ImportField.PLOT: "plot, parcelle, field, champ, bed, planche, garden, jardin, potager, "
        "location, emplacement, lieu, ilot, plot number, bed number, n parcelle, no parcelle, "
        "numero parcelle, n planche, no planche, numero planche",
        ImportField.PLOT_AREA: "plot area, field area, surface parcelle",
        ImportField.CROP: "crop, culture, vegetable, legume, crop type, type culture, type legume, "
        "veg, veggie, plant, plante, species, espece, produce, fruit, item",
        ImportField.VARIETY: "variety, varieties, variete, cultivar",
        ImportField.QUANTITY: "weight, poids, wt, pesee, quantity, quantite, qty, qte, yield, "
        "rendement, volume, harvest, harvested, recolte, production, amount, dose, dosage",
        ImportField.UNIT: "unit, unite, uom, unit measure, unite mesure, weight unit, "
        "quantity unit",
        ImportField.ITEM_COUNT: "item count, nombre pieces, nombre",
        ImportField.LABOR: "labor, labour, main oeuvre, labor time, labour time, time spent, "
        "temps travail, temps passe, temps, duration, duree, travail, hours, heures",
        ImportField.COST: "cost, cout, expense, depense, frais",
        ImportField.COST_LABEL: "cost label, libelle cout",
        ImportField.SALE_PRICE: "sale price, selling price, prix vente, price, prix",
        ImportField.PRODUCT: "product, produit, produit commercial, nom commercial, fertilizer, "
        "fertiliser, engrais, intrant",
        ImportField.COMPOST: "compost or manure, compost ou fumier",
        ImportField.AUTHORIZATION_NUMBER: "authorization number, authorisation number, amm, "
        "n amm, no amm, numero amm, numero autorisation",
        ImportField.TARGET: "target, cible, pest, ravageur",
        ImportField.TREATED_AREA: "treated area, surface traitee",
        ImportField.GROWTH_STAGE: "growth stage, stade, stade bbch, stade culture, bbch",
        ImportField.PRE_HARVEST_INTERVAL: "pre harvest interval, delai avant recolte, phi, dar",
        ImportField.NOTE: "note, comment, commentaire, remark, remarque, observation, obs, "
        "description",
        ImportField.ACTIVITY_ID: "cropkin id, identifiant cropkin",
    }
)
FRENCH_CROP_HEADERS = ("culture", "legume", "plante", "espece")
YEAR_HEADERS = {"year", "annee", "an", "season", "saison", "campagne"}
MONTH_HEADERS = {"month", "mois"}
WEIGHT_WORDS = {"weight", "weights", "poids", "wt", "pesee"}
DOSE_WORDS = {"dose", "doses", "dosage"}
NUMBER_WORDS = {"number", "no", "nombre", "nb", "nbre"}
HEADER_STOP_WORDS = {"d", "de", "du", "des", "l", "la", "le", "en", "of", "the", "in"}
TOTAL_WORDS = {"total", "totale"}
HARVEST_WORDS = {"harvest", "harvested", "picked", "recolte", "recoltee", "recoltes", "recoltees"}
HEADER_QUALIFIERS = {"name", "nom", "net", "ht", "ttc"} | TOTAL_WORDS | HARVEST_WORDS
RATE_WORDS = {"/", "per", "par", "au"}

TYPES_BY_KEYWORD = build_keyword_index(
    {
        ActivityType.SOWING: "sowing, sow, sown, sowed, seeding, planting, planted, "
        "transplanting, semis, semer, plantation, repiquage",
        ActivityType.HARVEST: "harvest, harvests, harvesting, harvested, picking, picked, "
        "recolte, recoltes, recolter, cueillette",
        ActivityType.WATERING: "watering, water, watered, irrigation, arrosage, arroser",
        ActivityType.FERTILIZING: "fertilizing, fertilising, fertilizer, fertiliser, fertilize, "
        "fertilized, fertilization, feeding, fertilisation, engrais, fumure, amendement",
        ActivityType.TREATMENT: "treatment, treatments, spraying, spray, traitement, "
        "traitements, pulverisation",
        ActivityType.MAINTENANCE: "maintenance, weeding, pruning, mulching, hoeing, entretien, "
        "desherbage, taille, paillage, binage",
    }
)

UNITS_BY_KEYWORD = build_keyword_index(
    {
        ImportUnit.KILOGRAM: "kg, kgs, kilo, kilos, kilogram, kilograms, kilogramme, kilogrammes",
        ImportUnit.GRAM: "g, gr, grs, gram, grams, gramme, grammes",
        ImportUnit.TONNE: "t, tonne, tonnes",
        ImportUnit.POUND: "lb, lbs, pound, pounds",
        ImportUnit.OUNCE: "oz, ozs, ounce, ounces, once, onces",
        ImportUnit.LITER: "l, liter, liters, litre, litres",
        ImportUnit.MILLILITER: "ml, milliliter, milliliters, millilitre, millilitres",
        ImportUnit.CUBIC_METER: "m3",
        ImportUnit.GALLON: "gal, gallon, gallons",
        ImportUnit.UNIT: "unit, units, unite, unites, u, each, ea, count, item, items, piece, "
        "pieces, pc, pcs, pce, plant, plants, seed, seeds, graine, graines",
        ImportUnit.BUNCH: "bunch, bunches, botte, bottes, bouquet, bouquets",
        ImportUnit.HEAD: "head, heads, tete, tetes, pied, pieds",
        ImportUnit.CRATE: "crate, crates, box, boxes, caisse, caisses, cagette, cagettes",
        ImportUnit.PUNNET: "punnet, punnets, barquette, barquettes",
    }
)
OUNCES_PER_POUND = 16
# The stored unit and the factor to it. The other members of ImportUnit are counts.
METRIC_CONVERSIONS = {
    ImportUnit.KILOGRAM: (QuantityUnit.KILOGRAM, Decimal(1)),
    ImportUnit.GRAM: (QuantityUnit.GRAM, Decimal(1)),
    ImportUnit.TONNE: (QuantityUnit.KILOGRAM, Decimal(1000)),
    ImportUnit.POUND: (QuantityUnit.KILOGRAM, KG_PER_POUND),
    ImportUnit.OUNCE: (QuantityUnit.GRAM, KG_PER_POUND * 1000 / OUNCES_PER_POUND),
    ImportUnit.LITER: (QuantityUnit.LITER, Decimal(1)),
    ImportUnit.MILLILITER: (QuantityUnit.LITER, Decimal("0.001")),
    ImportUnit.CUBIC_METER: (QuantityUnit.LITER, Decimal(1000)),
    ImportUnit.GALLON: (QuantityUnit.LITER, Decimal("3.785411784")),
}
COUNT_UNITS = set(ImportUnit) - METRIC_CONVERSIONS.keys()
COUNT_UNITS_BY_KEYWORD = {
    keyword: unit for keyword, unit in UNITS_BY_KEYWORD.items() if unit in COUNT_UNITS
}
SCALED_UNITS = {"cl": (ImportUnit.MILLILITER, 10), "dl": (ImportUnit.MILLILITER, 100)}
SCALED_UNITS |= dict.fromkeys(["quintal", "quintaux", "qx"], (ImportUnit.KILOGRAM, 100))
LABOR_UNITS_BY_KEYWORD = build_keyword_index(
    {
        LaborUnit.MINUTES: "min, mins, mn, m, minute, minutes",
        LaborUnit.HOURS: "h, hr, hrs, hour, hours, heure, heures",
    }
)
M2_BY_AREA_KEYWORD = build_keyword_index(
    {
        Decimal(1): "m2, sqm",
        Decimal(100): "are, ares",
        Decimal(10_000): "ha, hectare, hectares",
        Decimal("0.09290304"): "ft2, sqft, ft, feet",
        Decimal("4046.8564224"): "ac, acre, acres",
    }
)
DAY_KEYWORDS = {"d", "day", "days", "j", "jour", "jours"}
EURO_KEYWORDS = {"€", "eur", "euro", "euros"}
OTHER_CURRENCY_KEYWORDS = {"$", "£", "usd", "gbp", "cad", "chf", "dollar", "dollars"}
BOOLEANS_BY_KEYWORD = build_keyword_index(
    {True: "yes, y, true, oui, vrai, x, 1", False: "no, n, false, non, faux, 0"}
)
EMPTY_KEYWORDS = {"", "-", "--", "na", "n/a", "null"}
DITTO_KEYWORDS = {'"', "''", "“", "”", "〃", "»", "//", "idem", "id", "ditto", "same"}
