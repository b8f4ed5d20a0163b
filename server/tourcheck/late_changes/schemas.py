from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator

from tourcheck.fields import ResponseModel
from tourcheck.guests.models import EventMethod, GuestStatus
from tourcheck.tours.schemas import MAX_CAPACITY

LateChangeIds = Annotated[list[UUID], Field(max_length=MAX_CAPACITY)]


class ResolveRequest(BaseModel):
    record_ids: LateChangeIds = []
    discard_ids: LateChangeIds = []

    @model_validator(mode="after")
    def require_disjoint_ids(self) -> Self:
        if shared_ids := set(self.record_ids) & set(self.discard_ids):
            raise ValueError(f"id={min(shared_ids)} is in both record_ids and discard_ids")
        return self


class LateChange(ResponseModel):
    """An offered late change. to_status is the status that recording it sets."""

    id: UUID
    guest_id: UUID
    to_status: GuestStatus
    reject_reason: str | None
    method: EventMethod
    actor_name: str
    at: datetime
