"""Removes every credential that a device can hold, other than the password."""

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.auth.models import Passkey, StaffSession
from tourcheck.auth.sessions import end_matching_sessions
from tourcheck.invitations.service import delete_unused_invitation
from tourcheck.realtime.publisher import publish_user_change
from tourcheck.staff.models import StaffUser


async def delete_all_passkeys(db_session: AsyncSession, user: StaffUser) -> None:
    """Call before ending sessions: it waits for a passkey sign-in to commit its new session."""
    await db_session.execute(delete(Passkey).where(Passkey.user_id == user.id))


async def revoke_devices(
    db_session: AsyncSession, user: StaffUser, current_session: StaffSession
) -> None:
    """End all sessions of user but current_session. The caller holds the lock of user's row."""
    # Passkeys sync between devices, so none can be attributed to one device.
    await delete_all_passkeys(db_session, user)
    # A device's mail app may hold an unused code.
    await delete_unused_invitation(db_session, user)
    await end_matching_sessions(db_session, user, StaffSession.id != current_session.id)
    publish_user_change(db_session, user)
