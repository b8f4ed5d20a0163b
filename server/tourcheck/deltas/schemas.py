from uuid import UUID

from tourcheck.fields import ResponseModel
from tourcheck.guests.schemas import Guest, StatusEvent
from tourcheck.late_changes.schemas import LateChange
from tourcheck.manifests.schemas import Manifest, OverrideNote
from tourcheck.tours.schemas import Tour


class TourDelta(ResponseModel):
    """The tour, its rows with a version above since_version, and all offered late changes."""

    tour: Tour
    guests: list[Guest]
    deleted_guest_ids: list[UUID]
    events: list[StatusEvent]
    manifest: Manifest | None
    notes: list[OverrideNote]
    late_changes: list[LateChange]
