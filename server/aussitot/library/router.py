from uuid import UUID

from fastapi import APIRouter, Depends

from aussitot.api.error_responses import describe_errors
from aussitot.auth.idempotency import IdempotencyDep, claim_idempotency_key
from aussitot.companies.context import CompanyContextDep
from aussitot.library import service
from aussitot.library.models import LibraryItem
from aussitot.library.schemas import LibraryItemCreate, LibraryItemRead, LibraryItemUpdate

router = APIRouter(prefix="/library-items", tags=["library"], responses=describe_errors(401, 404))


@router.get("")
def list_library_items(context: CompanyContextDep) -> list[LibraryItemRead]:
    """Return every item, most used first: the app searches them offline."""
    items = service.list_library_items(context.session, context.company.id)
    return [LibraryItemRead.model_validate(item) for item in items]


@router.post("", status_code=201, responses=describe_errors(409))
def create_library_item(
    body: LibraryItemCreate, context: CompanyContextDep, idempotency: IdempotencyDep
) -> LibraryItemRead:
    return idempotency.store_response(LibraryItemRead.model_validate(service.create_library_item(context, body)))


@router.get("/{id}")
def get_library_item(id: UUID, context: CompanyContextDep) -> LibraryItemRead:
    return LibraryItemRead.model_validate(context.get_record(LibraryItem, id))


@router.patch("/{id}")
def update_library_item(
    id: UUID, body: LibraryItemUpdate, context: CompanyContextDep, idempotency: IdempotencyDep
) -> LibraryItemRead:
    return idempotency.store_response(LibraryItemRead.model_validate(service.update_library_item(context, id, body)))


@router.delete("/{id}", status_code=204, dependencies=[Depends(claim_idempotency_key)])
def delete_library_item(id: UUID, context: CompanyContextDep) -> None:
    service.delete_library_item(context, id)
