"""The outside services that an entry point passes to the API and to the worker."""

from dataclasses import dataclass

from jwt import PyJWKClient

from cropkin.accounts.apple_client import AppleClient, HttpAppleClient
from cropkin.accounts.identity_tokens import IdentityProvider
from cropkin.accounts.models import Provider
from cropkin.core.mail import MailSender, SmtpMailSender
from cropkin.core.settings import Settings
from cropkin.notifications.notifier import Notifier, NullNotifier
from cropkin.weather.client import WeatherClient
from cropkin.weather.locationforecast_client import LocationforecastClient

APPLE_URL = "https://appleid.apple.com"
GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
KEY_FETCH_TIMEOUT_SECONDS = 5
# Tokens with an unknown kid cause at most one fetch in this interval.
KEY_REFETCH_INTERVAL_SECONDS = 30


@dataclass(kw_only=True)
class Services:
    notifier: Notifier
    mail_sender: MailSender
    # Only the configured providers.
    identity_providers: dict[Provider, IdentityProvider]
    # None when Apple sign-in is not configured.
    apple_client: AppleClient | None
    # None when no weather source is configured.
    weather_client: WeatherClient | None


def create_weather_client(settings: Settings) -> WeatherClient | None:
    if settings.weather_api_url is None:
        return None
    return LocationforecastClient(
        url=str(settings.weather_api_url), contact=settings.weather_contact
    )


def create_identity_providers(
    settings: Settings, *, key_urls: dict[Provider, str]
) -> dict[Provider, IdentityProvider]:
    client_ids_by_provider = {
        Provider.APPLE: [settings.apple_bundle_id],
        Provider.GOOGLE: [settings.google_web_client_id, settings.google_ios_client_id],
    }
    return {
        provider: IdentityProvider(
            name=provider,
            audiences=[client_id for client_id in client_ids if client_id],
            key_client=PyJWKClient(
                key_urls[provider],
                timeout=KEY_FETCH_TIMEOUT_SECONDS,
                cooldown_duration=KEY_REFETCH_INTERVAL_SECONDS,
            ),
        )
        for provider, client_ids in client_ids_by_provider.items()
        if any(client_ids)
    }


def create_apple_client(settings: Settings, *, base_url: str) -> AppleClient | None:
    if settings.apple_bundle_id is None:
        return None
    return HttpAppleClient(
        base_url=base_url,
        bundle_id=settings.apple_bundle_id,
        team_id=settings.apple_team_id,
        key_id=settings.apple_key_id,
        private_key=settings.apple_private_key,
    )


def create_production_services(
    settings: Settings, *, apple_url: str = APPLE_URL, google_keys_url: str = GOOGLE_KEYS_URL
) -> Services:
    key_urls = {Provider.APPLE: f"{apple_url}/auth/keys", Provider.GOOGLE: google_keys_url}
    return Services(
        notifier=NullNotifier(),
        mail_sender=SmtpMailSender(settings),
        identity_providers=create_identity_providers(settings, key_urls=key_urls),
        apple_client=create_apple_client(settings, base_url=apple_url),
        weather_client=create_weather_client(settings),
    )
