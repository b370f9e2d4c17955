from datetime import UTC, datetime, timedelta


class FakeClock:
    def __init__(self):
        self.time = datetime(2027, 1, 11, 9, tzinfo=UTC)

    def get_time(self):
        return self.time

    def advance_days(self, day_count):
        self.time += timedelta(days=day_count)
