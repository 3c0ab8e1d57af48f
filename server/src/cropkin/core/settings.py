import sys
from typing import Literal, Self, TypeVar

import jwt
from pydantic import (
    DirectoryPath,
    EmailStr,
    Field,
    FilePath,
    HttpUrl,
    PositiveInt,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of Settings that migrations and commands need."""

    # A validation error would otherwise print the other settings, which hold passwords.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """Read from environment variables of the same names in upper case."""

    # With a mistyped path, the purge would delete an account and leave its photos.
    media_directory: DirectoryPath
    celery_broker_url: str
    contact_email: EmailStr
    mail_from: EmailStr
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_ca_file: FilePath | None = None
    apple_bundle_id: str | None = None
    apple_team_id: str = ""
    apple_key_id: str = ""
    apple_private_key: SecretStr = SecretStr("")
    google_web_client_id: str | None = None
    google_ios_client_id: str | None = None
    database_pool_size: PositiveInt = 10
    auth_requests_per_ip_per_hour: PositiveInt = 60
    weather_api_url: HttpUrl | None = None
    # Printable ASCII, because it is sent in the User-Agent header.
    weather_contact: str = Field(default="", pattern=r"^[ -~]*$")

    @model_validator(mode="after")
    def require_weather_contact(self) -> Self:
        if self.weather_api_url and not self.weather_contact:
            raise ValueError("WEATHER_CONTACT is required when WEATHER_API_URL is set")
        return self

    @model_validator(mode="after")
    def require_smtp_credentials(self) -> Self:
        if bool(self.smtp_username) != bool(self.smtp_password):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self

    @model_validator(mode="after")
    def require_google_web_client_id(self) -> Self:
        if self.google_ios_client_id and not self.google_web_client_id:
            raise ValueError("GOOGLE_WEB_CLIENT_ID is required when GOOGLE_IOS_CLIENT_ID is set")
        return self

    @model_validator(mode="after")
    def require_apple_credentials(self) -> Self:
        private_key = self.apple_private_key.get_secret_value()
        values = [self.apple_bundle_id, self.apple_team_id, self.apple_key_id, private_key]
        if not any(values):
            return self
        if not all(values):
            raise ValueError(
                "APPLE_BUNDLE_ID, APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY "
                "must be set together"
            )
        try:
            jwt.encode({}, jwt.Key.load(private_key, "ES256"))
        except (jwt.PyJWTError, ValueError):
            raise ValueError("APPLE_PRIVATE_KEY is not a PEM-encoded P-256 private key") from None
        return self


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"{'.'.join(map(str, item['loc'])).upper() or 'Settings'}: {item['msg']}"
            for item in error.errors()
        ]
        sys.exit("\n".join(lines))
