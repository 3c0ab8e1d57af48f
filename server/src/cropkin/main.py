"""The production API entry: uvicorn cropkin.main:app"""

from cropkin.app import create_app
from cropkin.core.settings import Settings
from cropkin.services import create_production_services

settings = Settings()
app = create_app(settings, create_production_services(settings))
