from base64 import urlsafe_b64encode
from uuid import UUID

import pytest

from tests.responses import get_field_errors, get_ids


async def test_pages_return_records_with_equal_timestamps_once_each(grower, plot):
    activities = [await grower.create_activity(plot) for _ in range(5)]

    pages = [await grower.get_json("/activities", limit=2)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await grower.get_json("/activities", limit=2, cursor=cursor))

    listed_ids = [item["id"] for page in pages for item in page["items"]]
    assert listed_ids == sorted(get_ids(activities), reverse=True)


async def test_full_last_page_has_no_next_cursor(grower, plot):
    assert await grower.get_json("/plots", limit=1) == {"items": [plot], "nextCursor": None}


async def test_insert_does_not_shift_the_next_page(grower, plot):
    await grower.create_plot()
    cursor = (await grower.get_json("/plots", limit=1))["nextCursor"]
    await grower.create_plot()

    assert await grower.list_items("/plots", cursor=cursor) == [plot]


async def test_cursor_of_a_deleted_record_stays_valid(grower, plot):
    newer_plot = await grower.create_plot()
    cursor = (await grower.get_json("/plots", limit=1))["nextCursor"]
    await grower.delete(f"/plots/{newer_plot['id']}")

    assert await grower.list_items("/plots", cursor=cursor) == [plot]


@pytest.mark.parametrize(("limit", "expected_status"), [(0, 422), (200, 200), (201, 422)])
async def test_limit_ranges_from_1_to_200(grower, limit, expected_status):
    response = await grower.get("/activities", params={"limit": limit})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "cursor",
    [
        "a",
        "é",
        "\x00",
        pytest.param(urlsafe_b64encode(b"[1]").decode(), id="incomplete"),
        pytest.param(urlsafe_b64encode(b"\xff\xfe").decode(), id="binary"),
        pytest.param(urlsafe_b64encode(b"[" * 5_000).decode(), id="nested"),
        pytest.param(
            urlsafe_b64encode(f'["0001-01-01T00:00:00+14:00","{UUID(int=1)}"]'.encode()).decode(),
            id="year 1",
        ),
    ],
)
async def test_malformed_cursor_is_refused(grower, cursor):
    response = await grower.get("/activities", params={"cursor": cursor})

    assert get_field_errors(response) == {"cursor": "invalid_cursor"}
