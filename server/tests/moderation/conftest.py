import pytest


@pytest.fixture
async def reporters(create_grower):
    return [await create_grower() for _ in range(3)]


@pytest.fixture
async def reported_post(post, reporters):
    for reporter in reporters:
        await reporter.report_post(post)
    return post


@pytest.fixture
async def reported_comment(grower, other_grower, post):
    comment = await other_grower.create_comment(post)
    await grower.send_command("POST", f"/comments/{comment['id']}/report", {"reason": "Rude"})
    return comment
