from dataclasses import dataclass

import pytest

from tests.factories import build_activity_body, build_plot_body
from tests.planner.factories import build_task_body


@dataclass(frozen=True)
class Resource:
    """The requests that create and edit one synced record."""

    kind: str
    collection: str
    body: dict
    changes: dict

    @property
    def collection_path(self):
        return f"/{self.collection}"

    @property
    def path(self):
        return f"/{self.collection}/{self.body['id']}"


@pytest.fixture(params=["plot", "activity", "task"])
async def resource(request, grower):
    if request.param == "plot":
        return Resource("plot", "plots", build_plot_body(), {"name": "Tunnel"})
    if request.param == "task":
        return Resource("task", "tasks", build_task_body(), {"status": "done"})
    body = build_activity_body(await grower.create_plot())
    return Resource("activity", "activities", body, {"note": "Ripe"})


@pytest.fixture
async def stored_resource(grower, resource):
    await grower.post_json(resource.collection_path, resource.body)
    return resource


@pytest.fixture
async def deleted_resource(grower, stored_resource):
    (await grower.delete(stored_resource.path)).raise_for_status()
    return stored_resource


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr("cropkin.sync.service.REVISIONS_PER_PAGE", 2)
