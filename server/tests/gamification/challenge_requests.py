from datetime import UTC, datetime


async def find_challenge(grower, metric="harvest_kg", has_crops=False):
    return next(
        item
        for item in await grower.list_items("/challenges")
        if item["metric"] == metric and bool(item["cropTypes"]) == has_crops
    )


async def join_challenge(grower, metric="harvest_kg", has_crops=False):
    """Return the challenge as it was before joining."""
    challenge = await find_challenge(grower, metric, has_crops)
    await grower.send_command("PUT", f"/challenges/{challenge['id']}/membership")
    return challenge


async def log_activity_now(grower, plot, **fields):
    return await grower.create_activity(plot, at=datetime.now(UTC).isoformat(), **fields)
