from uuid import UUID

from fastapi import APIRouter

from tourcheck.accounts import queries, service
from tourcheck.accounts.schemas import StaffAccount, StaffCreate, StaffUpdate
from tourcheck.api.dependencies import DbSession, Resources
from tourcheck.api.errors import declare_errors
from tourcheck.auth.dependencies import Supervisor
from tourcheck.invitations.service import invite_user

router = APIRouter(prefix="/staff", tags=["staff"], responses=declare_errors(401, 403))


@router.get("")
async def list_staff_accounts(db_session: DbSession, supervisor: Supervisor) -> list[StaffAccount]:
    return await queries.list_staff_accounts(db_session, supervisor.partner_id)


@router.post("", status_code=201, responses=declare_errors(409))
async def create_staff_account(
    db_session: DbSession, supervisor: Supervisor, resources: Resources, body: StaffCreate
) -> StaffAccount:
    user = await service.create_staff_user(db_session, supervisor.partner, body)
    await invite_user(db_session, user, resources.send_invitation)
    return await queries.get_staff_account(db_session, user)


@router.patch("/{user_id}", responses=declare_errors(404, 409))
async def update_staff_account(
    db_session: DbSession, supervisor: Supervisor, user_id: UUID, body: StaffUpdate
) -> StaffAccount:
    user = await service.update_staff_user(db_session, supervisor.partner_id, user_id, body)
    return await queries.get_staff_account(db_session, user)


@router.post("/{user_id}/invitation", responses=declare_errors(404, 409))
async def send_new_invitation(
    db_session: DbSession, supervisor: Supervisor, resources: Resources, user_id: UUID
) -> StaffAccount:
    user = await service.lock_staff_user(db_session, supervisor.partner_id, user_id)
    await invite_user(db_session, user, resources.send_invitation)
    return await queries.get_staff_account(db_session, user)
