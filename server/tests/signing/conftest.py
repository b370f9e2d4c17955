import pytest

from tests.factories.quotes import create_sent_quote
from tests.factories.signatures import register_push_token, sign_remotely


@pytest.fixture
def sent_quote(api_client):
    return create_sent_quote(api_client)


@pytest.fixture
def signed_quote(anonymous_client, sent_quote):
    sign_remotely(anonymous_client, sent_quote).raise_for_status()
    return sent_quote


@pytest.fixture
def push_token(api_client):
    return register_push_token(api_client)
