import asyncio
import json

RECEIVE_TIMEOUT_SECONDS = 20


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return socket.close_code


async def receive_pending_kinds(socket, grower):
    """Return the kinds of all events so far. A write by grower marks the end of the stream."""
    await grower.create_plot()
    kinds = []
    while (kind := (await receive_event(socket))["kind"]) != "records_changed":
        kinds.append(kind)
    return kinds
