"""The kinds of notification. The app translates a kind and its parameters for the inbox.

To add one: add a NotificationKind member, and a class for it in the AnyNotification union.
"""

from datetime import date
from enum import StrEnum
from typing import Literal
from uuid import UUID

from cropkin.accounts.models import UnitSystem, User
from cropkin.catalog.schemas import Language
from cropkin.catalog.service import load_crops
from cropkin.core.schemas import Schema
from cropkin.notifications.notifier import PushMessage


class NotificationKind(StrEnum):
    FROST_WARNING = "frost_warning"
    TASK_DIGEST = "task_digest"
    NEW_COMMENT = "new_comment"
    NEW_FOLLOWER = "new_follower"
    POST_HIDDEN = "post_hidden"
    COMMENT_HIDDEN = "comment_hidden"
    PLACE_HIDDEN = "place_hidden"
    SUSPENSION_CHANGED = "suspension_changed"
    CONTENT_REPORTED = "content_reported"
    CHALLENGE_COMPLETED = "challenge_completed"


def format_temperature(temp_c: float, *, unit_system: UnitSystem) -> str:
    if unit_system is UnitSystem.IMPERIAL:
        return f"{round(temp_c * 9 / 5 + 32)} °F"
    return f"{round(temp_c)} °C"


class FrostWarning(Schema):
    """Frost is forecast for the night that starts on date."""

    kind: Literal[NotificationKind.FROST_WARNING]
    date: date
    min_temp_c: float
    plot_ids: list[UUID]
    crops: list[str]

    def build_push_message(self, recipient: User) -> PushMessage:
        temperature = format_temperature(self.min_temp_c, unit_system=recipient.unit_system)
        crops = [load_crops()[crop_id] for crop_id in self.crops]
        if recipient.language is Language.FRENCH:
            names = ", ".join(crop.plural_fr.lower() for crop in crops)
            return PushMessage(
                "Risque de gel cette nuit", f"Jusqu’à {temperature}. À protéger : {names}."
            )
        names = ", ".join(crop.plural_en.lower() for crop in crops)
        return PushMessage("Risk of frost tonight", f"Down to {temperature}. Protect your {names}.")


class TaskDigest(Schema):
    kind: Literal[NotificationKind.TASK_DIGEST]
    date: date
    due_count: int
    overdue_count: int

    def build_push_message(self, recipient: User) -> PushMessage:
        plural_suffix = "s" if self.due_count > 1 else ""
        if recipient.language is Language.FRENCH:
            overdue = f" et {self.overdue_count} en retard" if self.overdue_count else ""
            return PushMessage(
                "Au programme", f"{self.due_count} tâche{plural_suffix} aujourd’hui{overdue}."
            )
        overdue = f" and {self.overdue_count} overdue" if self.overdue_count else ""
        return PushMessage(
            "Today’s plan", f"{self.due_count} task{plural_suffix} due today{overdue}."
        )


class ActorNotification(Schema):
    """Caused by another user. It leaves the inbox when that user deletes their account."""

    actor_id: UUID
    actor_name: str


class NewComment(ActorNotification):
    kind: Literal[NotificationKind.NEW_COMMENT]
    post_id: UUID
    comment_id: UUID
    text: str

    def build_push_message(self, recipient: User) -> PushMessage:
        if recipient.language is Language.FRENCH:
            return PushMessage(f"{self.actor_name} a commenté votre publication", self.text)
        return PushMessage(f"{self.actor_name} commented on your post", self.text)


class NewFollower(ActorNotification):
    kind: Literal[NotificationKind.NEW_FOLLOWER]

    def build_push_message(self, recipient: User) -> PushMessage:
        if recipient.language is Language.FRENCH:
            return PushMessage("Nouvel abonné", f"{self.actor_name} vous suit.")
        return PushMessage("New follower", f"{self.actor_name} now follows you.")


class PostHidden(Schema):
    kind: Literal[NotificationKind.POST_HIDDEN]
    post_id: UUID

    def build_push_message(self, recipient: User) -> PushMessage:
        if recipient.language is Language.FRENCH:
            return PushMessage(
                "Publication masquée", "La modération a masqué une de vos publications."
            )
        return PushMessage("Post hidden", "A moderator has hidden one of your posts.")


class CommentHidden(Schema):
    kind: Literal[NotificationKind.COMMENT_HIDDEN]
    post_id: UUID
    comment_id: UUID
    text: str

    def build_push_message(self, recipient: User) -> PushMessage:
        if recipient.language is Language.FRENCH:
            return PushMessage("La modération a masqué votre commentaire", self.text)
        return PushMessage("A moderator has hidden your comment", self.text)


class PlaceHidden(Schema):
    kind: Literal[NotificationKind.PLACE_HIDDEN]
    place_id: UUID
    name: str

    def build_push_message(self, recipient: User) -> PushMessage:
        if recipient.language is Language.FRENCH:
            return PushMessage("Lieu masqué", f"La modération a retiré {self.name} de la carte.")
        return PushMessage("Place hidden", f"A moderator has taken {self.name} off the map.")


class SuspensionChanged(Schema):
    kind: Literal[NotificationKind.SUSPENSION_CHANGED]
    is_suspended: bool

    def build_push_message(self, recipient: User) -> PushMessage:
        if recipient.language is Language.FRENCH:
            if self.is_suspended:
                return PushMessage("Suspension", "Vous ne pouvez plus publier ni commenter.")
            return PushMessage("Suspension levée", "Vous pouvez de nouveau publier et commenter.")
        if self.is_suspended:
            return PushMessage("Posting suspended", "You can no longer post or comment.")
        return PushMessage("Suspension lifted", "You can post and comment again.")


class ContentReported(Schema):
    """Tells a moderator that content has entered the queue."""

    kind: Literal[NotificationKind.CONTENT_REPORTED]
    content_kind: Literal["post", "comment", "place"]
    content_id: UUID

    def build_push_message(self, recipient: User) -> PushMessage:
        if recipient.language is Language.FRENCH:
            return PushMessage("Nouveau signalement", "Un contenu attend votre décision.")
        return PushMessage("New report", "Something is waiting in the moderation queue.")


class ChallengeCompleted(Schema):
    """title is in the language that the recipient had at the time."""

    kind: Literal[NotificationKind.CHALLENGE_COMPLETED]
    challenge_id: UUID
    title: str

    def build_push_message(self, recipient: User) -> PushMessage:
        if recipient.language is Language.FRENCH:
            return PushMessage("Défi réussi", self.title)
        return PushMessage("Challenge completed", self.title)


AnyNotification = (
    FrostWarning
    | TaskDigest
    | NewComment
    | NewFollower
    | PostHidden
    | CommentHidden
    | PlaceHidden
    | SuspensionChanged
    | ContentReported
    | ChallengeCompleted
)


def get_actor_id(content: AnyNotification) -> UUID | None:
    return content.actor_id if isinstance(content, ActorNotification) else None
