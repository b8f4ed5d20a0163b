from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.accounts.schemas import StaffProfile, StaffUpdate, UserProvision
from tourcheck.auth.sessions import end_all_sessions
from tourcheck.database import flush_or_raise
from tourcheck.errors import DomainError, ErrorCode, NotFoundError
from tourcheck.hashing import hash_secret
from tourcheck.invitations.service import revoke_invitation_code
from tourcheck.partners.models import Partner
from tourcheck.partners.service import get_partner_by_code
from tourcheck.realtime.publisher import publish_session_change, publish_user_change
from tourcheck.staff.models import StaffRole, StaffUser


async def create_staff_user(
    db_session: AsyncSession, partner: Partner, profile: StaffProfile
) -> StaffUser:
    user = StaffUser(
        partner=partner,
        username=profile.username,
        display_name=profile.display_name,
        email=profile.email,
        role=profile.role,
    )
    db_session.add(user)
    duplicate_error = DomainError(
        ErrorCode.DUPLICATE_USERNAME, f"username={profile.username} already exists", "username"
    )
    await flush_or_raise(db_session, {"uq_staff_users_partner_id_username": duplicate_error})
    return user


async def provision_user(db_session: AsyncSession, request: UserProvision) -> StaffUser:
    partner = await get_partner_by_code(db_session, request.partner_code)
    user = await create_staff_user(db_session, partner, request)
    user.password_hash = await hash_secret(request.password)
    return user


async def lock_staff_user(db_session: AsyncSession, partner_id: UUID, user_id: UUID) -> StaffUser:
    """Load the user under the partner row's lock, which serializes all changes to its staff."""
    await db_session.execute(
        select(Partner.id).where(Partner.id == partner_id).with_for_update(key_share=True)
    )
    user = await db_session.get(StaffUser, user_id, populate_existing=True)
    if user is None or user.partner_id != partner_id:
        raise NotFoundError("user_id", user_id)
    return user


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


async def update_staff_user(
    db_session: AsyncSession, partner_id: UUID, user_id: UUID, changes: StaffUpdate
) -> StaffUser:
    user = await lock_staff_user(db_session, partner_id, user_id)
    was_active, previous_email = user.active, user.email
    user.role = changes.get("role", user.role)
    user.active = changes.get("active", user.active)
    user.email = changes.get("email", user.email)
    await require_active_supervisor(db_session, partner_id)

    if user.email != previous_email:
        await revoke_invitation_code(db_session, user)
    # A disabled user's sessions are kept, so that their next call gets account_disabled.
    # Enabling ends them, so that a lost phone does not regain access.
    if was_active and not user.active:
        publish_session_change(db_session, user)
    if user.active and not was_active:
        await end_all_sessions(db_session, user)
    publish_user_change(db_session, user)
    return user
