from http import HTTPStatus

from fastapi import APIRouter, HTTPException, WebSocket

from cropkin.core.events import LiveEvent
from cropkin.live.sockets import serve_socket
from cropkin.routers.dependencies import AppEventHub

router = APIRouter(tags=["live"])


@router.websocket("/live")
async def stream_live_events(websocket: WebSocket, hub: AppEventHub) -> None:
    await serve_socket(websocket, hub)


# OpenAPI cannot describe a WebSocket, so this route also publishes the schema of its events.
@router.get("/live", response_model=LiveEvent, response_description="Each message of the socket")
async def require_live_upgrade() -> None:
    """Open this path as a WebSocket and send `{"token": "..."}`. Plain HTTP gets 426."""
    raise HTTPException(HTTPStatus.UPGRADE_REQUIRED, "/live requires Upgrade: websocket")
