from collections.abc import Mapping
from typing import Protocol

from app.entitlement.schemas import Entitlement, Store


class StoreUnavailableError(Exception):
    """The state of a receipt is unknown. The message is logged: it must not contain the receipt."""


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> Entitlement:
        """Returns what `receipt` grants, or raises StoreUnavailableError."""
        ...


VerifiersByStore = Mapping[Store, ReceiptVerifier]
