import pytest
from pydantic import ValidationError

from tonecase.settings import Settings

pytestmark = pytest.mark.usefixtures("environment")


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "JWT_SECRET", "MEDIA_DIRECTORY", "SMTP_HOST", "SMTP_SENDER"]
)
def test_required_setting_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite:///tonecase.db"),
        ("JWT_SECRET", "x" * 31),
        ("SMTP_SECURITY", "ssl"),
        ("SMTP_SENDER", "Tonecase"),
    ],
)
def test_invalid_setting_is_rejected(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


def test_smtp_username_requires_password(monkeypatch):
    monkeypatch.setenv("SMTP_USERNAME", "tonecase")

    with pytest.raises(ValidationError, match="must be set together"):
        Settings()


def test_validation_error_omits_secret_value(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "short-secret")

    with pytest.raises(ValidationError) as error:
        Settings()

    assert "short-secret" not in str(error.value)


def test_default_quotas_are_10_gibibytes_and_500_000_records(settings):
    assert settings.max_account_media_bytes == 10_737_418_240
    assert settings.max_account_record_count == 500_000
