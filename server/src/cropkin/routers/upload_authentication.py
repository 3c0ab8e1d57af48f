from collections.abc import Collection

from fastapi import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from cropkin.core.database import TRANSIENT_DATABASE_ERRORS
from cropkin.core.error_handlers import handle_api_error, handle_database_outage
from cropkin.core.errors import ApiError
from cropkin.routers.dependencies import (
    authenticate_request,
    bearer_scheme,
    get_bearer_token,
    get_session_factory,
)


async def check_bearer_token(request: Request) -> None:
    token = await get_bearer_token(await bearer_scheme(request))
    session_factory = await get_session_factory(request)
    # A transaction of its own, so that a slow upload holds no database connection.
    async with session_factory.begin() as session:
        await authenticate_request(session, token)


class UploadAuthenticationMiddleware:
    """Checks the token of a POST to paths, because FastAPI reads a body before any dependency."""

    def __init__(self, app: ASGIApp, *, paths: Collection[str]) -> None:
        self.app = app
        self.paths = paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        responder = self.app
        if scope.get("method") == "POST" and scope["path"] in self.paths:
            request = Request(scope)
            try:
                await check_bearer_token(request)
            except ApiError as error:
                responder = await handle_api_error(request, error)
            except TRANSIENT_DATABASE_ERRORS as error:
                responder = await handle_database_outage(request, error)
        await responder(scope, receive, send)
