from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from cropkin.accounts.models import User
from cropkin.community.content import ContentT, get_accessible_content
from cropkin.community.models import AuthoredContent, Comment, ContentStatus, Place, Post, Report
from cropkin.core.errors import ConflictError
from cropkin.core.rate_limits import enforce_rate_limit
from cropkin.moderation.notifications import update_moderator_notifications

MAX_REPORTS_PER_DAY = 100


@dataclass(frozen=True)
class ReportTarget:
    id_column: InstrumentedAttribute[UUID | None]
    # The number of undismissed reports that puts the content in the queue.
    threshold: int


REPORT_TARGETS: dict[type[AuthoredContent], ReportTarget] = {
    Post: ReportTarget(Report.post_id, threshold=3),
    # Few users see a given comment or place, so it would seldom get three reports.
    Comment: ReportTarget(Report.comment_id, threshold=1),
    Place: ReportTarget(Report.place_id, threshold=1),
}


async def lock_content(
    session: AsyncSession, model: type[ContentT], *, viewer: User, content_id: UUID
) -> ContentT:
    """Serialize reports and decisions on the content, so that each sees the previous ones."""
    content = await get_accessible_content(session, model, viewer=viewer, content_id=content_id)
    await session.refresh(content, with_for_update={"key_share": True})
    return content


async def apply_report_threshold(session: AsyncSession, content: AuthoredContent) -> None:
    """Queue visible content as of the report that reached the threshold, if one has."""
    target = REPORT_TARGETS[type(content)]
    reported_at = await session.scalar(
        select(Report.created_at)
        .where(target.id_column == content.id, Report.dismissed_at.is_(None))
        .order_by(Report.created_at)
        .offset(target.threshold - 1)
        .limit(1)
    )
    if reported_at is not None:
        content.status, content.status_changed_at = ContentStatus.REPORTED, reported_at


async def report_content(
    session: AsyncSession,
    model: type[AuthoredContent],
    *,
    reporter: User,
    content_id: UUID,
    reason: str,
) -> None:
    """A second report by reporter changes nothing, even after the first was dismissed."""
    content = await lock_content(session, model, viewer=reporter, content_id=content_id)
    if content.author_id == reporter.id:
        raise ConflictError("own_content", f"{model.content_kind} {content_id} is the caller's")

    report_id = await session.scalar(
        insert(Report)
        .values(id=uuid4(), reporter_id=reporter.id, reason=reason)
        .values({REPORT_TARGETS[model].id_column: content.id})
        .on_conflict_do_nothing()
        .returning(Report.id)
    )
    if report_id is None:
        return
    await enforce_rate_limit(
        session, key=f"report:{reporter.id}", limit=MAX_REPORTS_PER_DAY, window=timedelta(days=1)
    )

    if content.status is ContentStatus.VISIBLE:
        await apply_report_threshold(session, content)
    if content.status is ContentStatus.REPORTED:
        await update_moderator_notifications(session, content)
