def test_json_response_forbids_caching(api_client):
    response = api_client.get("/clients")

    assert response.headers["Cache-Control"] == "no-store"
