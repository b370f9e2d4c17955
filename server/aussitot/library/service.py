from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from aussitot.companies.context import CompanyContext
from aussitot.library.models import LibraryItem
from aussitot.library.schemas import LibraryItemCreate, LibraryItemUpdate
from aussitot.records import insert_record


def list_library_items(session: Session, company_id: UUID) -> Sequence[LibraryItem]:
    statement = (
        select(LibraryItem)
        .where(LibraryItem.company_id == company_id)
        .order_by(col(LibraryItem.usage_count).desc(), col(LibraryItem.label))
    )
    return session.exec(statement).all()


def create_library_item(context: CompanyContext, body: LibraryItemCreate) -> LibraryItem:
    return insert_record(context.session, LibraryItem(company_id=context.company.id, **body.model_dump()))


def update_library_item(context: CompanyContext, item_id: UUID, body: LibraryItemUpdate) -> LibraryItem:
    item = context.get_record(LibraryItem, item_id, lock=True)
    return item.sqlmodel_update(body.model_dump(exclude_unset=True))


def delete_library_item(context: CompanyContext, item_id: UUID) -> None:
    context.session.delete(context.get_record(LibraryItem, item_id, lock=True))
