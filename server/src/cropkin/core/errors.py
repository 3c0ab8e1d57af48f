"""Typed errors. The app translates `code`; `message` is for developers."""

from http import HTTPStatus

from cropkin.core.schemas import Schema


class FieldError(Schema):
    field: str
    code: str
    message: str


class ErrorResponse(Schema):
    code: str
    message: str
    fields: list[FieldError]


class ApiError(Exception):
    status_code = HTTPStatus.BAD_REQUEST

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.fields: list[FieldError] = []
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, record_kind: str, record_id: object) -> None:
        super().__init__(f"{record_kind}_not_found", f"{record_kind} {record_id} does not exist")


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class InvalidFieldError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, code: str, message: str, *, field: str) -> None:
        super().__init__(code, message)
        self.fields = [FieldError(field=field, code=code, message=message)]


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", f"rate limit reached; retry in {retry_after_seconds} s")
        self.headers = {"Retry-After": str(retry_after_seconds)}
