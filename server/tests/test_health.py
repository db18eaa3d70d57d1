from fastapi.testclient import TestClient

from tests.helpers import find_free_port, get_error
from tonecase.app import create_app


def test_health_succeeds_when_database_answers(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_fails_when_database_is_unreachable(settings):
    settings.database_url = f"postgresql://127.0.0.1:{find_free_port()}/tonecase"

    with TestClient(create_app(settings)) as client:
        response = client.get("/health")

    assert get_error(response) == (503, "database_unavailable")
