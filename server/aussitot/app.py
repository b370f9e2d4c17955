from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from threading import Semaphore

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from aussitot.account.router import router as account_router
from aussitot.api.cache_control import NoStoreMiddleware
from aussitot.api.error_responses import add_error_handlers, describe_errors
from aussitot.api.health import router as health_router
from aussitot.api.request_log import RequestLogMiddleware
from aussitot.auth.idempotency import RequestReplay, send_stored_response
from aussitot.auth.router import router as auth_router
from aussitot.billing.router import router as billing_router
from aussitot.clients.router import router as clients_router
from aussitot.companies.router import router as companies_router
from aussitot.config import Settings
from aussitot.database import create_database_engine
from aussitot.dictation.router import router as dictation_router
from aussitot.invoices.router import router as invoices_router
from aussitot.library.router import router as library_router
from aussitot.quotes.router import router as quotes_router
from aussitot.services import Services
from aussitot.signing.link_router import router as signing_link_router
from aussitot.signing.pages import static_files
from aussitot.signing.router import router as signing_router

# Holds the largest quote. Upload routes set their own `max_body_size`.
DEFAULT_MAX_BODY_BYTES = 4_000_000

ROUTERS = (
    health_router,
    auth_router,
    billing_router,
    companies_router,
    clients_router,
    library_router,
    dictation_router,
    quotes_router,
    signing_router,
    signing_link_router,
    invoices_router,
    account_router,
)


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = define_api()
    app.state.settings = settings
    app.state.services = services
    app.state.engine = create_database_engine(settings.database_url)
    app.state.dictation_stream_slots = Semaphore(settings.max_dictation_streams)
    return app


def define_api() -> FastAPI:
    """Return the routes without their state, which is enough to generate openapi.json."""
    app = FastAPI(
        title="Aussitôt API",
        version="1.0.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        max_body_size=DEFAULT_MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses=describe_errors(400, 422, 503),
    )
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    app.exception_handler(RequestReplay)(send_stored_response)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", static_files)
    return app
