"""Log lines carry a request id, and never a value from a request or a database row."""

import logging
import smtplib
import time
import traceback
from contextvars import ContextVar
from http import HTTPStatus
from uuid import uuid4

import httpx
import psycopg
from sqlalchemy.exc import DBAPIError
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("cropkin.access")

REQUEST_ID_HEADER = "X-Request-ID"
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
        fields: dict[str, object] = {"request_id": current_request_id.get(), "exc_info": None}
        if isinstance(record.args, tuple):
            fields["args"] = tuple(map(redact_argument, record.args))
        if record.exc_info and record.exc_info[1]:
            fields["exc_text"] = format_traceback(record.exc_info[1])
        return super().format(logging.makeLogRecord(vars(record) | fields))


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=level, handlers=[handler])
    # Below WARNING, these log URLs with their query string, which can hold a position.
    for name in ("uvicorn", "uvicorn.access", "uvicorn.error", "httpx", "httpcore"):
        library_logger = logging.getLogger(name)
        library_logger.handlers.clear()
        library_logger.propagate = True
        library_logger.setLevel(logging.WARNING)


class AccessLogMiddleware:
    """Logs the route's template, such as /plots/{id}, and not the requested URL."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = uuid4().hex
        # Not reset, because uvicorn logs an unhandled error after this call has ended.
        current_request_id.set(request_id)
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            route_path = getattr(scope.get("route"), "path", "-")
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %s %d %.0f ms", scope["method"], route_path, status, duration_ms)
