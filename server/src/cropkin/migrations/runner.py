from alembic import command
from alembic.config import Config


def apply_migrations(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "cropkin:migrations")
    command.upgrade(config, "head")
