from uuid import UUID

from fastapi import APIRouter, Depends

from tourcheck.api.dependencies import DbSession, ReceivedAt
from tourcheck.api.errors import declare_errors
from tourcheck.auth.dependencies import CurrentSession, require_supervisor
from tourcheck.late_changes.schemas import ResolveRequest
from tourcheck.manifests import closing, notes, resolution
from tourcheck.manifests.schemas import (
    CloseRequest,
    Manifest,
    OverrideNote,
    OverrideNoteCreate,
    ReopenRequest,
)
from tourcheck.schedule.queries import build_tour_response
from tourcheck.tours.schemas import Tour

router = APIRouter(tags=["manifests"], responses=declare_errors(401, 403, 404, 409))


@router.post("/tours/{tour_id}/close")
async def close_tour(
    received_at: ReceivedAt,
    db_session: DbSession,
    session: CurrentSession,
    tour_id: UUID,
    body: CloseRequest,
) -> Manifest:
    manifest = await closing.close_tour(db_session, session, tour_id, body, received_at)
    return Manifest.model_validate(manifest)


@router.post("/tours/{tour_id}/reopen", dependencies=[Depends(require_supervisor)])
async def reopen_tour(
    received_at: ReceivedAt,
    db_session: DbSession,
    session: CurrentSession,
    tour_id: UUID,
    body: ReopenRequest,
) -> Tour:
    tour = await closing.reopen_tour(db_session, session, tour_id, body, received_at)
    return await build_tour_response(db_session, tour)


@router.post("/tours/{tour_id}/late-changes/resolve")
async def resolve_late_changes(
    received_at: ReceivedAt,
    db_session: DbSession,
    session: CurrentSession,
    tour_id: UUID,
    body: ResolveRequest,
) -> Tour:
    """Record or discard late changes. An id that is no longer offered is skipped."""
    tour = await resolution.resolve_late_changes(db_session, session, tour_id, body, received_at)
    return await build_tour_response(db_session, tour)


@router.post("/manifests/{manifest_id}/notes", status_code=201)
async def create_override_note(
    received_at: ReceivedAt,
    db_session: DbSession,
    session: CurrentSession,
    manifest_id: UUID,
    body: OverrideNoteCreate,
) -> OverrideNote:
    note = await notes.create_override_note(db_session, session, manifest_id, body, received_at)
    return OverrideNote.model_validate(note)
