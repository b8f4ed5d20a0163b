import asyncio
import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.clock import get_current_time
from tourcheck.errors import DomainError, ErrorCode
from tourcheck.invitations import schemas
from tourcheck.invitations.models import DeliveryStatus, Invitation
from tourcheck.realtime.publisher import publish_user_change
from tourcheck.staff.models import StaffUser

logger = logging.getLogger(__name__)

INVITATION_LIFETIME = timedelta(days=7)
SENDING_TIMEOUT = timedelta(minutes=1)

# Starts the delivery of the invitation with the given id, or raises InvitationNotSentError.
# It may block, and is therefore called in a thread.
InvitationSender = Callable[[UUID], None]


class InvitationNotSentError(Exception):
    """The message broker or the SMTP server did not accept an invitation."""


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
    db_session: AsyncSession, user: StaffUser, delivery_status: DeliveryStatus
) -> Invitation:
    now = get_current_time()
    invitation = Invitation(
        user=user,
        delivery_status=delivery_status,
        created_at=now,
        expires_at=now + INVITATION_LIFETIME,
    )
    db_session.add(invitation)
    await db_session.flush()
    return invitation


async def delete_invitation(db_session: AsyncSession, user: StaffUser) -> bool:
    """Delete the user's invitation, and return whether there was one."""
    deleted_id = await db_session.scalar(
        delete(Invitation).where(Invitation.user_id == user.id).returning(Invitation.id)
    )
    return deleted_id is not None


async def revoke_invitation_code(db_session: AsyncSession, user: StaffUser) -> None:
    """Invalidate a code that was mailed to a previous email address. The account shows not_sent."""
    if await delete_invitation(db_session, user):
        await create_invitation(db_session, user, DeliveryStatus.NOT_SENT)


async def find_valid_code_hash(db_session: AsyncSession, user: StaffUser) -> str | None:
    return await db_session.scalar(
        select(Invitation.code_hash).where(
            Invitation.user_id == user.id, Invitation.expires_at > get_current_time()
        )
    )


async def set_delivery_status(
    db_session: AsyncSession, invitation: Invitation, delivery_status: DeliveryStatus
) -> None:
    # An UPDATE statement, unlike a flush, tolerates a row that was redeemed or replaced meanwhile.
    await db_session.execute(
        update(Invitation)
        .where(Invitation.id == invitation.id)
        .values(delivery_status=delivery_status)
    )
    publish_user_change(db_session, invitation.user)


async def invite_user(
    db_session: AsyncSession, user: StaffUser, send_invitation: InvitationSender
) -> None:
    """Replace the user's invitation, commit, and start its delivery."""
    if user.email is None:
        raise DomainError(ErrorCode.EMAIL_MISSING, f"user_id={user.id} has no email", "email")

    await delete_invitation(db_session, user)
    invitation = await create_invitation(db_session, user, DeliveryStatus.SENDING)
    publish_user_change(db_session, user)
    # The worker reads the invitation on its own connection.
    await db_session.commit()
    try:
        await asyncio.to_thread(send_invitation, invitation.id)
    except InvitationNotSentError as error:
        logger.error("invitation_id=%s was not sent: %s", invitation.id, error)
        await set_delivery_status(db_session, invitation, DeliveryStatus.NOT_SENT)
