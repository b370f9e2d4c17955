from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel import Session

from aussitot.clock import to_business_date
from aussitot.config import Settings
from aussitot.database import POOL_SIZE, open_transaction


@dataclass(frozen=True)
class RequestContext:
    """One request: its transaction and the time at which it started."""

    session: Session
    settings: Settings
    now: datetime

    @property
    def today(self) -> date:
        return to_business_date(self.now)


def open_request_context(request: Request) -> Iterator[RequestContext]:
    state = request.app.state
    with open_transaction(state.engine) as session:
        yield RequestContext(session, state.settings, state.services.clock.get_time())


# `scope` commits before the response is sent. `max_concurrency` makes requests wait for a connection
# without holding a thread, which the requests that own the connections need in order to finish.
RequestContextDep = Annotated[
    RequestContext, Depends(open_request_context, scope="function", max_concurrency=POOL_SIZE)
]
