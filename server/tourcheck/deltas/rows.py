"""Loads the rows above a version, in a number of statements independent of the tour count."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Executable, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.guests import schemas as guest_schemas
from tourcheck.guests.models import Guest, StatusEvent
from tourcheck.manifests import schemas as manifest_schemas
from tourcheck.manifests.models import Manifest, OverrideNote
from tourcheck.staff.models import StaffUser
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


class DeletedGuest(NamedTuple):
    id: UUID
    version: int


@dataclass
class ChangedRows:
    """One tour's rows, in version order. A tour has at most one manifest."""

    guests: list[guest_schemas.Guest] = field(default_factory=list)
    deleted_guests: list[DeletedGuest] = field(default_factory=list)
    events: list[guest_schemas.StatusEvent] = field(default_factory=list)
    manifests: list[manifest_schemas.Manifest] = field(default_factory=list)
    notes: list[manifest_schemas.OverrideNote] = field(default_factory=list)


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
    db_session: AsyncSession, rows_by_tour: dict[UUID, ChangedRows], since_versions: SinceVersions
) -> None:
    # Events are read before guests, so that no event is newer than its guest's row.
    events_by_tour = await load_rows_by_tour(
        db_session, EVENTS_QUERY.where(build_changed_rows_filter(StatusEvent, since_versions))
    )
    guests_by_tour = await load_rows_by_tour(
        db_session, GUESTS_QUERY.where(build_changed_rows_filter(Guest, since_versions))
    )
    for tour_id, guests in guests_by_tour.items():
        rows = rows_by_tour[tour_id]
        rows.deleted_guests = [
            DeletedGuest(guest["id"], guest["version"])
            for guest in guests
            if guest["deleted_at"] is not None
        ]
        deleted_ids = {guest.id for guest in rows.deleted_guests}
        rows.guests = GUESTS_ADAPTER.validate_python(
            [guest for guest in guests if guest["deleted_at"] is None]
        )
        rows.events = EVENTS_ADAPTER.validate_python(
            [event for event in events_by_tour[tour_id] if event["guest_id"] not in deleted_ids]
        )


async def add_manifests_and_notes(
    db_session: AsyncSession, rows_by_tour: dict[UUID, ChangedRows], since_versions: SinceVersions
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
        rows = rows_by_tour[manifest.tour_id]
        rows.manifests.append(manifest_schemas.Manifest.model_validate(manifest))
    for note in notes:
        rows_by_tour[note.tour_id].notes.append(manifest_schemas.OverrideNote.model_validate(note))


async def load_changed_rows(
    db_session: AsyncSession, since_versions: SinceVersions
) -> dict[UUID, ChangedRows]:
    """Return the rows by tour id.

    Each tour was read before its rows, because its version is the device's next cursor: a
    concurrent write is then sent twice at worst, and never skipped.
    """
    rows_by_tour = {tour.id: ChangedRows() for tour in since_versions}
    if any(tour.version > version for tour, version in since_versions.items()):
        await add_guests_and_events(db_session, rows_by_tour, since_versions)
    if any(tour.bookings_version > version for tour, version in since_versions.items()):
        await add_manifests_and_notes(db_session, rows_by_tour, since_versions)
    return rows_by_tour
