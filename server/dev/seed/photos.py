from datetime import timedelta
from functools import cache
from io import BytesIO

from cropkin.accounts.models import User
from cropkin.activities.models import Activity, ActivityType
from cropkin.media.images import encode_photo_sizes
from cropkin.media.models import Photo
from cropkin.media.schemas import PhotoSize
from cropkin.media.service import get_photo_url, write_photo_files
from dev.random_ids import generate_id
from dev.seed.context import SeedContext
from dev.seed.pictures import CROP_PAINTERS, Painter, paint_seedlings, render_picture

MAX_PHOTO_AGE = timedelta(days=7)


@cache
def encode_picture(painter: Painter) -> dict[PhotoSize, bytes]:
    buffer = BytesIO()
    render_picture(painter).save(buffer, "JPEG", quality=95)
    return encode_photo_sizes(buffer)


def add_photo(context: SeedContext, painter: Painter, *, owner: User) -> str:
    """Store the picture of painter as an upload of owner, and return its URL."""
    photo = Photo(id=generate_id(context.random), owner_id=owner.id)
    write_photo_files(photo, encode_picture(painter), context.media_directory)
    context.session.add(photo)
    return get_photo_url(photo.id)


def find_painter(activity: Activity) -> Painter | None:
    if activity.type is ActivityType.SOWING and activity.crop == "lettuce":
        return paint_seedlings
    if activity.type is ActivityType.HARVEST and activity.crop:
        return CROP_PAINTERS.get(activity.crop)
    return None


async def seed_photos(context: SeedContext) -> None:
    """Attach each picture once per grower, to the newest recent activity that it fits."""
    for owner in (context.accounts.amateur, context.accounts.pro):
        activities_by_painter = {
            painter: activity
            for activity in context.activities_by_owner[owner]
            if context.now - activity.at < MAX_PHOTO_AGE and (painter := find_painter(activity))
        }
        for painter, activity in activities_by_painter.items():
            activity.photo_urls = [add_photo(context, painter, owner=owner)]
