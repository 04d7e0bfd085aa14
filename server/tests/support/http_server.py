"""A loopback HTTP server for the store mocks."""

import threading
from collections.abc import Callable
from http.server import BaseHTTPRequestHandler, HTTPServer
from typing import NamedTuple


class MockRequest(NamedTuple):
    method: str
    path: str
    authorization: str | None
    body: bytes


MockResponse = tuple[int, bytes]


class LoopbackServer:
    def __init__(self, handle_request: Callable[[MockRequest], MockResponse]) -> None:
        class Handler(BaseHTTPRequestHandler):
            def do_GET(self) -> None:
                body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
                request = MockRequest(self.command, self.path, self.headers["Authorization"], body)
                status_code, content = handle_request(request)
                self.send_response_only(status_code)
                self.end_headers()
                self.wfile.write(content)

            def do_POST(self) -> None:
                self.do_GET()

        self._server = HTTPServer(("127.0.0.1", 0), Handler)
        self.url = f"http://127.0.0.1:{self._server.server_port}"
        threading.Thread(target=self._server.serve_forever, args=[0.01], daemon=True).start()

    def close(self) -> None:
        self._server.shutdown()
        self._server.server_close()
