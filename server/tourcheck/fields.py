"""Input field types and base models that several domains share."""

import re
from typing import Annotated, Self

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, model_validator

MAX_POSTGRES_INTEGER = 2**31 - 1
# Control characters other than whitespace, and lone surrogates. PostgreSQL stores neither
# NUL nor a surrogate.
FORBIDDEN_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff]")


def require_text(value: object) -> str:
    if not isinstance(value, str):
        raise ValueError(f"expected a string, got {type(value).__name__}")
    if match := FORBIDDEN_CHARACTER.search(value):
        raise ValueError(f"code point U+{ord(match.group()):04X} is not allowed")
    return value


def trim_text(value: object) -> str:
    return require_text(value).strip()


def collapse_whitespace(value: object) -> str:
    return " ".join(require_text(value).split())


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


Trimmed = BeforeValidator(trim_text)
SingleLine = BeforeValidator(collapse_whitespace)
BlankAsNone = BeforeValidator(convert_blank_to_none)

Name = Annotated[str, Field(min_length=1, max_length=80), SingleLine]
Version = Annotated[int, Field(strict=True, ge=0, le=MAX_POSTGRES_INTEGER)]


class ResponseModel(BaseModel):
    model_config = ConfigDict(from_attributes=True)


class Position(BaseModel):
    """The optional location stamp of a request that changes a guest's status."""

    lat: Annotated[float, Field(strict=True, ge=-90, le=90, allow_inf_nan=False)] | None = None
    lng: Annotated[float, Field(strict=True, ge=-180, le=180, allow_inf_nan=False)] | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self
