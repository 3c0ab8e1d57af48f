async def pull_activities(grower, cursor=0):
    """Return the activities of every page after cursor, and the last cursor."""
    activities = []
    while True:
        page = await grower.get_json("/sync", cursor=cursor)
        activities += page["activities"]
        cursor = page["cursor"]
        if not page["hasMore"]:
            return activities, cursor
