import pytest

from tests.support.builders import generate_id
from tests.support.client import list_values, pick_fields, read_error, read_field_error


def test_note_stores_trimmed_text_and_actor(guide, manifest):
    note = guide.create_note(manifest, text=" Coach left late.\nTraffic. ")

    assert pick_fields(note, "text", "actor_name") == ("Coach left late.\nTraffic.", "Gina")


def test_note_requires_no_guest(guide, manifest):
    note = guide.create_note(manifest)

    assert pick_fields(note, "guest_id", "guest_name", "new_status") == (None, None, None)


def test_note_without_new_status_names_guest(guide, guest, manifest):
    note = guide.create_note(manifest, guest_id=guest["id"])

    assert pick_fields(note, "guest_name", "from_status") == ("José Díaz", None)


def test_note_without_new_status_keeps_guest_status(guide, tour, guest, manifest):
    guide.create_note(manifest, guest_id=guest["id"])

    assert list_values(guide.get_delta(tour)["guests"], "status") == ["no_show"]


@pytest.mark.parametrize("new_status", ["booked", "checked_in", "rejected"])
def test_note_sets_any_other_status(guide, tour, guest, manifest, new_status):
    note = guide.create_note(manifest, guest_id=guest["id"], new_status=new_status)

    assert pick_fields(note, "from_status", "new_status") == ("no_show", new_status)
    assert list_values(guide.get_delta(tour)["guests"], "status") == [new_status]


def test_note_writes_override_event_with_position(guide, tour, guest, manifest):
    guide.create_note(manifest, guest_id=guest["id"], new_status="checked_in", lat=38.7, lng=-9.1)

    [event] = guide.get_delta(tour, since_version=manifest["version"])["events"]
    assert pick_fields(event, "method", "lat", "lng") == ("override", 38.7, -9.1)


def test_note_does_not_change_snapshot(guide, tour, guest, manifest):
    guide.create_note(manifest, guest_id=guest["id"], new_status="checked_in")

    assert guide.get_delta(tour)["manifest"] == manifest


def test_reject_reason_is_first_200_characters_of_text(guide, tour, guest, manifest):
    guide.create_note(manifest, guest_id=guest["id"], new_status="rejected", text="a" * 200 + "b")

    assert list_values(guide.get_delta(tour)["guests"], "reject_reason") == ["a" * 200]


def test_notes_are_listed_in_creation_order(guide, tour, manifest):
    notes = [guide.create_note(manifest) for _ in range(3)]

    assert guide.get_delta(tour)["notes"] == notes


def test_repeated_create_returns_existing_note(guide, guest, manifest):
    fields = {"id": generate_id(), "guest_id": guest["id"], "new_status": "checked_in"}
    note = guide.create_note(manifest, **fields)

    assert guide.create_note(manifest, **fields) == note


def test_id_of_note_on_other_manifest_returns_409(supervisor, manifest):
    note = supervisor.create_note(supervisor.close_tour(supervisor.create_tour()))

    assert read_error(supervisor.request_note(manifest, id=note["id"])) == (409, "id_conflict")


def test_current_status_returns_409(guide, guest, manifest):
    response = guide.request_note(manifest, guest_id=guest["id"], new_status="no_show")

    assert read_error(response) == (409, "status_unchanged")


def test_new_status_without_guest_returns_422(guide, manifest):
    response = guide.request_note(manifest, new_status="checked_in")

    assert read_field_error(response) == (422, "invalid_input", "new_status")


def test_guest_of_other_tour_returns_404(supervisor, manifest):
    other_guest = supervisor.create_guest(supervisor.create_tour())

    response = supervisor.request_note(manifest, guest_id=other_guest["id"])

    assert read_error(response) == (404, "not_found")


def test_note_on_reopened_tour_returns_409(supervisor, tour, manifest):
    supervisor.reopen_tour(tour)

    assert read_error(supervisor.request_note(manifest)) == (409, "tour_not_closed")


def test_override_with_stale_base_version_notifies_previous_actor(
    guide, second_guide, guest, manifest
):
    guide.create_note(manifest, guest_id=guest["id"], new_status="checked_in", base_version=3)

    second_guide.create_note(manifest, guest_id=guest["id"], new_status="rejected", base_version=3)

    assert list_values(guide.list_conflict_notices(), "overwritten_status") == ["checked_in"]


@pytest.mark.parametrize("base_version", [3, None])
def test_override_without_stale_base_version_is_no_conflict(
    supervisor, guide, guest, manifest, base_version
):
    fields = {"guest_id": guest["id"], "new_status": "checked_in", "base_version": base_version}

    guide.create_note(manifest, **fields)

    assert supervisor.list_conflict_notices() == []
