from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tourcheck.database import Base
from tourcheck.guests.models import StatusEvent
from tourcheck.staff.models import StaffUser


class ConflictNotice(Base):
    __tablename__ = "conflict_notices"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey(StaffUser.id), index=True)
    winning_event_id: Mapped[UUID] = mapped_column(ForeignKey(StatusEvent.id), unique=True)

    recipient: Mapped[StaffUser] = relationship(lazy="raise")
    winning_event: Mapped[StatusEvent] = relationship(lazy="raise")
