"""The OAuth token endpoint and the `purchases.products` methods of the Play Developer API."""

import json
from typing import Any
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tests.support.http_server import LoopbackServer, MockRequest, MockResponse

PACKAGE_NAME = "test.thuban"
PURCHASE_TOKEN = "abcdefgh.AO-J1Oz_test-token"
ORDER_ID = "GPA.1234-5678-9012-34567"
CLIENT_EMAIL = "verifier@thuban.test"
ACCESS_TOKEN = "test-access-token"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)

OAUTH_PATH = "/token"
TOKENS_PATH = "/androidpublisher/v3/applications/test.thuban/purchases/products/thuban_pro/tokens"
PURCHASE_PATH = f"{TOKENS_PATH}/{PURCHASE_TOKEN}"
ACKNOWLEDGE_PATH = f"{PURCHASE_PATH}:acknowledge"


def create_json_response(status_code: int, content: dict[str, Any]) -> MockResponse:
    return status_code, json.dumps(content).encode()


def create_error_response(status_code: int) -> MockResponse:
    return create_json_response(status_code, {"error": {"code": status_code}})


class MockPlayApi(LoopbackServer):
    def __init__(self) -> None:
        super().__init__(self._handle_request)
        self.request_paths: list[str] = []
        self.failures_by_path: dict[str, MockResponse] = {}
        self.purchase: dict[str, Any] = {
            "kind": "androidpublisher#productPurchase",
            "purchaseTimeMillis": "1717243200000",
            "purchaseState": 0,
            "consumptionState": 0,
            "acknowledgementState": 0,
            "orderId": ORDER_ID,
        }

    def create_service_account_json(self) -> str:
        private_key = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        return json.dumps(
            {
                "type": "service_account",
                "client_email": CLIENT_EMAIL,
                "private_key_id": "test-key",
                "private_key": private_key.decode(),
                "token_uri": self.url + OAUTH_PATH,
            }
        )

    def _handle_request(self, request: MockRequest) -> MockResponse:
        self.request_paths.append(request.path)
        if failure := self.failures_by_path.get(request.path):
            return failure
        route = (request.method, request.path)
        if route == ("POST", OAUTH_PATH):
            return self._issue_access_token(request)
        if request.authorization != f"Bearer {ACCESS_TOKEN}":
            return create_error_response(401)
        if route == ("GET", PURCHASE_PATH):
            return create_json_response(200, self.purchase)
        if route == ("POST", ACKNOWLEDGE_PATH):
            self.purchase["acknowledgementState"] = 1
            return 204, b""
        return create_error_response(400)

    def _issue_access_token(self, request: MockRequest) -> MockResponse:
        form = parse_qs(request.body.decode())
        claims = jwt.decode(
            form["assertion"][0],
            jwt.Key.load(PRIVATE_KEY.public_key(), "RS256"),
            algorithms=["RS256"],
            audience=self.url + OAUTH_PATH,
            issuer=CLIENT_EMAIL,
        )
        if (
            form["grant_type"] != ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
            or claims["scope"] != "https://www.googleapis.com/auth/androidpublisher"
        ):
            return create_json_response(400, {"error": "invalid_grant"})
        return create_json_response(
            200, {"access_token": ACCESS_TOKEN, "token_type": "Bearer", "expires_in": 3600}
        )
