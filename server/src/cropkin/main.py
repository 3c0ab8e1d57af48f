"""The production API entry: uvicorn cropkin.main:app"""

from cropkin.app import create_app
from cropkin.core.logs import configure_logging
from cropkin.core.settings import Settings, load_settings
from cropkin.services import create_production_services

configure_logging()
settings = load_settings(Settings)
app = create_app(settings, create_production_services(settings))
