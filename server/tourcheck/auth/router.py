from fastapi import APIRouter

from tourcheck.api.dependencies import DbSession, Resources
from tourcheck.api.errors import declare_errors
from tourcheck.auth import service
from tourcheck.auth.dependencies import CurrentSession, CurrentUser, HashingLimit
from tourcheck.auth.revocation import revoke_devices
from tourcheck.auth.schemas import (
    Account,
    ActivateRequest,
    LoginRequest,
    PasswordChange,
    SignInResponse,
)
from tourcheck.auth.sessions import end_session, lock_session, start_session

router = APIRouter(prefix="/auth", tags=["auth"], responses=declare_errors(401, 403))


@router.post("/login", dependencies=[HashingLimit], responses=declare_errors(429))
async def sign_in_with_password(
    db_session: DbSession, resources: Resources, body: LoginRequest
) -> SignInResponse:
    user = await service.authenticate_password(db_session, body, body.password)
    return await start_session(db_session, resources.settings.jwt_secret, user, body.device_id)


@router.post("/activate", dependencies=[HashingLimit], responses=declare_errors(429))
async def activate_account(
    db_session: DbSession, resources: Resources, body: ActivateRequest
) -> SignInResponse:
    user = await service.redeem_invitation(db_session, body)
    return await start_session(db_session, resources.settings.jwt_secret, user, body.device_id)


@router.get("/me")
async def get_account(user: CurrentUser) -> Account:
    return Account(user=user, partner=user.partner)


@router.post("/logout", status_code=204)
async def sign_out(db_session: DbSession, session: CurrentSession) -> None:
    await end_session(db_session, session)


@router.post(
    "/password", status_code=204, dependencies=[HashingLimit], responses=declare_errors(429)
)
async def change_password(
    db_session: DbSession, session: CurrentSession, body: PasswordChange
) -> None:
    await service.change_password(db_session, session, body)


@router.post("/revoke-devices", status_code=204)
async def revoke_other_devices(db_session: DbSession, session: CurrentSession) -> None:
    """End the user's other sessions, and delete their passkeys and unused invitation code."""
    await lock_session(db_session, session)
    await revoke_devices(db_session, session.user, session)
