from datetime import timedelta

import pytest

from tests.support.builders import NEW_PASSWORD, build_login
from tests.support.client import extract_invitation_code, read_error, read_json
from tests.support.database import build_row_lock
from tourcheck.hashing import crypt_context
from tourcheck.invitations.delivery import deliver_invitation
from tourcheck.invitations.models import Invitation
from tourcheck.staff.models import StaffUser


def test_response_reports_delivery_status(account):
    assert account["invitation"]["status"] == "sent"


def test_response_omits_code(account, code):
    assert code not in str(account)


def test_mail_names_partner_code_and_username(account, sent_mails, partner):
    assert f"Partner code: {partner.code}\nUsername: lena\n" in sent_mails[0].body


def test_mail_names_expiry_in_partner_time_zone(invitation, database, database_url):
    values = {"delivery_status": "sending", "expires_at": "2099-07-15T08:30:00Z"}
    database.update_rows(Invitation, Invitation.id == invitation.id, **values)
    mails = []

    deliver_invitation(database_url, mails.append, invitation.id)

    assert "until 15 July 2099 at 09:30 (Europe/Lisbon)" in mails[0].body


def test_code_is_stored_as_argon2_hash(invitation):
    assert invitation.code_hashes[0].startswith("$argon2id$")


def test_invitation_expires_after_seven_days(invitation):
    assert invitation.expires_at - invitation.created_at == timedelta(days=7)


def test_code_signs_in(code, redeem_code):
    assert read_json(redeem_code(code))["user"]["username"] == "lena"


def test_code_sets_password(code, redeem_code, anonymous_client, partner):
    redeem_code(code)

    login = build_login(partner, "lena", password=NEW_PASSWORD)
    assert anonymous_client.post("/auth/login", json=login).status_code == 200


@pytest.mark.parametrize("separator", ["", " ", " \N{EN DASH} "])
def test_code_ignores_case_spaces_and_dashes(code, redeem_code, separator):
    assert redeem_code(f" {code.lower().replace('-', separator)} ").status_code == 200


def test_redeemed_code_does_not_set_another_password(code, redeem_code):
    redeem_code(code)

    assert read_error(redeem_code(code, password="another password")) == (
        401,
        "invalid_credentials",
    )


def test_concurrent_requests_redeem_code_once(account, code, redeem_code, database):
    user_lock = build_row_lock(StaffUser, account["id"])

    responses = database.race_requests(
        user_lock,
        [lambda: redeem_code(code), lambda: redeem_code(code, password="another password")],
    )

    assert sorted(response.status_code for response in responses) == [200, 401]


def test_code_is_refused_for_other_username(code, redeem_code):
    assert read_error(redeem_code(code, "sara")) == (401, "invalid_credentials")


def test_code_returns_429_after_ten_failures(code, redeem_code):
    for _ in range(10):
        redeem_code("WRONG")

    assert read_error(redeem_code(code)) == (429, "too_many_attempts")


def test_redeemed_invitation_is_null(supervisor, account, code, redeem_code):
    redeem_code(code)

    assert supervisor.get_invitation(account["id"]) is None


def test_invited_account_is_not_activated(account):
    assert account["is_activated"] is False


def test_redeemed_code_activates_account(supervisor, account, code, redeem_code):
    redeem_code(code)

    assert supervisor.get_staff_account(account["id"])["is_activated"] is True


def test_code_that_was_hashed_with_another_cost_signs_in(invitation, redeem_code, database):
    code_hash = crypt_context.copy(argon2__memory_cost=16, argon2__rounds=3).hash("ABCDEFGHJK")
    database.update_rows(Invitation, Invitation.id == invitation.id, code_hashes=[code_hash])

    assert redeem_code("ABCDE-FGHJK").status_code == 200


def test_expired_code_returns_401(invitation, code, redeem_code, database):
    database.expire_rows(Invitation, Invitation.id == invitation.id)

    assert read_error(redeem_code(code)) == (401, "invalid_credentials")


def test_expired_invitation_has_status_expired(supervisor, account, invitation, database):
    database.expire_rows(Invitation, Invitation.id == invitation.id)

    assert supervisor.get_invitation(account["id"])["status"] == "expired"


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(0, "sending"), (1, "not_sent")])
def test_undelivered_invitation_becomes_not_sent_after_one_minute(
    supervisor, account, invitation, database, age_minutes, expected_status
):
    created_at = invitation.created_at - timedelta(minutes=age_minutes)

    database.update_rows(
        Invitation, Invitation.id == invitation.id, delivery_status="sending", created_at=created_at
    )

    assert supervisor.get_invitation(account["id"])["status"] == expected_status


def test_code_of_disabled_account_returns_403(supervisor, account, code, redeem_code):
    supervisor.update_user(account["id"], active=False)

    assert read_error(redeem_code(code)) == (403, "account_disabled")


def test_redelivered_task_sends_no_second_mail(invitation, database_url, sent_mails):
    deliver_invitation(database_url, sent_mails.append, invitation.id)

    assert len(sent_mails) == 1


@pytest.mark.parametrize("mail_index", [0, 1])
def test_each_code_of_retried_delivery_signs_in(
    invitation, database, database_url, sent_mails, redeem_code, mail_index
):
    database.update_rows(Invitation, Invitation.id == invitation.id, delivery_status="not_sent")

    deliver_invitation(database_url, sent_mails.append, invitation.id)

    assert redeem_code(extract_invitation_code(sent_mails[mail_index].body)).status_code == 200


def test_delivery_is_not_retried_after_activation(
    invitation, code, database, database_url, sent_mails, redeem_code
):
    database.update_rows(Invitation, Invitation.id == invitation.id, delivery_status="not_sent")
    redeem_code(code)

    deliver_invitation(database_url, sent_mails.append, invitation.id)

    assert len(sent_mails) == 1
