import pytest


@pytest.fixture
async def reporters(create_grower):
    return [await create_grower() for _ in range(3)]


@pytest.fixture
async def reported_post(post, reporters):
    for reporter in reporters:
        await reporter.report_post(post)
    return post
