"""Routes for the preview's stand-ins and the end-to-end tests. Only the dev entry has them."""

import re

from fastapi import APIRouter

from cropkin.accounts.models import Provider
from cropkin.accounts.schemas import Email
from cropkin.core import limits
from cropkin.core.mail import Mail
from cropkin.core.schemas import Schema
from cropkin.routers.dependencies import AppServices
from dev.fake_identity_providers import build_claims, sign_claims
from dev.fake_mail_sender import FakeMailSender

router = APIRouter(prefix="/dev", include_in_schema=False)


class IdentityTokenRequest(Schema):
    provider: Provider
    email: Email
    name: str | None = None
    # Copied into the token unchanged, as Apple does.
    nonce: str | None = None


class IdentityTokenResponse(Schema):
    identity_token: str


class OutboxMail(Schema):
    subject: str
    text: str
    code: str | None


def find_code(mail: Mail) -> str | None:
    match = re.search(rf"\b\d{{{limits.CODE_LENGTH}}}\b", mail.text)
    return match.group() if match else None


@router.post("/identity-tokens")
async def create_identity_token(body: IdentityTokenRequest) -> IdentityTokenResponse:
    """The same email always gives the same subject, with a verified address."""
    claims = build_claims(
        body.provider,
        sub=f"dev-{body.email}",
        email=body.email,
        email_verified=True,
        hd=body.email.rpartition("@")[2] if body.provider is Provider.GOOGLE else None,
        name=body.name,
        nonce=body.nonce,
    )
    return IdentityTokenResponse(identity_token=sign_claims(claims))


@router.get("/outbox")
async def list_outbox(email: Email, services: AppServices) -> list[OutboxMail]:
    """Return the mails sent to email, newest first."""
    assert isinstance(services.mail_sender, FakeMailSender)
    return [
        OutboxMail(subject=mail.subject, text=mail.text, code=find_code(mail))
        for mail in reversed(services.mail_sender.outbox)
        if mail.recipient == email
    ]
