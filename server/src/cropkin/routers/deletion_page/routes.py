"""The web page on which a user without the app deletes their account."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Form, Request
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from cropkin.accounts.models import CodePurpose
from cropkin.accounts.schemas import CodeRequest, CodeSubmission
from cropkin.accounts.service import lock_user_by_email
from cropkin.core.errors import ApiError
from cropkin.routers.auth_limits import get_client_ip, limit_client_address
from cropkin.routers.deletion_page.rendering import DeletionPage
from cropkin.routers.dependencies import (
    AppServices,
    AppSessionFactory,
    AppSettings,
    DatabaseSession,
)
from cropkin.use_cases.account_deletion import request_account_deletion, revoke_apple_tokens
from cropkin.use_cases.mail_codes import redeem_code, send_code

# The paths are siblings, so that the page's relative URLs work under a proxy's path prefix.
router = APIRouter(include_in_schema=False)

CurrentDeletionPage = Annotated[DeletionPage, Depends()]
FormText = Annotated[str, Form()]


@router.get("/delete-account")
@router.get("/confirm-deletion")
async def show_deletion_page(page: CurrentDeletionPage) -> HTMLResponse:
    return page.render_step("email")


@router.post("/delete-account")
async def request_deletion_code(
    request: Request,
    page: CurrentDeletionPage,
    settings: AppSettings,
    session_factory: AppSessionFactory,
    services: AppServices,
    email: FormText = "",
) -> HTMLResponse:
    try:
        form = CodeRequest(email=email)
        await limit_client_address(request, settings, session_factory)
        await send_code(
            session_factory,
            services.mail_sender,
            email=form.email,
            purpose=CodePurpose.DELETION,
            language=page.language,
            client_ip=get_client_ip(request),
        )
    except ValidationError:
        return page.render_step(
            "email", email=email, error_code="invalid_email", status=HTTPStatus.UNPROCESSABLE_ENTITY
        )
    except ApiError as error:
        return page.render_step(
            "email", email=email, error_code=error.code, status=error.status_code
        )
    return page.render_step("code", email=form.email)


@router.post("/confirm-deletion")
async def confirm_deletion(
    request: Request,
    page: CurrentDeletionPage,
    settings: AppSettings,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    services: AppServices,
    background_tasks: BackgroundTasks,
    email: FormText = "",
    code: FormText = "",
) -> HTMLResponse:
    try:
        form = CodeSubmission(email=email, code=code)
        await limit_client_address(request, settings, session_factory)
        await redeem_code(
            session,
            session_factory,
            email=form.email,
            purpose=CodePurpose.DELETION,
            code=form.code,
            client_ip=get_client_ip(request),
        )
    except ValidationError:
        return page.render_step(
            "code", email=email, error_code="invalid_code", status=HTTPStatus.UNPROCESSABLE_ENTITY
        )
    except ApiError as error:
        return page.render_step(
            "code", email=email, error_code=error.code, status=error.status_code
        )

    user = await lock_user_by_email(session, email=form.email)
    if user is None:
        return page.render_step("no_account", email=form.email)
    await request_account_deletion(session, user=user)
    background_tasks.add_task(
        revoke_apple_tokens, session_factory, services.apple_client, user_id=user.id
    )
    return page.render_step("deleted")
