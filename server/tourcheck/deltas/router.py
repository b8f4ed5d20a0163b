from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request

from tourcheck.api.dependencies import DbSession, Resources
from tourcheck.api.errors import declare_errors
from tourcheck.auth.dependencies import CurrentSession
from tourcheck.deltas import service
from tourcheck.deltas.schemas import TourDelta
from tourcheck.fields import MAX_POSTGRES_INTEGER

router = APIRouter(tags=["tours"], responses=declare_errors(401, 403, 404))


async def limit_tour_deltas(resources: Resources, tour_id: UUID) -> AsyncIterator[None]:
    """A small edit makes every device fetch at once, which must not delay check-ins."""
    async with resources.delta_semaphores.get_semaphore(tour_id):
        yield


# A route's own dependencies run first, so a queued request holds no database connection.
DeltaLimit = Depends(limit_tour_deltas, scope="function")


@router.get("/tours/{tour_id}/guests", dependencies=[DeltaLimit])
async def get_tour_delta(
    request: Request,
    db_session: DbSession,
    session: CurrentSession,
    tour_id: UUID,
    since_version: Annotated[int, Query(ge=0, le=MAX_POSTGRES_INTEGER)] = 0,
    is_opened: Annotated[bool, Query(description="The user has this tour on screen.")] = False,
) -> TourDelta:
    return await service.get_tour_delta(
        db_session, request.state.row_cache, session, tour_id, since_version, is_opened
    )
