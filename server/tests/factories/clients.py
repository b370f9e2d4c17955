from tests.factories.requests import post_json


def create_client(api_client, **overrides):
    defaults = {
        "name": "Claire Lefèvre",
        "email": "claire@example.com",
        "phone": "06 39 98 12 34",
        "address": "8 rue des Tanneurs, 44000 Nantes",
    }
    return post_json(api_client, "/clients", defaults | overrides)
