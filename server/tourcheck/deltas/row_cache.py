"""Shares the rows of a large delta between the devices that fetch it within seconds."""

import asyncio
from typing import NamedTuple, Protocol, TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.deltas.rows import ChangedRows, load_changed_rows
from tourcheck.tours.models import Tour

TIME_TO_LIVE_SECONDS = 10
MAX_ENTRY_COUNT = 16
# Loading fewer rows costs less than the rest of the request.
MIN_ROW_COUNT = 100


class VersionedRow(Protocol):
    @property
    def id(self) -> UUID: ...

    @property
    def version(self) -> int: ...


RowT = TypeVar("RowT", bound=VersionedRow)


def merge_rows_by_id(cached: list[RowT], newer: list[RowT], since_version: int) -> list[RowT]:
    newer_ids = {row.id for row in newer}
    return [
        row for row in cached if row.version > since_version and row.id not in newer_ids
    ] + newer


def merge_changed_rows(cached: ChangedRows, newer: ChangedRows, since_version: int) -> ChangedRows:
    return ChangedRows(
        guests=merge_rows_by_id(cached.guests, newer.guests, since_version),
        deleted_guests=merge_rows_by_id(cached.deleted_guests, newer.deleted_guests, since_version),
        events=merge_rows_by_id(cached.events, newer.events, since_version),
        manifests=merge_rows_by_id(cached.manifests, newer.manifests, since_version),
        notes=merge_rows_by_id(cached.notes, newer.notes, since_version),
    )


def count_rows(rows: ChangedRows) -> int:
    snapshot_row_count = sum(len(manifest.guests) for manifest in rows.manifests)
    return len(rows.guests) + len(rows.events) + snapshot_row_count


class CacheEntry(NamedTuple):
    """The rows above from_version, loaded when the tour had to_version."""

    from_version: int
    to_version: int
    rows: ChangedRows

    def is_usable(self, tour: Tour, since_version: int) -> bool:
        """A deletion or an erasure raises bookings_version, so its data is never served."""
        has_only_newer_status_events = tour.bookings_version <= self.to_version <= tour.version
        return has_only_newer_status_events and self.from_version <= since_version < self.to_version


class RowCache:
    """At most one entry per tour. The caller has checked that the user may read the tour."""

    def __init__(self) -> None:
        self._entries_by_tour: dict[UUID, CacheEntry] = {}

    def _store_entry(self, tour_id: UUID, entry: CacheEntry) -> None:
        """A replacement keeps the expiry time of the entry that it replaces."""
        if tour_id not in self._entries_by_tour:
            if len(self._entries_by_tour) >= MAX_ENTRY_COUNT:
                return
            loop = asyncio.get_running_loop()
            loop.call_later(TIME_TO_LIVE_SECONDS, self._entries_by_tour.pop, tour_id)
        self._entries_by_tour[tour_id] = entry

    async def load_rows(
        self, db_session: AsyncSession, tour: Tour, since_version: int
    ) -> ChangedRows:
        """Return the rows above since_version, reading only those that no entry holds."""
        entry = self._entries_by_tour.get(tour.id)
        if entry is not None and entry.is_usable(tour, since_version):
            newer_rows = (await load_changed_rows(db_session, {tour: entry.to_version}))[tour.id]
            return merge_changed_rows(entry.rows, newer_rows, since_version)

        rows = (await load_changed_rows(db_session, {tour: since_version}))[tour.id]
        if count_rows(rows) >= MIN_ROW_COUNT:
            self._store_entry(tour.id, CacheEntry(since_version, tour.version, rows))
        return rows
