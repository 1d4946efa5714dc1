from datetime import timedelta

import pytest

from nawe.clock import get_current_date
from nawe.reports import visibility


@pytest.fixture
def next_day_review(monkeypatch):
    """Reviewers see what they would see tomorrow, which includes today's anonymous reports."""
    monkeypatch.setattr(visibility, "get_current_date", lambda: get_current_date() + timedelta(days=1))
