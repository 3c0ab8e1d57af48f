"""Operator commands. They need only DATABASE_URL."""

import argparse
import asyncio
import sys

from sqlalchemy import NullPool

from cropkin.core.database import create_database_engine, create_session_factory
from cropkin.core.errors import NotFoundError
from cropkin.core.settings import DatabaseSettings
from cropkin.moderation.users import set_moderator_role


async def update_role(*, email: str, is_moderator: bool) -> None:
    engine = create_database_engine(DatabaseSettings().database_url, poolclass=NullPool)
    async with create_session_factory(engine).begin() as session:
        await set_moderator_role(session, email=email, is_moderator=is_moderator)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m cropkin.cli", description=__doc__)
    parser.add_argument("command", choices=["grant-moderator", "revoke-moderator"])
    parser.add_argument("email", metavar="EMAIL")
    arguments = parser.parse_args()

    is_moderator = arguments.command == "grant-moderator"
    try:
        asyncio.run(update_role(email=arguments.email, is_moderator=is_moderator))
    except NotFoundError as error:
        sys.exit(str(error))
    print(f"{arguments.email} is {'now' if is_moderator else 'no longer'} a moderator")


if __name__ == "__main__":
    main()
