from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from tourcheck.accounts.schemas import StaffCreate, StaffProfile, StaffUpdate, UserProvision
from tourcheck.auth.sessions import end_all_sessions
from tourcheck.auth.throttle import SecretKind, build_account_lookup, clear_failures
from tourcheck.errors import DomainError, ErrorCode, IdConflictError, NotFoundError
from tourcheck.hashing import hash_secret
from tourcheck.invitations.service import (
    InvitationSender,
    delete_invitation,
    find_invitation,
    invite_user,
    is_invitation_pending,
    revoke_invitation_code,
)
from tourcheck.partners.models import Partner
from tourcheck.partners.service import get_partner_by_code, lock_partner
from tourcheck.realtime.publisher import publish_session_change, publish_user_change
from tourcheck.row_writes import flush_or_raise
from tourcheck.staff.models import StaffRole, StaffUser


async def flush_staff_user(db_session: AsyncSession, user: StaffUser) -> None:
    errors_by_constraint = {
        "pk_staff_users": IdConflictError(user.id),
        "uq_staff_users_partner_id_username": DomainError(
            ErrorCode.DUPLICATE_USERNAME, f"username={user.username} already exists", "username"
        ),
    }
    await flush_or_raise(db_session, errors_by_constraint)


async def create_staff_user(
    db_session: AsyncSession, partner: Partner, user_id: UUID, profile: StaffProfile
) -> StaffUser:
    user = StaffUser(
        id=user_id,
        partner=partner,
        username=profile.username,
        display_name=profile.display_name,
        email=profile.email,
        role=profile.role,
    )
    db_session.add(user)
    await flush_staff_user(db_session, user)
    return user


async def provision_user(db_session: AsyncSession, request: UserProvision) -> StaffUser:
    partner = await get_partner_by_code(db_session, request.partner_code)
    user = await create_staff_user(db_session, partner, uuid4(), request)
    user.password_hash = await hash_secret(request.password)
    return user


async def lock_staff_user(db_session: AsyncSession, partner_id: UUID, user_id: UUID) -> StaffUser:
    """Lock the partner, then the user's row, which sign-in and activation also lock."""
    await lock_partner(db_session, partner_id)
    user = await db_session.scalar(
        select(StaffUser)
        .options(joinedload(StaffUser.partner))
        .where(StaffUser.id == user_id, StaffUser.partner_id == partner_id)
        .with_for_update(of=StaffUser, key_share=True)
        .execution_options(populate_existing=True)
    )
    if user is None:
        raise NotFoundError("user_id", user_id)
    return user


async def send_new_code(
    db_session: AsyncSession,
    user: StaffUser,
    invitation_id: UUID,
    send_invitation: InvitationSender,
) -> None:
    """Do nothing when invitation_id is the user's invitation, because the request is a retry."""
    invitation = await find_invitation(db_session, user)
    if invitation is not None and invitation.id == invitation_id:
        return
    await clear_failures(db_session, build_account_lookup(user), SecretKind.INVITATION_CODE)
    await invite_user(db_session, user, invitation_id, send_invitation)


async def invite_new_user(
    db_session: AsyncSession,
    partner: Partner,
    request: StaffCreate,
    send_invitation: InvitationSender,
) -> StaffUser:
    """Create and invite the user, or return the existing one when request.id is a retry."""
    await lock_partner(db_session, partner.id)
    user = await db_session.get(StaffUser, request.id)
    if user is None:
        user = await create_staff_user(db_session, partner, request.id, request)
        await send_new_code(db_session, user, uuid4(), send_invitation)
    elif user.partner_id != partner.id:
        raise IdConflictError(request.id)
    return user


async def delete_invited_user(db_session: AsyncSession, user: StaffUser) -> None:
    """A user who was never activated has never signed in, so no history references the row."""
    if user.is_activated:
        raise DomainError(ErrorCode.ACCOUNT_ACTIVATED, f"user_id={user.id} has been activated")
    await delete_invitation(db_session, user)
    await db_session.delete(user)
    publish_user_change(db_session, user)


async def require_active_supervisor(db_session: AsyncSession, partner_id: UUID) -> None:
    # An invited supervisor without a password cannot sign in, and therefore does not count.
    supervisor_exists_clause = exists().where(
        StaffUser.partner_id == partner_id,
        StaffUser.role == StaffRole.SUPERVISOR,
        StaffUser.active,
        StaffUser.password_hash.is_not(None),
    )
    if not await db_session.scalar(select(supervisor_exists_clause)):
        raise DomainError(
            ErrorCode.LAST_SUPERVISOR, f"partner_id={partner_id} must keep one active supervisor"
        )


async def replace_pending_invitation(
    db_session: AsyncSession, user: StaffUser, send_invitation: InvitationSender
) -> None:
    if not is_invitation_pending(await find_invitation(db_session, user), user):
        return
    if user.active:
        await send_new_code(db_session, user, uuid4(), send_invitation)
    else:
        await revoke_invitation_code(db_session, user)


async def update_staff_user(
    db_session: AsyncSession,
    user: StaffUser,
    changes: StaffUpdate,
    send_invitation: InvitationSender,
) -> None:
    was_active, previous_email, previous_username = user.active, user.email, user.username
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    await flush_staff_user(db_session, user)
    await require_active_supervisor(db_session, user.partner_id)

    # A disabled user's sessions are kept, so that their next call gets account_disabled.
    # Enabling ends them, so that a lost phone does not regain access.
    if was_active and not user.active:
        publish_session_change(db_session, user)
    if user.active and not was_active:
        await end_all_sessions(db_session, user)
    publish_user_change(db_session, user)
    # An earlier mail went to previous_email and names previous_username.
    if (user.email, user.username) != (previous_email, previous_username):
        await replace_pending_invitation(db_session, user, send_invitation)
