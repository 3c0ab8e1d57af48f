from uuid import UUID

from cropkin.notifications.notifier import PushMessage


class FakeNotifier:
    """Records its calls in memory. When error is set, each call raises it after recording."""

    def __init__(self) -> None:
        self.tokens: list[str] = []
        self.messages: list[tuple[UUID, PushMessage]] = []
        self.error: Exception | None = None

    async def register(self, token: str) -> None:
        self.tokens.append(token)
        if self.error:
            raise self.error

    async def send(self, user_id: UUID, message: PushMessage) -> None:
        self.messages.append((user_id, message))
        if self.error:
            raise self.error
