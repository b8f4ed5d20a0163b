"""Challenge storage and origin checks for WebAuthn registration and authentication."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers import bytes_to_base64url, options_to_json_dict
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    PublicKeyCredentialCreationOptions,
    PublicKeyCredentialRequestOptions,
)

from tourcheck.clock import get_current_time
from tourcheck.config import ApiSettings
from tourcheck.passkeys import schemas
from tourcheck.passkeys.models import PasskeyChallenge

CHALLENGE_LIFETIME = timedelta(minutes=5)
# py_webauthn raises built-in errors when it parses malformed base64, JSON or CBOR.
VERIFICATION_ERRORS = (WebAuthnException, ValueError, LookupError, TypeError, RecursionError)


def list_allowed_origins(settings: ApiSettings) -> list[str]:
    """iOS reports the passkey domain as the origin, and Android the app's signing certificate."""
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_certificate_fingerprints
    ]
    return [f"https://{settings.passkey_domain}", *android_origins, *settings.passkey_extra_origins]


async def store_challenge(
    db_session: AsyncSession,
    options: PublicKeyCredentialCreationOptions | PublicKeyCredentialRequestOptions,
    user_id: UUID | None,
) -> schemas.PasskeyChallenge:
    now = get_current_time()
    await db_session.execute(delete(PasskeyChallenge).where(PasskeyChallenge.expires_at <= now))
    challenge = PasskeyChallenge(
        user_id=user_id, nonce=options.challenge, expires_at=now + CHALLENGE_LIFETIME
    )
    db_session.add(challenge)
    await db_session.flush()
    return schemas.PasskeyChallenge(
        challenge_id=challenge.id, options=options_to_json_dict(options)
    )


async def consume_challenge(
    db_session: AsyncSession, challenge_id: UUID, user_id: UUID | None
) -> bytes:
    """Delete the challenge and commit, so that it cannot be reused even if verification fails."""
    nonce = await db_session.scalar(
        delete(PasskeyChallenge)
        .where(
            PasskeyChallenge.id == challenge_id,
            PasskeyChallenge.user_id == user_id,
            PasskeyChallenge.expires_at > get_current_time(),
        )
        .returning(PasskeyChallenge.nonce)
    )
    await db_session.commit()
    if nonce is None:
        raise WebAuthnException(f"challenge_id={challenge_id} is unknown, used or expired")
    return nonce
