from tests.live.sockets import receive_close_code


async def test_account_deletion_closes_the_socket(grower, connect_grower):
    socket = await connect_grower(grower)

    await grower.delete("/me")

    assert await receive_close_code(socket) == 4401
