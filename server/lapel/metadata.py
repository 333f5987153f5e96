"""The metadata of every table. Importing a models module registers its tables."""

# ruff: noqa: F401

import lapel.accounts.models
import lapel.audit.models
import lapel.checkin.models
import lapel.connections.models
import lapel.events.models
import lapel.files.models
import lapel.mail.models
import lapel.memberships.models
import lapel.messaging.models
import lapel.moderation.models
import lapel.news.models
import lapel.notifications.models
import lapel.organization.models
import lapel.payments.models
import lapel.registrations.models
from lapel.database import Base

metadata = Base.metadata
