from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, HTTPException, Request

from aussitot.api.dependencies import RequestContextDep
from aussitot.quotes.links import build_sign_url
from aussitot.quotes.models import Quote
from aussitot.signing.link_service import LinkState, get_link_state, get_linked_quote

READABLE_STATES = {LinkState.OPEN, LinkState.SIGNED, LinkState.WITHDRAWN}


async def get_ip_address(request: Request) -> str | None:
    """Behind a reverse proxy, uvicorn gives the client's address only if FORWARDED_ALLOW_IPS lists the proxy."""
    return request.client.host if request.client else None


def get_readable_quote(token: str, context: RequestContextDep) -> Quote:
    """Return the quote whose files the link opens, or redirect to the page that says why it no longer does."""
    quote = get_linked_quote(context.session, token)
    if get_link_state(quote, context.today) not in READABLE_STATES:
        raise HTTPException(HTTPStatus.SEE_OTHER, headers={"Location": build_sign_url(context.settings, quote)})
    return quote


IpAddressDep = Annotated[str | None, Depends(get_ip_address)]
ReadableQuoteDep = Annotated[Quote, Depends(get_readable_quote)]
