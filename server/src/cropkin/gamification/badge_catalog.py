import csv
import math
from functools import cache
from importlib.resources import files

from cropkin.accounts.models import UnitSystem, User
from cropkin.catalog.schemas import Language
from cropkin.core.schemas import Schema
from cropkin.core.units import KG_PER_POUND
from cropkin.gamification.badge_metrics import BadgeMetric


def format_weight(weight_kg: int, *, reader: User) -> str:
    """Round pounds up, so that harvesting the stated weight earns the badge."""
    if reader.unit_system is UnitSystem.IMPERIAL:
        text = f"{math.ceil(weight_kg / KG_PER_POUND):,} lb"
    else:
        text = f"{weight_kg:,} kg"
    return text.replace(",", "\u00a0") if reader.language is Language.FRENCH else text


class Badge(Schema):
    code: str
    metric: BadgeMetric
    target: int
    title_en: str
    rule_en: str
    title_fr: str
    rule_fr: str

    def get_title(self, reader: User) -> str:
        return self.title_fr if reader.language is Language.FRENCH else self.title_en

    def format_rule(self, reader: User) -> str:
        rule = self.rule_fr if reader.language is Language.FRENCH else self.rule_en
        return rule.format(weight=format_weight(self.target, reader=reader))


@cache
def load_badges() -> list[Badge]:
    """Return the badges in display order."""
    text = (files("cropkin.gamification") / "badges.csv").read_text(encoding="utf-8")
    return [Badge.model_validate(row) for row in csv.DictReader(text.splitlines())]
