import pytest

EDITS = [
    ("PATCH", "/tours/{tour_id}", {"capacity": 10, "departure_time": "11:30"}),
    ("PATCH", "/guests/{id}", {"full_name": "Omar Haddad"}),
    ("PATCH", "/guests/{id}", {"booking_ref": None}),
    ("DELETE", "/guests/{id}", None),
]


@pytest.fixture
def guest(supervisor, tour):
    return supervisor.create_guest(tour, booking_ref="A1")


@pytest.mark.parametrize(("method", "path", "body"), EDITS)
def test_repeated_edit_changes_nothing(supervisor, tour, guest, method, path, body):
    supervisor.request(method, path.format(**guest), json=body)
    delta = supervisor.get_delta(tour)

    supervisor.request(method, path.format(**guest), json=body).raise_for_status()

    assert supervisor.get_delta(tour) == delta


@pytest.mark.parametrize(("method", "path", "body"), EDITS)
def test_repeated_edit_succeeds_after_close(supervisor, tour, guest, method, path, body):
    supervisor.request(method, path.format(**guest), json=body)
    supervisor.close_tour(tour)

    assert supervisor.request(method, path.format(**guest), json=body).is_success


def test_repeated_tour_deletion_returns_204(supervisor, tour):
    supervisor.delete(f"/tours/{tour['id']}")

    assert supervisor.delete(f"/tours/{tour['id']}").status_code == 204


def test_deleted_tour_of_other_partner_returns_404(supervisor, other_partner_supervisor, tour):
    supervisor.delete(f"/tours/{tour['id']}")

    assert other_partner_supervisor.delete(f"/tours/{tour['id']}").status_code == 404
