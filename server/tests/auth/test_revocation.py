"""The three requests that revoke a lost device of the user gina."""

import pytest

from tests.support.authenticator import FakeAuthenticator
from tests.support.builders import build_activation, build_login, build_password_change
from tests.support.client import extract_invitation_code, read_error, read_json
from tests.support.database import build_row_lock
from tourcheck.staff.models import StaffUser


@pytest.fixture(params=["by_user", "by_supervisor", "by_password_change"])
def revoke_devices(request, guide, supervisor):
    return {
        "by_user": lambda: guide.post("/auth/revoke-devices"),
        "by_supervisor": lambda: supervisor.post(f"/staff/{guide.user_id}/revoke-devices"),
        "by_password_change": lambda: guide.post("/auth/password", json=build_password_change()),
    }[request.param]


@pytest.fixture
def lost_device(guide, create_client, partner):
    return create_client().sign_in(partner, "gina")


def test_revocation_ends_session_of_lost_device(revoke_devices, lost_device):
    revoke_devices()

    assert read_error(lost_device.get("/auth/me")) == (401, "session_expired")


def test_revocation_keeps_session_of_caller(revoke_devices, anonymous_client):
    authorization = revoke_devices().raise_for_status().request.headers["Authorization"]

    response = anonymous_client.get("/auth/me", headers={"Authorization": authorization})

    assert response.status_code == 200


def test_revocation_deletes_passkeys(revoke_devices, lost_device):
    authenticator = FakeAuthenticator()
    read_json(lost_device.request_enrollment(authenticator))

    revoke_devices()

    assertion = lost_device.build_assertion(authenticator)
    response = lost_device.post("/auth/passkey/verify", json=assertion)
    assert read_error(response) == (401, "invalid_credentials")


def test_revocation_cancels_unused_code(revoke_devices, supervisor, guide, partner, sent_mails):
    supervisor.request_new_code(guide.user_id)
    activation = build_activation(partner, extract_invitation_code(sent_mails[0].body), "gina")

    revoke_devices()

    assert read_error(guide.post("/auth/activate", json=activation)) == (401, "invalid_credentials")


def test_revocation_refuses_concurrent_enrollment(revoke_devices, lost_device, database):
    enrollment = lost_device.build_enrollment(FakeAuthenticator())

    responses = database.race_requests(
        build_row_lock(StaffUser, lost_device.user_id),
        [revoke_devices, lambda: lost_device.post("/auth/passkeys", json=enrollment)],
    )

    assert [response.status_code for response in responses] == [204, 401]


def test_revocation_keeps_session_and_passkey_of_other_user(guide, second_guide):
    passkey = read_json(second_guide.request_enrollment(FakeAuthenticator()))

    guide.post("/auth/revoke-devices").raise_for_status()

    assert read_json(second_guide.get("/auth/passkeys")) == [passkey]


def test_password_signs_in_after_revocation(supervisor, guide, partner):
    supervisor.post(f"/staff/{guide.user_id}/revoke-devices").raise_for_status()

    assert guide.post("/auth/login", json=build_login(partner, "gina")).status_code == 200
