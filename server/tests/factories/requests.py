def post_json(api_client, path, body=None):
    """POST a request that must succeed, and return the response's JSON."""
    response = api_client.post(path, json=body)
    assert response.is_success, response.text
    return response.json()


def get_error(response):
    return response.status_code, response.json().get("code")
