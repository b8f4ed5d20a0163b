from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tourcheck.base_model import Base
from tourcheck.staff.models import StaffUser


class PasskeyChallenge(Base):
    __tablename__ = "passkey_challenges"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The enrolling user, or null for a sign-in challenge.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(StaffUser.id))
    nonce: Mapped[bytes]
    expires_at: Mapped[datetime] = mapped_column(index=True)
