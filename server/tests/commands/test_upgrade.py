"""Upgrades a database that release 1.0.0 filled through its API. The fixture must never change."""

import json
from contextlib import closing
from copy import deepcopy
from operator import itemgetter
from types import SimpleNamespace

import pytest
from alembic import command
from sqlalchemy import text, true

from dev.database import create_temporary_database
from dev.migrate import SERVER_DIRECTORY, build_alembic_config, migrate_database
from tests.support.builders import PASSWORD, build_activation, build_sequence
from tests.support.client import list_values, pick_fields
from tests.support.database import Database
from tourcheck.hashing import crypt_context
from tourcheck.staff.models import StaffUser

ROWS_BY_TABLE = json.loads((SERVER_DIRECTORY / "tests/fixtures/database-0001.json").read_bytes())
PARTNER = SimpleNamespace(**ROWS_BY_TABLE["partners"][0])
[TOUR] = ROWS_BY_TABLE["tours"]
# SQL that reads an original column from the column that replaced it.
REPLACED_COLUMNS = {"code_hash": "code_hashes[1] AS code_hash"}
ROWS_WITH_DELETED_TOUR = {
    **ROWS_BY_TABLE,
    "tours": [{**TOUR, "deleted_at": TOUR["closed_at"]}],
    "guests": [{**row, "phone": "+447700900412"} for row in ROWS_BY_TABLE["guests"]],
    "status_events": [
        {**row, "lat": 38.7123451, "lng": -9.1398761} for row in ROWS_BY_TABLE["status_events"]
    ],
}


@pytest.fixture
def rows_by_table():
    return ROWS_BY_TABLE


@pytest.fixture
def upgraded_database(rows_by_table):
    with (
        create_temporary_database("tourcheck_test") as database_url,
        closing(Database(database_url)) as database,
    ):
        command.upgrade(build_alembic_config(database_url), "0001")
        with database.begin() as db_session:
            for table_name, rows in rows_by_table.items():
                records = f"json_populate_recordset(NULL::{table_name}, :rows)"
                statement = text(f"INSERT INTO {table_name} SELECT * FROM {records}")
                db_session.execute(statement, {"rows": json.dumps(rows)})
        migrate_database(database_url)
        yield database


@pytest.fixture
def sign_in(upgraded_database, start_server, create_client):
    upgraded_database.update_rows(StaffUser, true(), password_hash=crypt_context.hash(PASSWORD))
    database_url = upgraded_database.engine.url.render_as_string(hide_password=False)
    server_url = start_server(database_url=database_url)
    return lambda username: create_client(server_url).sign_in(PARTNER, username)


def read_original_columns(database, table_name):
    column_names = ", ".join(
        REPLACED_COLUMNS.get(name, name) for name in ROWS_BY_TABLE[table_name][0]
    )
    query = text(
        f"SELECT to_json(original) FROM (SELECT {column_names} FROM {table_name}) original"
    )
    with database.begin() as db_session:
        db_session.execute(text("SET LOCAL timezone = 'UTC'"))
        return db_session.scalars(query).all()


def build_expected_rows():
    """Return ROWS_BY_TABLE without the values that the upgrade erases."""
    rows_by_table = deepcopy(ROWS_BY_TABLE)
    [deleted_guest] = [guest for guest in rows_by_table["guests"] if guest["deleted_at"]]
    deleted_guest.update(full_name=None, booking_ref=None, qr_token=None)
    for row in rows_by_table["processed_actions"]:
        row["action"]["payload"].pop("qr_token", None)
        row["action"]["payload"].pop("reject_reason", None)
    return {table_name: sorted(rows, key=str) for table_name, rows in rows_by_table.items()}


def test_upgrade_keeps_every_row(upgraded_database):
    rows_by_table = {
        table_name: sorted(read_original_columns(upgraded_database, table_name), key=str)
        for table_name in ROWS_BY_TABLE
    }

    assert rows_by_table == build_expected_rows()


@pytest.mark.parametrize("rows_by_table", [ROWS_WITH_DELETED_TOUR])
def test_upgrade_erases_guests_of_deleted_tour(upgraded_database):
    guests = ROWS_BY_TABLE["guests"]
    erased_values = [
        *list_values(guests, "booking_ref"),
        *list_values(guests, "qr_token"),
        *list_values(ROWS_BY_TABLE["conflict_notices"], "id"),
        *("+447700900412", "No valid ticket", "38.7123451"),
    ]

    dump = upgraded_database.dump_rows()

    assert [value for value in erased_values if value in dump] == []


