from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, BeforeValidator, Field

from tourcheck.fields import Name, ResponseModel, Trimmed, clean_single_line


def normalize_partner_code(value: object) -> str:
    return clean_single_line(value).upper()


def normalize_time_zone(time_zone: str) -> str:
    # The app's Intl.DateTimeFormat does not know these two entries of the zone database.
    for name in available_timezones() - {"Factory", "localtime"}:
        if name.lower() == time_zone.lower():
            return name
    raise ValueError(f"{time_zone!r} is not an IANA time zone, such as Europe/Lisbon")


PartnerCodeLookup = Annotated[str, BeforeValidator(normalize_partner_code)]
PartnerCode = Annotated[
    str, Field(pattern=r"^[A-Z0-9_-]{1,40}$"), BeforeValidator(normalize_partner_code)
]


class PartnerCreate(BaseModel):
    name: Name
    code: PartnerCode
    time_zone: Annotated[str, Trimmed, AfterValidator(normalize_time_zone)]


class Partner(ResponseModel):
    id: UUID
    name: str
    code: str
    time_zone: str
