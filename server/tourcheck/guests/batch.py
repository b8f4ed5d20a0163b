"""Creates several guests, in a number of statements independent of their count."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.clock import get_current_time
from tourcheck.errors import DomainError, ErrorCode
from tourcheck.guests.models import Guest, GuestStatus
from tourcheck.guests.schemas import GuestBatchCreate, NewGuest
from tourcheck.guests.service import derive_booking_ref
from tourcheck.realtime.publisher import publish_tour_change
from tourcheck.row_writes import flush_or_raise
from tourcheck.tours.access import lock_tour, require_open_tour
from tourcheck.tours.models import Tour


def build_row_error(code: ErrorCode, row_index: int, field_name: str, cause: str) -> DomainError:
    return DomainError(code, f"body.guests.{row_index}.{field_name}: {cause}", field_name)


def validate_rows(
    tour: Tour, tour_guests: Collection[Guest], rows_by_index: dict[int, NewGuest]
) -> None:
    """Apply the rules of save_guest before the insert, whose errors do not identify a row."""
    booking_refs = {guest.booking_ref.lower() for guest in tour_guests}
    qr_tokens = {guest.qr_token for guest in tour_guests}
    people_count = sum(guest.party_size for guest in tour_guests)
    row_ids = set()

    for index, row in rows_by_index.items():
        people_count += row.party_size
        if row.id in row_ids:
            raise build_row_error(ErrorCode.ID_CONFLICT, index, "id", f"{row.id} is repeated")
        if row.qr_token in qr_tokens:
            raise build_row_error(ErrorCode.ID_CONFLICT, index, "qr_token", "already exists")
        if row.booking_ref and row.booking_ref.lower() in booking_refs:
            cause = f"{row.booking_ref} already exists"
            raise build_row_error(ErrorCode.DUPLICATE_BOOKING_REF, index, "booking_ref", cause)
        if people_count > tour.capacity:
            cause = f"total {people_count} exceeds tour capacity {tour.capacity}"
            raise build_row_error(ErrorCode.CAPACITY_EXCEEDED, index, "party_size", cause)
        row_ids.add(row.id)
        qr_tokens.add(row.qr_token)
        if row.booking_ref:
            booking_refs.add(row.booking_ref.lower())


def build_guests(
    tour: Tour, tour_guests: Collection[Guest], rows: Collection[NewGuest]
) -> list[Guest]:
    used_booking_refs = {guest.booking_ref.upper() for guest in tour_guests}
    used_booking_refs |= {row.booking_ref.upper() for row in rows if row.booking_ref}
    now = get_current_time()
    guests = []
    for row in rows:
        guest = Guest(
            **row.model_dump(exclude={"booking_ref"}),
            tour_id=tour.id,
            booking_ref=row.booking_ref or derive_booking_ref(row.id, used_booking_refs),
            status=GuestStatus.BOOKED,
            created_at=now,
            updated_at=now,
            version=tour.increment_version(),
        )
        used_booking_refs.add(guest.booking_ref.upper())
        guests.append(guest)
    return guests


async def insert_guests(db_session: AsyncSession, guests: list[Guest]) -> None:
    db_session.add_all(guests)
    errors_by_constraint = {
        "pk_guests": DomainError(ErrorCode.ID_CONFLICT, "an id belongs to another row", "id"),
        # PostgreSQL and Python lowercase a few letters differently.
        "uq_guests_booking_ref": DomainError(
            ErrorCode.DUPLICATE_BOOKING_REF, "a booking_ref already exists", "booking_ref"
        ),
    }
    await flush_or_raise(db_session, errors_by_constraint)


async def create_guests(
    db_session: AsyncSession, partner_id: UUID, request: GuestBatchCreate
) -> list[Guest]:
    """Create all of the guests or none, and return those not deleted since, in request order.

    A row whose id is already on the tour is a retry, and changes nothing.
    """
    tour = await lock_tour(db_session, partner_id, request.tour_id)
    stored_guests = await db_session.scalars(select(Guest).where(Guest.tour_id == tour.id))
    guests_by_id = {guest.id: guest for guest in stored_guests}
    tour_guests = [guest for guest in guests_by_id.values() if guest.deleted_at is None]
    new_rows_by_index = {
        index: row for index, row in enumerate(request.guests) if row.id not in guests_by_id
    }
    if new_rows_by_index:
        require_open_tour(tour)
        validate_rows(tour, tour_guests, new_rows_by_index)
        new_guests = build_guests(tour, tour_guests, new_rows_by_index.values())
        await insert_guests(db_session, new_guests)
        guests_by_id |= {guest.id: guest for guest in new_guests}
        publish_tour_change(db_session, tour)

    guests = [guests_by_id[row.id] for row in request.guests]
    return [guest for guest in guests if guest.deleted_at is None]
