from uuid import UUID

from fastapi import APIRouter

from tourcheck.api.dependencies import DbSession
from tourcheck.api.errors import declare_errors
from tourcheck.auth.dependencies import Supervisor
from tourcheck.guests import batch, rebooking, service
from tourcheck.guests.schemas import (
    Guest,
    GuestBatchCreate,
    GuestCreate,
    GuestMove,
    GuestUpdate,
    PassReplace,
)

router = APIRouter(prefix="/guests", tags=["guests"], responses=declare_errors(401, 403, 404, 409))


@router.post("", status_code=201)
async def create_guest(db_session: DbSession, supervisor: Supervisor, body: GuestCreate) -> Guest:
    guest = await service.create_guest(db_session, supervisor.partner_id, body)
    return Guest.model_validate(guest)


@router.post("/batch", status_code=201)
async def create_guests(
    db_session: DbSession, supervisor: Supervisor, body: GuestBatchCreate
) -> list[Guest]:
    guests = await batch.create_guests(db_session, supervisor.partner_id, body)
    return [Guest.model_validate(guest) for guest in guests]


@router.post("/{guest_id}/move", status_code=201)
async def move_guest(
    db_session: DbSession, supervisor: Supervisor, guest_id: UUID, body: GuestMove
) -> Guest:
    guest = await rebooking.move_guest(db_session, supervisor.partner_id, guest_id, body)
    return Guest.model_validate(guest)


@router.post("/{guest_id}/pass")
async def replace_pass(
    db_session: DbSession, supervisor: Supervisor, guest_id: UUID, body: PassReplace
) -> Guest:
    guest = await rebooking.replace_pass(db_session, supervisor.partner_id, guest_id, body.qr_token)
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
