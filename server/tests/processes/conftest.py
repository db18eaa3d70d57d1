import pytest
from fastapi.testclient import TestClient

from tests.helpers import Device, sign_in
from tests.processes.server_process import ServerProcess
from tonecase.app import create_app


@pytest.fixture
def server(environment):
    with ServerProcess() as server:
        yield server


@pytest.fixture
def device(server, settings, mailer):
    """A client of `server` that signed in through an in-process app with the same settings."""
    with TestClient(create_app(settings, mailer)) as client:
        return Device(server.client, sign_in(client, mailer))
