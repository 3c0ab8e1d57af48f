"""A write that was not committed gets a 5xx response, so that the phone keeps it queued."""

from contextlib import contextmanager

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import event, text
from sqlalchemy.orm import Session

from cropkin.core.database import create_database_engine, create_session_factory
from cropkin.routers.dependencies import get_session_factory
from dev.database import derive_database_url
from tests.factories import build_activity_body, build_jpeg
from tests.responses import get_error, get_ids


@contextmanager
def fail_commits(condition_name):
    """Make PostgreSQL raise condition_name when a session commits."""

    def raise_condition(session):
        session.execute(text(f"DO $$ BEGIN RAISE {condition_name}; END $$"))

    event.listen(Session, "before_commit", raise_condition)
    try:
        yield
    finally:
        event.remove(Session, "before_commit", raise_condition)


@pytest.mark.parametrize(
    ("condition_name", "expected_error"),
    [("disk_full", (503, "service_unavailable")), ("check_violation", (500, "internal_error"))],
)
async def test_failed_commit_is_a_server_error(app, grower, plot, condition_name, expected_error):
    transport = ASGITransport(app, raise_app_exceptions=False)

    async with AsyncClient(
        transport=transport, base_url=grower.base_url, headers=grower.headers
    ) as client:
        with fail_commits(condition_name):
            response = await client.post("/activities", json=build_activity_body(plot))

    assert get_error(response) == expected_error


async def test_retry_after_a_failed_commit_stores_one_activity(grower, plot):
    body = build_activity_body(plot)
    with fail_commits("disk_full"):
        await grower.post("/activities", json=body)

    await grower.post_json("/activities", body)

    assert get_ids((await grower.get_json("/sync"))["activities"]) == [body["id"]]


async def test_upload_retried_after_a_503_gives_an_activity_with_2_photos(grower, plot):
    first_url = await grower.upload_photo()
    with fail_commits("disk_full"):
        failed_response = await grower.post("/media", files={"files": build_jpeg()})

    activity = await grower.create_activity(
        plot, photoUrls=[first_url, await grower.upload_photo()]
    )

    assert failed_response.status_code == 503
    assert [(await grower.get(url)).status_code for url in activity["photoUrls"]] == [200, 200]


async def test_health_is_ok_when_the_database_answers(anonymous_client):
    assert (await anonymous_client.get("/health")).json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/me"])
async def test_unreachable_database_is_service_unavailable(app, grower, monkeypatch, path):
    engine = create_database_engine(derive_database_url("missing"))
    monkeypatch.setitem(
        app.dependency_overrides, get_session_factory, lambda: create_session_factory(engine)
    )

    assert get_error(await grower.get(path)) == (503, "service_unavailable")
