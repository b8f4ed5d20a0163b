import secrets
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tourcheck.base_model import Base
from tourcheck.clock import get_current_time
from tourcheck.partners.models import Partner


class StaffRole(StrEnum):
    GUIDE = auto()
    SUPERVISOR = auto()


class StaffUser(Base):
    __tablename__ = "staff_users"
    __table_args__ = (UniqueConstraint("partner_id", "username"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    partner_id: Mapped[UUID] = mapped_column(ForeignKey(Partner.id))
    # The opaque identity in credentials: the JWT's `sub` and the WebAuthn user handle.
    auth_subject: Mapped[str] = mapped_column(unique=True, default=lambda: secrets.token_hex(16))
    username: Mapped[str] = mapped_column(String(40))
    display_name: Mapped[str] = mapped_column(String(80))
    email: Mapped[str | None]
    role: Mapped[StaffRole]
    active: Mapped[bool] = mapped_column(default=True)
    # Null until the first invitation is redeemed.
    password_hash: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    partner: Mapped[Partner] = relationship(lazy="raise")

    @property
    def is_activated(self) -> bool:
        return self.password_hash is not None
