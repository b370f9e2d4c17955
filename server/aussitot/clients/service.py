from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from aussitot.clients.models import Client
from aussitot.clients.schemas import ClientCreate, ClientUpdate
from aussitot.companies.context import CompanyContext
from aussitot.records import insert_record


def list_clients(session: Session, company_id: UUID) -> Sequence[Client]:
    statement = select(Client).where(Client.company_id == company_id).order_by(col(Client.name))
    return session.exec(statement).all()


def create_client(context: CompanyContext, body: ClientCreate) -> Client:
    client = Client(company_id=context.company.id, created_at=context.now, **body.model_dump())
    return insert_record(context.session, client)


def update_client(context: CompanyContext, client_id: UUID, body: ClientUpdate) -> Client:
    client = context.get_record(Client, client_id, lock=True)
    return client.sqlmodel_update(body.model_dump(exclude_unset=True))


def delete_client(context: CompanyContext, client_id: UUID) -> None:
    context.session.delete(context.get_record(Client, client_id, lock=True))
