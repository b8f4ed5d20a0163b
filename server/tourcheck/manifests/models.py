from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tourcheck.base_model import Base
from tourcheck.guests.models import Guest, GuestStatus
from tourcheck.staff.models import StaffUser
from tourcheck.tours.models import Tour


class SnapshotColumns:
    closed_at: Mapped[datetime]
    closed_by: Mapped[UUID] = mapped_column(ForeignKey(StaffUser.id))
    totals: Mapped[dict[str, int]] = mapped_column(JSONB)
    guests: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    version: Mapped[int]


class Manifest(SnapshotColumns, Base):
    __tablename__ = "manifests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    tour_id: Mapped[UUID] = mapped_column(ForeignKey(Tour.id), unique=True)

    closing_user: Mapped[StaffUser] = relationship(lazy="joined")

    @property
    def closed_by_name(self) -> str:
        return self.closing_user.display_name


class ArchivedSnapshot(SnapshotColumns, Base):
    """A snapshot that a later close replaced."""

    __tablename__ = "archived_snapshots"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    manifest_id: Mapped[UUID] = mapped_column(ForeignKey(Manifest.id), index=True)


class OverrideNote(Base):
    __tablename__ = "override_notes"
    __table_args__ = (
        Index(None, "tour_id", "version"),
        CheckConstraint("char_length(text) >= 10", name="text_length"),
        CheckConstraint("new_status IS NULL OR guest_id IS NOT NULL", name="new_status_has_guest"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    manifest_id: Mapped[UUID] = mapped_column(ForeignKey(Manifest.id))
    tour_id: Mapped[UUID] = mapped_column(ForeignKey(Tour.id))
    guest_id: Mapped[UUID | None] = mapped_column(ForeignKey(Guest.id))
    # A copy, because deleting the guest erases its name.
    guest_name: Mapped[str | None] = mapped_column(String(80))
    from_status: Mapped[GuestStatus | None]
    new_status: Mapped[GuestStatus | None]
    text: Mapped[str] = mapped_column(String(500))
    actor_id: Mapped[UUID] = mapped_column(ForeignKey(StaffUser.id))
    at: Mapped[datetime]
    version: Mapped[int]

    actor: Mapped[StaffUser] = relationship(lazy="joined")

    @property
    def actor_name(self) -> str:
        return self.actor.display_name
