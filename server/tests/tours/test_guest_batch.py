from unittest.mock import patch

import pytest

from tests.support.builders import build_guest, generate_id, generate_qr_token
from tests.support.client import list_values, pick_fields, read_error, read_field_error, read_json


@pytest.fixture
def tour(supervisor):
    return supervisor.create_tour(capacity=5)


@pytest.fixture
def rows(tour):
    return [build_guest(tour, full_name="Mei Chen"), build_guest(tour, full_name="Ana Silva")]


def test_guests_are_booked_in_request_order(supervisor, tour, rows):
    guests = read_json(supervisor.request_guests(tour, rows))

    assert [pick_fields(guest, "full_name", "status", "version") for guest in guests] == [
        ("Mei Chen", "booked", 2),
        ("Ana Silva", "booked", 3),
    ]
    assert supervisor.get_delta(tour)["guests"] == guests


def test_generated_booking_refs_skip_those_of_other_rows(supervisor, tour, rows):
    rows.append(build_guest(tour, booking_ref="aa"))

    with patch("tourcheck.guests.service.derive_code", side_effect=["AA", "BB", "BB", "CC"]):
        guests = read_json(supervisor.request_guests(tour, rows))

    assert list_values(guests, "booking_ref") == ["BB", "CC", "aa"]


@pytest.mark.parametrize(
    ("field_name", "values", "expected_error"),
    [
        ("full_name", ["Ana", " "], (422, "invalid_input")),
        ("booking_ref", ["AB-1", "ab-1"], (409, "duplicate_booking_ref")),
        ("party_size", [3, 3], (409, "capacity_exceeded")),
        ("id", [generate_id()] * 2, (409, "id_conflict")),
        ("qr_token", [generate_qr_token()] * 2, (409, "id_conflict")),
    ],
)
def test_error_names_row_index_and_adds_no_guest(
    supervisor, tour, field_name, values, expected_error
):
    rows = [build_guest(tour, **{field_name: value}) for value in values]

    response = supervisor.request_guests(tour, rows)

    assert read_error(response) == expected_error
    assert response.json()["message"].startswith(f"body.guests.1.{field_name}: ")
    assert supervisor.get_delta(tour)["guests"] == []


def test_batch_returns_409_for_booking_ref_on_tour(supervisor, tour, guest):
    rows = [build_guest(tour, booking_ref=guest["booking_ref"].upper())]

    assert read_error(supervisor.request_guests(tour, rows)) == (409, "duplicate_booking_ref")


def test_capacity_includes_guests_on_tour(supervisor, tour, guest):
    rows = [build_guest(tour, party_size=5)]

    assert read_error(supervisor.request_guests(tour, rows)) == (409, "capacity_exceeded")


def test_batch_takes_seats_and_booking_ref_of_deleted_guest(supervisor, tour, guest):
    supervisor.delete(f"/guests/{guest['id']}")
    rows = [build_guest(tour, party_size=5, booking_ref=guest["booking_ref"])]

    assert supervisor.request_guests(tour, rows).status_code == 201


def test_batch_returns_409_for_id_on_other_tour(supervisor, guest):
    other_tour = supervisor.create_tour()
    rows = [build_guest(other_tour, id=guest["id"])]

    assert read_error(supervisor.request_guests(other_tour, rows)) == (409, "id_conflict")


def test_batch_returns_409_for_closed_tour(supervisor, tour, manifest, rows):
    assert read_error(supervisor.request_guests(tour, rows)) == (409, "tour_closed")


def test_batch_returns_422_above_1000_rows(supervisor, tour):
    response = supervisor.request_guests(tour, [build_guest(tour)] * 1001)

    assert read_field_error(response) == (422, "invalid_input", "guests")


def test_retry_after_close_returns_stored_guests(supervisor, tour, rows):
    supervisor.request_guests(tour, rows)
    supervisor.close_tour(tour)

    guests = read_json(supervisor.request_guests(tour, rows))

    assert list_values(guests, "status") == ["no_show", "no_show"]


def test_retry_does_not_restore_deleted_guest(supervisor, tour, rows):
    supervisor.request_guests(tour, rows)
    supervisor.delete(f"/guests/{rows[0]['id']}")

    guests = read_json(supervisor.request_guests(tour, rows))

    assert list_values(guests, "full_name") == ["Ana Silva"]


def test_concurrent_retries_add_each_guest_once(supervisor, database, tour, tour_lock, rows):
    requests = [lambda: supervisor.request_guests(tour, rows)] * 2

    first_response, second_response = database.race_requests(tour_lock, requests)

    assert read_json(first_response) == read_json(second_response)
    assert supervisor.get_version(tour) == 3
