import pytest

from cropkin.notifications.delivery import begin_notifying_transaction
from cropkin.notifications.service import send_notification
from tests.notifications.factories import build_digest


@pytest.fixture
def begin_transaction(session_factory, services):
    return lambda: begin_notifying_transaction(session_factory, services.notifier)


@pytest.fixture
def notify_grower(begin_transaction):
    async def send_committed_notification(grower, content=None, **options):
        async with begin_transaction() as session:
            await send_notification(
                session, recipient_id=grower.user.id, content=content or build_digest(), **options
            )

    return send_committed_notification
