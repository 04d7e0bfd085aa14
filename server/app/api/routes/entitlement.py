from fastapi import APIRouter

from app.api.deps import VerifiersDependency
from app.api.errors import UNAVAILABLE_RESPONSES
from app.entitlement.schemas import Entitlement, VerificationRequest
from app.entitlement.verifier import StoreUnavailableError

router = APIRouter()


@router.post("/entitlement/verify", responses=UNAVAILABLE_RESPONSES)
async def verify_entitlement(
    verification: VerificationRequest, verifiers: VerifiersDependency
) -> Entitlement:
    """`pro` is false only when the receipt is known to grant nothing; an unknown state is a 503."""
    verifier = verifiers.get(verification.store)
    if verifier is None:
        raise StoreUnavailableError(f"store '{verification.store}' is not configured")
    return await verifier.verify_receipt(verification.receipt)
