from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.conflicts import schemas
from tourcheck.conflicts.models import ConflictNotice
from tourcheck.errors import NotFoundError
from tourcheck.guests.models import Guest, StatusEvent
from tourcheck.realtime.publisher import publish_conflict_notice
from tourcheck.staff.models import StaffUser


def notify_overwritten_actor(
    db_session: AsyncSession,
    previous_event: StatusEvent | None,
    new_event: StatusEvent,
    base_version: int,
) -> None:
    """Add a conflict notice if new_event's device had not seen another device's previous_event."""
    if (
        previous_event is not None
        and previous_event.version > base_version
        and previous_event.device_id != new_event.device_id
    ):
        db_session.add(ConflictNotice(recipient=previous_event.actor, winning_event=new_event))
        publish_conflict_notice(db_session, previous_event.actor)


async def list_conflict_notices(
    db_session: AsyncSession, recipient: StaffUser
) -> list[schemas.ConflictNotice]:
    rows = await db_session.execute(
        select(
            ConflictNotice.id,
            StatusEvent.tour_id,
            StatusEvent.guest_id,
            Guest.full_name.label("guest_name"),
            StatusEvent.from_status.label("overwritten_status"),
            StatusEvent.to_status,
            StaffUser.display_name.label("actor_name"),
            StatusEvent.at,
        )
        .join(ConflictNotice.winning_event)
        .join(StatusEvent.actor)
        .join(Guest, Guest.id == StatusEvent.guest_id)
        .where(ConflictNotice.recipient_id == recipient.id)
        .order_by(StatusEvent.received_at, StatusEvent.version)
    )
    return [schemas.ConflictNotice.model_validate(row) for row in rows]


async def delete_conflict_notice(
    db_session: AsyncSession, recipient: StaffUser, notice_id: UUID
) -> None:
    deleted_id = await db_session.scalar(
        delete(ConflictNotice)
        .where(ConflictNotice.id == notice_id, ConflictNotice.recipient_id == recipient.id)
        .returning(ConflictNotice.id)
    )
    if deleted_id is None:
        raise NotFoundError("notice_id", notice_id)
