from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from tourcheck.base_model import Base
from tourcheck.partners.models import Partner
from tourcheck.staff.models import StaffUser


class TourStatus(StrEnum):
    OPEN = auto()
    CLOSED = auto()


class Tour(Base):
    __tablename__ = "tours"
    __table_args__ = (
        Index(None, "partner_id", "tour_date"),
        CheckConstraint("name <> ''", name="name_is_not_empty"),
        CheckConstraint("capacity BETWEEN 1 AND 1000", name="capacity_range"),
        CheckConstraint("(status = 'closed') = (closed_at IS NOT NULL)", name="closed_at_is_set"),
        CheckConstraint("(status = 'closed') = (closed_by IS NOT NULL)", name="closed_by_is_set"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    partner_id: Mapped[UUID] = mapped_column(ForeignKey(Partner.id))
    # Shared by the tours that one request created together.
    series_id: Mapped[UUID | None]
    name: Mapped[str] = mapped_column(String(80))
    tour_date: Mapped[date]
    departure_at: Mapped[datetime]
    meeting_point: Mapped[str | None] = mapped_column(String(120))
    capacity: Mapped[int]
    status: Mapped[TourStatus] = mapped_column(default=TourStatus.OPEN)
    closed_at: Mapped[datetime | None]
    closed_by: Mapped[UUID | None] = mapped_column(ForeignKey(StaffUser.id))
    deleted_at: Mapped[datetime | None]
    # The number of offered late changes, stored so that a tour list need not load them.
    late_change_count: Mapped[int] = mapped_column(default=0, server_default="0")
    version: Mapped[int] = mapped_column(default=1)
    # The version of the last change other than a status event. Every device that has prefetched
    # the tour fetches such a change within a minute.
    bookings_version: Mapped[int] = mapped_column(default=1, server_default="1")

    def increment_version(self, *, is_status_event: bool = False) -> int:
        """Count one change to the tour or to a row in it. The caller holds the tour's lock."""
        self.version += 1
        if not is_status_event:
            self.bookings_version = self.version
        return self.version
