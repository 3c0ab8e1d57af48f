import asyncio
import json

import pytest
from sqlalchemy import text

from cropkin.accounts.models import AuthSession
from cropkin.accounts.sessions import issue_token, revoke_sessions
from cropkin.live.listener import APPLICATION_NAME
from tests.live.sockets import receive_close_code, receive_event
from tests.responses import get_error


@pytest.fixture
async def device_sockets(grower, connect_grower, session_factory):
    """The socket of grower.token, then that of another session of the same user."""
    async with session_factory.begin() as session:
        other_token = issue_token(session, user_id=grower.user.id)
    return [await connect_grower(grower), await connect_grower(grower, other_token)]


async def terminate_listen_connections(session_factory):
    async with session_factory.begin() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND application_name = :name"
            ),
            {"name": APPLICATION_NAME},
        )


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [(json.dumps({"token": "unknown"}), 4401), ("{}", 4400), ("hello", 4400), (b"\x00", 4400)],
)
async def test_a_bad_first_message_closes_the_socket(open_socket, message, expected_code):
    assert await receive_close_code(await open_socket(message)) == expected_code


async def test_plain_http_is_told_to_upgrade(anonymous_client):
    assert get_error(await anonymous_client.get("/live")) == (426, "upgrade_required")


async def test_sign_out_closes_the_socket_of_that_session(grower, connect_grower):
    socket = await connect_grower(grower)

    await grower.post("/auth/logout")

    assert await receive_close_code(socket) == 4401


async def test_sign_out_keeps_the_socket_of_another_session(grower, other_grower, device_sockets):
    await grower.post("/auth/logout")

    await other_grower.follow_user(grower)

    assert (await receive_event(device_sockets[1]))["kind"] == "notification"


async def test_revoking_all_sessions_closes_all_sockets(grower, device_sockets, session_factory):
    async with session_factory.begin() as session:
        await revoke_sessions(session, AuthSession.user_id == grower.user.id)

    assert [await receive_close_code(socket) for socket in device_sockets] == [4401, 4401]


async def test_account_deletion_closes_the_socket(grower, connect_grower):
    socket = await connect_grower(grower)

    await grower.delete("/me")

    assert await receive_close_code(socket) == 4401


async def test_sockets_can_outnumber_the_connection_pool(grower, connect_grower, settings):
    sockets = [await connect_grower(grower) for _ in range(settings.database_pool_size * 3)]

    await grower.create_plot()

    events = await asyncio.gather(*map(receive_event, sockets))
    assert {event["kind"] for event in events} == {"records_changed"}


async def test_losing_the_listen_connection_closes_the_sockets(
    grower, connect_grower, session_factory
):
    socket = await connect_grower(grower)

    await terminate_listen_connections(session_factory)

    assert await receive_close_code(socket) == 1013


async def test_events_resume_after_the_listen_connection_is_lost(
    grower, connect_grower, session_factory
):
    first_socket = await connect_grower(grower)
    await terminate_listen_connections(session_factory)
    await receive_close_code(first_socket)
    socket = await connect_grower(grower)

    await grower.create_plot()

    assert (await receive_event(socket))["kind"] == "records_changed"
