from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.credentials import get_auth_session
from cropkin.notifications.delivery import defer_notifier_call
from cropkin.notifications.models import PushToken


async def set_push_token(
    session: AsyncSession, *, session_token: str, push_token: str | None
) -> None:
    """Another session that had push_token loses it. The caller holds the user's row lock."""
    auth_session = await get_auth_session(session, token=session_token)
    await session.execute(delete(PushToken).filter_by(session_token_hash=auth_session.token_hash))
    if push_token is None:
        return
    values = {"session_token_hash": auth_session.token_hash, "user_id": auth_session.user_id}
    await session.execute(
        insert(PushToken)
        .values(token=push_token, **values)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
    )
    defer_notifier_call(session, lambda notifier: notifier.register(push_token))
