import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl

from dev.fake_identity_providers import DEV_KEY_ID, build_public_jwk


class ProviderHandler(BaseHTTPRequestHandler):
    def send_json(self, body):
        content = json.dumps(body).encode()
        self.send_response_only(self.server.status)
        self.send_header("Content-Length", len(content))
        self.end_headers()
        self.wfile.write(content)

    def do_GET(self):
        self.server.key_fetch_count += 1
        self.send_json({"keys": [build_public_jwk(key_id) for key_id in self.server.key_ids]})

    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        self.server.forms_by_path[self.path].append(form)
        self.send_json({"refresh_token": f"refresh-{form['code']}"} if "code" in form else {})


class ProviderServer(ThreadingHTTPServer):
    """The key and token endpoints of Apple and Google, on a free local port."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ProviderHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.status = 200
        self.key_ids = [DEV_KEY_ID]
        self.key_fetch_count = 0
        self.forms_by_path = {"/auth/token": [], "/auth/revoke": []}
