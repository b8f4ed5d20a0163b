import pytest

from tests.support.builders import build_scan


@pytest.fixture
def late_change(guide, tour, guest, manifest):
    """The guide's scan of `guest`, synced after the close."""
    guide.sync_action(build_scan(guest))
    return guide.list_late_changes(tour)[0]
