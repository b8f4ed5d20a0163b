from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, String
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tourcheck.base_model import Base
from tourcheck.guests.models import StatusEvent
from tourcheck.staff.models import StaffUser


class SyncStatus(StrEnum):
    APPLIED = auto()
    DUPLICATE = auto()
    REJECTED = auto()
    SUPERSEDED = auto()


class SyncRejectionReason(StrEnum):
    GUEST_NOT_FOUND = auto()
    INVALID_QR_TOKEN = auto()
    TOUR_CLOSED = auto()
    GUEST_REJECTED = auto()
    INVALID_TRANSITION = auto()
    GUEST_CHANGED = auto()


class ProcessedAction(Base):
    """A pending action with its result, which every replay of the action returns."""

    __tablename__ = "processed_actions"
    __table_args__ = (
        CheckConstraint("(status = 'rejected') = (reason IS NOT NULL)", name="reason_is_set"),
    )

    actor_id: Mapped[UUID] = mapped_column(ForeignKey(StaffUser.id), primary_key=True)
    client_event_id: Mapped[UUID] = mapped_column(primary_key=True)
    action: Mapped[dict[str, Any]] = mapped_column(JSONB)
    received_at: Mapped[datetime]
    status: Mapped[SyncStatus]
    reason: Mapped[SyncRejectionReason | None]
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey(StatusEvent.id))
    replaced_event_id: Mapped[UUID | None] = mapped_column(ForeignKey(StatusEvent.id))
    closed_by_name: Mapped[str | None] = mapped_column(String(80))

    # Not joined: most batches hold no replay, and then these load nothing.
    event: Mapped[StatusEvent | None] = relationship(foreign_keys=event_id, lazy="selectin")
    replaced_event: Mapped[StatusEvent | None] = relationship(
        foreign_keys=replaced_event_id, lazy="selectin"
    )
