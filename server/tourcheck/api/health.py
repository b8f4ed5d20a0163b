from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel
from sqlalchemy import select

from tourcheck.api.dependencies import DbSession

router = APIRouter(tags=["health"])


class Health(BaseModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(db_session: DbSession) -> Health:
    await db_session.execute(select(1))
    return Health(status="ok")
