from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select, update

from aussitot.clients.models import Client
from aussitot.clients.schemas import ClientCreate, ClientUpdate
from aussitot.companies.context import CompanyContext
from aussitot.errors import ConflictError, ErrorCode
from aussitot.quotes.models import Quote, QuoteStatus
from aussitot.records import insert_record
from aussitot.text import normalize_search_text


def list_clients(session: Session, company_id: UUID) -> Sequence[Client]:
    statement = select(Client).where(Client.company_id == company_id).order_by(col(Client.name))
    return session.exec(statement).all()


def find_client_id(context: CompanyContext, client_id: UUID | None) -> UUID | None:
    """Return `client_id` if the company has that client, and delay its deletion until the transaction ends."""
    statement = select(Client.id).where(Client.id == client_id, Client.company_id == context.company.id)
    return context.session.exec(statement.with_for_update(read=True, key_share=True)).first()


def create_client(context: CompanyContext, body: ClientCreate) -> Client:
    client = Client(company_id=context.company.id, created_at=context.now, **body.model_dump())
    client.search_text = normalize_search_text(client.name)
    return insert_record(context.session, client)


def update_client(context: CompanyContext, client_id: UUID, body: ClientUpdate) -> Client:
    client = context.get_record(Client, client_id, lock=True)
    client.sqlmodel_update(body.model_dump(exclude_unset=True))
    client.search_text = normalize_search_text(client.name)
    return client


def delete_client(context: CompanyContext, client_id: UUID) -> None:
    """Delete a client that only drafts refer to. They lose their client."""
    session = context.session
    client = context.get_record(Client, client_id, lock=True)
    # Drafts are locked before the client, in the same order as a save or a send, which prevents a deadlock.
    session.exec(update(Quote).filter_by(client_id=client_id, status=QuoteStatus.DRAFT).values(client_id=None))
    session.refresh(client, with_for_update=True)
    statement = select(Quote.id).where(Quote.client_id == client_id, Quote.status != QuoteStatus.DRAFT).limit(1)
    if quote_id := session.exec(statement).first():
        raise ConflictError(ErrorCode.CLIENT_IN_USE, f"issued quote_id={quote_id} refers to client_id={client_id}")
    session.delete(client)
