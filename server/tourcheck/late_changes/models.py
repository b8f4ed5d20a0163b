from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, relationship

from tourcheck.guests.models import Guest, HistoryEntry


class LateChange(HistoryEntry):
    """An action that would have been applied if its tour had still been open."""

    __tablename__ = "late_changes"
    __table_args__ = (UniqueConstraint("tour_id", "version"),)

    guest: Mapped[Guest] = relationship(lazy="joined")
