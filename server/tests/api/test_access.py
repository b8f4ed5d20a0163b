"""Authentication, roles and partner scoping, over every route in openapi.json."""

import json
import re

import pytest

from dev.migrate import SERVER_DIRECTORY
from tests.support.authenticator import FakeAuthenticator
from tests.support.builders import (
    TOUR_DATE,
    build_guest,
    build_move,
    build_note,
    generate_id,
    generate_qr_token,
)
from tests.support.client import list_values, read_error, read_json

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
ALL_ROUTES = {
    f"{method.upper()} {path}" for path, methods in OPENAPI["paths"].items() for method in methods
}
PUBLIC_ROUTES = {
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /health",
    "POST /auth/activate",
    "POST /auth/login",
    "POST /auth/passkey/challenge",
    "POST /auth/passkey/verify",
}
GUIDE_ROUTES = {
    "DELETE /auth/passkeys/{passkey_id}",
    "DELETE /conflict-notices/{notice_id}",
    "GET /auth/me",
    "GET /auth/passkeys",
    "GET /conflict-notices",
    "GET /exports/guests",
    "GET /tours",
    "GET /tours/calendar",
    "GET /tours/{tour_id}/devices",
    "GET /tours/{tour_id}/guests",
    "POST /auth/logout",
    "POST /auth/passkeys",
    "POST /auth/passkeys/options",
    "POST /auth/password",
    "POST /auth/revoke-devices",
    "POST /manifests/{manifest_id}/notes",
    "POST /sync",
    "POST /tours/{tour_id}/close",
    "POST /tours/{tour_id}/late-changes/resolve",
}
PROTECTED_ROUTES = sorted(ALL_ROUTES - PUBLIC_ROUTES)
SUPERVISOR_ROUTES = sorted(ALL_ROUTES - PUBLIC_ROUTES - GUIDE_ROUTES)
ROUTES_WITH_ID = sorted(route for route in ALL_ROUTES if "{" in route)
BODIES_BY_ROUTE = {
    "POST /guests/{guest_id}/move": build_move({"id": generate_id()}),
    "POST /guests/{guest_id}/pass": {"qr_token": generate_qr_token()},
    "POST /tours/{tour_id}/close": {"base_version": 1},
    "POST /tours/{tour_id}/reopen": {"base_version": 1},
    "POST /manifests/{manifest_id}/notes": build_note(),
    "POST /staff/{user_id}/invitation": {"id": generate_id()},
}
PATH_PARAMETER = re.compile(r"\{(\w+)_id\}")


def request_route(client, route, row_id=None):
    method, path = route.split()
    url = PATH_PARAMETER.sub(row_id or generate_id(), path)
    return client.request(method, url, json=BODIES_BY_ROUTE.get(route, {}))


@pytest.fixture
def user(supervisor):
    return {"id": supervisor.user_id}


@pytest.fixture
def passkey(supervisor):
    return read_json(supervisor.request_enrollment(FakeAuthenticator()))


@pytest.fixture
def notice(supervisor, guide, guest):
    guide.set_status(guest, "no_show")
    supervisor.set_status(guest, "checked_in")
    return guide.list_conflict_notices()[0]


@pytest.fixture
def row_id(request, route):
    """The id of an existing row, from the fixture that the route's path parameter names."""
    return request.getfixturevalue(PATH_PARAMETER.search(route).group(1))["id"]


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_route_returns_401_without_token(anonymous_client, route):
    assert read_error(request_route(anonymous_client, route)) == (401, "session_expired")


@pytest.mark.parametrize("route", SUPERVISOR_ROUTES)
def test_supervisor_route_returns_403_for_guide(guide, route):
    assert read_error(request_route(guide, route)) == (403, "permission_denied")


@pytest.mark.parametrize("route", ROUTES_WITH_ID)
def test_route_returns_404_for_id_of_other_partner(other_partner_supervisor, route, row_id):
    assert read_error(request_route(other_partner_supervisor, route, row_id)) == (404, "not_found")


def test_create_guest_returns_404_for_tour_of_other_partner(other_partner_supervisor, tour):
    response = other_partner_supervisor.post("/guests", json=build_guest(tour))

    assert read_error(response) == (404, "not_found")


def test_guest_batch_returns_404_for_tour_of_other_partner(other_partner_supervisor, tour):
    response = other_partner_supervisor.request_guests(tour, [build_guest(tour)])

    assert read_error(response) == (404, "not_found")


def test_tour_list_omits_tours_of_other_partner(other_partner_supervisor, tour):
    assert other_partner_supervisor.list_tours() == []


def test_calendar_omits_tours_of_other_partner(other_partner_supervisor, tour):
    params = {"start_date": TOUR_DATE, "end_date": TOUR_DATE}

    assert read_json(other_partner_supervisor.get("/tours/calendar", params=params)) == []


def test_staff_list_omits_users_of_other_partner(other_partner_supervisor, supervisor):
    assert list_values(read_json(other_partner_supervisor.get("/staff")), "username") == ["olga"]
