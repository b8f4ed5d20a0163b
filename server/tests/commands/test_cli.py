from unittest.mock import patch

import pytest

from tests.support.builders import NEW_PASSWORD, PASSWORD, build_login, generate_id
from tests.support.client import read_json


@pytest.fixture
def reset_command(partner, guide):
    return f"reset-password --partner-code {partner.code} --username GINA"


def test_created_partner_and_user_can_sign_in(run_cli, anonymous_client, partner):
    code = generate_id()
    run_cli(f"create-partner --name 'Fjord Lines' --code {code} --time-zone europe/oslo")
    run_cli(
        f"create-user --partner-code {code} --username Åse --display-name 'Åse Dahl' "
        "--role supervisor --password-stdin",
        stdin=f"{PASSWORD}\n",
    )

    login = build_login(partner, "åse", partner_code=code)
    body = read_json(anonymous_client.post("/auth/login", json=login))

    assert (body["partner"]["time_zone"], body["user"]["role"]) == ("Europe/Oslo", "supervisor")


@pytest.mark.parametrize(
    ("command", "expected_message"),
    [
        ("create-partner --name A --code {code} --time-zone UTC", "already exists"),
        ("create-partner --name A --code NEW --time-zone Lisbon", "not an IANA time zone"),
        ("create-partner --name A --code NEW --time-zone Europe", "not an IANA time zone"),
        ("create-partner --name A --code 'A B' --time-zone UTC", "code: String should match"),
        ("reset-password --partner-code {code} --username x --password-stdin", "x was not found"),
        (
            "create-user --partner-code NONE --username x --display-name X --role guide "
            "--password-stdin",
            "partner_code=NONE was not found",
        ),
    ],
)
def test_invalid_command_exits_with_cause(run_cli, partner, command, expected_message):
    with pytest.raises(SystemExit, match=expected_message):
        run_cli(command.format(code=partner.code), stdin=PASSWORD)


def test_short_password_is_refused(run_cli, reset_command):
    with pytest.raises(SystemExit, match="password: String should have at least 10 characters"):
        run_cli(f"{reset_command} --password-stdin", stdin="short\n")


def test_reset_sets_prompted_password(run_cli, reset_command, anonymous_client, partner):
    with patch("getpass.getpass", return_value=NEW_PASSWORD):
        run_cli(reset_command)

    login = build_login(partner, "gina", password=NEW_PASSWORD)
    assert anonymous_client.post("/auth/login", json=login).status_code == 200


def test_prompt_refuses_two_different_passwords(run_cli, reset_command):
    with (
        patch("getpass.getpass", side_effect=[PASSWORD, NEW_PASSWORD]),
        pytest.raises(SystemExit, match="the two passwords differ"),
    ):
        run_cli(reset_command)


def test_reset_ends_sessions(run_cli, reset_command, guide):
    run_cli(f"{reset_command} --password-stdin", stdin=NEW_PASSWORD)

    assert guide.get("/auth/me").status_code == 401


def test_reset_clears_sign_in_failures(run_cli, reset_command, anonymous_client, partner):
    login = build_login(partner, "gina", password=NEW_PASSWORD)
    for _ in range(10):
        anonymous_client.post("/auth/login", json=login)

    run_cli(f"{reset_command} --password-stdin", stdin=NEW_PASSWORD)

    assert anonymous_client.post("/auth/login", json=login).status_code == 200


def test_unreachable_database_exits_with_hint(run_cli, monkeypatch, closed_port):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{closed_port}/tourcheck")

    with pytest.raises(SystemExit, match="Check DATABASE_URL"):
        run_cli("create-partner --name A --code NEW --time-zone UTC")
