from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from aussitot.clock import BUSINESS_TIME_ZONE


@dataclass
class OffsetClock:
    """Runs a number of calendar days ahead of real time."""

    offset_days: int = 0

    def get_time(self) -> datetime:
        return (datetime.now(BUSINESS_TIME_ZONE) + timedelta(days=self.offset_days)).astimezone(UTC)
