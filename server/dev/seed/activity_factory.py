"""Builds single activities whose quantities, labor and costs fit their plot."""

from dataclasses import dataclass
from datetime import date, datetime, time
from decimal import Decimal
from random import Random

from cropkin.activities.models import ActivityType
from cropkin.activities.schemas import ActivityCreate, CostLine
from cropkin.catalog.schemas import Crop
from cropkin.plots.models import Plot
from dev.random_ids import generate_id
from dev.seed.context import TIME_ZONE
from dev.seed.crop_profiles import ITEM_WEIGHTS_G, VARIETIES, get_yield_kg_m2, is_transplanted

NOTE_PROBABILITY = 0.2
NOTES = {
    ActivityType.SOWING: ["Soil in good condition.", "Covered with fleece.", "Rows 30 cm apart."],
    ActivityType.HARVEST: [
        "Very good flavour.",
        "A little slug damage along the edge.",
        "Picked before the rain.",
        "Even size, hardly any waste.",
    ],
    ActivityType.WATERING: ["Dry a finger deep.", "From the rainwater tank.", "Drip line checked."],
    ActivityType.FERTILIZING: ["Raked in lightly.", "Spread between the rows."],
    ActivityType.TREATMENT: ["No wind, dry leaves.", "First signs on the lower leaves."],
}
# By quarter of the year.
MAINTENANCE_NOTES = [
    [
        "Cleared dead leaves and stalks.",
        "Loosened the soil with the broadfork.",
        "Edged the paths.",
    ],
    ["Hoed between the rows.", "Thinned the seedlings.", "Put up insect netting."],
    ["Weeded by hand.", "Topped up the mulch.", "Removed yellow leaves."],
    ["Cleared the finished rows.", "Covered bare soil for winter.", "Drained the hoses."],
]
# Product and dose in g/m², by crop family.
TREATMENTS = {
    "Solanaceae": ("Bordeaux mixture", 1.0),
    "Brassicaceae": ("Bacillus thuringiensis", 0.1),
    "Cucurbitaceae": ("Wettable sulphur", 0.6),
    "Asteraceae": ("Ferric phosphate pellets", 0.7),
}
# The cost of seeds or plants, as a share of the value of their expected harvest.
SOWING_COST_SHARE = 0.14


class ScheduledActivity(ActivityCreate):
    """Unlike ActivityCreate, accepts a future time. Only past activities are stored."""

    at: datetime


