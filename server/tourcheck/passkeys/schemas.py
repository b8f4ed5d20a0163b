from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import BaseModel

from tourcheck.fields import Name, ResponseModel


class PasskeyChallenge(ResponseModel):
    challenge_id: UUID
    options: dict[str, Any]


class ChallengeResponse(BaseModel):
    challenge_id: UUID
    credential: dict[str, Any]


class PasskeyVerifyRequest(ChallengeResponse):
    device_id: UUID


class PasskeyCreate(ChallengeResponse):
    name: Name


class Passkey(ResponseModel):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None
