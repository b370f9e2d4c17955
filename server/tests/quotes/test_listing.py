import pytest
from sqlalchemy import event

from tests.factories.clients import create_client
from tests.factories.invoices import create_invoice, create_signed_quote
from tests.factories.quotes import build_line, create_draft, create_sent_quote
from tests.factories.requests import post_json
from tests.factories.signatures import sign_remotely


def list_quote_ids(api_client, **params):
    return [row["id"] for row in api_client.get("/quotes", params=params).json()["items"]]


def get_summary(api_client):
    return api_client.get("/quotes/summary").json()


def test_row_has_the_client_name_and_the_first_labels(api_client):
    create_draft(api_client, lines=[build_line(label=label) for label in ("Dépose", "Ragréage", "Pose", "Joints")])

    [row] = api_client.get("/quotes").json()["items"]

    assert (row["clientName"], row["firstLabels"]) == ("Claire Lefèvre", ["Dépose", "Ragréage", "Pose"])


def test_newest_quote_comes_first(api_client, clock):
    older_draft = create_draft(api_client)
    clock.advance_days(1)

    newer_draft = create_draft(api_client)

    assert list_quote_ids(api_client) == [newer_draft["id"], older_draft["id"]]


def test_pages_hold_each_quote_once_despite_equal_times_and_a_new_quote(api_client, clock):
    expected_ids = [create_draft(api_client)["id"] for _ in range(4)]
    first_page = api_client.get("/quotes", params={"limit": 2}).json()
    clock.advance_days(1)
    create_draft(api_client)

    last_page = api_client.get("/quotes", params={"limit": 2, "cursor": first_page["nextCursor"]}).json()

    assert sorted(row["id"] for row in first_page["items"] + last_page["items"]) == sorted(expected_ids)
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("params", [{"cursor": "abc"}, {"limit": 101}, {"search": "a\0"}, {"status": "lost"}])
def test_invalid_query_returns_422(api_client, params):
    assert api_client.get("/quotes", params=params).status_code == 422


def test_list_is_filtered_by_client(api_client):
    create_draft(api_client)
    draft = create_draft(api_client)

    assert list_quote_ids(api_client, clientId=draft["clientId"]) == [draft["id"]]


def test_status_filter_excludes_replaced_quotes(api_client):
    post_json(api_client, f"/quotes/{create_sent_quote(api_client)['id']}/versions")
    quote = create_sent_quote(api_client)

    assert list_quote_ids(api_client, status="sent") == [quote["id"]]


def test_list_excludes_other_companies(api_client, other_api_client):
    create_draft(other_api_client)

    assert list_quote_ids(api_client) == []


@pytest.mark.parametrize("search", ["helene", "HÉLÈNE", "faience", "d'oeuvre", "2027-0001", " morvan  bains "])
def test_search_ignores_case_and_accents(api_client, search):
    create_draft(api_client)
    client = create_client(api_client, name="Hélène Morvan")
    lines = [build_line(label="Faïence"), build_line(label="Main d’œuvre")]
    quote = create_sent_quote(api_client, clientId=client["id"], title="Salle de bains", lines=lines)

    assert list_quote_ids(api_client, search=search) == [quote["id"]]


@pytest.mark.parametrize("search", ["%", "_", "\\"])
def test_search_has_no_wildcards(api_client, search):
    create_draft(api_client)

    assert list_quote_ids(api_client, search=search) == []


def test_search_follows_a_renamed_client(api_client):
    draft = create_draft(api_client)

    api_client.patch(f"/clients/{draft['clientId']}", json={"name": "Claire Guérin"})

    assert list_quote_ids(api_client, search="guerin") == [draft["id"]]


def test_summary_leaves_out_replaced_quotes(api_client):
    create_sent_quote(api_client)

    post_json(api_client, f"/quotes/{create_sent_quote(api_client)['id']}/versions")

    summary = get_summary(api_client)
    assert (summary["totalCount"], summary["statusCounts"]["sent"], summary["awaitingSignatureTTC"]) == (3, 1, 59_400)


@pytest.mark.parametrize(("day_count", "expected_total"), [(20, 118_800), (21, 0)])
def test_signed_sum_covers_the_current_month(api_client, clock, day_count, expected_total):
    create_signed_quote(api_client)
    create_invoice(api_client)

    clock.advance_days(day_count)

    assert get_summary(api_client)["signedThisMonthTTC"] == expected_total


def test_signed_sum_leaves_out_withdrawn_quotes(api_client, anonymous_client):
    quote = create_sent_quote(api_client)
    sign_remotely(anonymous_client, quote)

    anonymous_client.post(f"{quote['signUrl']}/withdrawal").raise_for_status()

    assert get_summary(api_client)["signedThisMonthTTC"] == 0


def test_seen_answer_leaves_the_unseen_count(api_client, anonymous_client):
    quotes = [create_sent_quote(api_client), create_sent_quote(api_client)]
    for quote in quotes:
        sign_remotely(anonymous_client, quote)

    api_client.post(f"/quotes/{quotes[0]['id']}/seen")

    assert get_summary(api_client)["unseenAnswerCount"] == 1


def count_queries(engine, api_client, path):
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    api_client.get(path).raise_for_status()
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize("path", ["/quotes", "/invoices"])
def test_query_count_does_not_depend_on_the_row_count(api_client, engine, path):
    empty_list_query_count = count_queries(engine, api_client, path)

    for _ in range(3):
        create_invoice(api_client)

    assert count_queries(engine, api_client, path) == empty_list_query_count
