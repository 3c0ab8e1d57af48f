from pathlib import Path
from typing import Self

from pydantic import Field, HttpUrl, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of Settings that migrations and commands need."""

    # A validation error would otherwise print the other settings, which hold passwords.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """Read from environment variables of the same names in upper case."""

    media_directory: Path
    celery_broker_url: str
    database_pool_size: int = 10
    auth_requests_per_ip_per_hour: int = 60
    weather_api_url: HttpUrl | None = None
    # Printable ASCII, because it is sent in the User-Agent header.
    weather_contact: str = Field(default="", pattern=r"^[ -~]*$")

    @model_validator(mode="after")
    def require_weather_contact(self) -> Self:
        if self.weather_api_url and not self.weather_contact:
            raise ValueError("WEATHER_CONTACT is required when WEATHER_API_URL is set")
        return self
