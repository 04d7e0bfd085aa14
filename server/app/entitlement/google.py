from http import HTTPStatus
from urllib.parse import quote

import httpx2
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.httpx_client import AsyncAssertionClient
from joserfc.jwk import RSAKey
from pydantic import BaseModel, ConfigDict, SecretStr
from pydantic.alias_generators import to_camel

from app.entitlement.schemas import FREE_ENTITLEMENT, Entitlement, create_pro_entitlement
from app.entitlement.verifier import StoreUnavailableError

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# A verification makes at most three requests, and the app's timeout is 10 s.
REQUEST_TIMEOUT_SECONDS = 3
PURCHASE_STATE_PURCHASED = 0
ACKNOWLEDGEMENT_STATE_PENDING = 0
# 404 is absent because it also reports a misconfigured package name or product id.
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.GONE}


class ServiceAccount(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key_id: str
    private_key: SecretStr
    token_uri: str


class ProductPurchase(BaseModel):
    """The `purchases.products` resource of the Play Developer API."""

    model_config = ConfigDict(alias_generator=to_camel)

    purchase_state: int
    acknowledgement_state: int
    purchase_time_millis: int
    order_id: str | None = None
    product_id: str | None = None


class GoogleVerifier:
    """Verifies and acknowledges a purchase token through the Play Developer API."""

    def __init__(
        self, *, account: ServiceAccount, api_url: str, package_name: str, product_id: str
    ) -> None:
        self._product_id = product_id
        self._tokens_url = (
            f"{api_url}/androidpublisher/v3/applications/{package_name}"
            f"/purchases/products/{product_id}/tokens"
        )
        self._client = AsyncAssertionClient(
            token_endpoint=account.token_uri,
            issuer=account.client_email,
            subject=None,
            claims={"scope": OAUTH_SCOPE},
            key=RSAKey.import_key(account.private_key.get_secret_value()),
            header={"alg": "RS256", "kid": account.private_key_id},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    async def verify_receipt(self, receipt: str) -> Entitlement:
        # quote() leaves a dot segment unchanged, and the client would resolve it to another path.
        if receipt in {".", ".."}:
            return FREE_ENTITLEMENT
        # The original exceptions contain the URL, and so the purchase token.
        try:
            return await self._verify_purchase(f"{self._tokens_url}/{quote(receipt, safe='')}")
        except httpx2.HTTPStatusError as error:
            cause = f"status {error.response.status_code}"
        except (httpx2.HTTPError, AuthlibBaseError, ValueError) as error:
            cause = type(error).__name__
        raise StoreUnavailableError(f"The Play Developer API request failed: {cause}")

    async def _verify_purchase(self, purchase_url: str) -> Entitlement:
        response = await self._client.get(purchase_url)
        if response.status_code in INVALID_TOKEN_STATUSES:
            return FREE_ENTITLEMENT
        purchase = ProductPurchase.model_validate_json(response.raise_for_status().content)
        is_other_product = purchase.product_id not in {None, self._product_id}
        if purchase.purchase_state != PURCHASE_STATE_PURCHASED or is_other_product:
            return FREE_ENTITLEMENT
        if purchase.acknowledgement_state == ACKNOWLEDGEMENT_STATE_PENDING:
            # Google refunds a purchase that is not acknowledged within three days.
            (await self._client.post(f"{purchase_url}:acknowledge", json={})).raise_for_status()
        return create_pro_entitlement(purchase.order_id, purchase.purchase_time_millis)
