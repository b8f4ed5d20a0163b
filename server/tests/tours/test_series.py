from datetime import date, timedelta

import pytest

from tests.support.builders import build_guest, build_series, generate_id
from tests.support.client import list_values, read_error, read_json, receive_message
from tests.support.database import build_row_lock
from tourcheck.partners.models import Partner
from tourcheck.tours.models import Tour

# Lisbon's clocks skip 01:00 to 02:00 on the second date.
SUNDAYS = ["2030-03-24", "2030-03-31", "2030-04-07"]


@pytest.fixture
def tours(supervisor):
    return supervisor.create_series(SUNDAYS)


def post_series(client, body):
    return client.post("/tours/batch", json=body)


def list_tour_dates(client):
    params = {"start_date": "2030-03-01", "end_date": "2030-04-30"}
    days = read_json(client.get("/tours/calendar", params=params))
    return [day["tour_date"] for day in days for _ in range(day["tour_count"])]


@pytest.mark.parametrize(
    ("tour_dates", "expected_departures"),
    [
        (["2030-03-24", "2030-03-31"], ["2030-03-24T15:00:00Z", "2030-03-31T14:00:00Z"]),
        (["2030-10-20", "2030-10-27"], ["2030-10-20T14:00:00Z", "2030-10-27T15:00:00Z"]),
    ],
)
def test_local_time_is_kept_across_daylight_saving(supervisor, tour_dates, expected_departures):
    tours = supervisor.create_series(tour_dates, departure_time="15:00")

    assert list_values(tours, "departure_at") == expected_departures


def test_skipped_time_names_its_date_and_creates_no_tour(supervisor):
    response = post_series(supervisor, build_series(SUNDAYS, departure_time="01:30"))

    assert read_error(response) == (422, "nonexistent_time")
    assert "2030-03-31" in response.json()["message"]
    assert list_tour_dates(supervisor) == []


@pytest.mark.parametrize(
    ("field_name", "value"), [("capacity", 0), ("name", " "), ("departure_time", "25:00")]
)
def test_invalid_value_names_its_field_and_date(supervisor, field_name, value):
    body = build_series(SUNDAYS)
    body["tours"][1][field_name] = value

    error = post_series(supervisor, body).json()

    assert (error["code"], error["field"]) == ("invalid_input", field_name)
    assert "2030-03-31" in error["message"]


def test_tour_that_is_not_an_object_returns_422(supervisor):
    body = {"series_id": generate_id(), "tours": [None]}

    assert read_error(post_series(supervisor, body)) == (422, "invalid_input")


@pytest.mark.parametrize(("tour_count", "expected_status"), [(0, 422), (366, 201), (367, 422)])
def test_series_has_1_to_366_tours(supervisor, tour_count, expected_status):
    tour_dates = [str(date(2030, 1, 1) + timedelta(days=index)) for index in range(tour_count)]

    assert post_series(supervisor, build_series(tour_dates)).status_code == expected_status


def test_retry_with_one_known_id_returns_stored_tours(supervisor, tours):
    body = build_series([*SUNDAYS, "2030-04-14"], name="Other name")
    body["series_id"] = tours[0]["series_id"]
    body["tours"][0]["id"] = tours[0]["id"]

    assert read_json(post_series(supervisor, body)) == tours


def test_concurrent_repeats_create_each_tour_once(supervisor, database, partner):
    body = build_series(SUNDAYS)

    responses = database.race_requests(
        build_row_lock(Partner, partner.id), [lambda: post_series(supervisor, body)] * 2
    )

    assert [response.status_code for response in responses] == [201, 201]
    assert list_tour_dates(supervisor) == SUNDAYS


def test_repeat_restores_no_deleted_tour(supervisor):
    body = build_series(SUNDAYS)
    post_series(supervisor, body)
    supervisor.delete_series(body["tours"][1])

    assert list_values(read_json(post_series(supervisor, body)), "tour_date") == SUNDAYS[:1]


def test_id_of_other_partner_returns_409(supervisor, other_partner_supervisor):
    body = build_series(SUNDAYS)
    post_series(supervisor, body)

    assert read_error(post_series(other_partner_supervisor, body)) == (409, "id_conflict")


def test_id_of_single_tour_returns_409(supervisor, tour):
    body = build_series(SUNDAYS[:1], id=tour["id"])

    assert read_error(post_series(supervisor, body)) == (409, "id_conflict")


def test_id_used_twice_returns_409_with_its_date(supervisor):
    response = post_series(supervisor, build_series(SUNDAYS, id=generate_id()))

    assert read_error(response) == (409, "id_conflict")
    assert "2030-03-31" in response.json()["message"]


def test_create_and_delete_publish_one_message_each(supervisor, guide):
    with guide.open_socket() as socket:
        supervisor.delete_series(supervisor.create_series(SUNDAYS)[0])
        supervisor.update_user(guide.user_id, role="supervisor")

        message_types = [receive_message(socket)["type"] for _ in range(3)]

    assert message_types == ["schedule_changed", "schedule_changed", "user_changed"]


def test_delete_keeps_earlier_tours(supervisor, tours):
    assert supervisor.delete_series(tours[1]) == {"deleted_count": 2, "kept_count": 0}
    assert list_tour_dates(supervisor) == SUNDAYS[:1]


@pytest.mark.parametrize("booked_index", [0, 1])
def test_delete_keeps_tour_with_bookings(supervisor, tours, booked_index):
    supervisor.create_guest(tours[booked_index])

    assert supervisor.delete_series(tours[0]) == {"deleted_count": 2, "kept_count": 1}
    assert list_tour_dates(supervisor) == [SUNDAYS[booked_index]]


def test_delete_keeps_closed_tour(supervisor, tours):
    supervisor.close_tour(tours[1])

    assert supervisor.delete_series(tours[0]) == {"deleted_count": 2, "kept_count": 1}


def test_delete_keeps_tour_that_is_booked_concurrently(supervisor, database, tours):
    requests = [
        lambda: supervisor.post("/guests", json=build_guest(tours[1])),
        lambda: supervisor.delete_series(tours[0]),
    ]

    database.race_requests(build_row_lock(Tour, tours[1]["id"]), requests)

    assert list_tour_dates(supervisor) == [SUNDAYS[1]]


def test_delete_keeps_other_series(supervisor, tours):
    supervisor.delete_series(supervisor.create_series(SUNDAYS)[0])

    assert list_tour_dates(supervisor) == SUNDAYS


def test_delete_keeps_same_series_id_of_other_partner(supervisor, other_partner_supervisor, tours):
    body = {**build_series(SUNDAYS), "series_id": tours[0]["series_id"]}
    post_series(other_partner_supervisor, body)

    other_partner_supervisor.delete_series(body["tours"][0])

    assert list_tour_dates(supervisor) == SUNDAYS


def test_delete_of_tour_without_series_deletes_only_that_tour(supervisor, tour):
    supervisor.create_tour(tour_date=SUNDAYS[0])

    assert supervisor.delete_series(tour) == {"deleted_count": 1, "kept_count": 0}


def test_repeated_delete_returns_same_counts(supervisor, tours):
    supervisor.create_guest(tours[2])
    supervisor.delete_series(tours[0])

    assert supervisor.delete_series(tours[0]) == {"deleted_count": 2, "kept_count": 1}
