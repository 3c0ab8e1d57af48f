from cropkin.core.settings import Settings
from cropkin.services import Services, create_weather_client
from dev.fake_identity_providers import FakeAppleClient, create_fake_identity_providers
from dev.fake_mail_sender import FakeMailSender
from dev.fake_notifier import FakeNotifier
from dev.fake_weather_client import FakeWeatherClient


def create_dev_services(settings: Settings) -> Services:
    """Return stand-ins. The weather source is real when WEATHER_API_URL is set."""
    return Services(
        notifier=FakeNotifier(),
        mail_sender=FakeMailSender(),
        identity_providers=create_fake_identity_providers(),
        apple_client=FakeAppleClient(),
        weather_client=create_weather_client(settings) or FakeWeatherClient(),
    )
