import pytest

from tests.support import builders
from tests.support.cases import read_cases
from tests.support.client import extract_invitation_code, read_field_error

LIMITS = read_cases("input-limits.json")
ASTRAL_CHARACTER = "\U0001f68c"

VALUES_AT_LIMIT = [
    pytest.param(case["field"], ASTRAL_CHARACTER * length, id=f"{case['field']}-{length}")
    for case in LIMITS["text_lengths"]
    for length in (case["min_length"], case["max_length"])
] + [
    (case["field"], value)
    for case in LIMITS["integer_ranges"]
    for value in (case["minimum"], case["maximum"])
]
VALUES_BEYOND_LIMIT = [
    pytest.param(case["field"], ASTRAL_CHARACTER * length, id=f"{case['field']}-{length}")
    for case in LIMITS["text_lengths"]
    for length in (case["min_length"] - 1, case["max_length"] + 1)
    if length >= 0
] + [
    (case["field"], value)
    for case in LIMITS["integer_ranges"]
    for value in (case["minimum"] - 1, case["maximum"] + 1)
]
TEXT_FIELDS = [case["field"] for case in LIMITS["text_lengths"]]


@pytest.fixture
def send_field(supervisor, partner, tour, guest, sent_mails):
    """Sends an otherwise valid request to a route that takes the field."""

    def send_tour(fields):
        return supervisor.post_escaped_json("/tours", builders.build_tour(**fields))

    def send_guest(fields):
        return supervisor.post_escaped_json("/guests", builders.build_guest(tour, **fields))

    def send_staff_user(fields):
        return supervisor.post_escaped_json("/staff", builders.build_staff_user(**fields))

    def send_rejection(fields):
        action = builders.build_action(guest, "rejected", **fields)
        return supervisor.post_escaped_json("/sync", builders.build_batch(action))

    def send_note(fields):
        path = f"/manifests/{supervisor.close_tour(tour)['id']}/notes"
        return supervisor.post_escaped_json(path, builders.build_note(**fields))

    def send_activation(fields):
        supervisor.invite_user()
        body = builders.build_activation(partner, extract_invitation_code(sent_mails[0].body))
        return supervisor.post_escaped_json("/auth/activate", {**body, **fields})

    senders_by_field = {
        **dict.fromkeys(
            ["name", "meeting_point", "capacity", "tour_date", "departure_time"], send_tour
        ),
        **dict.fromkeys(
            ["full_name", "booking_ref", "party_size", "phone", "remark", "qr_token"], send_guest
        ),
        **dict.fromkeys(["username", "display_name", "email"], send_staff_user),
        **dict.fromkeys(["reject_reason", "base_version", "lat", "created_at"], send_rejection),
        "text": send_note,
        "password": send_activation,
    }
    return lambda field, value: senders_by_field[field]({field: value})


@pytest.mark.parametrize(("field", "value"), VALUES_AT_LIMIT)
def test_value_at_limit_is_accepted(send_field, field, value):
    assert send_field(field, value).is_success


@pytest.mark.parametrize(("field", "value"), VALUES_BEYOND_LIMIT)
def test_value_beyond_limit_returns_422(send_field, field, value):
    assert read_field_error(send_field(field, value)) == (422, "invalid_input", field)


@pytest.mark.parametrize(
    ("field", "code_point"),
    [(field, "D800") for field in TEXT_FIELDS]
    + [(field, "0000") for field in ("reject_reason", "text", "password")],
)
def test_error_names_forbidden_code_point(send_field, field, code_point):
    response = send_field(field, f"valid{chr(int(code_point, 16))}length")

    assert response.json()["message"].endswith(f"code point U+{code_point} is not allowed")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "   "),
        ("full_name", "\u200b\u3164"),
        ("name", 5),
        ("capacity", 10**30),
        ("capacity", True),
        ("party_size", 1.5),
        ("tour_date", "0001-01-01"),
        ("tour_date", "9999-12-31"),
        ("tour_date", "2030-02-30"),
        ("departure_time", "24:00"),
        ("phone", "07700900412"),
        ("phone", "+4477009004121234"),
        ("qr_token", "too-short"),
        ("username", "two words"),
        ("email", "lena@example.com\r\nBcc: other@example.com"),
        ("base_version", 2**31),
        ("lat", float("nan")),
        ("lat", 90.1),
        ("created_at", "2030-01-15T08:42:00"),
    ],
)
def test_invalid_value_returns_422(send_field, field, value):
    assert read_field_error(send_field(field, value)) == (422, "invalid_input", field)
