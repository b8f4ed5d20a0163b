"""Reads each workbook back with openpyxl, which shares no code with the writer."""

from datetime import datetime, time
from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import load_workbook

from tests.support.builders import TOUR_DATE, build_scan, generate_id
from tests.support.client import list_values, pick_fields, read_error
from tourcheck.exports.sheets import LABEL_BY_ENUM_VALUE
from tourcheck.guests.models import EventMethod, Guest, GuestStatus
from tourcheck.manifests.models import OverrideNote
from tourcheck.tours.models import TourStatus

JANUARY = {"start_date": "2030-01-01", "end_date": "2030-01-31"}
INSTANT = datetime.fromisoformat("2030-07-16T06:42:10Z")


def request_export(client, **params):
    return client.get("/exports/guests", params=params)


def read_workbook(client, **params):
    return load_workbook(BytesIO(request_export(client, **params).raise_for_status().content))


def read_rows(client, sheet_name, **params):
    titles, *rows = read_workbook(client, **params)[sheet_name].values
    return [dict(zip(titles, row, strict=True)) for row in rows]


def test_sheets_have_frozen_header_and_filters(guide, tour, guest):
    workbook = read_workbook(guide, tour_id=tour["id"])

    assert [(sheet.title, sheet.freeze_panes, sheet.auto_filter.ref) for sheet in workbook] == [
        ("Tours", "A2", "A1:T2"),
        ("Bookings", "A2", "A1:M2"),
    ]


@pytest.mark.parametrize(
    "text", ["Sofía Ñúñez", "=1+1", "{=1+1}", "00123", "https://example.com", "<r>a & b</r>"]
)
def test_name_and_reference_stay_text(supervisor, tour, text):
    supervisor.create_guest(tour, full_name=text, booking_ref=text)

    [cells] = read_workbook(supervisor, tour_id=tour["id"])["Bookings"]["D2:E2"]

    assert {(cell.value, cell.data_type, cell.hyperlink) for cell in cells} == {(text, "s", None)}


def test_dates_are_date_cells_in_partner_time_zone(create_user_client, database):
    client = create_user_client(database.insert_partner("America/Los_Angeles"), "sam", "supervisor")
    tour = client.create_tour(tour_date="2030-07-15", departure_time="23:50")
    guest = client.set_status(client.create_guest(tour), "checked_in")
    database.update_rows(Guest, Guest.id == guest["id"], checked_in_at=INSTANT)

    [row] = read_rows(client, "Bookings", tour_id=tour["id"])

    assert pick_fields(row, "Date", "Departure", "Checked in at") == (
        datetime.fromisoformat("2030-07-15"),
        time(23, 50),
        datetime.fromisoformat("2030-07-15T23:42:10"),
    )


def test_booking_has_reason_and_actor_of_latest_event(supervisor, guide, tour, guest):
    supervisor.sync_action(build_scan(guest))
    guide.set_status(guide.get_guest(guest), "rejected")

    [row] = read_rows(guide, "Bookings", tour_id=tour["id"])

    assert pick_fields(row, "Status", "Reject reason", "Status set by", "Method") == (
        "Rejected",
        "No valid ticket",
        "Gina",
        "By hand",
    )


def test_tour_has_totals_at_close_and_now(guide, tour, guest, manifest):
    guide.create_note(manifest, guest_id=guest["id"], new_status="checked_in")

    [row] = read_rows(guide, "Tours", tour_id=tour["id"])

    assert pick_fields(row, "People checked in", "No-show") == (1, 0)
    assert pick_fields(row, "People checked in at close", "No-show at close") == (0, 1)


def test_reopened_tour_has_no_totals_at_close(supervisor, tour, manifest):
    supervisor.reopen_tour(tour)

    [row] = read_rows(supervisor, "Tours", tour_id=tour["id"])

    assert pick_fields(row, "Manifest", "No-show at close", "Closed by") == ("Open", None, None)


