import logging
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.exc import DBAPIError

logger = logging.getLogger(__name__)


@contextmanager
def isolate_failure(step_description: str) -> Iterator[None]:
    """Log an error in one step, so that the job continues with the other users.

    A lost database connection still ends the job, because every later step would fail.
    """
    try:
        yield
    except Exception as error:
        if isinstance(error, DBAPIError) and error.connection_invalidated:
            raise
        logger.exception("%s failed; the next run retries it", step_description)
