"""Input field types and base models that several domains share."""

import re
from typing import Annotated, Self

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, model_validator

MAX_POSTGRES_INTEGER = 2**31 - 1
# Control characters other than whitespace, and lone surrogates. PostgreSQL stores neither
# NUL nor a surrogate.
FORBIDDEN_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff]")

# lib/domain/textCleaning.js has the same rules, and tests/cases/single-line-text.json tests both.
# Control characters other than whitespace, soft hyphen, Hangul fillers, zero-width spaces,
# direction marks, byte order mark and object placeholders.
INVISIBLE_CHARACTER = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u200b"
    r"\u200e\u200f\u202a-\u202e\u2060-\u206f\u3164\ufeff\uffa0\ufff9-\ufffc]"
)
WHITESPACE = re.compile(r"[\s\u2800]+")
# Joiners, variation selectors and tags modify the preceding character, and none below U+0600
# needs them.
STRAY_MODIFIER = re.compile(
    r"(?<![\u0600-\U0010ffff])[\u180b-\u180f\u200c\u200d\ufe00-\ufe0f\U000e0000-\U000e01ef]+"
)
# The scripts from Arabic to Myanmar, Khmer, Mongolian and emoji need joiners.
STRAY_JOINER = re.compile(
    r"(?<![\u0600-\u109f\u1780-\u18af\u2600-\u27bf\ufe0f\U0001f000-\U0001faff])[\u200c\u200d]"
)


def require_text(value: object) -> str:
    if not isinstance(value, str):
        raise ValueError(f"expected a string, got {type(value).__name__}")
    if match := FORBIDDEN_CHARACTER.search(value):
        raise ValueError(f"code point U+{ord(match.group()):04X} is not allowed")
    return value


def trim_text(value: object) -> str:
    return require_text(value).strip()


def clean_single_line(value: object) -> str:
    """Remove invisible characters, and turn each run of whitespace into one space."""
    text = require_text(INVISIBLE_CHARACTER.sub("", value) if isinstance(value, str) else value)
    text = STRAY_MODIFIER.sub("", WHITESPACE.sub(" ", text))
    return " ".join(STRAY_JOINER.sub("", text).split())


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not clean_single_line(value) else value


Trimmed = BeforeValidator(trim_text)
SingleLine = BeforeValidator(clean_single_line)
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
