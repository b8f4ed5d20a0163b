"""Generates an invitation's code and mails it."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from tourcheck.clock import get_current_time
from tourcheck.codes import generate_code
from tourcheck.database import open_transaction
from tourcheck.hashing import hash_with_shared_salt
from tourcheck.invitations.models import DeliveryStatus, Invitation
from tourcheck.invitations.schemas import normalize_invitation_code
from tourcheck.invitations.service import set_delivery_status
from tourcheck.staff.models import StaffUser

CODE_GROUP_LENGTH = 5
MAIL_SUBJECT = "Your Tour Check invitation code"
MAIL_TEMPLATE = """\
Hello {user.display_name},

{user.partner.name} has sent you a code to set your Tour Check password.
Open the app, choose "I have an invitation code" and enter:

Partner code: {user.partner.code}
Username: {user.username}
Invitation code: {code}

The code works once, until {expires_at:%d %B %Y at %H:%M} ({user.partner.time_zone}).
If you have received several codes, use the newest.
If you were not expecting this email, you can ignore it.
"""


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


# Sends the mail, or raises InvitationNotSentError.
MailSender = Callable[[Mail], None]


def generate_invitation_code() -> str:
    return f"{generate_code(CODE_GROUP_LENGTH)}-{generate_code(CODE_GROUP_LENGTH)}"


def build_invitation_mail(invitation: Invitation, code: str) -> Mail:
    user = invitation.user
    assert user.email is not None, "invite_user refuses a user without an email"
    expires_at = invitation.expires_at.astimezone(ZoneInfo(user.partner.time_zone))
    body = MAIL_TEMPLATE.format(user=user, code=code, expires_at=expires_at)
    return Mail(recipient=user.email, subject=MAIL_SUBJECT, body=body)


async def issue_code(db_session: AsyncSession, send_mail: MailSender, invitation_id: UUID) -> None:
    invitation = await db_session.scalar(
        select(Invitation)
        .options(joinedload(Invitation.user).joinedload(StaffUser.partner))
        .where(
            Invitation.id == invitation_id,
            Invitation.delivery_status != DeliveryStatus.SENT,
            Invitation.redeemed_at.is_(None),
            Invitation.expires_at > get_current_time(),
        )
        .with_for_update(of=Invitation)
    )
    if invitation is None:
        return

    code = generate_invitation_code()
    code_hash = await hash_with_shared_salt(normalize_invitation_code(code), invitation.code_hashes)
    invitation.code_hashes = [*invitation.code_hashes, code_hash]
    # The code must be valid when the mail arrives, and no lock may be held during SMTP.
    await db_session.commit()

    delivery_status = DeliveryStatus.NOT_SENT
    try:
        send_mail(build_invitation_mail(invitation, code))
        delivery_status = DeliveryStatus.SENT
    finally:
        await set_delivery_status(db_session, invitation, delivery_status)
        await db_session.commit()


def deliver_invitation(database_url: str, send_mail: MailSender, invitation_id: UUID) -> None:
    """Mail a new code, unless the invitation is already sent, redeemed, replaced or expired."""

    async def connect_and_issue_code() -> None:
        async with open_transaction(database_url) as db_session:
            await issue_code(db_session, send_mail, invitation_id)

    asyncio.run(connect_and_issue_code())
