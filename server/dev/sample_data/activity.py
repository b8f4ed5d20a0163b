"""Past check-ins, closes, override notes and late changes, written by the server's services."""

import secrets
from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.auth.devices import register_device
from tourcheck.auth.models import StaffSession
from tourcheck.fields import Position
from tourcheck.guests.models import EventMethod, GuestStatus
from tourcheck.guests.rebooking import replace_pass
from tourcheck.guests.service import list_guests
from tourcheck.guests.status import StatusChange, change_guest_status
from tourcheck.manifests.closing import close_tour
from tourcheck.manifests.notes import create_override_note
from tourcheck.manifests.schemas import CloseRequest, OverrideNoteCreate
from tourcheck.sync.schemas import SyncAction, SyncPayload, SyncRequest
from tourcheck.sync.service import apply_sync_batch
from tourcheck.tours.models import Tour

CHECK_IN_DURATION = timedelta(minutes=25)
CLOSE_DELAY = timedelta(minutes=3)
LATE_SCAN_COUNT = 3
NOTE_DELAY = timedelta(minutes=20)
# The guests at all remaining indexes check in.
STATUS_BY_GUEST_INDEX = {8: GuestStatus.NO_SHOW, 11: GuestStatus.REJECTED}


async def check_in_guests(
    db_session: AsyncSession,
    tour: Tour,
    sessions: list[StaffSession],
    checked_in_fraction: float,
    end_time: datetime,
) -> None:
    random = Random(tour.id.int)
    guests = await list_guests(db_session, tour)
    selected_guests = random.sample(guests, int(len(guests) * checked_in_fraction))
    for index, guest in enumerate(selected_guests):
        to_status = STATUS_BY_GUEST_INDEX.get(index, GuestStatus.CHECKED_IN)
        is_scan = to_status is GuestStatus.CHECKED_IN and random.random() < 0.75
        event_time = end_time - CHECK_IN_DURATION * (1 - index / len(selected_guests))
        change = StatusChange(
            to_status=to_status,
            method=EventMethod.SCAN if is_scan else EventMethod.MANUAL,
            session=random.choice(sessions),
            at=event_time,
            received_at=event_time,
            position=Position(),
            reject_reason="Ticket is for another date",
        )
        change_guest_status(db_session, tour, guest, change)


async def replace_first_pass(db_session: AsyncSession, tour: Tour) -> None:
    guests = await list_guests(db_session, tour)
    await replace_pass(db_session, tour.partner_id, guests[0].id, secrets.token_urlsafe(16))


async def close_sample_tour(
    db_session: AsyncSession, tour: Tour, session: StaffSession, has_notes: bool
) -> None:
    guests = await list_guests(db_session, tour)
    booked_ids = [guest.id for guest in guests if guest.status is GuestStatus.BOOKED]
    request = CloseRequest(base_version=tour.version)
    closed_at = tour.departure_at + CLOSE_DELAY
    manifest = await close_tour(db_session, session, tour.id, request, closed_at)
    if not has_notes:
        return

    general_note = OverrideNoteCreate(id=uuid4(), text="Called every missing guest before leaving.")
    guest_note = OverrideNoteCreate(
        id=uuid4(),
        text="Train was delayed. Joined the group at the first stop.",
        guest_id=booked_ids[0],
        new_status=GuestStatus.CHECKED_IN,
    )
    await create_override_note(db_session, session, manifest.id, general_note, closed_at)
    await create_override_note(
        db_session, session, manifest.id, guest_note, tour.departure_at + NOTE_DELAY
    )


async def sync_late_scans(db_session: AsyncSession, tour: Tour, session: StaffSession) -> None:
    """Send scans from before the departure to a closed tour, as an offline device would."""
    guests = await list_guests(db_session, tour)
    no_show_guests = [guest for guest in guests if guest.status is GuestStatus.NO_SHOW]
    actions = [
        SyncAction(
            client_event_id=uuid4(),
            kind="scan",
            created_at=tour.departure_at - timedelta(minutes=LATE_SCAN_COUNT - index),
            payload=SyncPayload(
                tour_id=tour.id,
                guest_id=guest.id,
                to_status=GuestStatus.CHECKED_IN,
                base_version=0,
                qr_token=guest.qr_token,
            ),
        )
        for index, guest in enumerate(no_show_guests[:LATE_SCAN_COUNT])
    ]
    sent_at = tour.departure_at + NOTE_DELAY
    await register_device(db_session, session.user_id, session.device_id, sent_at)
    request = SyncRequest(sent_at=sent_at, actions=actions)
    await apply_sync_batch(db_session, session, request, received_at=sent_at)
