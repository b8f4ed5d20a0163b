from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field, ValidationInfo, field_validator

from tourcheck.fields import Position, ResponseModel, Trimmed, Version
from tourcheck.guests.models import GuestStatus
from tourcheck.tours.schemas import Totals

MAX_NOTE_LENGTH = 500


class CloseRequest(Position):
    base_version: Version


class ReopenRequest(BaseModel):
    base_version: Version


class OverrideNoteCreate(Position):
    id: UUID
    text: Annotated[str, Field(min_length=10, max_length=MAX_NOTE_LENGTH), Trimmed]
    guest_id: UUID | None = None
    new_status: GuestStatus | None = None
    base_version: Version | None = None

    @field_validator("new_status")
    @classmethod
    def require_guest(cls, status: GuestStatus | None, info: ValidationInfo) -> GuestStatus | None:
        if status is not None and info.data.get("guest_id") is None:
            raise ValueError(f"new_status={status} requires guest_id")
        return status


class ManifestGuest(ResponseModel):
    id: UUID
    name: str
    status: GuestStatus
    party_size: int


class Manifest(ResponseModel):
    id: UUID
    tour_id: UUID
    closed_at: datetime
    closed_by: UUID
    closed_by_name: str
    totals: Totals
    guests: list[ManifestGuest]
    version: int


class OverrideNote(ResponseModel):
    id: UUID
    manifest_id: UUID
    guest_id: UUID | None
    guest_name: str | None
    from_status: GuestStatus | None
    new_status: GuestStatus | None
    text: str
    actor_id: UUID
    actor_name: str
    at: datetime
    version: int
