from sqlalchemy import text

from tests.factories.accounts import dump_rows, list_table_names, populate_account
from tests.factories.quotes import create_sent_quote
from tests.factories.requests import post_json

# These describe worker processes and schedules, not accounts.
WORKER_TABLE_NAMES = {"procrastinate_periodic_defers", "procrastinate_workers"}
UNINDEXED_FOREIGN_KEYS_QUERY = """
    SELECT conname FROM pg_constraint
    WHERE contype = 'f' AND NOT starts_with(conname, 'procrastinate_') AND NOT EXISTS (
        SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL
    )
"""


def set_job_statuses(engine, status):
    with engine.begin() as connection:
        connection.execute(text("UPDATE procrastinate_jobs SET status = :status"), {"status": status})


def test_populated_account_has_a_row_in_every_table(api_client, engine):
    populate_account(api_client)

    empty_table_names = list_table_names(engine) - {table_name for table_name, _row_text in dump_rows(engine)}

    assert empty_table_names <= WORKER_TABLE_NAMES


def test_deletion_leaves_every_table_as_it_was_before_the_account(other_api_client, sign_in, engine, run_jobs):
    populate_account(other_api_client)
    set_job_statuses(engine, "doing")
    expected_rows = dump_rows(engine)
    api_client = sign_in("owner")
    post_json(api_client, "/company", {"name": "Atelier Test", "trade": "painter"})
    populate_account(api_client)

    api_client.delete("/account")
    run_jobs()

    assert dump_rows(engine) == expected_rows


def test_deletion_revokes_the_sessions_of_other_phones(api_client, sign_in):
    sign_in("owner").delete("/account")

    assert api_client.get("/company").status_code == 401


def test_sign_in_before_the_purge_opens_a_new_account(api_client, sign_in, run_jobs):
    api_client.delete("/account")

    new_client = sign_in("owner")
    post_json(new_client, "/company", {"name": "Nouvel Atelier", "trade": "mason"})
    run_jobs()

    assert new_client.get("/company").json()["name"] == "Nouvel Atelier"


def test_request_after_deletion_reports_account_deleted(api_client):
    api_client.delete("/account")

    response = api_client.delete("/account")

    assert response.json()["code"] == "account_deleted"


def test_request_after_purge_reports_account_deleted(api_client, run_jobs):
    api_client.delete("/account")
    run_jobs()

    response = api_client.get("/company")

    assert response.json()["code"] == "account_deleted"


def test_request_after_sign_out_does_not_report_account_deleted(api_client):
    api_client.delete("/auth/session")

    response = api_client.delete("/account")

    assert response.json()["code"] == "invalid_session"


def test_deletion_revokes_signing_links(api_client, anonymous_client):
    quote = create_sent_quote(api_client)

    api_client.delete("/account")

    assert anonymous_client.get(quote["signUrl"]).status_code == 404


def test_account_without_a_company_is_deleted(sign_in, engine):
    expected_rows = dump_rows(engine)

    sign_in("new-user").delete("/account")

    assert dump_rows(engine) == expected_rows


def test_jobs_taken_before_the_deletion_send_nothing_and_disappear(api_client, engine, run_jobs, smtp_sink):
    populate_account(api_client)
    set_job_statuses(engine, "doing")
    api_client.delete("/account")
    run_jobs()
    set_job_statuses(engine, "todo")

    run_jobs()

    with engine.connect() as connection:
        assert (smtp_sink.messages, connection.scalar(text("SELECT count(*) FROM procrastinate_jobs"))) == ([], 0)


def test_every_foreign_key_is_indexed(engine):
    """Without its index, a cascade scans the referring table once for each deleted row."""
    with engine.connect() as connection:
        assert connection.scalars(text(UNINDEXED_FOREIGN_KEYS_QUERY)).all() == []
