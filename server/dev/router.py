"""Routes that let a developer or a test observe and drive the server. They answer on loopback only."""

from ipaddress import ip_address

from fastapi import APIRouter, Depends, Request
from pydantic import Field

from aussitot.api.schemas import ApiModel
from aussitot.errors import ErrorCode, NotFoundError
from aussitot.worker import run_daily_job
from dev.clock import OffsetClock
from dev.messaging import MessageLog, RecordedMessage


class ClockOffset(ApiModel):
    offset_days: int = Field(ge=-3650, le=3650)


async def require_loopback(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise NotFoundError(ErrorCode.NOT_FOUND, "/dev routes answer on loopback only")


def create_dev_router(clock: OffsetClock, message_log: MessageLog) -> APIRouter:
    router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback)], include_in_schema=False)

    @router.post("/clock")
    def move_clock(body: ClockOffset, request: Request) -> ClockOffset:
        clock.offset_days = body.offset_days
        run_daily_job(request.app.state.engine, clock)
        return body

    @router.get("/messages", response_model_exclude_none=True)
    def list_messages() -> list[RecordedMessage]:
        return message_log.list_messages()

    return router
