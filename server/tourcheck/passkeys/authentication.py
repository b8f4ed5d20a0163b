import webauthn
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from webauthn.helpers import parse_authentication_credential_json
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import UserVerificationRequirement

from tourcheck.auth.models import Passkey
from tourcheck.clock import get_current_time
from tourcheck.config import ApiSettings
from tourcheck.errors import DomainError, ErrorCode
from tourcheck.passkeys import ceremony
from tourcheck.passkeys.schemas import PasskeyChallenge, PasskeyVerifyRequest
from tourcheck.staff.models import StaffUser


async def create_challenge(db_session: AsyncSession, settings: ApiSettings) -> PasskeyChallenge:
    options = webauthn.generate_authentication_options(
        rp_id=settings.passkey_domain, user_verification=UserVerificationRequirement.REQUIRED
    )
    return await ceremony.store_challenge(db_session, options, user_id=None)


async def lock_passkey(db_session: AsyncSession, credential_id: bytes) -> Passkey:
    passkey = await db_session.scalar(
        select(Passkey)
        .options(joinedload(Passkey.user).joinedload(StaffUser.partner))
        .where(Passkey.credential_id == credential_id)
        .with_for_update(of=Passkey)
    )
    if passkey is None:
        raise WebAuthnException("credential is not enrolled")
    return passkey


async def authenticate_passkey(
    db_session: AsyncSession, settings: ApiSettings, request: PasskeyVerifyRequest
) -> StaffUser:
    """Return the stored credential's user. The assertion's userHandle is unsigned and ignored."""
    try:
        nonce = await ceremony.consume_challenge(db_session, request.challenge_id, user_id=None)
        credential = parse_authentication_credential_json(request.credential)
        passkey = await lock_passkey(db_session, credential.raw_id)
        assertion = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=nonce,
            expected_rp_id=settings.passkey_domain,
            expected_origin=ceremony.list_allowed_origins(settings),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except ceremony.VERIFICATION_ERRORS as error:
        raise DomainError(ErrorCode.INVALID_CREDENTIALS, f"assertion failed: {error!a}") from error

    passkey.sign_count = assertion.new_sign_count
    passkey.last_used_at = get_current_time()
    return passkey.user
