"""Records and discards a closed tour's late changes, as override notes."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.auth.models import StaffSession
from tourcheck.fields import Position
from tourcheck.guests.models import GuestStatus
from tourcheck.guests.status import change_guest_status
from tourcheck.late_changes.models import LateChange
from tourcheck.late_changes.note_texts import format_discard_note, format_record_note
from tourcheck.late_changes.rules import get_offered_status
from tourcheck.late_changes.schemas import ResolveRequest
from tourcheck.late_changes.service import delete_guest_late_changes, load_offered_changes
from tourcheck.manifests.models import Manifest
from tourcheck.manifests.notes import NoteContext, add_note, build_override
from tourcheck.manifests.schemas import MAX_NOTE_LENGTH
from tourcheck.realtime.publisher import publish_tour_change
from tourcheck.tours.access import lock_tour
from tourcheck.tours.models import Tour


async def load_note_context(
    db_session: AsyncSession, session: StaffSession, tour: Tour, received_at: datetime
) -> NoteContext:
    manifest_ids = await db_session.scalars(select(Manifest.id).where(Manifest.tour_id == tour.id))
    return NoteContext(tour, manifest_ids.one(), session, received_at)


def record_late_changes(
    db_session: AsyncSession, context: NoteContext, changes: list[LateChange]
) -> None:
    time_zone = context.session.user.partner.time_zone
    for change in changes:
        new_status = get_offered_status(change.to_status)
        override = build_override(context, new_status, change.reject_reason, Position())
        event = change_guest_status(db_session, context.tour, change.guest, override)
        if new_status is GuestStatus.CHECKED_IN:
            # event.at is the time of the recording, which can be days after the check-in.
            change.guest.checked_in_at = change.at
        text = format_record_note(change, context.tour.tour_date, time_zone)
        add_note(db_session, context, uuid4(), text, change.guest, event)


def add_discard_note(
    db_session: AsyncSession, context: NoteContext, changes: list[LateChange]
) -> None:
    time_zone = context.session.user.partner.time_zone
    text = format_discard_note(changes, context.tour.tour_date, time_zone, MAX_NOTE_LENGTH)
    guest = changes[0].guest if len(changes) == 1 else None
    add_note(db_session, context, uuid4(), text, guest, event=None)


async def resolve_late_changes(
    db_session: AsyncSession,
    session: StaffSession,
    tour_id: UUID,
    request: ResolveRequest,
    received_at: datetime,
) -> Tour:
    """An id that is not offered is skipped: it is resolved, or a newer late change replaced it."""
    tour = await lock_tour(db_session, session.user.partner_id, tour_id)
    offered_changes = await load_offered_changes(db_session, tour)
    record_ids, discard_ids = set(request.record_ids), set(request.discard_ids)
    recorded_changes = [change for change in offered_changes if change.id in record_ids]
    discarded_changes = [change for change in offered_changes if change.id in discard_ids]
    guest_ids = [change.guest_id for change in recorded_changes + discarded_changes]
    if not guest_ids:
        return tour

    context = await load_note_context(db_session, session, tour, received_at)
    record_late_changes(db_session, context, recorded_changes)
    if discarded_changes:
        add_discard_note(db_session, context, discarded_changes)
    await delete_guest_late_changes(db_session, tour, guest_ids)
    publish_tour_change(db_session, tour)
    return tour
