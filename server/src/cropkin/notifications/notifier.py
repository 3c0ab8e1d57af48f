"""The interface to a push vendor."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str


class Notifier(Protocol):
    async def register(self, token: str) -> None: ...

    async def send(self, user_id: UUID, message: PushMessage) -> None:
        """Deliver message to the phones that the push_tokens table lists for user_id."""


class NullNotifier:
    """Sends nothing, because Cropkin has no push vendor. Notifications still reach the inbox."""

    async def register(self, token: str) -> None:
        pass

    async def send(self, user_id: UUID, message: PushMessage) -> None:
        pass
