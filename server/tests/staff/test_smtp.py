import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from tourcheck.config import WorkerSettings, load_settings
from tourcheck.invitations.delivery import Mail
from tourcheck.invitations.service import InvitationNotSentError
from tourcheck.invitations.smtp import send_smtp_mail

MAIL = Mail(recipient="ines@example.com", subject="Invitation", body="Hello Inês")


def test_mail_is_sent_over_starttls(start_smtp_server, tls_context, inbox):
    settings = start_smtp_server(tls_context=tls_context, require_starttls=True)

    send_smtp_mail(settings, MAIL)

    [message] = inbox.messages
    assert (message["To"], message.get_content().strip()) == ("ines@example.com", "Hello Inês")


def test_mail_is_sent_over_implicit_tls(start_smtp_server, tls_context, inbox):
    settings = start_smtp_server(ssl_context=tls_context)
    settings.smtp_security = "tls"

    send_smtp_mail(settings, MAIL)

    assert len(inbox.messages) == 1


@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
def test_configured_credentials_are_sent(start_smtp_server, tls_context):
    logins = []

    def accept_login(server, session, envelope, mechanism, login):
        logins.append(tuple(login))
        return AuthResult(success=True)

    settings = start_smtp_server(tls_context=tls_context, authenticator=accept_login)
    settings.smtp_username = "mailer"
    settings.smtp_password = SecretStr("smtp password")

    send_smtp_mail(settings, MAIL)

    assert logins == [(b"mailer", b"smtp password")]


@pytest.mark.parametrize("variable_name", ["SMTP_USERNAME", "SMTP_PASSWORD"])
def test_non_ascii_credential_is_refused_at_start(monkeypatch, variable_name):
    monkeypatch.setenv(variable_name, "blåbær")

    with pytest.raises(SystemExit, match=f"{variable_name}: Value error, expected only ASCII"):
        load_settings(WorkerSettings)


def test_untrusted_certificate_is_refused(start_smtp_server, tls_context, monkeypatch):
    settings = start_smtp_server(tls_context=tls_context)
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(InvitationNotSentError, match="CERTIFICATE_VERIFY_FAILED"):
        send_smtp_mail(settings, MAIL)


def test_server_without_starttls_is_refused(start_smtp_server):
    settings = start_smtp_server()

    with pytest.raises(InvitationNotSentError, match="STARTTLS extension not supported"):
        send_smtp_mail(settings, MAIL)
