from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.clock import get_current_time
from tourcheck.guests.models import ConflictNotice, Guest, StatusEvent


async def delete_and_erase_guests(
    db_session: AsyncSession, guest_filter: ColumnElement[bool]
) -> None:
    """Mark the guests as deleted, and erase their details outside snapshots and notes.

    The caller holds the lock of their tour. That tour is open, so it has no late changes.
    """
    await db_session.execute(
        update(Guest)
        .where(guest_filter, Guest.deleted_at.is_(None))
        .values(
            deleted_at=get_current_time(),
            full_name=None,
            booking_ref=None,
            phone=None,
            remark=None,
            reject_reason=None,
            qr_token=None,
            previous_qr_token=None,
        )
    )
    event_filter = StatusEvent.guest_id.in_(select(Guest.id).where(guest_filter))
    await db_session.execute(
        update(StatusEvent).where(event_filter).values(reject_reason=None, lat=None, lng=None)
    )
    event_ids = select(StatusEvent.id).where(event_filter)
    await db_session.execute(
        delete(ConflictNotice).where(ConflictNotice.winning_event_id.in_(event_ids))
    )
