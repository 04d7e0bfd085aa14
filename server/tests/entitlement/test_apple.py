import logging
from collections.abc import Iterator
from contextlib import closing
from pathlib import Path
from typing import Any

import pytest
from cryptography.hazmat.primitives.serialization import Encoding
from cryptography.x509 import ocsp
from fastapi.testclient import TestClient

from tests.support.api import FREE_RESPONSE, ClientFactory, post_receipt
from tests.support.http_server import MockResponse
from tests.support.mock_app_store import BUNDLE_ID, MockAppStore

OCSP_TRY_LATER = ocsp.OCSPResponseBuilder.build_unsuccessful(ocsp.OCSPResponseStatus.TRY_LATER)


@pytest.fixture
def app_store() -> Iterator[MockAppStore]:
    with closing(MockAppStore()) as store:
        yield store


@pytest.fixture
def apple_settings(app_store: MockAppStore, tmp_path: Path) -> dict[str, Any]:
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(app_store.root.certificate.public_bytes(Encoding.DER))
    return {
        "apple_root_certificate_path": root_path,
        "apple_bundle_id": BUNDLE_ID,
        "apple_app_id": 1234,
    }


@pytest.fixture
def client(create_client: ClientFactory, apple_settings: dict[str, Any]) -> TestClient:
    return create_client(**apple_settings)


def test_valid_transaction_grants_pro(client: TestClient, app_store: MockAppStore) -> None:
    assert post_receipt(client, "apple", app_store.sign_transaction()).json() == {
        "pro": True,
        "purchaseId": "2000000000000001",
        "purchasedAt": "2024-06-01T12:00:00Z",
    }


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "test.other"},
        {"productId": "other_product"},
        {"environment": "Sandbox"},
        {"environment": "Xcode"},
        {"revocationDate": 1_717_329_600_000},
    ],
    ids=str,
)
def test_mismatched_or_refunded_transaction_grants_nothing(
    client: TestClient, app_store: MockAppStore, overrides: dict[str, Any]
) -> None:
    receipt = app_store.sign_transaction(**overrides)
    assert post_receipt(client, "apple", receipt).json() == FREE_RESPONSE


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_sandbox_setting_accepts_both_environments(
    create_client: ClientFactory,
    apple_settings: dict[str, Any],
    app_store: MockAppStore,
    environment: str,
) -> None:
    client = create_client(**apple_settings, apple_accept_sandbox=True)
    receipt = app_store.sign_transaction(environment=environment)
    assert post_receipt(client, "apple", receipt).json()["pro"] is True


def test_chain_to_another_root_grants_nothing(client: TestClient) -> None:
    with closing(MockAppStore()) as other_store:
        assert post_receipt(client, "apple", other_store.sign_transaction()).json() == FREE_RESPONSE


def test_modified_payload_grants_nothing(client: TestClient, app_store: MockAppStore) -> None:
    header, _, signature = app_store.sign_transaction(productId="other_product").split(".")
    _, payload, _ = app_store.sign_transaction().split(".")
    assert post_receipt(client, "apple", f"{header}.{payload}.{signature}").json() == FREE_RESPONSE


def test_fake_receipt_grants_nothing(client: TestClient) -> None:
    assert post_receipt(client, "apple", "fake-receipt-1717243200000").json() == FREE_RESPONSE


def test_revoked_signing_certificate_is_503(client: TestClient, app_store: MockAppStore) -> None:
    app_store.is_leaf_revoked = True
    assert post_receipt(client, "apple", app_store.sign_transaction()).status_code == 503


@pytest.mark.parametrize(
    "failure",
    [(500, b""), (200, b"<html>"), (200, OCSP_TRY_LATER.public_bytes(Encoding.DER))],
    ids=["http-error", "malformed", "try-later"],
)
def test_ocsp_outage_is_503(
    client: TestClient, app_store: MockAppStore, failure: MockResponse
) -> None:
    app_store.ocsp_failure = failure
    assert post_receipt(client, "apple", app_store.sign_transaction()).status_code == 503


def test_unreadable_root_certificate_stops_start_up(
    create_client: ClientFactory, apple_settings: dict[str, Any]
) -> None:
    apple_settings["apple_root_certificate_path"].write_text("not a certificate")
    with pytest.raises(ValueError, match="asn1"):
        create_client(**apple_settings)


def test_logs_omit_receipt_and_purchase_id(
    client: TestClient, app_store: MockAppStore, caplog: pytest.LogCaptureFixture
) -> None:
    caplog.set_level(logging.DEBUG)
    receipt = app_store.sign_transaction()
    purchase_id = post_receipt(client, "apple", receipt).json()["purchaseId"]
    assert receipt not in caplog.text
    assert purchase_id not in caplog.text
