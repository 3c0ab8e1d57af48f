from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.accounts.service import lock_user
from cropkin.community.content import (
    authorize_create,
    check_not_suspended,
    find_created_content,
    get_own_content,
)
from cropkin.community.map_schemas import PlaceCreate, PlaceResponse, PlaceSummary, PlaceUpdate
from cropkin.community.models import Place
from cropkin.core.database import assign_columns
from cropkin.core.errors import NotFoundError


def get_response_fields(place: Place, *, viewer_id: UUID) -> dict[str, object]:
    """Return the fields of PlaceResponse."""
    is_own = place.author_id == viewer_id
    fields = {name: getattr(place, name) for name in PlaceSummary.model_fields}
    return fields | {"added_by": viewer_id if is_own else None, "is_own": is_own}


async def create_place(
    session: AsyncSession, *, author: User, fields: PlaceCreate
) -> PlaceResponse | None:
    """On a replay, return the stored place, or None when it has since been deleted."""
    place = await find_created_content(session, Place, author=author, content_id=fields.id)
    if place is None:
        await authorize_create(session, Place, author_id=author.id)
        place = Place(author_id=author.id, **fields.model_dump())
        session.add(place)
        await session.flush()
    if place.is_withdrawn:
        return None
    return PlaceResponse(**get_response_fields(place, viewer_id=author.id))


async def update_place(
    session: AsyncSession, *, author: User, place_id: UUID, changes: PlaceUpdate
) -> PlaceResponse:
    await lock_user(session, author)
    place = await get_own_content(session, Place, author_id=author.id, content_id=place_id)
    if place.is_withdrawn:
        raise NotFoundError(Place.content_kind, place_id)
    await check_not_suspended(session, user_id=author.id)
    assign_columns(place, changes.model_dump(exclude_unset=True))
    return PlaceResponse(**get_response_fields(place, viewer_id=author.id))


async def delete_place(session: AsyncSession, *, author: User, place_id: UUID) -> None:
    await lock_user(session, author)
    place = await get_own_content(session, Place, author_id=author.id, content_id=place_id)
    place.is_withdrawn = True
    place.name, place.opening_note, place.lat, place.lng = "", None, 0, 0
