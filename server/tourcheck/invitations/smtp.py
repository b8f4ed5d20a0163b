import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from tourcheck.config import WorkerSettings
from tourcheck.invitations.delivery import Mail
from tourcheck.invitations.service import InvitationNotSentError

SMTP_TIMEOUT_SECONDS = 10


def build_message(mail_from: str, mail: Mail) -> EmailMessage:
    message = EmailMessage()
    message["From"] = mail_from
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(mail.body, cte="quoted-printable")
    return message


def connect_smtp(settings: WorkerSettings, tls_context: ssl.SSLContext) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def send_smtp_mail(settings: WorkerSettings, mail: Mail) -> None:
    # smtplib's own default context verifies neither the certificate nor the host name.
    tls_context = ssl.create_default_context()
    try:
        with connect_smtp(settings, tls_context) as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=tls_context)
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(
                build_message(settings.mail_from, mail), to_addrs=[mail.recipient]
            )
    except OSError as error:
        raise InvitationNotSentError(f"SMTP_HOST={settings.smtp_host}: {error!r}") from error
