"""Reads staff users together with the state of their invitation."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.accounts.schemas import StaffAccount
from tourcheck.invitations.models import Invitation
from tourcheck.invitations.service import build_invitation_response
from tourcheck.staff import schemas
from tourcheck.staff.models import StaffUser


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
    return [
        StaffAccount(
            **schemas.StaffUser.model_validate(user).model_dump(),
            invitation=build_invitation_response(invitation) if invitation else None,
        )
        for user, invitation in rows
    ]


async def list_staff_accounts(db_session: AsyncSession, partner_id: UUID) -> list[StaffAccount]:
    return await load_staff_accounts(db_session, StaffUser.partner_id == partner_id)


async def get_staff_account(db_session: AsyncSession, user: StaffUser) -> StaffAccount:
    [account] = await load_staff_accounts(db_session, StaffUser.id == user.id)
    return account
