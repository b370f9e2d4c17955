from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from aussitot.api.dependencies import RequestContextDep
from aussitot.api.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(context: RequestContextDep) -> HealthRead:
    context.session.exec(select(1))
    return HealthRead(status="ok")
