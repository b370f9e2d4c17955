import pytest

from tests.factories.library import build_library_item, create_library_item


def test_created_item_is_listed(api_client):
    item = create_library_item(api_client, vatRate=5.5)

    assert api_client.get("/library-items").json() == [build_library_item(vatRate=5.5, id=item["id"], usageCount=0)]


def test_update_keeps_omitted_fields(api_client):
    item = create_library_item(api_client)

    api_client.patch(f"/library-items/{item['id']}", json={"unitPriceHT": 6000})

    assert api_client.get(f"/library-items/{item['id']}").json() == item | {"unitPriceHT": 6000}


def test_deleted_item_leaves_the_list(api_client):
    item = create_library_item(api_client)

    api_client.delete(f"/library-items/{item['id']}")

    assert api_client.get("/library-items").json() == []


@pytest.mark.parametrize(
    ("field", "value"), [("unitPriceHT", -1), ("unitPriceHT", 10**9), ("vatRate", 7), ("unit", "kg"), ("label", " ")]
)
def test_invalid_field_is_named(api_client, field, value):
    response = api_client.post("/library-items", json=build_library_item(**{field: value}))

    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]
