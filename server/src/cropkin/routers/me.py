from collections.abc import Iterator
from datetime import datetime, timedelta
from http import HTTPStatus
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, BackgroundTasks, Depends
from fastapi.responses import StreamingResponse

from cropkin.accounts.credentials import (
    build_account_security,
    lock_credentials,
    replace_password,
    revoke_other_sessions,
)
from cropkin.accounts.models import User
from cropkin.accounts.schemas import AccountSecurity, PasswordChange, UserResponse, UserUpdate
from cropkin.core.rate_limits import enforce_rate_limit
from cropkin.exports.account_archive import build_account_archive
from cropkin.notifications.push_tokens import set_push_token
from cropkin.routers.auth_limits import limit_client_address, limit_password_changes
from cropkin.routers.dependencies import (
    AppServices,
    AppSessionFactory,
    AppSettings,
    BearerToken,
    CurrentUser,
    DatabaseSession,
)
from cropkin.use_cases.account_deletion import request_account_deletion, revoke_apple_tokens
from cropkin.use_cases.profile_update import update_profile

EXPORTS_PER_HOUR = 10

router = APIRouter(prefix="/me", tags=["me"])


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


def create_temporary_directory() -> Iterator[Path]:
    """With the default dependency scope, the directory lasts until the response has ended."""
    with TemporaryDirectory(prefix="cropkin-export-") as directory:
        yield Path(directory)


@router.get("", response_model=UserResponse)
async def get_current_user(user: CurrentUser) -> User:
    return user


@router.patch("")
async def update_current_user(
    body: UserUpdate, session: DatabaseSession, user: CurrentUser, token: BearerToken
) -> UserResponse:
    response = UserResponse.model_validate(await update_profile(session, user=user, changes=body))
    if "push_token" in body.model_fields_set:
        await set_push_token(session, session_token=token, push_token=body.push_token)
        response.push_token = body.push_token
    return response


@router.delete("", response_model=UserResponse)
async def delete_current_user(
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    services: AppServices,
    user: CurrentUser,
    token: BearerToken,
    background_tasks: BackgroundTasks,
) -> User:
    await lock_credentials(session, user=user, token=token)
    await request_account_deletion(session, user=user)
    background_tasks.add_task(
        revoke_apple_tokens, session_factory, services.apple_client, user_id=user.id
    )
    return user


@router.get("/security")
async def get_account_security(
    session: DatabaseSession, user: CurrentUser, token: BearerToken
) -> AccountSecurity:
    return await build_account_security(session, user=user, token=token)


@router.put(
    "/password",
    response_model=UserResponse,
    dependencies=[Depends(limit_client_address), Depends(limit_password_changes)],
)
async def change_password(
    body: PasswordChange, session: DatabaseSession, user: CurrentUser, token: BearerToken
) -> User:
    """Also signs out the other devices."""
    await replace_password(session, user=user, token=token, change=body)
    return user


@router.delete("/sessions/others", status_code=HTTPStatus.NO_CONTENT)
async def sign_out_other_devices(
    session: DatabaseSession, user: CurrentUser, token: BearerToken
) -> None:
    await revoke_other_sessions(session, user=user, token=token)


@router.get("/export", response_class=ZipResponse)
async def export_account(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    temporary_directory: Annotated[Path, Depends(create_temporary_directory)],
) -> ZipResponse:
    await enforce_rate_limit(
        session, key=f"export:{user.id}", limit=EXPORTS_PER_HOUR, window=timedelta(hours=1)
    )
    archive = await build_account_archive(
        session,
        user=user,
        media_directory=settings.media_directory,
        temporary_directory=temporary_directory,
    )
    today = datetime.now(ZoneInfo(user.time_zone)).date()
    headers = {
        "Content-Disposition": f'attachment; filename="cropkin-{today}.zip"',
        "Content-Length": str(len(archive)),
    }
    return ZipResponse(archive, headers=headers)
