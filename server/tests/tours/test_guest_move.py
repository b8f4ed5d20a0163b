import pytest

from tests.support.builders import build_move, build_scan
from tests.support.client import pick_fields, read_error, read_field_error, read_json

DETAIL_FIELDS = ("full_name", "phone", "party_size", "booking_ref", "remark")


@pytest.fixture
def guest(supervisor, tour):
    return supervisor.create_guest(tour, party_size=4, phone="+447700900412", remark="Wheelchair")


@pytest.fixture
def target_tour(supervisor):
    return supervisor.create_tour(capacity=5)


def request_move(client, guest, body):
    return client.post(f"/guests/{guest['id']}/move", json=body)


def count_people(client, *tours):
    return [client.get_delta(tour)["tour"]["totals"]["pax_expected"] for tour in tours]


def test_move_frees_seats_in_one_tour_and_takes_them_in_other(supervisor, tour, target_tour, guest):
    request_move(supervisor, guest, build_move(target_tour))

    assert count_people(supervisor, tour, target_tour) == [0, 4]


def test_moved_guest_keeps_details_and_previous_token(supervisor, target_tour, guest):
    moved_guest = read_json(request_move(supervisor, guest, build_move(target_tour)))

    assert pick_fields(moved_guest, *DETAIL_FIELDS) == pick_fields(guest, *DETAIL_FIELDS)
    assert moved_guest["previous_qr_token"] == guest["qr_token"]


def test_rejected_guest_is_booked_after_move(supervisor, target_tour, guest):
    supervisor.set_status(guest, "rejected")

    moved_guest = read_json(request_move(supervisor, guest, build_move(target_tour)))

    assert pick_fields(moved_guest, "status", "reject_reason") == ("booked", None)


def test_scan_of_old_pass_is_rejected(supervisor, guide, target_tour, guest):
    request_move(supervisor, guest, build_move(target_tour))

    assert guide.sync_action(build_scan(guest))["reason"] == "guest_not_found"


def test_move_above_capacity_keeps_booking(supervisor, tour, target_tour, guest):
    supervisor.create_guest(target_tour, party_size=2)

    response = request_move(supervisor, guest, build_move(target_tour))

    assert read_error(response) == (409, "capacity_exceeded")
    assert count_people(supervisor, tour, target_tour) == [4, 2]


def test_move_returns_409_for_booking_ref_on_target_tour(supervisor, target_tour, guest):
    supervisor.create_guest(target_tour, booking_ref=guest["booking_ref"].lower())

    response = request_move(supervisor, guest, build_move(target_tour))

    assert read_error(response) == (409, "duplicate_booking_ref")


def test_move_returns_409_for_checked_in_guest(supervisor, target_tour, guest):
    supervisor.set_status(guest, "checked_in")

    response = request_move(supervisor, guest, build_move(target_tour))

    assert read_error(response) == (409, "guest_checked_in")


@pytest.mark.parametrize("fixture_name", ["tour", "target_tour"])
def test_move_returns_409_for_closed_tour(request, supervisor, target_tour, guest, fixture_name):
    supervisor.close_tour(request.getfixturevalue(fixture_name))

    response = request_move(supervisor, guest, build_move(target_tour))

    assert read_error(response) == (409, "tour_closed")


def test_move_returns_409_for_own_id(supervisor, target_tour, guest):
    response = request_move(supervisor, guest, build_move(target_tour, id=guest["id"]))

    assert read_error(response) == (409, "id_conflict")


def test_move_returns_409_for_id_of_other_guest(supervisor, target_tour, guest):
    other_guest = supervisor.create_guest(target_tour)

    response = request_move(supervisor, guest, build_move(target_tour, id=other_guest["id"]))

    assert read_error(response) == (409, "id_conflict")


def test_move_returns_422_for_same_tour(supervisor, tour, guest):
    response = request_move(supervisor, guest, build_move(tour))

    assert read_field_error(response) == (422, "invalid_input", "tour_id")


@pytest.mark.parametrize("fixture_name", ["supervisor", "other_partner_supervisor"])
def test_move_between_partners_returns_404(request, other_partner_supervisor, guest, fixture_name):
    body = build_move(other_partner_supervisor.create_tour())

    response = request_move(request.getfixturevalue(fixture_name), guest, body)

    assert read_error(response) == (404, "not_found")


def test_retry_returns_moved_guest_after_source_tour_is_deleted(
    supervisor, tour, target_tour, guest
):
    body = build_move(target_tour)
    moved_guest = read_json(request_move(supervisor, guest, body))
    supervisor.delete(f"/tours/{tour['id']}")

    assert read_json(request_move(supervisor, guest, body)) == moved_guest


def test_concurrent_moves_create_one_booking(supervisor, database, tour_lock, target_tour, guest):
    requests = [lambda: request_move(supervisor, guest, build_move(target_tour))] * 2

    responses = database.race_requests(tour_lock, requests)

    assert sorted(response.status_code for response in responses) == [201, 404]


def test_concurrent_moves_in_opposite_directions_succeed(
    supervisor, database, tour, tour_lock, target_tour, guest
):
    other_guest = supervisor.create_guest(target_tour)
    requests = [
        lambda: request_move(supervisor, guest, build_move(target_tour)),
        lambda: request_move(supervisor, other_guest, build_move(tour)),
    ]

    responses = database.race_requests(tour_lock, requests)

    assert [response.status_code for response in responses] == [201, 201]
