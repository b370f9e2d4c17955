from tests.factories.requests import post_json


def build_library_item(**overrides):
    return {"label": "Main d'œuvre", "unit": "h", "unitPriceHT": 5500, "vatRate": 10, "kind": "labour"} | overrides


def create_library_item(api_client, **overrides):
    return post_json(api_client, "/library-items", build_library_item(**overrides))
