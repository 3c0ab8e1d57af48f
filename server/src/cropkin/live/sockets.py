"""The protocol of WS /live. A socket uses a database connection only while it authenticates."""

import asyncio
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from cropkin.accounts.sessions import authenticate_token, hash_token
from cropkin.core.database import TRANSIENT_DATABASE_ERRORS, SessionFactory
from cropkin.core.errors import UnauthorizedError
from cropkin.core.events import ReadyEvent
from cropkin.core.schemas import Schema
from cropkin.live.hub import CloseCode, EventHub, Subscription

HANDSHAKE_TIMEOUT_SECONDS = 10


class FirstMessage(Schema):
    token: str


async def receive_text(websocket: WebSocket) -> str:
    """Unlike WebSocket.receive_text, return "" for a binary message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def authenticate_socket(session_factory: SessionFactory, *, token: str) -> UUID:
    async with session_factory.begin() as session:
        return (await authenticate_token(session, token=token)).id


async def discard_client_messages(websocket: WebSocket) -> None:
    """Raise WebSocketDisconnect when the client leaves, which only a read detects."""
    while True:
        await receive_text(websocket)


async def forward_events(websocket: WebSocket, subscription: Subscription) -> CloseCode:
    async with asyncio.TaskGroup() as task_group:
        reader_task = task_group.create_task(discard_client_messages(websocket))
        while isinstance(item := await subscription.queue.get(), str):
            await websocket.send_text(item)
        reader_task.cancel()
    return item


async def stream_events(websocket: WebSocket, hub: EventHub) -> CloseCode:
    try:
        text = await asyncio.wait_for(receive_text(websocket), HANDSHAKE_TIMEOUT_SECONDS)
        token = FirstMessage.model_validate_json(text).token
        user_id = await authenticate_socket(hub.session_factory, token=token)
        with hub.open_subscription(user_id=user_id, token_hash=hash_token(token)) as subscription:
            await asyncio.wait_for(hub.is_listening.wait(), HANDSHAKE_TIMEOUT_SECONDS)
            # A sign-out since the first check may have found no subscription to close.
            await authenticate_socket(hub.session_factory, token=token)
            await websocket.send_text(ReadyEvent(kind="ready").model_dump_json())
            return await forward_events(websocket, subscription)
    except ValidationError:
        return CloseCode.INVALID_FIRST_MESSAGE
    except UnauthorizedError:
        return CloseCode.SESSION_EXPIRED
    except (TimeoutError, *TRANSIENT_DATABASE_ERRORS):
        return CloseCode.TRY_AGAIN_LATER


async def serve_socket(websocket: WebSocket, hub: EventHub) -> None:
    await websocket.accept()
    try:
        code = await stream_events(websocket, hub)
        await websocket.close(code, reason=code.name.lower())
    except* WebSocketDisconnect:
        pass
