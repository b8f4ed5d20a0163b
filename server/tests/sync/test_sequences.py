"""`guide` syncs actions that it made offline, after `second_guide` has changed the same guest."""

import pytest

from tests.support.builders import build_action, build_scan, build_sequence
from tests.support.client import list_values


def list_outcomes(response):
    return [result["reason"] or result["status"] for result in response["results"]]


@pytest.mark.parametrize("undone_status", ["checked_in", "no_show"])
@pytest.mark.parametrize("unseen_status", ["checked_in", "rejected"])
def test_undone_action_keeps_unseen_change(
    guide, second_guide, guest, undone_status, unseen_status
):
    changed_guest = second_guide.set_status(guest, unseen_status)

    response = guide.sync_batch(*build_sequence(guest, undone_status, "booked"))

    assert response["guests"] == [changed_guest]


@pytest.mark.parametrize(
    ("unseen_steps", "steps", "expected_outcomes"),
    [
        (["scan"], ["scan", "booked"], ["superseded", "guest_changed"]),
        (["scan", "booked"], ["scan", "booked"], ["superseded", "duplicate"]),
        (["scan"], ["no_show", "booked", "rejected"], ["superseded", "superseded", "applied"]),
        (["scan"], ["no_show", "scan"], ["superseded", "duplicate"]),
        (["scan"], ["booked", "no_show"], ["superseded", "invalid_transition"]),
        (["rejected"], ["no_show", "scan"], ["superseded", "guest_rejected"]),
    ],
)
def test_last_action_decides_sequence(
    guide, second_guide, guest, unseen_steps, steps, expected_outcomes
):
    second_guide.sync_batch(*build_sequence(guest, *unseen_steps))

    response = guide.sync_batch(*build_sequence(guest, *steps))

    assert list_outcomes(response) == expected_outcomes


def test_guest_changed_result_contains_unseen_event(guide, second_guide, guest):
    unseen_event = second_guide.sync_action(build_scan(guest))["event"]

    response = guide.sync_batch(*build_sequence(guest, "scan", "booked"))

    assert list_values(response["results"], "event") == [None, unseen_event]


def test_start_status_is_status_at_base_version(guide, second_guide, guest):
    checked_in_guest = guide.set_status(guest, "checked_in")
    second_guide.set_status(checked_in_guest, "rejected")

    response = guide.sync_batch(*build_sequence(checked_in_guest, "booked", "checked_in"))

    assert list_outcomes(response) == ["superseded", "guest_changed"]


def test_undo_in_later_batch_keeps_unseen_check_in(guide, second_guide, guest):
    second_guide.set_status(guest, "checked_in")
    guide.sync_action(build_scan(guest))

    assert list_outcomes(guide.sync_batch(build_action(guest, "booked"))) == ["guest_changed"]


def test_undo_after_replayed_scan_keeps_unseen_rejection(guide, second_guide, guest):
    scan, undo = build_sequence(guest, "scan", "booked")
    second_guide.set_status(guide.sync_batch(scan)["guests"][0], "rejected")

    assert list_outcomes(guide.sync_batch(scan, undo)) == ["applied", "guest_changed"]


def test_undo_after_replayed_scan_is_applied_without_unseen_event(guide, guest):
    scan, undo = build_sequence(guest, "scan", "booked")
    guide.sync_action(scan)

    assert list_outcomes(guide.sync_batch(scan, undo)) == ["applied", "applied"]


def test_wrong_token_in_last_action_applies_no_earlier_action(guide, second_guide, guest):
    second_guide.set_status(guest, "checked_in")
    actions = [*build_sequence(guest, "rejected", "booked"), build_scan(guest, qr_token="wrong")]

    response = guide.sync_batch(*actions)

    assert list_outcomes(response) == ["superseded", "superseded", "invalid_qr_token"]


def test_wrong_token_in_earlier_action_is_superseded(guide, second_guide, guest):
    second_guide.set_status(guest, "checked_in")
    actions = [build_scan(guest, qr_token="wrong"), build_action(guest, "rejected")]

    assert list_outcomes(guide.sync_batch(*actions)) == ["superseded", "applied"]


def test_interleaved_guests_are_decided_separately(guide, second_guide, database, tour):
    guests = database.insert_guests(tour, 2)
    second_guide.set_status(guests[0], "rejected")
    actions = [build_action(guest, status) for status in ["no_show", "booked"] for guest in guests]

    response = guide.sync_batch(*actions)

    assert list_outcomes(response) == ["superseded", "applied", "guest_changed", "applied"]


def test_events_of_interleaved_guests_are_in_batch_order(guide, database, tour):
    guests = database.insert_guests(tour, 2)
    actions = [build_action(guest, status) for status in ["no_show", "booked"] for guest in guests]

    guide.sync_batch(*actions)

    events = guide.get_delta(tour)["events"]
    assert list_values(events, "client_event_id") == list_values(actions, "client_event_id")
