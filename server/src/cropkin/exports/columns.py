"""The columns that the logbook and the treatment register share."""

from cropkin.activities.models import QuantityUnit
from cropkin.exports.csv_format import CsvColumn
from cropkin.exports.entries import Entry


def get_unit_symbol(entry: Entry) -> str | None:
    unit = entry.activity.unit
    return entry.select_text("unit", "unité") if unit is QuantityUnit.UNIT else unit


DATE = CsvColumn("Date", "Date", lambda entry: entry.local_time.date())
TIME = CsvColumn("Time", "Heure", lambda entry: entry.local_time.time())
PLOT = CsvColumn("Plot", "Parcelle", lambda entry: entry.plot.name)
CROP = CsvColumn("Crop", "Culture", lambda entry: entry.crop_name)
VARIETY = CsvColumn("Variety", "Variété", lambda entry: entry.activity.variety)
QUANTITY = CsvColumn("Quantity", "Quantité", lambda entry: entry.activity.quantity)
UNIT = CsvColumn("Unit", "Unité", get_unit_symbol)
PRODUCT = CsvColumn("Product", "Produit", lambda entry: entry.activity.product)
AUTHORIZATION_NUMBER = CsvColumn(
    "Authorization number", "Numéro d’AMM", lambda entry: entry.treatment.authorization_number
)
TARGET = CsvColumn("Target", "Cible", lambda entry: entry.treatment.target)
GROWTH_STAGE = CsvColumn(
    "Growth stage (BBCH)", "Stade (BBCH)", lambda entry: entry.treatment.growth_stage
)
PRE_HARVEST_INTERVAL = CsvColumn(
    "Pre-harvest interval (days)",
    "Délai avant récolte (jours)",
    lambda entry: entry.treatment.pre_harvest_interval_days,
)
NOTE = CsvColumn("Note", "Note", lambda entry: entry.activity.note)
