from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import SkillLevel
from cropkin.analytics.periods import get_month_start
from cropkin.gamification.models import Challenge, ChallengeMetric

# Ids derived from this value make a second creation of the same month a no-op.
CHALLENGE_ID_NAMESPACE = UUID("b3c1e7a4-52d9-4f08-8e6b-7d20c9f41a35")

MONTH_NAMES = [
    ("January", "de janvier"),
    ("February", "de février"),
    ("March", "de mars"),
    ("April", "d’avril"),
    ("May", "de mai"),
    ("June", "de juin"),
    ("July", "de juillet"),
    ("August", "d’août"),
    ("September", "de septembre"),
    ("October", "d’octobre"),
    ("November", "de novembre"),
    ("December", "de décembre"),
]


class ChallengeTemplate(NamedTuple):
    """Titles hold no quantity, because the app shows the target in the user's units."""

    code: str
    title_en: str
    title_fr: str
    metric: ChallengeMetric
    amateur_target: int
    pro_target: int
    # Only for ACTIVITIES_COUNT and HARVEST_KG: savings are computed over whole plots.
    crop_types: list[str] | None = None


CHALLENGE_TEMPLATES = [
    ChallengeTemplate(
        "logbook",
        "{month} logbook challenge",
        "Défi journal {month}",
        ChallengeMetric.ACTIVITIES_COUNT,
        amateur_target=12,
        pro_target=60,
    ),
    ChallengeTemplate(
        "harvest",
        "{month} harvest challenge",
        "Défi récolte {month}",
        ChallengeMetric.HARVEST_KG,
        amateur_target=20,
        pro_target=1_000,
    ),
    ChallengeTemplate(
        "water",
        "{month} water challenge",
        "Défi eau {month}",
        ChallengeMetric.WATER_SAVED_L,
        amateur_target=500,
        pro_target=20_000,
    ),
    ChallengeTemplate(
        "climate",
        "{month} climate challenge",
        "Défi climat {month}",
        ChallengeMetric.CO2_SAVED_KG,
        amateur_target=10,
        pro_target=400,
    ),
    ChallengeTemplate(
        "tomato",
        "{month} tomato diary",
        "Journal des tomates {month}",
        ChallengeMetric.ACTIVITIES_COUNT,
        amateur_target=6,
        pro_target=20,
        crop_types=["tomato", "cherry_tomato"],
    ),
    ChallengeTemplate(
        "salad",
        "{month} salad bowl",
        "Saladier {month}",
        ChallengeMetric.HARVEST_KG,
        amateur_target=2,
        pro_target=100,
        crop_types=["lettuce", "lambs_lettuce", "mixed_salad_leaves", "rocket", "spinach"],
    ),
]


def build_challenge_rows(month_start: date) -> list[dict[str, object]]:
    """Return one row for each template and skill level."""
    month_en, month_fr = MONTH_NAMES[month_start.month - 1]
    return [
        {
            "id": uuid5(CHALLENGE_ID_NAMESPACE, f"{template.code}:{skill_level}:{month_start}"),
            "title_en": template.title_en.format(month=month_en),
            "title_fr": template.title_fr.format(month=month_fr),
            "metric": template.metric,
            "target": target,
            "skill_level": skill_level,
            "crop_types": template.crop_types,
            "start_date": month_start,
            "end_date": get_month_start(month_start, month_offset=1) - timedelta(days=1),
        }
        for template in CHALLENGE_TEMPLATES
        for skill_level, target in [
            (SkillLevel.AMATEUR, template.amateur_target),
            (SkillLevel.PRO, template.pro_target),
        ]
    ]


async def create_month_challenges(session: AsyncSession, *, month_start: date) -> None:
    await session.execute(
        insert(Challenge).values(build_challenge_rows(month_start)).on_conflict_do_nothing()
    )
