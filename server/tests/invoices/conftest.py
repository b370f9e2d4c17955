import pytest

from tests.factories.invoices import create_invoice


@pytest.fixture
def invoice(api_client):
    return create_invoice(api_client)
