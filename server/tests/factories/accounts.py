import re
from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import inspect, text

from tests.factories.clients import create_client
from tests.factories.companies import build_image, upload_document, upload_logo
from tests.factories.dictations import post_audio
from tests.factories.library import build_library_item
from tests.factories.quotes import build_line, create_draft, create_sent_quote
from tests.factories.requests import post_json
from tests.factories.signatures import register_push_token, sign_remotely


@dataclass(frozen=True)
class AccountRecords:
    document: dict
    client: dict
    library_item: dict
    dictation: dict
    draft: dict
    sent_quote: dict
    signed_quote: dict
    invoice: dict
    logo_file_id: str


def populate_account(api_client):
    """Give the account a row in every table, and jobs in the queue."""
    post_json(api_client, "/entitlement/purchases", {"store": "apple", "transactionId": f"dev:yearly:{uuid4()}"})
    register_push_token(api_client, f"ExponentPushToken[{uuid4()}]")
    logo_file_id = upload_logo(api_client, build_image()).json()["logoFileId"]
    document = upload_document(api_client).json()
    client = create_client(api_client, kind="business")
    library_item = api_client.post("/library-items", json=build_library_item(), headers={"Idempotency-Key": "1"}).json()
    content = {"clientId": client["id"], "lines": [build_line(libraryItemId=library_item["id"])]}

    replaced_quote = create_sent_quote(api_client, **content)
    post_json(api_client, f"/quotes/{replaced_quote['id']}/versions")
    signed_quote = create_sent_quote(api_client, depositPercent="30", **content)
    sign_remotely(api_client, signed_quote).raise_for_status()
    invoice = post_json(api_client, f"/quotes/{signed_quote['id']}/deposit-invoice")
    post_json(api_client, f"/invoices/{invoice['id']}/credit-notes", {"reason": "Geste commercial", "amountTTC": 1100})
    return AccountRecords(
        document=document,
        client=client,
        library_item=library_item,
        dictation=post_audio(api_client).json(),
        draft=create_draft(api_client, **content),
        sent_quote=create_sent_quote(api_client, channel="email", **content),
        signed_quote=signed_quote,
        invoice=post_json(api_client, f"/invoices/{invoice['id']}/send"),
        logo_file_id=logo_file_id,
    )


def list_table_names(engine):
    return set(inspect(engine).get_table_names())


def dump_rows(engine):
    """Return every row of the database as a pair of its table's name and its text."""
    with engine.connect() as connection:
        return {
            (table_name, row_text)
            for table_name in list_table_names(engine)
            for row_text in connection.scalars(text(f"SELECT CAST(record AS text) FROM {table_name} AS record"))
        }


def get_ids_by_resource(records):
    return {
        "clients": records.client["id"],
        "compliance-documents": records.document["id"],
        "attachments": records.document["id"],
        "dictations": records.dictation["id"],
        "files": records.logo_file_id,
        "invoices": records.invoice["id"],
        "reminders": records.invoice["reminders"][0]["id"],
        "library-items": records.library_item["id"],
        "quotes": records.sent_quote["id"],
    }


def fill_path_parameters(operation, ids_by_resource):
    """Fill each path parameter with the id of the resource that precedes it."""
    return re.sub(r"([a-z-]+)/\{\w+\}", lambda match: f"{match[1]}/{ids_by_resource[match[1]]}", operation)
