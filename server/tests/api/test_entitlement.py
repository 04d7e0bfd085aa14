import pytest
from fastapi.testclient import TestClient

from tests.support.api import post_receipt

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("store", ["apple", "google"])
def test_unconfigured_store_is_503(client: TestClient, store: str) -> None:
    response = post_receipt(client, store, "fake-receipt-1717243200000")
    assert response.status_code == 503
    assert response.json() == {"detail": f"store '{store}' is not configured"}


@pytest.mark.parametrize(
    ("store", "receipt", "field"), [("amazon", "token", "store"), ("apple", "", "receipt")]
)
def test_invalid_field_is_named(client: TestClient, store: str, receipt: str, field: str) -> None:
    response = post_receipt(client, store, receipt)
    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["body", field]


@pytest.mark.parametrize(("byte_count", "expected_status"), [(65_536, 422), (65_537, 413)])
def test_body_limit_is_64_kb(client: TestClient, byte_count: int, expected_status: int) -> None:
    content = b"{}".ljust(byte_count)
    response = client.post("/entitlement/verify", content=content, headers=JSON_HEADERS)
    assert response.status_code == expected_status


def test_body_limit_applies_without_content_length(client: TestClient) -> None:
    chunks = iter([b" " * 40_000] * 2)
    response = client.post("/entitlement/verify", content=chunks, headers=JSON_HEADERS)
    assert response.status_code == 413
