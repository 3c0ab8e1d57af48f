"""The production Celery entry: celery --app cropkin.worker worker, and the same with beat."""

from cropkin.core.logs import configure_logging
from cropkin.core.settings import Settings, load_settings
from cropkin.jobs.celery_app import create_celery_app
from cropkin.services import create_production_services

configure_logging()
settings = load_settings(Settings)
app = create_celery_app(settings, create_production_services(settings))
