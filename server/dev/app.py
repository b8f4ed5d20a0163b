"""The API with development settings, CORS for the browser preview, and mail on stdout."""

import os
from functools import partial

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from tourcheck.app import create_app
from tourcheck.config import ApiSettings
from tourcheck.invitations.delivery import Mail, deliver_invitation

# Fixed, so that sessions survive a restart and are valid in every development process.
JWT_SECRET = "development-only-secret-of-tour-check-scanner"
DEFAULT_PREVIEW_ORIGIN = "http://localhost:8081"
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def print_mail(mail: Mail) -> None:
    print(f"\nTo: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}", flush=True)


def create_dev_app(database_url: str) -> FastAPI:
    preview_origin = os.environ.get("PREVIEW_ORIGIN", DEFAULT_PREVIEW_ORIGIN)
    settings = ApiSettings(
        database_url=database_url,
        jwt_secret=JWT_SECRET,
        passkey_domain="localhost",
        passkey_extra_origins=[preview_origin],
    )
    app = create_app(settings, partial(deliver_invitation, database_url, print_mail))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=[preview_origin],
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
