"""Sends codes through the production sender to a real SMTP server on a local port."""

import ssl
from contextlib import ExitStack
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from benchmarks.api_process import find_free_port
from cropkin.services import create_production_services
from dev.settings import DevSettings
from tests.accounts.factories import EMAIL
from tests.responses import get_error

HOST = "127.0.0.1"
MAIL_UNAVAILABLE = (503, "mail_unavailable")


class Inbox:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply

    def get_message(self):
        return message_from_bytes(self.envelopes[0].content, policy=policy.default)


def check_login(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"cropkin", b"secret"), handled=False)


def create_server_context(authority, host=HOST):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(host).configure_cert(context)
    return context


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def server_stack():
    with ExitStack() as exit_stack:
        yield exit_stack


@pytest.fixture
def start_server(services, authority, inbox, server_stack):
    """Starts a server with the given aiosmtpd options, and points the app's sender at it."""

    def start_controller(sender_settings=None, **server_options):
        controller = Controller(inbox, hostname=HOST, port=find_free_port(), **server_options)
        controller.start()
        server_stack.callback(controller.stop)
        with authority.cert_pem.tempfile() as ca_file:
            values = {"smtp_host": HOST, "smtp_port": controller.port, "smtp_ca_file": ca_file}
            settings = DevSettings(**values | (sender_settings or {}))
            services.mail_sender = create_production_services(settings).mail_sender

    return start_controller


@pytest.fixture
def starttls_server(start_server, authority):
    start_server(tls_context=create_server_context(authority), require_starttls=True)


async def test_the_delivered_code_signs_in(starttls_server, inbox, request_code, verify_code):
    await request_code()
    code = inbox.get_message().get_content().splitlines()[2]

    assert (await verify_code(code)).status_code == 200


async def test_the_mail_goes_only_to_the_requested_address(starttls_server, inbox, request_code):
    await request_code()

    [envelope] = inbox.envelopes
    assert (envelope.mail_from, envelope.rcpt_tos) == ("cropkin@example.com", [EMAIL])


async def test_french_text_arrives_unchanged(starttls_server, inbox, request_code):
    await request_code(language="fr")

    assert "Si vous ne l’avez pas demandé" in inbox.get_message().get_content()


async def test_an_accented_domain_needs_no_smtputf8(
    start_server, authority, inbox, anonymous_client
):
    start_server(tls_context=create_server_context(authority), enable_SMTPUTF8=False)

    await anonymous_client.post("/auth/code", json={"email": "grower@mâche.example.com"})

    assert [item.rcpt_tos for item in inbox.envelopes] == [["grower@xn--mche-boa.example.com"]]


async def test_implicit_tls_delivers(start_server, authority, inbox, request_code):
    start_server({"smtp_security": "tls"}, ssl_context=create_server_context(authority))

    await request_code()

    assert inbox.get_message()["To"] == EMAIL


# aiosmtpd uses its own deprecated attribute on each successful login.
@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
@pytest.mark.parametrize(("password", "expected_status"), [("secret", 202), ("incorrect", 503)])
async def test_the_sender_logs_in(start_server, authority, request_code, password, expected_status):
    start_server(
        {"smtp_username": "cropkin", "smtp_password": password},
        tls_context=create_server_context(authority),
        authenticator=check_login,
        auth_required=True,
    )

    assert (await request_code()).status_code == expected_status


async def test_an_untrusted_certificate_is_refused(start_server, request_code):
    start_server(tls_context=create_server_context(trustme.CA()))

    assert get_error(await request_code()) == MAIL_UNAVAILABLE


async def test_an_untrusted_certificate_is_refused_with_implicit_tls(start_server, request_code):
    start_server({"smtp_security": "tls"}, ssl_context=create_server_context(trustme.CA()))

    assert get_error(await request_code()) == MAIL_UNAVAILABLE


async def test_a_certificate_for_another_host_is_refused(start_server, authority, request_code):
    start_server(tls_context=create_server_context(authority, "mail.example.com"))

    assert get_error(await request_code()) == MAIL_UNAVAILABLE


async def test_a_server_without_tls_is_refused(start_server, request_code):
    start_server()

    assert get_error(await request_code()) == MAIL_UNAVAILABLE


async def test_a_rejected_message_is_reported(starttls_server, inbox, request_code):
    inbox.reply = "451 Try again later"

    assert get_error(await request_code()) == MAIL_UNAVAILABLE


async def test_a_stopped_server_is_reported(starttls_server, server_stack, request_code):
    server_stack.close()

    assert get_error(await request_code()) == MAIL_UNAVAILABLE
