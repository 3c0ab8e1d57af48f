from datetime import timedelta

from sqlalchemy import delete, exists, func, select, union_all

from cropkin.accounts.models import AuthSession, DeletedAccountToken, MailCode
from cropkin.activities.models import Activity
from cropkin.community.models import Post
from cropkin.core.rate_limits import RateLimitCounter
from cropkin.jobs.context import JobContext
from cropkin.media.models import Photo
from cropkin.media.schemas import PhotoSize
from cropkin.media.service import PHOTO_URL_PREFIX, get_photo_path
from cropkin.notifications.models import Notification
from cropkin.weather.models import CachedForecast

# A phone can upload a photo, then stay offline for weeks before it sends the entry.
MIN_ORPHANED_PHOTO_AGE = timedelta(days=90)
NOTIFICATION_RETENTION = timedelta(days=180)
# Longer than a forecast's range, so that only rows without future hours are deleted.
FORECAST_RETENTION = timedelta(days=14)

PHOTO_URL_COLUMNS = [Activity.photo_urls, Post.photo_urls]
# A photo that this subquery does not list is deleted.
REFERENCED_PHOTO_URLS = union_all(
    *(select(func.unnest(column).label("url")) for column in PHOTO_URL_COLUMNS),
    select(func.jsonb_array_elements_text(Post.linked_activity["photoUrls"])),
).subquery()


async def delete_expired_rows(context: JobContext) -> None:
    now = context.started_at
    statements = [
        delete(AuthSession).where(AuthSession.expires_at <= now),
        delete(DeletedAccountToken).where(DeletedAccountToken.expires_at <= now),
        delete(MailCode).where(MailCode.expires_at <= now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now),
        delete(Notification).where(Notification.created_at <= now - NOTIFICATION_RETENTION),
        delete(CachedForecast).where(CachedForecast.next_fetch_at <= now - FORECAST_RETENTION),
    ]
    for statement in statements:
        async with context.begin_transaction() as session:
            await session.execute(statement)


async def delete_orphaned_photos(context: JobContext) -> None:
    media_directory = context.settings.media_directory
    is_referenced = exists().where(
        REFERENCED_PHOTO_URLS.c.url == func.concat(PHOTO_URL_PREFIX, Photo.id)
    )
    async with context.begin_transaction() as session:
        photos = await session.scalars(
            delete(Photo)
            .where(Photo.created_at <= context.started_at - MIN_ORPHANED_PHOTO_AGE, ~is_referenced)
            .returning(Photo)
        )
        # Remove the files before the commit, so that the next run retries after an interruption.
        for photo in photos:
            for size in PhotoSize:
                path = get_photo_path(photo, size=size, media_directory=media_directory)
                path.unlink(missing_ok=True)
