import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, EmailStr, Field, StrictBool, with_config
from typing_extensions import TypedDict

from tourcheck.fields import Name, ResponseModel, Trimmed, require_text, trim_text
from tourcheck.invitations.schemas import Invitation
from tourcheck.partners.schemas import PartnerCodeLookup
from tourcheck.staff.models import StaffRole


def normalize_username(value: object) -> str:
    return unicodedata.normalize("NFC", trim_text(value).lower())


UsernameLookup = Annotated[str, BeforeValidator(normalize_username)]
Username = Annotated[
    str, Field(min_length=1, max_length=40, pattern=r"^\S+$"), BeforeValidator(normalize_username)
]
NewPassword = Annotated[str, Field(min_length=10, max_length=128), BeforeValidator(require_text)]
Email = Annotated[EmailStr, Trimmed]


class StaffProfile(BaseModel):
    username: Username
    display_name: Name
    email: Email | None = None
    role: StaffRole


class StaffCreate(StaffProfile):
    email: Email


class UserProvision(StaffProfile):
    """A staff user that the system administrator creates, with a password and no invitation."""

    partner_code: PartnerCodeLookup
    password: NewPassword


@with_config(extra="forbid")
class StaffUpdate(TypedDict, total=False):
    role: StaffRole
    active: StrictBool
    email: Email


class StaffUser(ResponseModel):
    id: UUID
    partner_id: UUID
    username: str
    display_name: str
    email: str | None
    role: StaffRole
    active: bool
    created_at: datetime


class StaffAccount(StaffUser):
    invitation: Invitation | None
