from uuid import UUID

from fastapi import APIRouter

from tourcheck.api.dependencies import DbSession
from tourcheck.api.errors import declare_errors
from tourcheck.auth.dependencies import Supervisor
from tourcheck.guests import service
from tourcheck.guests.schemas import Guest, GuestCreate, GuestUpdate

router = APIRouter(prefix="/guests", tags=["guests"], responses=declare_errors(401, 403, 404, 409))


@router.post("", status_code=201)
async def create_guest(db_session: DbSession, supervisor: Supervisor, body: GuestCreate) -> Guest:
    guest = await service.create_guest(db_session, supervisor.partner_id, body)
    return Guest.model_validate(guest)


@router.patch("/{guest_id}")
async def update_guest(
    db_session: DbSession, supervisor: Supervisor, guest_id: UUID, body: GuestUpdate
) -> Guest:
    guest = await service.update_guest(db_session, supervisor.partner_id, guest_id, body)
    return Guest.model_validate(guest)


@router.delete("/{guest_id}", status_code=204)
async def delete_guest(db_session: DbSession, supervisor: Supervisor, guest_id: UUID) -> None:
    await service.delete_guest(db_session, supervisor.partner_id, guest_id)
