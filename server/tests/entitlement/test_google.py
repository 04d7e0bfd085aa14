import logging
from collections.abc import Iterator
from contextlib import closing
from pathlib import Path
from typing import Any

import pytest
from fastapi.testclient import TestClient

from tests.support.api import FREE_RESPONSE, ClientFactory, post_receipt
from tests.support.http_server import MockResponse
from tests.support.mock_play_api import (
    ACKNOWLEDGE_PATH,
    OAUTH_PATH,
    ORDER_ID,
    PACKAGE_NAME,
    PURCHASE_PATH,
    PURCHASE_TOKEN,
    TOKENS_PATH,
    MockPlayApi,
    create_error_response,
    create_json_response,
)


@pytest.fixture
def play_api() -> Iterator[MockPlayApi]:
    with closing(MockPlayApi()) as api:
        yield api


@pytest.fixture
def client(create_client: ClientFactory, play_api: MockPlayApi, tmp_path: Path) -> TestClient:
    account_path = tmp_path / "service-account.json"
    account_path.write_text(play_api.create_service_account_json())
    return create_client(
        google_service_account_path=account_path,
        google_package_name=PACKAGE_NAME,
        google_api_url=play_api.url,
    )


def test_completed_purchase_grants_pro(client: TestClient) -> None:
    assert post_receipt(client, "google", PURCHASE_TOKEN).json() == {
        "pro": True,
        "purchaseId": ORDER_ID,
        "purchasedAt": "2024-06-01T12:00:00Z",
    }


def test_purchase_without_order_id_grants_pro(client: TestClient, play_api: MockPlayApi) -> None:
    del play_api.purchase["orderId"]
    assert post_receipt(client, "google", PURCHASE_TOKEN).json()["pro"] is True


@pytest.mark.parametrize("path", [OAUTH_PATH, ACKNOWLEDGE_PATH], ids=["oauth", "acknowledge"])
def test_second_verification_does_not_repeat_request(
    client: TestClient, play_api: MockPlayApi, path: str
) -> None:
    post_receipt(client, "google", PURCHASE_TOKEN)
    post_receipt(client, "google", PURCHASE_TOKEN)
    assert play_api.request_paths.count(path) == 1


@pytest.mark.parametrize(
    "changes",
    [{"purchaseState": 1}, {"purchaseState": 2}, {"productId": "other_product"}],
    ids=["cancelled", "pending", "other-product"],
)
def test_ineligible_purchase_is_neither_granted_nor_acknowledged(
    client: TestClient, play_api: MockPlayApi, changes: dict[str, Any]
) -> None:
    play_api.purchase.update(changes)
    assert post_receipt(client, "google", PURCHASE_TOKEN).json() == FREE_RESPONSE
    assert ACKNOWLEDGE_PATH not in play_api.request_paths


def test_fake_receipt_grants_nothing(client: TestClient) -> None:
    assert post_receipt(client, "google", "fake-receipt-1717243200000").json() == FREE_RESPONSE


@pytest.mark.parametrize(
    ("receipt", "expected_paths"),
    [("../a?b#c:d", [OAUTH_PATH, f"{TOKENS_PATH}/..%2Fa%3Fb%23c%3Ad"]), ("..", [])],
)
def test_receipt_cannot_change_request_path(
    client: TestClient, play_api: MockPlayApi, receipt: str, expected_paths: list[str]
) -> None:
    post_receipt(client, "google", receipt)
    assert play_api.request_paths == expected_paths


@pytest.mark.parametrize(
    ("path", "failure"),
    [
        (OAUTH_PATH, create_json_response(400, {"error": "invalid_grant"})),
        (OAUTH_PATH, (502, b"<html>")),
        *[(PURCHASE_PATH, create_error_response(code)) for code in (401, 403, 404, 429, 500)],
        (PURCHASE_PATH, (200, b"<html>")),
        (ACKNOWLEDGE_PATH, create_error_response(500)),
    ],
)
def test_api_failure_is_503(
    client: TestClient, play_api: MockPlayApi, path: str, failure: MockResponse
) -> None:
    play_api.failures_by_path[path] = failure
    assert post_receipt(client, "google", PURCHASE_TOKEN).status_code == 503


def test_refused_connection_is_503(client: TestClient, play_api: MockPlayApi) -> None:
    play_api.close()
    assert post_receipt(client, "google", PURCHASE_TOKEN).status_code == 503


def test_failure_log_omits_token_and_order_id(
    client: TestClient, play_api: MockPlayApi, caplog: pytest.LogCaptureFixture
) -> None:
    caplog.set_level(logging.DEBUG)
    play_api.failures_by_path[ACKNOWLEDGE_PATH] = create_error_response(500)
    post_receipt(client, "google", PURCHASE_TOKEN)
    assert "status 500" in caplog.text
    assert PURCHASE_TOKEN not in caplog.text
    assert ORDER_ID not in caplog.text
