from collections.abc import Container
from itertools import count
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.clock import get_current_time
from tourcheck.codes import derive_code
from tourcheck.errors import DomainError, ErrorCode, IdConflictError, NotFoundError
from tourcheck.guests.deletion import delete_and_erase_guests
from tourcheck.guests.models import Guest, GuestStatus, StatusEvent
from tourcheck.guests.schemas import GuestCreate, GuestUpdate
from tourcheck.guests.totals import require_capacity
from tourcheck.realtime.publisher import publish_tour_change
from tourcheck.row_writes import flush_or_raise
from tourcheck.tours.access import build_partner_tour_filter, lock_tour, require_open_tour
from tourcheck.tours.models import Tour

BOOKING_REF_LENGTH = 6


async def get_guest(db_session: AsyncSession, tour: Tour, guest_id: UUID) -> Guest:
    guest = await db_session.get(Guest, guest_id)
    if guest is None or guest.tour_id != tour.id or guest.deleted_at is not None:
        raise NotFoundError("guest_id", guest_id)
    return guest


async def list_guests(db_session: AsyncSession, tour: Tour) -> list[Guest]:
    guests = await db_session.scalars(
        select(Guest)
        .where(Guest.tour_id == tour.id, Guest.deleted_at.is_(None))
        .order_by(Guest.full_name, Guest.booking_ref)
    )
    return list(guests)


async def list_guest_events(db_session: AsyncSession, guest: Guest) -> list[StatusEvent]:
    query = select(StatusEvent).where(StatusEvent.guest_id == guest.id)
    return list(await db_session.scalars(query.order_by(StatusEvent.version)))


async def lock_guest(
    db_session: AsyncSession, partner_id: UUID, guest_id: UUID
) -> tuple[Tour, Guest]:
    """Lock the guest's tour. The guest may be deleted."""
    # Only tour_id is read before the lock: the ORM would keep a loaded guest's stale values.
    tour_id = await db_session.scalar(
        select(Guest.tour_id)
        .join(Tour)
        .where(Guest.id == guest_id, build_partner_tour_filter(partner_id))
    )
    if tour_id is None:
        raise NotFoundError("guest_id", guest_id)
    tour = await lock_tour(db_session, partner_id, tour_id)
    return tour, await db_session.get_one(Guest, guest_id)


async def lock_existing_guest(
    db_session: AsyncSession, partner_id: UUID, guest_id: UUID
) -> tuple[Tour, Guest]:
    tour, guest = await lock_guest(db_session, partner_id, guest_id)
    if guest.deleted_at is not None:
        raise NotFoundError("guest_id", guest_id)
    return tour, guest


def derive_booking_ref(guest_id: UUID, used_booking_refs: Container[str]) -> str:
    """A repeated request derives the same reference. used_booking_refs are in upper case."""
    booking_refs = (derive_code(f"{guest_id} {index}", BOOKING_REF_LENGTH) for index in count())
    return next(ref for ref in booking_refs if ref not in used_booking_refs)


async def generate_booking_ref(db_session: AsyncSession, tour: Tour, guest_id: UUID) -> str:
    query = select(func.upper(Guest.booking_ref)).where(
        Guest.tour_id == tour.id, Guest.id != guest_id
    )
    return derive_booking_ref(guest_id, set(await db_session.scalars(query)))


async def save_guest(db_session: AsyncSession, tour: Tour, guest: Guest) -> None:
    """Write a new or changed guest, enforce uniqueness and capacity, and publish the change."""
    guest.updated_at = get_current_time()
    guest.version = tour.increment_version()
    db_session.add(guest)
    errors_by_constraint = {
        "pk_guests": IdConflictError(guest.id),
        "uq_guests_booking_ref": DomainError(
            ErrorCode.DUPLICATE_BOOKING_REF,
            f"booking_ref={guest.booking_ref} already exists on tour_id={tour.id}",
            "booking_ref",
        ),
        "uq_guests_tour_id_qr_token": DomainError(
            ErrorCode.ID_CONFLICT, f"qr_token already exists on tour_id={tour.id}", "qr_token"
        ),
    }
    await flush_or_raise(db_session, errors_by_constraint)
    await require_capacity(db_session, tour, changed_field="party_size")
    publish_tour_change(db_session, tour)


async def create_guest(db_session: AsyncSession, partner_id: UUID, request: GuestCreate) -> Guest:
    """Create the guest, or return the existing one when request.id is a retry."""
    tour = await lock_tour(db_session, partner_id, request.tour_id)
    existing_guest = await db_session.scalar(
        select(Guest).where(Guest.id == request.id, Guest.tour_id == tour.id)
    )
    if existing_guest is not None:
        # Raises NotFoundError if the guest has been deleted since.
        return await get_guest(db_session, tour, existing_guest.id)
    require_open_tour(tour)

    guest = Guest(
        **request.model_dump(exclude={"booking_ref"}),
        booking_ref=request.booking_ref or await generate_booking_ref(db_session, tour, request.id),
        status=GuestStatus.BOOKED,
        created_at=get_current_time(),
    )
    await save_guest(db_session, tour, guest)
    return guest


async def update_guest(
    db_session: AsyncSession, partner_id: UUID, guest_id: UUID, changes: GuestUpdate
) -> Guest:
    """A request that changes no value is a repeat, and succeeds on a closed tour too."""
    tour, guest = await lock_existing_guest(db_session, partner_id, guest_id)
    values = dict(changes)
    if changes.get("booking_ref", guest.booking_ref) is None:
        values["booking_ref"] = await generate_booking_ref(db_session, tour, guest_id)
    if all(getattr(guest, name) == value for name, value in values.items()):
        return guest
    require_open_tour(tour)

    for name, value in values.items():
        setattr(guest, name, value)
    await save_guest(db_session, tour, guest)
    return guest


async def delete_guest(db_session: AsyncSession, partner_id: UUID, guest_id: UUID) -> None:
    tour, guest = await lock_guest(db_session, partner_id, guest_id)
    if guest.deleted_at is not None:
        return
    require_open_tour(tour)
    if guest.status is GuestStatus.CHECKED_IN:
        raise DomainError(
            ErrorCode.GUEST_CHECKED_IN,
            f"guest_id={guest_id} has status=checked_in, expected any other status",
        )
    guest.version = tour.increment_version()
    await delete_and_erase_guests(db_session, Guest.id == guest_id)
    publish_tour_change(db_session, tour)
