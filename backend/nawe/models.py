"""Imports every domain's tables, so that `metadata` is complete."""

import nawe.accounts.models
import nawe.alerts.models
import nawe.check_ins.models
import nawe.reports.models
import nawe.service_directory.models
import nawe.sms.models
import nawe.staff.models
import nawe.vault.models  # noqa: F401 - importing a module registers its tables
from nawe.database import Base

metadata = Base.metadata
