from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path
from random import Random
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.activities.models import Activity
from cropkin.plots.models import Plot

TIME_ZONE = ZoneInfo("Europe/Paris")
REGION_CODE = "FR-BRE"
FINISHED_SEASON_COUNT = 3


@dataclass(frozen=True)
class SeedAccounts:
    amateur: User
    pro: User
    empty: User
    moderator: User
    # They have no password, so nobody can sign in as one.
    peers: list[User]

    @property
    def users_by_name(self) -> dict[str, User]:
        users = [self.amateur, self.pro, self.empty, self.moderator, *self.peers]
        return {user.display_name: user for user in users}


@dataclass(frozen=True)
class SeedContext:
    session: AsyncSession
    # In TIME_ZONE.
    now: datetime
    random: Random
    media_directory: Path
    accounts: SeedAccounts
    plots_by_owner: dict[User, list[Plot]] = field(default_factory=dict)
    # Oldest first.
    activities_by_owner: dict[User, list[Activity]] = field(default_factory=dict)


def increment_revision(owner: User) -> int:
    """Return the revision for a new record. owner is uncommitted, so it needs no row lock."""
    owner.last_revision += 1
    return owner.last_revision
