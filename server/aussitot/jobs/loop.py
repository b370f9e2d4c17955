"""Runs one worker loop a queue until the task is cancelled."""

import asyncio

import procrastinate
import structlog
from procrastinate.exceptions import ConnectorException

from aussitot.jobs.queue import QueueName

logger = structlog.get_logger(__name__)

QUEUE_CONCURRENCY = {QueueName.DEFAULT: 4, QueueName.SPEECH: 1}
RESTART_DELAY_SECONDS = 2


async def consume_queue(app: procrastinate.App, queue: QueueName) -> None:
    # procrastinate's worker stops when it loses the database, so it is started again.
    while True:
        try:
            await app.run_worker_async(
                queues=[queue], concurrency=QUEUE_CONCURRENCY[queue], install_signal_handlers=False
            )
        except ConnectorException:
            logger.exception("worker_stopped", queue=queue)
        await asyncio.sleep(RESTART_DELAY_SECONDS)


async def consume_queues(app: procrastinate.App) -> None:
    async with app.open_async(), asyncio.TaskGroup() as task_group:
        for queue in QueueName:
            task_group.create_task(consume_queue(app, queue))
