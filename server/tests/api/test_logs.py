from uuid import uuid4

from structlog.testing import capture_logs

from aussitot.logs import redact_exception


def test_request_is_logged_by_its_route_template(api_client):
    with capture_logs() as events:
        api_client.get(f"/clients/{uuid4()}")

    assert [(event["route"], event["status_code"]) for event in events] == [("/clients/{id}", 404)]


def test_logged_exception_omits_its_message():
    error = ValueError("claire@example.com")

    event = redact_exception(None, "error", {"exc_info": (ValueError, error, None)})

    assert event == {"exception_type": "<class 'ValueError'>", "traceback": ""}
