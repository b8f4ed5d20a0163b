import pytest

from tests.support.builders import build_guest, build_tour
from tests.support.client import list_values, pick_fields, read_error, read_field_error, read_json
from tests.support.database import build_row_lock
from tourcheck.partners.models import Partner


def patch_tour(client, tour, **changes):
    return client.patch(f"/tours/{tour['id']}", json=changes)


def test_new_tour_is_open_at_version_1(tour):
    assert pick_fields(tour, "status", "version", "closed_at") == ("open", 1, None)


def test_name_whitespace_is_collapsed(supervisor):
    assert supervisor.create_tour(name="  Old   Town\nWalk ")["name"] == "Old Town Walk"


def test_repeated_create_returns_existing_tour(supervisor, tour):
    assert supervisor.create_tour(id=tour["id"], name="Other name") == tour


def test_concurrent_creates_with_one_id_write_one_tour(supervisor, database, partner):
    body = build_tour()

    database.race_requests(
        build_row_lock(Partner, partner.id), [lambda: supervisor.create_tour(**body)] * 3
    )

    assert list_values(supervisor.list_tours(), "id") == [body["id"]]


def test_create_returns_409_for_id_of_other_partner(other_partner_supervisor, tour):
    response = other_partner_supervisor.post("/tours", json=build_tour(id=tour["id"]))

    assert read_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("tour_date", "departure_time", "expected_departure_at"),
    [
        pytest.param("2030-01-15", "08:42", "2030-01-15T16:42:00Z", id="standard time"),
        pytest.param("2030-07-15", "23:50", "2030-07-16T06:50:00Z", id="daylight saving time"),
        pytest.param("2030-11-03", "01:30", "2030-11-03T08:30:00Z", id="repeated hour"),
    ],
)
def test_departure_time_is_in_partner_time_zone(
    create_user_client, database, tour_date, departure_time, expected_departure_at
):
    client = create_user_client(database.insert_partner("America/Los_Angeles"), "sam", "supervisor")

    tour = client.create_tour(tour_date=tour_date, departure_time=departure_time)

    assert tour["departure_at"] == expected_departure_at


def test_time_skipped_by_daylight_saving_returns_422(supervisor):
    body = build_tour(tour_date="2030-03-31", departure_time="01:30")

    response = supervisor.post("/tours", json=body)

    assert read_field_error(response) == (422, "nonexistent_time", "departure_time")


def test_update_changes_only_given_fields(supervisor, tour):
    response = patch_tour(supervisor, tour, name="Sunset Cruise")

    changes = {"name": "Sunset Cruise", "version": 2, "bookings_version": 2}
    assert read_json(response) == {**tour, **changes}


def test_date_change_keeps_local_departure_time(supervisor, tour):
    response = patch_tour(supervisor, tour, tour_date="2030-07-15")

    assert read_json(response)["departure_at"] == "2030-07-15T08:00:00Z"


@pytest.mark.parametrize("value", [None, " "])
def test_null_or_blank_clears_meeting_point(supervisor, value):
    tour = supervisor.create_tour(meeting_point="Pier 2")

    assert read_json(patch_tour(supervisor, tour, meeting_point=value))["meeting_point"] is None


@pytest.mark.parametrize(("field", "value"), [("name", None), ("status", "closed")])
def test_invalid_update_returns_422(supervisor, tour, field, value):
    response = patch_tour(supervisor, tour, **{field: value})

    assert read_field_error(response) == (422, "invalid_input", field)


def test_capacity_can_be_lowered_to_pax_expected(supervisor, tour):
    supervisor.create_guest(tour, party_size=14)

    assert read_json(patch_tour(supervisor, tour, capacity=14))["capacity"] == 14


def test_capacity_below_pax_expected_returns_409(supervisor, tour):
    supervisor.create_guest(tour, party_size=14)

    response = patch_tour(supervisor, tour, capacity=13)

    assert read_field_error(response) == (409, "capacity_exceeded", "capacity")


def test_deleted_tour_is_not_listed(supervisor, tour, guest):
    supervisor.delete(f"/tours/{tour['id']}")

    assert supervisor.list_tours() == []


def test_delete_returns_409_with_checked_in_guest(supervisor, tour, guest):
    supervisor.set_status(guest, "checked_in")

    response = supervisor.delete(f"/tours/{tour['id']}")

    assert read_error(response) == (409, "tour_has_checked_in_guests")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
@pytest.mark.parametrize(
    ("path", "changes"),
    [("/tours/{tour_id}", {"capacity": 7}), ("/guests/{id}", {"party_size": 7})],
)
def test_closed_tour_refuses_edit(supervisor, guest, manifest, method, path, changes):
    response = supervisor.request(method, path.format(**guest), json=changes)

    assert read_error(response) == (409, "tour_closed")


def test_closed_tour_refuses_new_guest(supervisor, tour, manifest):
    assert read_error(supervisor.post("/guests", json=build_guest(tour))) == (409, "tour_closed")
