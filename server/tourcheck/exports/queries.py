"""Reads the rows of a workbook. A label is the key of a column in sheets.py."""

from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Text, cast, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.guests.models import Guest, StatusEvent
from tourcheck.guests.totals import TOTALS_QUERY
from tourcheck.manifests.models import Manifest, OverrideNote
from tourcheck.staff.models import StaffUser
from tourcheck.tours.models import Tour, TourStatus
from tourcheck.tours.schemas import Totals

Query = Select[*tuple[Any, ...]]

TOUR_ORDER = (Tour.departure_at, Tour.name, Tour.id)


def convert_to_time_zone(
    instant: SQLColumnExpression[datetime | None], time_zone: str
) -> ColumnElement[datetime]:
    return func.date_trunc("second", func.timezone(time_zone, instant))


def select_tour_columns(tour_filter: ColumnElement[bool], time_zone: str) -> Query:
    departure_at = convert_to_time_zone(Tour.departure_at, time_zone).label("departure_at")
    columns = (Tour.tour_date, departure_at, Tour.name.label("tour_name"))
    return select(*columns).select_from(Tour).where(tour_filter).order_by(*TOUR_ORDER)


def select_tours(tour_filter: ColumnElement[bool], time_zone: str) -> Query:
    totals = TOTALS_QUERY.where(Guest.tour_id == Tour.id).lateral()
    return (
        select_tour_columns(tour_filter, time_zone)
        .add_columns(
            Tour.id,
            Tour.meeting_point,
            Tour.capacity,
            Tour.status,
            Tour.late_change_count,
            convert_to_time_zone(Tour.closed_at, time_zone).label("closed_at"),
            StaffUser.display_name.label("closed_by_name"),
            *[func.coalesce(totals.c[name], 0).label(name) for name in Totals.model_fields],
            *[Manifest.totals[name].label(f"{name}_at_close") for name in Totals.model_fields],
        )
        .outerjoin(totals, true())
        # A reopened tour still has the snapshot of its last close.
        .outerjoin(Manifest, (Manifest.tour_id == Tour.id) & (Tour.status == TourStatus.CLOSED))
        .outerjoin(StaffUser, StaffUser.id == Tour.closed_by)
    )


def select_guests(tour_filter: ColumnElement[bool], time_zone: str) -> Query:
    latest_event = (
        select(StatusEvent.actor_id, StatusEvent.method)
        .where(StatusEvent.guest_id == Guest.id)
        .order_by(StatusEvent.version.desc())
        .limit(1)
        .lateral()
    )
    return (
        select_tour_columns(tour_filter, time_zone)
        .add_columns(
            Guest.id,
            Guest.full_name,
            Guest.booking_ref,
            Guest.phone,
            Guest.party_size,
            Guest.status,
            Guest.reject_reason,
            convert_to_time_zone(Guest.checked_in_at, time_zone).label("checked_in_at"),
            StaffUser.display_name.label("actor_name"),
            latest_event.c.method,
        )
        .join(Guest, (Guest.tour_id == Tour.id) & Guest.deleted_at.is_(None))
        .outerjoin(latest_event, true())
        .outerjoin(StaffUser, StaffUser.id == latest_event.c.actor_id)
        .order_by(func.lower(Guest.full_name), Guest.id)
    )


def select_notes(tour_filter: ColumnElement[bool], time_zone: str) -> Query:
    return (
        select(
            OverrideNote.tour_id,
            OverrideNote.guest_id,
            OverrideNote.guest_name,
            OverrideNote.from_status,
            OverrideNote.new_status,
            OverrideNote.text,
            convert_to_time_zone(OverrideNote.at, time_zone).label("at"),
            StaffUser.display_name.label("actor_name"),
        )
        .join(Tour, Tour.id == OverrideNote.tour_id)
        .join(StaffUser, StaffUser.id == OverrideNote.actor_id)
        .where(tour_filter)
        .order_by(OverrideNote.version)
    )


def collect_rows(query: Query) -> ColumnElement[Any]:
    """ARRAY(subquery) keeps the order of the rows, and is empty, not NULL, without any."""
    return func.array(select(query.subquery().table_valued()).scalar_subquery())


async def read_export_json(
    db_session: AsyncSession, tour_filter: ColumnElement[bool], time_zone: str
) -> str:
    """Return the JSON text of [tours, guests, notes].

    One statement reads one snapshot, so the sheets agree. It returns one text value, so the event
    loop decodes no rows.
    """
    row_lists = [
        collect_rows(select_rows(tour_filter, time_zone))
        for select_rows in (select_tours, select_guests, select_notes)
    ]
    result = await db_session.execute(select(cast(func.json_build_array(*row_lists), Text)))
    return result.scalar_one()
