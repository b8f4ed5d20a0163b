"""Production entry point of the API: `uvicorn tourcheck.main:app`."""

from functools import partial

from tourcheck.app import create_app
from tourcheck.config import ApiSettings, WorkerSettings, load_settings
from tourcheck.invitations.tasks import create_celery_app, enqueue_invitation


class ProductionSettings(ApiSettings, WorkerSettings):
    """Loaded as one class, so that a failed start names every missing variable at once."""


settings = load_settings(ProductionSettings)
app = create_app(settings, partial(enqueue_invitation, create_celery_app(settings)))
