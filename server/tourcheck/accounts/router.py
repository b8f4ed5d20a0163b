from uuid import UUID

from fastapi import APIRouter

from tourcheck.accounts import queries, service
from tourcheck.accounts.schemas import InvitationCreate, StaffAccount, StaffCreate, StaffUpdate
from tourcheck.api.dependencies import DbSession, Resources
from tourcheck.api.errors import declare_errors
from tourcheck.auth.dependencies import CurrentSession, Supervisor
from tourcheck.auth.revocation import revoke_devices

router = APIRouter(prefix="/staff", tags=["staff"], responses=declare_errors(401, 403))


@router.get("")
async def list_staff_accounts(db_session: DbSession, supervisor: Supervisor) -> list[StaffAccount]:
    return await queries.list_staff_accounts(db_session, supervisor.partner_id)


@router.post("", status_code=201, responses=declare_errors(409))
async def create_staff_account(
    db_session: DbSession, supervisor: Supervisor, resources: Resources, body: StaffCreate
) -> StaffAccount:
    user = await service.invite_new_user(
        db_session, supervisor.partner, body, resources.send_invitation
    )
    return await queries.get_staff_account(db_session, user)


@router.patch("/{user_id}", responses=declare_errors(404, 409))
async def update_staff_account(
    db_session: DbSession,
    supervisor: Supervisor,
    resources: Resources,
    user_id: UUID,
    body: StaffUpdate,
) -> StaffAccount:
    user = await service.lock_staff_user(db_session, supervisor.partner_id, user_id)
    await service.update_staff_user(db_session, user, body, resources.send_invitation)
    return await queries.get_staff_account(db_session, user)


@router.delete("/{user_id}", status_code=204, responses=declare_errors(404, 409))
async def delete_invited_account(
    db_session: DbSession, supervisor: Supervisor, user_id: UUID
) -> None:
    user = await service.lock_staff_user(db_session, supervisor.partner_id, user_id)
    await service.delete_invited_user(db_session, user)


@router.post("/{user_id}/invitation", responses=declare_errors(404, 409))
async def send_new_invitation(
    db_session: DbSession,
    supervisor: Supervisor,
    resources: Resources,
    user_id: UUID,
    body: InvitationCreate,
) -> StaffAccount:
    user = await service.lock_staff_user(db_session, supervisor.partner_id, user_id)
    await service.send_new_code(db_session, user, body.id, resources.send_invitation)
    return await queries.get_staff_account(db_session, user)


@router.post("/{user_id}/revoke-devices", status_code=204, responses=declare_errors(404))
async def revoke_staff_devices(
    db_session: DbSession, supervisor: Supervisor, session: CurrentSession, user_id: UUID
) -> None:
    """End the user's sessions but the caller's, and delete their passkeys and unused code."""
    user = await service.lock_staff_user(db_session, supervisor.partner_id, user_id)
    await revoke_devices(db_session, user, session)
