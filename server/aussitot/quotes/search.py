"""Text search over quotes and invoices."""

from sqlalchemy import ColumnElement
from sqlmodel import col, func, or_, select

from aussitot.clients.models import Client
from aussitot.companies.models import Company
from aussitot.invoices.models import Invoice
from aussitot.quotes.models import Quote
from aussitot.quotes.schemas import DocumentListQuery
from aussitot.text import normalize_search_text


def build_search_text(*texts: str) -> str:
    """Return the distinct normalized words of `texts`."""
    return " ".join(dict.fromkeys(normalize_search_text(" ".join(texts)).split()))


def build_list_conditions(
    model: type[Quote] | type[Invoice], company: Company, query: DocumentListQuery
) -> list[ColumnElement[bool]]:
    """Return the conditions of a list. Each searched word must occur in the document or in its client's name."""
    conditions = [col(model.company_id) == company.id]
    if query.client_id is not None:
        conditions.append(col(model.client_id) == query.client_id)
    for word in build_search_text(query.search).split():
        client_ids = select(Client.id).where(Client.company_id == company.id, func.strpos(Client.search_text, word) > 0)
        conditions.append(or_(func.strpos(model.search_text, word) > 0, col(model.client_id).in_(client_ids)))
    return conditions
