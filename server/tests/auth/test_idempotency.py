from concurrent.futures import ThreadPoolExecutor

from tests.factories.clients import create_client

HEADERS = {"Idempotency-Key": "operation-1"}


def test_replay_returns_the_first_response(api_client):
    first_response = api_client.post("/clients", json={"name": "Claire"}, headers=HEADERS)

    replay_response = api_client.post("/clients", json={"name": "Claire"}, headers=HEADERS)

    assert (replay_response.status_code, replay_response.json()) == (201, first_response.json())


def test_concurrent_requests_with_one_key_create_one_record(api_client):
    with ThreadPoolExecutor(8) as executor:
        for _ in range(8):
            executor.submit(api_client.post, "/clients", json={"name": "Claire"}, headers=HEADERS)

    assert len(api_client.get("/clients").json()) == 1


def test_replayed_deletion_returns_204(api_client):
    client = create_client(api_client)
    api_client.delete(f"/clients/{client['id']}", headers=HEADERS)

    response = api_client.delete(f"/clients/{client['id']}", headers=HEADERS)

    assert response.status_code == 204


def test_rejected_request_leaves_its_key_unused(api_client):
    api_client.post("/clients", json={"name": ""}, headers=HEADERS)

    response = api_client.post("/clients", json={"name": "Claire"}, headers=HEADERS)

    assert response.json()["name"] == "Claire"


def test_key_reused_on_another_route_is_refused(api_client):
    client = api_client.post("/clients", json={"name": "Claire"}, headers=HEADERS).json()

    response = api_client.delete(f"/clients/{client['id']}", headers=HEADERS)

    assert response.json()["code"] == "idempotency_key_reused"


def test_keys_are_separate_for_each_user(api_client, other_api_client):
    api_client.post("/clients", json={"name": "Claire"}, headers=HEADERS)

    response = other_api_client.post("/clients", json={"name": "Karim"}, headers=HEADERS)

    assert response.json()["name"] == "Karim"
