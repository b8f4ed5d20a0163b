"""Codes that replace an invitation's first code, or that reset a password."""

import pytest

from tests.support.builders import NEW_PASSWORD, build_login
from tests.support.client import extract_invitation_code, read_error
from tourcheck.invitations.models import Invitation


def test_new_code_revokes_previous_code(supervisor, account, code, redeem_code):
    supervisor.request_new_code(account["id"])

    assert redeem_code(code).status_code == 401


def test_new_code_signs_in(supervisor, account, redeem_code, sent_mails):
    supervisor.request_new_code(account["id"])

    assert redeem_code(extract_invitation_code(sent_mails[1].body)).status_code == 200


def test_email_correction_revokes_code(supervisor, account, code, redeem_code):
    supervisor.update_user(account["id"], email="lena.f@example.com")

    assert redeem_code(code).status_code == 401


def test_email_correction_mails_new_code(supervisor, account, sent_mails):
    supervisor.update_user(account["id"], email=" lena.f@EXAMPLE.com ")

    assert [mail.recipient for mail in sent_mails] == ["lena@example.com", "lena.f@example.com"]


def test_username_correction_mails_new_code(supervisor, account, sent_mails):
    supervisor.update_user(account["id"], username="lena.f")

    assert "Username: lena.f\n" in sent_mails[1].body


def test_name_correction_keeps_code(supervisor, account, code, redeem_code):
    supervisor.update_user(account["id"], display_name="Lena Fisher")

    assert redeem_code(code).status_code == 200


def test_email_correction_of_disabled_account_sets_invitation_to_not_sent(supervisor, account):
    supervisor.update_user(account["id"], active=False)

    updated_account = supervisor.update_user(account["id"], email="lena.f@example.com")

    assert updated_account["invitation"]["status"] == "not_sent"


def test_email_correction_after_activation_mails_nothing(
    supervisor, account, code, redeem_code, sent_mails
):
    redeem_code(code)

    supervisor.update_user(account["id"], email="lena.f@example.com")

    assert len(sent_mails) == 1


def test_new_code_returns_409_without_email(supervisor, database, partner):
    user = database.insert_user(partner, "tom")

    assert read_error(supervisor.request_new_code(user.id)) == (409, "email_missing")


def test_unredeemed_reset_code_keeps_sessions(supervisor, guide):
    supervisor.request_new_code(guide.user_id)

    assert guide.get("/auth/me").status_code == 200


def test_redeemed_reset_code_ends_sessions(supervisor, guide, redeem_code, sent_mails):
    supervisor.request_new_code(guide.user_id)

    redeem_code(extract_invitation_code(sent_mails[0].body), "gina")

    assert read_error(guide.get("/auth/me")) == (401, "session_expired")


def test_expired_reset_code_is_not_listed(supervisor, guide, database):
    supervisor.request_new_code(guide.user_id)

    database.expire_rows(Invitation, Invitation.user_id == guide.user_id)

    assert supervisor.get_invitation(guide.user_id) is None


def test_new_code_signs_in_after_ten_wrong_codes(supervisor, account, redeem_code, sent_mails):
    for _ in range(10):
        redeem_code("WRONG")

    supervisor.request_new_code(account["id"])

    assert redeem_code(extract_invitation_code(sent_mails[1].body)).status_code == 200


@pytest.fixture
def throttled_guide_code(supervisor, guide, partner, sent_mails):
    supervisor.request_new_code(guide.user_id)
    for _ in range(10):
        guide.post("/auth/login", json=build_login(partner, "gina", password="wrong"))
    return extract_invitation_code(sent_mails[0].body)


def test_reset_code_signs_in_after_ten_wrong_passwords(throttled_guide_code, redeem_code):
    assert redeem_code(throttled_guide_code, "gina").status_code == 200


def test_password_from_reset_code_is_not_throttled(
    throttled_guide_code, redeem_code, guide, partner
):
    redeem_code(throttled_guide_code, "gina")

    response = guide.post("/auth/login", json=build_login(partner, "gina", password=NEW_PASSWORD))

    assert response.status_code == 200
