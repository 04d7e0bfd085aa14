import json
import socket
import threading

import httpx2
import pytest
import uvicorn
from fastapi.testclient import TestClient

from dev.export_openapi import OPENAPI_PATH


def test_committed_openapi_document_is_current(client: TestClient) -> None:
    committed = json.loads(OPENAPI_PATH.read_text())
    assert client.get("/openapi.json").json() == committed, "run `npm run generate:api`"


def test_default_uvicorn_configuration_logs_no_request(
    monkeypatch: pytest.MonkeyPatch, capsys: pytest.CaptureFixture[str], database_url: str
) -> None:
    monkeypatch.setenv("DATABASE_URL", database_url)
    server = uvicorn.Server(uvicorn.Config("app.main:create_app", factory=True))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=[[listener]], daemon=True)
        thread.start()
        httpx2.get(f"http://127.0.0.1:{listener.getsockname()[1]}/health", timeout=60)
        server.should_exit = True
        thread.join()
    output = "".join(capsys.readouterr())
    assert "Application startup complete" in output
    assert "127.0.0.1" not in output
