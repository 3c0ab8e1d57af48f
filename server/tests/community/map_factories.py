import math
from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy import update

from cropkin.accounts.models import User
from cropkin.core.geo import EARTH_RADIUS_KM

CENTER = {"lat": 48.1, "lng": -1.7}


def offset_latitude(position, distance_km):
    lat = position["lat"] + math.degrees(distance_km / EARTH_RADIUS_KM)
    return {"lat": lat, "lng": position["lng"]}


def build_place_body(**fields):
    return {"id": str(uuid4()), "kind": "market", "name": "Village market", **CENTER} | fields


async def create_place(grower, **fields):
    return await grower.post_json("/places", build_place_body(**fields))


async def mark_account_deleted(session_factory, grower):
    async with session_factory.begin() as session:
        await session.execute(
            update(User)
            .where(User.id == grower.user.id)
            .values(deletion_requested_at=datetime.now(UTC))
        )
