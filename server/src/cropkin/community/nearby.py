from uuid import UUID

from sqlalchemy import bindparam, exists, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from cropkin.accounts.models import User
from cropkin.activities.models import Activity
from cropkin.community.cursors import decode_numeric_cursor, encode_numeric_cursor
from cropkin.community.map_schemas import NearbyActivity, NearbyPlace, NearbyQuery
from cropkin.community.models import Place, Post, Report
from cropkin.community.places import get_response_fields
from cropkin.community.post_responses import VIEWER_ID
from cropkin.community.public_activities import PUBLIC_ACTIVITY_COLUMNS, build_public_activity
from cropkin.community.public_users import DELETED_USER_IDS, PUBLIC_USER_COLUMNS
from cropkin.community.radius import build_distance_km, build_radius_parameters, is_within_radius
from cropkin.community.visibility import is_listed
from cropkin.core.pagination import Page, fetch_page

NEARBY_POSTS_STATEMENT = (
    select(Post)
    .options(load_only(Post.created_at))
    .where(
        is_within_radius(Post),
        is_listed(Post, viewer_id=VIEWER_ID),
        Post.author_id.not_in(DELETED_USER_IDS),
    )
)
SHARED_ACTIVITIES_STATEMENT = (
    select(
        Post.id,
        Post.lat,
        Post.lng,
        build_distance_km(Post).label("distance_km"),
        PUBLIC_USER_COLUMNS,
        PUBLIC_ACTIVITY_COLUMNS,
    )
    .join_from(Post, User)
    .join(Activity, Activity.id == Post.activity_id)
    # A post that was unshared after its page was read has no position.
    .where(Post.id.in_(bindparam("post_ids")), ~Post.is_withdrawn)
)
PLACE_DISTANCE_KM = build_distance_km(Place).label("distance_km")
NEARBY_PLACES_STATEMENT = (
    select(
        Place,
        PLACE_DISTANCE_KM,
        exists().where(Report.place_id == Place.id, Report.reporter_id == VIEWER_ID),
    )
    .where(
        is_within_radius(Place),
        is_listed(Place, viewer_id=VIEWER_ID),
        Place.author_id.not_in(DELETED_USER_IDS),
    )
    .order_by(PLACE_DISTANCE_KM, Place.id)
)


async def list_nearby_activities(
    session: AsyncSession, *, viewer_id: UUID, query: NearbyQuery
) -> Page[NearbyActivity]:
    """Page by recency, so that the history of the nearest grower cannot fill the map."""
    parameters = build_radius_parameters(query)
    page = await fetch_page(
        session,
        NEARBY_POSTS_STATEMENT.params(parameters | {"viewer_id": viewer_id}),
        timestamp_column=Post.created_at,
        id_column=Post.id,
        query=query,
    )
    rows = await session.execute(
        SHARED_ACTIVITIES_STATEMENT, parameters | {"post_ids": [post.id for post in page.items]}
    )
    items = [
        NearbyActivity(
            **dict(build_public_activity(row.activity)),
            post_id=row.id,
            author=row.public_user._asdict(),
            is_own=row.public_user.id == viewer_id,
            lat=row.lat,
            lng=row.lng,
            distance_km=round(row.distance_km, 1),
        )
        for row in rows
    ]
    items.sort(key=lambda item: (item.distance_km, -item.date.toordinal(), item.id))
    return Page[NearbyActivity](items=items, next_cursor=page.next_cursor)


async def list_nearby_places(
    session: AsyncSession, *, viewer_id: UUID, query: NearbyQuery
) -> Page[NearbyPlace]:
    statement = NEARBY_PLACES_STATEMENT.limit(query.limit + 1)
    if query.cursor:
        statement = statement.where(
            tuple_(PLACE_DISTANCE_KM, Place.id) >= decode_numeric_cursor(query.cursor)
        )
    parameters = build_radius_parameters(query) | {"viewer_id": viewer_id}
    rows = (await session.execute(statement, parameters)).all()

    items = [
        NearbyPlace(
            **get_response_fields(place, viewer_id=viewer_id),
            distance_km=round(distance_km, 1),
            is_reported_by_viewer=is_reported,
        )
        for place, distance_km, is_reported in rows[: query.limit]
    ]
    next_cursor = None
    if len(rows) > query.limit:
        next_place, next_distance_km, _ = rows[-1]
        next_cursor = encode_numeric_cursor(next_distance_km, next_place.id)
    return Page[NearbyPlace](items=items, next_cursor=next_cursor)
