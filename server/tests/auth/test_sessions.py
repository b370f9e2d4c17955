import jwt


def test_session_token_has_the_user_as_subject(anonymous_client):
    session = anonymous_client.post("/auth/session", json={"provider": "google", "identityToken": "dev:a"}).json()

    claims = jwt.decode(session["sessionToken"], options={"verify_signature": False})

    assert claims["sub"] == session["userId"]


def test_refused_identity_token_returns_401(anonymous_client):
    response = anonymous_client.post("/auth/session", json={"provider": "google", "identityToken": "forged"})

    assert (response.status_code, response.json()["code"]) == (401, "invalid_identity_token")


def test_second_sign_in_opens_the_same_company(api_client, sign_in):
    second_client = sign_in("owner")

    assert second_client.get("/company").json() == api_client.get("/company").json()


def test_sign_out_revokes_the_session(api_client):
    api_client.delete("/auth/session")

    assert api_client.get("/company").status_code == 401


def test_sign_out_keeps_other_sessions(api_client, sign_in):
    sign_in("owner").delete("/auth/session")

    assert api_client.get("/company").status_code == 200


def test_session_token_signed_with_another_secret_returns_401(api_client):
    claims = jwt.decode(api_client.headers["Authorization"].split()[1], options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"))

    response = api_client.get("/company", headers={"Authorization": f"Bearer {forged_token}"})

    assert response.status_code == 401
