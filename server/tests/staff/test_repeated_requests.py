"""A request whose response was lost is sent again. It succeeds and changes nothing."""

import pytest

from tests.support.authenticator import FakeAuthenticator
from tests.support.builders import NEW_PASSWORD, build_login, build_staff_user, generate_id
from tests.support.client import read_error, read_json
from tests.support.database import build_row_lock
from tourcheck.partners.models import Partner


def test_repeated_invite_returns_stored_account(supervisor, account):
    assert supervisor.invite_user(id=account["id"], display_name="Edited") == account


def test_repeated_invite_mails_nothing(supervisor, account, sent_mails):
    supervisor.invite_user(id=account["id"])

    assert len(sent_mails) == 1


def test_concurrent_invites_with_one_id_both_succeed(supervisor, partner, database):
    body = build_staff_user()

    responses = database.race_requests(
        build_row_lock(Partner, partner.id), [lambda: supervisor.post("/staff", json=body)] * 2
    )

    assert [response.status_code for response in responses] == [201, 201]


def test_invite_with_user_id_of_other_partner_returns_409(other_partner_supervisor, account):
    response = other_partner_supervisor.post("/staff", json=build_staff_user(id=account["id"]))

    assert read_error(response) == (409, "id_conflict")


def test_repeated_new_code_request_mails_nothing(supervisor, guide, sent_mails):
    invitation_id = generate_id()
    supervisor.request_new_code(guide.user_id, invitation_id)

    read_json(supervisor.request_new_code(guide.user_id, invitation_id))

    assert len(sent_mails) == 1


def test_new_code_with_invitation_id_of_other_user_returns_409(supervisor, guide, invitation):
    response = supervisor.request_new_code(guide.user_id, str(invitation.id))

    assert read_error(response) == (409, "id_conflict")


def test_repeated_email_correction_mails_nothing(supervisor, account, sent_mails):
    supervisor.update_user(account["id"], email="lena.f@example.com")

    supervisor.update_user(account["id"], email="lena.f@example.com")

    assert len(sent_mails) == 2


def test_repeated_activation_signs_in(code, redeem_code):
    redeem_code(code)

    assert read_json(redeem_code(code))["user"]["username"] == "lena"


def test_repeated_activation_keeps_session_and_passkey(code, redeem_code, create_client):
    client = create_client()
    client.headers["Authorization"] = f"Bearer {read_json(redeem_code(code))['token']}"
    passkey = read_json(client.request_enrollment(FakeAuthenticator()))

    read_json(redeem_code(code))

    assert read_json(client.get("/auth/passkeys")) == [passkey]


@pytest.mark.parametrize(
    ("password", "expected_status"),
    [("an edited password", 200), (NEW_PASSWORD, 401)],
    ids=["current", "replaced"],
)
def test_repeated_activation_after_password_change_needs_current_password(
    code, redeem_code, create_client, partner, password, expected_status
):
    redeem_code(code)
    client = create_client().sign_in(partner, "lena", password=NEW_PASSWORD)
    change = {"current_password": NEW_PASSWORD, "new_password": "an edited password"}
    client.post("/auth/password", json=change)

    assert redeem_code(code, password=password).status_code == expected_status


def test_redeemed_code_with_wrong_password_counts_as_wrong_password(
    code, redeem_code, anonymous_client, partner
):
    redeem_code(code)
    for _ in range(10):
        redeem_code(code, password="another password")

    response = anonymous_client.post("/auth/login", json=build_login(partner, "lena"))

    assert read_error(response) == (429, "too_many_attempts")
