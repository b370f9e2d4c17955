import pytest

from tests.factories.invoices import create_business_client, create_invoice, credit_invoice
from tests.factories.requests import post_json


@pytest.mark.usefixtures("invoice")
@pytest.mark.parametrize("params", [{"search": "societe"}, {"search": "f-2027-0002"}, {"status": "paid"}])
def test_list_is_searched_and_filtered(api_client, params):
    paid_invoice = create_invoice(api_client, clientId=create_business_client(api_client)["id"])
    post_json(api_client, f"/invoices/{paid_invoice['id']}/payment")

    rows = api_client.get("/invoices", params=params).json()["items"]

    assert [(row["id"], row["clientName"]) for row in rows] == [(paid_invoice["id"], "Société Exemple")]


@pytest.mark.usefixtures("invoice")
def test_list_excludes_other_companies(other_api_client):
    assert other_api_client.get("/invoices").json()["items"] == []


def test_summary_sums_unpaid_invoices_net_of_credit_notes(api_client, invoice, clock, run_daily_job):
    credit_invoice(api_client, invoice, amountTTC=9400)
    post_json(api_client, f"/invoices/{create_invoice(api_client)['id']}/payment")
    clock.advance_days(1)
    create_invoice(api_client)
    clock.advance_days(30)

    run_daily_job()

    assert api_client.get("/invoices/summary").json() == {
        "totalCount": 4,
        "statusCounts": {"draft": 2, "sent": 0, "overdue": 1, "paid": 1, "cancelled": 0},
        "unpaidCount": 2,
        "unpaidTTC": 109_400,
        "overdueTTC": 50_000,
    }
