import signal

import pytest

from dev import serve
from tests.helpers import find_free_port, read_code, request_code, verify_code
from tests.processes.server_process import TIMEOUT_SECONDS, ServerProcess


@pytest.fixture
def dev_server(environment, monkeypatch, tmp_path):
    monkeypatch.setenv("MAIL_DIRECTORY", str(tmp_path / "mail"))
    with ServerProcess(["dev.serve"]) as server:
        yield server


def get_allowed_origin(client, origin):
    response = client.get("/health", headers={"Origin": origin})
    return response.headers.get("Access-Control-Allow-Origin")


def test_code_is_written_to_mail_directory(dev_server, tmp_path):
    request_code(dev_server.client)

    assert verify_code(dev_server.client, read_code(tmp_path / "mail")).status_code == 200


def test_cors_allows_only_localhost(dev_server):
    assert get_allowed_origin(dev_server.client, "http://localhost:5173") == "http://localhost:5173"
    assert get_allowed_origin(dev_server.client, "http://localhost.example.com") is None


def test_production_app_has_no_cors(client):
    assert get_allowed_origin(client, "http://localhost:5173") is None


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
def test_signal_stops_server_with_exit_code_0(dev_server, stop_signal):
    dev_server.process.send_signal(stop_signal)

    assert dev_server.process.wait(TIMEOUT_SECONDS) == 0


def test_unreachable_database_is_reported_in_one_line(monkeypatch, capsys):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://user:secret@127.0.0.1:{find_free_port()}/dev")

    serve.main()

    [line] = capsys.readouterr().out.splitlines()
    assert line.startswith("PostgreSQL is unreachable at postgresql://user:***@127.0.0.1")
