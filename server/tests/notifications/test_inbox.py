from tests.notifications.factories import build_digest, list_inbox_contents


async def get_unread_count(grower):
    return (await grower.get_json("/notifications/unread-count"))["unreadCount"]


async def get_latest_notification(grower):
    return (await grower.get_json("/notifications"))["items"][0]


async def test_a_notification_is_a_kind_with_its_parameters(grower, notify_grower):
    await notify_grower(grower, build_digest(due_count=2, overdue_count=1))

    assert await list_inbox_contents(grower) == [
        {"kind": "task_digest", "date": "2026-07-14", "dueCount": 2, "overdueCount": 1}
    ]


async def test_the_inbox_is_paged_newest_first(grower, notify_grower):
    for due_count in [1, 2, 3]:
        await notify_grower(grower, build_digest(due_count))

    first_page = await grower.get_json("/notifications", limit=2)
    second_page = await grower.get_json("/notifications", cursor=first_page["nextCursor"])

    items = first_page["items"] + second_page["items"]
    assert [item["content"]["dueCount"] for item in items] == [3, 2, 1]


async def test_the_inbox_omits_the_notifications_of_others(grower, other_grower, notify_grower):
    await notify_grower(other_grower)

    assert await list_inbox_contents(grower) == []


async def test_marking_one_read_leaves_the_others_unread(grower, notify_grower):
    await notify_grower(grower)
    await notify_grower(grower)
    notification = await get_latest_notification(grower)

    await grower.put(f"/notifications/{notification['id']}/read")

    assert await get_unread_count(grower) == 1


async def test_marking_all_read_affects_only_the_caller(grower, other_grower, notify_grower):
    await notify_grower(grower)
    await notify_grower(other_grower)

    await grower.put("/notifications/read")

    assert (await get_unread_count(grower), await get_unread_count(other_grower)) == (0, 1)


async def test_the_notification_of_another_user_is_not_found(grower, other_grower, notify_grower):
    await notify_grower(grower)
    notification = await get_latest_notification(grower)

    response = await other_grower.put(f"/notifications/{notification['id']}/read")

    assert response.status_code == 404


async def test_no_kind_is_muted_by_default(grower):
    assert await grower.get_json("/notifications/preferences") == {"mutedKinds": []}


async def test_put_replaces_the_muted_kinds(grower):
    await grower.put("/notifications/preferences", json={"mutedKinds": ["frost_warning"]})

    await grower.put("/notifications/preferences", json={"mutedKinds": ["task_digest"]})

    assert await grower.get_json("/notifications/preferences") == {"mutedKinds": ["task_digest"]}
