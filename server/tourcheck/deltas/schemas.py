from uuid import UUID

from tourcheck.fields import ResponseModel
from tourcheck.guests.schemas import Guest, StatusEvent
from tourcheck.manifests.schemas import Manifest, OverrideNote
from tourcheck.tours.schemas import Tour


class TourDelta(ResponseModel):
    """The tour, and its rows with a version above since_version."""

    tour: Tour
    guests: list[Guest]
    deleted_guest_ids: list[UUID]
    events: list[StatusEvent]
    manifest: Manifest | None
    notes: list[OverrideNote]
