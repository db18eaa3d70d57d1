"""A loopback SMTP server that prints each message instead of delivering it."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


class MessageHandler:
    def __init__(self, mail_directory: Path | None) -> None:
        self._mail_directory = mail_directory

    # aiosmtpd looks up this hook by name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        _print_message(content)
        if self._mail_directory is not None:
            _write_message(content, self._mail_directory)
        return "250 OK"


@contextmanager
def run_mail_catcher(host: str, port: int, mail_directory: Path | None) -> Iterator[None]:
    if mail_directory is not None:
        mail_directory.mkdir(parents=True, exist_ok=True)
    controller = Controller(MessageHandler(mail_directory), host, port, server_hostname="localhost")
    try:
        controller.start()
    except OSError as error:
        raise SystemExit(f"The mail catcher cannot use SMTP_PORT {port}: {error}") from error
    try:
        yield
    finally:
        controller.stop()


def _print_message(content: bytes) -> None:
    message = message_from_bytes(content, policy=policy.default)
    body = message.get_body(("plain",))
    text = body.get_content() if body else ""
    print(f"\nTo: {message['To']}\nSubject: {message['Subject']}\n\n{text}", flush=True)


def _write_message(content: bytes, mail_directory: Path) -> None:
    """Writes `<epoch nanoseconds>.eml` atomically, so a polling reader sees no partial file."""
    temporary_path = mail_directory / f"{time.time_ns()}.part"
    temporary_path.write_bytes(content)
    temporary_path.rename(temporary_path.with_suffix(".eml"))
