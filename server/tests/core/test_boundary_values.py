"""Sends values that break parsers, codecs and column types in each field of a body."""

import json
from reprlib import repr as abbreviate
from uuid import uuid4

import pytest

from cropkin.accounts.schemas import UserUpdate
from cropkin.activities.schemas import ActivityCreate
from cropkin.planner.schemas import TaskCreate
from cropkin.plots.schemas import PlotCreate
from tests.factories import build_activity_body, build_credentials, build_plot_body
from tests.planner.factories import build_task_body

PLACEHOLDER = "<value>"

# JSON source text, because json.dumps cannot produce all of these.
pytestmark = pytest.mark.parametrize(
    "literal",
    [
        r'"nul\u0000byte"',
        r'"surrogate\ud800@example.com"',
        r'"\u0301"',
        '""',
        "null",
        "true",
        "{}",
        "NaN",
        '"sNaN"',
        "-Infinity",
        "1e400",
        "1e-400",
        '"1e999999999"',
        '"1e-999999999"',
        '"0e999999999999"',
        '"0e-999999999"',
        "9" * 400,
        "9" * 5_000,
        "[" * 300 + "]" * 300,
        '"0001-01-01T00:00:00+14:00"',
        '"9999-12-31T23:59:59-12:00"',
    ],
    ids=abbreviate,
)


def build_overrides(schema):
    return [{field.alias: PLACEHOLDER} for field in schema.model_fields.values()]


async def find_server_errors(client, method, path, *, body, overrides, literal):
    """Return the overrides that get a 5xx response with literal in place of PLACEHOLDER."""
    failed_overrides = []
    for override in overrides:
        template = json.dumps(body | {"id": str(uuid4())} | override)
        response = await client.request(
            method,
            path,
            content=template.replace(json.dumps(PLACEHOLDER), literal),
            headers={"Content-Type": "application/json"},
        )
        if response.is_server_error:
            failed_overrides.append(override)
    return failed_overrides


async def test_activity_field_causes_no_server_error(grower, plot, literal):
    overrides = [
        *build_overrides(ActivityCreate),
        {"costs": [{"label": PLACEHOLDER, "amountEur": 1}]},
        {"costs": [{"label": "Seeds", "amountEur": PLACEHOLDER}]},
        {"photoUrls": [PLACEHOLDER]},
    ]

    failed_overrides = await find_server_errors(
        grower,
        "POST",
        "/activities",
        body=build_activity_body(plot),
        overrides=overrides,
        literal=literal,
    )

    assert failed_overrides == []


async def test_plot_field_causes_no_server_error(grower, literal):
    crop_area = {"crop": "leek", "season": 2026, "areaM2": 4}
    overrides = [
        *build_overrides(PlotCreate),
        *[{"cropAreas": [crop_area | {name: PLACEHOLDER}]} for name in crop_area],
        {"crops": [PLACEHOLDER]},
        {"polygon": [{"lat": PLACEHOLDER, "lng": 0}, {"lat": 1, "lng": 1}, {"lat": 0, "lng": 1}]},
    ]

    failed_overrides = await find_server_errors(
        grower, "POST", "/plots", body=build_plot_body(), overrides=overrides, literal=literal
    )

    assert failed_overrides == []


async def test_task_field_causes_no_server_error(grower, literal):
    overrides = build_overrides(TaskCreate)

    failed_overrides = await find_server_errors(
        grower, "POST", "/tasks", body=build_task_body(), overrides=overrides, literal=literal
    )

    assert failed_overrides == []


async def test_profile_field_causes_no_server_error(grower, literal):
    overrides = [*build_overrides(UserUpdate), {"cropTypes": [PLACEHOLDER]}]

    failed_overrides = await find_server_errors(
        grower,
        "PATCH",
        "/me",
        body={"homeLat": 48, "homeLng": -2},
        overrides=overrides,
        literal=literal,
    )

    assert failed_overrides == []


@pytest.mark.parametrize("path", ["/auth/signup", "/auth/login"])
async def test_credential_causes_no_server_error(anonymous_client, path, literal):
    overrides = [{"email": PLACEHOLDER}, {"password": PLACEHOLDER}]

    failed_overrides = await find_server_errors(
        anonymous_client,
        "POST",
        path,
        body=build_credentials(),
        overrides=overrides,
        literal=literal,
    )

    assert failed_overrides == []
