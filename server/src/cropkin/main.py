"""The production API entry: uvicorn cropkin.main:app"""

from cropkin.app import create_app
from cropkin.core.logs import configure_logging
from cropkin.core.settings import Settings
from cropkin.services import create_production_services

configure_logging()
settings = Settings()
app = create_app(settings, create_production_services(settings))
