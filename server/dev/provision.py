"""Creates a partner and its users from one entry in the format of accounts.json."""

from typing import Any

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.accounts.schemas import UserProvision
from tourcheck.accounts.service import provision_user
from tourcheck.api.dependencies import DbSession
from tourcheck.partners.models import Partner
from tourcheck.partners.schemas import PartnerCreate
from tourcheck.partners.service import create_partner

PartnerEntry = dict[str, Any]

router = APIRouter(include_in_schema=False)


async def create_partner_with_users(db_session: AsyncSession, entry: PartnerEntry) -> Partner:
    partner = await create_partner(db_session, PartnerCreate.model_validate(entry))
    for user_entry in entry["users"]:
        request = UserProvision.model_validate({**user_entry, "partner_code": partner.code})
        user = await provision_user(db_session, request)
        user.active = user_entry.get("active", True)
    return partner


@router.post("/dev/partners", status_code=204)
async def provision_partner(db_session: DbSession, entry: PartnerEntry) -> None:
    await create_partner_with_users(db_session, entry)
