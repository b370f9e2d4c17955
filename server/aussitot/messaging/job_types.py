from aussitot.jobs.queue import JobType, QueueName

# With the queue's backoff, the attempts span two days.
MAX_ATTEMPT_COUNT = 200


def define_message_job(name: str, silent_attempt_count: int | None = None, delay_seconds: int = 0) -> JobType:
    return JobType(name, QueueName.DEFAULT, MAX_ATTEMPT_COUNT, delay_seconds, silent_attempt_count)
