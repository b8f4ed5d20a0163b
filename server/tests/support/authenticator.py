"""A software WebAuthn authenticator that holds one ES256 credential."""

import hashlib
import json
import secrets

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
ATTESTED_CREDENTIAL = 0x40


class FakeAuthenticator:
    def __init__(self):
        self.origin = "https://checkin.example.com"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.credential_id = secrets.token_bytes(16)
        self.user_handle = b"unsigned user handle"
        self.private_key = ec.generate_private_key(ec.SECP256R1())

    def build_client_data(self, ceremony_type, options):
        fields = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(fields).encode()

    def build_authenticator_data(self, rp_id, flags):
        # Synced passkeys always report a sign count of 0, so the count cannot detect a replay.
        return hashlib.sha256(rp_id.encode()).digest() + bytes([flags]) + bytes(4)

    def build_credential(self, **response):
        return {
            "id": bytes_to_base64url(self.credential_id),
            "rawId": bytes_to_base64url(self.credential_id),
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }

    def create_attestation(self, options):
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        aaguid = bytes(16)
        authenticator_data = (
            self.build_authenticator_data(options["rp"]["id"], self.flags | ATTESTED_CREDENTIAL)
            + aaguid
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(cose_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self.build_credential(
            clientDataJSON=self.build_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def create_assertion(self, options):
        client_data = self.build_client_data("webauthn.get", options)
        authenticator_data = self.build_authenticator_data(options["rpId"], self.flags)
        signed_data = authenticator_data + hashlib.sha256(client_data).digest()
        return self.build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(SHA256())),
            userHandle=self.user_handle,
        )
