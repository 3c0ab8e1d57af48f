"""Operator commands. They need only DATABASE_URL."""

import argparse
import asyncio
import sys
from datetime import UTC, datetime

from sqlalchemy import NullPool
from sqlalchemy.exc import DBAPIError

from cropkin.core.database import (
    MalformedDatabaseUrlError,
    create_database_engine,
    create_session_factory,
)
from cropkin.core.errors import ApiError
from cropkin.core.settings import DatabaseSettings, load_settings
from cropkin.migrations.runner import apply_migrations
from cropkin.moderation.roles import set_moderator_role
from cropkin.sync.restore import start_revision_range


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m cropkin.cli", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="apply the pending database migrations")
    for action in ("grant", "revoke"):
        command = commands.add_parser(f"{action}-moderator", help=f"{action} the moderator role")
        command.add_argument("email", metavar="EMAIL")
    commands.add_parser("finish-restore", help="invalidate all sync cursors after pg_restore")
    return parser.parse_args()


async def run_command(arguments: argparse.Namespace) -> str:
    """Return the line to print."""
    database_url = load_settings(DatabaseSettings).database_url
    if arguments.command == "migrate":
        apply_migrations(database_url)
        return "The database schema is up to date"
    engine = create_database_engine(database_url, poolclass=NullPool)
    async with create_session_factory(engine).begin() as session:
        if arguments.command == "finish-restore":
            await start_revision_range(session, now=datetime.now(UTC))
            return "Each phone will compare all its records with the server at its next sync"
        is_moderator = arguments.command == "grant-moderator"
        await set_moderator_role(session, email=arguments.email, is_moderator=is_moderator)
        return f"{arguments.email} is {'now' if is_moderator else 'no longer'} a moderator"


def main() -> None:
    try:
        print(asyncio.run(run_command(parse_arguments())))
    except (ApiError, MalformedDatabaseUrlError) as error:
        sys.exit(str(error))
    except DBAPIError as error:
        # The other lines can quote a row.
        sys.exit(f"Database error: {str(error.orig).splitlines()[0]}")


if __name__ == "__main__":
    main()
