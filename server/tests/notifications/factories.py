from cropkin.notifications.kinds import FrostWarning, TaskDigest


def build_digest(due_count=1, overdue_count=0):
    return TaskDigest(
        kind="task_digest", date="2026-07-14", due_count=due_count, overdue_count=overdue_count
    )


def build_frost_warning():
    return FrostWarning(
        kind="frost_warning", date="2026-04-20", min_temp_c=-2.2, plot_ids=[], crops=["tomato"]
    )


async def list_inbox_contents(grower):
    return [item["content"] for item in await grower.list_items("/notifications")]
