import json

import httpx
import pytest

from aussitot.messaging.expo_push import ExpoPushSender, ExpoPushSettings
from aussitot.messaging.types import PushNotification, PushTicket

MOCK_URL = "https://push.example.com/push"
NOTIFICATION = PushNotification(token="ExponentPushToken[a]", title="Devis signé", body="Texte", data={"quoteId": "1"})
UNREGISTERED_RESULT = {"status": "error", "message": "not registered", "details": {"error": "DeviceNotRegistered"}}
CREDENTIALS_RESULT = {"status": "error", "message": "no key", "details": {"error": "InvalidCredentials"}}


@pytest.fixture
def sender(respx_mock):
    return ExpoPushSender(ExpoPushSettings(expo_push_url=MOCK_URL, expo_access_token="access-token"))


def test_request_carries_the_notification_and_the_access_token(sender, respx_mock):
    route = respx_mock.post(f"{MOCK_URL}/send").respond(json={"data": [{"status": "ok", "id": "receipt"}]})

    sender.send_notifications([NOTIFICATION])

    request = route.calls.last.request
    [message] = json.loads(request.content)
    assert (message["to"], message["title"], message["data"]) == (NOTIFICATION.token, "Devis signé", {"quoteId": "1"})
    assert request.headers["Authorization"] == "Bearer access-token"


def test_tickets_tell_an_unregistered_device_from_other_errors(sender, respx_mock):
    results = [{"status": "ok", "id": "receipt"}, UNREGISTERED_RESULT, CREDENTIALS_RESULT]
    respx_mock.post(f"{MOCK_URL}/send").respond(json={"data": results})

    tickets = sender.send_notifications([NOTIFICATION] * 3)

    assert tickets == [PushTicket("receipt"), PushTicket(is_unregistered=True), PushTicket()]


@pytest.mark.parametrize("status_code", [429, 503])
def test_failed_request_raises_so_that_the_job_retries(sender, respx_mock, status_code):
    respx_mock.post(f"{MOCK_URL}/send").respond(status_code)

    with pytest.raises(httpx.HTTPStatusError):
        sender.send_notifications([NOTIFICATION])


@pytest.mark.parametrize(
    ("receipts", "expected"),
    [({"receipt": UNREGISTERED_RESULT}, True), ({"receipt": {"status": "ok"}}, False), ({}, False)],
)
def test_receipt_tells_whether_the_device_is_unregistered(sender, respx_mock, receipts, expected):
    respx_mock.post(f"{MOCK_URL}/getReceipts", json={"ids": ["receipt"]}).respond(json={"data": receipts})

    assert sender.is_device_unregistered("receipt") is expected
