"""Development entry: the API and the worker in one process, with stand-ins for external services."""

import argparse
import asyncio
import signal
import socket
import sys
from contextlib import suppress
from ipaddress import ip_address

import psutil
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import Engine
from sqlmodel import col, select

from aussitot.app import create_app
from aussitot.auth.models import User
from aussitot.config import Settings
from aussitot.database import open_transaction
from aussitot.dictation.speech.vosk_transcriber import VoskTranscriber
from aussitot.dictation.structuring.structurer import RuleBasedStructurer
from aussitot.messaging.smtp import SmtpEmailSender
from aussitot.services import Services
from aussitot.worker import run_worker
from dev.clock import OffsetClock
from dev.database import get_database_url, open_temporary_database, prepare_database
from dev.identity import TOKEN_PREFIX
from dev.messaging import MessageLog
from dev.purchases import DevPurchaseVerifier
from dev.router import create_dev_router
from dev.seed.identity import SeedingIdentityVerifier
from dev.speech_model import prepare_speech_model

SESSION_SECRET = "development-secret-that-protects-nothing"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--lan", action="store_true", help="accept connections from phones on the local network")
    parser.add_argument("--temporary-database", action="store_true", help="use a new database and drop it on exit")
    return parser.parse_args()


def find_lan_address() -> str:
    for addresses in psutil.net_if_addrs().values():
        for address in addresses:
            if address.family == socket.AF_INET and not ip_address(address.address).is_loopback:
                return address.address
    return "localhost"


def refuse_real_accounts(engine: Engine) -> None:
    with open_transaction(engine) as session:
        if session.exec(select(User.id).where(~col(User.subject).startswith(TOKEN_PREFIX)).limit(1)).first():
            sys.exit(f"DATABASE_URL={engine.url} holds a real account: the dev entry refuses to use it")


async def serve_application(database_url: str, port: int, is_lan_enabled: bool) -> None:
    public_host = find_lan_address() if is_lan_enabled else "127.0.0.1"
    settings = Settings(
        database_url=database_url, public_url=f"http://{public_host}:{port}", session_secret=SESSION_SECRET
    )
    clock = OffsetClock()
    message_log = MessageLog()
    services = Services(
        clock=clock,
        identity_verifier=SeedingIdentityVerifier(settings, clock),
        purchase_verifier=DevPurchaseVerifier(clock),
        transcriber=VoskTranscriber(prepare_speech_model(settings.speech_model_path)),
        structurer=RuleBasedStructurer(),
        email_sender=SmtpEmailSender(message_log.smtp_sink.settings),
        sms_sender=message_log.sms_sender,
        push_sender=message_log.push_sender,
    )
    app = create_app(settings, services)
    refuse_real_accounts(app.state.engine)
    app.include_router(create_dev_router(clock, message_log))
    # Only the browser preview makes cross-origin requests.
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])

    host = "0.0.0.0" if is_lan_enabled else "127.0.0.1"
    server = uvicorn.Server(uvicorn.Config(app, host=host, port=port, log_level="warning"))
    print(f"API: {settings.public_url}", flush=True)
    with message_log.smtp_sink:
        async with asyncio.TaskGroup() as task_group:
            worker_task = task_group.create_task(run_worker(settings, services))
            await server.serve()
            worker_task.cancel()


def main() -> None:
    arguments = parse_arguments()
    # uvicorn raises the signal again after its shutdown. As an interrupt, it still lets the database be dropped.
    signal.signal(signal.SIGTERM, lambda _number, _frame: signal.raise_signal(signal.SIGINT))
    with suppress(KeyboardInterrupt):
        if arguments.temporary_database:
            with open_temporary_database() as database_url:
                asyncio.run(serve_application(database_url, arguments.port, arguments.lan))
        else:
            prepare_database(get_database_url())
            asyncio.run(serve_application(get_database_url(), arguments.port, arguments.lan))


if __name__ == "__main__":
    main()
