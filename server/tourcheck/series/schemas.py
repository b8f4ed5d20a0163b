from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator
from pydantic_core import InitErrorDetails, PydanticCustomError

from tourcheck.fields import ResponseModel
from tourcheck.schedule.schemas import TourCreate

MAX_TOUR_COUNT = 366


def add_date_to_error(tour: object, validate_tour: ValidatorFunctionWrapHandler) -> object:
    """Append the tour's tour_date to the message of its first error, which keeps its location."""
    try:
        return validate_tour(tour)
    except ValidationError as error:
        if not isinstance(tour, dict):
            raise
        first_error = error.errors()[0]
        # tour_date may be the invalid value, so it is escaped and truncated.
        context = {"cause": first_error["msg"], "date": f"{tour.get('tour_date')!a:.40}"}
        details = InitErrorDetails(
            type=PydanticCustomError("invalid_tour", "{cause} (tour_date={date})", context),
            loc=first_error["loc"],
            input=first_error["input"],
        )
        raise ValidationError.from_exception_data(error.title, [details]) from error


SeriesTour = Annotated[TourCreate, WrapValidator(add_date_to_error)]


class SeriesCreate(BaseModel):
    series_id: UUID
    tours: Annotated[list[SeriesTour], Field(min_length=1, max_length=MAX_TOUR_COUNT)]


class SeriesDeletion(ResponseModel):
    deleted_count: int
    kept_count: int
