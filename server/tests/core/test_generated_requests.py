"""Valid and invalid requests generated from openapi.json. FUZZ_SEED and FUZZ_EXAMPLES vary them."""

import os
from contextlib import suppress
from uuid import uuid4

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings
from hypothesis.errors import Unsatisfiable

from benchmarks.api_process import run_api_process
from dev.settings import SERVER_DIRECTORY
from tests.factories import TOMATO_GROUP_ID
from tests.planner.factories import create_task
from tests.polling import TIMEOUT_SECONDS

SEED = int(os.environ.get("FUZZ_SEED", 1))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", 4))
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def has_input(operation):
    return bool(operation.body or operation.query or operation.path_parameters)


@pytest.fixture(scope="module")
def api_url(settings):
    with run_api_process(settings.database_url) as url:
        yield url


@pytest.fixture
def http_session():
    with requests.Session() as session:
        session.trust_env = False
        yield session


@pytest.fixture
async def record_ids(moderator, grower, post):
    """One existing id per collection. With random ids, most requests would end at a 404."""
    plot = await moderator.create_plot()
    place = {"id": str(uuid4()), "kind": "farm", "name": "Farm", "lat": 48, "lng": -2}
    await moderator.join_group()
    return {
        "plots": plot["id"],
        "activities": (await moderator.create_activity(plot))["id"],
        "tasks": (await create_task(moderator))["id"],
        "places": (await moderator.post_json("/places", place))["id"],
        "posts": post["id"],
        "comments": (await grower.create_comment(post))["id"],
        "groups": TOMATO_GROUP_ID,
        "users": str(grower.user.id),
        "suspensions": str(grower.user.id),
    }


def substitute_record_ids(case, record_ids):
    collection = case.path.partition("/{id}")[0].rpartition("/")[2]
    if "{id}" in case.path and collection in record_ids:
        case.path_parameters["id"] = record_ids[collection]
    references = {
        "plotId": record_ids["plots"],
        "postId": record_ids["posts"],
        "groupIds": [TOMATO_GROUP_ID],
        "photoUrls": [],
    }
    for fields in (case.body, case.query, case.path_parameters):
        if isinstance(fields, dict):
            fields.update({name: references[name] for name in references.keys() & fields.keys()})


@pytest.mark.parametrize(
    "operation", list(filter(has_input, OPERATIONS)), ids=lambda operation: operation.label
)
def test_no_generated_request_gives_a_server_error(
    operation, api_url, http_session, moderator, record_ids
):
    statuses = set()

    def send_generated_requests(mode):
        @seed(SEED)
        @hypothesis_settings(
            max_examples=EXAMPLE_COUNT,
            phases=[Phase.generate],
            database=None,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        )
        @given(operation.as_strategy(generation_mode=mode))
        def send_request(case):
            # When the path is the only input, its invalid values must reach the server.
            if mode.is_positive or operation.body or operation.query:
                substitute_record_ids(case, record_ids)
            headers = {"Authorization": f"Bearer {moderator.token}"}
            response = case.call(
                base_url=api_url, session=http_session, headers=headers, timeout=TIMEOUT_SECONDS
            )
            statuses.add(response.status_code)
            assert response.status_code < 500, response.text

        # Some parameters, such as free text, have no invalid value.
        with suppress(Unsatisfiable):
            send_request()

    for mode in schemathesis.GenerationMode:
        send_generated_requests(mode)

    assert statuses - {401}, "no request passed authentication"
