from itertools import product

import pytest

from tests.support.builders import build_action, build_scan, build_sequence
from tests.support.client import list_values, pick_fields, read_error
from tourcheck.late_changes.models import LateChange


@pytest.fixture
def tour(supervisor):
    """In July, when the partner's time zone is one hour ahead of UTC."""
    return supervisor.create_tour(tour_date="2030-07-15")


@pytest.fixture
def late_changes(supervisor, guide, database, tour):
    guests = database.insert_guests(tour, 20)
    supervisor.close_tour(tour)
    guide.sync_batch(*map(build_scan, guests))
    return guide.list_late_changes(tour)


def set_change_times(database, tour, timestamp="2030-07-15T07:44:00Z"):
    database.update_rows(LateChange, LateChange.tour_id == tour["id"], at=timestamp)


def list_statuses(client, tour, guests):
    statuses_by_id = {guest["id"]: guest["status"] for guest in client.get_delta(tour)["guests"]}
    return [statuses_by_id[guest["id"]] for guest in guests]


def test_one_request_records_all_scans_of_offline_device(guide, second_guide, database, tour):
    guests = database.insert_guests(tour, 15)
    second_guide.sync_batch(*map(build_scan, guests[10:]))
    second_guide.close_tour(tour)
    guide.sync_batch(*map(build_scan, guests[:10]))

    resolved_tour = second_guide.record_all_late_changes(tour)

    assert (resolved_tour["totals"]["checked_in"], resolved_tour["late_change_count"]) == (15, 0)


def test_recording_sets_final_status_of_each_sequence(guide, second_guide, database, tour):
    guests = database.insert_guests(tour, 3)
    checked_in_guest = guide.set_status(guests[2], "checked_in")
    second_guide.close_tour(tour)
    guide.sync_batch(
        *build_sequence(guests[0], "scan", "rejected"),
        *build_sequence(guests[1], "scan", "booked"),
        *build_sequence(checked_in_guest, "booked", "scan"),
    )

    guide.record_all_late_changes(tour)

    assert list_statuses(guide, tour, guests) == ["rejected", "no_show", "checked_in"]


def test_recording_equals_syncing_before_close(supervisor, guide, second_guide, database, tour):
    scenarios = list(product(["scan", "booked", "checked_in", "no_show", "rejected"], repeat=3))

    def sync_scenarios(guests):
        pairs = zip(guests, scenarios, strict=True)
        sequences = [build_sequence(guest, *steps) for guest, steps in pairs]
        guide.sync_batch(*[sequence[0] for sequence in sequences])
        second_guide.sync_batch(*[action for sequence in sequences for action in sequence[1:]])

    reference_tour = supervisor.create_tour()
    reference_guests = database.insert_guests(reference_tour, len(scenarios))
    sync_scenarios(reference_guests)
    supervisor.close_tour(reference_tour)
    guests = database.insert_guests(tour, len(scenarios))
    supervisor.close_tour(tour)
    sync_scenarios(guests)

    supervisor.record_all_late_changes(tour)

    expected_statuses = list_statuses(supervisor, reference_tour, reference_guests)
    assert list_statuses(supervisor, tour, guests) == expected_statuses


def test_recording_adds_override_note_of_resolving_user(second_guide, tour, guest, late_change):
    second_guide.record_all_late_changes(tour)

    [note] = second_guide.get_delta(tour)["notes"]
    assert pick_fields(note, "guest_id", "actor_name") == (guest["id"], "Tom")
    assert pick_fields(note, "from_status", "new_status") == ("no_show", "checked_in")


def test_recording_writes_override_event(guide, tour, late_change):
    guide.record_all_late_changes(tour)

    assert list_values(guide.get_delta(tour)["events"], "method") == ["close", "override"]


def test_recording_does_not_change_snapshot(guide, tour, manifest, late_change):
    guide.record_all_late_changes(tour)

    assert guide.get_delta(tour)["manifest"] == manifest


def test_recorded_check_in_keeps_its_time(guide, database, tour, guest, late_change):
    set_change_times(database, tour, "2030-07-15T07:44:00Z")

    guide.record_all_late_changes(tour)

    assert guide.get_guest(guest)["checked_in_at"] == "2030-07-15T07:44:00Z"


def test_recorded_rejection_keeps_reason(guide, tour, guest, manifest):
    guide.sync_action(build_action(guest, "rejected"))

    guide.record_all_late_changes(tour)

    assert guide.get_guest(guest)["reject_reason"] == "No valid ticket"


@pytest.mark.parametrize(
    ("start_status", "steps", "expected_text"),
    [
        ("booked", ["scan"], "scanned by Gina at 08:44."),
        ("booked", ["checked_in"], "checked in manually by Gina at 08:44."),
        ("booked", ["rejected"], "rejected by Gina at 08:44. Reason: No valid ticket"),
        ("checked_in", ["booked"], "set back to booked by Gina at 08:44."),
        ("checked_in", ["booked", "no_show"], "marked no-show by Gina at 08:44."),
    ],
)
def test_note_names_actor_method_and_local_time(
    supervisor, guide, database, tour, guest, start_status, steps, expected_text
):
    seen_guest = guide.set_status(guest, start_status)
    supervisor.close_tour(tour)
    guide.sync_batch(*build_sequence(seen_guest, *steps))
    set_change_times(database, tour)

    supervisor.record_all_late_changes(tour)

    assert guide.get_delta(tour)["notes"][0]["text"] == f"Synced after the close: {expected_text}"


