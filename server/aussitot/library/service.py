from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import Session, col, select, update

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


def filter_library_item_ids(session: Session, company_id: UUID, item_ids: Collection[UUID | None]) -> set[UUID]:
    """Return those of `item_ids` that the company has."""
    statement = select(LibraryItem.id).where(LibraryItem.company_id == company_id, col(LibraryItem.id).in_(item_ids))
    return set(session.exec(statement))


def increment_usage_counts(session: Session, company_id: UUID, item_ids: Collection[UUID | None]) -> None:
    session.exec(
        update(LibraryItem)
        .where(col(LibraryItem.company_id) == company_id, col(LibraryItem.id).in_(item_ids))
        .values(usage_count=LibraryItem.usage_count + 1)
    )


def create_library_item(context: CompanyContext, body: LibraryItemCreate) -> LibraryItem:
    return insert_record(context.session, LibraryItem(company_id=context.company.id, **body.model_dump()))


def update_library_item(context: CompanyContext, item_id: UUID, body: LibraryItemUpdate) -> LibraryItem:
    item = context.get_record(LibraryItem, item_id, lock=True)
    return item.sqlmodel_update(body.model_dump(exclude_unset=True))


def delete_library_item(context: CompanyContext, item_id: UUID) -> None:
    context.session.delete(context.get_record(LibraryItem, item_id, lock=True))
