from unittest.mock import patch

import pytest
from sqlalchemy import update
from websockets.exceptions import ConnectionClosed

from tests.support.builders import build_guest
from tourcheck.guests.models import Guest


async def violate_constraint(db_session, tour, **_):
    """PostgreSQL's error quotes the whole row."""
    await db_session.execute(update(Guest).where(Guest.tour_id == tour.id).values(party_size=0))


def request_failing_booking(supervisor, tour):
    with patch("tourcheck.guests.service.require_capacity", violate_constraint):
        return supervisor.post("/guests", json=build_guest(tour, full_name="Amara Okafor"))


def test_unexpected_error_uses_error_format(supervisor, tour):
    response = request_failing_booking(supervisor, tour)

    assert (response.status_code, response.json()) == (
        500,
        {"code": "internal_error", "message": "unexpected server error", "field": None},
    )


def test_unexpected_error_rolls_request_back(supervisor, tour):
    request_failing_booking(supervisor, tour)

    assert supervisor.get_delta(tour)["guests"] == []


def test_log_names_request_error_type_and_function(supervisor, tour, caplog):
    request_failing_booking(supervisor, tour)

    assert "POST '/guests' failed" in caplog.text
    assert "psycopg.errors.CheckViolation" in caplog.text
    assert "in violate_constraint" in caplog.text


def test_log_omits_values_of_failing_row(supervisor, tour, caplog):
    request_failing_booking(supervisor, tour)

    assert "Okafor" not in caplog.text


def test_socket_error_is_logged_without_message(guide, caplog):
    failing_decode = patch("jwt.decode", side_effect=KeyError("Okafor"))

    with failing_decode, pytest.raises(ConnectionClosed), guide.open_socket():
        pass

    assert "builtins.KeyError" in caplog.text
    assert "Okafor" not in caplog.text
