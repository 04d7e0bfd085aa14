import re

from app.entitlement.schemas import FREE_ENTITLEMENT, Entitlement, create_pro_entitlement

# The format that the app's dev/fakes/storeBilling.js issues.
FAKE_RECEIPT_PATTERN = re.compile(r"fake-receipt-(?P<purchased_at_ms>[0-9]{1,13})")


class FakeVerifier:
    async def verify_receipt(self, receipt: str) -> Entitlement:
        match = FAKE_RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            return FREE_ENTITLEMENT
        purchased_at_ms = int(match["purchased_at_ms"])
        return create_pro_entitlement(f"fake-purchase-{purchased_at_ms}", purchased_at_ms)
