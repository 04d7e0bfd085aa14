from collections.abc import Callable

from fastapi.testclient import TestClient
from httpx2 import Response

ClientFactory = Callable[..., TestClient]

FREE_RESPONSE = {"pro": False, "purchaseId": None, "purchasedAt": None}


def post_receipt(client: TestClient, store: str, receipt: str) -> Response:
    return client.post("/entitlement/verify", json={"store": store, "receipt": receipt})


def get_ephemeris(client: TestClient, body: str = "venus", date: str = "2024-06-01") -> Response:
    return client.get("/ephemeris", params={"body": body, "date": date})
