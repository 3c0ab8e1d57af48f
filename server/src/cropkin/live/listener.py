"""The one LISTEN connection of an API process. It is outside the connection pool."""

import asyncio
import logging
from contextlib import aclosing

from psycopg import AsyncConnection
from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncEngine

from cropkin.core.database import CONNECT_TIMEOUT_SECONDS
from cropkin.core.events import EVENT_CHANNEL, ChannelMessage
from cropkin.live.hub import CloseCode, EventHub

logger = logging.getLogger(__name__)

APPLICATION_NAME = "cropkin_listener"
RECONNECT_DELAY_SECONDS = 1
CONNECTION_OPTIONS = {
    "application_name": APPLICATION_NAME,
    "autocommit": True,
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    # The connection never writes, so only TCP keepalives detect a dead peer.
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
}

message_adapter: TypeAdapter[ChannelMessage] = TypeAdapter(ChannelMessage)


async def receive_messages(engine: AsyncEngine, hub: EventHub) -> None:
    _, parameters = engine.dialect.create_connect_args(engine.url)
    parameters.update(CONNECTION_OPTIONS)
    async with await AsyncConnection.connect(**parameters) as connection:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")
        hub.is_listening.set()
        # The generator holds the connection's lock, which closing the connection needs.
        async with aclosing(connection.notifies()) as notifications:
            async for notification in notifications:
                await hub.dispatch_message(message_adapter.validate_json(notification.payload))


async def run_listener(engine: AsyncEngine, hub: EventHub) -> None:
    """Run until cancelled."""
    while True:
        try:
            await receive_messages(engine, hub)
        except Exception as error:
            logger.error("LISTEN %s failed and will reconnect: %s", EVENT_CHANNEL, error)
        # A sign-out may be among the lost messages, so every socket must authenticate again.
        hub.is_listening.clear()
        hub.close_subscriptions(CloseCode.TRY_AGAIN_LATER)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
