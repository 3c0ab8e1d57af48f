from pathlib import Path

from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The subset of Settings that migrations and commands need."""

    database_url: str


class Settings(DatabaseSettings):
    """Read from environment variables of the same names in upper case."""

    media_directory: Path
    database_pool_size: int = 10
    auth_requests_per_ip_per_hour: int = 60
