from pathlib import Path

from cropkin.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    """Defaults for a developer's machine. Environment variables still override them."""

    database_url: str = "postgresql:///cropkin_dev"
    media_directory: Path = SERVER_DIRECTORY / ".cache" / "media"
    auth_requests_per_ip_per_hour: int = 1_000_000
