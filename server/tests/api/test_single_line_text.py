import pytest
from pydantic import TypeAdapter

from tests.support.cases import read_cases
from tourcheck.auth.schemas import InvitationCodeInput
from tourcheck.fields import Name, clean_single_line
from tourcheck.guests.schemas import BookingRef, Phone
from tourcheck.partners.schemas import PartnerCodeLookup
from tourcheck.schedule.schemas import MeetingPoint
from tourcheck.staff.schemas import Email, Username, UsernameLookup


@pytest.mark.parametrize("case", read_cases("single-line-text.json"), ids=lambda case: case["name"])
def test_text_is_cleaned(case):
    assert clean_single_line(case["text"]) == case["expected"]


@pytest.mark.parametrize(
    ("field_type", "text"),
    [
        (Name, "Ana"),
        (BookingRef, "K7M4QX"),
        (Phone, "+351912345678"),
        (MeetingPoint, "Pier 2"),
        (Username, "marta"),
        (UsernameLookup, "marta"),
        (Email, "kim@example.com"),
        (PartnerCodeLookup, "LISBON"),
        (InvitationCodeInput, "K7M4QX"),
    ],
)
def test_field_drops_invisible_characters(field_type, text):
    assert TypeAdapter(field_type).validate_python(f"\u202a{text}\u200b\n") == text


def test_optional_field_of_invisible_characters_is_none():
    assert TypeAdapter(BookingRef).validate_python("\u200b") is None
