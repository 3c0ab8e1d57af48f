from uuid import uuid4


def build_task_body(**fields):
    return {"id": str(uuid4()), "title": "Water the beds", "dueDate": "2026-07-14"} | fields


async def create_task(grower, **fields):
    return await grower.post_json("/tasks", build_task_body(**fields))
