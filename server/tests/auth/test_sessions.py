from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select

from tests.support.builders import NEW_PASSWORD, build_login, build_password_change
from tests.support.client import read_error, read_field_error, read_json
from tests.support.database import build_row_lock
from tourcheck.auth.models import StaffSession
from tourcheck.clock import get_current_time
from tourcheck.staff.models import StaffUser


def test_me_returns_user_and_partner(guide, partner):
    body = read_json(guide.get("/auth/me"))

    assert (body["user"]["username"], body["partner"]["code"]) == ("gina", partner.code)


def test_token_signed_with_other_secret_returns_401(guide):
    claims = jwt.decode(guide.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("a secret that the server was not given", "HS256"))

    response = guide.get("/auth/me", headers={"Authorization": f"Bearer {token}"})

    assert read_error(response) == (401, "session_expired")


def test_session_expires_after_14_days(guide, database):
    query = select(StaffSession.expires_at).where(StaffSession.user_id == guide.user_id)

    remaining_lifetime = database.select_value(query) - get_current_time()

    assert timedelta(days=14, minutes=-1) < remaining_lifetime <= timedelta(days=14)


def test_expired_session_returns_401(guide, database):
    database.expire_rows(StaffSession, StaffSession.user_id == guide.user_id)

    assert read_error(guide.get("/auth/me")) == (401, "session_expired")


def test_logout_ends_session(guide):
    guide.post("/auth/logout")

    assert read_error(guide.get("/auth/me")) == (401, "session_expired")


def test_logout_keeps_sessions_of_other_devices(guide, create_client, partner):
    create_client().sign_in(partner, "gina").post("/auth/logout")

    assert guide.get("/auth/me").status_code == 200


def test_changed_password_signs_in(guide, partner):
    guide.post("/auth/password", json=build_password_change())

    response = guide.post("/auth/login", json=build_login(partner, "gina", password=NEW_PASSWORD))

    assert response.status_code == 200


def test_previous_password_is_refused_after_change(guide, partner):
    guide.post("/auth/password", json=build_password_change())

    assert guide.post("/auth/login", json=build_login(partner, "gina")).status_code == 401


def test_repeated_password_change_returns_204(guide):
    guide.post("/auth/password", json=build_password_change())

    assert guide.post("/auth/password", json=build_password_change()).status_code == 204


def test_concurrent_repeated_password_changes_both_succeed(guide, database):
    responses = database.race_requests(
        build_row_lock(StaffUser, guide.user_id),
        [lambda: guide.post("/auth/password", json=build_password_change())] * 2,
    )

    assert [response.status_code for response in responses] == [204, 204]


def test_repeated_password_change_keeps_later_sessions(guide, create_client, partner):
    guide.post("/auth/password", json=build_password_change())
    other_device = create_client().sign_in(partner, "gina", password=NEW_PASSWORD)

    guide.post("/auth/password", json=build_password_change())

    assert other_device.get("/auth/me").status_code == 200


def test_password_change_repeated_by_other_session_returns_422(guide, create_client, partner):
    guide.post("/auth/password", json=build_password_change())
    other_device = create_client().sign_in(partner, "gina", password=NEW_PASSWORD)

    response = other_device.post("/auth/password", json=build_password_change())

    assert read_error(response) == (422, "wrong_password")


@pytest.mark.parametrize("field", ["current_password", "new_password"])
def test_password_change_repeated_with_other_value_returns_422(guide, field):
    guide.post("/auth/password", json=build_password_change())

    response = guide.post("/auth/password", json=build_password_change(**{field: "another value"}))

    assert read_error(response) == (422, "wrong_password")


def test_wrong_current_password_returns_422(guide):
    response = guide.post("/auth/password", json=build_password_change(current_password="wrong"))

    assert read_field_error(response) == (422, "wrong_password", "current_password")


def test_password_change_returns_429_after_ten_failures(guide):
    for _ in range(10):
        guide.post("/auth/password", json=build_password_change(current_password="wrong"))

    response = guide.post("/auth/password", json=build_password_change())

    assert read_error(response) == (429, "too_many_attempts")


def test_short_new_password_returns_422(guide):
    response = guide.post("/auth/password", json=build_password_change(new_password="123456789"))

    assert read_field_error(response) == (422, "invalid_input", "new_password")