@dataclass(frozen=True)
class ActivityFactory:
    random: Random
    plot: Plot
    is_pro: bool

    @property
    def plot_area_m2(self) -> float:
        return float(self.plot.area_m2)

    def add_jitter(self, value: float) -> float:
        return value * self.random.uniform(0.88, 1.12)

    def generate_time(self, day: date) -> datetime:
        local_time = time(self.random.randint(8, 17), self.random.randrange(0, 60, 5))
        return datetime.combine(day, local_time, TIME_ZONE)

    def choose_variety(self, crop: Crop) -> str | None:
        return self.random.choice(VARIETIES[crop.id]) if crop.id in VARIETIES else None

    def build_cost_line(self, label: str, amount_eur: float) -> CostLine:
        return CostLine(label=label, amount_eur=Decimal(f"{self.add_jitter(amount_eur):.1f}"))

    def build_fields(
        self, activity_type: ActivityType, at: datetime, *, minutes: float, **fields: object
    ) -> ActivityCreate:
        has_note = activity_type in NOTES and self.random.random() < NOTE_PROBABILITY
        # Professionals have tools that make the same work faster.
        labor_min = self.add_jitter(minutes) / (3 if self.is_pro else 1)
        defaults = {
            "id": generate_id(self.random),
            "plot_id": self.plot.id,
            "type": activity_type,
            "at": at,
            "labor_min": 5 + 5 * round(labor_min / 5),
            "note": self.random.choice(NOTES[activity_type]) if has_note else "",
        }
        return ScheduledActivity.model_validate(defaults | fields)

    def build_sowing(self, at: datetime, crop: Crop, *, area_m2: float) -> ActivityCreate:
        label, unit, density = (
            ("Plants", "unit", 3.0) if is_transplanted(crop) else ("Seeds", "g", 1.5)
        )
        harvest_value_eur = area_m2 * get_yield_kg_m2(crop) * float(crop.price_eur_kg)
        costs = [self.build_cost_line(label, harvest_value_eur * SOWING_COST_SHARE)]
        if is_transplanted(crop):
            costs.append(self.build_cost_line("Potting compost", area_m2 * 0.2))
        return self.build_fields(
            ActivityType.SOWING,
            at,
            minutes=area_m2 * 3,
            crop=crop.id,
            variety=self.choose_variety(crop),
            quantity=max(1, round(area_m2 * density)),
            unit=unit,
            costs=costs,
        )

    def build_harvest(self, at: datetime, crop: Crop, *, weight_kg: float) -> ActivityCreate:
        item_weight_g = ITEM_WEIGHTS_G.get(crop.id)
        step_g = item_weight_g or (10 if weight_kg < 1 else 100)
        step_count = max(1, round(self.add_jitter(weight_kg) * 1000 / step_g))
        weight_g = step_count * step_g
        quantity, unit = (weight_g, "g") if weight_g < 1000 else (weight_g / 1000, "kg")
        sale_price = round(self.add_jitter(float(crop.price_eur_kg) * 1.15), 1)
        return self.build_fields(
            ActivityType.HARVEST,
            at,
            minutes=weight_kg * 4,
            crop=crop.id,
            variety=self.choose_variety(crop),
            quantity=quantity,
            unit=unit,
            item_count=step_count if item_weight_g else None,
            sale_price_per_kg_eur=sale_price if self.is_pro else None,
        )

    def build_watering(self, at: datetime) -> ActivityCreate:
        liters_per_m2 = (13 if self.plot.covered else 10) if 5 <= at.month <= 9 else 4
        liters = 5 * round(self.add_jitter(self.plot_area_m2 * liters_per_m2) / 5)
        return self.build_fields(
            ActivityType.WATERING,
            at,
            minutes=20,
            quantity=liters,
            unit="L",
            costs=[self.build_cost_line("Water", liters * 0.0015)] if self.is_pro else [],
        )

    def build_fertilizing(self, at: datetime, *, is_compost: bool) -> ActivityCreate:
        product, kg_per_m2 = (
            ("Green waste compost", 2.0) if is_compost else ("Organic 6-3-10", 0.04)
        )
        cost_line = self.build_cost_line(
            "Compost" if is_compost else "Fertilizer", self.plot_area_m2 * 0.2
        )
        return self.build_fields(
            ActivityType.FERTILIZING,
            at,
            minutes=self.plot_area_m2 * (0.8 if is_compost else 0.2),
            quantity=round(self.plot_area_m2 * kg_per_m2, 1),
            unit="kg",
            product=product,
            is_compost=is_compost,
            costs=[cost_line],
        )

    def build_treatment(self, at: datetime, crop: Crop, *, area_m2: float) -> ActivityCreate:
        product, grams_per_m2 = TREATMENTS[crop.family]
        return self.build_fields(
            ActivityType.TREATMENT,
            at,
            minutes=10 + area_m2 * 0.3,
            crop=crop.id,
            quantity=max(1, round(area_m2 * grams_per_m2)),
            unit="g",
            product=product,
            costs=[self.build_cost_line("Crop protection", 0.5 + area_m2 * 0.06)],
        )

    def build_maintenance(self, at: datetime, **fields: object) -> ActivityCreate:
        note = self.random.choice(MAINTENANCE_NOTES[(at.month - 1) // 3])
        return self.build_fields(
            ActivityType.MAINTENANCE,
            at,
            minutes=15 + self.plot_area_m2 * 0.6,
            **{"note": note} | fields,
        )
