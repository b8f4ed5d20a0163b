from sqlalchemy import make_url

from tests.support.builders import build_batch, build_scan
from tests.support.client import read_error
from tourcheck.database import POSTGRES_SETTINGS


def test_timestamps_are_in_utc_for_any_database_time_zone(
    start_server, database_url, create_client, partner, supervisor
):
    url = make_url(database_url).update_query_dict({"options": "-cTimeZone=Asia/Tokyo"})
    server_url = start_server(database_url=url.render_as_string(hide_password=False))

    tour = create_client(server_url).sign_in(partner, "sara").create_tour()

    assert tour["departure_at"] == "2030-01-15T09:00:00Z"


def test_lock_timeout_returns_503(
    monkeypatch, start_server, create_client, database, partner, tour_lock, guest
):
    monkeypatch.setitem(POSTGRES_SETTINGS, "lock_timeout", "10ms")
    client = create_client(start_server()).sign_in(partner, "sara")

    with database.begin() as db_session:
        db_session.execute(tour_lock)
        response = client.post("/sync", json=build_batch(build_scan(guest)))

    assert read_error(response) == (503, "service_unavailable")
