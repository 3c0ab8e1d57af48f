"""The outside services that an entry point passes to the API and to the worker."""

from dataclasses import dataclass

from cropkin.core.settings import Settings
from cropkin.notifications.notifier import Notifier, NullNotifier
from cropkin.weather.client import WeatherClient
from cropkin.weather.locationforecast_client import LocationforecastClient


@dataclass(kw_only=True)
class Services:
    notifier: Notifier
    # None when no weather source is configured.
    weather_client: WeatherClient | None


def create_weather_client(settings: Settings) -> WeatherClient | None:
    if settings.weather_api_url is None:
        return None
    return LocationforecastClient(
        url=str(settings.weather_api_url), contact=settings.weather_contact
    )


def create_production_services(settings: Settings) -> Services:
    return Services(notifier=NullNotifier(), weather_client=create_weather_client(settings))
