from functools import partial

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException
from cryptography import x509
from fastapi.concurrency import run_in_threadpool

from app.entitlement.schemas import FREE_ENTITLEMENT, Entitlement, create_pro_entitlement
from app.entitlement.verifier import StoreUnavailableError


class AppleVerifier:
    """Verifies a StoreKit 2 signed transaction with Apple's App Store Server Library."""

    def __init__(
        self,
        *,
        root_certificate_der: bytes,
        bundle_id: str,
        app_id: int,
        product_id: str,
        accept_sandbox: bool,
    ) -> None:
        # Fails at start-up. The library would report an unreadable root as an invalid receipt.
        x509.load_der_x509_certificate(root_certificate_der)
        # The library checks no signature in its other environments, so they are not configurable.
        environments = [Environment.PRODUCTION, *([Environment.SANDBOX] if accept_sandbox else [])]
        create_verifier = partial(
            SignedDataVerifier, [root_certificate_der], bundle_id=bundle_id, app_apple_id=app_id
        )
        self._product_id = product_id
        # The library gives some OCSP outages the status of an invalid signature. Verifying offline
        # first separates them: only the offline result can prove that a receipt grants nothing.
        self._verifier_pairs = [
            (
                create_verifier(enable_online_checks=False, environment=environment),
                create_verifier(enable_online_checks=True, environment=environment),
            )
            for environment in environments
        ]

    async def verify_receipt(self, receipt: str) -> Entitlement:
        # The OCSP requests block.
        transaction = await run_in_threadpool(self._decode_transaction, receipt)
        if (
            transaction is None
            or transaction.productId != self._product_id
            or transaction.revocationDate is not None
            or transaction.originalPurchaseDate is None
        ):
            return FREE_ENTITLEMENT
        return create_pro_entitlement(
            transaction.originalTransactionId, transaction.originalPurchaseDate
        )

    def _decode_transaction(self, receipt: str) -> JWSTransactionDecodedPayload | None:
        """Returns None when the signature, chain, bundle id or environment is invalid."""
        for offline_verifier, online_verifier in self._verifier_pairs:
            try:
                offline_verifier.verify_and_decode_signed_transaction(receipt)
            except VerificationException:
                continue
            try:
                return online_verifier.verify_and_decode_signed_transaction(receipt)
            except VerificationException as error:
                raise StoreUnavailableError(
                    f"Apple's certificate chain was not confirmed by OCSP: {error.status.name}"
                ) from None
        return None
