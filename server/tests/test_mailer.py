import pytest
from fastapi.testclient import TestClient

from dev.mail_catcher import run_mail_catcher
from tests.helpers import read_code, request_code, verify_code
from tonecase.app import create_app


@pytest.fixture
def client(settings):
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def mail_directory(settings, tmp_path):
    with run_mail_catcher(settings.smtp_host, settings.smtp_port, tmp_path / "mail"):
        yield tmp_path / "mail"


def test_code_is_delivered_over_smtp(client, settings, mail_directory):
    settings.smtp_security = "none"

    request_code(client)

    assert verify_code(client, read_code(mail_directory)).status_code == 200


def test_default_security_refuses_server_without_starttls(client, mail_directory, caplog):
    request_code(client)

    assert list(mail_directory.iterdir()) == []
    assert "STARTTLS" in caplog.text


def test_smtp_failure_is_logged_without_code(client, monkeypatch, caplog):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 987654)

    request_code(client)

    assert "SMTP delivery via 127.0.0.1" in caplog.text
    assert "987654" not in caplog.text
