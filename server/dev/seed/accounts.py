from datetime import datetime
from uuid import NAMESPACE_URL, uuid5

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import SkillLevel, User
from cropkin.accounts.passwords import hash_password
from dev.seed.context import FINISHED_SEASON_COUNT, REGION_CODE, TIME_ZONE, SeedAccounts

TEST_PASSWORD = "cropkin-dev"
TEST_LOGINS = {
    "amateur@example.com": "home gardener with three seasons of work",
    "pro@example.com": "market gardener with 43 plots",
    "empty@example.com": "profile without a plot",
    "moderator@example.com": "moderator",
}
AMATEUR_NAME = "Hillside Garden"
PRO_NAME = "Vilaine Valley Market Garden"
SUSPENDED_NAME = "Granite Barn Vegetables"
# Display name, skill level and home position, all within 25 km of Rennes.
PEER_PROFILES = [
    ("Allotment 12", SkillLevel.AMATEUR, (48.1262, -1.6721)),
    ("Canal Side Garden", SkillLevel.AMATEUR, (48.1851, -1.6362)),
    ("Le Potager du Moulin", SkillLevel.AMATEUR, (48.1183, -1.5912)),
    ("Old Orchard Plot", SkillLevel.AMATEUR, (48.1534, -1.7823)),
    ("Jardin des Écluses", SkillLevel.AMATEUR, (48.0391, -1.7684)),
    ("Schoolhouse Garden", SkillLevel.AMATEUR, (48.0472, -1.6083)),
    ("Les Quatre Carrés", SkillLevel.AMATEUR, (48.2113, -1.5164)),
    ("Ferme des Trois Chênes", SkillLevel.PRO, (48.2241, -1.7052)),
    ("Riverbank Growers", SkillLevel.PRO, (48.0934, -1.7281)),
    ("Les Paniers de la Lande", SkillLevel.PRO, (48.0042, -1.6613)),
    ("Long Meadow Farm", SkillLevel.PRO, (48.1423, -1.5181)),
    ("Maraîchage du Vieux Puits", SkillLevel.PRO, (48.1612, -1.8443)),
    (SUSPENDED_NAME, SkillLevel.PRO, (48.0663, -1.5254)),
]
PEER_EMAILS = [f"peer{number}@example.com" for number in range(1, len(PEER_PROFILES) + 1)]


def format_test_logins() -> str:
    lines = [f"  {email:<24}{description}" for email, description in TEST_LOGINS.items()]
    return "\n".join([f"Test logins, password {TEST_PASSWORD}:", *lines])


async def has_seed_accounts(session: AsyncSession) -> bool:
    is_seed_account = User.email.in_([*TEST_LOGINS, *PEER_EMAILS])
    return bool(await session.scalar(select(exists().where(is_seed_account))))


async def seed_accounts(session: AsyncSession, *, now: datetime) -> SeedAccounts:
    password_hash = await hash_password(TEST_PASSWORD)

    def add_user(
        email: str, display_name: str, skill_level: SkillLevel, home: tuple[float, float] | None
    ) -> User:
        user = User(
            # Another date gives other records, which a phone must not merge with its cached ones.
            id=uuid5(NAMESPACE_URL, f"{email}/{now.date()}"),
            email=email,
            email_verified_at=now,
            password_hash=password_hash if email in TEST_LOGINS else None,
            display_name=display_name,
            skill_level=skill_level,
            region_code=REGION_CODE,
            crop_types=["tomato", "carrot", "leek", "lettuce", "courgette"],
            time_zone=TIME_ZONE.key,
            created_at=datetime(now.year - FINISHED_SEASON_COUNT, 1, 1, tzinfo=TIME_ZONE),
        )
        if home:
            user.home_lat, user.home_lng = home
        session.add(user)
        return user

    amateur_email, pro_email, empty_email, moderator_email = TEST_LOGINS
    accounts = SeedAccounts(
        amateur=add_user(amateur_email, AMATEUR_NAME, SkillLevel.AMATEUR, (48.1618, -1.7064)),
        pro=add_user(pro_email, PRO_NAME, SkillLevel.PRO, (48.0716, -1.7655)),
        empty=add_user(empty_email, "New Garden", SkillLevel.AMATEUR, None),
        moderator=add_user(moderator_email, "Cropkin Team", SkillLevel.AMATEUR, None),
        peers=[
            add_user(email, *profile)
            for email, profile in zip(PEER_EMAILS, PEER_PROFILES, strict=True)
        ],
    )
    accounts.moderator.is_moderator = True
    await session.flush()
    return accounts
