"""Like, comment, member and follower counts are computed on read, so no cascade skews them."""

from datetime import datetime
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cropkin.accounts.models import User
from cropkin.activities.models import Activity
from cropkin.core.database import Base


class ContentStatus(StrEnum):
    VISIBLE = "visible"
    REPORTED = "reported"
    HIDDEN = "hidden"


class PlaceKind(StrEnum):
    FARM = "farm"
    MARKET = "market"
    GARDEN = "garden"


class Membership(Base):
    __tablename__ = "memberships"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # Not a foreign key: group_catalog derives the groups from the crop and region catalogs.
    group_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    joined_at: Mapped[datetime] = mapped_column(server_default=func.now())


class AuthoredContent(Base):
    __abstract__ = True

    content_kind: ClassVar[str]

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), sort_order=-1)
    status: Mapped[ContentStatus] = mapped_column(default=ContentStatus.VISIBLE)
    status_changed_at: Mapped[datetime] = mapped_column(server_default=func.now())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # Deleted or unshared. The emptied row stays, so that a replayed create cannot restore it.
    is_withdrawn: Mapped[bool] = mapped_column(default=False)


class Post(AuthoredContent):
    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
        Index(None, "group_ids", postgresql_using="gin"),
        Index(None, "status", "status_changed_at", "id"),
        # Covering, because the posts of one area are spread over the whole table.
        Index(
            None,
            "lat",
            "lng",
            postgresql_where="lat IS NOT NULL",
            postgresql_include=[
                "created_at",
                "id",
                "author_id",
                "activity_id",
                "status",
                "is_withdrawn",
            ],
        ),
        Index(
            "uq_posts_shared_activity_id",
            "activity_id",
            unique=True,
            postgresql_where="is_shared_activity",
        ),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="complete_coordinate"),
    )

    content_kind = "post"

    text: Mapped[str]
    group_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    photo_urls: Mapped[list[str]]
    activity_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Activity.id, ondelete="SET NULL"), index=True
    )
    # True when the post mirrors its activity; False when its author linked the activity.
    is_shared_activity: Mapped[bool] = mapped_column(default=False)
    # The PublicActivity as its author previewed it, so that later edits stay private.
    linked_activity: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))
    # The center of a 1 km grid cell, set only while an activity is shared.
    lat: Mapped[float | None]
    lng: Mapped[float | None]


class Comment(AuthoredContent):
    __tablename__ = "comments"
    __table_args__ = (
        Index(None, "post_id", "created_at", "id"),
        Index(None, "author_id"),
        Index(None, "status", "status_changed_at", "id"),
    )

    content_kind = "comment"

    text: Mapped[str]
    post_id: Mapped[UUID] = mapped_column(ForeignKey(Post.id, ondelete="CASCADE"))


class Place(AuthoredContent):
    __tablename__ = "places"
    __table_args__ = (
        Index(None, "lat", "lng"),
        Index(None, "author_id"),
        Index(None, "status", "status_changed_at", "id"),
    )

    content_kind = "place"

    kind: Mapped[PlaceKind]
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    opening_note: Mapped[str | None]


class Like(Base):
    __tablename__ = "likes"

    post_id: Mapped[UUID] = mapped_column(ForeignKey(Post.id, ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )


class UserRelation(Base):
    """A one-way relation from user_id to target_id."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    target_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Follow(UserRelation):
    __tablename__ = "follows"
    __table_args__ = (CheckConstraint("user_id <> target_id", name="distinct_users"),)


class Block(UserRelation):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("user_id <> target_id", name="distinct_users"),)


class Report(Base):
    """Has one foreign key per kind of target, so that it is deleted with its target."""

    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "post_id", "reporter_id", unique=True),
        Index(None, "comment_id", "reporter_id", unique=True),
        Index(None, "place_id", "reporter_id", unique=True),
        CheckConstraint("num_nonnulls(post_id, comment_id, place_id) = 1", name="single_target"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey(Post.id, ondelete="CASCADE"))
    comment_id: Mapped[UUID | None] = mapped_column(ForeignKey(Comment.id, ondelete="CASCADE"))
    place_id: Mapped[UUID | None] = mapped_column(ForeignKey(Place.id, ondelete="CASCADE"))
    reason: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    dismissed_at: Mapped[datetime | None]


class Suspension(Base):
    """The user may not post, comment, share an activity, or add or edit a place."""

    __tablename__ = "suspensions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
