import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, EmailStr, Field

from tourcheck.fields import ResponseModel, SingleLine, clean_single_line, require_text
from tourcheck.staff.models import StaffRole


def normalize_username(value: object) -> str:
    return unicodedata.normalize("NFC", clean_single_line(value).lower())


UsernameLookup = Annotated[str, BeforeValidator(normalize_username)]
Username = Annotated[
    str, Field(min_length=1, max_length=40, pattern=r"^\S+$"), BeforeValidator(normalize_username)
]
NewPassword = Annotated[str, Field(min_length=10, max_length=128), BeforeValidator(require_text)]
Email = Annotated[EmailStr, SingleLine]


class StaffUser(ResponseModel):
    id: UUID
    partner_id: UUID
    username: str
    display_name: str
    email: str | None
    role: StaffRole
    active: bool
    created_at: datetime
