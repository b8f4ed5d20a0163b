import os
import ssl
from contextlib import ExitStack
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from sqlalchemy import select

from dev.server_process import LOOPBACK_HOST, find_free_port
from tests.support.builders import build_activation
from tests.support.client import extract_invitation_code
from tourcheck.config import WorkerSettings
from tourcheck.invitations.models import Invitation


class SmtpInbox:
    """An aiosmtpd handler that refuses the first remaining_refusal_count messages."""

    def __init__(self):
        self.messages = []
        self.remaining_refusal_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.remaining_refusal_count > 0:
            self.remaining_refusal_count -= 1
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def inbox():
    return SmtpInbox()


@pytest.fixture
def tls_context(monkeypatch, tmp_path):
    """A server context whose certificate authority this process trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    return context


@pytest.fixture
def start_smtp_server(inbox, database_url):
    """Starts a local SMTP server with aiosmtpd's options, and returns the settings for it."""

    def start_controller(**options):
        controller = Controller(inbox, hostname=LOOPBACK_HOST, port=find_free_port(), **options)
        controller.start()
        exit_stack.callback(controller.stop)
        return WorkerSettings(
            database_url=database_url,
            redis_url=os.environ.get("REDIS_URL") or "memory://",
            mail_from="Tour Check <checkin@example.com>",
            smtp_host=LOOPBACK_HOST,
            smtp_port=controller.port,
        )

    with ExitStack() as exit_stack:
        yield start_controller


@pytest.fixture
def account(supervisor, sent_mails):
    return supervisor.invite_user()


@pytest.fixture
def code(account, sent_mails):
    return extract_invitation_code(sent_mails[0].body)


@pytest.fixture
def invitation(account, database):
    return database.select_value(select(Invitation).where(Invitation.user_id == account["id"]))


@pytest.fixture
def redeem_code(anonymous_client, partner):
    def post_activation(code, username="lena", **fields):
        body = build_activation(partner, code, username, **fields)
        return anonymous_client.post("/auth/activate", json=body)

    return post_activation