def test_stored_note_names_its_guest(sign_in):
    assert list_values(sign_in("gina").get_delta(TOUR)["notes"], "guest_name") == ["Chloé Dubois"]


def test_delta_contains_stored_rows(sign_in):
    delta = sign_in("gina").get_delta(TOUR)

    row_lists = pick_fields(delta, "guests", "deleted_guest_ids", "events", "notes", "late_changes")
    assert list(map(len, row_lists)) == [3, 1, 5, 1, 0]


def test_stored_guests_have_null_in_added_columns(sign_in):
    guests = sign_in("gina").get_delta(TOUR)["guests"]

    assert {pick_fields(guest, "remark", "previous_qr_token") for guest in guests} == {(None, None)}


def test_stored_tour_has_no_series(sign_in):
    assert sign_in("gina").get_delta(TOUR)["tour"]["series_id"] is None


def test_stored_tour_has_its_version_as_bookings_version(sign_in):
    assert sign_in("gina").get_delta(TOUR)["tour"]["bookings_version"] == TOUR["version"]


def test_stored_results_are_replayed(sign_in):
    client = sign_in("gina")
    rows = sorted(ROWS_BY_TABLE["processed_actions"], key=itemgetter("received_at", "status"))
    actions = [row["action"] for row in rows if row["actor_id"] == client.user_id]

    results = client.sync_batch(*actions)["results"]

    assert [pick_fields(result, "status", "reason", "closed_by_name") for result in results] == [
        ("applied", None, None),
        ("duplicate", None, None),
        ("rejected", "guest_not_found", None),
        ("rejected", "tour_closed", "Gina"),
        ("rejected", "tour_closed", "Sara"),
    ]


class TestStoredInvitations:
    @pytest.fixture
    def rows_by_table(self):
        """Lena's invitation has a known code, and Gina's was never delivered."""
        [invitation] = ROWS_BY_TABLE["invitations"]
        gina_id = ROWS_BY_TABLE["staff_users"][1]["id"]
        invitations = [
            {**invitation, "code_hash": crypt_context.hash("ABCDEFGHJK")},
            {**invitation, "id": gina_id, "user_id": gina_id, "code_hash": None},
        ]
        return {**ROWS_BY_TABLE, "invitations": invitations}

    @pytest.mark.parametrize(("username", "expected_status"), [("lena", 200), ("gina", 401)])
    def test_only_delivered_code_activates(self, sign_in, username, expected_status):
        body = build_activation(PARTNER, "ABCDE-FGHJK", username)

        assert sign_in("sara").post("/auth/activate", json=body).status_code == expected_status


class TestStoredUsernames:
    @pytest.fixture
    def rows_by_table(self, stored_username):
        """Gina has stored_username. Lena was invited earlier, and has never signed in."""
        sara, gina, lena = ROWS_BY_TABLE["staff_users"]
        staff_users = [
            sara,
            {**gina, "username": stored_username},
            {**lena, "username": "lena\u200e", "created_at": sara["created_at"]},
        ]
        return {**ROWS_BY_TABLE, "staff_users": staff_users}

    @pytest.mark.parametrize(
        ("stored_username", "typed_username"),
        [
            pytest.param("gi\u200bna", "gi\u200bna", id="pasted_as_stored"),
            pytest.param("lena\u200b", "lena", id="equal_to_unused_invitation"),
            pytest.param("sara\u200b", "sara-2", id="equal_to_clean_username"),
            pytest.param("\u200b", "user", id="blank"),
        ],
    )
    def test_username_with_invisible_character_signs_in(self, sign_in, typed_username):
        assert sign_in(typed_username).user_id == ROWS_BY_TABLE["staff_users"][1]["id"]


def test_stored_conflict_notice_is_listed(sign_in):
    assert list_values(sign_in("sara").list_conflict_notices(), "guest_name") == ["Amara Okafor"]


def test_devices_of_stored_events_are_listed(sign_in):
    assert sorted(list_values(sign_in("sara").list_devices(TOUR), "actor_name")) == ["Gina", "Sara"]


def test_tour_closed_before_upgrade_accepts_late_change(sign_in):
    client = sign_in("gina")
    guest = client.get_delta(TOUR)["guests"][0]

    client.sync_batch(*build_sequence(guest, "booked", "rejected"))

    assert list_values(client.list_late_changes(TOUR), "to_status") == ["rejected"]
