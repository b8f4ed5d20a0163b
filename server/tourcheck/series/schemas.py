from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from tourcheck.fields import ResponseModel
from tourcheck.schedule.schemas import TourCreate

MAX_TOUR_COUNT = 366


class SeriesCreate(BaseModel):
    series_id: UUID
    tours: Annotated[list[TourCreate], Field(min_length=1, max_length=MAX_TOUR_COUNT)]


class SeriesDeletion(ResponseModel):
    deleted_count: int
    kept_count: int
