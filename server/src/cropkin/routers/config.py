from fastapi import APIRouter

from cropkin.accounts.schemas import AppConfig
from cropkin.routers.dependencies import AppServices, AppSettings

router = APIRouter(tags=["config"])


@router.get("/config")
async def get_app_config(settings: AppSettings, services: AppServices) -> AppConfig:
    return AppConfig(
        providers=sorted(services.identity_providers),
        google_web_client_id=settings.google_web_client_id,
        google_ios_client_id=settings.google_ios_client_id,
        contact_email=settings.contact_email,
    )
