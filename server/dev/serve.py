"""Prepares a database and serves the development API: python -m dev.serve --help"""

import argparse
import asyncio
import os
import sys
from datetime import UTC, datetime

import uvicorn

from cropkin.core.database import MalformedDatabaseUrlError
from dev.database import DatabaseSetupError, derive_database_url, prepare_database
from dev.seed.accounts import format_test_logins
from dev.seed.runner import seed_database
from dev.settings import SERVER_DIRECTORY, DevSettings

SOURCE_DIRECTORIES = [str(SERVER_DIRECTORY / name) for name in ("src", "dev")]
# Exceeds the 5 s for which Node.js reuses an idle connection, so that no request races its close.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--test-database",
        metavar="SUFFIX",
        help="recreate and use the database named like the dev database, plus _SUFFIX",
    )
    parser.add_argument("--seed", action="store_true", help="add the test accounts if absent")
    parser.add_argument(
        "--prepare-only",
        action="store_true",
        help="create, migrate and seed the database, print the test logins and exit",
    )
    parser.add_argument("--reload", action="store_true", help="restart when a source file changes")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    try:
        if arguments.test_database:
            os.environ["DATABASE_URL"] = derive_database_url(arguments.test_database)
        prepare_database(DevSettings().database_url, reset=bool(arguments.test_database))
    except (DatabaseSetupError, MalformedDatabaseUrlError) as error:
        sys.exit(str(error))

    if arguments.seed or arguments.prepare_only:
        asyncio.run(seed_database(DevSettings(), now=datetime.now(UTC)))
    if arguments.prepare_only:
        print(format_test_logins())
        return
    uvicorn.run(
        "dev.main:create_dev_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        log_level="warning",
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        reload=arguments.reload,
        reload_dirs=SOURCE_DIRECTORIES if arguments.reload else None,
    )


if __name__ == "__main__":
    main()
