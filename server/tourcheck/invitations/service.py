import asyncio
import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.clock import get_current_time
from tourcheck.errors import DomainError, ErrorCode, IdConflictError
from tourcheck.hashing import hash_with_shared_salt
from tourcheck.invitations import schemas
from tourcheck.invitations.models import DeliveryStatus, Invitation
from tourcheck.realtime.publisher import publish_user_change
from tourcheck.row_writes import flush_or_raise
from tourcheck.staff.models import StaffUser

logger = logging.getLogger(__name__)

INVITATION_LIFETIME = timedelta(days=7)
SENDING_TIMEOUT = timedelta(minutes=1)

# Starts the delivery of the invitation with the given id, or raises InvitationNotSentError.
# It may block, and is therefore called in a thread.
InvitationSender = Callable[[UUID], None]


class InvitationNotSentError(Exception):
    """The message broker or the SMTP server did not accept an invitation."""


def is_invitation_pending(invitation: Invitation | None, user: StaffUser) -> bool:
    """A user who has a password does not depend on the invitation, so it ends when it expires."""
    if invitation is None or invitation.redeemed_at is not None:
        return False
    return not user.is_activated or get_current_time() < invitation.expires_at


def build_invitation_response(invitation: Invitation) -> schemas.Invitation:
    now = get_current_time()
    status = schemas.InvitationStatus(invitation.delivery_status)
    is_overdue = now >= invitation.created_at + SENDING_TIMEOUT
    if now >= invitation.expires_at:
        status = schemas.InvitationStatus.EXPIRED
    elif status is schemas.InvitationStatus.SENDING and is_overdue:
        status = schemas.InvitationStatus.NOT_SENT
    return schemas.Invitation(status=status, expires_at=invitation.expires_at)


async def create_invitation(
    db_session: AsyncSession, user: StaffUser, invitation_id: UUID, delivery_status: DeliveryStatus
) -> Invitation:
    now = get_current_time()
    invitation = Invitation(
        id=invitation_id,
        user=user,
        delivery_status=delivery_status,
        created_at=now,
        expires_at=now + INVITATION_LIFETIME,
    )
    db_session.add(invitation)
    await flush_or_raise(db_session, {"pk_invitations": IdConflictError(invitation_id)})
    return invitation


async def find_invitation(db_session: AsyncSession, user: StaffUser) -> Invitation | None:
    return await db_session.scalar(select(Invitation).where(Invitation.user_id == user.id))


async def delete_invitation(db_session: AsyncSession, user: StaffUser) -> None:
    await db_session.execute(delete(Invitation).where(Invitation.user_id == user.id))


async def delete_unused_invitation(db_session: AsyncSession, user: StaffUser) -> None:
    await db_session.execute(
        delete(Invitation).where(Invitation.user_id == user.id, Invitation.redeemed_at.is_(None))
    )


async def revoke_invitation_code(db_session: AsyncSession, user: StaffUser) -> None:
    """Replace the user's invitation with one that has no code and the status not_sent."""
    await delete_invitation(db_session, user)
    await create_invitation(db_session, user, uuid4(), DeliveryStatus.NOT_SENT)


async def verify_invitation_code(code: str, invitation: Invitation | None) -> bool:
    """Compute one hash in every case, so that the time does not reveal an invitation."""
    is_valid = invitation is not None and get_current_time() < invitation.expires_at
    code_hashes = invitation.code_hashes if invitation else []
    return await hash_with_shared_salt(code, code_hashes) in code_hashes and is_valid


async def set_delivery_status(
    db_session: AsyncSession, invitation: Invitation, delivery_status: DeliveryStatus
) -> None:
    """Keep the status sent, which a concurrent delivery attempt may have set."""
    # An UPDATE statement, unlike a flush, tolerates a row that was deleted meanwhile.
    await db_session.execute(
        update(Invitation)
        .where(Invitation.id == invitation.id, Invitation.delivery_status != DeliveryStatus.SENT)
        .values(delivery_status=delivery_status)
    )
    publish_user_change(db_session, invitation.user)


async def invite_user(
    db_session: AsyncSession,
    user: StaffUser,
    invitation_id: UUID,
    send_invitation: InvitationSender,
) -> None:
    """Replace the user's invitation, commit, and start its delivery."""
    if user.email is None:
        raise DomainError(ErrorCode.EMAIL_MISSING, f"user_id={user.id} has no email", "email")

    await delete_invitation(db_session, user)
    invitation = await create_invitation(db_session, user, invitation_id, DeliveryStatus.SENDING)
    publish_user_change(db_session, user)
    # The worker reads the invitation on its own connection.
    await db_session.commit()
    try:
        await asyncio.to_thread(send_invitation, invitation.id)
    except InvitationNotSentError as error:
        logger.error("invitation_id=%s was not sent: %s", invitation.id, error)
        await set_delivery_status(db_session, invitation, DeliveryStatus.NOT_SENT)
