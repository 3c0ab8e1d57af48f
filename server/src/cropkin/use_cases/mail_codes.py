"""Sends and redeems codes. Their counters commit apart from the request's transaction."""

import logging
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.code_mails import build_code_mail
from cropkin.accounts.codes import claim_code_attempt, consume_code, generate_code, store_code
from cropkin.accounts.models import CodePurpose, User
from cropkin.catalog.schemas import Language
from cropkin.core.database import SessionFactory
from cropkin.core.errors import ServiceUnavailableError
from cropkin.core.mail import MailSender
from cropkin.core.rate_limits import decrement_rate_limit, enforce_rate_limit, reset_rate_limit

logger = logging.getLogger(__name__)

# Unused codes per address. The daily limit bounds slow guessing.
CODE_LIMITS_BY_WINDOW = {timedelta(hours=1): 5, timedelta(days=1): 15}


def build_limit_key(email: str, window: timedelta) -> str:
    return f"codes:{window}:{email}"


async def send_code(
    session_factory: SessionFactory,
    mail_sender: MailSender,
    *,
    email: str,
    purpose: CodePurpose,
    language: Language | None,
) -> None:
    """Mail a code whether or not email has an account, so that no response reveals one.

    No database connection is held while the mail server responds.
    """
    async with session_factory.begin() as session:
        for window, limit in CODE_LIMITS_BY_WINDOW.items():
            key = build_limit_key(email, window)
            await enforce_rate_limit(session, key=key, limit=limit, window=window)
        account_language = await session.scalar(select(User.language).where(User.email == email))

    code = generate_code()
    mail_language = language or account_language or Language.ENGLISH
    mail = build_code_mail(email=email, purpose=purpose, language=mail_language, code=code)
    try:
        await mail_sender.send_mail(mail)
    except OSError as error:
        logger.error("mail submission failed: %r", error)
        async with session_factory.begin() as session:
            for window in CODE_LIMITS_BY_WINDOW:
                await decrement_rate_limit(session, key=build_limit_key(email, window))
        raise ServiceUnavailableError("mail_unavailable", "mail submission failed") from error

    async with session_factory.begin() as session:
        await store_code(session, email=email, purpose=purpose, code=code)


async def redeem_code(
    session: AsyncSession,
    session_factory: SessionFactory,
    *,
    email: str,
    purpose: CodePurpose,
    code: str,
) -> None:
    """Consume code in session. The attempt counts even when session rolls back."""
    async with session_factory.begin() as attempt_session:
        code_hash = await claim_code_attempt(attempt_session, email=email, purpose=purpose)
    await consume_code(session, email=email, code=code, code_hash=code_hash)
    for window in CODE_LIMITS_BY_WINDOW:
        await reset_rate_limit(session, key=build_limit_key(email, window))
