"""Sends and redeems codes. Their counters commit apart from the request's transaction."""

import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.code_mails import build_code_mail
from cropkin.accounts.codes import claim_code_attempt, consume_code, generate_code, store_code
from cropkin.accounts.models import CodePurpose, User
from cropkin.catalog.schemas import Language
from cropkin.core.database import SessionFactory
from cropkin.core.errors import ApiError, InvalidFieldError, ServiceUnavailableError
from cropkin.core.mail import MailSender
from cropkin.core.rate_limits import decrement_rate_limit, enforce_rate_limit, reset_rate_limit

logger = logging.getLogger(__name__)

CODE_LIMIT_WINDOW = timedelta(days=1)
# Limits a brute-force search across many codes.
MAX_UNUSED_CODES_PER_EMAIL = 15
# Prevents one client from exhausting MAX_UNUSED_CODES_PER_EMAIL.
MAX_UNUSED_CODES_PER_EMAIL_AND_IP = 5
MIN_PERMANENT_SMTP_STATUS = 500


def build_code_limits(*, email: str, purpose: CodePurpose, client_ip: str) -> dict[str, int]:
    """Return the limits by key."""
    return {
        f"codes:{purpose}:{email}:{client_ip}": MAX_UNUSED_CODES_PER_EMAIL_AND_IP,
        f"codes:{purpose}:{email}": MAX_UNUSED_CODES_PER_EMAIL,
    }


def convert_mail_error(error: OSError) -> ApiError:
    """Also log error, without the refused address that it may hold."""
    if isinstance(error, SMTPRecipientsRefused):
        [(smtp_status, _)] = error.recipients.values()
        logger.error("mail server refused the recipient with status %d", smtp_status)
        if smtp_status >= MIN_PERMANENT_SMTP_STATUS:
            return InvalidFieldError("invalid_email", "mail server refused email", field="email")
    else:
        logger.error("mail submission failed: %s", error)
    return ServiceUnavailableError("mail_unavailable", "mail submission failed")


async def send_code(
    session_factory: SessionFactory,
    mail_sender: MailSender,
    *,
    email: str,
    purpose: CodePurpose,
    language: Language | None,
    client_ip: str,
) -> None:
    """Mail a code whether or not email has an account, so that no response reveals one.

    No database connection is held while the mail server responds.
    """
    limits_by_key = build_code_limits(email=email, purpose=purpose, client_ip=client_ip)
    async with session_factory.begin() as session:
        for key, limit in limits_by_key.items():
            await enforce_rate_limit(session, key=key, limit=limit, window=CODE_LIMIT_WINDOW)
        account_language = await session.scalar(select(User.language).where(User.email == email))

    code = generate_code()
    mail_language = language or account_language or Language.ENGLISH
    mail = build_code_mail(email=email, purpose=purpose, language=mail_language, code=code)
    try:
        await mail_sender.send_mail(mail)
    except OSError as error:
        async with session_factory.begin() as session:
            for key in limits_by_key:
                await decrement_rate_limit(session, key=key)
        raise convert_mail_error(error) from error

    async with session_factory.begin() as session:
        await store_code(session, email=email, purpose=purpose, code=code)


async def redeem_code(
    session: AsyncSession,
    session_factory: SessionFactory,
    *,
    email: str,
    purpose: CodePurpose,
    code: str,
    client_ip: str,
) -> None:
    """Consume code in session. The attempt counts even when session rolls back."""
    async with session_factory.begin() as attempt_session:
        code_hash = await claim_code_attempt(attempt_session, email=email, purpose=purpose)
    await consume_code(session, email=email, code=code, code_hash=code_hash)
    for key in build_code_limits(email=email, purpose=purpose, client_ip=client_ip):
        await reset_rate_limit(session, key=key)
