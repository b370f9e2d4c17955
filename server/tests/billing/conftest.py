import json
from io import BytesIO

import pytest
import requests
from requests.adapters import HTTPAdapter


class MockTransport:
    """Answers in place of the network. A URL without a response behaves as an unreachable host."""

    def __init__(self):
        self.responses_by_url = {}
        self.requests_by_url = {}

    def set_response(self, url, status_code, body):
        self.responses_by_url[url] = (status_code, body)

    def send_request(self, request, **_options):
        self.requests_by_url[request.url] = request
        if request.url not in self.responses_by_url:
            raise requests.ConnectionError(f"no response for url={request.url}")
        response = requests.Response()
        response.status_code, body = self.responses_by_url[request.url]
        response.headers["Content-Type"] = "application/json"
        response.raw = BytesIO(json.dumps(body).encode())
        return response


@pytest.fixture(autouse=True)
def transport(monkeypatch):
    """Both stores' libraries use `requests`, which respx does not intercept."""
    mock_transport = MockTransport()
    monkeypatch.setattr(HTTPAdapter, "send", mock_transport.send_request)
    return mock_transport
