"""Gives one user a row behind every foreign key to users, for the export and purge tests."""

from datetime import UTC, date, datetime
from uuid import uuid4

from sqlalchemy import Text, cast, func, select

from cropkin.accounts.models import AppleToken, Identity, User
from cropkin.analytics.models import Baseline, PeerSnapshot
from cropkin.community.models import Place, Suspension
from cropkin.core.database import Base
from cropkin.gamification.models import (
    Challenge,
    ChallengeMembership,
    LeaderboardEntry,
    LeaderboardOptOut,
    UserBadge,
)
from cropkin.imports.models import Import
from cropkin.notifications.models import NotificationPreference
from cropkin.notifications.service import send_notification
from tests.notifications.factories import build_digest
from tests.planner.factories import create_task

MONTH_START = date(2026, 7, 1)


def list_user_foreign_keys():
    return [
        column
        for table in Base.metadata.sorted_tables
        for column in table.columns
        if column.references(User.__table__.c.id)
    ]


async def dump_rows(session_factory):
    """Return every row of every table, as the table's name and JSON text."""
    async with session_factory() as session:
        return {
            f"{table.name} {row}"
            for table in Base.metadata.sorted_tables
            for row in await session.scalars(select(cast(func.to_json(table.table_valued()), Text)))
        }


async def add_logbook(grower):
    plot = await grower.create_plot(crops=["tomato", "Yacon root"])
    await grower.create_activity(plot, photoUrls=[await grower.upload_photo()], shared=True)
    await create_task(grower, plotId=plot["id"])
    await grower.send_command("DELETE", f"/tasks/{(await create_task(grower))['id']}")


async def add_interactions(actor, recipient):
    post = await recipient.create_post(text=f"Post by {recipient.user.display_name}")
    await actor.follow_user(recipient)
    await actor.like_post(post)
    await actor.create_comment(post, text=f"Comment by {actor.user.display_name}")
    await actor.report_post(post)
    return post


async def add_remaining_rows(session, user_id):
    challenge = Challenge(
        id=uuid4(),
        title_en="Harvest",
        title_fr="Récolte",
        metric="harvest_kg",
        target=10,
        start_date=MONTH_START,
        end_date=MONTH_START,
    )
    session.add(challenge)
    await send_notification(session, recipient_id=user_id, content=build_digest())
    session.add_all(
        [
            Identity(provider="apple", subject=str(uuid4()), user_id=user_id),
            AppleToken(subject=str(uuid4()), user_id=user_id, refresh_token="secret-refresh"),
            Baseline(owner_id=user_id, crop="tomato", conventional_cost_per_kg_eur=3),
            PeerSnapshot(
                user_id=user_id,
                period_starts_at=datetime.now(UTC),
                revision=1,
                group_key="FR-BRE:amateur",
            ),
            Import(
                id=uuid4(),
                owner_id=user_id,
                file_name="harvests.csv",
                imported_count=1,
                harvest_kg=2,
                first_date=MONTH_START,
                last_date=MONTH_START,
                created_plot_ids=[],
                table_fingerprint=1,
                row_numbers=[2],
                row_fingerprints=[1],
            ),
            NotificationPreference(user_id=user_id, muted_kinds=[]),
            Place(id=uuid4(), author_id=user_id, kind="farm", name="Farm", lat=48, lng=-2),
            Suspension(user_id=user_id),
            UserBadge(user_id=user_id, badge_code="test_badge"),
            ChallengeMembership(user_id=user_id, challenge_id=challenge.id),
            LeaderboardEntry(user_id=user_id, board_key="key", month_start=MONTH_START, score=12),
            LeaderboardOptOut(user_id=user_id),
        ]
    )


async def populate_account(grower, *, neighbor, blocked_grower, session_factory):
    """Return the post of neighbor that grower has liked, commented on and reported."""
    await add_logbook(grower)
    await add_logbook(neighbor)
    await add_interactions(neighbor, grower)
    neighbor_post = await add_interactions(grower, neighbor)
    await grower.block_user(blocked_grower)
    await blocked_grower.block_user(grower)
    await grower.patch_json("/me", {"pushToken": "secret-push"})
    async with session_factory.begin() as session:
        await add_remaining_rows(session, grower.user.id)
    return neighbor_post
