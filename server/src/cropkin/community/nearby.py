from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.activities.models import Activity
from cropkin.community.cursors import decode_numeric_cursor, encode_numeric_cursor
from cropkin.community.map_schemas import NearbyActivity, NearbyPlace, NearbyQuery
from cropkin.community.models import Place, Post, Report
from cropkin.community.places import get_response_fields
from cropkin.community.post_responses import VIEWER_ID
from cropkin.community.public_activities import PUBLIC_ACTIVITY_COLUMNS, build_public_activity
from cropkin.community.public_users import DELETED_USER_IDS, PUBLIC_USER_COLUMNS
from cropkin.community.radius import (
    NEARBY_RADIUS_KM,
    build_distance_km,
    build_radius_parameters,
    is_within_bounding_box,
)
from cropkin.community.visibility import is_listed
from cropkin.core.pagination import Page, decode_cursor, encode_cursor

FIRST_PAGE_POSITION = (datetime.max.replace(tzinfo=UTC), UUID(int=0))

CANDIDATE_POSTS = (
    select(Post.id, Post.created_at, Post.author_id, Post.activity_id, Post.lat, Post.lng)
    .where(
        is_within_bounding_box(Post.lat, Post.lng),
        is_listed(Post, viewer_id=VIEWER_ID),
        tuple_(Post.created_at, Post.id) < tuple_(bindparam("before_at"), bindparam("before_id")),
    )
    .order_by(Post.created_at.desc(), Post.id.desc())
    # OFFSET keeps outer conditions out of the scan, so they are tested only until a page is full.
    .offset(0)
    .subquery()
)
POST_DISTANCE_KM = build_distance_km(CANDIDATE_POSTS.c.lat, CANDIDATE_POSTS.c.lng)
PAGE_POSTS = (
    select(CANDIDATE_POSTS, POST_DISTANCE_KM.label("distance_km"))
    .where(
        POST_DISTANCE_KM <= NEARBY_RADIUS_KM, CANDIDATE_POSTS.c.author_id.not_in(DELETED_USER_IDS)
    )
    .order_by(CANDIDATE_POSTS.c.created_at.desc(), CANDIDATE_POSTS.c.id.desc())
    .limit(bindparam("row_count"))
    .subquery()
)
NEARBY_ACTIVITIES_STATEMENT = (
    select(
        PAGE_POSTS.c.id,
        PAGE_POSTS.c.created_at,
        PAGE_POSTS.c.lat,
        PAGE_POSTS.c.lng,
        PAGE_POSTS.c.distance_km,
        PUBLIC_USER_COLUMNS,
        PUBLIC_ACTIVITY_COLUMNS,
    )
    .join_from(PAGE_POSTS, User, User.id == PAGE_POSTS.c.author_id)
    .join(Activity, Activity.id == PAGE_POSTS.c.activity_id)
    .order_by(PAGE_POSTS.c.created_at.desc(), PAGE_POSTS.c.id.desc())
)
PLACE_DISTANCE_KM = build_distance_km(Place.lat, Place.lng).label("distance_km")
NEARBY_PLACES_STATEMENT = (
    select(
        Place,
        PLACE_DISTANCE_KM,
        exists().where(Report.place_id == Place.id, Report.reporter_id == VIEWER_ID),
    )
    .where(
        is_within_bounding_box(Place.lat, Place.lng),
        PLACE_DISTANCE_KM <= NEARBY_RADIUS_KM,
        is_listed(Place, viewer_id=VIEWER_ID),
        Place.author_id.not_in(DELETED_USER_IDS),
    )
    .order_by(PLACE_DISTANCE_KM, Place.id)
)


async def list_nearby_activities(
    session: AsyncSession, *, viewer_id: UUID, query: NearbyQuery
) -> Page[NearbyActivity]:
    """Page by recency, so that the history of the nearest grower cannot fill the map."""
    before_at, before_id = decode_cursor(query.cursor) if query.cursor else FIRST_PAGE_POSITION
    parameters = build_radius_parameters(query) | {
        "viewer_id": viewer_id,
        "before_at": before_at,
        "before_id": before_id,
        "row_count": query.limit + 1,
    }
    rows = (await session.execute(NEARBY_ACTIVITIES_STATEMENT, parameters)).all()
    next_cursor = None
    if len(rows) > query.limit:
        rows = rows[: query.limit]
        next_cursor = encode_cursor(rows[-1].created_at, rows[-1].id)
    items = [
        NearbyActivity(
            **vars(build_public_activity(row.activity)),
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
    return Page[NearbyActivity](items=items, next_cursor=next_cursor)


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
