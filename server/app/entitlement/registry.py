import logging

from app.core.config import Settings
from app.entitlement.apple import AppleVerifier
from app.entitlement.google import GoogleVerifier, ServiceAccount
from app.entitlement.schemas import Store
from app.entitlement.verifier import ReceiptVerifier, VerifiersByStore

logger = logging.getLogger(__name__)


def create_verifiers(settings: Settings) -> VerifiersByStore:
    """Returns a verifier for each store whose settings are complete."""
    verifiers: dict[Store, ReceiptVerifier] = {}
    if settings.apple_root_certificate_path and settings.apple_bundle_id and settings.apple_app_id:
        verifiers[Store.APPLE] = AppleVerifier(
            root_certificate_der=settings.apple_root_certificate_path.read_bytes(),
            bundle_id=settings.apple_bundle_id,
            app_id=settings.apple_app_id,
            product_id=settings.pro_product_id,
            accept_sandbox=settings.apple_accept_sandbox,
        )
    if settings.google_service_account_path and settings.google_package_name:
        account_json = settings.google_service_account_path.read_bytes()
        verifiers[Store.GOOGLE] = GoogleVerifier(
            account=ServiceAccount.model_validate_json(account_json),
            api_url=settings.google_api_url,
            package_name=settings.google_package_name,
            product_id=settings.pro_product_id,
        )
    for store in Store:
        if store not in verifiers:
            logger.warning("store '%s' is not configured: its receipts get a 503", store)
    return verifiers
