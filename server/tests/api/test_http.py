import json
import logging

import pytest

from dev.migrate import SERVER_DIRECTORY
from tests.support.builders import PASSWORD, build_activation, build_guest, build_scan
from tests.support.client import extract_invitation_code, read_error, read_json
from tourcheck.api.errors import STATUS_BY_CODE
from tourcheck.errors import ErrorCode

JSON_HEADERS = {"Content-Type": "application/json"}
EMPTY_BATCH = b'{"sent_at": "2030-01-15T08:42:00Z", "actions": []}'


def test_committed_openapi_document_is_current(anonymous_client):
    committed_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())

    assert read_json(anonymous_client.get("/openapi.json")) == committed_document


def test_every_error_code_has_http_status():
    assert set(STATUS_BY_CODE) == set(ErrorCode)


def test_unknown_path_uses_error_format(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found", "field": None}


def test_unsupported_method_returns_405(anonymous_client):
    assert read_error(anonymous_client.put("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000],
    ids=["empty", "truncated", "array", "binary", "deep nesting", "huge integer"],
)
def test_malformed_body_returns_422(anonymous_client, body):
    response = anonymous_client.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert read_error(response) == (422, "invalid_input")


def test_body_of_one_megabyte_is_accepted(guide):
    response = guide.post("/sync", content=EMPTY_BATCH.ljust(1_048_576), headers=JSON_HEADERS)

    assert read_json(response) == {"results": [], "guests": [], "deleted_guest_ids": []}


def test_body_over_one_megabyte_returns_413(guide):
    response = guide.post("/sync", content=EMPTY_BATCH.ljust(1_048_577), headers=JSON_HEADERS)

    assert read_error(response) == (413, "payload_too_large")


def test_chunked_body_over_one_megabyte_returns_413(guide):
    response = guide.post("/sync", content=iter([b" " * 600_000] * 2), headers=JSON_HEADERS)

    assert read_error(response) == (413, "payload_too_large")


def test_large_response_is_compressed(supervisor, database, tour):
    database.insert_guests(tour, 50)

    assert supervisor.get(f"/tours/{tour['id']}/guests").headers["Content-Encoding"] == "gzip"


def test_logs_contain_no_secret_or_guest_data(
    caplog, create_client, supervisor, partner, tour, sent_mails
):
    caplog.set_level(logging.INFO)
    client = create_client().sign_in(partner, "sara")
    guest = client.create_guest(tour, phone="+447700900412", booking_ref="A1")
    client.post("/guests", json=build_guest(tour, phone="+447700900412", booking_ref="A1"))
    with client.open_socket():
        client.sync_action(build_scan(guest))
    client.invite_user()
    code = extract_invitation_code(sent_mails[0].body)
    client.post("/auth/activate", json=build_activation(partner, code))

    private_values = [client.token, PASSWORD, code, guest["qr_token"], "Díaz", "+447700900412"]
    assert "POST /sync" in caplog.text
    assert [value for value in private_values if value in caplog.text] == []


def test_response_forbids_http_caching(guide):
    response = guide.get("/auth/me")

    assert response.headers["Cache-Control"] == "no-store"
