"""Single-use codes that prove access to an e-mail address."""

import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import CodePurpose, MailCode
from cropkin.accounts.passwords import hash_password, verify_password
from cropkin.core import limits
from cropkin.core.errors import UnauthorizedError
from cropkin.core.rate_limits import hash_key

CODE_LIFETIME = timedelta(minutes=limits.CODE_LIFETIME_MINUTES)
MAX_CODE_ATTEMPTS = 5


class CodeExpiredError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("code_expired", "email has no unused, unexpired code with attempts left")


def generate_code() -> str:
    return str(secrets.randbelow(10**limits.CODE_LENGTH)).zfill(limits.CODE_LENGTH)


async def store_code(session: AsyncSession, *, email: str, purpose: CodePurpose, code: str) -> None:
    """Replace the earlier code of email for purpose."""
    values = {
        # A fast hash of so few digits could be reversed within CODE_LIFETIME.
        "code_hash": await hash_password(code),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
    }
    await session.execute(
        insert(MailCode)
        .values(email_hash=hash_key(email), purpose=purpose, **values)
        .on_conflict_do_update(index_elements=[MailCode.email_hash, MailCode.purpose], set_=values)
    )


async def claim_code_attempt(session: AsyncSession, *, email: str, purpose: CodePurpose) -> str:
    """Count one attempt and return the hash to check it against."""
    code_hash = await session.scalar(
        update(MailCode)
        .where(
            MailCode.email_hash == hash_key(email),
            MailCode.purpose == purpose,
            MailCode.expires_at > datetime.now(UTC),
            MailCode.attempt_count < MAX_CODE_ATTEMPTS,
        )
        .values(attempt_count=MailCode.attempt_count + 1)
        .returning(MailCode.code_hash)
    )
    if code_hash is None:
        raise CodeExpiredError
    return code_hash


async def consume_code(session: AsyncSession, *, email: str, code: str, code_hash: str) -> None:
    if not await verify_password(code, code_hash):
        raise UnauthorizedError("invalid_code", "code is incorrect")
    deleted_hash = await session.scalar(
        delete(MailCode)
        .where(MailCode.email_hash == hash_key(email), MailCode.code_hash == code_hash)
        .returning(MailCode.code_hash)
    )
    # A concurrent request has used or replaced the code.
    if deleted_hash is None:
        raise CodeExpiredError