def test_booking_lists_its_notes_in_order(guide, database, tour, guest, manifest):
    guide.create_note(manifest, guest_id=guest["id"], new_status="checked_in", text="Came by taxi.")
    guide.create_note(manifest, guest_id=guest["id"], text="Paid in cash.")
    database.update_rows(OverrideNote, OverrideNote.tour_id == tour["id"], at=INSTANT)

    [row] = read_rows(guide, "Bookings", tour_id=tour["id"])

    assert row["Override notes"].splitlines() == [
        "(Gina, 16 Jul 2030 07:42, No-show → Checked-in) Came by taxi.",
        "(Gina, 16 Jul 2030 07:42) Paid in cash.",
    ]


def test_tour_lists_notes_without_booking(supervisor, database, tour, guest, manifest):
    supervisor.create_note(manifest, text="Left an hour late.")
    supervisor.create_note(manifest, guest_id=guest["id"], text="Paid in cash.")
    supervisor.reopen_tour(tour)
    supervisor.delete(f"/guests/{guest['id']}")
    database.update_rows(OverrideNote, OverrideNote.tour_id == tour["id"], at=INSTANT)

    [row] = read_rows(supervisor, "Tours", tour_id=tour["id"])

    assert row["Override notes"].splitlines() == [
        "(Sara, 16 Jul 2030 07:42) Left an hour late.",
        "(Sara, 16 Jul 2030 07:42, about José Díaz) Paid in cash.",
    ]


def test_file_omits_remark_token_and_deleted_guest(supervisor, tour, guest):
    supervisor.create_guest(tour, full_name="Mei Chen", remark="Wheelchair", qr_token="T" * 22)
    supervisor.delete(f"/guests/{guest['id']}")

    response = request_export(supervisor, tour_id=tour["id"])

    strings = ZipFile(BytesIO(response.content)).read("xl/sharedStrings.xml").decode()
    texts = ["Mei Chen", "Wheelchair", "T" * 22, guest["booking_ref"]]
    assert [text for text in texts if text in strings] == ["Mei Chen"]


def test_range_lists_existing_tours_of_partner_by_departure(supervisor, other_partner_supervisor):
    for tour_date in ["2030-02-01", "2030-01-31", "2030-01-01", "2029-12-31"]:
        supervisor.create_tour(tour_date=tour_date, name=tour_date)
    supervisor.delete(f"/tours/{supervisor.create_tour()['id']}")
    other_partner_supervisor.create_tour()

    rows = read_rows(supervisor, "Tours", **JANUARY)

    assert list_values(rows, "Tour") == ["2030-01-01", "2030-01-31", None, "All 2 tours"]


def test_total_row_sums_tours(supervisor):
    supervisor.create_guest(supervisor.create_tour(), party_size=4)
    supervisor.create_guest(supervisor.create_tour(), party_size=3)

    rows = read_rows(supervisor, "Tours", **JANUARY)

    assert pick_fields(rows[-1], "People booked", "Still booked") == (7, 2)


def test_range_without_tours_has_only_headers(supervisor):
    assert [sheet.max_row for sheet in read_workbook(supervisor, **JANUARY)] == [1, 1]


def test_response_has_length_of_uncompressed_file(guide, tour):
    response = request_export(guide, tour_id=tour["id"])

    assert response.headers["Content-Length"] == str(len(response.content))


def test_every_enum_value_has_label():
    assert set(LABEL_BY_ENUM_VALUE) == {*TourStatus, *GuestStatus, *EventMethod}


def test_range_returns_403_for_guide(guide):
    assert read_error(request_export(guide, **JANUARY)) == (403, "permission_denied")


def test_tour_of_other_partner_returns_404(other_partner_supervisor, tour):
    response = request_export(other_partner_supervisor, tour_id=tour["id"])

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "params",
    [
        pytest.param({"start_date": TOUR_DATE}, id="no end_date"),
        pytest.param({"tour_id": generate_id(), **JANUARY}, id="tour and range"),
        pytest.param({"start_date": "2030-01-02", "end_date": "2030-01-01"}, id="reversed"),
        pytest.param({"start_date": "2030-01-01", "end_date": "2030-04-11"}, id="101 days"),
    ],
)
def test_invalid_selection_returns_422(supervisor, params):
    assert read_error(request_export(supervisor, **params)) == (422, "invalid_input")
