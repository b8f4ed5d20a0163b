"""Reads staff users together with the state of their invitation."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.accounts.schemas import StaffAccount
from tourcheck.invitations.models import Invitation
from tourcheck.invitations.service import build_invitation_response, is_invitation_pending
from tourcheck.staff import schemas
from tourcheck.staff.models import StaffUser


def build_staff_account(user: StaffUser, invitation: Invitation | None) -> StaffAccount:
    is_pending = is_invitation_pending(invitation, user)
    return StaffAccount(
        **schemas.StaffUser.model_validate(user).model_dump(),
        is_activated=user.is_activated,
        invitation=build_invitation_response(invitation) if invitation and is_pending else None,
    )


async def load_staff_accounts(
    db_session: AsyncSession, condition: ColumnElement[bool]
) -> list[StaffAccount]:
    rows = await db_session.execute(
        select(StaffUser, Invitation)
        .outerjoin(Invitation)
        .where(condition)
        .order_by(StaffUser.display_name, StaffUser.username)
        # The worker may have updated an invitation that this db_session created.
        .execution_options(populate_existing=True)
    )
    return [build_staff_account(user, invitation) for user, invitation in rows]


async def list_staff_accounts(db_session: AsyncSession, partner_id: UUID) -> list[StaffAccount]:
    return await load_staff_accounts(db_session, StaffUser.partner_id == partner_id)


async def get_staff_account(db_session: AsyncSession, user: StaffUser) -> StaffAccount:
    [account] = await load_staff_accounts(db_session, StaffUser.id == user.id)
    return account
