"""The complete database schema: importing a models module registers its tables."""

import tourcheck.auth.models
import tourcheck.guests.models
import tourcheck.invitations.models
import tourcheck.late_changes.models
import tourcheck.manifests.models
import tourcheck.partners.models
import tourcheck.passkeys.models
import tourcheck.staff.models
import tourcheck.sync.models
import tourcheck.tour_devices.models
import tourcheck.tours.models  # noqa: F401
from tourcheck.base_model import Base

metadata = Base.metadata
