"""Log lines carry a request id, and never a value from a request or a database row."""

import logging
import smtplib
import traceback
from contextvars import ContextVar

import httpx
import psycopg
from sqlalchemy.exc import DBAPIError

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s [%(request_id)s] %(message)s"

# In a worker, the id of the running job.
current_request_id = ContextVar("current_request_id", default="-")


def describe_error(error: BaseException) -> str:
    """Return the type and codes of error, without its message, which can quote any value."""
    details: list[object] = []
    match error:
        case DBAPIError(orig=BaseException() as driver_error):
            details = [describe_error(driver_error)]
        # Without an SQLSTATE, it is a connection failure and no statement has run.
        case psycopg.OperationalError(sqlstate=None):
            details = [str(error).partition("\n")[0]]
        case psycopg.Error():
            details = [error.sqlstate, error.diag.table_name, error.diag.constraint_name]
        case httpx.HTTPStatusError():
            details = [error.response.status_code]
        case smtplib.SMTPResponseException():
            details = [error.smtp_code]
        case OSError():
            details = [error.strerror]
    summary = ", ".join(str(detail) for detail in details if detail)
    return f"{type(error).__name__}({summary})"


def format_traceback(error: BaseException, *, visited_ids: frozenset[int] = frozenset()) -> str:
    """Return the stacks of error and its causes, innermost first."""
    visited_ids |= {id(error)}
    causes = [error.__cause__ or error.__context__]
    if isinstance(error, BaseExceptionGroup):
        causes += error.exceptions
    sections = [
        format_traceback(cause, visited_ids=visited_ids)
        for cause in causes
        if cause is not None and id(cause) not in visited_ids
    ]
    stack = "".join(traceback.format_tb(error.__traceback__))
    return "\n".join([*sections, f"Traceback:\n{stack}{describe_error(error)}"])


def redact_argument(value: object) -> object:
    """Only the messages of this package's own errors are known to be safe."""
    if isinstance(value, BaseException) and not type(value).__module__.startswith("cropkin."):
        return describe_error(value)
    return value


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        fields: dict[str, object] = {
            "request_id": current_request_id.get(),
            "msg": redact_argument(record.msg),
            "exc_info": None,
        }
        if isinstance(record.args, tuple):
            fields["args"] = tuple(map(redact_argument, record.args))
        if record.exc_info and record.exc_info[1]:
            fields["exc_text"] = format_traceback(record.exc_info[1])
        return super().format(logging.makeLogRecord(vars(record) | fields))


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    # Below WARNING, these log URLs with their query string, which can hold a position.
    for name in ("uvicorn", "uvicorn.access", "uvicorn.error", "httpx", "httpcore"):
        library_logger = logging.getLogger(name)
        library_logger.handlers.clear()
        library_logger.propagate = True
        library_logger.setLevel(logging.WARNING)
