from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import patch

import pytest
from argon2 import low_level
from sqlalchemy import true

from tests.support.builders import build_activation, build_login, generate_id
from tests.support.client import pick_fields, read_error, read_json
from tourcheck.auth.models import SignInFailure


@pytest.fixture
def request_login(anonymous_client, database, partner):
    database.insert_user(partner, "inês")
    database.insert_user(partner, "disabled", active=False)

    def post_login(username="inês", **fields):
        return anonymous_client.post("/auth/login", json=build_login(partner, username, **fields))

    return post_login


def send_failed_logins(request_login, failure_count, **fields):
    for _ in range(failure_count):
        assert request_login(password="wrong", **fields).status_code == 401


def test_login_returns_user_and_partner(request_login, partner):
    body = read_json(request_login())

    assert pick_fields(body["user"], "username", "role", "active") == ("inês", "guide", True)
    assert pick_fields(body["partner"], "code", "time_zone") == (partner.code, "Europe/Lisbon")


def test_login_ignores_case_and_surrounding_whitespace(request_login, partner):
    response = request_login(" INÊS ", partner_code=f" {partner.code.lower()} ")

    assert response.status_code == 200


def test_login_accepts_decomposed_accent_in_username(request_login):
    assert request_login("ine\u0302s").status_code == 200


@pytest.mark.parametrize("field", ["partner_code", "username", "password"])
def test_login_returns_401_for_wrong_field(request_login, field):
    assert read_error(request_login(**{field: generate_id()})) == (401, "invalid_credentials")


def test_login_returns_403_for_disabled_account(request_login):
    assert read_error(request_login("disabled")) == (403, "account_disabled")


def test_wrong_password_does_not_reveal_disabled_account(request_login):
    assert read_error(request_login("disabled", password="wrong")) == (401, "invalid_credentials")


def test_invited_user_without_password_cannot_sign_in(request_login, supervisor):
    supervisor.invite_user(username="lena")

    assert read_error(request_login("lena", password="")) == (401, "invalid_credentials")


@pytest.mark.parametrize("username", ["inês", "unknown"])
def test_failed_login_runs_one_argon2_verification(request_login, username):
    with patch.object(low_level, "verify_secret", wraps=low_level.verify_secret) as verify_secret:
        request_login(username, password="wrong")

    assert verify_secret.call_count == 1


def test_login_succeeds_after_nine_failures(request_login):
    send_failed_logins(request_login, 9)

    assert request_login().status_code == 200


@pytest.mark.parametrize("username", ["inês", "unknown"])
def test_login_returns_429_after_ten_failures(request_login, username):
    send_failed_logins(request_login, 10, username=username)

    assert read_error(request_login(username.upper())) == (429, "too_many_attempts")


def test_failures_of_one_username_do_not_throttle_another(request_login):
    send_failed_logins(request_login, 10, username="unknown")

    assert request_login().status_code == 200


def test_429_names_seconds_until_oldest_failure_expires(request_login, database):
    send_failed_logins(request_login, 1)
    earlier_time = SignInFailure.failed_at - timedelta(minutes=10)
    database.update_rows(SignInFailure, true(), failed_at=earlier_time)
    send_failed_logins(request_login, 9)

    assert 240 < int(request_login().headers["Retry-After"]) <= 300


def test_wrong_invitation_code_does_not_throttle_password(request_login, anonymous_client, partner):
    send_failed_logins(request_login, 9)

    anonymous_client.post("/auth/activate", json=build_activation(partner, "WRONG", "inês"))

    assert request_login().status_code == 200


def test_failures_expire_after_15_minutes(request_login, database):
    send_failed_logins(request_login, 10)

    earlier_time = SignInFailure.failed_at - timedelta(minutes=15)
    database.update_rows(SignInFailure, true(), failed_at=earlier_time)

    assert request_login().status_code == 200


def test_successful_login_resets_failure_count(request_login):
    send_failed_logins(request_login, 9)
    request_login()
    send_failed_logins(request_login, 1)

    assert request_login().status_code == 200


def test_parallel_failures_do_not_exceed_limit(request_login):
    with ThreadPoolExecutor(14) as executor:
        futures = [executor.submit(request_login, password="wrong") for _ in range(14)]

    assert sorted(future.result().status_code for future in futures) == [401] * 10 + [429] * 4
