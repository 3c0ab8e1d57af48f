from fastapi import APIRouter

from cropkin.accounts.models import User
from cropkin.accounts.schemas import UserResponse, UserUpdate
from cropkin.accounts.service import update_user
from cropkin.routers.dependencies import CurrentUser, DatabaseSession

router = APIRouter(prefix="/me", tags=["me"])


@router.get("", response_model=UserResponse)
async def get_current_user(user: CurrentUser) -> User:
    return user


@router.patch("", response_model=UserResponse)
async def update_current_user(
    body: UserUpdate, session: DatabaseSession, user: CurrentUser
) -> User:
    return await update_user(session, user=user, changes=body)
