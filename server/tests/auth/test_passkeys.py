import pytest

from tests.support.authenticator import USER_PRESENT, FakeAuthenticator
from tests.support.builders import build_activation
from tests.support.client import extract_invitation_code, list_values, read_error, read_json
from tourcheck.passkeys.models import PasskeyChallenge

ANDROID_ORIGIN = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"


@pytest.fixture
def authenticator():
    return FakeAuthenticator()


@pytest.fixture
def passkey(guide, authenticator):
    return read_json(guide.request_enrollment(authenticator))


@pytest.fixture
def build_assertion(anonymous_client, authenticator):
    return lambda: anonymous_client.build_assertion(authenticator)


@pytest.fixture
def send_assertion(anonymous_client):
    return lambda assertion: anonymous_client.post("/auth/passkey/verify", json=assertion)


def test_enrolled_passkey_is_listed(guide, passkey):
    assert list_values(read_json(guide.get("/auth/passkeys")), "name") == ["Work phone"]


def test_enrollment_requires_discoverable_credential(guide):
    options = read_json(guide.post("/auth/passkeys/options"))["options"]

    assert options["authenticatorSelection"]["residentKey"] == "required"


@pytest.mark.parametrize(
    ("attribute_name", "value"),
    [
        ("origin", "https://other.example.com"),
        ("flags", USER_PRESENT),
        pytest.param("credential_id", bytes(1024), id="credential_id"),
    ],
)
def test_invalid_attestation_returns_422(guide, authenticator, attribute_name, value):
    setattr(authenticator, attribute_name, value)

    assert read_error(guide.request_enrollment(authenticator)) == (422, "invalid_passkey")


def test_repeated_enrollment_returns_stored_passkey(guide, authenticator):
    body = guide.build_enrollment(authenticator)
    passkey = read_json(guide.post("/auth/passkeys", json=body))

    assert read_json(guide.post("/auth/passkeys", json=body)) == passkey


def test_credential_of_other_user_cannot_be_enrolled(supervisor, authenticator, passkey):
    assert read_error(supervisor.request_enrollment(authenticator)) == (422, "invalid_passkey")


def test_enrollment_refuses_challenge_of_other_user(guide, supervisor, authenticator):
    challenge = read_json(supervisor.post("/auth/passkeys/options"))

    response = guide.request_enrollment(authenticator, challenge)

    assert read_error(response) == (422, "invalid_passkey")


@pytest.mark.parametrize("origin", ["https://checkin.example.com", ANDROID_ORIGIN])
def test_passkey_signs_in(passkey, authenticator, build_assertion, send_assertion, origin):
    authenticator.origin = origin

    assert read_json(send_assertion(build_assertion()))["user"]["username"] == "gina"


def test_sign_in_ignores_user_handle(
    passkey, authenticator, build_assertion, send_assertion, database, partner
):
    authenticator.user_handle = database.insert_user(partner, "tom").auth_subject.encode()

    assert read_json(send_assertion(build_assertion()))["user"]["username"] == "gina"


def test_new_passkey_has_no_last_used_at(passkey):
    assert passkey["last_used_at"] is None


def test_sign_in_sets_last_used_at(guide, passkey, build_assertion, send_assertion):
    send_assertion(build_assertion())

    assert read_json(guide.get("/auth/passkeys"))[0]["last_used_at"] is not None


def test_replayed_assertion_returns_401(passkey, build_assertion, send_assertion):
    assertion = build_assertion()
    read_json(send_assertion(assertion))

    assert read_error(send_assertion(assertion)) == (401, "invalid_credentials")


def test_failed_verification_consumes_challenge(passkey, build_assertion, send_assertion):
    assertion = build_assertion()
    send_assertion({**assertion, "credential": {}})

    assert read_error(send_assertion(assertion)) == (401, "invalid_credentials")


def test_expired_challenge_returns_401(passkey, build_assertion, send_assertion, database):
    assertion = build_assertion()
    database.expire_rows(PasskeyChallenge, PasskeyChallenge.id == assertion["challenge_id"])

    assert read_error(send_assertion(assertion)) == (401, "invalid_credentials")


@pytest.mark.parametrize(
    ("attribute_name", "value"),
    [
        ("origin", "https://other.example.com"),
        ("flags", USER_PRESENT),
        ("private_key", FakeAuthenticator().private_key),
    ],
)
def test_invalid_assertion_returns_401(
    passkey, authenticator, build_assertion, send_assertion, attribute_name, value
):
    setattr(authenticator, attribute_name, value)

    assert read_error(send_assertion(build_assertion())) == (401, "invalid_credentials")


def test_passkey_of_disabled_account_returns_403(
    supervisor, guide, passkey, build_assertion, send_assertion
):
    supervisor.update_user(guide.user_id, active=False)

    assert read_error(send_assertion(build_assertion())) == (403, "account_disabled")


def test_deleted_passkey_returns_401(guide, passkey, build_assertion, send_assertion):
    guide.delete(f"/auth/passkeys/{passkey['id']}")

    assert read_error(send_assertion(build_assertion())) == (401, "invalid_credentials")


def test_delete_returns_404_for_passkey_of_other_user(supervisor, passkey):
    assert read_error(supervisor.delete(f"/auth/passkeys/{passkey['id']}")) == (404, "not_found")


def test_redeemed_invitation_revokes_passkeys(
    supervisor, guide, partner, sent_mails, passkey, build_assertion, send_assertion
):
    supervisor.request_new_code(guide.user_id)
    code = extract_invitation_code(sent_mails[0].body)

    guide.post("/auth/activate", json=build_activation(partner, code, "gina"))

    assert read_error(send_assertion(build_assertion())) == (401, "invalid_credentials")


def test_apple_association_file_lists_configured_apps(anonymous_client):
    body = read_json(anonymous_client.get("/.well-known/apple-app-site-association"))

    assert body == {"webcredentials": {"apps": ["TEAM123456.com.example.tourcheck"]}}


def test_android_asset_links_name_configured_app(anonymous_client):
    [statement] = read_json(anonymous_client.get("/.well-known/assetlinks.json"))

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.example.tourcheck",
        "sha256_cert_fingerprints": [":".join(["FB"] * 32)],
    }
