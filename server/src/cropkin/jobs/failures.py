import logging
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from sqlalchemy.exc import DBAPIError

logger = logging.getLogger(__name__)


def is_connection_failure(error: DBAPIError) -> bool:
    """A refused connection has no SQLSTATE, because no statement reached the server."""
    is_refused = isinstance(error.orig, psycopg.OperationalError) and error.orig.sqlstate is None
    return is_refused or error.connection_invalidated


@contextmanager
def isolate_failure(step_description: str) -> Iterator[None]:
    """Log an error in one step, so that the job continues with the other users.

    A lost or refused database connection ends the job, because every later step would fail.
    """
    try:
        yield
    except Exception as error:
        if isinstance(error, DBAPIError) and is_connection_failure(error):
            raise
        logger.exception("%s failed; the next run retries it", step_description)
