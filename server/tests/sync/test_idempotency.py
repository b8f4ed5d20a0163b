from tests.support.builders import (
    build_action,
    build_batch,
    build_scan,
    build_sequence,
    generate_id,
)
from tests.support.client import list_values, read_field_error
from tests.support.database import build_row_lock
from tourcheck.staff.models import StaffUser


def test_replay_returns_stored_result(guide, guest):
    action = build_scan(guest)
    first_result = guide.sync_action(action)

    assert guide.sync_action(action) == first_result


def test_replay_does_not_reapply_undone_check_in(guide, second_guide, guest):
    action = build_scan(guest)
    guide.sync_action(action)
    second_guide.set_status(second_guide.get_guest(guest), "booked")

    assert list_values(guide.sync_batch(action)["guests"], "status") == ["booked"]


def test_replay_returns_stored_rejection_after_reopen(supervisor, tour, guest, manifest):
    action = build_scan(guest)
    supervisor.sync_action(action)
    supervisor.reopen_tour(tour)

    assert supervisor.sync_action(action)["reason"] == "tour_closed"


def test_replay_names_user_of_first_close(supervisor, guide, tour, guest, manifest):
    action = build_scan(guest)
    guide.sync_action(action)
    supervisor.reopen_tour(tour)
    guide.close_tour(tour)

    assert guide.sync_action(action)["closed_by_name"] == "Sara"


def test_replay_returns_superseded_result_and_replaced_event(guide, second_guide, guest):
    second_guide.set_status(guest, "checked_in")
    actions = build_sequence(guest, "scan", "rejected")
    first_response = guide.sync_batch(*actions)

    assert guide.sync_batch(*actions) == first_response


def test_replay_in_new_session_returns_stored_result(guide, partner, guest):
    action = build_scan(guest)
    first_result = guide.sync_action(action)
    guide.post("/auth/logout")

    assert guide.sign_in(partner, "gina").sync_action(action) == first_result


def test_action_repeated_within_batch_is_applied_once(guide, tour, guest):
    scan = build_scan(guest)

    guide.sync_batch(scan, build_action(guest, "booked"), scan)

    assert list_values(guide.get_delta(tour)["events"], "to_status") == ["checked_in", "booked"]


def test_stored_result_is_not_returned_to_other_user(guide, other_partner_supervisor, guest):
    action = build_scan(guest)
    guide.sync_action(action)

    assert other_partner_supervisor.sync_action(action)["reason"] == "guest_not_found"


def test_client_event_id_of_other_users_event_returns_422(guide, second_guide, guest):
    scan = build_scan(guest)
    guide.sync_action(scan)
    rejection = {**build_action(guest, "rejected"), "client_event_id": scan["client_event_id"]}

    response = second_guide.post("/sync", json=build_batch(rejection))

    assert read_field_error(response) == (422, "invalid_input", "client_event_id")


def test_concurrent_replays_write_each_event_once(guide, database, tour, tour_lock, guest):
    actions = [build_scan(guest), build_action(guest, "booked"), build_action(guest, "no_show")]

    responses = database.race_requests(tour_lock, [lambda: guide.sync_batch(*actions)] * 2)

    events = guide.get_delta(tour)["events"]
    assert list_values(events, "to_status") == ["checked_in", "booked", "no_show"]
    assert responses[0] == responses[1]


def test_concurrent_replays_for_unknown_tour_are_both_rejected(guide, database, guest):
    action = build_scan(guest, tour_id=generate_id())
    user_lock = build_row_lock(StaffUser, guide.user_id)

    results = database.race_requests(user_lock, [lambda: guide.sync_action(action)] * 2)

    assert list_values(results, "reason") == ["guest_not_found", "guest_not_found"]
