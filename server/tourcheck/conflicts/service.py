from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.auth.models import StaffSession
from tourcheck.conflicts import schemas
from tourcheck.errors import NotFoundError
from tourcheck.guests.models import ConflictNotice, Guest, StatusEvent
from tourcheck.realtime.publisher import publish_conflict_notice
from tourcheck.staff.models import StaffUser
from tourcheck.tours.models import Tour


def notify_overwritten_actor(
    db_session: AsyncSession, replaced_event: StatusEvent, winning_event: StatusEvent
) -> None:
    db_session.add(ConflictNotice(recipient=replaced_event.actor, winning_event=winning_event))
    publish_conflict_notice(db_session, replaced_event.actor)


async def list_conflict_notices(
    db_session: AsyncSession, session: StaffSession
) -> list[schemas.ConflictNotice]:
    """List the user's notices, except those that this user caused on this device."""
    rows = await db_session.execute(
        select(
            ConflictNotice.id,
            StatusEvent.tour_id,
            Tour.name.label("tour_name"),
            StatusEvent.guest_id,
            Guest.full_name.label("guest_name"),
            StatusEvent.from_status.label("overwritten_status"),
            StatusEvent.to_status,
            StaffUser.display_name.label("actor_name"),
            StatusEvent.at,
            StatusEvent.reject_reason,
            StatusEvent.version,
        )
        .join(ConflictNotice.winning_event)
        .join(StatusEvent.actor)
        .join(Guest, Guest.id == StatusEvent.guest_id)
        .join(Tour, Tour.id == StatusEvent.tour_id)
        .where(
            ConflictNotice.recipient_id == session.user_id,
            (StatusEvent.actor_id != session.user_id)
            | (StatusEvent.device_id != session.device_id),
        )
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
