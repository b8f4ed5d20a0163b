"""Verifies and replaces passwords, and redeems invitation codes."""

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from tourcheck.auth.models import Passkey, StaffSession
from tourcheck.auth.schemas import (
    AccountLookup,
    ActivateRequest,
    LoginRequest,
    PasswordChange,
    PasswordReset,
)
from tourcheck.auth.sessions import end_all_sessions, end_other_sessions
from tourcheck.auth.throttle import clear_failures, throttle_attempt
from tourcheck.errors import DomainError, ErrorCode
from tourcheck.hashing import hash_secret, verify_secret
from tourcheck.invitations.service import delete_invitation, find_valid_code_hash
from tourcheck.partners.models import Partner
from tourcheck.realtime.publisher import publish_user_change
from tourcheck.staff.models import StaffUser


async def find_and_lock_user(db_session: AsyncSession, account: AccountLookup) -> StaffUser | None:
    """The lock prevents a sign-in with a password that a concurrent reset has just replaced."""
    return await db_session.scalar(
        select(StaffUser)
        .join(StaffUser.partner)
        .options(contains_eager(StaffUser.partner))
        .where(Partner.code == account.partner_code, StaffUser.username == account.username)
        .with_for_update(of=StaffUser, key_share=True)
        .execution_options(populate_existing=True)
    )


async def verify_password(
    db_session: AsyncSession, account: AccountLookup, password: str, error: DomainError
) -> StaffUser:
    """Return the account's user, or raise error when the account or the password is wrong."""
    async with throttle_attempt(db_session, account):
        user = await find_and_lock_user(db_session, account)
        is_correct = await verify_secret(password, user.password_hash if user else None)
        if user is None or not is_correct:
            raise error
    return user


async def authenticate_password(db_session: AsyncSession, request: LoginRequest) -> StaffUser:
    error = DomainError(
        ErrorCode.INVALID_CREDENTIALS, "partner_code, username or password is incorrect"
    )
    return await verify_password(db_session, request, request.password, error)


async def change_password(
    db_session: AsyncSession, session: StaffSession, request: PasswordChange
) -> None:
    account = AccountLookup(partner_code=session.user.partner.code, username=session.user.username)
    error = DomainError(
        ErrorCode.WRONG_PASSWORD, "current_password is incorrect", "current_password"
    )
    user = await verify_password(db_session, account, request.current_password, error)
    user.password_hash = await hash_secret(request.new_password)
    await end_other_sessions(db_session, session)


async def replace_credentials(db_session: AsyncSession, user: StaffUser, password: str) -> None:
    """Make password the user's only credential."""
    user.password_hash = await hash_secret(password)
    await delete_invitation(db_session, user)
    await db_session.execute(delete(Passkey).where(Passkey.user_id == user.id))
    await end_all_sessions(db_session, user)
    publish_user_change(db_session, user)


async def redeem_invitation(db_session: AsyncSession, request: ActivateRequest) -> StaffUser:
    async with throttle_attempt(db_session, request):
        user = await find_and_lock_user(db_session, request)
        code_hash = await find_valid_code_hash(db_session, user) if user else None
        is_correct = await verify_secret(request.invitation_code, code_hash)
        if user is None or not is_correct:
            raise DomainError(
                ErrorCode.INVALID_CREDENTIALS,
                "partner_code, username or invitation_code is incorrect, or the code has expired",
            )
    await replace_credentials(db_session, user, request.password)
    return user


async def reset_password(db_session: AsyncSession, request: PasswordReset) -> StaffUser:
    user = await find_and_lock_user(db_session, request)
    if user is None:
        raise DomainError(
            ErrorCode.NOT_FOUND,
            f"username={request.username} was not found for partner_code={request.partner_code}",
        )
    await replace_credentials(db_session, user, request.password)
    await clear_failures(db_session, request)
    return user
