from datetime import date
from uuid import UUID

from fastapi import APIRouter, Response

from tourcheck.api.dependencies import DbSession, Resources
from tourcheck.api.errors import declare_errors
from tourcheck.auth.dependencies import CurrentUser, require_supervisor
from tourcheck.errors import DomainError, ErrorCode
from tourcheck.exports import service
from tourcheck.exports.workbook import XLSX_MEDIA_TYPE

WORKBOOK_RESPONSE = {
    "content": {XLSX_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}
}

router = APIRouter(prefix="/exports", tags=["exports"], responses=declare_errors(401, 403, 404))


@router.get("/guests", response_class=Response, responses={200: WORKBOOK_RESPONSE})
async def export_guests(
    db_session: DbSession,
    resources: Resources,
    user: CurrentUser,
    tour_id: UUID | None = None,
    start_date: date | None = None,
    end_date: date | None = None,
) -> Response:
    """Return the workbook of one tour or, for a supervisor, of at most 100 days (inclusive)."""
    limiter = resources.export_limiter
    if tour_id and not (start_date or end_date):
        workbook = await service.export_tour(db_session, limiter, user.partner, tour_id)
    elif start_date and end_date and not tour_id:
        await require_supervisor(user)
        workbook = await service.export_date_range(
            db_session, limiter, user.partner, start_date, end_date
        )
    else:
        message = "expected either tour_id, or both start_date and end_date"
        raise DomainError(ErrorCode.INVALID_INPUT, message)
    headers = {"Content-Disposition": 'attachment; filename="bookings.xlsx"'}
    return Response(workbook, media_type=XLSX_MEDIA_TYPE, headers=headers)
