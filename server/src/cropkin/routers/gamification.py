from fastapi import APIRouter

from cropkin.gamification import models  # noqa: F401

router = APIRouter(tags=["gamification"])
