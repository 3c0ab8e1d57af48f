import asyncio
import shutil
from uuid import UUID

from sqlalchemy import delete, select

from cropkin.accounts.models import User
from cropkin.jobs.context import JobContext
from cropkin.jobs.failures import isolate_failure
from cropkin.use_cases.account_deletion import PURGE_DELAY, revoke_apple_tokens


async def purge_account(context: JobContext, *, user_id: UUID) -> None:
    """Every table of user data cascades from users."""
    # Remove the whole directory, because a rolled-back upload leaves files without a row.
    photo_directory = context.settings.media_directory / str(user_id)
    async with context.begin_transaction() as session:
        await session.execute(delete(User).where(User.id == user_id))
        # Remove the files before the commit, so that the next run retries an interrupted purge.
        if photo_directory.exists():
            await asyncio.to_thread(shutil.rmtree, photo_directory)


async def purge_deleted_accounts(context: JobContext) -> None:
    """Retry failed Apple revocations, and purge each account deleted over PURGE_DELAY ago."""
    is_purge_due = User.deletion_requested_at <= context.started_at - PURGE_DELAY
    async with context.begin_transaction() as session:
        result = await session.execute(
            select(User.id, is_purge_due)
            .where(User.deletion_requested_at.is_not(None))
            .order_by(User.deletion_requested_at)
        )
    for user_id, is_due in result:
        with isolate_failure(f"Apple revocation of user {user_id}"):
            await revoke_apple_tokens(
                context.session_factory, context.services.apple_client, user_id=user_id
            )
        if is_due:
            with isolate_failure(f"purge of user {user_id}"):
                await purge_account(context, user_id=user_id)
