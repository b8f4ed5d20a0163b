from collections.abc import Sequence
from uuid import UUID

import webauthn
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers import parse_registration_credential_json
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from tourcheck.auth.models import Passkey, StaffSession
from tourcheck.auth.sessions import lock_session
from tourcheck.config import ApiSettings
from tourcheck.errors import DomainError, ErrorCode, NotFoundError
from tourcheck.passkeys import ceremony
from tourcheck.passkeys.schemas import PasskeyChallenge, PasskeyCreate
from tourcheck.row_writes import flush_or_raise
from tourcheck.staff.models import StaffUser

# WebAuthn's limit, which py_webauthn does not enforce.
MAX_CREDENTIAL_ID_BYTES = 1023


async def list_passkeys(db_session: AsyncSession, user: StaffUser) -> Sequence[Passkey]:
    passkeys = await db_session.scalars(
        select(Passkey).where(Passkey.user_id == user.id).order_by(Passkey.created_at)
    )
    return passkeys.all()


async def create_challenge(
    db_session: AsyncSession, settings: ApiSettings, user: StaffUser
) -> PasskeyChallenge:
    options = webauthn.generate_registration_options(
        rp_id=settings.passkey_domain,
        rp_name="Tour Check",
        user_id=user.auth_subject.encode(),
        user_name=f"{user.username} ({user.partner.code})",
        user_display_name=user.display_name,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=passkey.credential_id)
            for passkey in await list_passkeys(db_session, user)
        ],
    )
    return await ceremony.store_challenge(db_session, options, user.id)


async def find_passkey(
    db_session: AsyncSession, user: StaffUser, credential_id: bytes
) -> Passkey | None:
    return await db_session.scalar(
        select(Passkey).where(Passkey.user_id == user.id, Passkey.credential_id == credential_id)
    )


async def enroll_passkey(
    db_session: AsyncSession, settings: ApiSettings, session: StaffSession, request: PasskeyCreate
) -> Passkey:
    """Store the credential, or return its passkey when the user has already enrolled it."""
    user = session.user
    try:
        credential = parse_registration_credential_json(request.credential)
        if enrolled_passkey := await find_passkey(db_session, user, credential.raw_id):
            return enrolled_passkey
        nonce = await ceremony.consume_challenge(db_session, request.challenge_id, user.id)
        registration = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=nonce,
            expected_rp_id=settings.passkey_domain,
            expected_origin=ceremony.list_allowed_origins(settings),
            require_user_verification=True,
        )
    except ceremony.VERIFICATION_ERRORS as error:
        raise DomainError(ErrorCode.INVALID_PASSKEY, f"registration failed: {error!a}") from error
    if len(registration.credential_id) > MAX_CREDENTIAL_ID_BYTES:
        raise DomainError(
            ErrorCode.INVALID_PASSKEY, f"credential id exceeds {MAX_CREDENTIAL_ID_BYTES} bytes"
        )

    # A device that is revoked during this request must not keep a passkey.
    await lock_session(db_session, session)
    passkey = Passkey(
        user=user,
        name=request.name,
        credential_id=registration.credential_id,
        public_key=registration.credential_public_key,
        sign_count=registration.sign_count,
    )
    db_session.add(passkey)
    duplicate_error = DomainError(ErrorCode.INVALID_PASSKEY, "credential is already enrolled")
    await flush_or_raise(db_session, {"uq_passkeys_credential_id": duplicate_error})
    return passkey


async def delete_passkey(db_session: AsyncSession, user: StaffUser, passkey_id: UUID) -> None:
    deleted_id = await db_session.scalar(
        delete(Passkey)
        .where(Passkey.id == passkey_id, Passkey.user_id == user.id)
        .returning(Passkey.id)
    )
    if deleted_id is None:
        raise NotFoundError("passkey_id", passkey_id)
