import logging
import time
from http import HTTPStatus
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from cropkin.core.logs import current_request_id

logger = logging.getLogger("cropkin.access")

REQUEST_ID_HEADER = "X-Request-ID"


class AccessLogMiddleware:
    """Logs the route's template, such as /plots/{id}, and not the requested URL.

    A socket is logged when it ends, with the server's close code, or 101 if the client closed it.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        # Not reset, because uvicorn logs an unhandled error after this call has ended.
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] in ("http.response.start", "websocket.accept"):
                status = message.get("status", HTTPStatus.SWITCHING_PROTOCOLS)
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            elif message["type"] == "websocket.close":
                status = message["code"]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            method = scope.get("method", "WS")
            route_path = getattr(scope.get("route"), "path", "-")
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %s %d %.0f ms", method, route_path, status, duration_ms)
