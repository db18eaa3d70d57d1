import jwt
import pytest

from tests.helpers import get_error

MEDIA_PATH = f"/media/{'0' * 64}"


def pull_with_token(client, token):
    return client.get("/sync/pull", headers={"Authorization": f"Bearer {token}"})


def read_claims(device):
    return jwt.decode(device.tokens["accessToken"], options={"verify_signature": False})


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("DELETE", "/account"),
        ("POST", "/sync/push"),
        ("GET", "/sync/pull"),
        ("GET", "/media/missing"),
        ("PUT", MEDIA_PATH),
        ("GET", MEDIA_PATH),
        ("HEAD", MEDIA_PATH),
    ],
)
def test_endpoint_requires_bearer_token(client, method, path):
    response = client.request(method, path)

    assert (response.status_code, response.headers["WWW-Authenticate"]) == (401, "Bearer")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
def test_access_token_expires_after_15_minutes(device, clock, age_seconds, expected_status):
    clock.advance(seconds=age_seconds)

    assert device.pull_page().status_code == expected_status


def test_malformed_token_is_rejected(client):
    assert get_error(pull_with_token(client, "not.a.jwt")) == (401, "unauthorized")


def test_token_signed_with_another_secret_is_rejected(client, device):
    token = jwt.encode(read_claims(device), jwt.Key.load("x" * 64, "HS256"), "HS256")

    assert get_error(pull_with_token(client, token)) == (401, "unauthorized")


def test_unsigned_token_is_rejected(client, device):
    token = jwt.encode(read_claims(device), None, "none")

    assert get_error(pull_with_token(client, token)) == (401, "unauthorized")


def test_token_signed_with_another_algorithm_is_rejected(client, device, settings):
    key = jwt.Key.load(settings.jwt_secret.get_secret_value(), "HS512")
    token = jwt.encode(read_claims(device), key, "HS512")

    assert get_error(pull_with_token(client, token)) == (401, "unauthorized")


def test_refresh_token_is_not_an_access_token(client, device):
    response = pull_with_token(client, device.tokens["refreshToken"])

    assert get_error(response) == (401, "unauthorized")
