from datetime import datetime, timedelta

import pytest

from tests.support.builders import build_action, build_scan, build_sequence
from tests.support.client import list_values, pick_fields
from tourcheck.clock import get_current_time


def test_late_change_is_offered_to_other_users(guide, second_guide, tour, guest, manifest):
    guide.sync_action(build_action(guest, "rejected"))

    [late_change] = second_guide.list_late_changes(tour)

    assert late_change == {
        "id": late_change["id"],
        "guest_id": guest["id"],
        "to_status": "rejected",
        "reject_reason": "No valid ticket",
        "method": "manual",
        "actor_name": "Gina",
        "at": late_change["at"],
    }


def test_late_change_time_cancels_device_clock_error(guide, tour, guest, manifest):
    start_time = get_current_time()
    scan = build_scan(guest, created_at="2001-05-05T08:00:00Z")

    guide.sync_action(scan, sent_at="2001-05-05T08:07:00Z")

    change_time = datetime.fromisoformat(guide.list_late_changes(tour)[0]["at"])
    assert start_time <= change_time + timedelta(minutes=7) <= get_current_time()


def test_result_names_user_who_closed_tour(guide, guest, manifest):
    result = guide.sync_action(build_scan(guest))

    assert pick_fields(result, "reason", "closed_by_name") == ("tour_closed", "Sara")


def test_late_change_keeps_guest_status(guide, guest, late_change):
    assert guide.get_guest(guest)["status"] == "no_show"


def test_late_change_increments_tour_version(guide, tour, manifest, late_change):
    assert guide.get_version(tour) == manifest["version"] + 1


def test_delta_at_current_version_contains_late_changes(guide, tour, late_change):
    delta = guide.get_delta(tour, since_version=guide.get_version(tour))

    assert delta["late_changes"] == [late_change]


def test_tour_list_counts_offers_of_all_batches_per_tour(supervisor, guide, database, tour):
    later_tour = supervisor.create_tour(departure_time="18:00")
    first_guest, *other_guests = database.insert_guests(tour, 3) + database.insert_guests(
        later_tour, 1
    )
    supervisor.close_tour(tour)
    supervisor.close_tour(later_tour)

    guide.sync_batch(*build_sequence(first_guest, "scan", "rejected"))
    guide.sync_batch(*map(build_scan, other_guests))

    assert list_values(supervisor.list_tours(), "late_change_count") == [3, 1]


@pytest.mark.parametrize(
    ("start_status", "steps", "expected_statuses"),
    [
        ("booked", ["scan", "rejected"], ["rejected"]),
        ("booked", ["scan", "booked"], []),
        ("booked", ["no_show"], []),
        ("checked_in", ["booked"], ["no_show"]),
        ("checked_in", ["booked", "scan"], []),
        ("rejected", ["scan"], []),
    ],
)
def test_last_late_change_is_offered_when_it_changes_status(
    guide, tour, guest, start_status, steps, expected_statuses
):
    seen_guest = guide.set_status(guest, start_status)
    guide.close_tour(tour)

    guide.sync_batch(*build_sequence(seen_guest, *steps))

    assert list_values(guide.list_late_changes(tour), "to_status") == expected_statuses


@pytest.mark.parametrize(
    ("steps", "expected_statuses"),
    [
        (["scan", "rejected"], ["superseded", "rejected"]),
        (["scan", "booked"], ["superseded", "rejected"]),
        (["scan", "booked", "no_show"], ["superseded", "superseded", "duplicate"]),
    ],
)
def test_earlier_results_are_superseded(guide, guest, manifest, steps, expected_statuses):
    response = guide.sync_batch(*build_sequence(guest, *steps))

    assert list_values(response["results"], "status") == expected_statuses


def test_current_status_is_no_duplicate_while_change_is_offered(second_guide, guest, late_change):
    assert second_guide.sync_action(build_action(guest, "no_show"))["reason"] == "tour_closed"


def test_scan_with_wrong_token_is_not_offered(guide, tour, guest, manifest):
    guide.sync_action(build_scan(guest, qr_token="wrong"))

    assert guide.list_late_changes(tour) == []


def test_undo_in_later_batch_removes_offer(guide, tour, guest, late_change):
    guide.sync_action(build_action(guest, "booked"))

    delta = guide.get_delta(tour)
    assert (delta["late_changes"], delta["tour"]["late_change_count"]) == ([], 0)


@pytest.mark.parametrize("steps", [["scan"], ["scan", "booked"], ["no_show"]])
def test_offered_check_in_survives_sequence_of_other_user(
    second_guide, tour, guest, late_change, steps
):
    second_guide.sync_batch(*build_sequence(guest, *steps))

    assert second_guide.list_late_changes(tour) == [late_change]


def test_event_of_earlier_close_is_part_of_history(supervisor, guide, tour, guest, manifest):
    supervisor.reopen_tour(tour)
    supervisor.close_tour(tour)

    guide.sync_action(build_action(guest, "rejected"))

    assert guide.list_late_changes(tour) == []


def test_replay_does_not_offer_discarded_change_again(guide, tour, guest, manifest):
    scan = build_scan(guest)
    guide.sync_action(scan)
    guide.resolve_late_changes(tour, discarded_changes=guide.list_late_changes(tour))

    guide.sync_action(scan)

    assert guide.list_late_changes(tour) == []


def test_override_deletes_late_changes_of_guest(guide, tour, guest, manifest, late_change):
    guide.create_note(manifest, guest_id=guest["id"], new_status="rejected")

    delta = guide.get_delta(tour)
    assert (delta["late_changes"], delta["tour"]["late_change_count"]) == ([], 0)


def test_note_without_status_keeps_late_change(guide, tour, guest, manifest, late_change):
    guide.create_note(manifest, guest_id=guest["id"])

    assert guide.list_late_changes(tour) == [late_change]
