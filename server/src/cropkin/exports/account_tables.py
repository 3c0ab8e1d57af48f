"""What the account export holds. A test requires a decision for each foreign key to users."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, cast, func, select
from sqlalchemy.orm import InstrumentedAttribute

from cropkin.accounts.models import AppleToken, AuthSession, Identity, Tombstone, User
from cropkin.activities.models import Activity
from cropkin.analytics.models import Baseline, PeerSnapshot
from cropkin.catalog.models import CustomCrop
from cropkin.community.models import (
    Block,
    Comment,
    Follow,
    Like,
    Membership,
    Place,
    Post,
    Report,
    Suspension,
)
from cropkin.core.database import Base
from cropkin.core.schemas import convert_to_camel_case
from cropkin.gamification.models import (
    ChallengeMembership,
    LeaderboardEntry,
    LeaderboardOptOut,
    UserBadge,
)
from cropkin.imports.models import Import
from cropkin.media.models import Photo
from cropkin.notifications.models import Notification, NotificationPreference, PushToken
from cropkin.planner.models import Task
from cropkin.plots.models import Plot

OMITTED_COLUMN_NAMES = {
    "password_hash",
    "last_revision",
    "revision",
    "revision_offsets",
    "backup_revision",
    "checked_revision",
    "deduplication_key",
    "table_fingerprint",
    "row_numbers",
    "row_fingerprints",
}


@dataclass(frozen=True)
class ExportedTable:
    user_column: InstrumentedAttribute[UUID]
    row_filter: ColumnElement[bool] | None = None

    @property
    def name(self) -> str:
        return str(self.user_column.table.name)

    def select_json_rows(self, user_id: UUID) -> Select[str]:
        """PostgreSQL writes the JSON, which keeps decimals exact."""
        table = Base.metadata.tables[self.name]
        columns = [
            column.label(convert_to_camel_case(column.name))
            for column in table.columns
            if column.name not in OMITTED_COLUMN_NAMES
        ]
        rows = select(*columns).where(self.user_column == user_id)
        if self.row_filter is not None:
            rows = rows.where(self.row_filter)
        return select(cast(func.row_to_json(rows.subquery().table_valued()), Text))


EXPORTED_TABLES = [
    ExportedTable(User.id),
    ExportedTable(Identity.user_id),
    ExportedTable(Plot.owner_id),
    ExportedTable(Activity.owner_id),
    ExportedTable(Task.owner_id),
    ExportedTable(Import.owner_id),
    ExportedTable(CustomCrop.owner_id),
    ExportedTable(Baseline.owner_id),
    ExportedTable(Photo.owner_id),
    ExportedTable(Membership.user_id),
    ExportedTable(Post.author_id),
    ExportedTable(Comment.author_id),
    ExportedTable(Place.author_id),
    ExportedTable(Like.user_id),
    ExportedTable(Follow.user_id),
    ExportedTable(Block.user_id),
    ExportedTable(Report.reporter_id),
    ExportedTable(Suspension.user_id),
    ExportedTable(UserBadge.user_id),
    ExportedTable(ChallengeMembership.user_id),
    ExportedTable(LeaderboardEntry.user_id),
    ExportedTable(LeaderboardOptOut.user_id),
    # A notification with an actor holds another user's name and text.
    ExportedTable(Notification.user_id, row_filter=Notification.actor_id.is_(None)),
    ExportedTable(NotificationPreference.user_id),
]

EXCLUDED_USER_COLUMNS = [
    # Secrets.
    AppleToken.user_id,
    AuthSession.user_id,
    PushToken.user_id,
    # Rows that belong to other users.
    Block.target_id,
    Follow.target_id,
    Notification.actor_id,
    # A cache computed from the activities.
    PeerSnapshot.user_id,
    # Only the ids of deleted records.
    Tombstone.owner_id,
]
