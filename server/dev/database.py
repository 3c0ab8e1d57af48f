"""Creates and migrates the databases used in development, tests and benchmarks."""

from sqlalchemy import Connection, NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from cropkin.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from cropkin.migrations.runner import apply_migrations
from dev.settings import DevSettings


class DatabaseSetupError(Exception):
    """Its message is one line without the password, for a command to print."""


def derive_database_url(suffix: str) -> str:
    """Return the address of the database named like the dev database, plus _suffix."""
    url = parse_database_url(DevSettings().database_url).set(drivername="postgresql")
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> Connection:
    url = parse_database_url(database_url).set(database="postgres")
    engine = create_engine(
        url,
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    return engine.connect()


def create_database(connection: Connection, *, database_name: str, reset: bool) -> None:
    quoted_name = connection.dialect.identifier_preparer.quote(database_name)
    if reset:
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
    if not connection.scalar(
        text("SELECT true FROM pg_database WHERE datname = :name"), {"name": database_name}
    ):
        connection.execute(
            text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
        )


def prepare_database(database_url: str, *, reset: bool = False) -> None:
    """Create the database if it is missing and migrate it. With reset, drop it first."""
    url = parse_database_url(database_url).set(drivername="postgresql")
    try:
        with connect_to_maintenance_database(database_url) as connection:
            create_database(connection, database_name=str(url.database), reset=reset)
    except DBAPIError as error:
        public_url = url.difference_update_query(["password", "sslpassword"]).render_as_string()
        cause = str(error.orig).splitlines()[0]
        raise DatabaseSetupError(
            f"Cannot use DATABASE_URL={public_url}; start PostgreSQL or correct it ({cause})"
        ) from error
    apply_migrations(database_url)
