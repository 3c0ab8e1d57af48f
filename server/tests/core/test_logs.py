"""Reads the output of the production API entry, which runs in its own process."""

import json
import logging
import smtplib

import pytest
from httpx import AsyncClient
from sqlalchemy import text
from websockets.asyncio.client import connect

from benchmarks.api_process import PRODUCTION_ENTRY, run_uvicorn
from cropkin.core.access_log import REQUEST_ID_HEADER
from cropkin.core.logs import LOG_FORMAT, RedactingFormatter
from cropkin.jobs.celery_app import create_celery_app
from tests.environment import build_required_environment
from tests.polling import TIMEOUT_SECONDS, wait_until

EMAIL = "private.address@example.com"
PASSWORD = "private password"
CODE = "739182"
POSITION = {"lat": 48.123457, "lng": -1.765432}


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "api.log"


@pytest.fixture(scope="module")
def api_url(settings, log_path):
    environment = build_required_environment(settings)
    with run_uvicorn(PRODUCTION_ENTRY, environment=environment, log_path=log_path) as api:
        yield api.base_url


@pytest.fixture
async def client(api_url, grower):
    async with AsyncClient(
        base_url=api_url, headers=grower.headers, timeout=TIMEOUT_SECONDS, trust_env=False
    ) as client:
        yield client


@pytest.fixture
def send_refused_message(api_url):
    """Sends a first message that ends the socket, and returns the socket's request id."""

    async def send_message(message, query_string=""):
        url = f"{api_url.replace('http', 'ws', 1)}/live{query_string}"
        async with connect(url, proxy=None) as socket:
            await socket.send(json.dumps(message))
            await socket.wait_closed()
        return socket.response.headers[REQUEST_ID_HEADER]

    return send_message


@pytest.fixture
def wait_for_log(log_path):
    async def read_log_containing(expected_text):
        async def is_logged():
            return expected_text in log_path.read_text()

        await wait_until(is_logged)
        return log_path.read_text()

    return read_log_containing


@pytest.fixture
async def failed_response(client, session_factory):
    """A 500 whose database error quotes the user's whole row."""
    async with session_factory.begin() as session:
        await session.execute(
            text("ALTER TABLE users ADD CONSTRAINT no_home CHECK (home_lat IS NULL)")
        )
    try:
        return await client.patch(
            "/me", json={"homeLat": POSITION["lat"], "homeLng": POSITION["lng"]}
        )
    finally:
        async with session_factory.begin() as session:
            await session.execute(text("ALTER TABLE users DROP CONSTRAINT no_home"))


@pytest.fixture
def caplog(caplog, monkeypatch):
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter(LOG_FORMAT))
    return caplog


def find_logged_values(log, *values):
    return [value for value in values if str(value) in log]


async def test_access_line_has_the_request_id_of_the_response(client, plot, wait_for_log):
    request_id = (await client.get(f"/plots/{plot['id']}")).headers[REQUEST_ID_HEADER]

    assert f"[{request_id}] GET /plots/{{id}} 200" in await wait_for_log(request_id)


async def test_no_credential_is_logged(client, grower, wait_for_log):
    credentials = {"email": EMAIL, "password": PASSWORD}
    token = (await client.post("/auth/signup", json=credentials)).json()["token"]
    response = await client.post("/auth/code/verify", json={"email": EMAIL, "code": CODE})

    log = await wait_for_log(response.headers[REQUEST_ID_HEADER])

    assert find_logged_values(log, EMAIL, PASSWORD, CODE, token, grower.token) == []


@pytest.mark.parametrize("path", ["/places", "/unknown"])
async def test_no_query_string_is_logged(client, wait_for_log, path):
    response = await client.get(path, params=POSITION)

    log = await wait_for_log(response.headers[REQUEST_ID_HEADER])

    assert find_logged_values(log, *POSITION.values()) == []


async def test_socket_is_logged_with_its_close_code(send_refused_message, wait_for_log):
    request_id = await send_refused_message({"token": "unknown"})

    assert f"[{request_id}] WS /live 4401" in await wait_for_log(request_id)


async def test_no_query_string_of_a_socket_is_logged(send_refused_message, grower, wait_for_log):
    request_id = await send_refused_message({}, f"?token={grower.token}")

    assert grower.token not in await wait_for_log(request_id)


async def test_no_message_of_a_socket_is_logged(send_refused_message, grower, wait_for_log):
    request_id = await send_refused_message({"bearer": grower.token})

    assert grower.token not in await wait_for_log(request_id)


async def test_unexpected_error_is_logged_with_its_request_id(failed_response, wait_for_log):
    log = await wait_for_log(f"[{failed_response.headers[REQUEST_ID_HEADER]}] Exception")

    assert "CheckViolation(23514, users, no_home)" in log


async def test_database_error_is_logged_without_its_row(failed_response, grower, wait_for_log):
    log = await wait_for_log(f"[{failed_response.headers[REQUEST_ID_HEADER]}] Exception")

    assert find_logged_values(log, grower.user.email, *POSITION.values()) == []


async def test_refused_mail_is_logged_without_its_recipient(anonymous_client, services, caplog):
    services.mail_sender.error = smtplib.SMTPRecipientsRefused({EMAIL: (550, EMAIL.encode())})

    await anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert find_logged_values(caplog.text, "status 550", EMAIL) == ["status 550"]


def test_error_passed_as_the_message_is_logged_as_its_type(caplog):
    logging.getLogger("library").error(LookupError(EMAIL))

    assert find_logged_values(caplog.text, "LookupError", EMAIL) == ["LookupError"]


def test_failed_job_is_logged_with_its_id_and_without_its_message(
    settings, services, monkeypatch, caplog
):
    async def fail_job(_context):
        raise LookupError(EMAIL)

    monkeypatch.setattr("cropkin.jobs.celery_app.SCHEDULES_BY_JOB", {fail_job: 60})

    create_celery_app(settings, services).tasks["fail_job"].apply(task_id="job-1")

    expected = [" [job-1] ", "in fail_job", "LookupError"]
    assert find_logged_values(caplog.text, *expected, EMAIL) == expected
