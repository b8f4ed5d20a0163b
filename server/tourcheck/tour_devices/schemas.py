from datetime import datetime
from uuid import UUID

from tourcheck.fields import ResponseModel


class TourDevice(ResponseModel):
    device_id: UUID
    actor_name: str
    last_seen_at: datetime
    may_hold_changes: bool
