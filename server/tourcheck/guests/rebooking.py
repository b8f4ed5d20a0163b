"""The two changes that give a booking a new pass: a replacement and a move."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.clock import get_current_time
from tourcheck.errors import DomainError, ErrorCode, IdConflictError, NotFoundError
from tourcheck.guests.models import Guest, GuestStatus
from tourcheck.guests.schemas import GuestMove
from tourcheck.guests.service import delete_guest, get_guest, lock_existing_guest, save_guest
from tourcheck.tours.access import lock_tours, require_open_tour


async def replace_pass(
    db_session: AsyncSession, partner_id: UUID, guest_id: UUID, qr_token: str
) -> Guest:
    """A request with the current or the previous token is a retry, and changes nothing."""
    tour, guest = await lock_existing_guest(db_session, partner_id, guest_id)
    if qr_token in (guest.qr_token, guest.previous_qr_token):
        return guest
    require_open_tour(tour)

    guest.previous_qr_token = guest.qr_token
    guest.qr_token = qr_token
    await save_guest(db_session, tour, guest)
    return guest


async def find_moved_guest(db_session: AsyncSession, request: GuestMove) -> Guest | None:
    return await db_session.scalar(
        select(Guest).where(
            Guest.id == request.id,
            Guest.tour_id == request.tour_id,
            Guest.previous_qr_token.is_not(None),
            Guest.deleted_at.is_(None),
        )
    )


async def move_guest(
    db_session: AsyncSession, partner_id: UUID, guest_id: UUID, request: GuestMove
) -> Guest:
    """Replace the guest with a booked one on request.tour_id, or return that one for a retry."""
    source_tour_id = await db_session.scalar(select(Guest.tour_id).where(Guest.id == guest_id))
    tour_ids = [tour_id for tour_id in (source_tour_id, request.tour_id) if tour_id]
    tours_by_id = await lock_tours(db_session, partner_id, tour_ids)
    if request.tour_id not in tours_by_id:
        raise NotFoundError("tour_id", request.tour_id)
    if moved_guest := await find_moved_guest(db_session, request):
        return moved_guest
    if source_tour_id not in tours_by_id:
        raise NotFoundError("guest_id", guest_id)
    if source_tour_id == request.tour_id:
        message = f"guest_id={guest_id} is already on tour_id={request.tour_id}"
        raise DomainError(ErrorCode.INVALID_INPUT, message, "tour_id")
    if request.id == guest_id:
        raise IdConflictError(request.id)

    guest = await get_guest(db_session, tours_by_id[source_tour_id], guest_id)
    target_tour = tours_by_id[request.tour_id]
    require_open_tour(target_tour)
    moved_guest = Guest(
        **request.model_dump(),
        booking_ref=guest.booking_ref,
        full_name=guest.full_name,
        phone=guest.phone,
        party_size=guest.party_size,
        remark=guest.remark,
        previous_qr_token=guest.qr_token,
        status=GuestStatus.BOOKED,
        created_at=get_current_time(),
    )
    await delete_guest(db_session, partner_id, guest_id)
    await save_guest(db_session, target_tour, moved_guest)
    return moved_guest
