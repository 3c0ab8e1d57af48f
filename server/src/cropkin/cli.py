"""Operator commands. They need only DATABASE_URL."""

import argparse
import asyncio
import sys
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import NullPool
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.core.database import (
    MalformedDatabaseUrlError,
    create_database_engine,
    create_session_factory,
)
from cropkin.core.errors import ApiError, NotFoundError
from cropkin.core.settings import DatabaseSettings, load_settings
from cropkin.migrations.runner import apply_migrations
from cropkin.moderation.roles import set_moderator_role
from cropkin.sync.restore import start_revision_range
from cropkin.use_cases.account_deletion import request_account_deletion


async def change_moderator_role(session: AsyncSession, arguments: argparse.Namespace) -> str:
    is_moderator = arguments.command == "grant-moderator"
    await set_moderator_role(session, email=arguments.email, is_moderator=is_moderator)
    return f"{arguments.email} is {'now' if is_moderator else 'no longer'} a moderator"


async def finish_restore(session: AsyncSession, _arguments: argparse.Namespace) -> str:
    await start_revision_range(session, now=datetime.now(UTC))
    return "Each phone will compare all its records with the server at its next sync"


async def delete_account(session: AsyncSession, arguments: argparse.Namespace) -> str:
    user = await session.get(User, arguments.user_id, with_for_update={"key_share": True})
    if user is None:
        raise NotFoundError("user", arguments.user_id)
    # A second request would postpone the purge.
    if user.deletion_requested_at is None:
        await request_account_deletion(session, user=user)
    return f"The account of user {user.id} is deleted"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m cropkin.cli", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="apply the pending database migrations")
    for action in ("grant", "revoke"):
        command = commands.add_parser(f"{action}-moderator", help=f"{action} the moderator role")
        command.add_argument("email", metavar="EMAIL")
        command.set_defaults(handler=change_moderator_role)
    command = commands.add_parser(
        "finish-restore", help="invalidate all sync cursors after pg_restore"
    )
    command.set_defaults(handler=finish_restore)
    command = commands.add_parser("delete-account", help="repeat a deletion that a restore undid")
    command.add_argument("user_id", metavar="USER_ID", type=UUID)
    command.set_defaults(handler=delete_account)
    return parser.parse_args()


async def run_handler(arguments: argparse.Namespace, *, database_url: str) -> str:
    """Return the line to print, after the commit."""
    engine = create_database_engine(database_url, poolclass=NullPool)
    async with create_session_factory(engine).begin() as session:
        line: str = await arguments.handler(session, arguments)
    return line


def main() -> None:
    arguments = parse_arguments()
    database_url = load_settings(DatabaseSettings).database_url
    try:
        if arguments.command == "migrate":
            apply_migrations(database_url)
            print("The database schema is up to date")
        else:
            print(asyncio.run(run_handler(arguments, database_url=database_url)))
    except (ApiError, MalformedDatabaseUrlError) as error:
        sys.exit(str(error))
    except DBAPIError as error:
        # The other lines can quote a row.
        sys.exit(f"Database error: {str(error.orig).splitlines()[0]}")


if __name__ == "__main__":
    main()
