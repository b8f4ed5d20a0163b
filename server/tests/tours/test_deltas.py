from sqlalchemy import text

from tests.support.client import list_values, pick_fields, read_error


def test_delta_at_current_version_contains_only_tour(supervisor, tour, manifest):
    supervisor.create_note(manifest)
    current_tour = supervisor.get_delta(tour)["tour"]

    assert supervisor.get_delta(tour, since_version=current_tour["version"]) == {
        "tour": current_tour,
        "guests": [],
        "deleted_guest_ids": [],
        "events": [],
        "manifest": None,
        "notes": [],
        "late_changes": [],
    }


def test_delta_contains_only_rows_changed_since_cursor(guide, database, tour):
    first_guest, second_guest = database.insert_guests(tour, 2)
    guide.set_status(first_guest, "checked_in")
    guide.set_status(second_guest, "no_show")

    delta = guide.get_delta(tour, since_version=4)

    assert list_values(delta["guests"], "id") == [second_guest["id"]]
    assert list_values(delta["events"], "to_status") == ["no_show"]


def test_changed_guest_and_event_take_tour_version(guide, tour, guest):
    guide.set_status(guest, "checked_in")

    delta = guide.get_delta(tour)

    assert list_values([delta["tour"], *delta["guests"], *delta["events"]], "version") == [3, 3, 3]


def test_deleted_guest_is_reported_by_id_only(supervisor, tour, guest):
    supervisor.set_status(guest, "no_show")
    supervisor.delete(f"/guests/{guest['id']}")

    delta = supervisor.get_delta(tour, since_version=2)

    assert pick_fields(delta, "deleted_guest_ids", "guests", "events") == ([guest["id"]], [], [])


def test_delta_returns_404_for_deleted_tour(supervisor, tour):
    supervisor.delete(f"/tours/{tour['id']}")

    assert read_error(supervisor.get(f"/tours/{tour['id']}/guests")) == (404, "not_found")


def test_write_during_delta_is_in_next_delta(guide, supervisor, database, tour, guest):
    notes_lock = text("LOCK TABLE override_notes")
    with database.block_requests(notes_lock, [lambda: guide.get_delta(tour)]) as [future]:
        supervisor.set_status(guest, "checked_in")

    next_delta = guide.get_delta(tour, since_version=future.result()["tour"]["version"])

    assert list_values(next_delta["guests"], "status") == ["checked_in"]


def test_one_guest_delta_of_1000_guests_is_under_2_kb(guide, database, tour):
    guide.set_status(database.insert_guests(tour, 1000)[500], "checked_in")

    response = guide.get(f"/tours/{tour['id']}/guests", params={"since_version": 1001})

    assert len(response.json()["guests"]) == 1
    assert len(response.content) <= 2000
