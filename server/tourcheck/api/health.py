from pathlib import Path
from typing import Literal

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from fastapi import APIRouter
from pydantic import BaseModel
from sqlalchemy.orm import Session

from tourcheck.api.dependencies import DbSession
from tourcheck.errors import DomainError, ErrorCode

MIGRATIONS_DIRECTORY = Path(__file__).resolve().parents[2] / "migrations"
HEAD_REVISION = ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head()

router = APIRouter(tags=["health"])


class Health(BaseModel):
    status: Literal["ok"]


def read_database_revision(db_session: Session) -> str | None:
    return MigrationContext.configure(db_session.connection()).get_current_revision()


@router.get("/health")
async def check_health(db_session: DbSession) -> Health:
    """Succeed when the database responds and has exactly this release's migrations."""
    revision = await db_session.run_sync(read_database_revision)
    if revision != HEAD_REVISION:
        raise DomainError(
            ErrorCode.SERVICE_UNAVAILABLE,
            f"database has migration revision={revision}, expected {HEAD_REVISION}",
        )
    return Health(status="ok")
