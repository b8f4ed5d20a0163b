"""Production entry point of the mail worker: `celery --app tourcheck.worker worker`."""

from tourcheck.config import WorkerSettings, load_settings
from tourcheck.invitations.tasks import create_celery_app

app = create_celery_app(load_settings(WorkerSettings))
