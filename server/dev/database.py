"""Creates and migrates the databases used in development, tests and benchmarks."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from cropkin.core.database import parse_database_url
from dev.settings import SERVER_DIRECTORY, DevSettings


def derive_database_url(suffix: str) -> str:
    """Return the address of the database named like the dev database, plus _suffix."""
    url = make_url(DevSettings().database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> Connection:
    url = parse_database_url(database_url).set(database="postgres")
    engine = create_engine(
        url, poolclass=NullPool, isolation_level="AUTOCOMMIT", connect_args={"connect_timeout": 5}
    )
    return engine.connect()


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str, *, reset: bool = False) -> None:
    """Create the database if it is missing and migrate it. With reset, drop it first."""
    database_name = make_url(database_url).database or ""
    with connect_to_maintenance_database(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(database_name)
        if reset:
            connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
        if not connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"), {"name": database_name}
        ):
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
    command.upgrade(build_alembic_config(database_url), "head")
