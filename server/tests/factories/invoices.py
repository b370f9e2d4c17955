from tests.factories.clients import create_client
from tests.factories.quotes import complete_identity, create_draft
from tests.factories.requests import post_json
from tests.factories.signatures import sign_on_device


def create_business_client(api_client):
    return create_client(api_client, name="Société Exemple", kind="business", vatNumber="FR11123456782")


def create_signed_quote(api_client, **overrides):
    complete_identity(api_client)
    return sign_on_device(api_client, create_draft(api_client, **overrides)).raise_for_status().json()


def create_invoice(api_client, **quote_overrides):
    """Create a final invoice of 594.00 € including VAT, due in 30 days."""
    return post_json(api_client, f"/quotes/{create_signed_quote(api_client, **quote_overrides)['id']}/invoice")


def credit_invoice(api_client, invoice, **overrides):
    return api_client.post(f"/invoices/{invoice['id']}/credit-notes", json={"reason": "Geste commercial"} | overrides)


def get_invoice(api_client, invoice):
    return api_client.get(f"/invoices/{invoice['id']}").json()


def list_invoice_emails(smtp_sink, invoice):
    return [message for message in smtp_sink.messages if invoice["number"] in message["Subject"]]
