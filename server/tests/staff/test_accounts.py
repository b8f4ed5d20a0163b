import pytest

from tests.support.builders import build_login, build_staff_user
from tests.support.client import list_values, read_error, read_field_error, read_json
from tests.support.database import build_row_lock
from tourcheck.partners.models import Partner
from tourcheck.staff.models import StaffUser

SUPERVISOR_REMOVALS = [{"active": False}, {"role": "guide"}]


def test_staff_list_is_ordered_by_display_name(supervisor, second_guide, guide):
    accounts = read_json(supervisor.get("/staff"))

    assert list_values(accounts, "display_name") == ["Gina", "Sara", "Tom"]


def test_username_is_stored_trimmed_and_lowercase(supervisor):
    assert supervisor.invite_user(username=" Lena.F ")["username"] == "lena.f"


def test_duplicate_username_returns_409(supervisor):
    response = supervisor.post("/staff", json=build_staff_user(username="SARA"))

    assert read_field_error(response) == (409, "duplicate_username", "username")


def test_two_partners_can_use_one_username(supervisor, other_partner_supervisor):
    assert other_partner_supervisor.invite_user(username="sara")["username"] == "sara"


def test_corrected_name_applies_to_existing_session(supervisor, guide):
    supervisor.update_user(guide.user_id, display_name="Gina Costa")

    assert read_json(guide.get("/auth/me"))["user"]["display_name"] == "Gina Costa"


def test_corrected_username_signs_in(supervisor, guide, partner):
    supervisor.update_user(guide.user_id, username=" Gina.C ")

    assert guide.post("/auth/login", json=build_login(partner, "gina.c")).status_code == 200


def test_correction_to_duplicate_username_returns_409(supervisor, guide):
    response = supervisor.patch(f"/staff/{guide.user_id}", json={"username": "SARA"})

    assert read_field_error(response) == (409, "duplicate_username", "username")


def test_deleted_invitation_frees_its_username(supervisor, account):
    supervisor.delete(f"/staff/{account['id']}")

    assert supervisor.post("/staff", json=build_staff_user()).status_code == 201


def test_code_of_deleted_invitation_returns_401(supervisor, account, code, redeem_code):
    supervisor.delete(f"/staff/{account['id']}")

    assert read_error(redeem_code(code)) == (401, "invalid_credentials")


def test_delete_returns_409_for_activated_account_with_unused_code(supervisor, guide):
    supervisor.request_new_code(guide.user_id)

    assert read_error(supervisor.delete(f"/staff/{guide.user_id}")) == (409, "account_activated")


def test_delete_returns_409_after_concurrent_activation(
    supervisor, account, code, redeem_code, database
):
    responses = database.race_requests(
        build_row_lock(StaffUser, account["id"]),
        [lambda: redeem_code(code), lambda: supervisor.delete(f"/staff/{account['id']}")],
    )

    assert [response.status_code for response in responses] == [200, 409]


def test_role_change_applies_to_existing_session(supervisor, guide):
    supervisor.update_user(guide.user_id, role="supervisor")

    assert guide.get("/staff").status_code == 200


def test_disabled_user_gets_403_at_next_call(supervisor, guide):
    supervisor.update_user(guide.user_id, active=False)

    assert read_error(guide.get("/auth/me")) == (403, "account_disabled")


def test_enabled_user_can_sign_in_again(supervisor, guide, partner):
    supervisor.update_user(guide.user_id, active=False)

    supervisor.update_user(guide.user_id, active=True)

    assert guide.post("/auth/login", json=build_login(partner, "gina")).status_code == 200


def test_enabling_does_not_restore_earlier_sessions(supervisor, guide):
    supervisor.update_user(guide.user_id, active=False)

    supervisor.update_user(guide.user_id, active=True)

    assert read_error(guide.get("/auth/me")) == (401, "session_expired")


@pytest.mark.parametrize("changes", SUPERVISOR_REMOVALS)
def test_last_supervisor_cannot_be_removed(supervisor, changes):
    response = supervisor.patch(f"/staff/{supervisor.user_id}", json=changes)

    assert read_error(response) == (409, "last_supervisor")


@pytest.mark.parametrize("changes", SUPERVISOR_REMOVALS)
def test_removal_of_last_supervisor_is_rolled_back(supervisor, changes):
    supervisor.patch(f"/staff/{supervisor.user_id}", json=changes)

    assert supervisor.get("/staff").status_code == 200


def test_invited_supervisor_does_not_count_as_active_supervisor(supervisor):
    supervisor.invite_user(role="supervisor")

    response = supervisor.patch(f"/staff/{supervisor.user_id}", json={"role": "guide"})

    assert read_error(response) == (409, "last_supervisor")


@pytest.mark.parametrize("changes", SUPERVISOR_REMOVALS)
def test_two_supervisors_cannot_remove_each_other_concurrently(
    supervisor, create_user_client, database, partner, changes
):
    second_supervisor = create_user_client(partner, "sam", "supervisor")

    responses = database.race_requests(
        build_row_lock(Partner, partner.id),
        [
            lambda: supervisor.patch(f"/staff/{second_supervisor.user_id}", json=changes),
            lambda: second_supervisor.patch(f"/staff/{supervisor.user_id}", json=changes),
        ],
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
