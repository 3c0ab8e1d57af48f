from sqlalchemy import select

from cropkin.notifications.models import PushToken


async def register_token(grower, token):
    return await grower.patch("/me", json={"pushToken": token})


async def list_stored_tokens(session_factory):
    async with session_factory() as session:
        return (await session.execute(select(PushToken.user_id, PushToken.token))).all()


async def test_a_token_is_passed_to_the_notifier(grower, services):
    await register_token(grower, "token-1")

    assert services.notifier.tokens == ["token-1"]


async def test_the_response_has_the_token(grower):
    assert (await register_token(grower, "token-1")).json()["pushToken"] == "token-1"


async def test_registration_succeeds_when_the_notifier_fails(grower, services):
    services.notifier.error = ConnectionError()

    response = await register_token(grower, "token-1")

    assert response.status_code == 200


async def test_a_new_token_replaces_that_of_the_session(grower, session_factory):
    await register_token(grower, "token-1")

    await register_token(grower, "token-2")

    assert await list_stored_tokens(session_factory) == [(grower.user.id, "token-2")]


async def test_a_token_moves_to_the_last_account_to_register_it(
    grower, other_grower, session_factory
):
    await register_token(grower, "token-1")

    await register_token(other_grower, "token-1")

    assert await list_stored_tokens(session_factory) == [(other_grower.user.id, "token-1")]


async def test_null_removes_the_token(grower, session_factory):
    await register_token(grower, "token-1")

    await register_token(grower, None)

    assert await list_stored_tokens(session_factory) == []


async def test_editing_the_profile_keeps_the_token(grower, session_factory):
    await register_token(grower, "token-1")

    await grower.patch_json("/me", {"displayName": "Valley Garden"})

    assert await list_stored_tokens(session_factory) == [(grower.user.id, "token-1")]


async def test_signing_out_removes_the_token(grower, session_factory):
    await register_token(grower, "token-1")

    await grower.post("/auth/logout")

    assert await list_stored_tokens(session_factory) == []
