import os
import secrets
from uuid import uuid4

import psycopg
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from dev.database import (
    DEFAULT_DATABASE_URL,
    create_database_if_missing,
    drop_database,
    migrate_database,
)
from tests.fakes import FakeClock, FakeMailer
from tests.helpers import Device, find_free_port, sign_in
from tonecase.app import create_app
from tonecase.database import Base
from tonecase.settings import Settings


@pytest.fixture(scope="session")
def database_url():
    """A new, migrated database on the PostgreSQL server of `DATABASE_URL`."""
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    test_url = server_url.set(database=f"tonecase_test_{uuid4().hex}")
    database_url = test_url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


@pytest.fixture
def database(database_url):
    """A direct connection to the emptied database."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        for table_name in Base.metadata.tables:
            connection.execute(f"DELETE FROM {table_name}")
        yield connection


@pytest.fixture(autouse=True)
def clear_environment(monkeypatch):
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)


@pytest.fixture
def environment(database, database_url, tmp_path, monkeypatch):
    variables = {
        "DATABASE_URL": database_url,
        "JWT_SECRET": secrets.token_hex(32),
        "MEDIA_DIRECTORY": str(tmp_path / "media"),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SENDER": "Tonecase <sign-in@example.com>",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def settings(environment):
    return Settings()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def client(settings, mailer, clock):
    with TestClient(create_app(settings, mailer, clock)) as client:
        yield client


@pytest.fixture
def device(client, mailer):
    return Device(client, sign_in(client, mailer, "owner@example.com"))


@pytest.fixture
def other_account_device(client, mailer):
    return Device(client, sign_in(client, mailer, "other@example.com"))


@pytest.fixture
def run_job(client):
    return lambda job: client.portal.call(job, client.app.state.context)
