import pytest
from pydantic import ValidationError

from cropkin.services import create_production_services
from cropkin.weather.client import GridCell
from dev.settings import DevSettings


def test_an_empty_url_means_no_source(monkeypatch):
    monkeypatch.setenv("WEATHER_API_URL", "")

    assert create_production_services(DevSettings()).weather_client is None


def test_a_source_requires_a_contact(source):
    with pytest.raises(ValidationError, match="WEATHER_CONTACT is required"):
        DevSettings(weather_api_url=source.url, weather_contact="")


async def test_production_services_call_the_configured_source(source):
    source.queue_forecast()
    settings = DevSettings(weather_api_url=source.url, weather_contact="ops@example.com")
    client = create_production_services(settings).weather_client

    await client.fetch_forecast(GridCell(48.1, -1.7), last_modified=None)

    assert len(source.requests) == 1
