"""Who may see what, as SQL conditions. Groups are open, so membership is not among them."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from cropkin.accounts.models import User
from cropkin.community.models import AuthoredContent, Block, ContentStatus

UserId = UUID | BindParameter[UUID]


def has_no_block(column: InstrumentedAttribute[UUID], *, user_id: UserId) -> ColumnElement[bool]:
    """True unless the user in column has blocked user_id or is blocked by user_id."""
    return column.not_in(
        union_all(
            select(Block.target_id).where(Block.user_id == user_id),
            select(Block.user_id).where(Block.target_id == user_id),
        )
    )


def is_listed(model: type[AuthoredContent], *, viewer_id: UserId) -> ColumnElement[bool]:
    """The condition for feeds, comment lists and their counts."""
    return and_(
        ~model.is_withdrawn,
        model.status != ContentStatus.HIDDEN,
        has_no_block(model.author_id, user_id=viewer_id),
    )


def is_accessible(model: type[AuthoredContent], *, viewer: User) -> ColumnElement[bool]:
    """The condition for access by id. Unlike is_listed, it admits the author and moderators."""
    if viewer.is_moderator:
        return ~model.is_withdrawn
    is_own = and_(~model.is_withdrawn, model.author_id == viewer.id)
    return is_own | is_listed(model, viewer_id=viewer.id)
