from uuid import uuid4

import pytest

from tests.factories.clients import create_client
from tests.factories.library import create_library_item
from tests.factories.quotes import build_flat_rate_line, build_line, create_draft, create_sent_quote, get_quote
from tests.factories.requests import get_error


def update_draft(api_client, draft, **fields):
    return api_client.patch(f"/quotes/{draft['id']}", json={"revision": draft["revision"]} | fields)


def test_mixed_vat_rates_are_totalled_by_rate(api_client):
    lines = [build_flat_rate_line(10_000, 20), build_flat_rate_line(20_000, 10)]

    draft = create_draft(api_client, lines=lines)

    assert draft["vatBreakdown"] == [
        {"rate": 10, "base": 20_000, "vat": 2000},
        {"rate": 20, "base": 10_000, "vat": 2000},
    ]
    assert (draft["totalHT"], draft["totalVAT"], draft["totalTTC"]) == (30_000, 4000, 34_000)


def test_discount_and_deposit_show_in_the_totals(api_client):
    draft = create_draft(api_client, discountPercent="10", depositPercent="50")

    assert (draft["discountHT"], draft["totalTTC"], draft["depositTTC"]) == (5400, 53_460, 26_730)


def test_draft_keeps_the_id_chosen_by_the_app_and_has_no_number(api_client):
    quote_id = str(uuid4())

    draft = create_draft(api_client, id=quote_id)

    assert (draft["id"], draft["status"], draft["number"]) == (quote_id, "draft", None)


def test_line_is_stored_as_sent(api_client):
    line = build_line(
        id=str(uuid4()),
        qty="2.5",
        kind="supply",
        sourceText="deux mètres et demi",
        reviewReason="uncertain_number",
        libraryItemId=create_library_item(api_client)["id"],
        dictationId=str(uuid4()),
    )

    draft = create_draft(api_client, lines=[line])

    assert get_quote(api_client, draft)["lines"] == [line | {"position": 0, "lineHT": 11_250}]


def test_two_quotes_can_use_the_same_line_id(api_client):
    first_draft = create_draft(api_client)

    second_draft = create_draft(api_client, lines=first_draft["lines"])

    assert second_draft["lines"] == first_draft["lines"]


def test_omitted_fields_take_the_company_defaults(api_client):
    api_client.patch("/company", json={"validityDays": 45, "conditions": "Solde à réception", "workStart": "En mai"})

    draft = create_draft(api_client, workStart="")

    assert (draft["validityDays"], draft["conditions"], draft["workStart"]) == (45, "Solde à réception", "")


def test_update_reorders_the_lines_and_increments_the_revision(api_client):
    draft = create_draft(api_client, lines=[build_line(label="Dépose"), build_line(label="Pose")])

    update_draft(api_client, draft, lines=draft["lines"][::-1])

    actual = get_quote(api_client, draft)
    assert ([line["label"] for line in actual["lines"]], actual["revision"]) == (["Pose", "Dépose"], 2)


def test_update_without_lines_recomputes_the_totals(api_client):
    draft = create_draft(api_client)

    update_draft(api_client, draft, discountPercent="50")

    assert get_quote(api_client, draft)["totalTTC"] == 29_700


def test_stale_revision_returns_409_and_keeps_the_other_save(api_client):
    draft = create_draft(api_client)
    update_draft(api_client, draft, title="Premier téléphone")

    response = update_draft(api_client, draft, title="Second téléphone")

    assert get_error(response) == (409, "revision_conflict")
    assert get_quote(api_client, draft)["title"] == "Premier téléphone"


def test_sent_quote_cannot_be_updated(api_client):
    quote = create_sent_quote(api_client)

    assert get_error(update_draft(api_client, quote, title="Cuisine")) == (409, "quote_locked")


def test_sent_quote_cannot_be_deleted(api_client):
    quote = create_sent_quote(api_client)

    assert get_error(api_client.delete(f"/quotes/{quote['id']}")) == (409, "quote_locked")


def test_deleted_draft_returns_404(api_client):
    draft = create_draft(api_client)

    api_client.delete(f"/quotes/{draft['id']}")

    assert api_client.get(f"/quotes/{draft['id']}").status_code == 404


def test_deletion_with_a_stale_revision_returns_409(api_client):
    draft = create_draft(api_client)
    update_draft(api_client, draft, title="Cuisine")

    response = api_client.delete(f"/quotes/{draft['id']}", params={"revision": draft["revision"]})

    assert get_error(response) == (409, "revision_conflict")


@pytest.mark.parametrize(("is_vat_exempt", "expected_total"), [(True, 54_000), (False, 59_400)])
def test_draft_follows_the_current_vat_exemption(api_client, is_vat_exempt, expected_total):
    api_client.patch("/company", json={"vatExempt": not is_vat_exempt})
    draft = create_draft(api_client)

    api_client.patch("/company", json={"vatExempt": is_vat_exempt})

    assert get_quote(api_client, draft)["totalTTC"] == expected_total
    assert api_client.get("/quotes").json()["items"][0]["totalTTC"] == expected_total


def test_library_item_that_the_company_lacks_is_stored_as_null(api_client, other_api_client):
    item_ids = [str(uuid4()), create_library_item(other_api_client)["id"]]

    draft = create_draft(api_client, lines=[build_line(libraryItemId=item_id) for item_id in item_ids])

    assert [line["libraryItemId"] for line in draft["lines"]] == [None, None]


def test_client_of_another_company_is_stored_as_null(api_client, other_api_client):
    client_id = create_client(other_api_client)["id"]

    created_draft = create_draft(api_client, clientId=client_id)
    updated_draft = update_draft(api_client, created_draft, clientId=client_id).json()

    assert (created_draft["clientId"], updated_draft["clientId"]) == (None, None)


@pytest.mark.parametrize(
    ("lines", "expected_field"),
    [
        ([build_line(qty="0")], "lines.0.qty"),
        ([build_line(qty="100000")], "lines.0.qty"),
        ([build_line(qty="1.0001")], "lines.0.qty"),
        ([build_line(unitPriceHT=-1)], "lines.0.unitPriceHT"),
        ([build_line(vatRate=7)], "lines.0.vatRate"),
        ([build_line(label="a" * 2001)], "lines.0.label"),
        ([build_line()] * 201, "lines"),
        ([build_line(id="5f0c1d52-6f0e-4b5c-9a57-0d3c7a1e2b44")] * 2, "lines"),
    ],
)
def test_invalid_lines_are_named(api_client, lines, expected_field):
    response = api_client.post("/quotes", json={"lines": lines})

    assert [error["field"] for error in response.json()["fieldErrors"]] == [expected_field]


def test_trailing_zeros_do_not_change_a_number(api_client):
    zeros = "0" * 20_000
    line = build_line(qty=f"12.{zeros}", vatRate=f"10.{zeros}")

    draft = create_draft(api_client, lines=[line], discountPercent=f"0.{zeros}")

    assert draft["totalTTC"] == 59_400


def test_total_over_the_limit_returns_422_and_keeps_the_draft(api_client):
    draft = create_draft(api_client)

    response = update_draft(api_client, draft, lines=[build_line(qty="99999", unitPriceHT=999_999_999)])

    assert get_error(response) == (422, "total_too_large")
    assert get_quote(api_client, draft) == draft
