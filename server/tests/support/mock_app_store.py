"""A certificate chain with the structure of Apple's, and its OCSP responder."""

import base64
import datetime
from typing import Any, NamedTuple

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding
from cryptography.x509 import ocsp
from cryptography.x509.oid import AuthorityInformationAccessOID

from tests.support.http_server import LoopbackServer, MockRequest, MockResponse

BUNDLE_ID = "test.thuban"
# Marker extensions that Apple's library requires.
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"
DER_NULL = b"\x05\x00"
VALID_FROM = datetime.datetime.now(datetime.UTC) - datetime.timedelta(days=1)
VALID_UNTIL = VALID_FROM + datetime.timedelta(days=2)


class Signer(NamedTuple):
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def create_signer(
    name: str, ocsp_url: str, issuer: Signer | None = None, marker_oid: str | None = None
) -> Signer:
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    issuer_key = issuer.key if issuer else key
    is_authority = marker_oid != LEAF_OID
    key_usage = x509.KeyUsage(
        digital_signature=True,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
    ocsp_access = x509.AccessDescription(
        AuthorityInformationAccessOID.OCSP, x509.UniformResourceIdentifier(ocsp_url)
    )
    authority_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(VALID_FROM)
        .not_valid_after(VALID_UNTIL)
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(authority_key_id, critical=False)
        .add_extension(x509.AuthorityInformationAccess([ocsp_access]), critical=False)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), DER_NULL)
        builder = builder.add_extension(marker, critical=False)
    return Signer(key, builder.sign(issuer_key, SHA256()))


class MockAppStore(LoopbackServer):
    def __init__(self) -> None:
        super().__init__(self._handle_ocsp_request)
        self.root = create_signer("Test Root", self.url)
        self.intermediate = create_signer("Test CA", self.url, self.root, INTERMEDIATE_OID)
        self.leaf = create_signer("Test Signing", self.url, self.intermediate, LEAF_OID)
        self.is_leaf_revoked = False
        self.ocsp_failure: MockResponse | None = None

    def sign_transaction(self, **overrides: Any) -> str:
        payload = {
            "transactionId": "2000000000000002",
            "originalTransactionId": "2000000000000001",
            "bundleId": BUNDLE_ID,
            "productId": "thuban_pro",
            "originalPurchaseDate": 1_717_243_200_000,
            "type": "Non-Consumable",
            "environment": "Production",
            **overrides,
        }
        chain = [
            base64.b64encode(signer.certificate.public_bytes(Encoding.DER)).decode()
            for signer in (self.leaf, self.intermediate, self.root)
        ]
        key = jwt.Key.load(self.leaf.key, "ES256")
        return jwt.encode(payload, key, algorithm="ES256", headers={"x5c": chain})

    def _handle_ocsp_request(self, request: MockRequest) -> MockResponse:
        if self.ocsp_failure:
            return self.ocsp_failure
        serial_number = ocsp.load_der_ocsp_request(request.body).serial_number
        is_leaf = serial_number == self.leaf.certificate.serial_number
        subject, issuer = (
            (self.leaf, self.intermediate) if is_leaf else (self.intermediate, self.root)
        )
        is_revoked = is_leaf and self.is_leaf_revoked
        response = (
            ocsp.OCSPResponseBuilder()
            .add_response(
                cert=subject.certificate,
                issuer=issuer.certificate,
                algorithm=SHA256(),
                cert_status=ocsp.OCSPCertStatus.REVOKED if is_revoked else ocsp.OCSPCertStatus.GOOD,
                this_update=VALID_FROM,
                next_update=VALID_UNTIL,
                revocation_time=VALID_FROM if is_revoked else None,
                revocation_reason=None,
            )
            .responder_id(ocsp.OCSPResponderEncoding.HASH, issuer.certificate)
            .sign(issuer.key, SHA256())
        )
        return 200, response.public_bytes(Encoding.DER)
