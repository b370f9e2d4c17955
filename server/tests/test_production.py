"""Runs the production entries as processes, from a copy of the package with no dev or test code beside it."""

import asyncio
import re
import shutil
import socket
import subprocess
import sys
import time
from datetime import UTC, datetime
from pathlib import Path

import httpx
import pytest
from aiosmtpd.controller import Controller
from sqlmodel import Session, select

from aussitot.production import ProductionSettings
from aussitot.signing.models import Signature
from tests.factories.credentials import write_apple_key, write_root_certificate, write_service_account
from tests.factories.quotes import create_sent_quote, get_quote
from tests.factories.signatures import build_signature

SERVER_DIRECTORY = Path(__file__).parents[1]
DEPLOYMENT_GUIDE = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text(encoding="utf-8")
REQUIRED_VARIABLES = dict(re.findall(r"^([A-Z_]+)=(.*)$", DEPLOYMENT_GUIDE, re.MULTILINE))
OPTIONAL_VARIABLE_NAMES = set(re.findall(r"^\| `([A-Z_]+)`", DEPLOYMENT_GUIDE, re.MULTILINE))
TIMEOUT_SECONDS = 90


@pytest.fixture
def environment(tmp_path, database_url, engine):
    """The guide's example, with this test's database, secret and files."""
    variables = {name: value.replace("/etc/aussitot", str(tmp_path)) for name, value in REQUIRED_VARIABLES.items()}
    Path(variables["SPEECH_MODEL_PATH"]).mkdir()
    write_apple_key(Path(variables["APPLE_SIGN_IN_KEY_PATH"]))
    write_apple_key(Path(variables["APP_STORE_KEY_PATH"]))
    write_root_certificate(Path(variables["APP_STORE_ROOT_CERTIFICATE_PATH"]))
    write_service_account(Path(variables["GOOGLE_PLAY_SERVICE_ACCOUNT_PATH"]))
    return variables | {"DATABASE_URL": database_url, "SESSION_SECRET": "s" * 32}


@pytest.fixture
def start_entry(tmp_path):
    shutil.copytree(SERVER_DIRECTORY / "aussitot", tmp_path / "aussitot")
    processes = []

    def start_process(module_name, environment):
        command = [sys.executable, "-m", module_name]
        output_options = {"stdout": subprocess.PIPE, "stderr": subprocess.STDOUT, "text": True}
        processes.append(subprocess.Popen(command, cwd=tmp_path, env=environment, **output_options))
        return processes[-1]

    yield start_process
    for process in processes:
        with process:
            process.kill()


@pytest.fixture
def free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def api_process(start_entry, environment, free_port):
    return start_entry("aussitot.main", environment | {"PORT": str(free_port)})


@pytest.fixture
def production_client(api_process, free_port):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_port_open(free_port):
        assert api_process.poll() is None, read_output(api_process)
        assert time.monotonic() < deadline
        time.sleep(0.1)
    with httpx.Client(base_url=f"http://127.0.0.1:{free_port}", trust_env=False, timeout=TIMEOUT_SECONDS) as client:
        yield client


@pytest.fixture
def link_token(api_client, clock):
    # The production entry reads the real clock.
    clock.time = datetime.now(UTC)
    api_client.post("/entitlement/purchases", json={"store": "apple", "transactionId": "dev:yearly:1"})
    return create_sent_quote(api_client)["signUrl"].rsplit("/", 1)[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def read_output(process):
    return process.communicate(timeout=TIMEOUT_SECONDS)[0]


def read_refused_variable_names(process):
    return set(re.findall(r"^  ([A-Z_]+): ", read_output(process), re.MULTILINE))


def test_every_setting_is_documented():
    setting_names = {name.upper() for name in ProductionSettings.model_fields}

    assert setting_names == REQUIRED_VARIABLES.keys() | OPTIONAL_VARIABLE_NAMES


@pytest.mark.parametrize("module_name", ["aussitot.main", "aussitot.worker"])
def test_entry_without_settings_names_every_missing_variable(start_entry, module_name):
    process = start_entry(module_name, {})

    assert (read_refused_variable_names(process), process.returncode) == (set(REQUIRED_VARIABLES), 1)


def test_key_file_in_the_wrong_format_is_named(start_entry, environment):
    Path(environment["APP_STORE_KEY_PATH"]).write_text("not a key")
    Path(environment["APP_STORE_ROOT_CERTIFICATE_PATH"]).write_text("not a certificate")

    process = start_entry("aussitot.main", environment)

    assert read_refused_variable_names(process) == {"APP_STORE_KEY_PATH", "APP_STORE_ROOT_CERTIFICATE_PATH"}


def test_api_starts_from_the_documented_settings(production_client):
    assert production_client.get("/health").json() == {"status": "ok"}


def test_dev_token_is_refused(production_client):
    response = production_client.post("/auth/session", json={"provider": "google", "identityToken": "dev:owner"})

    assert (response.status_code, response.json()["code"]) == (401, "invalid_identity_token")


def test_logs_hold_no_signing_link(link_token, api_process, production_client):
    production_client.get(f"/sign/{link_token}")
    api_process.terminate()

    output = read_output(api_process)
    assert "/sign/{token}" in output
    assert link_token not in output


def test_signature_records_the_address_that_the_proxy_saw(link_token, production_client, engine):
    headers = {"X-Forwarded-For": "198.51.100.1, 203.0.113.7"}

    production_client.post(f"/sign/{link_token}/signature", json=build_signature(), headers=headers)

    with Session(engine) as session:
        assert session.exec(select(Signature.ip_address)).one() == "203.0.113.7"


def test_worker_finishes_its_running_job_on_sigterm(api_client, start_entry, environment, free_port, request):
    class TerminatingHandler:
        async def handle_DATA(self, _server, _session, _envelope):  # noqa: N802
            worker_process.terminate()
            await asyncio.sleep(0.5)
            return "250 OK"

    smtp_server = Controller(TerminatingHandler(), hostname="127.0.0.1", port=free_port)
    smtp_server.start()
    request.addfinalizer(smtp_server.stop)
    smtp_variables = {"SMTP_HOST": "127.0.0.1", "SMTP_PORT": str(free_port), "SMTP_SECURITY": "none"}
    quote = create_sent_quote(api_client, channel="email")

    worker_process = start_entry("aussitot.worker", environment | smtp_variables)

    assert worker_process.wait(TIMEOUT_SECONDS) == 0
    assert [delivery["state"] for delivery in get_quote(api_client, quote)["deliveries"]] == ["sent"]
