import json
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

import pytest

from cropkin.weather.locationforecast_client import LocationforecastClient
from tests.weather.factories import build_compact_body, build_step


class ForecastHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        source = self.server
        source.requests.append(self)
        source.request_received.set()
        source.response_allowed.wait()
        status, headers, content = source.responses.pop(0)
        # A client that has timed out has closed the connection.
        with suppress(ConnectionError):
            self.send_response_only(status)
            for name, value in (headers | {"Content-Length": len(content)}).items():
                self.send_header(name, value)
            self.end_headers()
            self.wfile.write(content)


class ForecastServer(ThreadingHTTPServer):
    """A weather source on a free local port. It sends the queued responses in order."""

    daemon_threads = False

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ForecastHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/compact"
        self.requests = []
        self.responses = []
        self.request_received = Event()
        self.response_allowed = Event()
        self.response_allowed.set()

    def queue_response(self, status, *, headers=None, content=b""):
        self.responses.append((status, headers or {}, content))

    def queue_forecast(self, *steps, status=200, headers=None):
        body = build_compact_body(*(steps or [build_step()]))
        self.queue_response(status, headers=headers, content=json.dumps(body).encode())


@pytest.fixture
def source(monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    with ForecastServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.response_allowed.set()
        server.shutdown()


@pytest.fixture
def weather_client(source):
    return LocationforecastClient(url=source.url, contact="ops@example.com")
