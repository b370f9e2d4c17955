import json
import time
from dataclasses import replace
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread
from urllib.parse import parse_qsl

import httpx
import jwt
import pytest
from jwt.algorithms import RSAAlgorithm

from aussitot.auth.identity import Identity, IdentityProvider
from aussitot.auth.provider_verifier import IdentitySettings, ProviderIdentityVerifier
from tests.factories.credentials import get_ec_key, get_rsa_key, write_apple_key

APPLE_TOKEN_URL = "https://appleid.apple.com/auth/token"
APPLE_REVOCATION_URL = "https://appleid.apple.com/auth/revoke"
PROVIDER_CLAIMS = {
    "apple": {"iss": "https://appleid.apple.com", "aud": "fr.aussitot.app", "email_verified": "true"},
    "google": {"iss": "https://accounts.google.com", "aud": "web-client", "email_verified": True},
}


@pytest.fixture
def key_set_urls(tmp_path):
    """Serve each provider's key set from the file of `tmp_path` that has its name."""
    for provider in IdentityProvider:
        key = RSAAlgorithm.to_jwk(get_rsa_key(provider.value).public_key(), as_dict=True)
        (tmp_path / provider).write_text(json.dumps({"keys": [key | {"kid": "key-1", "alg": "RS256"}]}))
    with HTTPServer(("127.0.0.1", 0), partial(SimpleHTTPRequestHandler, directory=tmp_path)) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield {provider: f"http://127.0.0.1:{server.server_port}/{provider}" for provider in IdentityProvider}
        server.shutdown()


@pytest.fixture
def services(services, key_set_urls, tmp_path, respx_mock):
    settings = IdentitySettings(
        apple_bundle_id="fr.aussitot.app",
        apple_team_id="team-id",
        apple_sign_in_key_id="key-id",
        apple_sign_in_key_path=write_apple_key(tmp_path / "key.p8"),
        google_web_client_id="web-client",
        google_ios_client_id="ios-client",
    )
    return replace(services, identity_verifier=ProviderIdentityVerifier(settings, key_set_urls))


@pytest.fixture
def apple_client(anonymous_client, respx_mock):
    respx_mock.post(APPLE_TOKEN_URL).respond(json={"refresh_token": "refresh-token"})
    session = post_session(anonymous_client, "apple", build_token("apple"), authorizationCode="code").json()
    anonymous_client.headers["Authorization"] = f"Bearer {session['sessionToken']}"
    return anonymous_client


def build_token(provider, key_name=None, key_id="key-1", **overrides):
    defaults = {"sub": "subject", "email": "artisan@example.com", "exp": int(time.time()) + 600}
    claims = {name: value for name, value in (defaults | PROVIDER_CLAIMS[provider] | overrides).items() if value}
    return jwt.encode(claims, jwt.Key.load(get_rsa_key(key_name or provider), "RS256"), headers={"kid": key_id})


def post_session(client, provider, identity_token, **fields):
    return client.post("/auth/session", json={"provider": provider, "identityToken": identity_token} | fields)


def read_last_form(respx_mock):
    return dict(parse_qsl(respx_mock.calls.last.request.content.decode()))


@pytest.mark.parametrize(
    ("provider", "overrides"),
    [("apple", {}), ("google", {}), ("google", {"aud": "ios-client", "iss": "accounts.google.com"})],
)
def test_valid_token_gives_its_identity(services, provider, overrides):
    identity = services.identity_verifier.verify_token(provider, build_token(provider, **overrides))

    assert identity == Identity("subject", "artisan@example.com")


@pytest.mark.parametrize("overrides", [{"email_verified": "false"}, {"is_private_email": "true"}])
def test_unverified_or_relay_address_is_dropped(services, overrides):
    identity = services.identity_verifier.verify_token("apple", build_token("apple", **overrides))

    assert identity.email is None


@pytest.mark.parametrize("provider", ["apple", "google"])
@pytest.mark.parametrize(
    "overrides",
    [
        {"key_name": "other-signer"},
        {"key_id": "unknown"},
        {"iss": "https://example.com"},
        {"aud": "com.example.other"},
        {"exp": 1_000_000_000},
        {"exp": None},
        {"sub": None},
    ],
    ids=str,
)
def test_invalid_token_returns_401(anonymous_client, provider, overrides):
    response = post_session(anonymous_client, provider, build_token(provider, **overrides))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_identity_token")


def test_token_of_the_other_provider_returns_401(anonymous_client):
    assert post_session(anonymous_client, "apple", build_token("google")).status_code == 401


def test_missing_key_set_returns_503(anonymous_client, tmp_path):
    (tmp_path / "google").unlink()

    assert post_session(anonymous_client, "google", build_token("google")).status_code == 503


@pytest.mark.parametrize("content", ["<html>Maintenance</html>", '{"keys": []}'])
def test_unusable_key_set_returns_503(anonymous_client, tmp_path, content):
    (tmp_path / "google").write_text(content)

    assert post_session(anonymous_client, "google", build_token("google")).status_code == 503


def test_apple_code_is_exchanged_with_a_signed_client_secret(apple_client, respx_mock):
    form = read_last_form(respx_mock)
    public_key = jwt.Key.load(get_ec_key("developer").public_key(), "ES256")

    claims = jwt.decode(form.pop("client_secret"), public_key, ["ES256"], audience="https://appleid.apple.com")

    assert (claims["iss"], claims["sub"]) == ("team-id", "fr.aussitot.app")
    assert form == {"client_id": "fr.aussitot.app", "grant_type": "authorization_code", "code": "code"}


@pytest.mark.parametrize("status_code", [400, 503])
def test_failed_code_exchange_does_not_prevent_sign_in(anonymous_client, respx_mock, status_code):
    respx_mock.post(APPLE_TOKEN_URL).respond(status_code, json={"error": "invalid_grant"})

    response = post_session(anonymous_client, "apple", build_token("apple"), authorizationCode="code")

    assert response.status_code == 200


def test_account_deletion_revokes_the_apple_token(apple_client, respx_mock):
    respx_mock.post(APPLE_REVOCATION_URL).respond(200)

    apple_client.delete("/account")

    form = read_last_form(respx_mock)
    assert (form["token"], form["token_type_hint"]) == ("refresh-token", "refresh_token")


def test_refused_revocation_does_not_prevent_deletion(apple_client, respx_mock):
    respx_mock.post(APPLE_REVOCATION_URL).respond(400, json={"error": "invalid_grant"})

    assert apple_client.delete("/account").status_code == 204


def test_deletion_can_be_retried_after_an_apple_outage(apple_client, respx_mock):
    respx_mock.post(APPLE_REVOCATION_URL).side_effect = [httpx.ConnectTimeout, httpx.Response(200)]

    status_codes = [apple_client.delete("/account").status_code for _ in range(2)]

    assert status_codes == [503, 204]
