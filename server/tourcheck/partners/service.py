from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.errors import DomainError, ErrorCode
from tourcheck.partners.models import Partner
from tourcheck.partners.schemas import PartnerCreate
from tourcheck.row_writes import flush_or_raise


async def create_partner(db_session: AsyncSession, request: PartnerCreate) -> Partner:
    partner = Partner(name=request.name, code=request.code, time_zone=request.time_zone)
    db_session.add(partner)
    duplicate_error = DomainError(
        ErrorCode.ID_CONFLICT, f"a partner with code={request.code} already exists", "code"
    )
    await flush_or_raise(db_session, {"uq_partners_code": duplicate_error})
    return partner


async def get_partner_by_code(db_session: AsyncSession, partner_code: str) -> Partner:
    partner = await db_session.scalar(select(Partner).where(Partner.code == partner_code))
    if partner is None:
        raise DomainError(ErrorCode.NOT_FOUND, f"partner_code={partner_code} was not found")
    return partner


async def lock_partner(db_session: AsyncSession, partner_id: UUID) -> None:
    """Serialize the changes to the partner's staff, and the creation of its series."""
    await db_session.execute(
        select(Partner.id).where(Partner.id == partner_id).with_for_update(key_share=True)
    )
