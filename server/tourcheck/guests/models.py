from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, UniqueConstraint, text
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from tourcheck.base_model import Base
from tourcheck.staff.models import StaffUser
from tourcheck.tours.models import Tour


class GuestStatus(StrEnum):
    BOOKED = auto()
    CHECKED_IN = auto()
    NO_SHOW = auto()
    REJECTED = auto()


class EventMethod(StrEnum):
    SCAN = auto()
    MANUAL = auto()
    CLOSE = auto()
    OVERRIDE = auto()


class Guest(Base):
    """The annotations describe a guest that is not deleted. A deleted one has NULL details."""

    __tablename__ = "guests"
    __table_args__ = (
        UniqueConstraint("tour_id", "qr_token"),
        Index(None, "tour_id", "version"),
        Index(
            "uq_guests_booking_ref",
            "tour_id",
            text("lower(booking_ref::text)"),
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
        CheckConstraint("full_name <> ''", name="full_name_is_not_empty"),
        CheckConstraint(
            "deleted_at IS NOT NULL OR num_nulls(full_name, booking_ref, qr_token) = 0",
            name="details_are_set",
        ),
        CheckConstraint("party_size BETWEEN 1 AND 50", name="party_size_range"),
        CheckConstraint(
            "deleted_at IS NOT NULL OR (status = 'rejected') = (reject_reason IS NOT NULL)",
            name="reject_reason_is_set",
        ),
        CheckConstraint(
            "(status = 'checked_in') = (checked_in_at IS NOT NULL)", name="checked_in_at_is_set"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    tour_id: Mapped[UUID] = mapped_column(ForeignKey(Tour.id))
    booking_ref: Mapped[str] = mapped_column(String(32), nullable=True)
    full_name: Mapped[str] = mapped_column(String(80), nullable=True)
    phone: Mapped[str | None] = mapped_column(String(16))
    party_size: Mapped[int]
    remark: Mapped[str | None] = mapped_column(String(200))
    status: Mapped[GuestStatus]
    reject_reason: Mapped[str | None] = mapped_column(String(200))
    qr_token: Mapped[str] = mapped_column(String(22), nullable=True)
    # The token before the latest replacement or move. It explains a refusal, and never checks in.
    previous_qr_token: Mapped[str | None] = mapped_column(String(22))
    checked_in_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    version: Mapped[int]


class HistoryEntry(Base):
    """The columns that a status event and a late change share."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True)
    tour_id: Mapped[UUID] = mapped_column(ForeignKey(Tour.id))
    guest_id: Mapped[UUID] = mapped_column(ForeignKey(Guest.id))
    to_status: Mapped[GuestStatus]
    method: Mapped[EventMethod]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey(StaffUser.id))
    device_id: Mapped[UUID]
    at: Mapped[datetime]
    reject_reason: Mapped[str | None] = mapped_column(String(200))
    version: Mapped[int]

    @declared_attr
    def actor(self) -> Mapped[StaffUser]:
        return relationship(StaffUser, lazy="joined")

    @property
    def actor_name(self) -> str:
        return self.actor.display_name


class StatusEvent(HistoryEntry):
    __tablename__ = "status_events"
    __table_args__ = (
        UniqueConstraint("tour_id", "version"),
        Index(None, "guest_id", "version"),
        CheckConstraint("from_status <> to_status", name="status_changes"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="position_is_complete"),
    )

    from_status: Mapped[GuestStatus]
    received_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    client_event_id: Mapped[UUID] = mapped_column(unique=True)


class ConflictNotice(Base):
    __tablename__ = "conflict_notices"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey(StaffUser.id), index=True)
    winning_event_id: Mapped[UUID] = mapped_column(ForeignKey(StatusEvent.id), unique=True)

    recipient: Mapped[StaffUser] = relationship(lazy="raise")
    winning_event: Mapped[StatusEvent] = relationship(lazy="raise")
