"""The development entry point: the real server, a mail catcher, and CORS for the preview."""

import secrets
import signal
from pathlib import Path
from types import FrameType

import psycopg
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from starlette.types import ASGIApp

from dev.database import (
    DEFAULT_DATABASE_URL,
    SERVER_DIRECTORY,
    create_database_if_missing,
    migrate_database,
)
from dev.mail_catcher import run_mail_catcher
from tonecase.app import create_app
from tonecase.settings import Settings

LOOPBACK_HOST = "127.0.0.1"
LOCALHOST_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"


def load_jwt_secret() -> str:
    """Generates the secret once per checkout, so that a restart signs no device out."""
    path = DATA_DIRECTORY / "jwt_secret"
    if not path.exists():
        DATA_DIRECTORY.mkdir(mode=0o700, exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return path.read_text()


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = DEFAULT_DATABASE_URL
    port: int = 8000
    smtp_port: int = 8025
    jwt_secret: str | None = None
    media_directory: Path = DATA_DIRECTORY / "media"
    mail_directory: Path | None = None


class GracefulServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        # Under `npm run dev` Ctrl-C arrives twice, and uvicorn aborts on a second SIGINT.
        super().handle_exit(signal.SIGTERM, frame)


def create_dev_app(dev_settings: DevSettings) -> ASGIApp:
    settings = Settings(
        database_url=dev_settings.database_url,
        jwt_secret=dev_settings.jwt_secret or load_jwt_secret(),
        media_directory=dev_settings.media_directory,
        smtp_host=LOOPBACK_HOST,
        smtp_port=dev_settings.smtp_port,
        smtp_sender="Tonecase <sign-in@tonecase.example>",
        smtp_username=None,
        smtp_password=None,
        smtp_security="none",
    )
    return CORSMiddleware(
        create_app(settings),
        allow_origin_regex=LOCALHOST_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )


def main() -> None:
    settings = DevSettings()
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.OperationalError as error:
        redacted_url = make_url(settings.database_url).render_as_string(hide_password=True)
        reason = str(error).splitlines()[0]
        print(f"PostgreSQL is unreachable at {redacted_url}, so sync is off ({reason})")
        return
    migrate_database(settings.database_url)

    server = GracefulServer(
        uvicorn.Config(
            create_dev_app(settings),
            host=LOOPBACK_HOST,
            port=settings.port,
            access_log=False,
            timeout_graceful_shutdown=3,
        )
    )
    # uvicorn re-raises the signal after its shutdown, which the default handlers treat as fatal.
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        signal.signal(stop_signal, server.handle_exit)
    with run_mail_catcher(LOOPBACK_HOST, settings.smtp_port, settings.mail_directory):
        server.run()


if __name__ == "__main__":
    main()
