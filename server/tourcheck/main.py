"""Production entry point of the API: `uvicorn tourcheck.main:app`."""

import sys
from functools import partial

from uvicorn.config import STARTUP_FAILURE

from tourcheck.app import create_app
from tourcheck.config import ApiSettings, WorkerSettings, load_settings
from tourcheck.invitations.tasks import create_celery_app, enqueue_invitation


class ProductionSettings(ApiSettings, WorkerSettings):
    """Loaded as one class, so that a failed start names every missing variable at once."""


try:
    settings = load_settings(ProductionSettings)
except SystemExit as error:
    print(error, file=sys.stderr)
    # With --workers, uvicorn restarts a process that exits with any other status.
    sys.exit(STARTUP_FAILURE)

app = create_app(settings, partial(enqueue_invitation, create_celery_app(settings)))
