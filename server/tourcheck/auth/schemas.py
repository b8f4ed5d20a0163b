from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, Field

from tourcheck.fields import ResponseModel, require_text
from tourcheck.invitations.schemas import normalize_invitation_code
from tourcheck.partners.schemas import Partner, PartnerCodeLookup
from tourcheck.staff.schemas import NewPassword, StaffUser, UsernameLookup

# An entered secret has no minimum length: a short one is a wrong credential, not invalid input.
PasswordInput = Annotated[str, Field(max_length=128), BeforeValidator(require_text)]
InvitationCodeInput = Annotated[
    str, Field(max_length=128), BeforeValidator(normalize_invitation_code)
]


class AccountLookup(BaseModel):
    partner_code: PartnerCodeLookup
    username: UsernameLookup


class LoginRequest(AccountLookup):
    password: PasswordInput
    device_id: UUID


class ActivateRequest(AccountLookup):
    invitation_code: InvitationCodeInput
    password: NewPassword
    device_id: UUID


class PasswordReset(AccountLookup):
    password: NewPassword


class PasswordChange(BaseModel):
    current_password: PasswordInput
    new_password: NewPassword


class Account(ResponseModel):
    user: StaffUser
    partner: Partner


class SignInResponse(Account):
    token: str
