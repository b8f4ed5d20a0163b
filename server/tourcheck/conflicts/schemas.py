from datetime import datetime
from uuid import UUID

from tourcheck.fields import ResponseModel
from tourcheck.guests.models import GuestStatus


class ConflictNotice(ResponseModel):
    """overwritten_status is what the recipient had set. The rest describes the winning event."""

    id: UUID
    tour_id: UUID
    tour_name: str
    guest_id: UUID
    guest_name: str
    overwritten_status: GuestStatus
    to_status: GuestStatus
    actor_name: str
    at: datetime
    reject_reason: str | None
    version: int
