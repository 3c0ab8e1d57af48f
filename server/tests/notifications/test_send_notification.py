import json
from contextlib import suppress
from datetime import UTC, datetime

import pytest
from psycopg import AsyncConnection

from cropkin.accounts.models import UnitSystem
from cropkin.catalog.schemas import Language
from cropkin.core.events import EVENT_CHANNEL
from cropkin.notifications.service import send_notification
from tests.notifications.factories import build_digest, build_frost_warning, list_inbox_contents


async def test_the_notifier_is_called_only_after_the_commit(grower, services, begin_transaction):
    async with begin_transaction() as session:
        await send_notification(session, recipient_id=grower.user.id, content=build_digest())
        assert services.notifier.messages == []

    assert [user_id for user_id, _ in services.notifier.messages] == [grower.user.id]


async def test_a_rollback_sends_nothing(grower, services, begin_transaction):
    with suppress(RuntimeError):
        async with begin_transaction() as session:
            await send_notification(session, recipient_id=grower.user.id, content=build_digest())
            raise RuntimeError

    assert (services.notifier.messages, await list_inbox_contents(grower)) == ([], [])


async def test_a_failed_push_is_not_retried(grower, services, notify_grower):
    services.notifier.error = ConnectionError()

    await notify_grower(grower)

    assert len(services.notifier.messages) == 1


async def test_a_failed_push_stays_in_the_inbox(grower, services, notify_grower):
    services.notifier.error = ConnectionError()

    await notify_grower(grower)

    assert len(await list_inbox_contents(grower)) == 1


async def test_the_live_event_holds_only_ids(grower, settings, notify_grower):
    async with await AsyncConnection.connect(settings.database_url, autocommit=True) as listener:
        await listener.execute(f"LISTEN {EVENT_CHANNEL}")

        await notify_grower(grower)

        events = [event async for event in listener.notifies(timeout=5, stop_after=1)]
    [notification] = await grower.list_items("/notifications")
    assert [json.loads(event.payload) for event in events] == [
        {
            "event": {"kind": "notification", "id": notification["id"]},
            "recipientId": str(grower.user.id),
        }
    ]


async def test_the_inbox_omits_only_the_muted_kind(grower, notify_grower):
    await grower.put("/notifications/preferences", json={"mutedKinds": ["task_digest"]})

    await notify_grower(grower, build_digest())
    await notify_grower(grower, build_frost_warning())

    assert [content["kind"] for content in await list_inbox_contents(grower)] == ["frost_warning"]


async def test_a_muted_kind_is_not_pushed(grower, services, notify_grower):
    await grower.put("/notifications/preferences", json={"mutedKinds": ["task_digest"]})

    await notify_grower(grower, build_digest())

    assert services.notifier.messages == []


async def test_a_deduplication_key_applies_within_a_kind(grower, services, notify_grower):
    for content in [build_digest(), build_digest(), build_frost_warning()]:
        await notify_grower(grower, content, deduplication_key="2026-07-14")

    titles = [message.title for _, message in services.notifier.messages]
    assert titles == ["Today’s plan", "Risk of frost tonight"]


async def test_a_deleted_user_is_not_notified(create_grower, services, notify_grower):
    grower = await create_grower(deletion_requested_at=datetime.now(UTC))

    await notify_grower(grower)

    assert services.notifier.messages == []


@pytest.mark.parametrize(
    ("columns", "content", "expected"),
    [
        ({}, build_digest(1), "1 task due today."),
        ({}, build_digest(3, 2), "3 tasks due today and 2 overdue."),
        ({"language": Language.FRENCH}, build_digest(2, 1), "2 tâches aujourd’hui et 1 en retard."),
        ({}, build_frost_warning(), "Down to -2 °C. Protect your tomatoes."),
        (
            {"language": Language.FRENCH},
            build_frost_warning(),
            "Jusqu’à -2 °C. À protéger : tomates.",
        ),
        (
            {"unit_system": UnitSystem.IMPERIAL},
            build_frost_warning(),
            "Down to 28 °F. Protect your tomatoes.",
        ),
    ],
)
async def test_push_text_follows_the_language_and_units_of_the_recipient(
    create_grower, services, notify_grower, columns, content, expected
):
    await notify_grower(await create_grower(**columns), content)

    assert [message.body for _, message in services.notifier.messages] == [expected]
