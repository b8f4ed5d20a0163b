from collections import defaultdict
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Executable, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.auth.models import StaffSession
from tourcheck.deltas.schemas import TourDelta
from tourcheck.guests import schemas as guest_schemas
from tourcheck.guests.models import Guest, StatusEvent
from tourcheck.late_changes.rules import select_offered_changes
from tourcheck.late_changes.service import build_late_change_response, load_late_changes
from tourcheck.manifests import schemas as manifest_schemas
from tourcheck.manifests.models import Manifest, OverrideNote
from tourcheck.schedule.queries import build_tour_responses
from tourcheck.staff.models import StaffUser
from tourcheck.tour_devices.service import record_tour_opening
from tourcheck.tours.access import get_tour
from tourcheck.tours.models import Tour

GUESTS_QUERY = select(Guest.__table__).order_by(Guest.version)
EVENTS_QUERY = (
    select(StatusEvent.__table__, StaffUser.display_name.label("actor_name"))
    .join(StaffUser, StaffUser.id == StatusEvent.actor_id)
    .order_by(StatusEvent.version)
)
GUESTS_ADAPTER = TypeAdapter(list[guest_schemas.Guest])
EVENTS_ADAPTER = TypeAdapter(list[guest_schemas.StatusEvent])

SinceVersions = Mapping[Tour, int]


def build_changed_rows_filter(
    model: type[Guest | StatusEvent | Manifest | OverrideNote], since_versions: SinceVersions
) -> ColumnElement[bool]:
    return or_(
        *(
            and_(model.tour_id == tour.id, model.version > since_version)
            for tour, since_version in since_versions.items()
        )
    )


async def load_rows_by_tour(
    db_session: AsyncSession, query: Executable
) -> defaultdict[UUID, list[dict[str, Any]]]:
    """A delta can have thousands of rows, and dicts load and validate faster than ORM objects."""
    connection = await db_session.connection()
    result = await connection.execute(query)
    column_names = list(result.keys())
    rows_by_tour = defaultdict(list)
    for row in result.all():
        rows_by_tour[row.tour_id].append(dict(zip(column_names, row, strict=True)))
    return rows_by_tour


async def add_guests_and_events(
    db_session: AsyncSession, deltas: dict[UUID, TourDelta], since_versions: SinceVersions
) -> None:
    # Events are read before guests, so that no event is newer than its guest's row.
    events_by_tour = await load_rows_by_tour(
        db_session, EVENTS_QUERY.where(build_changed_rows_filter(StatusEvent, since_versions))
    )
    guests_by_tour = await load_rows_by_tour(
        db_session, GUESTS_QUERY.where(build_changed_rows_filter(Guest, since_versions))
    )
    for tour_id, guests in guests_by_tour.items():
        deleted_ids = {guest["id"] for guest in guests if guest["deleted_at"] is not None}
        delta = deltas[tour_id]
        delta.deleted_guest_ids = sorted(deleted_ids)
        delta.guests = GUESTS_ADAPTER.validate_python(
            [guest for guest in guests if guest["deleted_at"] is None]
        )
        delta.events = EVENTS_ADAPTER.validate_python(
            [event for event in events_by_tour[tour_id] if event["guest_id"] not in deleted_ids]
        )


async def add_manifests_and_notes(
    db_session: AsyncSession, deltas: dict[UUID, TourDelta], since_versions: SinceVersions
) -> None:
    manifests = await db_session.scalars(
        select(Manifest).where(build_changed_rows_filter(Manifest, since_versions))
    )
    notes = await db_session.scalars(
        select(OverrideNote)
        .where(build_changed_rows_filter(OverrideNote, since_versions))
        .order_by(OverrideNote.version)
    )
    for manifest in manifests:
        deltas[manifest.tour_id].manifest = manifest_schemas.Manifest.model_validate(manifest)
    for note in notes:
        deltas[note.tour_id].notes.append(manifest_schemas.OverrideNote.model_validate(note))


async def load_tour_deltas(
    db_session: AsyncSession, since_versions: SinceVersions
) -> dict[UUID, TourDelta]:
    """Return the deltas by tour id, in a number of statements independent of the tour count.

    Each tour was read before its rows, because its version is the device's next cursor: a
    concurrent write is then sent twice at worst, and never skipped.
    """
    deltas = {
        tour.id: TourDelta(
            tour=tour,
            guests=[],
            deleted_guest_ids=[],
            events=[],
            manifest=None,
            notes=[],
            late_changes=[],
        )
        for tour in await build_tour_responses(db_session, list(since_versions))
    }
    if any(tour.version > version for tour, version in since_versions.items()):
        await add_guests_and_events(db_session, deltas, since_versions)
    if any(tour.bookings_version > version for tour, version in since_versions.items()):
        await add_manifests_and_notes(db_session, deltas, since_versions)
    for change in select_offered_changes(await load_late_changes(db_session, since_versions)):
        deltas[change.tour_id].late_changes.append(build_late_change_response(change))
    return deltas


async def get_tour_delta(
    db_session: AsyncSession,
    session: StaffSession,
    tour_id: UUID,
    since_version: int,
    is_opened: bool,
) -> TourDelta:
    tour = await get_tour(db_session, session.user.partner_id, tour_id)
    if is_opened:
        await record_tour_opening(db_session, session, tour)
    deltas = await load_tour_deltas(db_session, {tour: since_version})
    return deltas[tour.id]
