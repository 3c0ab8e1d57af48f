"""Prepares a database and serves the development API: python -m dev.serve --help"""

import argparse
import os

import uvicorn

from dev.database import derive_database_url, prepare_database
from dev.settings import DevSettings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--test-database",
        metavar="SUFFIX",
        help="recreate and use the database named like the dev database, plus _SUFFIX",
    )
    arguments = parser.parse_args()

    if arguments.test_database:
        os.environ["DATABASE_URL"] = derive_database_url(arguments.test_database)
    prepare_database(DevSettings().database_url, reset=bool(arguments.test_database))
    uvicorn.run(
        "dev.main:create_dev_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        log_level="warning",
    )


if __name__ == "__main__":
    main()
