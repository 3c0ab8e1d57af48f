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
from dev.seed.images import DRAW_FUNCTIONS_BY_CROP, DrawFunction, draw_seedlings, render_image

MAX_PHOTO_AGE = timedelta(days=7)


@cache
def encode_image(draw_function: DrawFunction) -> dict[PhotoSize, bytes]:
    buffer = BytesIO()
    render_image(draw_function).save(buffer, "JPEG", quality=95)
    return encode_photo_sizes(buffer)


def add_photo(context: SeedContext, draw_function: DrawFunction, *, owner: User) -> str:
    """Store the image of draw_function as an upload of owner, and return its URL."""
    photo = Photo(id=generate_id(context.random), owner_id=owner.id)
    write_photo_files(photo, encode_image(draw_function), context.media_directory)
    context.session.add(photo)
    return get_photo_url(photo.id)


def find_draw_function(activity: Activity) -> DrawFunction | None:
    if activity.type is ActivityType.SOWING and activity.crop == "lettuce":
        return draw_seedlings
    if activity.type is ActivityType.HARVEST and activity.crop:
        return DRAW_FUNCTIONS_BY_CROP.get(activity.crop)
    return None


async def seed_photos(context: SeedContext) -> None:
    """Attach each image once per grower, to the newest recent activity that it fits."""
    for owner in (context.accounts.amateur, context.accounts.pro):
        activities_by_draw_function = {
            draw_function: activity
            for activity in context.activities_by_owner[owner]
            if context.now - activity.at < MAX_PHOTO_AGE
            and (draw_function := find_draw_function(activity))
        }
        for draw_function, activity in activities_by_draw_function.items():
            activity.photo_urls = [add_photo(context, draw_function, owner=owner)]
