"""Verifies and replaces passwords, and redeems invitation codes."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from tourcheck.auth.models import StaffSession
from tourcheck.auth.revocation import delete_all_passkeys, revoke_devices
from tourcheck.auth.schemas import (
    AccountLookup,
    ActivateRequest,
    PasswordChange,
    PasswordReset,
)
from tourcheck.auth.sessions import end_all_sessions, lock_session
from tourcheck.auth.throttle import (
    SecretKind,
    build_account_lookup,
    clear_failures,
    throttle_attempt,
)
from tourcheck.clock import get_current_time
from tourcheck.errors import DomainError, ErrorCode
from tourcheck.hashing import hash_secret, verify_secret
from tourcheck.invitations.service import delete_invitation, find_invitation, verify_invitation_code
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


async def authenticate_password(
    db_session: AsyncSession, account: AccountLookup, password: str
) -> StaffUser:
    async with throttle_attempt(db_session, account, SecretKind.PASSWORD):
        user = await find_and_lock_user(db_session, account)
        is_correct = await verify_secret(password, user.password_hash if user else None)
        if user is None or not is_correct:
            raise DomainError(
                ErrorCode.INVALID_CREDENTIALS, "partner_code, username or password is incorrect"
            )
    return user


async def is_repeated_change(session: StaffSession, request: PasswordChange) -> bool:
    return (
        session.replaced_password_hash is not None
        and await verify_secret(request.current_password, session.replaced_password_hash)
        and await verify_secret(request.new_password, session.user.password_hash)
    )


async def change_password(
    db_session: AsyncSession, session: StaffSession, request: PasswordChange
) -> None:
    user = session.user
    async with throttle_attempt(db_session, build_account_lookup(user), SecretKind.PASSWORD):
        await lock_session(db_session, session)
        if await is_repeated_change(session, request):
            return
        if not await verify_secret(request.current_password, user.password_hash):
            raise DomainError(
                ErrorCode.WRONG_PASSWORD, "current_password is incorrect", "current_password"
            )
    session.replaced_password_hash = user.password_hash
    user.password_hash = await hash_secret(request.new_password)
    await revoke_devices(db_session, user, session)


async def replace_credentials(db_session: AsyncSession, user: StaffUser, password: str) -> None:
    """Set password, and remove the user's passkeys, sessions and failed password attempts."""
    user.password_hash = await hash_secret(password)
    await delete_all_passkeys(db_session, user)
    await end_all_sessions(db_session, user)
    await clear_failures(db_session, build_account_lookup(user), SecretKind.PASSWORD)
    publish_user_change(db_session, user)


async def redeem_invitation(db_session: AsyncSession, request: ActivateRequest) -> StaffUser:
    async with throttle_attempt(db_session, request, SecretKind.INVITATION_CODE):
        user = await find_and_lock_user(db_session, request)
        invitation = await find_invitation(db_session, user) if user else None
        is_correct = await verify_invitation_code(request.invitation_code, invitation)
        if user is None or invitation is None or not is_correct:
            raise DomainError(
                ErrorCode.INVALID_CREDENTIALS,
                "partner_code, username or invitation_code is incorrect, or the code has expired",
            )
    if invitation.redeemed_at is not None:
        # A used code grants nothing: a repeated request is a sign-in with the password that it set.
        return await authenticate_password(db_session, request, request.password)

    invitation.redeemed_at = get_current_time()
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
    await delete_invitation(db_session, user)
    return user
