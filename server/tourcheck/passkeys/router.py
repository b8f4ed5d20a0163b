from uuid import UUID

from fastapi import APIRouter

from tourcheck.api.dependencies import DbSession, Resources
from tourcheck.api.errors import declare_errors
from tourcheck.auth.dependencies import CurrentSession, CurrentUser
from tourcheck.auth.schemas import SignInResponse
from tourcheck.auth.sessions import start_session
from tourcheck.passkeys import authentication, enrollment
from tourcheck.passkeys.schemas import (
    Passkey,
    PasskeyChallenge,
    PasskeyCreate,
    PasskeyVerifyRequest,
)

router = APIRouter(prefix="/auth", tags=["passkeys"], responses=declare_errors(401, 403))


@router.post("/passkey/challenge")
async def create_sign_in_challenge(db_session: DbSession, resources: Resources) -> PasskeyChallenge:
    return await authentication.create_challenge(db_session, resources.settings)


@router.post("/passkey/verify")
async def sign_in_with_passkey(
    db_session: DbSession, resources: Resources, body: PasskeyVerifyRequest
) -> SignInResponse:
    user = await authentication.authenticate_passkey(db_session, resources.settings, body)
    return await start_session(db_session, resources.settings.jwt_secret, user, body.device_id)


@router.post("/passkeys/options")
async def create_enrollment_challenge(
    db_session: DbSession, resources: Resources, user: CurrentUser
) -> PasskeyChallenge:
    return await enrollment.create_challenge(db_session, resources.settings, user)


@router.post("/passkeys", status_code=201)
async def enroll_passkey(
    db_session: DbSession, resources: Resources, session: CurrentSession, body: PasskeyCreate
) -> Passkey:
    passkey = await enrollment.enroll_passkey(db_session, resources.settings, session, body)
    return Passkey.model_validate(passkey)


@router.get("/passkeys")
async def list_passkeys(db_session: DbSession, user: CurrentUser) -> list[Passkey]:
    passkeys = await enrollment.list_passkeys(db_session, user)
    return [Passkey.model_validate(passkey) for passkey in passkeys]


@router.delete("/passkeys/{passkey_id}", status_code=204, responses=declare_errors(404))
async def delete_passkey(db_session: DbSession, user: CurrentUser, passkey_id: UUID) -> None:
    await enrollment.delete_passkey(db_session, user, passkey_id)
