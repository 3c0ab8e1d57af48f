from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from cropkin.accounts.models import AuthSession, MailCode
from cropkin.core.database import Base
from cropkin.core.rate_limits import RateLimitCounter, enforce_rate_limit
from cropkin.jobs.cleanup import PHOTO_URL_COLUMNS, delete_expired_rows, delete_orphaned_photos
from cropkin.notifications.models import Notification
from cropkin.notifications.service import send_notification
from cropkin.weather.cache import claim_fetch
from cropkin.weather.client import GridCell
from cropkin.weather.models import CachedForecast
from tests.notifications.factories import build_digest


def get_future_time(*, days):
    return datetime.now(UTC) + timedelta(days=days)


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (91, 404)])
async def test_an_orphaned_photo_is_deleted_after_90_days(
    grower, run_job, age_days, expected_status
):
    url = await grower.upload_photo()

    await run_job(delete_orphaned_photos, get_future_time(days=age_days))

    assert (await grower.get(url)).status_code == expected_status


async def test_a_deleted_photo_leaves_no_file(grower, settings, run_job):
    await grower.upload_photo()

    await run_job(delete_orphaned_photos, get_future_time(days=91))

    assert list((settings.media_directory / str(grower.user.id)).iterdir()) == []


async def test_only_the_attached_photo_of_two_is_kept(grower, plot, run_job):
    urls = [await grower.upload_photo(), await grower.upload_photo()]
    await grower.create_activity(plot, photoUrls=urls[:1])

    await run_job(delete_orphaned_photos, get_future_time(days=91))

    assert [(await grower.get(url)).status_code for url in urls] == [200, 404]


def test_every_photo_url_column_protects_its_photos():
    expected = {
        f"{table.name}.{column.name}"
        for table in Base.metadata.tables.values()
        for column in table.columns
        if "photo_url" in column.name
    }

    assert {f"{column.table.name}.{column.name}" for column in PHOTO_URL_COLUMNS} == expected


@pytest.mark.parametrize(
    ("model", "lifetime_days"),
    [(AuthSession, 270), (RateLimitCounter, 2), (Notification, 180), (CachedForecast, 14)],
)
@pytest.mark.parametrize(("extra_days", "expected_count"), [(-1, 1), (1, 0)])
async def test_a_row_is_deleted_only_after_its_lifetime(
    grower, session_factory, run_job, model, lifetime_days, extra_days, expected_count
):
    async with session_factory.begin() as session:
        await enforce_rate_limit(session, key="sign_in", limit=1, window=timedelta(days=2))
        await send_notification(session, recipient_id=grower.user.id, content=build_digest())
        await claim_fetch(session, cell=GridCell(48.1, -1.7))

    await run_job(delete_expired_rows, get_future_time(days=lifetime_days + extra_days))

    async with session_factory() as session:
        assert await session.scalar(select(func.count()).select_from(model)) == expected_count


@pytest.mark.parametrize(("minutes", "expected_count"), [(9, 1), (11, 0)])
async def test_a_mail_code_is_deleted_only_after_its_expiry(
    anonymous_client, session_factory, run_job, minutes, expected_count
):
    await anonymous_client.post("/auth/code", json={"email": "grower@example.com"})

    await run_job(delete_expired_rows, datetime.now(UTC) + timedelta(minutes=minutes))

    async with session_factory() as session:
        assert await session.scalar(select(func.count()).select_from(MailCode)) == expected_count
