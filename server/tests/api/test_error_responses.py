from aussitot.database import create_database_engine


def test_unknown_route_returns_the_error_body(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.json() == {"code": "not_found", "detail": "Not Found"}


def test_lone_surrogate_returns_422(api_client):
    response = api_client.post("/clients", content=rb'{"name": "\ud800"}', headers={"Content-Type": "application/json"})

    assert response.status_code == 422


def test_oversized_body_returns_413(api_client):
    response = api_client.post("/clients", json={"name": "a" * 5_000_000})

    assert response.status_code == 413


def test_unreachable_database_returns_503(app, anonymous_client, engine):
    missing_database_url = engine.url.set(database="aussitot_missing").render_as_string(hide_password=False)
    app.state.engine = create_database_engine(missing_database_url)

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
