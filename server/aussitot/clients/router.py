from uuid import UUID

from fastapi import APIRouter, Depends

from aussitot.api.error_responses import describe_errors
from aussitot.auth.idempotency import IdempotencyDep, claim_idempotency_key
from aussitot.clients import service
from aussitot.clients.models import Client
from aussitot.clients.schemas import ClientCreate, ClientRead, ClientUpdate
from aussitot.companies.context import CompanyContextDep

router = APIRouter(prefix="/clients", tags=["clients"], responses=describe_errors(401, 404))


@router.get("")
def list_clients(context: CompanyContextDep) -> list[ClientRead]:
    """Return every client: the app searches them offline."""
    return [ClientRead.model_validate(client) for client in service.list_clients(context.session, context.company.id)]


@router.post("", status_code=201, responses=describe_errors(409))
def create_client(body: ClientCreate, context: CompanyContextDep, idempotency: IdempotencyDep) -> ClientRead:
    return idempotency.store_response(ClientRead.model_validate(service.create_client(context, body)))


@router.get("/{id}")
def get_client(id: UUID, context: CompanyContextDep) -> ClientRead:
    return ClientRead.model_validate(context.get_record(Client, id))


@router.patch("/{id}")
def update_client(id: UUID, body: ClientUpdate, context: CompanyContextDep, idempotency: IdempotencyDep) -> ClientRead:
    return idempotency.store_response(ClientRead.model_validate(service.update_client(context, id, body)))


@router.delete("/{id}", status_code=204, responses=describe_errors(409), dependencies=[Depends(claim_idempotency_key)])
def delete_client(id: UUID, context: CompanyContextDep) -> None:
    service.delete_client(context, id)
