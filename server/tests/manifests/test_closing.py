from functools import partial

from sqlalchemy import select

from tests.support.builders import build_scan
from tests.support.client import list_values, pick_fields, read_error
from tourcheck.manifests.models import ArchivedSnapshot, Manifest


def test_close_records_who_closed_tour(guide, tour):
    manifest = guide.close_tour(tour)

    [closed_tour] = guide.list_tours()
    assert pick_fields(manifest, "closed_by", "closed_by_name") == (guide.user_id, "Gina")
    assert pick_fields(closed_tour, "status", "closed_by") == ("closed", guide.user_id)


def test_close_sets_booked_guest_to_no_show(guide, tour, guest):
    guide.close_tour(tour)

    delta = guide.get_delta(tour)
    assert list_values(delta["guests"], "status") == ["no_show"]
    assert list_values(delta["events"], "method") == ["close"]


def test_close_event_stores_position(guide, tour, guest):
    guide.close_tour(tour, lat=38.7, lng=-9.1)

    assert pick_fields(guide.get_delta(tour)["events"][0], "lat", "lng") == (38.7, -9.1)


def test_snapshot_lists_guests_ordered_by_name(supervisor, tour):
    booked_guest = supervisor.create_guest(tour, full_name="Zoe", party_size=2)
    checked_in_guest = supervisor.create_guest(tour, full_name="Amara", party_size=4)
    supervisor.set_status(checked_in_guest, "checked_in")

    manifest = supervisor.close_tour(tour)

    assert manifest["guests"] == [
        {"id": checked_in_guest["id"], "name": "Amara", "status": "checked_in", "party_size": 4},
        {"id": booked_guest["id"], "name": "Zoe", "status": "no_show", "party_size": 2},
    ]


def test_snapshot_totals_include_new_no_shows(supervisor, tour):
    supervisor.create_guest(tour, party_size=2)
    supervisor.set_status(supervisor.create_guest(tour, party_size=4), "checked_in")

    manifest = supervisor.close_tour(tour)

    assert manifest["totals"] == {
        "booked": 0,
        "checked_in": 1,
        "no_show": 1,
        "rejected": 0,
        "pax_checked_in": 4,
        "pax_expected": 6,
    }


def test_snapshot_omits_deleted_guest(supervisor, tour, guest):
    supervisor.delete(f"/guests/{guest['id']}")

    assert supervisor.close_tour(tour)["guests"] == []


def test_delta_contains_manifest(guide, tour, guest, manifest):
    assert guide.get_delta(tour, since_version=guest["version"])["manifest"] == manifest


def test_close_returns_409_after_unseen_booking(supervisor, tour):
    supervisor.create_guest(tour)

    assert read_error(supervisor.request_close(tour, tour["version"])) == (409, "tour_changed")


def test_close_returns_409_when_own_scan_was_rejected(guide, second_guide, tour, guest):
    base_version = guide.get_version(tour)
    second_guide.set_status(guest, "rejected")
    guide.sync_action(build_scan(guest))

    assert read_error(guide.request_close(tour, base_version)) == (409, "tour_changed")


def test_close_returns_409_for_base_version_above_tour_version(guide, tour):
    assert read_error(guide.request_close(tour, tour["version"] + 1)) == (409, "tour_changed")


def test_close_replayed_after_reopen_returns_409(supervisor, tour):
    supervisor.request_close(tour, tour["version"]).raise_for_status()
    supervisor.reopen_tour(tour)

    assert read_error(supervisor.request_close(tour, tour["version"])) == (409, "tour_changed")


def test_reopen_replayed_after_close_returns_409(supervisor, tour, manifest):
    supervisor.request_reopen(tour, manifest["version"]).raise_for_status()
    supervisor.close_tour(tour)

    assert read_error(supervisor.request_reopen(tour, manifest["version"])) == (409, "tour_changed")


def test_close_returns_409_for_closed_tour(guide, tour, manifest):
    assert read_error(guide.request_close(tour, manifest["version"])) == (409, "tour_closed")


def test_two_concurrent_closes_write_one_manifest(guide, database, tour, tour_lock, guest):
    responses = database.race_requests(
        tour_lock, [lambda: guide.request_close(tour, guest["version"])] * 2
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert database.count_rows(Manifest, Manifest.tour_id == tour["id"]) == 1


def test_close_that_waits_for_check_in_returns_409(
    guide, second_guide, database, tour, tour_lock, guest
):
    requests = [
        partial(guide.sync_action, build_scan(guest)),
        partial(second_guide.request_close, tour, guest["version"]),
    ]

    _, response = database.race_requests(tour_lock, requests)

    assert read_error(response) == (409, "tour_changed")


def test_check_in_that_waits_for_close_is_late_change(
    guide, second_guide, database, tour, tour_lock, guest
):
    requests = [
        partial(second_guide.close_tour, tour),
        partial(guide.sync_action, build_scan(guest)),
    ]

    database.race_requests(tour_lock, requests)

    assert list_values(guide.list_late_changes(tour), "guest_id") == [guest["id"]]


def test_reopen_clears_closing_fields(supervisor, tour, manifest):
    reopened_tour = supervisor.reopen_tour(tour)

    assert pick_fields(reopened_tour, "status", "closed_at", "closed_by") == ("open", None, None)


def test_reopen_deletes_nothing(supervisor, tour, manifest):
    supervisor.create_note(manifest)
    closed_delta = supervisor.get_delta(tour)

    reopened_tour = supervisor.reopen_tour(tour)

    assert supervisor.get_delta(tour) == {**closed_delta, "tour": reopened_tour}


def test_reopen_returns_409_for_open_tour(supervisor, tour):
    assert read_error(supervisor.request_reopen(tour, tour["version"])) == (409, "tour_not_closed")


def test_second_close_replaces_snapshot(supervisor, guide, tour, guest, manifest):
    supervisor.reopen_tour(tour)
    guide.set_status(guest, "checked_in")

    second_manifest = guide.close_tour(tour)

    assert pick_fields(second_manifest, "closed_by", "closed_by_name") == (guide.user_id, "Gina")
    assert list_values(second_manifest["guests"], "status") == ["checked_in"]


def test_second_close_keeps_manifest_id_and_notes(supervisor, tour, manifest):
    note = supervisor.create_note(manifest)
    supervisor.reopen_tour(tour)

    supervisor.close_tour(tour)

    delta = supervisor.get_delta(tour)
    assert (delta["manifest"]["id"], delta["notes"]) == (manifest["id"], [note])


def test_second_close_archives_first_snapshot(supervisor, database, tour, guest, manifest):
    supervisor.reopen_tour(tour)
    supervisor.set_status(guest, "checked_in")

    supervisor.close_tour(tour)

    query = select(ArchivedSnapshot).where(ArchivedSnapshot.manifest_id == manifest["id"])
    snapshot = database.select_value(query)
    assert (snapshot.guests, snapshot.totals) == (manifest["guests"], manifest["totals"])
