from tests.factories.clients import create_client
from tests.factories.companies import complete_company_identity
from tests.factories.requests import post_json


def complete_identity(api_client):
    """Give the company an identity and an IBAN, unless the test has already set its own."""
    if api_client.get("/company").json()["missingIdentityFields"]:
        complete_company_identity(api_client)


def build_line(**overrides):
    return {"label": "Pose de carrelage", "qty": "12", "unit": "m²", "unitPriceHT": 4500, "vatRate": 10} | overrides


def build_flat_rate_line(unit_price_ht, vat_rate):
    return build_line(qty="1", unit="forfait", unitPriceHT=unit_price_ht, vatRate=vat_rate)


def create_draft(api_client, **overrides):
    """Create a draft of 594.00 € including VAT, for a new client unless `clientId` is given."""
    if "clientId" not in overrides:
        overrides["clientId"] = create_client(api_client)["id"]
    return post_json(api_client, "/quotes", {"lines": [build_line()]} | overrides)


def send_quote(api_client, quote, channel="share", **request_options):
    body = {"channel": channel, "revision": quote["revision"]}
    return api_client.post(f"/quotes/{quote['id']}/send", json=body, **request_options)


def create_sent_quote(api_client, channel="share", **overrides):
    complete_identity(api_client)
    response = send_quote(api_client, create_draft(api_client, **overrides), channel)
    assert response.is_success, response.text
    return response.json()


def get_quote(api_client, quote):
    return api_client.get(f"/quotes/{quote['id']}").json()
