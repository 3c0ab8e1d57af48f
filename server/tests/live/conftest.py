import json
from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect

from benchmarks.api_process import run_api_process
from tests.live.sockets import receive_event


@pytest.fixture(scope="module")
def api_url(settings):
    """A real API process on loopback, apart from the app that handles the tests' requests."""
    with run_api_process(settings.database_url) as url:
        yield url


@pytest.fixture
async def open_socket(api_url):
    async with AsyncExitStack() as exit_stack:

        async def open_socket_with_message(first_message):
            url = f"{api_url.replace('http', 'ws', 1)}/live"
            socket = await exit_stack.enter_async_context(connect(url, proxy=None))
            await socket.send(first_message)
            return socket

        yield open_socket_with_message


@pytest.fixture
def connect_grower(open_socket):
    async def open_authenticated_socket(grower, token=None):
        socket = await open_socket(json.dumps({"token": token or grower.token}))
        assert await receive_event(socket) == {"kind": "ready"}
        return socket

    return open_authenticated_socket