def test_note_names_local_date_that_differs_from_tour_date(guide, database, tour, late_change):
    set_change_times(database, tour, "2030-07-15T23:10:00Z")

    guide.record_all_late_changes(tour)

    assert guide.get_delta(tour)["notes"][0]["text"].endswith("by Gina on 16 Jul at 00:10.")


def test_discarding_keeps_guest_status(guide, tour, guest, late_change):
    guide.resolve_late_changes(tour, discarded_changes=[late_change])

    assert guide.get_guest(guest)["status"] == "no_show"


def test_discarding_adds_note_without_status(guide, database, tour, guest, late_change):
    set_change_times(database, tour)

    guide.resolve_late_changes(tour, discarded_changes=[late_change])

    [note] = guide.get_delta(tour)["notes"]
    assert pick_fields(note, "guest_id", "new_status", "text") == (
        guest["id"],
        None,
        "Discarded 1 change that synced after the close: José Díaz (scanned by Gina at 08:44).",
    )


def test_discard_note_counts_changes_beyond_its_length_limit(guide, database, tour, late_changes):
    set_change_times(database, tour)

    guide.resolve_late_changes(tour, discarded_changes=late_changes)

    [note] = guide.get_delta(tour)["notes"]
    assert note["text"].endswith("(scanned by Gina at 08:44) and 9 more.")


def test_unlisted_changes_stay_offered(guide, tour, late_changes):
    guide.resolve_late_changes(tour, late_changes[:5], late_changes[5:18])

    delta = guide.get_delta(tour)
    assert (delta["late_changes"], delta["tour"]["late_change_count"]) == (late_changes[18:], 2)


def test_discarding_does_not_offer_earlier_change_of_guest(guide, tour, guest, manifest):
    guide.sync_batch(*build_sequence(guest, "scan", "rejected"))

    guide.resolve_late_changes(tour, discarded_changes=guide.list_late_changes(tour))

    assert guide.list_late_changes(tour) == []


@pytest.mark.parametrize("parameter_name", ["recorded_changes", "discarded_changes"])
def test_resolved_id_is_skipped(guide, tour, late_change, parameter_name):
    resolved_tour = guide.record_all_late_changes(tour)

    assert guide.resolve_late_changes(tour, **{parameter_name: [late_change]}) == resolved_tour


@pytest.mark.parametrize("parameter_name", ["recorded_changes", "discarded_changes"])
def test_replaced_id_is_skipped(guide, second_guide, tour, guest, late_change, parameter_name):
    guide.sync_action(build_action(guest, "rejected"))
    delta = guide.get_delta(tour)

    second_guide.resolve_late_changes(tour, **{parameter_name: [late_change]})

    assert guide.get_delta(tour) == delta


def test_id_of_other_tour_is_skipped(other_partner_supervisor, guide, tour, late_change):
    other_tour = other_partner_supervisor.create_tour()
    other_partner_supervisor.close_tour(other_tour)

    other_partner_supervisor.resolve_late_changes(other_tour, [late_change])

    assert guide.list_late_changes(tour) == [late_change]


def test_concurrent_requests_record_change_once(guide, database, tour, tour_lock, late_change):
    database.race_requests(tour_lock, [lambda: guide.resolve_late_changes(tour, [late_change])] * 2)

    assert len(guide.get_delta(tour)["notes"]) == 1


def test_id_in_both_lists_returns_422(guide, tour, late_change):
    response = guide.request_resolve(tour, [late_change], [late_change])

    assert read_error(response) == (422, "invalid_input")


def test_reopen_records_offered_changes(supervisor, tour, late_changes):
    reopened_tour = supervisor.reopen_tour(tour)

    assert (reopened_tour["totals"]["checked_in"], reopened_tour["late_change_count"]) == (20, 0)


def test_reopen_adds_note_for_recorded_change(supervisor, tour, late_change):
    supervisor.reopen_tour(tour)

    assert list_values(supervisor.get_delta(tour)["notes"], "new_status") == ["checked_in"]


def test_reopen_deletes_changes_that_are_not_offered(supervisor, database, tour, guest, manifest):
    supervisor.sync_batch(*build_sequence(guest, "scan", "booked"))

    supervisor.reopen_tour(tour)

    assert database.count_rows(LateChange, LateChange.tour_id == tour["id"]) == 0


def test_reopen_returns_409_after_unseen_late_change(supervisor, tour, manifest, late_change):
    assert read_error(supervisor.request_reopen(tour, manifest["version"])) == (409, "tour_changed")


def test_resolve_after_reopen_changes_nothing(supervisor, tour, late_change):
    reopened_tour = supervisor.reopen_tour(tour)

    assert supervisor.resolve_late_changes(tour, [late_change]) == reopened_tour
