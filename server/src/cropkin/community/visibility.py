"""Who may see what, as SQL conditions. Groups are open, so membership is not among them."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, exists, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from cropkin.accounts.models import User
from cropkin.community.models import AuthoredContent, Block, Comment, ContentStatus

UserId = UUID | BindParameter[UUID]
UserReference = UUID | InstrumentedAttribute[UUID]


def has_block(first_id: UserReference, second_id: UserReference) -> ColumnElement[bool]:
    """True when either user has blocked the other. Unlike in has_no_block, both can be columns."""
    return (
        exists()
        .where(
            and_(Block.user_id == first_id, Block.target_id == second_id)
            | and_(Block.user_id == second_id, Block.target_id == first_id)
        )
        .correlate_except(Block)
    )


def has_no_block(column: InstrumentedAttribute[UUID], *, user_id: UserId) -> ColumnElement[bool]:
    """True unless the user in column has blocked user_id or is blocked by user_id."""
    return column.not_in(
        union_all(
            select(Block.target_id).where(Block.user_id == user_id),
            select(Block.user_id).where(Block.target_id == user_id),
        )
    )


def is_listed(model: type[AuthoredContent], *, viewer_id: UserId) -> ColumnElement[bool]:
    """The condition for lists and their counts."""
    return and_(
        ~model.is_withdrawn,
        model.status != ContentStatus.HIDDEN,
        has_no_block(model.author_id, user_id=viewer_id),
    )


def is_comment_listed(*, viewer_id: UserId, post_author_id: UserReference) -> ColumnElement[bool]:
    """Nobody gets a comment that a block keeps the post's author from reading and reporting."""
    return is_listed(Comment, viewer_id=viewer_id) & ~has_block(Comment.author_id, post_author_id)


def is_accessible(model: type[AuthoredContent], *, viewer: User) -> ColumnElement[bool]:
    """The condition for access by id. Unlike is_listed, it admits the author and moderators."""
    if viewer.is_moderator:
        return ~model.is_withdrawn
    is_own = and_(~model.is_withdrawn, model.author_id == viewer.id)
    return is_own | is_listed(model, viewer_id=viewer.id)
