from pathlib import Path

from pydantic import Field

from cropkin.core.database import parse_database_url
from cropkin.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


def build_database_broker_url(database_url: str) -> str:
    return f"sqla+{parse_database_url(database_url).render_as_string(hide_password=False)}"


class DevSettings(Settings):
    """Defaults for a developer's machine. Environment variables still override them."""

    database_url: str = "postgresql:///cropkin_dev"
    media_directory: Path = SERVER_DIRECTORY / ".cache" / "media"
    celery_broker_url: str = Field(
        default_factory=lambda values: build_database_broker_url(values["database_url"])
    )
    contact_email: str = "contact@example.com"
    # Unused: the dev entry's mail sender only prints.
    mail_from: str = "cropkin@example.com"
    smtp_host: str = "localhost"
    auth_requests_per_ip_per_hour: int = 1_000_000
