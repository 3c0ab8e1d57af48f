from fastapi import APIRouter

from cropkin.accounts.models import User
from cropkin.accounts.schemas import UserResponse, UserUpdate
from cropkin.routers.dependencies import CurrentUser, DatabaseSession
from cropkin.use_cases.profile_update import update_profile

router = APIRouter(prefix="/me", tags=["me"])


@router.get("", response_model=UserResponse)
async def get_current_user(user: CurrentUser) -> User:
    return user


@router.patch("", response_model=UserResponse)
async def update_current_user(
    body: UserUpdate, session: DatabaseSession, user: CurrentUser
) -> User:
    return await update_profile(session, user=user, changes=body)
