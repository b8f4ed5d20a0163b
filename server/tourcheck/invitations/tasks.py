"""The Celery task that delivers an invitation. Only the invitation's id passes through Redis."""

from functools import partial
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import OperationalError as DatabaseError

from tourcheck.config import WorkerSettings
from tourcheck.invitations.delivery import deliver_invitation
from tourcheck.invitations.service import InvitationNotSentError
from tourcheck.invitations.smtp import send_smtp_mail

TASK_NAME = "tourcheck.deliver_invitation"
BROKER_TIMEOUT_SECONDS = 2
FIRST_RETRY_DELAY_SECONDS = 10
MAX_RETRY_COUNT = 8


def create_celery_app(settings: WorkerSettings) -> Celery:
    celery_app = Celery("tourcheck", broker=settings.redis_url)
    celery_app.conf.update(
        task_default_queue="tourcheck",
        task_ignore_result=True,
        task_acks_late=True,
        # Without these limits, publishing blocks for as long as Redis is down.
        task_publish_retry=False,
        broker_transport_options={
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        # The worker, unlike the publisher, reconnects without limit.
        broker_connection_max_retries=None,
    )

    @celery_app.task(
        name=TASK_NAME,
        shared=False,
        autoretry_for=(InvitationNotSentError, DatabaseError),
        retry_backoff=FIRST_RETRY_DELAY_SECONDS,
        max_retries=MAX_RETRY_COUNT,
    )
    def run_delivery(invitation_id: str) -> None:
        send_mail = partial(send_smtp_mail, settings)
        deliver_invitation(settings.database_url, send_mail, UUID(invitation_id))

    return celery_app


def enqueue_invitation(celery_app: Celery, invitation_id: UUID) -> None:
    try:
        celery_app.tasks[TASK_NAME].delay(str(invitation_id))
    except BrokerError as error:
        raise InvitationNotSentError(f"the broker at REDIS_URL failed: {error}") from error
