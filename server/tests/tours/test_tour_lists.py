import pytest

from tests.support.cases import read_cases
from tests.support.client import list_values, read_field_error, read_json


def get_calendar(client, start_date, end_date):
    return client.get("/tours/calendar", params={"start_date": start_date, "end_date": end_date})


def test_list_is_ordered_by_departure_time(supervisor, guide):
    supervisor.create_tour(name="Afternoon", departure_time="14:15")
    supervisor.create_tour(name="Sunrise", departure_time="06:30")

    assert list_values(guide.list_tours(), "name") == ["Sunrise", "Afternoon"]


def test_list_omits_other_dates(guide, tour):
    assert guide.list_tours("2030-01-16") == []


@pytest.mark.parametrize("case", read_cases("totals.json"), ids=lambda case: case["name"])
def test_totals_match_shared_case(supervisor, tour, case):
    for guest_fields in case["guests"]:
        guest = supervisor.create_guest(tour, party_size=guest_fields["party_size"])
        supervisor.set_status(guest, guest_fields["status"])

    assert list_values(supervisor.list_tours(), "totals") == [case["expected_totals"]]


def test_calendar_counts_tours_in_inclusive_range(supervisor, guide):
    for tour_date in ["2029-12-31", "2030-01-01", "2030-04-10", "2030-04-10", "2030-04-11"]:
        supervisor.create_tour(tour_date=tour_date)

    assert read_json(get_calendar(guide, "2030-01-01", "2030-04-10")) == [
        {"tour_date": "2030-01-01", "tour_count": 1},
        {"tour_date": "2030-04-10", "tour_count": 2},
    ]


def test_calendar_omits_deleted_tour(supervisor, tour):
    supervisor.delete(f"/tours/{tour['id']}")

    assert read_json(get_calendar(supervisor, "2030-01-01", "2030-01-31")) == []


@pytest.mark.parametrize("end_date", ["2030-04-11", "2029-12-31"], ids=["101 days", "reversed"])
def test_calendar_returns_422_for_invalid_range(guide, end_date):
    response = get_calendar(guide, "2030-01-01", end_date)

    assert read_field_error(response) == (422, "invalid_input", "end_date")
