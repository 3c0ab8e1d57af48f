"""Converts every exception to an ErrorResponse."""

import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from cropkin.core.access_log import REQUEST_ID_HEADER
from cropkin.core.database import TRANSIENT_DATABASE_ERRORS
from cropkin.core.errors import ApiError, ErrorResponse, FieldError
from cropkin.core.logs import current_request_id

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS: dict[int, str] = {
    HTTPStatus.NOT_FOUND: "route_not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "body_too_large",
    HTTPStatus.UPGRADE_REQUIRED: "upgrade_required",
}


def build_error_response(
    status_code: int,
    code: str,
    message: str,
    fields: Sequence[FieldError] = (),
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, fields=list(fields))
    return JSONResponse(body.model_dump(), status_code, headers)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(
        error.status_code, error.code, str(error), error.fields, error.headers
    )


async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.error("database is unavailable: %s", error)
    return build_error_response(
        HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", "database is unavailable"
    )


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    # The first element of loc is "body", "query" or "path".
    fields = [
        FieldError(
            field=".".join(map(str, item["loc"][1:])), code=item["type"], message=item["msg"]
        )
        for item in error.errors()
    ]
    return build_error_response(
        HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_input", "request validation failed", fields
    )


async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    code = ERROR_CODES_BY_STATUS.get(error.status_code, "bad_request")
    return build_error_response(error.status_code, code, error.detail, headers=error.headers)


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    # This handler runs outside AccessLogMiddleware, which adds the header to other responses.
    return build_error_response(
        HTTPStatus.INTERNAL_SERVER_ERROR,
        "internal_error",
        "unexpected server error",
        headers={REQUEST_ID_HEADER: current_request_id.get()},
    )


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    for error_class in TRANSIENT_DATABASE_ERRORS:
        app.exception_handler(error_class)(handle_database_outage)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(Exception)(handle_unexpected_error)
