from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.auth.models import StaffSession
from tourcheck.conflicts.service import notify_overwritten_actor
from tourcheck.errors import DomainError, ErrorCode, IdConflictError, NotFoundError
from tourcheck.fields import Position
from tourcheck.guests.history import find_unseen_entry
from tourcheck.guests.models import EventMethod, Guest, GuestStatus, StatusEvent
from tourcheck.guests.schemas import MAX_REJECT_REASON_LENGTH
from tourcheck.guests.service import get_guest, list_guest_events
from tourcheck.guests.status import StatusChange, change_guest_status
from tourcheck.late_changes.service import delete_guest_late_changes
from tourcheck.manifests.models import Manifest, OverrideNote
from tourcheck.manifests.schemas import OverrideNoteCreate
from tourcheck.realtime.publisher import publish_tour_change
from tourcheck.row_writes import flush_or_raise
from tourcheck.tours.access import build_partner_tour_filter, lock_tour, require_closed_tour
from tourcheck.tours.models import Tour


@dataclass(frozen=True)
class NoteContext:
    """What the notes of one request share. The request holds the tour's lock."""

    tour: Tour
    manifest_id: UUID
    session: StaffSession
    received_at: datetime


def build_override(
    context: NoteContext, new_status: GuestStatus, reject_reason: str | None, position: Position
) -> StatusChange:
    return StatusChange(
        to_status=new_status,
        method=EventMethod.OVERRIDE,
        session=context.session,
        at=context.received_at,
        received_at=context.received_at,
        position=position,
        reject_reason=reject_reason,
    )


def add_note(
    db_session: AsyncSession,
    context: NoteContext,
    note_id: UUID,
    text: str,
    guest: Guest | None,
    event: StatusEvent | None,
) -> OverrideNote:
    note = OverrideNote(
        id=note_id,
        manifest_id=context.manifest_id,
        tour_id=context.tour.id,
        guest_id=guest.id if guest else None,
        guest_name=guest.full_name if guest else None,
        from_status=event.from_status if event else None,
        new_status=event.to_status if event else None,
        text=text,
        actor=context.session.user,
        at=context.received_at,
        version=context.tour.increment_version(),
    )
    db_session.add(note)
    return note


async def lock_manifest_tour(db_session: AsyncSession, partner_id: UUID, manifest_id: UUID) -> Tour:
    tour_id = await db_session.scalar(
        select(Manifest.tour_id)
        .join(Tour)
        .where(Manifest.id == manifest_id, build_partner_tour_filter(partner_id))
    )
    if tour_id is None:
        raise NotFoundError("manifest_id", manifest_id)
    return await lock_tour(db_session, partner_id, tour_id)


async def override_guest_status(
    db_session: AsyncSession,
    tour: Tour,
    guest: Guest,
    change: StatusChange,
    base_version: int | None,
) -> StatusEvent:
    """Unlike a pending action, an override may set any status but the current one."""
    if guest.status is change.to_status:
        raise DomainError(
            ErrorCode.STATUS_UNCHANGED,
            f"guest_id={guest.id} already has status={guest.status}",
            "new_status",
        )
    previous_events = await list_guest_events(db_session, guest)
    await delete_guest_late_changes(db_session, tour, [guest.id])
    event = change_guest_status(db_session, tour, guest, change)
    if base_version is not None:
        replaced_event = find_unseen_entry(previous_events, change.session, base_version)
        if replaced_event is not None:
            notify_overwritten_actor(db_session, replaced_event, event)
    return event


async def create_override_note(
    db_session: AsyncSession,
    session: StaffSession,
    manifest_id: UUID,
    request: OverrideNoteCreate,
    received_at: datetime,
) -> OverrideNote:
    """Append the note, or return the existing one when request.id is a retry."""
    tour = await lock_manifest_tour(db_session, session.user.partner_id, manifest_id)
    existing_note = await db_session.scalar(
        select(OverrideNote).where(OverrideNote.id == request.id, OverrideNote.tour_id == tour.id)
    )
    if existing_note is not None:
        return existing_note
    require_closed_tour(tour)

    context = NoteContext(tour, manifest_id, session, received_at)
    guest = await get_guest(db_session, tour, request.guest_id) if request.guest_id else None
    event = None
    if guest is not None and request.new_status is not None:
        reject_reason = request.text[:MAX_REJECT_REASON_LENGTH]
        change = build_override(context, request.new_status, reject_reason, position=request)
        event = await override_guest_status(db_session, tour, guest, change, request.base_version)

    note = add_note(db_session, context, request.id, request.text, guest, event)
    await flush_or_raise(db_session, {"pk_override_notes": IdConflictError(request.id)})
    publish_tour_change(db_session, tour)
    return note
