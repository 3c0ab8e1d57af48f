import pytest

from tests.responses import get_error

MAX_JSON_BYTES = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_route_has_the_error_shape(grower):
    response = await grower.get("/unknown")

    assert response.json() == {"code": "route_not_found", "message": "Not Found", "fields": []}


async def test_unsupported_method_has_its_own_code(grower):
    assert get_error(await grower.put("/sync")) == (405, "method_not_allowed")


async def test_validation_error_lists_every_invalid_field(grower):
    response = await grower.post("/activities", json={"type": "harvest"})

    assert {item["field"] for item in response.json()["fields"]} == {"id", "plotId", "at"}


async def test_json_body_of_1_megabyte_is_accepted(grower):
    response = await grower.patch("/me", content=b"{}".ljust(MAX_JSON_BYTES), headers=JSON_HEADERS)

    assert response.status_code == 200


async def test_json_body_over_1_megabyte_is_refused(grower):
    content = b"{}".ljust(MAX_JSON_BYTES + 1)

    response = await grower.patch("/me", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


async def test_oversized_body_without_content_length_is_refused(grower):
    async def stream_chunks():
        yield b"{}"
        yield b" " * MAX_JSON_BYTES

    response = await grower.patch("/me", content=stream_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"{",
        b"null",
        b"[]",
        b'"text"',
        b'{"displayName": "\xff"}',
        pytest.param(b"[" * 100_000 + b"]" * 100_000, id="nested arrays"),
        pytest.param(b'{"a":' * 100_000 + b"1" + b"}" * 100_000, id="nested objects"),
    ],
)
async def test_malformed_json_is_a_client_error(grower, content):
    response = await grower.patch("/me", content=content, headers=JSON_HEADERS)

    assert get_error(response) in [(400, "bad_request"), (422, "invalid_input")]
