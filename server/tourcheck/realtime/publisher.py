"""Collects a transaction's notifications, and sends them in one statement when it commits."""

from uuid import UUID

from sqlalchemy import event, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from tourcheck.realtime.messages import (
    NOTIFY_CHANNEL,
    ConflictNoticeCreated,
    Notification,
    ScheduleChanged,
    SessionsChanged,
    TourChanged,
    UserChanged,
)
from tourcheck.staff.models import StaffUser
from tourcheck.tours.models import Tour

PENDING_NOTIFICATIONS_KEY = "pending_notifications"
NOTIFY_STATEMENT = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


@event.listens_for(Session, "before_commit")
def send_pending_notifications(db_session: Session) -> None:
    """PostgreSQL delivers them only if the commit succeeds, and identical payloads only once."""
    if notifications := db_session.info.pop(PENDING_NOTIFICATIONS_KEY, None):
        payloads = [notification.model_dump_json() for notification in notifications]
        db_session.execute(NOTIFY_STATEMENT, {"channel": NOTIFY_CHANNEL, "payloads": payloads})


def publish_on_commit(db_session: AsyncSession, notification: Notification) -> None:
    db_session.info.setdefault(PENDING_NOTIFICATIONS_KEY, []).append(notification)


def publish_tour_change(db_session: AsyncSession, tour: Tour) -> None:
    message = TourChanged(tour_id=tour.id)
    publish_on_commit(db_session, Notification(partner_id=tour.partner_id, message=message))


def publish_schedule_change(db_session: AsyncSession, partner_id: UUID) -> None:
    publish_on_commit(db_session, Notification(partner_id=partner_id, message=ScheduleChanged()))


def publish_user_change(db_session: AsyncSession, user: StaffUser) -> None:
    message = UserChanged(user_id=user.id)
    publish_on_commit(db_session, Notification(partner_id=user.partner_id, message=message))


def publish_session_change(db_session: AsyncSession, user: StaffUser) -> None:
    notification = Notification(
        partner_id=user.partner_id, recipient_id=user.id, message=SessionsChanged()
    )
    publish_on_commit(db_session, notification)


def publish_conflict_notice(db_session: AsyncSession, recipient: StaffUser) -> None:
    notification = Notification(
        partner_id=recipient.partner_id, recipient_id=recipient.id, message=ConflictNoticeCreated()
    )
    publish_on_commit(db_session, notification)
