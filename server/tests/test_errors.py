import pytest
from fastapi.testclient import TestClient

from tests.helpers import JSON_HEADERS, get_error, request_code
from tonecase.app import create_app


def test_unknown_path_has_error_body(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_validation_error_names_field(client):
    response = client.post("/auth/refresh", json={})

    assert response.status_code == 422
    assert response.json() == {
        "code": "invalid_request",
        "message": "body.refreshToken: Field required",
    }


@pytest.mark.parametrize("path", ["/auth/request-code", "/auth/verify", "/auth/refresh"])
@pytest.mark.parametrize(
    "body", ["", "{", "[]", r'{"email": "\ud800@example.com", "refreshToken": "\ud800"}']
)
def test_malformed_body_is_invalid_request(client, path, body):
    response = client.post(path, content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


def test_unexpected_exception_is_not_disclosed(settings):
    def raise_error():
        raise RuntimeError("internal detail")

    app = create_app(settings, clock=raise_error)
    with TestClient(app, raise_server_exceptions=False) as client:
        response = request_code(client)

    assert response.status_code == 500
    assert response.json() == {"code": "internal_server_error", "message": "Internal Server Error"}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/health"),
        ("POST", "/auth/request-code"),
        ("POST", "/auth/verify"),
        ("POST", "/auth/refresh"),
        ("POST", "/auth/sign-out"),
        ("DELETE", "/account"),
        ("GET", "/sync/pull"),
    ],
)
def test_body_above_4_kibibytes_is_too_large(device, method, path):
    response = device.send_request(method, path, content=b" " * 4097)

    assert get_error(response) == (413, "payload_too_large")
