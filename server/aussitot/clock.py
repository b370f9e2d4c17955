from datetime import UTC, date, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

BUSINESS_TIME_ZONE = ZoneInfo("Europe/Paris")


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current time in UTC."""


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def to_business_date(time: datetime) -> date:
    return time.astimezone(BUSINESS_TIME_ZONE).date()


def get_day_start(day: date) -> datetime:
    return datetime(day.year, day.month, day.day, tzinfo=BUSINESS_TIME_ZONE).astimezone(UTC)
