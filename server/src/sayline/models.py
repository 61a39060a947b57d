"""Imports every model, so that `Base.metadata` describes the whole database."""

import sayline.accounts.models
import sayline.jobs.models
import sayline.media.models
import sayline.preferences.models
import sayline.transcripts.models
import sayline.uploads.models  # noqa: F401
from sayline.database import Base

metadata = Base.metadata
